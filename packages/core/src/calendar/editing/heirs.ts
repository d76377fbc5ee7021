import { addDays, daysBetween, weekStart, type Day } from '../../time'
import type { Occurrence } from '../occurrence'
import { MONDAY, readPattern } from '../pattern'

const UNIT_DAYS = { day: 1, week: 7, month: 31, year: 366 }
const HALF_MONTH_DAYS = 15
const NEAREST_FIRST = [0, ...Array.from({ length: HALF_MONTH_DAYS }, (_, at) => [at + 1, -at - 1]).flat()]

/** The days that could take the place of one that a series loses, likeliest first. */
export type Heirs = (lost: Day) => Day[]

export function sameWeekAs(day: Day): Day[] {
  const monday = weekStart(day, MONDAY)
  return NEAREST_FIRST.map((step) => addDays(day, step)).filter((each) => weekStart(each, MONDAY) === monday)
}

/** Later visits move as far as the edited one did. If it leapt over others, each stays around its own date. */
export function heirsAfter({ part, originalDate }: Occurrence, newDay = originalDate): Heirs {
  const { unit = 'week', interval = 1 } = readPattern(part.repeat?.rule ?? '', part.timing.day) ?? {}
  const moved = daysBetween(originalDate, newDay)
  const shift = Math.abs(moved) < UNIT_DAYS[unit] * interval ? moved : 0
  return unit === 'month' || unit === 'year'
    ? (lost) => NEAREST_FIRST.map((step) => addDays(lost, shift + step))
    : (lost) => [addDays(lost, shift), ...sameWeekAs(lost)]
}
