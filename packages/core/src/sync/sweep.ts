import { readUnusedBlobs } from '../cache'
import { alter, type Replica } from '../replica'
import { blobStatusOf } from '../state'

/** Deletes the files that nothing on this phone refers to. A refused attachment keeps its file while its notice shows. */
export async function sweepFiles(replica: Replica): Promise<void> {
  if (!replica.sweepDue) return
  replica.sweepDue = false
  const { database, files } = replica.services
  await alter(replica, async (changes) => {
    const { notices } = replica.store.getState()
    const refused = new Set(notices.flatMap((notice) => (notice.type === 'refused' ? notice.item.id : [])))
    for (const { id, recordId } of await readUnusedBlobs(database)) if (!refused.has(recordId)) changes.dropBlob(id)
  })
  await replica.exclusive(async () => {
    const stored = await files.list()
    // A download under way has a status before it is held.
    for (const id of stored) if (!blobStatusOf(replica.store.getState(), id)) await files.remove(id)
  })
}
