import type { ItemEntry } from '@tendfold/core/schedule'
import type { Day } from '@tendfold/core/time'
import { t } from '../../../i18n'
import { formatDay, formatTime } from '../../../i18n/format'
import type { WordAuthor } from '../../items/useWordAuthor'
import { describeRule } from '../../repeats/ruleWords'

/** Give it to `t`, which then prefers the words of the entry's sort: "Paid" for a bill, in place of "Done". */
export const forSort = ({ sort }: Pick<ItemEntry, 'sort'>): { context: string } => ({ context: sort })

/** "January 28", or with `withWeekday` "Thursday, January 28 at 9:00 AM". Another year than this one is named. */
export function wordWhen({ day, time }: Pick<ItemEntry, 'day' | 'time'>, today: Day, withWeekday = false): string {
  const [thisYear, otherYear] = withWeekday ? (['weekdayMonthDay', 'full'] as const) : (['monthDay', 'long'] as const)
  const date = formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? thisYear : otherYear)
  return time ? t('items.dayAndTime', { day: date, time: formatTime(time) }) : date
}

/** "Due January 28" or "Autopay on February 1". */
export function wordDue(entry: ItemEntry, today: Day): string {
  return t(entry.dates.settles === 'automatically' ? 'turns.automatic' : 'turns.due', { when: wordWhen(entry, today) })
}

export function wordRepeat({ dates: { due } }: ItemEntry): string | undefined {
  return due?.repeat && describeRule(due.repeat, due.day, 'short')
}

/** "Done by you", "Paid by Sam" or "Skipped by Anna". */
export function wordSettled(entry: ItemEntry, wordAuthor: WordAuthor): string {
  const who = wordAuthor(entry.doneBy ?? {})
  return entry.state === 'skipped' ? t('turns.skippedBy', { who }) : t('turns.doneBy', { who, ...forSort(entry) })
}
