import { MAX_BATCH_CHARS, MAX_BATCH_WRITES } from '@tendfold/api'
import { readRecords, readUnsent, type CachedRecord } from '../cache'
import { alterHeld, isHeld, underNewestKey, type Replica, type Zone } from '../replica'
import { Settlement, withoutRefused } from './settling'

function fitBatch(unsent: CachedRecord[]): CachedRecord[] {
  let chars = 0
  return unsent.filter(({ record }) => {
    const fits = chars < MAX_BATCH_CHARS
    if (record.kind !== 'deleted') chars += record.sealed.ct.length
    return fits
  })
}

async function send(replica: Replica, zone: Zone, batch: CachedRecord[]): Promise<void> {
  const keyId = zone.access.ring[0].id
  const writes = await Promise.all(
    batch.map(({ record, state }) => (state === 'queued' ? underNewestKey(replica, zone, record) : record))
  )
  const { cursor, witness } = zone.position
  const answer = await replica.api.writeRecords(zone.id, { keyId, witness: witness ?? cursor, writes })

  await alterHeld(replica, zone, async (changes) => {
    const settlement = new Settlement(replica, zone, changes)
    const cached = await readRecords(
      replica.services.database,
      zone.id,
      writes.map(({ id }) => id)
    )
    await Promise.all(
      writes.map((write, index) => settlement.settle(write, answer.results[index], cached.get(write.id)))
    )
    await settlement.dropOrphans()
    const caughtUp = answer.contiguous && witness === null
    changes.moveTo(zone, { ...zone.position, [caughtUp ? 'cursor' : 'witness']: answer.cursor })
  })
}

/** Sends a zone's queue in batches. Edits that the user's role no longer allows are taken back, with a notice. */
export async function push(replica: Replica, zone: Zone): Promise<void> {
  for (let afterId: string | undefined = ''; afterId !== undefined && isHeld(replica, zone);) {
    const batch = fitBatch(await readUnsent(replica.services.database, zone.id, afterId, MAX_BATCH_WRITES))
    const allowed = await withoutRefused(replica, zone, batch)
    if (allowed.length > 0) await send(replica, zone, allowed)
    afterId = batch.at(-1)?.record.id
  }
}
