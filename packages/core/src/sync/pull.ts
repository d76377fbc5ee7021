import type { Page } from '@tendfold/api'
import { readRecords } from '../cache'
import { together } from '../pacing'
import { alterHeld, isHeld, type Replica, type LocalSection } from '../replica'
import type { Portions } from './portions'
import { Settlement } from './settling'

export function applyPage(replica: Replica, section: LocalSection, page: Page): Promise<void> {
  return alterHeld(replica, section, async (changes) => {
    const settlement = new Settlement(replica, section, changes)
    const cached = await readRecords(
      replica.services.database,
      section.id,
      page.records.map(({ id }) => id)
    )
    await Promise.all(page.records.map((record) => settlement.receive(record, cached.get(record.id))))
    await settlement.dropOrphans()
    const { cursor, more } = page
    changes.moveTo(section, more ? { ...section.position, cursor } : { cursor, lastWriteCursor: null, complete: true })
  })
}

/** Reads a section's news to the end. Each page is stored together with its cursor, while the next is on its way. */
export async function pull(replica: Replica, section: LocalSection, portions: Portions): Promise<void> {
  const lastWriteCursor = section.position.lastWriteCursor ?? undefined
  const readPage = async (since: string | null): Promise<Page | null> =>
    isHeld(replica, section)
      ? portions.carry(() =>
          replica.api.readRecords(section.id, {
            since: since ?? undefined,
            witness: lastWriteCursor,
            limit: portions.pageLimit(),
          })
        )
      : null

  let page = await readPage(section.position.cursor)
  while (page?.more) {
    const [next] = await together(readPage(page.cursor), applyPage(replica, section, page))
    page = next
  }
  if (page) await applyPage(replica, section, page)
}
