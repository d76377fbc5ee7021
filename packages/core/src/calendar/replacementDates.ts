import type { FormerDays, Part } from '../items'
import { hasDate } from '../items/series'
import { MONDAY, readPattern } from '../repeats'
import { addDays, daysBetween, weekStart, type Day } from '../time'
import type { Occurrence } from './occurrence'

const UNIT_DAYS = { day: 1, week: 7, month: 31, year: 366 }
/** More changes of a series' days than another phone is likely to miss while it is offline. */
const EARLIER_CHANGES_KEPT = 3
const HALF_MONTH_DAYS = 15
const NEAREST_FIRST = [0, ...Array.from({ length: HALF_MONTH_DAYS }, (_, at) => [at + 1, -at - 1]).flat()]

/** Given a date that a series has lost, lists the dates that could replace it, likeliest first. */
export type ReplacementDates = (lost: Day) => Day[]

function sameWeekAs(day: Day): Day[] {
  const monday = weekStart(day, MONDAY)
  return NEAREST_FIRST.map((step) => addDays(day, step)).filter((each) => weekStart(each, MONDAY) === monday)
}

/** The days that a series has before an edit that moves this visit to `newDay`, or that changes only the rule. */
export function formerDaysOf({ part, originalDate }: Occurrence, newDay = originalDate): FormerDays {
  const formerDays = { rule: part.repeat?.rule ?? '', from: originalDate, to: newDay }
  if (!part.replaces) return formerDays
  const { earlier = [], ...last } = part.replaces
  return { ...formerDays, earlier: [...earlier, last].slice(-EARLIER_CHANGES_KEPT) }
}

/**
 * Where to look for replacements after one visit moves and its series follows. If a weekly visit goes from
 * March 2 to March 4, then March 9 is replaced by March 11, or else by another day of its week. If it goes a whole
 * repeat or more, say to March 18, the distance means nothing for the others, and March 9 looks only in its own week. A
 * monthly or yearly visit looks half a month each way.
 */
export function replacementsFor({ rule, from, to }: FormerDays): ReplacementDates {
  const { unit = 'week', interval = 1 } = readPattern(rule, from) ?? {}
  const moved = daysBetween(from, to)
  const shift = Math.abs(moved) < UNIT_DAYS[unit] * interval ? moved : 0
  return unit === 'month' || unit === 'year'
    ? (lost) => NEAREST_FIRST.map((step) => addDays(lost, shift + step))
    : (lost) => [addDays(lost, shift), ...sameWeekAs(lost)]
}

/** Gives each lost date, earliest first, a date that the series has gained. None is given twice, nor any in `reserved`. */
export function pairWithReplacements(
  lost: readonly Day[],
  before: readonly Part[],
  after: readonly Part[],
  replacements: ReplacementDates = sameWeekAs,
  reserved: readonly Day[] = []
): Map<Day, Day> {
  const pairs = new Map<Day, Day>()
  const taken = new Set(reserved)
  for (const date of [...lost].sort()) {
    const gained = replacements(date).find((each) => hasDate(after, each) && !hasDate(before, each) && !taken.has(each))
    if (!gained) continue
    pairs.set(date, gained)
    taken.add(gained)
  }
  return pairs
}
