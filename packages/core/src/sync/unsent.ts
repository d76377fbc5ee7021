import { countQueued } from '../cache'
import type { Replica, Zone } from '../replica'

/** How many of this phone's changes to a zone the server lacks. A file counts even once its record has gone ahead. */
export async function countUnsent(replica: Replica, zone: Zone): Promise<number> {
  const waiting = [...replica.blobs.values()].filter(({ sectionId, uploaded }) => sectionId === zone.id && !uploaded)
  if (waiting.length > 0) await replica.decrypting.first(zone)
  const files = waiting.filter(({ id, recordId }) => {
    const entry = zone.entries.get(recordId)
    return entry?.type === 'attachment' && entry.data.file.id === id && !entry.data.removed && !entry.pending
  })
  return files.length + (await countQueued(replica.services.database, zone.id))
}
