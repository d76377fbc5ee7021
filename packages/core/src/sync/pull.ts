import type { Page } from '@tendfold/api'
import { readRecords } from '../cache'
import { alterHeld, isHeld, type Replica, type Zone } from '../replica'
import { Settlement } from './settling'

function applyPage(replica: Replica, zone: Zone, page: Page): Promise<void> {
  return alterHeld(replica, zone, async (changes) => {
    const settlement = new Settlement(replica, zone, changes)
    const cached = await readRecords(
      replica.services.database,
      zone.id,
      page.records.map(({ id }) => id)
    )
    await Promise.all(page.records.map((record) => settlement.receive(record, cached.get(record.id))))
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
