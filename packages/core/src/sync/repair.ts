import { deriveId } from '@tendfold/api'
import { z } from 'zod'
import { readRecords, repairBoxOf } from '../cache'
import { UNLOADED_CONTENT, unreadableItems } from '../items'
import { alterHeld, openBox, openEntry, type LocalSection, type Replica } from '../replica'
import { repairQueue, rewind } from './repairQueue'

const fingerprintsSchema = z.array(z.string()).catch([])

/**
 * Has the section downloaded again if a stored record does not decrypt. The phone remembers which damage it has done
 * that for, so a record that is no better on the server costs one download and not one at every launch.
 */
async function refetchDamaged(replica: Replica, section: LocalSection): Promise<void> {
  const content = replica.store.getState().contents[section.id] ?? UNLOADED_CONTENT
  const ids = unreadableItems(content).flatMap(({ id, awaitsRepair }) => (awaitsRepair ? id : []))
  const isBeingRead = section.position.lastWriteCursor !== null
  if (ids.length === 0 || isBeingRead) return
  await alterHeld(replica, section, async (changes) => {
    const rows = [...(await readRecords(replica.services.database, section.id, ids)).values()]
    const tried = new Set(fingerprintsSchema.parse(await openBox(replica, repairBoxOf(section.id))))
    const fingerprints = rows.map(({ record }) => deriveId('damaged', JSON.stringify(record)))
    if (fingerprints.every((fingerprint) => tried.has(fingerprint))) {
      // No better copy is coming, so these stop showing as awaiting one.
      for (const row of rows) changes.putRecord(section, row, await openEntry(replica, section, row))
    } else {
      await changes.putBox(repairBoxOf(section.id), fingerprints)
      rewind(changes, section)
    }
  })
}

/** Call it before a section's records are exchanged. The exchange then brings whatever has to be downloaded again. */
export async function repairSection(replica: Replica, section: LocalSection, hasUnsent: boolean): Promise<void> {
  await repairQueue(replica, section, hasUnsent)
  await refetchDamaged(replica, section)
}
