import { mayWrite, type Page, type WireRecord } from '@tendfold/api'
import { readRecords, type CachedRecord } from '../cache'
import { alterHeld, isHeld, type Replica, type Zone } from '../replica'
import { Settlement } from './settling'

async function receive(settlement: Settlement, zone: Zone, theirs: WireRecord, ours?: CachedRecord): Promise<void> {
  if (!ours || ours.state === 'synced') return settlement.accept(theirs)
  const { record, state } = ours
  if (theirs.writeId === record.writeId || theirs.bases.includes(record.writeId)) return settlement.accept(theirs)
  if (theirs.kind === 'deleted') {
    await settlement.discard(ours)
    return settlement.accept(theirs)
  }
  if (state === 'queued') return settlement.keep({ ...ours, confirmed: theirs })
  // Ours waits for replay. One that we cannot send is worth keeping only while the server is behind it.
  if (!mayWrite(zone.access.role, zone.id, record) && !record.bases.includes(theirs.writeId)) {
    return settlement.accept(theirs)
  }
}

function applyPage(replica: Replica, zone: Zone, page: Page): Promise<void> {
  return alterHeld(replica, zone, async (changes) => {
    const settlement = new Settlement(replica, zone, changes)
    const cached = await readRecords(
      replica.services.database,
      zone.id,
      page.records.map(({ id }) => id)
    )
    await Promise.all(page.records.map((record) => receive(settlement, zone, record, cached.get(record.id))))
    await settlement.dropOrphans()
    const { cursor, more } = page
    changes.moveTo(zone, more ? { ...zone.position, cursor } : { cursor, witness: null, complete: true })
  })
}

/** Reads a zone's news to the end. Each page is stored together with its cursor. */
export async function pull(replica: Replica, zone: Zone): Promise<void> {
  for (let more = true; more && isHeld(replica, zone);) {
    const { cursor, witness } = zone.position
    const page = await replica.api.readRecords(zone.id, { since: cursor ?? undefined, witness: witness ?? undefined })
    await applyPage(replica, zone, page)
    more = page.more
  }
}
