import type { KindItem } from '../items'
import { addDays, instantOf, wallClockAt, type Day, type WallClock } from '../time'
import { byDate, isOutstanding, type ItemEntry } from './entry'
import type { ItemSeries } from './itemSeries'
import { seriesOfItem } from './sectionSeries'
import type { DatedSection } from './sections'

export const clockOf = ({ relative }: Pick<DatedSection, 'relative'>, now: number): WallClock =>
  wallClockAt(now, relative.timeZone)

export function itemEntry(
  { relative, section }: DatedSection,
  series: ItemSeries,
  day: Day,
  now: WallClock
): ItemEntry {
  const { id, title, item, dates } = series
  const time = dates.due?.time
  const turn = dates.progressOn ? undefined : series.turns.on(day)
  const progress = series.progressOn(day)
  const state = series.stateOn(day, now)
  const startAt = instantOf(day, time ?? '00:00', relative.timeZone)
  return {
    sort: dates.sort,
    key: `${id}/${day}`,
    seriesId: id,
    originalDate: day,
    item,
    dates,
    series,
    turn,
    relative,
    section,
    title,
    day,
    lastDay: day,
    time,
    startAt,
    endAt: time ? startAt : instantOf(addDays(day, 1), '00:00', relative.timeZone),
    repeat: dates.due?.repeat,
    responsible: turn?.data.takenBy ?? dates.responsible,
    state,
    doneAt: progress?.doneAt,
    doneBy: progress?.doneBy,
    missedSince: isOutstanding({ state }) ? series.missedSince(day, now) : undefined,
    reminderMinutes: dates.reminderMinutes,
    ringsFor: dates.ringsFor,
  }
}

/** The first `count` dates of an item that are overdue or still to come. A chore's missed dates count as one. */
export function outstandingEntries(held: DatedSection, item: KindItem, now: number, count: number): ItemEntry[] {
  const series = seriesOfItem(held.content, item)
  if (!series) return []
  const clock = clockOf(held, now)
  const entries: ItemEntry[] = []
  for (const day of series.outstanding(clock)) if (entries.push(itemEntry(held, series, day, clock)) >= count) break
  return entries
}

/** The date that an item's row shows and ticks. Undefined if it has no date, or none is left. */
export function currentEntry(held: DatedSection, item: KindItem, now: number): ItemEntry | undefined {
  return outstandingEntries(held, item, now, 1)[0]
}

/** An item's entry for any day, due then or not. With today, it lets a bill that has no date be marked paid. */
export function entryOn(held: DatedSection, item: KindItem, day: Day, now: number): ItemEntry | undefined {
  const series = seriesOfItem(held.content, item)
  return series && itemEntry(held, series, day, clockOf(held, now))
}

/** The last `count` dates that someone ticked or skipped, latest first. They stay, whatever becomes of the repeat. */
export function settledEntries(held: DatedSection, item: KindItem, now: number, count = Infinity): ItemEntry[] {
  const series = seriesOfItem(held.content, item)
  if (!series) return []
  const clock = clockOf(held, now)
  const days = series.turns.datesAfter().filter((day) => series.turns.on(day)?.data.status !== 'open')
  return days
    .slice(-count)
    .map((day) => itemEntry(held, series, day, clock))
    .filter((entry) => !isOutstanding(entry))
    .sort((first, second) => byDate(second, first))
}
