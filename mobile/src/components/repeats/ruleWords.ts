import { readPattern, type Pattern, type Repeat } from '@tendfold/core/repeats'
import { addDays, isDay, type Day } from '@tendfold/core/time'
import { t } from '../../i18n'
import { formatDay, type DayStyle } from '../../i18n/format'
import { listWords } from '../../i18n/listWords'

export type RuleStyle = 'short' | 'full'

const A_SUNDAY = '2000-01-02'
const A_LEAP_YEAR = 2000
export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0]

export function weekdayName(weekday: number, style: DayStyle = 'weekday'): string {
  return formatDay(addDays(A_SUNDAY, weekday), style)
}

/** "the 12th", "the second Tuesday", "the first and third Thursday" */
export function describeMonthDay(pattern: Extract<Pattern, { unit: 'month' }>): string {
  if ('weeks' in pattern) {
    const weeks = listWords(pattern.weeks.map((week) => t(`repeats.monthWeek.${week}`)))
    return t('repeats.monthWeekday', { weeks, weekday: weekdayName(pattern.weekday) })
  }
  return pattern.date === 31 ? t('repeats.lastDay') : t('repeats.date', { count: pattern.date, ordinal: true })
}

function listWeekdays(weekdays: number[], style: RuleStyle): string {
  const isBrief = style === 'short' && weekdays.length > 1
  const names = weekdays.map((weekday) => weekdayName(weekday, isBrief ? 'weekdayShort' : 'weekday'))
  return isBrief ? names.join(', ') : listWords(names)
}

function describePattern(pattern: Pattern, style: RuleStyle): string {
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
export function describeRule(repeat: Repeat | undefined, firstDay: Day, style: RuleStyle): string {
  if (!repeat) return t('repeats.none')
  const { rule, ending } = repeat
  const pattern = readPattern(rule, firstDay)
  const words = pattern ? describePattern(pattern, style) : t('repeats.custom')
  if (style === 'short' || !ending) return words
  if (ending.type === 'count') return t('repeats.times', { repeat: words, count: ending.count })
  const isSameYear = ending.day.slice(0, 4) === firstDay.slice(0, 4)
  return t('repeats.until', { repeat: words, day: formatDay(ending.day, isSameYear ? 'monthDay' : 'long') })
}
