import { daysBetween, type Day } from '@tendfold/core/time'
import { t } from '../../i18n'
import { formatDay } from '../../i18n/format'

/** A past day for the middle of a sentence: "yesterday", "Monday" or "March 30". */
export function wordPastDay(day: Day, today: Day): string {
  const age = daysBetween(day, today)
  if (age <= 1) return t(age === 1 ? 'when.inSentence.yesterday' : 'when.inSentence.today')
  return formatDay(day, age < 7 ? 'weekday' : 'monthDay')
}
