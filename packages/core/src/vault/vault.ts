import type { Connect } from '@tendfold/api'
import type { StoreApi } from 'zustand/vanilla'
import type { BlobFiles, Cipher, Clock, Database, KeyStore } from '../device'
import type { Entry, Item, ItemData, ItemType, SectionContent } from '../items'
import type { Sharing } from '../sharing'
import type { Settings } from './settings'
import type { ProfileFields, VaultState } from './state'
import type { Account } from './account'

export interface VaultServices {
  cipher: Cipher
  keyStore: KeyStore
  database: Database
  files: BlobFiles
  clock: Clock
  connect: Connect
}

export interface NewFile {
  kind: ItemData<'attachment'>['kind']
  fileName: string
  mimeType: string
  bytes: Uint8Array
  /** A small JPEG. */
  thumbnail?: Uint8Array
}

/**
 * Adds an item. If the id is taken, as after a double tap or with a derived id, it counts as a change by someone who
 * never saw that item: whatever it overwrites is kept as a conflict copy. For an item in hand, use `change`.
 */
export type Put = {
  [Type in ItemType]: { op: 'put'; id: string; parentId?: string; type: Type; data: ItemData<Type> }
}[ItemType]

/** Build one with `change`. */
export interface Change {
  op: 'change'
  seen: Item
  patch: Record<string, unknown>
}

export interface Attach {
  op: 'attach'
  parentId: string
  occurrenceDate?: string
  file: NewFile
}

export type Edit =
  | Put
  | Change
  | Attach
  /** Deletes the file if the user owns the section, and otherwise marks it removed. */
  | { op: 'detach'; attachment: Item<'attachment'> }
  | { op: 'dismiss'; conflictCopy: Item }
  /** Final, for the owner only, and takes the item's children along. */
  | { op: 'delete'; item: Entry }

/**
 * Changes the fields of `patch` that differ from `seen`, the version that the user was looking at; `undefined` clears
 * one. If someone has changed the same field since, their version is kept as a conflict copy.
 */
export function change<Seen extends Item>(seen: Seen, patch: Partial<Seen['data']>): Change {
  return { op: 'change', seen, patch }
}

export interface AgreedId {
  id: string
  /** Agreed on in the same way, for use inside the encrypted item. */
  secret: string
}

/**
 * What one person holds on one phone. Only `sync`, `sharing` and `account` wait for the network. Refusals are
 * `VaultError`s.
 */
export interface Vault {
  readonly account: Account
  readonly accountId: string
  readonly store: Pick<StoreApi<VaultState>, 'getState' | 'getInitialState' | 'subscribe'>
  readonly sharing: Sharing
  newId(): string
  /**
   * For each name, an id that every device with the section works out alike and that tells the server nothing. Once
   * the item with that id is deleted, the name gives another.
   */
  agreedIds(sectionId: string, names: string[]): Promise<Map<string, AgreedId>>

  /** Makes a profile with six empty, private sections, and gives its id. */
  createProfile(fields: ProfileFields): Promise<string>
  updateProfile(profileId: string, fields: ProfileFields): Promise<void>
  deleteProfile(profileId: string): Promise<void>

  /** Resolves once a section is decrypted. It goes ahead of the others, unless no screen waits for it: then ask `last`. */
  load(sectionId: string, turn?: 'first' | 'last'): Promise<void>
  /** A few items and their children as they are now, without waiting for their section. The store is left alone. */
  peek(sectionId: string, itemIds: string[]): Promise<SectionContent>
  /** Stores all of the edits or none. The store shows them by the time it resolves. */
  save(sectionId: string, edits: Edit[]): Promise<void>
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
  /** Decrypts every section behind the screens, and syncs now, after each save and on a poll, until `pause`. */
  resume(): void
  /** For when the app leaves the foreground. Resolves once the work under way has ended. */
  pause(): Promise<void>
}

export type Opening =
  | { status: 'ready'; vault: Vault }
  /** The phone holds data but not its key. `recover` rejects with `mistypedCode` or `wrongCode`. */
  | { status: 'needsRecovery'; recover(code: string): Promise<Vault>; startOver(): Promise<Vault> }
