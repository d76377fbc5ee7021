import type { StoreApi } from 'zustand/vanilla'
import type { Item } from '../items'
import type { News } from './news'

export interface HistoryState {
  /** Other people's net changes since the user last looked, newest first. */
  unseen: readonly News[]
}

export interface SeenPage {
  news: News[]
  /** Where the next, older page starts. Absent on the last. */
  next?: number
}

/** What this phone's journal tells. Whatever cannot be read of a damaged journal is left out, so reading never rejects. */
export interface History {
  /** It keeps itself up to date while the vault is resumed. */
  readonly store: Pick<StoreApi<HistoryState>, 'getState' | 'getInitialState' | 'subscribe'>
  /** Resolves once `store` is up to date. */
  refresh(): Promise<void>
  /** Moves these lines from `unseen` to `seenBefore`. Whatever has arrived since they were read stays unseen. */
  markSeen(news: readonly News[]): Promise<void>
  seenBefore(from?: number): Promise<SeenPage>
  /** The versions that this phone held of a record before the present one, newest first. */
  earlierVersions<Held extends Item>(item: Held): Promise<Held[]>
}
