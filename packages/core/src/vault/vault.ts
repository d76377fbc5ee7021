import type { StoreApi } from 'zustand/vanilla'
import type { History } from '../history'
import type { AgreedId, Edit, Item, Saved } from '../items'
import type { Sharing } from '../sharing'
import type { ProfileFields, Settings, VaultState } from '../state'
import type { Account } from './account'
import type { RecentlyDeleted } from './deleted/recentlyDeleted'
import type { CodeReplacement } from './replacing'

/**
 * What one person holds on one phone. Only `sync`, `sharing` and `account` wait for the network. Refusals are
 * `VaultError`s.
 */
export interface Vault {
  readonly account: Account
  readonly accountId: string
  /** Mix it into an id that the system keeps in the clear, so that nobody can confirm a guess at what the id stands for. */
  readonly idSalt: string
  readonly codeReplacement: CodeReplacement
  readonly history: History
  readonly recentlyDeleted: RecentlyDeleted
  readonly store: Pick<StoreApi<VaultState>, 'getState' | 'getInitialState' | 'subscribe'>
  readonly sharing: Sharing
  newId(): string
  /**
   * Turns each name, such as a calendar event's UID, into an id. Every phone with the section gets the same id, so two
   * phones that import one file make one item. The server cannot work out the name. Once that item is deleted, the name
   * gives a new id, because a deleted id can never be used again.
   */
  agreedIds(sectionId: string, names: string[]): Promise<Map<string, AgreedId>>

  /** Makes a profile with six empty, private sections, and gives its id. */
  createProfile(fields: ProfileFields): Promise<string>
  /** Changes the fields that differ from `seen`, the profile as the user saw it. Without `seen`, it sets them all. */
  updateProfile(profileId: string, fields: ProfileFields, seen?: ProfileFields): Promise<void>
  deleteProfile(profileId: string): Promise<void>

  /**
   * Resolves once a section is decrypted. Pass `last` for background work, so that sections on screen are decrypted
   * first. `firstPart` is like `last`, but resolves as soon as the section `isReady`, before its old records.
   */
  load(sectionId: string, turn?: 'first' | 'last' | 'firstPart'): Promise<void>
  /** Stores all of the edits or none. The store shows them by the time it resolves. */
  save(sectionId: string, edits: Edit[]): Promise<Saved>
  readFile(attachment: Item<'attachment'>, part: 'file' | 'thumbnail'): Promise<Uint8Array>

  updateSettings(patch: Partial<Settings> | ((current: Settings) => Partial<Settings>)): Promise<void>
  dismissNotice(...noticeIds: string[]): Promise<void>
  /** Encrypted JSON that stays on this phone, for a feature's own bookkeeping. Undefined until it is written. */
  readLocal(name: string): Promise<unknown>
  writeLocal(name: string, value: unknown): Promise<void>

  /** Exchanges records with the server, and sets files moving. It never rejects: see `syncProblem`. */
  sync(): Promise<void>
  /** Resolves once the files that a sync set moving have arrived or failed. */
  filesSettled(): Promise<void>
  /** Decrypts every section behind the screens, and syncs now and at each change here or on the server, until `pause`. */
  resume(): void
  /** For when the app leaves the foreground. Resolves once the work under way has ended. */
  pause(): Promise<void>
}

export type Opening =
  | { status: 'ready'; vault: Vault }
  /** The cache's file is broken. After `discardBrokenCache`, the vault opens again. */
  | { status: 'damaged' }
  /** The phone holds data but not its key. `recover` rejects with `mistypedCode` or `wrongCode`. */
  | { status: 'needsRecovery'; recover(code: string): Promise<Vault>; startOver(): Promise<Vault> }
