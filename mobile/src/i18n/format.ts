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

export function setRegion(next: Region): void {
  region = next
  formatters.clear()
}

/** Days and times belong to no zone, so they are both read and written as UTC. */
function format(name: string, options: Intl.DateTimeFormatOptions, day: string, time: string): string {
  const formatter = formatters.get(name) ?? new Intl.DateTimeFormat(region.locale, { ...options, timeZone: 'UTC' })
  formatters.set(name, formatter)
  return formatter.format(new Date(`${day}T${time}:00Z`))
}

const keptOnOneLine = (words: string): string => words.replaceAll(' ', '\u00a0')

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

/** Joins the parts of a line that are present. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.flatMap((part) => (part ? isolate(part) : [])).join(' · ')
}
