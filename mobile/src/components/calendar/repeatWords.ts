import { endingOf, type Occurrence, type Part } from '@tendfold/core/calendar'
import { readPattern, type Pattern } from '@tendfold/core/repeats'
import { addDays, isDay } from '@tendfold/core/time'
import { t } from '../../i18n'
import { formatDay, type DayStyle } from '../../i18n/format'
import { listWords } from '../../i18n/listWords'

type Style = 'short' | 'full'

const A_SUNDAY = '2000-01-02'
const A_LEAP_YEAR = 2000
const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0]

export function weekdayName(weekday: number, style: DayStyle = 'weekday'): string {
  return formatDay(addDays(A_SUNDAY, weekday), style)
}

/** "the 12th", "the second Tuesday" */
export function describeMonthDay(pattern: Extract<Pattern, { unit: 'month' }>): string {
  if ('week' in pattern) return t(`repeats.monthWeek.${pattern.week}`, { weekday: weekdayName(pattern.weekday) })
  return pattern.date === 31 ? t('repeats.lastDay') : t('repeats.date', { count: pattern.date, ordinal: true })
}

function listWeekdays(weekdays: number[], style: Style): string {
  const isBrief = style === 'short' && weekdays.length > 1
  const names = weekdays.map((weekday) => weekdayName(weekday, isBrief ? 'weekdayShort' : 'weekday'))
  return isBrief ? names.join(', ') : listWords(names)
}

function describePattern(pattern: Pattern, style: Style): string {
  const every = t(`repeats.every.${pattern.unit}`, { count: pattern.interval })
  if (pattern.unit === 'week') {
    const weekdays = MONDAY_FIRST.filter((weekday) => pattern.weekdays.includes(weekday))
    const days = listWeekdays(weekdays, style)
    if (pattern.interval > 1) return t('repeats.on', { every, days })
    if (weekdays.length === 7) return t('repeats.every.day', { count: 1 })
    return weekdays.join('') === '12345' ? t('repeats.workdays') : t('repeats.everyNamed', { days })
  }
  if (pattern.unit === 'day' || style === 'short') return every
  if (pattern.unit === 'month') return t('repeats.on', { every, days: describeMonthDay(pattern) })
  const day = [A_LEAP_YEAR, pattern.month, pattern.date].map((number) => String(number).padStart(2, '0')).join('-')
  return isDay(day) ? t('repeats.on', { every, days: formatDay(day, 'monthDay') }) : t('repeats.custom')
}

/** "Every Mon, Wed, Fri" for a row; in full, "Every Monday, Wednesday and Friday until March 30". */
export function describeRepeat({ repeat, timing }: Part, style: Style): string {
  if (!repeat) return t('repeats.none')
  const { rule, ending } = repeat
  const pattern = readPattern(rule, timing.day)
  const words = pattern ? describePattern(pattern, style) : t('repeats.custom')
  if (style === 'short' || !ending) return words
  if (ending.type === 'count') return t('repeats.times', { repeat: words, count: ending.count })
  const isSameYear = ending.day.slice(0, 4) === timing.day.slice(0, 4)
  return t('repeats.until', { repeat: words, day: formatDay(ending.day, isSameYear ? 'monthDay' : 'long') })
}

/** The repeat in full words. It gives the end of the whole series, even if the occurrence's own part ends sooner. */
export function describeSeries({ part, appointment }: Occurrence): string {
  const repeat = part.repeat && { ...part.repeat, ending: endingOf(appointment.data.parts) }
  return describeRepeat({ ...part, repeat }, 'full')
}
