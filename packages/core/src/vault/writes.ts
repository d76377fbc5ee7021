import { deriveId, mayWrite } from '@tendfold/api'
import { readDescendants, readRecords, type CachedRecord } from '../cache'
import {
  merge,
  revisedVersion,
  rulesOf,
  sameValue,
  versionOf,
  type Authorship,
  type Fields,
  type Item,
  type ItemType,
  type Merged,
  type Version,
} from '../items'
import { takesKeptRoom } from '../items/recordBytes'
import { inBatches } from '../pacing'
import {
  newStamp,
  nextVersion,
  openEntry,
  queued,
  queueMerged,
  type Changeset,
  type Replica,
  type LocalSection,
} from '../replica'
import { VaultError } from '../errors'

/** So that a large import does not hold every record's working bytes together. */
const ENCRYPTED_AT_ONCE = 100

/** What a save does to one record: it deletes the record, or sets some of its fields. */
export type Write =
  | { id: string; deleted: true }
  | {
      id: string
      deleted?: false
      parentId: string | null
      type: ItemType
      fields: Fields
      /** The fields as the user saw them, or null if they take the record for new. */
      seen: Fields | null
      /** The earlier save that this repeats, and the version that it was made from. */
      original?: Authorship
      base?: Version
    }
export type ItemWrite = Exclude<Write, { deleted: true }>

/** An item as a save found it, and as it left it. `before` is absent for a new one. */
export interface Written {
  before?: Item
  after: Item
}

/** Drops the fields that are undefined, at any depth. */
const asStored = (fields: Fields): Fields => JSON.parse(JSON.stringify(fields))

/** Merges what the user changed with what the item has become since they saw it. Where both did, the user wins. */
function mergeInto(current: Item, { type, fields, seen }: ItemWrite): Merged {
  const { editedBy } = current
  const start = seen ?? rulesOf(type).blank?.(current.data)
  const data = start ? asStored({ ...start, ...fields }) : { ...current.data, ...asStored(fields) }
  return merge(type, start && { data: start, editedBy, editedAt: 0 }, { data, editedBy, editedAt: Infinity }, current)
}

/** An item keeps its salt for good. A new one derives from the section's key, so that two phones make the same. */
function salted(section: LocalSection, { id, type }: ItemWrite, data: Fields, before?: Item): Fields {
  if (data.salt || !(before?.data.salt || rulesOf(type).needsSalt?.(data))) return data
  return { ...data, salt: before?.data.salt ?? deriveId('salt', section.access.ring[0].key, id) }
}

async function queueItem(
  replica: Replica,
  changes: Changeset,
  section: LocalSection,
  write: ItemWrite,
  previous?: CachedRecord
): Promise<Written | undefined> {
  const { id, parentId, type, fields, seen, original, base } = write
  const stamp = newStamp(replica)
  const current = previous && (await openEntry(replica, section, previous))
  if (current?.type === 'unreadable' && seen) throw new VaultError('newerFormat')
  const before = current && current.type !== 'unreadable' ? current : undefined
  function queue(merged: Merged): Promise<Item> {
    if (takesKeptRoom(type, merged.version.data, before?.data)) throw new VaultError('recordTooLarge')
    return queueMerged(replica, changes, section, { id, parentId, type, previous }, merged)
  }
  const asWritten = (data: Fields): Version => versionOf({ editedBy: stamp.by, editedAt: stamp.at, ...original, data })
  if (before?.type !== type) {
    return { before, after: await queue({ version: asWritten(salted(section, write, asStored(fields))), lost: [] }) }
  }

  const { version, lost } = original ? merge(type, base, asWritten(asStored(fields)), before) : mergeInto(before, write)
  const data = salted(section, write, asStored(version.data), before)
  // A repeated save that lost to a later one changes nothing, but is still kept as a conflict copy.
  if (sameValue(data, before.data) && !(original && lost.length > 0)) return undefined
  const stamped = original ? { ...version, data } : revisedVersion(type, before, data, stamp)
  return { before, after: await queue({ version: stamped, lost }) }
}

function combineById(writes: Write[]): Map<string, Write> {
  const byId = new Map<string, Write>()
  for (const write of writes) {
    const earlier = byId.get(write.id)
    if (!earlier || write.deleted) byId.set(write.id, write)
    else if (!earlier.deleted) byId.set(write.id, { ...earlier, fields: { ...earlier.fields, ...write.fields } })
  }
  return byId
}

/** Encrypts writes into queued records, or refuses them all. Gives the items that changed, by id. */
export async function queueWrites(
  replica: Replica,
  changes: Changeset,
  section: LocalSection,
  writes: Write[]
): Promise<Map<string, Written>> {
  const { database } = replica.services
  const byId = combineById(writes)
  const parentIds = writes.flatMap((write) => (write.deleted ? [] : (write.parentId ?? [])))
  const cached = await readRecords(database, section.id, [...byId.keys(), ...parentIds])
  const isLive = (id: string): boolean => (cached.get(id)?.record.kind ?? 'deleted') !== 'deleted'
  const written = new Map<string, Written>()

  async function queue(write: Write): Promise<void> {
    const previous = cached.get(write.id)
    const parentId = write.deleted ? null : write.parentId
    if (
      !mayWrite(section.access.role, section.id, { id: write.id, parentId, kind: write.deleted ? 'deleted' : 'item' })
    ) {
      throw new VaultError('viewOnly')
    }
    if (write.deleted) {
      const tombstone = { ...nextVersion(replica, write.id, null, previous), kind: 'deleted' as const }
      if (isLive(write.id)) changes.putRecord(section, queued(tombstone, previous), null)
      return
    }
    const itemGone = (previous || write.seen) && !isLive(write.id)
    const parentGone = parentId !== null && !isLive(parentId) && !byId.has(parentId)
    if (itemGone || parentGone) throw new VaultError('gone')
    const item = await queueItem(replica, changes, section, write, previous)
    if (item) written.set(write.id, item)
  }
  for (const batch of inBatches([...byId.values()], ENCRYPTED_AT_ONCE)) await Promise.all(batch.map(queue))

  const deletedIds = writes.filter((write) => write.deleted).map((write) => write.id)
  if (deletedIds.length === 0) return written
  for (const { record } of await readDescendants(database, section.id, deletedIds))
    changes.dropRecord(section, record.id)
  return written
}
