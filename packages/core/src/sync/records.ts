import { isApiError, type ListedSection } from '@tendfold/api'
import pLimit from 'p-limit'
import { sectionsWithUnsent } from '../cache'
import type { Replica, LocalSection } from '../replica'
import { pull } from './pull'
import { push } from './push'
import { giveUpReplay, startReplay } from './replay'
import { syncSections } from './sections'

/** These refusals mean that the phone acted on an outdated section list, so the sync starts again with a new one. */
const OUTDATED = ['unknown_cursor', 'stale_key', 'stale_access', 'forbidden', 'not_found', 'unknown_account'] as const
const MAX_ATTEMPTS = 3
/** So that a long download in one section holds up no edit in another. */
const SECTIONS_AT_ONCE = 3

const stopsEverything = (error: unknown): boolean => isApiError(error, 'unreachable', 'rate_limited')

/** Each round follows someone else's write. What is left after the last goes with the next sync. */
async function pushAndCatchUp(replica: Replica, section: LocalSection): Promise<void> {
  for (let round = 0, isDone = false; !isDone && round < MAX_ATTEMPTS; round++) {
    isDone = await push(replica, section)
    if (section.position.lastWriteCursor !== null) await pull(replica, section)
  }
}

async function exchange(
  replica: Replica,
  section: LocalSection,
  listed: ListedSection,
  hasUnsent: boolean
): Promise<void> {
  const { cursor, lastWriteCursor } = section.position
  try {
    if (listed.cursor !== cursor || lastWriteCursor !== null) await pull(replica, section)
    // Without the section's current key, edits wait for the owner's phone to hand it out.
    if (hasUnsent && listed.keyId === section.access.ring[0].id) await pushAndCatchUp(replica, section)
    if (hasUnsent) await giveUpReplay(replica, section)
  } catch (error) {
    if (isApiError(error, 'unknown_cursor')) await startReplay(replica, section)
    throw error
  }
}

async function attempt(replica: Replica): Promise<ListedSection[]> {
  const sections = await syncSections(replica)
  const unsent = await sectionsWithUnsent(replica.services.database)
  const failures: unknown[] = []
  const limit = pLimit(SECTIONS_AT_ONCE)
  const tryToExchange = async (listed: ListedSection): Promise<void> => {
    const section = replica.sections.get(listed.id)
    if (!section || failures.some(stopsEverything)) return
    // One section's trouble must not hold up the others.
    await exchange(replica, section, listed, unsent.has(section.id)).catch((error: unknown) => failures.push(error))
  }
  await Promise.all(sections.map((listed) => limit(tryToExchange, listed)))
  if (failures.length > 0) throw failures.find(stopsEverything) ?? failures[0]
  return sections
}

/** Exchanges the records of every section, and gives the sections as the server listed them. */
export async function syncRecords(replica: Replica): Promise<ListedSection[]> {
  for (let attempts = 1; ; attempts++) {
    try {
      return await attempt(replica)
    } catch (error) {
      if (attempts === MAX_ATTEMPTS || !isApiError(error, ...OUTDATED)) throw error
    }
  }
}
