import type { Region } from '../device/services'
import { isolate } from './direction'

const DAY_STYLES = {
  /** March 1, 1938 */
  long: { month: 'long', day: 'numeric', year: 'numeric' },
  /** Mar 1, 1938 */
  medium: { month: 'short', day: 'numeric', year: 'numeric' },
  /** March 1 */
  monthDay: { month: 'long', day: 'numeric' },
  /** Tuesday, March 1 */
  weekdayMonthDay: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Tuesday, March 1, 1938 */
  full: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  monthShort: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>

export type DayStyle = keyof typeof DAY_STYLES

let region: Region = { locale: 'en-US', uses24HourClock: false, firstWeekday: 0 }
const formatters = new Map<string, Intl.DateTimeFormat>()

const GREGORIAN_UTC = { calendar: 'gregory', timeZone: 'UTC' } as const
/** Puts the day before the month, as the regions that have a calendar of their own do. */
const FALLBACK_LOCALE = 'en-GB'

/**
 * Hermes on iOS can ignore the `calendar` option, so that a Thai phone writes 1938 as 2481. Only the Gregorian
 * calendar writes the year 2222 as one digit four times, whichever script its digits are in.
 */
function writesGregorianYears(locale: string): boolean {
  const year = new Intl.DateTimeFormat(locale, { year: 'numeric', ...GREGORIAN_UTC }).format(new Date('2222-06-15'))
  return /(.)\1{3}/u.test(year)
}

export function setRegion(next: Region): void {
  region = writesGregorianYears(next.locale) ? next : { ...next, locale: FALLBACK_LOCALE }
  formatters.clear()
}

/** Days and times belong to no zone, so they are both read and written as UTC. */
function format(name: string, options: Intl.DateTimeFormatOptions, day: string, time: string): string {
  const formatter = formatters.get(name) ?? new Intl.DateTimeFormat(region.locale, { ...options, ...GREGORIAN_UTC })
  formatters.set(name, formatter)
  return formatter.format(new Date(`${day}T${time}:00Z`))
}

const keptOnOneLine = (words: string): string => words.replaceAll(' ', '\u00a0')

/** Stops a line from breaking at the spaces and hyphens inside a number or a dose: (212) 555-0142, or 2.5 mg. */
export function keepNumbersWhole(words: string): string {
  return words.replace(/\b\d(?:[ ()-]{0,2}\d)*(?: (?:mg|mcg|g|ml|iu)\b)?/gi, (number) =>
    keptOnOneLine(number).replaceAll('-', '-\u2060')
  )
}

/** Words a `YYYY-MM-DD` day as the phone's region does. */
export function formatDay(day: string, style: DayStyle = 'long'): string {
  const words = format(style, DAY_STYLES[style], day, '12:00')
  return style === 'medium' ? keptOnOneLine(words) : words
}

/** Words an `HH:mm` time on the phone's 12- or 24-hour clock. */
export function formatTime(time: string): string {
  const hourCycle = region.uses24HourClock ? 'h23' : 'h12'
  return keptOnOneLine(format('time', { hour: 'numeric', minute: '2-digit', hourCycle }, '2000-01-01', time))
}

/** For words that were made for the middle of a sentence, when they start a line. */
export const capitalize = (words: string): string => words.charAt(0).toUpperCase() + words.slice(1)

/** Joins the parts of a line that are present. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.flatMap((part) => (part ? isolate(part) : [])).join(' · ')
}
