import type { Api } from '@tendfold/api'
import type { StoreApi } from 'zustand/vanilla'
import type { CachedRecord, HeldBlob, Position } from '../cache'
import type { Identity, Sealer } from '../crypto'
import type { Item } from '../items'
import type { VaultState } from '../state'
import type { VaultServices } from '../device'
import type { Day } from '../time'
import type { Access } from './access'
import type { DecryptQueue } from './decrypting'
import { EntryTable } from './entryTable'

/** The part of a section that its index says to decrypt first. */
export interface OpeningPart {
  from: Day
  /** The versions that stand for records which were left out. */
  anchors: Pick<Item, 'id' | 'writeId'>[]
  /** The ids still to decrypt. */
  unread: string[]
  /** The ids of the items that are in it, with all that is needed of their children. */
  included: Set<string>
}

/** A section as this phone holds it: one of a profile's six, or the private seventh that holds the profile itself. */
export interface LocalSection {
  readonly id: string
  access: Access
  position: Position
  readonly entries: EntryTable
  /** Records are decrypted in the order of their ids. This is the last id done so far, or null once all are done. */
  decryptedTo: string | null
  /** Undefined until the index is read. Null if there is none, and once the whole section is decrypted. */
  firstPart?: OpeningPart | null
  /** By key id. */
  readonly sealers: Map<string, Sealer>
  /**
   * By id, the unsent records that the app has stored, or checked for damage, since it was launched. Only these are sent,
   * so a save leaves without being read back.
   */
  readonly outbox: Map<string, CachedRecord>
}

/** The working copy on this phone. Whatever is stored changes through a `Changeset`: the cache first, then memory. */
export interface Replica {
  readonly services: VaultServices
  readonly identity: Identity
  readonly api: Api
  readonly store: StoreApi<VaultState>
  readonly sections: Map<string, LocalSection>
  readonly blobs: Map<string, HeldBlob>
  readonly decrypting: DecryptQueue
  /** True when a change may have left a file unused, so that the next sweep has to look. */
  sweepDue: boolean
  /** How far this phone's clock was ahead of the server's when they were last compared, in milliseconds. */
  clockError: number
  /** Runs tasks one at a time. A task never waits for the network, so a save never does. */
  exclusive<Result>(task: () => Promise<Result>): Promise<Result>
}

/** The time for an edit. It follows the server's clock, so that a phone whose own is fast does not win every dispute. */
export function serverNow({ services, clockError }: Replica): number {
  return Math.max(0, Math.floor(services.clock.now() - clockError))
}

export function emptySection(id: string, access: Access, position: Position): LocalSection {
  return { id, access, position, entries: new EntryTable(), decryptedTo: null, sealers: new Map(), outbox: new Map() }
}

/** False once the section is deleted or lost, which can happen while a request about it is under way. */
export function isHeld(replica: Replica, section: LocalSection): boolean {
  return replica.sections.get(section.id) === section && !(section.access.role === 'owner' && section.access.deleted)
}

/** The day from which the first part tells all, if it is decrypted and nothing that it rests on has changed. */
export function readyFromOf({ firstPart, entries, position }: LocalSection): Day | undefined {
  if (!firstPart || firstPart.unread.length > 0 || !position.complete) return undefined
  return firstPart.anchors.every(({ id, writeId }) => entries.get(id)?.writeId === writeId) ? firstPart.from : undefined
}

export function heldSections(replica: Replica): LocalSection[] {
  return [...replica.sections.values()].filter((section) => isHeld(replica, section))
}

export function coverOf(section: LocalSection): Item<'cover'> | undefined {
  const cover = section.entries.get(section.id)
  return cover?.type === 'cover' ? cover : undefined
}
