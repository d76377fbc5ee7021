import type { EntrySort } from '../items'
import { MINUTE_MS } from '../time'

/** iOS keeps 64, and drops the rest in silence. */
export const MAX_SCHEDULED = 60

/** The next reminders of these sorts always have room, however many chores come before them. */
const RESERVED: Partial<Record<EntrySort, number>> = { visit: 25, dose: 20 }

/**
 * Chooses which coming reminders, given soonest first, the phone will hold. If some are left out, `runsOutAt` is when
 * to ask the user to open the app: just after the unbroken run, and no later than the first that is missing.
 */
export function fitIntoRoom<Reminder extends { at: number; sort: EntrySort }>(
  reminders: Reminder[]
): { fitting: Reminder[]; runsOutAt?: number } {
  const chosen = new Set(
    Object.entries(RESERVED).flatMap(([sort, count]) => reminders.filter((each) => each.sort === sort).slice(0, count))
  )
  let previousAt = Infinity
  let runsOutAt: number | undefined
  for (const reminder of reminders) {
    if (chosen.size < MAX_SCHEDULED) chosen.add(reminder)
    if (!chosen.has(reminder)) runsOutAt ??= Math.min(previousAt + MINUTE_MS, reminder.at)
    previousAt = reminder.at
  }
  return { fitting: reminders.filter((each) => chosen.has(each)), runsOutAt }
}
