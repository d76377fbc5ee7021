import { byDate, isOutstanding, type ComingUp, type DatedEntry } from '@tendfold/core/schedule'
import { wallClockAt, type Day } from '@tendfold/core/time'
import { t } from '../../i18n'

export interface EntryRowProps<Entry = DatedEntry> {
  entry: Entry
  /** The day of the heading above the row. Without one, the row names its own day. */
  under?: Day
}

const relativesToday = ({ relative }: DatedEntry, now: number): Day => wallClockAt(now, relative.timeZone).day

/** Puts an entry under its first day, or under today if it is a stay that has begun. */
export function underItsDay(entry: DatedEntry, now: number): Required<EntryRowProps> {
  const today = relativesToday(entry, now)
  return { entry, under: entry.day < today ? today : entry.day }
}

/** Keeps an overdue date that was ticked today among the overdue ones, so that its row does not jump from the thumb. */
export function splitAtToday(
  { overdue, today }: Omit<ComingUp, 'coming'>,
  now: number
): { earlier: DatedEntry[]; today: DatedEntry[] } {
  const isEarlier = (entry: DatedEntry): boolean => entry.lastDay < relativesToday(entry, now)
  return {
    earlier: [...overdue, ...today.filter(isEarlier)].sort(byDate),
    today: today.filter((entry) => !isEarlier(entry)),
  }
}

export function headingOfEarlier(earlier: DatedEntry[]): string {
  return t(earlier.some(isOutstanding) ? 'home.overdue' : 'home.caughtUp')
}
