import { isGoingAhead, type Occurrence } from '../calendar'
import { nearest, occurrencesFrom } from '../calendar/agenda'
import type { Direction } from '../repeats'
import { relativeZoneOf, Series, seriesOf } from '../calendar/series'
import { fewOfEach } from '../calendar/views/fewOfEach'
import {
  holdsWord,
  itemsOfType,
  memoize,
  queryWords,
  type Details,
  type Item,
  type QueryWord,
  type SectionContent,
} from '../items'
import { inSlices } from '../pacing'
import { compareDays, wallClockAt, type Day } from '../time'
import { calendarIndexOf, detailsTexts, fileTexts, recordText, type CalendarEntry } from './calendarIndex'
import { bestMatches, type SectionIndex } from './sectionIndex'

/** When a whole series matches, it is shown as this many coming dates and this many past ones. */
const DATES_PER_SERIES = 3

export interface CalendarMatches {
  /** Earliest first. */
  upcoming: Occurrence[]
  /** Latest first. */
  past: Occurrence[]
}

/** Says why an occurrence matches, if it does: for text on that `date` alone, or for what its whole `series` says. */
type Matcher = (occurrence: Occurrence) => 'date' | 'series' | undefined

function matcherFor(words: QueryWord[], content: SectionContent, directory?: SectionContent): Matcher {
  const wordsIn = memoize((details: Details) =>
    words.filter((word) => detailsTexts(details, directory).some((text) => holdsWord(text, word)))
  )
  const wordsOutsideFiles = memoize((appointment: Item<'appointment'>) =>
    words.filter((word) => !fileTexts(content, appointment).some((text) => holdsWord(text, word)))
  )
  return ({ appointment, details, part, records }) => {
    const wanted = wordsOutsideFiles(appointment)
    const isInRecords = (word: QueryWord): boolean => records.some((record) => holdsWord(recordText(record), word))
    if (!wanted.every((word) => wordsIn(details).includes(word) || isInRecords(word))) return undefined
    const isInSeries = wanted.every((word) => wordsIn(part.details).includes(word))
    return words.some(isInRecords) || !isInSeries ? 'date' : 'series'
  }
}

function matchesAmong(
  content: SectionContent,
  among: Series[],
  matcher: Matcher,
  now: number,
  limit = Infinity
): CalendarMatches {
  function going(direction: Direction): Occurrence[] {
    const isNear = fewOfEach(DATES_PER_SERIES, now, direction)
    const isShown = (occurrence: Occurrence): boolean => {
      const match = matcher(occurrence)
      return match === 'date' || (match === 'series' && isNear(occurrence))
    }
    return nearest(occurrencesFrom(content, now, direction, isShown, among), limit, direction)
  }
  return { upcoming: going(1), past: going(-1) }
}

/** Call it as the search field opens, so that the first letter typed does not wait for the index. */
export async function prepareCalendarSearch(content: SectionContent, directory?: SectionContent): Promise<void> {
  await calendarIndexOf(content, directory).prepare()
  await inSlices(itemsOfType(content, 'appointment'), (appointment) => seriesOf(content, appointment))
}

/**
 * The Calendar's own search, by date: up to `limit` occurrences on each side of `now`. Each has every word of the query
 * in its title, place, notes, contact, visit notes, questions, file names or driver. `directory` is absent for someone
 * with whom it is not shared.
 */
export function searchCalendar(
  content: SectionContent,
  query: string,
  now: number,
  directory?: SectionContent,
  limit = Infinity
): CalendarMatches {
  const words = queryWords(query)
  if (words.length === 0) return { upcoming: [], past: [] }
  const entries = calendarIndexOf(content, directory).matching(words)
  const appointments = new Set(entries.map(({ appointment }) => appointment))
  const series = [...appointments].map((appointment) => seriesOf(content, appointment))
  return matchesAmong(content, series, matcherFor(words, content, directory), now, limit)
}

/** What is ahead, soonest first, and then what is past, latest first. */
function byNearness(today: Day): (first: CalendarEntry, second: CalendarEntry) => number {
  return (first, second) =>
    first.lastDay >= today && second.lastDay >= today
      ? compareDays(first.firstDay, second.firstDay)
      : compareDays(second.lastDay, first.lastDay)
}

/** The one occurrence to show for an entry: its own date, or for a whole series, the nearest date that goes ahead. */
function occurrenceFor(
  entry: CalendarEntry,
  content: SectionContent,
  matcher: Matcher,
  now: number
): Occurrence | undefined {
  const { appointment, records, date } = entry
  // Leave out the records of other entries, so that a series with years of visit notes stays quick to walk.
  const series = new Series(appointment, records, relativeZoneOf(content))
  const { upcoming, past } = matchesAmong(content, [series], matcher, now)
  const found = [...upcoming, ...past]
  if (date) return found.find(({ originalDate }) => originalDate === date.originalDate)
  return found.find(isGoingAhead) ?? found[0]
}

/** The same search for the whole profile, which shows only the few best matches, and one date for a series. */
export async function indexCalendar(content: SectionContent, directory?: SectionContent): Promise<SectionIndex> {
  const index = calendarIndexOf(content, directory)
  await index.prepare()
  return {
    find(query, count, now) {
      const words = queryWords(query)
      const entries = index
        .matching(words)
        .filter(({ date }) => !date || date.texts.some((text) => words.some((word) => holdsWord(text, word))))
      const matcher = matcherFor(words, content, directory)
      const occurrenceOf = memoize((entry: CalendarEntry) => occurrenceFor(entry, content, matcher, now))
      const order = byNearness(wallClockAt(now, 'UTC').day)
      // An entry may give no occurrence, or the same one as another, so ask for more until there are enough.
      for (let asked = count; ; asked *= 2) {
        const occurrences = bestMatches(entries, words, asked, order).flatMap((each) => occurrenceOf(each) ?? [])
        const found = new Map(occurrences.map((occurrence) => [occurrence.key, { key: occurrence.key, occurrence }]))
        if (found.size >= count || asked >= entries.length) return [...found.values()].slice(0, count)
      }
    },
  }
}
