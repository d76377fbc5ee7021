import { ZONE_SPREAD_DAYS, isGoingAhead, occurrencesFrom } from '../calendar/agenda'
import type { Occurrence } from '../calendar/occurrence'
import { ALL_DAY_TIME, MAX_REMINDERS, MAX_REMINDER_MINUTES, isOffset } from '../calendar/offsets'
import type { SectionContent } from '../items'
import { DAY_MS, MINUTE_MS, instantOf } from '../time'
import type { Settings } from '../state'

type OwnReminders = Pick<Settings, 'ownReminders'>

/**
 * How far past the last reminder found the search must go on, since a visit a week later can have a reminder a week
 * before it.
 */
const LOOK_AHEAD_MS = MAX_REMINDER_MINUTES * MINUTE_MS + (ZONE_SPREAD_DAYS + 1) * DAY_MS

export interface RingTimes {
  occurrence: Occurrence
  /** From `countedFrom`. */
  startAt: number
  times: number[]
}

/** The instant that offsets count back from: the start, or 9:00 for an all-day one. */
export function countedFrom({ allDay, timing, startAt }: Occurrence): number {
  return allDay ? instantOf(timing.day, ALL_DAY_TIME, timing.timeZone) : startAt
}

/** The offsets that ring on this phone: the person's own if they set any, and none if they muted it. */
export function offsetsFor({ appointment, details }: Occurrence, { ownReminders }: OwnReminders): number[] {
  return [...new Set(ownReminders[appointment.id] ?? details.reminderMinutes)].filter(isOffset).slice(0, MAX_REMINDERS)
}

/** What is not over at `now` and has reminders, far enough ahead to hold the soonest `count` that are still to come. */
export function ringTimesAhead(
  content: SectionContent,
  settings: OwnReminders,
  now: number,
  count: number
): RingTimes[] {
  const rings = (occurrence: Occurrence): boolean =>
    isGoingAhead(occurrence) && offsetsFor(occurrence, settings).length > 0
  const found: RingTimes[] = []
  const toCome: number[] = []
  let horizon = Infinity
  for (const occurrence of occurrencesFrom(content, now, 1, rings)) {
    if (occurrence.startAt > horizon) break
    const startAt = countedFrom(occurrence)
    const times = offsetsFor(occurrence, settings).map((minutes) => startAt - minutes * MINUTE_MS)
    found.push({ occurrence, startAt, times })
    if (toCome.length >= count) continue
    toCome.push(...times.filter((at) => at > now))
    if (toCome.length >= count) horizon = Math.max(...toCome) + LOOK_AHEAD_MS
  }
  return found
}
