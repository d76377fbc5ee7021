import ICAL from 'ical.js'
import { splitRule } from '../../repeats'
import { isDay, type Day, type Time } from '../../time'
import { Refusal } from '../problems'

export interface WrittenDate {
  day: Day
  /** Absent for a date alone. Seconds are dropped. */
  time?: Time
  isUtc: boolean
}

const DATE = /^(\d{4})-?(\d\d)-?(\d\d)(?:T([01]\d|2[0-3]):?([0-5]\d)(?::?[0-6]\d(?:\.\d+)?)?)?(Z)?$/i
const DURATION = /^[+-]?P(?=.*\d)(\d{1,5}W)?(\d{1,5}D)?(T(\d{1,6}H)?(\d{1,8}M)?(\d{1,9}S)?)?$/

export function parseDate(text: string): WrittenDate {
  const match = DATE.exec(text)
  const day = match && `${match[1]}-${match[2]}-${match[3]}`
  if (!day || !isDay(day)) throw new Refusal('badDate')
  return { day, time: match[4] && `${match[4]}:${match[5]}`, isUtc: !!match[6] }
}

/** Keeps days and minutes apart, because `P1D` and `PT24H` differ by an hour on the day that clocks change. */
export function parseDuration(text: string): { days: number; minutes: number } | undefined {
  if (!DURATION.test(text)) return undefined
  const { weeks, days, hours, minutes, seconds, isNegative } = ICAL.Duration.fromString(text)
  const sign = isNegative ? -1 : 1
  return { days: sign * (weeks * 7 + days), minutes: sign * (hours * 60 + minutes + Math.round(seconds / 60)) }
}

/** The clauses of a file's RRULE by name, in upper case and without vendors' own. One given twice is refused. */
export function parseClauses(text: string): Map<string, string> {
  const clauses = new Map<string, string>()
  for (const { name, value = '' } of splitRule(text.toUpperCase().replace(/[\s+]/g, ''))) {
    if (clauses.has(name)) throw new Refusal('unusualRepeat')
    if (name && !name.startsWith('X-')) clauses.set(name, value)
  }
  return clauses
}

const NOT_ABOUT_DAYS = ['COUNT', 'UNTIL', 'BYHOUR', 'BYMINUTE', 'BYSECOND']

/** Writes a rule as it is stored: only the clauses that pick days, with no ending and no time of day. */
export function dayRule(clauses: Map<string, string>): string {
  const rest = [...clauses]
    .filter(([name]) => name !== 'FREQ' && !NOT_ABOUT_DAYS.includes(name))
    .map((clause) => clause.join('='))
    .filter((clause) => clause !== 'INTERVAL=1')
  return [`FREQ=${clauses.get('FREQ')}`, ...rest].join(';')
}
