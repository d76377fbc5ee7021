import type { LiveRecord } from '@tendfold/api'
import * as cache from '../cache'
import { groupBy, isTakenOff, merge, type Item, type Merged } from '../items'
import {
  alterHeld,
  openVersion,
  payloadOf,
  sealCopy,
  sealPayload,
  type Changeset,
  type LocalSection,
  type Replica,
} from '../replica'

/** A file that was deleted on this phone and is still on the server. `rootId` is the deletion that will take it. */
interface DeletedFile {
  attachment: Item<'attachment'>
  rootId: string
}

export function blobsOf({ data }: Item<'attachment'>): Item<'attachment'>['data']['file'][] {
  return data.thumbnail ? [data.thumbnail, data.file] : [data.file]
}

export async function filesAwaitingDeletion(replica: Replica, section: LocalSection): Promise<DeletedFile[]> {
  if (section.access.role !== 'owner') return []
  const files: DeletedFile[] = []
  for (const { record, rootId } of await cache.readDeletedUnsent(replica.services.database, section.id)) {
    const item = record.parentId === null ? undefined : await openVersion(replica, section, record)
    if (item?.type === 'attachment' && !item.isConflictCopy) files.push({ attachment: item, rootId })
  }
  return files
}

function isKnown(theirs: LiveRecord, kept?: cache.DeletedRecord): boolean {
  return !!kept && [kept.record.writeId, ...kept.record.bases].includes(theirs.writeId)
}

/** What Recently deleted keeps when the server's `record` was merged with an unsent edit: the result, and what lost. */
async function sealMerged(
  replica: Replica,
  section: LocalSection,
  record: LiveRecord,
  item: Item,
  { version, lost }: Merged
): Promise<Pick<cache.DeletedRecord, 'record' | 'confirmed'>[]> {
  const resealed = await sealPayload(replica, section, record, payloadOf(item.type, version))
  const copies = await Promise.all(lost.map((copy) => sealCopy(replica, section, item, copy)))
  return [
    { record: { ...record, ...resealed }, confirmed: record },
    ...copies.map((copy) => ({ record: copy, confirmed: null })),
  ]
}

/** Moves what others wrote before they could know of these deletions into Recently deleted, and tells the owner. */
async function keepLateChanges(
  replica: Replica,
  changes: Changeset,
  section: LocalSection,
  deletedIds: string[]
): Promise<void> {
  const { database } = replica.services
  const rows = await cache.readDeletedWith(database, section.id, deletedIds)
  const kept = new Map(rows.map((row) => [row.record.id, row]))
  const orphans = groupBy(await cache.readDescendants(database, section.id, deletedIds), (row) => row.record.parentId)
  const below = (id: string): cache.CachedRecord['record'][] =>
    (orphans.get(id) ?? []).flatMap(({ record }) => [
      record,
      ...(deletedIds.includes(record.id) ? [] : below(record.id)),
    ])

  for (const [rootId, { confirmed }] of await cache.readRecords(database, section.id, deletedIds)) {
    const root = kept.get(rootId)
    // After "Delete now" there is nothing to add them to.
    if (!root) continue
    for (const record of [confirmed, ...below(rootId)]) {
      if (!record || record.kind === 'deleted') continue
      if (record.id !== rootId) changes.dropRecord(section, record.id)
      const earlier = kept.get(record.id)
      if (isKnown(record, earlier)) continue
      const item = await openVersion(replica, section, record)
      const before = await openVersion(replica, section, earlier?.confirmed ?? earlier?.record)
      const unsent = earlier?.confirmed && (await openVersion(replica, section, earlier.record))
      const merged = item && unsent?.type === item.type && merge(item.type, before, unsent, item)
      const versions = merged ? await sealMerged(replica, section, record, item, merged) : [{ record, confirmed: null }]
      for (const version of versions) changes.run(cache.putDeleted(section.id, { ...root, ...version }))
      if (!item || item.isConflictCopy || item.type === 'dismissed' || isTakenOff(item)) continue
      const parent = record.id === rootId ? undefined : await openVersion(replica, section, root.record)
      changes.notify(section, { type: 'refused', reason: 'deletedHere', item, before, parent })
    }
  }
}

/** The deletions that would take a file which the server has and this phone does not have yet. */
async function waitingForFiles(replica: Replica, section: LocalSection): Promise<Set<string>> {
  const missing = (await filesAwaitingDeletion(replica, section)).flatMap(({ attachment, rootId }) =>
    blobsOf(attachment).flatMap(({ id }) => (replica.blobs.has(id) ? [] : { id, rootId }))
  )
  const onServer = new Set(missing.length > 0 ? await replica.api.listBlobs(section.id) : [])
  return new Set(missing.flatMap(({ id, rootId }) => (onServer.has(id) ? rootId : [])))
}

/**
 * The server keeps nothing of a deleted item, so a deletion waits until this phone has all of the item's records and
 * files for Recently deleted. Gives the batch without the deletions that must wait.
 */
export async function withoutEarlyDeletions(
  replica: Replica,
  section: LocalSection,
  batch: cache.CachedRecord[]
): Promise<cache.CachedRecord[]> {
  if (section.position.lastWriteCursor !== null) return batch.filter(({ record }) => record.kind !== 'deleted')
  const ids = batch.flatMap(({ record, state }) => (record.kind === 'deleted' && state === 'queued' ? record.id : []))
  if (ids.length === 0) return batch
  await alterHeld(replica, section, (changes) => keepLateChanges(replica, changes, section, ids))
  const waiting = await waitingForFiles(replica, section)
  return batch.filter(({ record }) => !waiting.has(record.id))
}
