import type { EntrySort } from '@tendfold/core/items'
import { isOffsetFor } from '@tendfold/core/reminders'
import { t } from '../../i18n'
import { listWords } from '../../i18n/listWords'

const MINUTES_IN = { minutes: 1, hours: 60, days: 1440, weeks: 10_080 }
export type OffsetUnit = keyof typeof MINUTES_IN

function describeLength(minutes: number): string {
  const unit = (['weeks', 'days', 'hours'] as const).find((each) => minutes % MINUTES_IN[each] === 0) ?? 'minutes'
  return t(`reminders.length.${unit}`, { count: minutes / MINUTES_IN[unit] })
}

export function earliestFirst(offsets: readonly number[]): number[] {
  return [...new Set(offsets)].sort((first, second) => second - first)
}

/** "1 day before and 1 hour before". Each has its own "before", or the two would read as one length of time. */
export function describeOffsets(offsets: readonly number[], sort: EntrySort = 'visit'): string {
  if (offsets.length === 0) return t('reminders.none')
  const earlier = earliestFirst(offsets)
    .filter((minutes) => minutes > 0)
    .map((minutes) => t('reminders.before', { length: describeLength(minutes) }))
  if (earlier.length === 0) return t(sort === 'visit' ? 'reminders.atStart' : 'reminders.whenDue')
  if (!offsets.includes(0)) return listWords(earlier)
  return t(sort === 'visit' ? 'reminders.beforeAndAtStart' : 'reminders.beforeAndWhenDue', {
    earlier: earlier.join(', '),
  })
}

/** A typed amount in minutes. "1.5" and "1,5" are one and a half; "1,440" could be read two ways, so it is refused. */
export function readOffset(
  amount: string,
  unit: OffsetUnit,
  sort: EntrySort = 'visit'
): number | 'notANumber' | 'offsetOutOfRange' {
  if (!/^(\d+|\d*[.,]\d{1,2})$/.test(amount.trim())) return 'notANumber'
  const minutes = Math.round(Number(amount.replace(',', '.')) * MINUTES_IN[unit])
  return isOffsetFor(sort, minutes) ? minutes : 'offsetOutOfRange'
}
