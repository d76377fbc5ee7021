import { findItem, type SectionContent } from '../items'
import { addDays, daysBetween, wallClockAt, type Day } from '../time'
import { expand, type OccurrenceFilter, type Walk } from './expand'
import { daysSpanned, type Occurrence } from './occurrence'
import { ruleOf, soleDateOf } from '../items/series'
import type { Direction } from '../repeats'
import { seriesOf } from './series'

/** Clocks around the world are up to 26 hours apart, so their dates differ by two at most. */
export const ZONE_SPREAD_DAYS = 2

/** A range of days in `timeZone`, which is usually the relative's. `lastDay` is included. */
export interface Period {
  firstDay: Day
  lastDay: Day
  timeZone: string
}

/** Earliest first, with all-day ones ahead of timed ones. For merging the lists of several relatives. */
export function byStart(first: Occurrence, second: Occurrence): number {
  return (
    first.startAt - second.startAt || Number(second.allDay) - Number(first.allDay) || (first.key < second.key ? -1 : 1)
  )
}

/** Every occurrence that touches the period, skipped and cancelled ones too, earliest first. */
export function occurrencesIn(content: SectionContent, period: Period, filter?: OccurrenceFilter): Occurrence[] {
  const from = addDays(period.firstDay, -ZONE_SPREAD_DAYS)
  const to = addDays(period.lastDay, ZONE_SPREAD_DAYS)
  return [...expand(content, { from, to, direction: 1, filter })]
    .filter((occurrence) => {
      const { firstDay, lastDay } = daysSpanned(occurrence, period.timeZone)
      return firstDay <= period.lastDay && lastDay >= period.firstDay
    })
    .sort(byStart)
}

/**
 * Walks away from `now`: forward through the occurrences that have not ended, or back through those that have. They
 * come lazily and in no set order within a day. `nearest` sorts them.
 */
export function* occurrencesFrom(
  content: SectionContent,
  now: number,
  direction: Direction,
  filter?: OccurrenceFilter,
  among?: Walk['among']
): Generator<Occurrence, void> {
  const from = addDays(wallClockAt(now, 'UTC').day, -direction)
  for (const occurrence of expand(content, { from, direction, filter, among })) {
    if (direction === 1 ? occurrence.endAt > now : occurrence.endAt <= now) yield occurrence
  }
}

/** Takes the first `count` occurrences from `occurrencesFrom`, and sorts them by the instant at which they start. */
export function nearest(candidates: Iterable<Occurrence>, count: number, direction: Direction): Occurrence[] {
  const found: Occurrence[] = []
  for (const occurrence of candidates) {
    const last = found[Math.max(count - 1, 0)]
    if (last && Math.abs(daysBetween(last.timing.day, occurrence.timing.day)) > ZONE_SPREAD_DAYS) break
    found.push(occurrence)
  }
  return found.sort((first, second) => direction * byStart(first, second)).slice(0, count)
}

/** The first `count` that are not over at `now`, skipped and cancelled ones too, earliest first. */
export function nextOccurrences(
  content: SectionContent,
  now: number,
  count: number,
  filter?: OccurrenceFilter
): Occurrence[] {
  return nearest(occurrencesFrom(content, now, 1, filter), count, 1)
}

/** The last `count` that are over at `now`, skipped and cancelled ones too, latest first. */
export function pastOccurrences(
  content: SectionContent,
  now: number,
  count: number,
  filter?: OccurrenceFilter
): Occurrence[] {
  return nearest(occurrencesFrom(content, now, -1, filter), count, -1)
}

/** The occurrence with this original date. With no date, the first occurrence: the only one that a one-off has. */
export function findOccurrence(
  content: SectionContent,
  appointmentId: string,
  originalDate?: Day
): Occurrence | undefined {
  const appointment = findItem(content, 'appointment', appointmentId)
  if (!appointment) return undefined
  const [part] = appointment.data.parts
  const date = originalDate ?? ruleOf(part)?.walk(part.timing.day, 1).next().value ?? soleDateOf(part)
  const series = seriesOf(content, appointment)
  return series.occurrenceOn(series.presentDateOf(date))
}

/**
 * Like `findOccurrence`, but a date that the series no longer has comes back with the status `dropped`. Someone may
 * still have that date on screen, or reach it by an old reminder.
 */
export function findOccurrenceOrDropped(
  content: SectionContent,
  appointmentId: string,
  originalDate: Day
): Occurrence | undefined {
  const appointment = findItem(content, 'appointment', appointmentId)
  const series = appointment && seriesOf(content, appointment)
  return series?.occurrenceOrDropped(series.presentDateOf(originalDate))
}

/** A filter that leaves out what is skipped, cancelled or dropped. */
export const isGoingAhead: OccurrenceFilter = (occurrence) => occurrence.status === 'scheduled'
