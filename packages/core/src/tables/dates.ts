import { isCalendarDay, isTime, type Day, type Time } from '../time'
import type { TableWords } from './vocabulary'

export type DateOrder = 'dayFirst' | 'monthFirst'

/** A date as it reads in each order. Both are the same if its spelling leaves no doubt, and absent if it is no date. */
export type WrittenDate = Partial<Record<DateOrder, Day>> & {
  time?: Time
  /** The time is followed by a zone, so it may not be what the relative's clocks show. */
  hasZone?: boolean
}

const LONGEST_DATE = 60
/** A two-digit year is the latest that is at most this far ahead. */
const YEARS_AHEAD = 20
const CLOCK =
  /[\st](\d{1,2})(?::(\d\d)(?::\d\d(?:\.\d+)?)?|(?=\s*[ap]\.?m))\s*(?:([ap])\.?m\.?)?\s*(z|utc|gmt|[+-]\d\d:?\d\d)?$/

const twoDigits = (value: string | number): string => String(value).padStart(2, '0')

function dayOf(year: string, month: string, day: string, today: Day): Day | undefined {
  const latest = Number(today.slice(0, 4)) + YEARS_AHEAD
  const fullYear = year.length === 2 ? latest - ((latest - Number(year)) % 100) : year
  const written = `${fullYear}-${twoDigits(month)}-${twoDigits(day)}`
  return isCalendarDay(written) ? written : undefined
}

function readDay(text: string, { months, dateFiller }: TableWords, today: Day): WrittenDate {
  const spaced = text.replace(dateFiller, ' ').replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
  const parts: string[] = spaced.match(/\d+|[^\d\s,./'’\p{Pd}]+/gu) ?? []
  if (parts.length !== 3) return {}
  const [first = '', second = '', third = ''] = parts
  const certain = (day: Day | undefined): WrittenDate => ({ dayFirst: day, monthFirst: day })
  const monthIn = (part: string): string | undefined => {
    const index = part.length < 3 ? -1 : months.findIndex((month) => month.startsWith(part))
    return index < 0 ? undefined : String(index + 1)
  }
  const [leading, middle] = [monthIn(first), monthIn(second)]
  if (leading) return certain(dayOf(third, leading, second, today))
  if (first.length === 4) return certain(dayOf(first, middle ?? second, third, today))
  if (middle) return certain(dayOf(third, middle, first, today))
  return { dayFirst: dayOf(third, second, first, today), monthFirst: dayOf(third, first, second, today) }
}

/** Reads a day, a month and a year, and perhaps a time. A missing part is never made up. */
export function readDate(cell: string, words: TableWords, today: Day): WrittenDate {
  const text = cell.trim().toLowerCase()
  if (text.length > LONGEST_DATE) return {}
  const clock = CLOCK.exec(text)
  if (!clock) return readDay(text, words, today)
  const [, hour = '', minute = '00', half, zone] = clock
  const time = `${twoDigits(half ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : hour)}:${minute}`
  if (!isTime(time)) return {}
  const days = readDay(text.slice(0, clock.index), words, today)
  // Spreadsheets write midnight for a date that has no time.
  return time === '00:00' ? days : { ...days, time, hasZone: zone !== undefined }
}

/** The order in which a date such as 3/14/2026 must be read, if only one gives a date. */
export function orderShownBy({ dayFirst, monthFirst }: WrittenDate): DateOrder | undefined {
  if (!dayFirst === !monthFirst) return undefined
  return dayFirst ? 'dayFirst' : 'monthFirst'
}

export function isEitherWayRound(date: WrittenDate): date is WrittenDate & Record<DateOrder, Day> {
  return !!date.dayFirst && !!date.monthFirst && date.dayFirst !== date.monthFirst
}
