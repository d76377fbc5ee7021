import type { SectionPage } from '@tendfold/api'
import { sectionsWithUnsent } from '../cache'
import type { LocalSection, Replica } from '../replica'
import { applyPage } from './pull'

/** Stores the pages that a held request brought. False if they do not fit what the phone has, and it must sync. */
export async function applyLivePages(replica: Replica, pages: SectionPage[]): Promise<boolean> {
  for (const { sectionId, since, page } of pages) {
    const section = replica.sections.get(sectionId)
    if (!section || !isInStep(section)) return false
    // The phone's own writes come back to it too.
    if (section.position.cursor === page.cursor && !page.more) continue
    if (section.position.cursor !== since || page.more) return false
    if ((await sectionsWithUnsent(replica.services.database)).has(sectionId)) return false
    await applyPage(replica, section, page)
  }
  return true
}

/** Whether the phone agrees with the server on the section's keys and shares, and has read past its own last write. */
export function isInStep({ access, position }: LocalSection): boolean {
  const isAgreed = access.role === 'owner' ? access.mark !== null && !access.deleted : access.stalledSince === undefined
  return isAgreed && position.lastWriteCursor === null
}
