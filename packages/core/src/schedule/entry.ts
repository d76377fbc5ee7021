import type { Occurrence } from '../calendar'
import type { Audience, Dates, EntrySort, Item, KindItem, Person, PersonTest } from '../items'
import type { Repeat } from '../repeats'
import type { Relative, Section } from '../state'
import { compareDays, type Day, type Time } from '../time'
import type { ItemSeries } from './itemSeries'

/**
 * `overdue` is also a paper that has expired, and `skipped` a visit that was called off. `missed` is a date of a chore
 * that nobody did, and for which a later date now stands.
 */
export type EntryState = 'open' | 'overdue' | 'done' | 'skipped' | 'missed'

interface Dated {
  /** Unique, and unchanged when a visit is moved: `seriesId/originalDate`. */
  key: string
  /** What its other dates have in common. It is the item's id, unless several items share the dates. */
  seriesId: string
  originalDate: Day
  relative: Relative
  section: Section
  title: string
  /** Days and time are on the relative's clocks. */
  day: Day
  lastDay: Day
  time?: Time
  /** Milliseconds since 1970. With no time, it runs from midnight to midnight. */
  startAt: number
  endAt: number
  repeat?: Repeat
  responsible?: Person
  state: EntryState
  /** The reminders that it has unless someone sets their own. */
  reminderMinutes: readonly number[]
  ringsFor: Audience
}

export interface VisitEntry extends Dated {
  sort: 'visit'
  item: Item<'appointment'>
  occurrence: Occurrence
}

export interface ItemEntry extends Dated {
  sort: Exclude<EntrySort, 'visit'>
  item: KindItem
  dates: Dates
  series: ItemSeries
  /** The record of this date, if anyone has ticked, skipped or taken it. */
  turn?: Item<'turn'>
  /** When it was ticked or skipped, and by whom. */
  doneAt?: number
  doneBy?: Person
  /** The first of the earlier dates that a tick of this one would settle too. */
  missedSince?: Day
}

/** One date of anything on the schedule. */
export type DatedEntry = VisitEntry | ItemEntry

/**
 * Chooses entries by anything but their date. Once it refuses a coming date that has no record of its own, all further
 * such dates of that series are passed over. That is how a search through an endless series ends.
 */
export type EntryFilter = (entry: DatedEntry) => boolean

/** Earliest first. Within a day, those with no time lead. */
export function byDate(first: DatedEntry, second: DatedEntry): number {
  const [one, other] = first.title === second.title ? [first.key, second.key] : [first.title, second.title]
  return compareDays(first.day, second.day) || first.startAt - second.startAt || (one < other ? -1 : 1)
}

/** Whether it has yet to happen or to be done. */
export const isOutstanding = ({ state }: Pick<DatedEntry, 'state'>): boolean => state === 'open' || state === 'overdue'

/** False for what only rings, and stays out of Home, the family calendar and the counts. */
export const isListed: EntryFilter = (entry) => entry.sort === 'visit' || entry.dates.noticeDays !== undefined

export const isRoutine: EntryFilter = (entry) => entry.sort === 'visit' && entry.occurrence.details.routine === true

export function isMine({ responsible }: DatedEntry, isMe: PersonTest): boolean {
  return !!responsible && isMe(responsible.name, responsible.accountId)
}
