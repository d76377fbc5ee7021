import { deriveId, type LiveRecord } from '@tendfold/api'
import { readDeletedWith, readRecords, type CachedRecord } from '../../cache'
import { VaultError } from '../../errors'
import { followId, groupBy, idUnder, keptStampsOf, restoredIdOf, revisedVersion, type Item } from '../../items'
import {
  contentOf,
  entryOf,
  metaOf,
  newStamp,
  openVersion,
  payloadOf,
  sealPayload,
  type Changeset,
  type LocalSection,
  type Replica,
} from '../../replica'
import { isAboutDeleted } from '../../state'
import { blobsOf } from '../../sync'

/** Queues a deleted record under a new id. */
async function queueCopy(
  replica: Replica,
  changes: Changeset,
  section: LocalSection,
  item: Item,
  place: Pick<LiveRecord, 'id' | 'parentId'>
): Promise<void> {
  const stamp = newStamp(replica)
  const { id, type, writeId, isConflictCopy } = item
  // Each field keeps its own author, and the stamp of `firstId` says who brought the item back.
  const stamps = { ...keptStampsOf(item), firstId: stamp }
  const restored = { data: { firstId: id, ...item.data }, editedBy: stamp.by, editedAt: stamp.at, stamps }
  const payload = payloadOf(type, isConflictCopy ? item : restored)
  const address = { ...place, kind: isConflictCopy ? 'conflict' : 'item' } as const
  // The write's id is derived too. A second phone's restore is then a write that the server knows, and cannot undo
  // what was changed after the first.
  const version = { writeId: deriveId('restored write', writeId), bases: [], updatedAt: stamp.at }
  const record = { ...address, ...version, ...(await sealPayload(replica, section, address, payload)) }
  const cached: CachedRecord = { record, state: 'queued', confirmed: null }
  changes.putRecord(section, cached, entryOf(metaOf(section, cached), payload))

  for (const blob of item.type === 'attachment' && !isConflictCopy ? blobsOf(item) : []) {
    const held = replica.blobs.get(blob.id)
    if (held?.sectionId === section.id) changes.holdBlob({ ...held, recordId: place.id, uploaded: false })
  }
}

/**
 * Brings a deleted record back with all that went with it, and gives it, unless it was back already. Its section must
 * be decrypted. An editor's phone keeps nothing that was deleted, so there the caller must give `lastVersion`.
 */
export async function restoreDeleted(
  replica: Replica,
  changes: Changeset,
  section: LocalSection,
  deletedId: string,
  lastVersion?: Item
): Promise<Item | undefined> {
  const { database } = replica.services
  const restoredId = restoredIdOf(deletedId)
  if ((await readRecords(database, section.id, [restoredId])).size > 0) return undefined

  const rows = await readDeletedWith(database, section.id, [deletedId])
  const opened = await Promise.all(rows.map(({ record }) => openVersion(replica, section, record)))
  const items = opened.filter((item) => item !== undefined)
  const root = items.find(({ id }) => id === deletedId) ?? lastVersion
  const parentId = root?.parentId && followId(contentOf(section), root.parentId)?.id
  if (!root || parentId === undefined) throw new VaultError('gone')

  const returning = items.filter((item) => item !== root && item.type !== 'dismissed')
  const children = groupBy(returning, (item) => item.parentId)
  async function restore(item: Item, place: Pick<LiveRecord, 'id' | 'parentId'>): Promise<void> {
    await queueCopy(replica, changes, section, item, place)
    for (const child of children.get(item.id) ?? []) {
      const derivedId = child.isConflictCopy ? undefined : idUnder({ id: place.id, data: item.data }, child)
      await restore(child, { id: derivedId ?? restoredIdOf(child.id), parentId: place.id })
    }
  }
  const { removed, ...data } = root.data
  const { stamps } = revisedVersion(root.type, root, data, newStamp(replica))
  await restore({ ...root, data, stamps } as Item, { id: restoredId, parentId })
  changes.dropNotices(isAboutDeleted(items.map(({ id }) => id)))
  return { ...root, id: restoredId, parentId }
}
