import {
  findItem,
  holdsEveryWord,
  holdsWord,
  itemsOfType,
  memoize,
  queryWords,
  searchable,
  UNLOADED_CONTENT,
  type Details,
  type Item,
  type QueryWord,
  type Searchable,
  type SectionContent,
} from '../../items'
import { inSlices } from '../../pacing'
import { nearest, occurrencesFrom } from '../agenda'
import type { Occurrence, OccurrenceRecord } from '../occurrence'
import type { Direction } from '../rule'
import { seriesOf, type Series } from '../series'
import { fewOfEach } from './fewOfEach'

/** How many dates stand for a series that matches as a whole, on each side of now. */
const DATES_PER_SERIES = 3

export interface CalendarMatches {
  /** Earliest first. */
  upcoming: Occurrence[]
  /** Latest first. */
  past: Occurrence[]
}

/** What a search reads in a record that belongs to one date. */
export function writtenIn(record: OccurrenceRecord): string {
  if (record.type === 'attachment') return record.data.removed ? '' : record.data.fileName
  if (record.type === 'visitNotes') return record.data.text
  if (record.type === 'question') return record.data.removed ? '' : record.data.text
  return record.type === 'ride' ? (record.data.driver?.name ?? '') : ''
}

const recordsText = memoize((records: Occurrence['records']) => searchable(...records.map(writtenIn)))
const detailsText = memoize(({ title = '', location = '', notes = '' }: Partial<Details>) =>
  searchable(title, location, notes)
)
const contactText = memoize((contact: Item<'contact'>) => searchable(contact.data.name))

export function detailsTexts(details: Partial<Details> = {}, directory?: SectionContent): Searchable[] {
  const contact = directory && findItem(directory, 'contact', details.contactId ?? '')
  return contact ? [detailsText(details), contactText(contact)] : [detailsText(details)]
}

/** All that is written on any date of a series. */
const seriesTexts = memoize((directory: SectionContent) =>
  memoize(({ appointment, records }: Series) => {
    const texts = [recordsText(records)]
    for (const { details } of appointment.data.parts) texts.push(...detailsTexts(details, directory))
    for (const { type, data } of records)
      if (type === 'scheduleChange') texts.push(...detailsTexts(data.details, directory))
    return texts
  })
)

/** Reads the Calendar's text while the keyboard rises, so that a key need not. */
export function prepareCalendarSearch(content: SectionContent, directory = UNLOADED_CONTENT): Promise<void> {
  const textsOf = seriesTexts(directory)
  return inSlices(itemsOfType(content, 'appointment'), (appointment) => textsOf(seriesOf(content, appointment)))
}

/**
 * Finds the occurrences that hold every word of a query in their title, place, notes, contact, visit notes, questions,
 * file names or driver. A series that matches as a whole gives only its nearest dates; a date that has one of the
 * words written on it alone is always given. `directory` is absent for someone who does not hold it. Each side of now
 * gives its nearest `limit`.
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

  const wordsIn = memoize((details: Details) =>
    words.filter((word) => detailsTexts(details, directory).some((text) => holdsWord(text, word)))
  )
  const textsOf = seriesTexts(directory ?? UNLOADED_CONTENT)
  const mayMatch = (appointment: Item<'appointment'>): boolean =>
    holdsEveryWord(textsOf(seriesOf(content, appointment)), words)

  function matchesGoing(direction: Direction): Occurrence[] {
    const isNear = fewOfEach(DATES_PER_SERIES, now, direction)
    const matches = (occurrence: Occurrence): boolean => {
      const { details, part, records } = occurrence
      const isWritten = (word: QueryWord): boolean => holdsWord(recordsText(records), word)
      if (!words.every((word) => wordsIn(details).includes(word) || isWritten(word))) return false
      return words.some(isWritten) || wordsIn(part.details).length < words.length || isNear(occurrence)
    }
    return nearest(occurrencesFrom(content, now, direction, matches, mayMatch), limit, direction)
  }

  return { upcoming: matchesGoing(1), past: matchesGoing(-1) }
}
