import { countQueued } from '../cache'
import type { Replica, LocalSection } from '../replica'

/** How many of this phone's changes to a section the server lacks. A file counts even once its record has gone ahead. */
export async function countUnsent(replica: Replica, section: LocalSection): Promise<number> {
  const waiting = [...replica.blobs.values()].filter(({ sectionId, uploaded }) => sectionId === section.id && !uploaded)
  if (waiting.length > 0) await replica.decrypting.first(section)
  const files = waiting.filter(({ id, recordId }) => {
    const entry = section.entries.get(recordId)
    return entry?.type === 'attachment' && entry.data.file.id === id && !entry.data.removed && !entry.pending
  })
  return files.length + (await countQueued(replica.services.database, section.id))
}
