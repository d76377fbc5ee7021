import { MAX_BATCH_CHARS, MAX_BATCH_WRITES, mayWrite, type WireRecord, type WriteResult } from '@tendfold/api'
import { readRecords, readUnsent, type CachedRecord } from '../cache'
import { alterHeld, isHeld, underNewestKey, type Replica, type Zone } from '../replica'
import { Settlement } from './settling'

function fitBatch(unsent: CachedRecord[]): CachedRecord[] {
  let chars = 0
  return unsent.filter(({ record }) => {
    const fits = chars < MAX_BATCH_CHARS
    if (record.kind !== 'deleted') chars += record.sealed.ct.length
    return fits
  })
}

async function settle(
  settlement: Settlement,
  sent: WireRecord,
  result?: WriteResult,
  ours?: CachedRecord
): Promise<void> {
  if (!ours || !result) return
  if (result.outcome === 'gone') return settlement.discard(ours)
  const current = result.outcome === 'current' ? sent : result.current
  const editedSince = ours.record.writeId !== sent.writeId
  return editedSince ? settlement.keep({ ...ours, confirmed: current }) : settlement.accept(current)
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
      writes.map((write, index) => settle(settlement, write, answer.results[index], cached.get(write.id)))
    )
    await settlement.dropOrphans()
    const caughtUp = answer.contiguous && witness === null
    changes.moveTo(zone, { ...zone.position, [caughtUp ? 'cursor' : 'witness']: answer.cursor })
  })
}

function refuse(replica: Replica, zone: Zone, ids: string[]): Promise<void> {
  return alterHeld(replica, zone, async (changes) => {
    const settlement = new Settlement(replica, zone, changes)
    for (const ours of (await readRecords(replica.services.database, zone.id, ids)).values())
      await settlement.revert(ours)
  })
}

/** Sends a zone's queue in batches. Edits that the user's role no longer allows are taken back, with a notice. */
export async function push(replica: Replica, zone: Zone): Promise<void> {
  const allowed = ({ record }: CachedRecord): boolean => mayWrite(zone.access.role, zone.id, record)
  for (let afterId: string | undefined = ''; afterId !== undefined && isHeld(replica, zone);) {
    const batch = fitBatch(await readUnsent(replica.services.database, zone.id, afterId, MAX_BATCH_WRITES))
    const refused = batch.filter((cached) => cached.state === 'queued' && !allowed(cached))
    if (refused.length > 0)
      await refuse(
        replica,
        zone,
        refused.map(({ record }) => record.id)
      )
    if (batch.some(allowed)) await send(replica, zone, batch.filter(allowed))
    afterId = batch.at(-1)?.record.id
  }
}
