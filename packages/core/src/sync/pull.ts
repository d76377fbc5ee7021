import type { Page } from '@tendfold/api'
import { readRecords } from '../cache'
import { together } from '../pacing'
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

/** Reads a zone's news to the end. Each page is stored together with its cursor, while the next is on its way. */
export async function pull(replica: Replica, zone: Zone): Promise<void> {
  const witness = zone.position.witness ?? undefined
  const readPage = async (since: string | null): Promise<Page | null> =>
    isHeld(replica, zone) ? replica.api.readRecords(zone.id, { since: since ?? undefined, witness }) : null

  let page = await readPage(zone.position.cursor)
  while (page?.more) {
    const [next] = await together(readPage(page.cursor), applyPage(replica, zone, page))
    page = next
  }
  if (page) await applyPage(replica, zone, page)
}
