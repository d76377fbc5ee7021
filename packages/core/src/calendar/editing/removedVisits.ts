import type { Part } from '../../items'
import { datesOf, endingOf, firstDates, hasDate, ruleOf } from '../../items/series'
import { MAX_REPEAT_NUMBER } from '../../repeats'
import { addDays, daysBetween, wallClockAt, type Day } from '../../time'
import { isGoingAhead } from '../agenda'
import { pairWithReplacements, type ReplacementDates } from '../replacementDates'
import type { Series } from '../series'

/** Of a series that never ends, the visits lost in this many days are counted. */
const DAYS_COUNTED = 365

/** A series, and the parts that an edit would give it. */
export interface NewDates {
  before: Series
  parts: readonly Part[]
  replacements?: ReplacementDates
}

export interface RemovedVisits {
  count: number
  firstDay: Day
  /** `all`: that is all of them. `year`: those of the first year. `onward`: the same, and every later one goes too. */
  reach: 'all' | 'year' | 'onward'
}

export const isEndless = (parts: readonly Part[]): boolean => parts.some((part) => ruleOf(part)) && !endingOf(parts)

function lostDates({ before, parts }: NewDates, from: Day): { lost: Day[]; isAll: boolean } {
  const former = before.appointment.data.parts
  const putOff = before.singles.filter(({ originalDate, lastDay }) => originalDate < from && lastDay >= from)
  const lost = putOff
    .map(({ originalDate }) => originalDate)
    .filter((date) => hasDate(former, date) && !hasDate(parts, date))
  let walked = 0
  for (const date of datesOf(former, from)) {
    const isYearOver = isEndless(former) && daysBetween(lost[0] ?? date, date) >= DAYS_COUNTED
    if (isYearOver || ++walked > MAX_REPEAT_NUMBER) return { lost, isAll: false }
    if (!hasDate(parts, date)) lost.push(date)
  }
  return { lost, isAll: true }
}

/** The coming visits that an edit takes off the calendar, if any. One that only goes to another day is not among them. */
export function removedVisits(dates: NewDates, now: number): RemovedVisits | undefined {
  const { before, parts, replacements } = dates
  const former = before.appointment.data.parts
  const from = addDays(wallClockAt(now, 'UTC').day, -1)
  const { lost, isAll } = lostDates(dates, from)
  const replaced = pairWithReplacements(lost, former, parts, replacements)
  const removed = lost
    .filter((date) => !replaced.has(date))
    .map((date) => before.occurrenceOrDropped(date))
    .filter((visit) => isGoingAhead(visit) && visit.endAt > now)
  // Ten visits that are put off by a month are still ten, although the first of them have no date nearby.
  const sizeFromNow = (each: readonly Part[]): number => firstDates(each, MAX_REPEAT_NUMBER, lost[0]).length
  const count = Math.min(
    removed.length,
    isAll && !isEndless(parts) ? sizeFromNow(former) - sizeFromNow(parts) : Infinity
  )
  if (!removed[0] || count <= 0) return undefined
  return { count, firstDay: removed[0].timing.day, reach: isAll ? 'all' : isEndless(parts) ? 'year' : 'onward' }
}
