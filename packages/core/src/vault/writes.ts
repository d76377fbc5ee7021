import { conflictCopyOf, MAX_BASES, mayWrite, type WireRecord } from '@tendfold/api'
import { readDescendants, readRecords, type CachedRecord } from '../cache'
import { randomId } from '../crypto'
import { sameValue, type ItemType } from '../items'
import { inBatches } from '../pacing'
import {
  entryOf,
  metaOf,
  openEntry,
  sealPayload,
  type Changeset,
  type Payload,
  type Replica,
  type LocalSection,
} from '../replica'
import { VaultError } from '../errors'

/** So that a large import does not hold every record's working bytes together. */
const ENCRYPTED_AT_ONCE = 100

type Fields = Record<string, unknown>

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
    }
type ItemWrite = Exclude<Write, { deleted: true }>

/** Lays the user's changes over the current fields, and tells whether that overwrites something they never saw. */
function mergeFields(
  { fields, seen }: ItemWrite,
  current: Fields
): { data: Fields; changes: boolean; overwrites: boolean } {
  const names = Object.keys(fields).filter(
    (name) => !sameValue(fields[name], seen?.[name]) && !sameValue(fields[name], current[name])
  )
  return {
    data: { ...current, ...Object.fromEntries(names.map((name) => [name, fields[name]])) },
    changes: names.length > 0,
    overwrites: names.some((name) => !sameValue(current[name], seen?.[name])),
  }
}

/**
 * The versions that a new write builds on. The list is cut at `MAX_BASES`, but always keeps the server's version, so
 * that forty offline edits of one item do not look like a conflict.
 */
function basesAfter({ record, confirmed }: CachedRecord): string[] {
  const lineage = [record.writeId, ...record.bases]
  const bases = lineage.slice(0, MAX_BASES)
  if (confirmed && lineage.indexOf(confirmed.writeId) >= MAX_BASES) bases[MAX_BASES - 1] = confirmed.writeId
  return bases
}

function nextVersion(
  { services }: Replica,
  id: string,
  parentId: string | null,
  previous?: CachedRecord
): Omit<WireRecord, 'kind'> {
  return {
    id,
    parentId: previous ? previous.record.parentId : parentId,
    writeId: randomId(services.cipher),
    bases: previous ? basesAfter(previous) : [],
    updatedAt: Math.max(0, Math.floor(services.clock.now())),
  }
}

function queued(record: WireRecord, previous?: CachedRecord): CachedRecord {
  const confirmed = previous?.state === 'synced' ? previous.record : (previous?.confirmed ?? null)
  return { record, state: 'queued', confirmed }
}

async function queueItem(
  replica: Replica,
  changes: Changeset,
  section: LocalSection,
  write: ItemWrite,
  previous?: CachedRecord
): Promise<void> {
  const current = previous && (await openEntry(replica, section, previous))
  const sameType = current?.type === write.type
  const merged = mergeFields(write, sameType ? current.data : {})
  if (sameType && !merged.changes) return
  if (merged.overwrites && previous?.record.kind === 'item') {
    const copy = queued(conflictCopyOf(previous.record))
    // A server that was restored from a backup can make a version current again although it already has a conflict
    // copy.
    const exists = (await readRecords(replica.services.database, section.id, [copy.record.id])).size > 0
    if (!exists) changes.putRecord(section, copy, await openEntry(replica, section, copy))
  }

  const { id, parentId, writeId, bases, updatedAt } = nextVersion(replica, write.id, write.parentId, previous)
  const payload: Payload = {
    type: write.type,
    data: JSON.parse(JSON.stringify(merged.data)),
    editedBy: { accountId: replica.identity.accountId, name: replica.store.getState().settings.ownName },
    editedAt: updatedAt,
  }
  const { keyId, sealed } = await sealPayload(replica, section, { id, parentId, kind: 'item' }, payload)
  const cached = queued({ id, parentId, writeId, bases, updatedAt, kind: 'item', keyId, sealed }, previous)
  changes.putRecord(section, cached, entryOf(metaOf(section, cached), payload))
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

/** Encrypts writes into queued records, or refuses them all. */
export async function queueWrites(
  replica: Replica,
  changes: Changeset,
  section: LocalSection,
  writes: Write[]
): Promise<void> {
  const { database } = replica.services
  const byId = combineById(writes)
  const parentIds = writes.flatMap((write) => (write.deleted ? [] : (write.parentId ?? [])))
  const cached = await readRecords(database, section.id, [...byId.keys(), ...parentIds])
  const isLive = (id: string): boolean => (cached.get(id)?.record.kind ?? 'deleted') !== 'deleted'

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
    await queueItem(replica, changes, section, write, previous)
  }
  for (const batch of inBatches([...byId.values()], ENCRYPTED_AT_ONCE)) await Promise.all(batch.map(queue))

  const deletedIds = writes.filter((write) => write.deleted).map((write) => write.id)
  if (deletedIds.length === 0) return
  for (const { record } of await readDescendants(database, section.id, deletedIds))
    changes.dropRecord(section, record.id)
}
