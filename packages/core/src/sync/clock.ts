import { MAX_BATCH_WRITES } from '@tendfold/api'
import { readUnsent, sectionsWithUnsent, type CachedRecord } from '../cache'
import { sameValue, versionOf } from '../items'
import {
  alter,
  heldSections,
  openBox,
  queueMerged,
  openVersion,
  type Changeset,
  type LocalSection,
  type Replica,
} from '../replica'
import { retimed } from './retiming'

/** Clocks that are this close count as agreeing. */
export const CLOCK_TOLERANCE_MS = 2000
/** Holds the server's time when the clocks were last compared. Edits from before then already have the right time. */
const CHECKED_AT_BOX = 'clockCheckedAt'

async function retimeQueue(
  replica: Replica,
  changes: Changeset,
  section: LocalSection,
  correct: (at: number) => number
): Promise<void> {
  async function retime(previous: CachedRecord): Promise<void> {
    if (previous.state !== 'queued' || previous.record.kind !== 'item') return
    const item = await openVersion(replica, section, previous.record)
    if (!item) return
    const base = await openVersion(replica, section, previous.confirmed)
    const version = retimed(versionOf(item), base, replica.identity.accountId, correct)
    if (sameValue(version, versionOf(item))) return
    await queueMerged(replica, changes, section, { ...item, previous }, { version, lost: [] })
  }

  let afterId: string | undefined = ''
  while (afterId !== undefined) {
    const unsent: CachedRecord[] = await readUnsent(replica.services.database, section.id, afterId, MAX_BATCH_WRITES)
    await Promise.all(unsent.map(retime))
    afterId = unsent.at(-1)?.record.id
  }
}

async function adoptClockError(replica: Replica, clockError: number): Promise<void> {
  await alter(replica, async (changes) => {
    const now = Math.floor(replica.services.clock.now() - clockError)
    const checkedAt = Number((await openBox(replica, CHECKED_AT_BOX)) ?? 0)
    const shift = replica.clockError - clockError
    // An edit that needs correcting was made between the last check and now. If the correction would put it elsewhere,
    // the phone's clock was changed after the edit, whose time was right as it stood.
    const correct = (at: number): number =>
      at + shift >= checkedAt && at + shift <= now ? at + shift : Math.min(at, now)

    for (const section of heldSections(replica)) await retimeQueue(replica, changes, section, correct)
    await changes.putBox(CHECKED_AT_BOX, now)
    await changes.putBox('clockError', clockError)
  })
  replica.clockError = clockError
}

/**
 * Compares the phone's clock with the server's, as given in answer to a request that left at `askedAt`. If the phone's
 * is off by more or less than was thought, the unsent edits get the times at which they were really made.
 */
export async function checkClock(replica: Replica, askedAt: number, serverTime: number): Promise<void> {
  // The server read its clock at some moment during the request, so a slow answer only widens the range.
  const [least, most] = [askedAt - serverTime, replica.services.clock.now() - serverTime]
  if (replica.clockError < least - CLOCK_TOLERANCE_MS || replica.clockError > most + CLOCK_TOLERANCE_MS) {
    await adoptClockError(replica, Math.round(Math.min(Math.max(least, 0), most)))
  } else if ((await sectionsWithUnsent(replica.services.database)).size > 0) {
    // A phone with no storage left must still send its edits.
    await alter(replica, (changes) => changes.putBox(CHECKED_AT_BOX, serverTime)).catch(() => undefined)
  }
}
