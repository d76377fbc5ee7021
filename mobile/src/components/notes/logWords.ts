import type { LogEntry } from '@tendfold/core/items'
import { daysBetween, type Day } from '@tendfold/core/time'
import { capitalize, formatDay } from '../../i18n/format'
import { wordPastDay } from '../history/dayWords'
import type { WordAuthor } from '../items/useWordAuthor'

export function wordWriter({ data }: LogEntry, wordAuthor: WordAuthor): string {
  return capitalize(wordAuthor({ accountId: data.authorId, name: data.authorName }))
}

/** "today", "yesterday" or "Monday, January 4". A day of another year has its year. */
export function wordLogDay(day: Day, today: Day): string {
  if ([0, 1].includes(daysBetween(day, today))) return wordPastDay(day, today)
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'weekdayMonthDay' : 'full')
}
