import { findOccurrence, occurrencesIn, type Occurrence } from '../calendar'
import { occurrencesFrom } from '../calendar/agenda'
import type { EntrySort } from '../items'
import type { Day, WallClock } from '../time'
import { byDate, type DatedEntry, type EntryFilter, type ItemEntry } from './entry'
import { clockOf, itemEntry } from './itemEntries'
import type { ItemSeries } from './itemSeries'
import { seriesIn } from './sectionSeries'
import type { DatedSection } from './sections'
import { visitEntry } from './visits'

/** Days on the relative's clocks. `lastDay` is included. */
export interface DayRange {
  firstDay: Day
  lastDay: Day
}

export const holdsVisits = ({ section }: DatedSection): boolean => section.kind === 'calendar'

/** The sorts of entry that a section has at present. */
export function sortsIn(held: DatedSection): EntrySort[] {
  if (holdsVisits(held)) return ['visit']
  return [...new Set(Array.from(seriesIn(held.content).values(), ({ dates }) => dates.sort))]
}

/** Undefined once its item is gone, or no longer has that date. */
export function findEntry(
  held: DatedSection,
  seriesId: string,
  originalDate: Day,
  now: number
): DatedEntry | undefined {
  if (holdsVisits(held)) {
    const occurrence = findOccurrence(held.content, seriesId, originalDate)
    return occurrence && visitEntry(held, occurrence)
  }
  const series = seriesIn(held.content).get(seriesId)
  return series?.days.includes(originalDate) ? itemEntry(held, series, originalDate, clockOf(held, now)) : undefined
}

/** Every entry that touches these days, in whatever state, earliest first. */
export function entriesIn(held: DatedSection, { firstDay, lastDay }: DayRange, now: number): DatedEntry[] {
  if (holdsVisits(held)) {
    const period = { firstDay, lastDay, timeZone: held.relative.timeZone }
    return occurrencesIn(held.content, period).map((occurrence) => visitEntry(held, occurrence))
  }
  const clock = clockOf(held, now)
  const entries: ItemEntry[] = []
  for (const series of seriesIn(held.content).values()) {
    for (const day of series.days.walk(firstDay, 1)) {
      if (day > lastDay) break
      entries.push(itemEntry(held, series, day, clock))
    }
  }
  return entries.sort(byDate)
}

interface Stream {
  series: ItemSeries
  days: Iterator<Day, void>
}

function* itemEntriesAhead(held: DatedSection, clock: WallClock, filter?: EntryFilter): Generator<ItemEntry, void> {
  const waiting = new Map<Day, Stream[]>()
  function queue(stream: Stream): void {
    const day = stream.days.next().value
    if (day && !waiting.get(day)?.push(stream)) waiting.set(day, [stream])
  }
  for (const series of seriesIn(held.content).values()) queue({ series, days: series.days.walk(clock.day, 1) })
  while (waiting.size > 0) {
    const day = [...waiting.keys()].reduce((first, other) => (other < first ? other : first))
    for (const { series, days } of waiting.get(day) ?? []) {
      const entry = itemEntry(held, series, day, clock)
      const isWanted = !filter || filter(entry)
      if (isWanted) yield entry
      const refusesPlainDates = !isWanted && !entry.turn && entry.state === 'open'
      const rest = refusesPlainDates && series.turns.datesAfter(day).filter((each) => series.days.includes(each))
      queue({ series, days: rest ? rest.values() : days })
    }
    waiting.delete(day)
  }
}

/**
 * A section's visits that are not over at `now`, or its other entries from the relative's today on, in whatever state.
 * They come lazily, by day but in no set order within a day, and may never end.
 */
export function* entriesAhead(held: DatedSection, now: number, filter?: EntryFilter): Generator<DatedEntry, void> {
  if (!holdsVisits(held)) return yield* itemEntriesAhead(held, clockOf(held, now), filter)
  const isWanted = filter && ((occurrence: Occurrence): boolean => filter(visitEntry(held, occurrence)))
  for (const occurrence of occurrencesFrom(held.content, now, 1, isWanted)) yield visitEntry(held, occurrence)
}

/** What is overdue or has expired, earliest first, with the oldest `mostEach` dates of each item. */
export function overdueEntries(held: DatedSection, now: number, mostEach = 1): ItemEntry[] {
  const clock = clockOf(held, now)
  const entries: ItemEntry[] = []
  for (const series of seriesIn(held.content).values()) {
    const room = entries.length + mostEach
    for (const day of series.dates.noticeDays === undefined ? [] : series.outstanding(clock)) {
      if (series.stateOn(day, clock) !== 'overdue' || entries.push(itemEntry(held, series, day, clock)) >= room) break
    }
  }
  return entries.sort(byDate)
}
