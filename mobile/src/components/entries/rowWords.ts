import type { ItemEntry } from '@tendfold/core/schedule'
import { t } from '../../i18n'
import { capitalize, formatTime, joinParts } from '../../i18n/format'
import { describeBriefly, todayOf, wordYourTime, type Viewpoint } from '../calendar/when'
import { wordTitle } from '../items/describe'
import type { WordAuthor } from '../items/useWordAuthor'
import { wordRepeat, wordSettled } from '../sections/dates/entryWords'

/** "Electricity, $140", or "Parking permit expires". */
export function wordEntryTitle({ sort, state, item }: ItemEntry): string {
  return t(`entries.sorts.${sort}.${state === 'overdue' ? 'lateTitle' : 'title'}`, { name: wordTitle(item) })
}

/** "Overdue" or "Expired", for a badge. Undefined for a date that is not late. */
export function wordLateMark(entry: ItemEntry | undefined): string | undefined {
  return entry?.state === 'overdue' ? t(`entries.sorts.${entry.sort}.lateMark`) : undefined
}

/** "Overdue since Wednesday". A chore counts from the first date that was missed. */
function wordLate({ sort, time, missedSince, day }: ItemEntry, viewpoint: Viewpoint): string {
  const since = { day: missedSince ?? day, time }
  const when = time && since.day === todayOf(viewpoint) ? formatTime(time) : describeBriefly(since, viewpoint)
  return t(`entries.sorts.${sort}.late`, { when })
}

function wordComing(entry: ItemEntry, viewpoint: Viewpoint, isUnderItsDay: boolean): string {
  const { sort, time, repeat, dates } = entry
  const yours = time && wordYourTime(entry.startAt, viewpoint)
  if (isUnderItsDay && repeat && dates.settles === 'together') {
    return joinParts(time && formatTime(time), yours, wordRepeat(entry))
  }
  const when = describeBriefly(entry, viewpoint)
  const due = t(dates.settles === 'automatically' ? 'entries.autopay' : `entries.sorts.${sort}.due`, { when })
  return joinParts(capitalize(due), yours)
}

/** Where one date stands: "Due tomorrow", "Paid by you". Under its day's heading, a chore gives its repeat instead. */
export function wordState(
  entry: ItemEntry,
  viewpoint: Viewpoint,
  wordAuthor: WordAuthor,
  isUnderItsDay: boolean
): string {
  const { state, dates, doneBy } = entry
  if (state === 'overdue') return wordLate(entry, viewpoint)
  if (state === 'missed') return t('entries.missed')
  const isComing = state === 'open' || (dates.settles === 'automatically' && !doneBy)
  return isComing ? wordComing(entry, viewpoint, isUnderItsDay) : wordSettled(entry, wordAuthor)
}
