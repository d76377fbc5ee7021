import { dropDeleted, readDeletedBy, readDeletedIds, readRecords, readUnusedBlobs } from '../cache'
import { groupBy, restoredIdOf } from '../items'
import { alter, alterHeld, heldSections, type Changeset, type LocalSection, type Replica } from '../replica'
import { blobStatusOf, isAboutDeleted } from '../state'
import { DAY_MS } from '../time'

/** How long the owner's phones keep what was deleted. */
export const DELETED_KEPT_MS = 30 * DAY_MS

/** Takes items out of Recently deleted for good. One that was restored keeps its earlier versions. */
export async function forgetDeleted(
  { services: { database } }: Replica,
  changes: Changeset,
  section: LocalSection,
  rootIds: string[]
): Promise<void> {
  const ids = await readDeletedIds(database, section.id, rootIds)
  changes.run(dropDeleted(section.id, ids))
  changes.dropNotices(isAboutDeleted(ids))
  const successors = await readRecords(database, section.id, rootIds.map(restoredIdOf))
  for (const id of rootIds) successors.delete(id)
  const unrestored = rootIds.filter((id) => !successors.has(restoredIdOf(id)))
  changes.forgetHistory(section, await readDeletedIds(database, section.id, unrestored))
}

async function forgetExpired(replica: Replica): Promise<void> {
  const { database, clock } = replica.services
  const expired = await replica.exclusive(() => readDeletedBy(database, clock.now() - DELETED_KEPT_MS))
  for (const [sectionId, rows] of groupBy(expired, (row) => row.sectionId)) {
    const section = replica.sections.get(sectionId)
    const rootIds = rows.map(({ rootId }) => rootId)
    if (section) await alterHeld(replica, section, (changes) => forgetDeleted(replica, changes, section, rootIds))
  }
}

/**
 * Deletes the files that nothing on this phone refers to. An attachment keeps its file while it is in Recently deleted,
 * or in a notice.
 */
export async function sweepFiles(replica: Replica): Promise<void> {
  await forgetExpired(replica)
  if (!replica.sweepDue) return
  replica.sweepDue = false
  const { database, files } = replica.services
  await alter(replica, async (changes) => {
    const { notices } = replica.store.getState()
    const refused = new Set(notices.flatMap((notice) => (notice.type === 'refused' ? notice.item.id : [])))
    // After the cache is rebuilt, a file's record may still be on its way back.
    const downloading = new Set(heldSections(replica).flatMap(({ id, position }) => (position.complete ? [] : id)))
    for (const { id, sectionId, recordId } of await readUnusedBlobs(database)) {
      if (!downloading.has(sectionId) && !refused.has(recordId)) changes.dropBlob(id)
    }
  })
  await replica.exclusive(async () => {
    // A closed vault lists no files, but those on the phone may now belong to the account that took its place.
    if (replica.store.getState().closed) return
    const stored = await files.list()
    // A download under way has a status before it is held.
    for (const id of stored) if (!blobStatusOf(replica.store.getState(), id)) await files.remove(id)
  })
}
