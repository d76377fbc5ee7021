import { countQueued } from '../cache'
import type { Replica, LocalSection } from '../replica'

/**
 * How many of this phone's changes to a section the server lacks. A file that is still waiting counts, even if its
 * record has been sent.
 */
export async function countUnsent(replica: Replica, section: LocalSection): Promise<number> {
  const waiting = [...replica.blobs.values()].filter(({ sectionId, uploaded }) => sectionId === section.id && !uploaded)
  if (waiting.length > 0) await replica.decrypting.first(section)
  const files = waiting.filter(({ id, recordId }) => {
    const entry = section.entries.get(recordId)
    return entry?.type === 'attachment' && entry.data.file.id === id && !entry.data.removed && !entry.pending
  })
  return files.length + (await countQueued(replica.services.database, section.id))
}
