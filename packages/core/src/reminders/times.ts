import { ZONE_SPREAD_DAYS } from '../calendar/agenda'
import { ALL_DAY_TIME } from '../calendar/offsets'
import { DAY_MINUTES, type EntrySort } from '../items'
import {
  findEntry,
  entriesAhead,
  isOutstanding,
  type DatedEntry,
  type DatedSection,
  type EntryFilter,
} from '../schedule'
import { seriesIn } from '../schedule/sectionSeries'
import { DAY_MS, MINUTE_MS, addDays, instantOf, wallClockAt, type Day } from '../time'
import { longestOffset, offsetsFor, type Listener } from './audience'
import type { LedgerLine } from './ledger'

const NIGHT = { from: '22:00', until: '07:00' }

/** Entries come by day, each in its own zone, so one that starts earlier may follow by this much. */
const DISORDER_MS = (ZONE_SPREAD_DAYS + 1) * DAY_MS

/** Android may hold a reminder back for an hour, and longer while the phone sleeps. */
const LONGEST_DELAY_MS = 180 * MINUTE_MS

export interface Phone {
  now: number
  timeZone: string
  listener: Listener
}

export interface RingTime {
  at: number
  /** The start less the offset, with no allowance for a clock change or the night. Version 0.1.0 rang then. */
  unadjustedAt: number
}

export interface RingTimes {
  entry: DatedEntry
  /** From `countedFrom`. */
  startAt: number
  times: RingTime[]
}

/** When an entry is expected: at its start, or at the relative's 9:00 if it has no time. */
export function countedFrom({ day, time, startAt, relative }: DatedEntry): number {
  return time ? startAt : instantOf(day, ALL_DAY_TIME, relative.timeZone)
}

/** 9:00 where the relative lives, unless it is night then where the phone is. */
function morningOf(day: Day, relativeZone: string, phoneZone: string): number {
  const theirs = instantOf(day, ALL_DAY_TIME, relativeZone)
  const { time } = wallClockAt(theirs, phoneZone)
  return time >= NIGHT.from || time < NIGHT.until ? instantOf(day, ALL_DAY_TIME, phoneZone) : theirs
}

/** Whole days are counted on the calendar, so "1 day before" 9:00 is 9:00 also when the clocks change in between. */
function ringTime(entry: DatedEntry, minutes: number, phoneZone: string): number {
  const days = minutes % DAY_MINUTES === 0 ? minutes / DAY_MINUTES : 0
  const elapsed = days === 0 ? minutes * MINUTE_MS : 0
  if (!entry.time) return morningOf(addDays(entry.day, -days), entry.relative.timeZone, phoneZone) - elapsed
  if (days === 0) return entry.startAt - elapsed
  const { timeZone } = entry.sort === 'visit' ? entry.occurrence.timing : entry.relative
  const start = wallClockAt(entry.startAt, timeZone)
  return instantOf(addDays(start.day, -days), start.time, timeZone)
}

function longestOffsetIn({ content }: DatedSection, sort: EntrySort, { ownReminders }: Listener): number {
  if (sort === 'visit') return longestOffset(sort)
  let longest = 0
  for (const { id, dates } of seriesIn(content).values()) {
    if (dates.sort === sort) longest = Math.max(longest, ...(ownReminders[id] ?? dates.reminderMinutes))
  }
  return longest
}

const ringsHere = (entry: DatedEntry, listener: Listener): boolean =>
  isOutstanding(entry) && offsetsFor(entry, listener).length > 0

function ringTimesOf(entry: DatedEntry, { timeZone, listener }: Phone): RingTimes {
  const startAt = countedFrom(entry)
  const times = offsetsFor(entry, listener).map((minutes) => ({
    at: ringTime(entry, minutes, timeZone),
    unadjustedAt: startAt - minutes * MINUTE_MS,
  }))
  return { entry, startAt, times }
}

/** Entries whose reminder the system is late with. Last night's is no longer ahead, and has still to ring. */
export function ringTimesDelayed(held: DatedSection, waiting: LedgerLine[], phone: Phone): RingTimes[] {
  return waiting.flatMap(({ sectionId, sort, at, seriesId, originalDate }) => {
    if (sectionId !== held.section.id || sort === 'visit' || at > phone.now || at < phone.now - LONGEST_DELAY_MS)
      return []
    const entry = findEntry(held, seriesId, originalDate, phone.now)
    return entry && ringsHere(entry, phone.listener) ? ringTimesOf(entry, phone) : []
  })
}

/** A section's entries of one sort that ring here, far enough ahead to hold the soonest `count` reminders to come. */
export function ringTimesAhead(held: DatedSection, sort: EntrySort, phone: Phone, count: number): RingTimes[] {
  const { now, listener } = phone
  const rings: EntryFilter = (entry) => entry.sort === sort && ringsHere(entry, listener)
  // The search goes on past the last reminder found, since an entry a week later can have a reminder a week before it.
  const lookAhead = longestOffsetIn(held, sort, listener) * MINUTE_MS + DISORDER_MS
  const found: RingTimes[] = []
  const toCome: number[] = []
  let horizon = Infinity
  for (const entry of entriesAhead(held, now, rings)) {
    if (entry.startAt > horizon) break
    const ringTimes = ringTimesOf(entry, phone)
    found.push(ringTimes)
    if (toCome.length >= count) continue
    toCome.push(...ringTimes.times.map(({ at }) => at).filter((at) => at > now))
    if (toCome.length >= count) horizon = Math.max(...toCome) + lookAhead
  }
  return found
}
