import { MINUTE_MS, addDays, instantOf, minutesBetween, wallClockAt, type Day } from '../time'
import type { Part, Timing } from '../items'

/** For a timed appointment with no end. */
export const ASSUMED_LENGTH_MS = 60 * MINUTE_MS

/** When a part plans its occurrence with this original date. */
export const timingOn = (part: Part, date: Day): Timing => (part.repeat ? { ...part.timing, day: date } : part.timing)

export function instantsOf({ day, time, extraDays, endTime, timeZone }: Timing): { startAt: number; endAt: number } {
  const startAt = instantOf(day, time ?? '00:00', timeZone)
  if (!time) return { startAt, endAt: instantOf(addDays(day, extraDays + 1), '00:00', timeZone) }
  if (!endTime) return { startAt, endAt: startAt + ASSUMED_LENGTH_MS }
  const end = { day: addDays(day, extraDays), time: endTime }
  // On the night that clocks skip from 2:00 to 3:00, a visit from 2:30 to 3:15 runs from 3:30 to 4:15.
  const wasPushed = wallClockAt(startAt, timeZone).time !== time
  const endAt = wasPushed
    ? startAt + minutesBetween({ day, time }, end) * MINUTE_MS
    : instantOf(end.day, end.time, timeZone)
  return { startAt, endAt: Math.max(startAt, endAt) }
}
