import { isGoingAhead, occurrencesFrom, ZONE_SPREAD_DAYS } from '../calendar/agenda'
import type { Occurrence } from '../calendar/occurrence'
import { Series, seriesOf } from '../calendar/series'
import { recordNewsIn, type News, type RecordNews } from '../history'
import { findItem, groupBy, memoize, type Item, type SectionContent } from '../items'
import { DAY_MS } from '../time'

const newsByRecord = memoize((news: readonly News[]) => groupBy(recordNewsIn(news), (line) => line.after?.id))

/** The record as it was before all of this news. Null if the news tells of adding it. */
function versionBefore<Held extends Item>(record: Held, news: readonly News[]): Held | null {
  const firstEntryOf = ({ entryIds }: RecordNews): number => Math.min(...entryIds)
  const lines = [...(newsByRecord(news).get(record.id) ?? [])]
  const [earliest] = lines.sort((first, second) => firstEntryOf(first) - firstEntryOf(second))
  return earliest ? (earliest.before as Held | null) : record
}

/** Undefined if the news leaves the series alone, or tells of adding it. */
function seriesBefore(
  { appointment, records, relativeZone }: Pick<Series, 'appointment' | 'records' | 'relativeZone'>,
  news: readonly News[]
): Series | undefined {
  const earlier = versionBefore(appointment, news)
  if (!earlier || ![appointment, ...records].some(({ id }) => newsByRecord(news).has(id))) return undefined
  return new Series(
    earlier,
    records.flatMap((record) => versionBefore(record, news) ?? []),
    relativeZone
  )
}

/** A visit as it was before the news. Undefined if the news is not about it, or if it was not in the calendar then. */
export function occurrenceBefore(occurrence: Occurrence, news: readonly News[]): Occurrence | undefined {
  const series = seriesBefore({ ...occurrence, relativeZone: occurrence.timing.timeZone }, news)
  return series?.occurrenceOn(occurrence.originalDate)
}

/** When a series' visits start, of those that are going ahead in a period. */
function startsIn(content: SectionContent, series: Series, from: number, to: number): number[] {
  const starts: number[] = []
  for (const { startAt } of occurrencesFrom(content, from, 1, isGoingAhead, [series])) {
    if (startAt > to + ZONE_SPREAD_DAYS * DAY_MS) break
    if (startAt <= to) starts.push(startAt)
  }
  return starts.sort((first, second) => first - second)
}

/** Whether a line tells of a visit that was called off in the period, or moved within it, into it or out of it. */
export function upsetsVisitBetween(content: SectionContent, line: RecordNews, from: number, to: number): boolean {
  if (line.item.type !== 'appointment') return false
  const appointment = findItem(content, 'appointment', line.item.id)
  const series = seriesOf(content, appointment ?? line.item)
  const starts = startsIn(content, series, from, to)
  if (!appointment) return starts.length > 0
  const earlier = seriesBefore(series, [line])
  return earlier !== undefined && startsIn(content, earlier, from, to).join() !== starts.join()
}
