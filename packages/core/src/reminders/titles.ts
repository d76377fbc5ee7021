import type { CalendarWords } from '../calendar/heldCalendars'
import type { EntrySort } from '../items'
import type { DatedEntry, ItemEntry } from '../schedule'

export interface ReminderWords extends CalendarWords {
  /** Stands for everything but a visit, and does not tell a bill from a dose: "Something is due". */
  privateDueTitle: string
  /** Says what is due, where an item's title alone would not: "Parking permit expires soon". */
  describeDue(sort: ItemEntry['sort'], title: string): string
}

export function privateTitleOf(sort: EntrySort, words: ReminderWords): string {
  return sort === 'visit' ? words.privateTitle : words.privateDueTitle
}

export function namedTitleOf({ sort, title, relative }: DatedEntry, words: ReminderWords): string {
  return words.namedTitle(sort === 'visit' ? title : words.describeDue(sort, title), relative.displayName)
}
