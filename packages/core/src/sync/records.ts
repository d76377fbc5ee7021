import { isApiError, type ListedSection } from '@tendfold/api'
import pLimit from 'p-limit'
import { sectionsWithUnsent } from '../cache'
import { isHeld, type Replica, type LocalSection } from '../replica'
import type { Backoff } from './backoff'
import type { LastListing } from './lastListing'
import { PortionTooLarge, type Portions } from './portions'
import { pull } from './pull'
import { push } from './push'
import { repairSection } from './repair'
import { giveUpReplay, startReplay } from './replay'
import { accessMarkOf, syncSections } from './sections'

/** These refusals mean that the phone acted on an outdated section list, so the sync starts again with a new one. */
const OUTDATED = ['unknown_cursor', 'stale_key', 'stale_access', 'forbidden', 'not_found', 'unknown_account'] as const
const MAX_ATTEMPTS = 3
/** So that a long download in one section holds up no edit in another. */
const SECTIONS_AT_ONCE = 3
/** All of one relative's, so that a new phone has them after one round trip. */
const SECTIONS_AT_ONCE_ON_GOOD_LINK = 7

/** What earlier syncs have learned of the link. */
export interface Pace {
  portions: Portions
  backoff: Backoff
  lastListing: LastListing
}

export interface RecordsOutcome {
  /** As the server listed them. */
  sections: ListedSection[]
  /** What went wrong in single sections, while the others were exchanged. */
  failures: unknown[]
}

const needsFreshStart = (error: unknown): boolean => error instanceof PortionTooLarge || isApiError(error, ...OUTDATED)
const stopsEverything = (error: unknown): boolean => isApiError(error, 'unreachable', 'rate_limited')

/**
 * An owner's writes name the shares as they were listed, and the server refuses them if those have changed. That matters
 * after a restore, when a stranger may have claimed a used invitation and the owner's phone must first make a new key.
 */
function pushAsListed(
  replica: Replica,
  section: LocalSection,
  listed: ListedSection,
  portions: Portions
): Promise<boolean> {
  return push(replica, section, portions, listed.role === 'owner' ? listed.accessMark : undefined)
}

/** Each round follows someone else's write. What is left after the last goes with the next sync. */
async function pushAndCatchUp(
  replica: Replica,
  section: LocalSection,
  listed: ListedSection,
  portions: Portions
): Promise<void> {
  for (let round = 0, isDone = false; !isDone && round < MAX_ATTEMPTS; round++) {
    isDone = await pushAsListed(replica, section, listed, portions)
    if (section.position.lastWriteCursor !== null) await pull(replica, section, portions)
  }
}

async function exchange(
  replica: Replica,
  section: LocalSection,
  listed: ListedSection,
  hasUnsent: boolean,
  { portions, backoff }: Pace
): Promise<void> {
  await repairSection(replica, section, hasUnsent)
  const { cursor, lastWriteCursor } = section.position
  // Reading and writing back off apart, so that a queue which the server refuses does not keep others' changes away.
  const paced = (direction: 'read' | 'write', step: () => Promise<void>): Promise<void> => {
    const from = section.position
    const isExcused = (error: unknown): boolean => needsFreshStart(error) || section.position !== from
    return backoff.attempt(`${direction}/${section.id}`, step, isExcused)
  }
  try {
    if (listed.cursor !== cursor || lastWriteCursor !== null)
      await paced('read', () => pull(replica, section, portions))
    // Without the section's current key, edits wait for the owner's phone to hand it out.
    if (hasUnsent && listed.keyId === section.access.ring[0].id) {
      await paced('write', () => pushAndCatchUp(replica, section, listed, portions))
    }
    if (hasUnsent) await giveUpReplay(replica, section)
  } catch (error) {
    if (isApiError(error, 'unknown_cursor')) await startReplay(replica, section)
    throw error
  }
}

async function attempt(replica: Replica, pace: Pace): Promise<RecordsOutcome> {
  const sections = await syncSections(replica)
  const unsent = await sectionsWithUnsent(replica.services.database)
  const failures: unknown[] = []
  const limit = pLimit(pace.portions.isLinkGood() ? SECTIONS_AT_ONCE_ON_GOOD_LINK : SECTIONS_AT_ONCE)
  const tryToExchange = async (listed: ListedSection): Promise<void> => {
    const section = replica.sections.get(listed.id)
    if (!section || failures.some(stopsEverything)) return
    // One section's trouble must not hold up the others.
    await exchange(replica, section, listed, unsent.has(section.id), pace).catch((error: unknown) =>
      failures.push(error)
    )
  }
  await Promise.all(sections.map((listed) => limit(tryToExchange, listed)))
  const failure = failures.find(stopsEverything) ?? failures.find(needsFreshStart)
  if (failure) throw failure
  return { sections, failures }
}

/**
 * Sends a save before the sections are listed, so that it reaches the others one round trip sooner. The server refuses
 * it if the role, the key or the shares are no longer as they were last listed.
 */
async function sendBeforeListing(replica: Replica, { lastListing, portions }: Pace): Promise<void> {
  for (const listed of lastListing.take()) {
    const section = replica.sections.get(listed.id)
    if (!section?.outbox.size || !isHeld(replica, section) || listed.role === 'viewer') continue
    if (section.access.mark !== accessMarkOf(listed) || section.access.ring[0].id !== listed.keyId) continue
    const mustReadFirst = section.position.cursor === null || section.position.lastWriteCursor !== null
    if (!mustReadFirst) await pushAsListed(replica, section, listed, portions)
  }
}

function positionsOf({ sections }: Replica): string {
  return [...sections.values()].flatMap(({ position }) => [position.cursor, position.lastWriteCursor]).join()
}

/** Exchanges the records of every section. */
export async function syncRecords(replica: Replica, pace: Pace): Promise<RecordsOutcome> {
  // What was refused is still queued, and the exchange below deals with the cause.
  await sendBeforeListing(replica, pace).catch((error: unknown) => {
    if (stopsEverything(error) && !needsFreshStart(error)) throw error
  })
  for (let attemptsLeft = MAX_ATTEMPTS; ;) {
    const before = positionsOf(replica)
    try {
      const outcome = await attempt(replica, pace)
      if (outcome.failures.length === 0) pace.lastListing.keep(outcome.sections)
      return outcome
    } catch (error) {
      // Small sections go quickly and let the portions grow again, so a slow link can time out many times in one sync.
      const isGettingOn = error instanceof PortionTooLarge && positionsOf(replica) !== before
      if (!isGettingOn) attemptsLeft--
      if (attemptsLeft === 0 || !needsFreshStart(error)) throw error
    }
  }
}
