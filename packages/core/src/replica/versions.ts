import { deriveId, mayWrite, type LiveRecord } from '@tendfold/api'
import { readRecords, type CachedRecord } from '../cache'
import { randomId } from '../crypto'
import { VaultError } from '../errors'
import type { Item, ItemType, Merged, Stamp, Version } from '../items'
import type { Changeset } from './changeset'
import { entryOf, metaOf, payloadOf, sealPayload } from './payload'
import { nextVersion, queued } from './queueing'
import { serverNow, type LocalSection, type Replica } from './replica'

/** The record that a version is written to. */
export interface WriteTarget {
  id: string
  parentId: string | null
  type: ItemType
  /** What the write builds on. Absent for a new record. */
  previous?: CachedRecord
}

interface Unsealed {
  header: Omit<LiveRecord, 'keyId' | 'sealed'>
  type: ItemType
  version: Version
  previous?: CachedRecord
}

/** Marks a change as made by the user, now. */
export function newStamp(replica: Replica): Stamp {
  const by = { accountId: replica.identity.accountId, name: replica.store.getState().settings.ownName }
  // The id only has to tell this save from the other saves of one item, so a short one will do.
  return { by, at: serverNow(replica), id: randomId(replica.services.cipher).slice(0, 8) }
}

async function queueVersion(
  replica: Replica,
  changes: Changeset,
  section: LocalSection,
  { header, type, version, previous }: Unsealed
): Promise<Item> {
  const payload = payloadOf(type, version)
  const cached = queued({ ...header, ...(await sealPayload(replica, section, header, payload)) }, previous)
  const item = entryOf(metaOf(section, cached), payload)
  changes.putRecord(section, cached, item)
  return item
}

function copyHeader(replica: Replica, id: string, itemId: string): Unsealed['header'] {
  return { kind: 'conflict', id, parentId: itemId, writeId: id, bases: [], updatedAt: serverNow(replica) }
}

/**
 * Two phones that find the same dispute, as after the server was restored, make one copy of it. The section's key goes
 * into the id, so that the server cannot confirm a guess at what lost.
 */
function copyIdOf(section: LocalSection, itemId: string, { data, editedBy, editedAt, disputed }: Version): string {
  const loss = JSON.stringify([editedBy.accountId, editedAt, disputed, data])
  return deriveId('dispute', section.access.ring[0].key, itemId, loss)
}

/** A conflict copy that is not to be sent yet, because its item is in Recently deleted. */
export async function sealCopy(
  replica: Replica,
  section: LocalSection,
  { id, type }: Item,
  lost: Version
): Promise<LiveRecord> {
  const header = copyHeader(replica, copyIdOf(section, id, lost), id)
  return { ...header, ...(await sealPayload(replica, section, header, payloadOf(type, lost))) }
}

/** Queues a merged version as a new write, and what lost as its conflict copies. Gives the item as it then is. */
export async function queueMerged(
  replica: Replica,
  changes: Changeset,
  section: LocalSection,
  { id, parentId, type, previous }: WriteTarget,
  { version, lost }: Merged
): Promise<Item> {
  for (const copy of lost) {
    const header = copyHeader(replica, copyIdOf(section, id, copy), id)
    const existing = await readRecords(replica.services.database, section.id, [header.id])
    if (existing.size === 0) await queueVersion(replica, changes, section, { header, type, version: copy })
  }
  const header = { ...nextVersion(replica, id, parentId, previous), kind: 'item' as const }
  return queueVersion(replica, changes, section, { header, type, version, previous })
}

/** Brings a dismissed conflict copy back. It gets a new id, so that sync can take every dismissal as final. */
export async function reopenCopy(
  replica: Replica,
  changes: Changeset,
  section: LocalSection,
  copy: Item
): Promise<void> {
  if (copy.parentId === null || !section.entries.has(copy.parentId)) throw new VaultError('gone')
  const header = copyHeader(replica, randomId(replica.services.cipher), copy.parentId)
  if (!mayWrite(section.access.role, section.id, header)) throw new VaultError('viewOnly')
  await queueVersion(replica, changes, section, { header, type: copy.type, version: copy })
}
