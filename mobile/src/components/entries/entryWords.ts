import type { ItemEntry } from '@tendfold/core/schedule'
import { t } from '../../i18n'
import { capitalize, formatTime, joinParts } from '../../i18n/format'
import { describeBriefly, todayOf, wordYourTime, type Viewpoint } from '../calendar/when'
import { wordAuthor, wordTitle } from '../items/describe'
import { describeRule } from '../repeats/ruleWords'

/** "Electricity, $140", or "Parking permit expires". */
export function wordEntryTitle({ sort, state, item }: ItemEntry): string {
  return t(`entries.sorts.${sort}.${state === 'overdue' ? 'lateTitle' : 'title'}`, { name: wordTitle(item) })
}

/** "Overdue since Wednesday". A chore counts from the first date that was missed. */
function wordLate({ sort, time, missedSince, day }: ItemEntry, viewpoint: Viewpoint): string {
  const since = { day: missedSince ?? day, time }
  const when = time && since.day === todayOf(viewpoint) ? formatTime(time) : describeBriefly(since, viewpoint)
  return t(`entries.sorts.${sort}.late`, { when })
}

function wordDue(entry: ItemEntry, viewpoint: Viewpoint, isUnderItsDay: boolean): string {
  const { sort, time, repeat, dates } = entry
  const yours = time && wordYourTime(entry.startAt, viewpoint)
  if (isUnderItsDay && repeat && dates.due && dates.settles === 'together') {
    return joinParts(time && formatTime(time), yours, describeRule(repeat, dates.due.day, 'short'))
  }
  const when = describeBriefly(entry, viewpoint)
  const due = t(dates.settles === 'automatically' ? 'entries.autopay' : `entries.sorts.${sort}.due`, { when })
  return joinParts(capitalize(due), yours)
}

/** Where one date stands: "Due tomorrow", "Paid by you". Under its day's heading, a chore gives its repeat instead. */
export function wordStanding(entry: ItemEntry, viewpoint: Viewpoint, accountId: string, isUnderItsDay: boolean): string {
  const { sort, state, dates, doneBy } = entry
  if (state === 'overdue') return wordLate(entry, viewpoint)
  if (state === 'skipped' || state === 'missed') return t(`entries.${state}`)
  if (state === 'open' || (dates.settles === 'automatically' && !doneBy)) return wordDue(entry, viewpoint, isUnderItsDay)
  if (!doneBy) return capitalize(t(`entries.sorts.${sort}.done`))
  return t(`entries.sorts.${sort}.doneBy`, { who: wordAuthor(doneBy, accountId) })
}
