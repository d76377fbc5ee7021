import { sectionsWithUnsent } from '../cache'
import type { Replica } from '../replica'
import { MINUTE_MS } from '../time'
import { isInStep } from './livePages'

const LONGEST_REST_MS = 60 * MINUTE_MS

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
