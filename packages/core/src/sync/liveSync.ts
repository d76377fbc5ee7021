import type { SectionPage } from '@tendfold/api'
import { sectionsWithUnsent } from '../cache'
import type { LocalSection, Replica } from '../replica'
import { MINUTE_MS } from '../time'
import { applyPage } from './pull'

const LONGEST_REST_MS = 60 * MINUTE_MS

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

function isInStep({ access, position }: LocalSection): boolean {
  const isAgreed = access.role === 'owner' ? access.mark !== null && !access.deleted : access.stalledSince === undefined
  return isAgreed && position.lastWriteCursor === null
}

/**
 * Call this as a sync starts. The function that it returns tells whether another would be needless unless the server
 * has news: nothing on the phone has changed since, and nothing is left to send or mend.
 */
export function watchForRest(replica: Replica): () => Promise<boolean> {
  const { clock, database } = replica.services
  const [before, startedAt] = [replica.store.getState(), clock.now()]
  return async () => {
    const state = replica.store.getState()
    return (
      state.syncProblem === null &&
      (['contents', 'sections', 'notices', 'settings'] as const).every((part) => state[part] === before[part]) &&
      Math.abs(clock.now() - startedAt) < LONGEST_REST_MS &&
      [...replica.sections.values()].every(isInStep) &&
      (await sectionsWithUnsent(database)).size === 0
    )
  }
}
