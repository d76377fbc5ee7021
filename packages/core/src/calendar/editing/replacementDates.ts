import { addDays, daysBetween, weekStart, type Day } from '../../time'
import type { Occurrence } from '../occurrence'
import { MONDAY, readPattern } from '../../repeats'

const UNIT_DAYS = { day: 1, week: 7, month: 31, year: 366 }
const HALF_MONTH_DAYS = 15
const NEAREST_FIRST = [0, ...Array.from({ length: HALF_MONTH_DAYS }, (_, at) => [at + 1, -at - 1]).flat()]

/** Given a date that a series has lost, lists the dates that could replace it, likeliest first. */
export type ReplacementDates = (lost: Day) => Day[]

export function sameWeekAs(day: Day): Day[] {
  const monday = weekStart(day, MONDAY)
  return NEAREST_FIRST.map((step) => addDays(day, step)).filter((each) => weekStart(each, MONDAY) === monday)
}

/**
 * Where to look for replacements after one visit moves to `newDay` and its series follows. If a weekly visit goes from
 * March 2 to March 4, then March 9 is replaced by March 11, or else by another day of its week. If it goes a whole
 * repeat or more, say to March 18, the distance means nothing for the others, and March 9 looks only in its own week. A
 * monthly or yearly visit looks half a month each way.
 */
export function replacementsAfterMove({ part, originalDate }: Occurrence, newDay = originalDate): ReplacementDates {
  const { unit = 'week', interval = 1 } = readPattern(part.repeat?.rule ?? '', part.timing.day) ?? {}
  const moved = daysBetween(originalDate, newDay)
  const shift = Math.abs(moved) < UNIT_DAYS[unit] * interval ? moved : 0
  return unit === 'month' || unit === 'year'
    ? (lost) => NEAREST_FIRST.map((step) => addDays(lost, shift + step))
    : (lost) => [addDays(lost, shift), ...sameWeekAs(lost)]
}
