import type { SectionContent } from '../../items'
import { addDays, daysBetween, weekStart, type Day } from '../../time'
import { occurrencesIn } from '../agenda'
import { daysSpanned, type Occurrence } from '../occurrence'

const WEEK_LENGTH = 7

const daysFrom = (firstDay: Day, length: number): Day[] => Array.from({ length }, (_, at) => addDays(firstDay, at))

/** The first day of a day's month, or of one that many months later. */
export function monthStart(day: Day, monthsLater = 0): Day {
  const date = new Date(day)
  date.setUTCMonth(date.getUTCMonth() + monthsLater, 1)
  return date.toISOString().slice(0, 10)
}

/** The whole weeks that hold a day's month, so with some days of its neighbours. `firstWeekday` is 0 for Sunday. */
export function monthWeeks(day: Day, firstWeekday: number): Day[][] {
  const corner = weekStart(monthStart(day), firstWeekday)
  const length = Math.ceil(daysBetween(corner, monthStart(day, 1)) / WEEK_LENGTH)
  return Array.from({ length }, (_, week) => daysFrom(addDays(corner, week * WEEK_LENGTH), WEEK_LENGTH))
}

/** What falls on each date of a day's month, earliest first. One that lasts several days is under each of them. */
export function monthOccurrences(content: SectionContent, day: Day, timeZone: string): Map<Day, Occurrence[]> {
  const period = { firstDay: monthStart(day), lastDay: addDays(monthStart(day, 1), -1), timeZone }
  const days = daysFrom(period.firstDay, daysBetween(period.firstDay, period.lastDay) + 1)
  const month = new Map(days.map((date): [Day, Occurrence[]] => [date, []]))
  for (const occurrence of occurrencesIn(content, period)) {
    const { firstDay, lastDay } = daysSpanned(occurrence, timeZone)
    for (const date of days) if (date >= firstDay && date <= lastDay) month.get(date)?.push(occurrence)
  }
  return month
}
