import { addDays, weekdayOf, type Day } from '../time'
import { splitRule } from './rule'

/** A repeat that is simple enough for the form to edit and for the app to put in words. Weekday 0 is Sunday. */
export type Pattern = { interval: number } & (
  | { unit: 'day' }
  | { unit: 'week'; weekdays: number[]; weekStart: number }
  /** A month with no such date takes its last day. */
  | { unit: 'month'; date: number }
  | { unit: 'month'; weeks: MonthWeek[]; weekday: number }
  | { unit: 'year'; month: number; date: number }
)
export type RepeatUnit = Pattern['unit']
export type MonthWeek = (typeof MONTH_WEEKS)[number]

export const REPEAT_UNITS = ['day', 'week', 'month', 'year'] as const
/** -1 is the last. */
export const MONTH_WEEKS = [1, 2, 3, 4, -1] as const
const FREQUENCIES = { day: 'DAILY', week: 'WEEKLY', month: 'MONTHLY', year: 'YEARLY' }
export const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA']
export const MONDAY = 1
/** How "the 29th, 30th or 31st, or else the month's last day" is written. A plain `BYMONTHDAY=31` would skip April. */
const LATE_DATES: Record<number, string> = { 29: '28,29;BYSETPOS=-1', 30: '28,29,30;BYSETPOS=-1', 31: '-1' }

const dateOf = (day: Day): number => Number(day.slice(8))
const monthOf = (day: Day): number => Number(day.slice(5, 7))

function dayClauses(pattern: Pattern): string[] {
  switch (pattern.unit) {
    case 'day':
      return []
    case 'week': {
      const days = `BYDAY=${WEEKDAYS.filter((_, weekday) => pattern.weekdays.includes(weekday)).join()}`
      return pattern.weekStart === MONDAY ? [days] : [days, `WKST=${WEEKDAYS[pattern.weekStart]}`]
    }
    case 'month':
      if ('weeks' in pattern)
        return [`BYDAY=${pattern.weeks.map((week) => `${week}${WEEKDAYS[pattern.weekday]}`).join()}`]
      return [`BYMONTHDAY=${LATE_DATES[pattern.date] ?? pattern.date}`]
    case 'year': {
      const isLeapDay = pattern.month === 2 && pattern.date === 29
      return [`BYMONTH=${pattern.month}`, `BYMONTHDAY=${isLeapDay ? -1 : pattern.date}`]
    }
  }
}

export function writeRule(pattern: Pattern): string {
  const interval = pattern.interval === 1 ? [] : [`INTERVAL=${pattern.interval}`]
  return [`FREQ=${FREQUENCIES[pattern.unit]}`, ...interval, ...dayClauses(pattern)].join(';')
}

type Clauses = Partial<Record<string, string>>

function readMonthly({ BYDAY, BYMONTHDAY, BYSETPOS }: Clauses, interval: number, start: Day): Pattern | null {
  if (BYDAY) {
    const picks = BYSETPOS
      ? BYSETPOS.split(',').map((week) => [week, BYDAY])
      : BYDAY.split(',').map((pick) => [pick.slice(0, -2), pick.slice(-2)])
    const name = picks[0]?.[1] ?? ''
    const weeks = MONTH_WEEKS.filter((each) => picks.some(([week, day]) => Number(week) === each && day === name))
    const weekday = WEEKDAYS.indexOf(name)
    return weeks.length === picks.length && weekday >= 0 && !BYMONTHDAY
      ? { unit: 'month', interval, weeks, weekday }
      : null
  }
  const dates = `${BYMONTHDAY ?? dateOf(start)}${BYSETPOS ? `;BYSETPOS=${BYSETPOS}` : ''}`
  const late = [29, 30, 31].find((each) => LATE_DATES[each] === dates)
  const date = late ?? Number(dates)
  return late || (date >= 1 && date <= 28) ? { unit: 'month', interval, date } : null
}

/**
 * Reads an RRULE as a pattern, or gives null if it is too complex for one. Where the rule names no day, as in a bare
 * `FREQ=WEEKLY`, the day is taken from `start`.
 */
export function readPattern(rule: string, start: Day): Pattern | null {
  const clauses: Clauses = Object.fromEntries(splitRule(rule).map(({ name, value }) => [name, value]))
  const { FREQ, INTERVAL = '1', WKST = 'MO', ...picks } = clauses
  const interval = Number(INTERVAL)
  const usesOnly = (...names: string[]): boolean => Object.keys(picks).every((name) => names.includes(name))
  if (!(interval >= 1) || !WEEKDAYS.includes(WKST)) return null
  if (FREQ === 'DAILY' && usesOnly()) return { unit: 'day', interval }
  if ((FREQ === 'WEEKLY' || (FREQ === 'DAILY' && interval === 1)) && usesOnly('BYDAY')) {
    const names = picks.BYDAY?.split(',').filter(Boolean)
    const weekdays = names?.map((name) => WEEKDAYS.indexOf(name)) ?? [weekdayOf(start)]
    if (weekdays.includes(-1)) return null
    return { unit: 'week', interval, weekdays: [...new Set(weekdays)], weekStart: WEEKDAYS.indexOf(WKST) }
  }
  if (FREQ === 'MONTHLY' && usesOnly('BYDAY', 'BYMONTHDAY', 'BYSETPOS')) return readMonthly(picks, interval, start)
  if (FREQ !== 'YEARLY' || !(usesOnly() || (picks.BYMONTH && usesOnly('BYMONTH', 'BYMONTHDAY')))) return null
  const month = Number(picks.BYMONTH ?? monthOf(start))
  const date = Number(picks.BYMONTHDAY ?? dateOf(start))
  if (month === 2 && date === -1) return { unit: 'year', interval, month, date: 29 }
  return month >= 1 && date >= 1 && !(month === 2 && date > 28) ? { unit: 'year', interval, month, date } : null
}

/** The plainest pattern of a unit that falls on this day. */
export function patternOn(day: Day, unit: RepeatUnit, weekStart = MONDAY): Pattern {
  if (unit === 'day') return { unit, interval: 1 }
  if (unit === 'week') return { unit, interval: 1, weekdays: [weekdayOf(day)], weekStart }
  if (unit === 'month') return { unit, interval: 1, date: dateOf(day) }
  return { unit, interval: 1, month: monthOf(day), date: dateOf(day) }
}

/** Which of its month's Tuesdays (or Mondays…) a day is. February 23, 2027 is both the fourth and the last. */
export function monthWeeksOf(day: Day): MonthWeek[] {
  const isLast = monthOf(addDays(day, 7)) !== monthOf(day)
  return MONTH_WEEKS.filter((week) => (week === -1 ? isLast : week === Math.ceil(dateOf(day) / 7)))
}

/** The same kind of rule, falling on another day. Several weekdays or weeks, and a custom rule, stay as they are. */
export function ruleMovedTo(rule: string, day: Day): string {
  const pattern = readPattern(rule, day)
  if (!pattern) return rule
  const weekday = weekdayOf(day)
  if (pattern.unit === 'week')
    return pattern.weekdays.length > 1 ? rule : writeRule({ ...pattern, weekdays: [weekday] })
  if (!('weeks' in pattern)) return writeRule({ ...patternOn(day, pattern.unit), interval: pattern.interval })
  if (pattern.weeks.length > 1) return rule
  const possible = monthWeeksOf(day)
  const week = pattern.weeks.find((each) => possible.includes(each)) ?? possible[0] ?? -1
  return writeRule({ ...pattern, weekday, weeks: [week] })
}
