import {
  findItem,
  holdsWord,
  memoize,
  queryWords,
  searchable,
  type Item,
  type QueryWord,
  type SectionContent,
} from '../items'
import { nearest, occurrencesFrom } from './agenda'
import { fewOfEach } from './fewOfEach'
import type { Occurrence, OccurrenceRecord } from './occurrence'
import type { Details } from './records'
import type { Direction } from './rule'
import type { Series } from './series'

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
export const detailsText = memoize(({ title = '', location = '', notes = '' }: Partial<Details>) =>
  searchable(title, location, notes)
)
export const contactText = memoize((contact: Item<'contact'>) => searchable(contact.data.name))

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

  const wordsIn = memoize((details: Partial<Details>) => {
    const contact = directory && findItem(directory, 'contact', details.contactId ?? '')
    return words.filter(
      (word) => holdsWord(detailsText(details), word) || (contact && holdsWord(contactText(contact), word))
    )
  })

  const mayMatch = memoize(({ appointment, records }: Series) =>
    words.every(
      (word) =>
        appointment.data.parts.some(({ details }) => wordsIn(details).includes(word)) ||
        holdsWord(recordsText(records), word) ||
        records.some(
          ({ type, data }) => type === 'scheduleChange' && data.details && wordsIn(data.details).includes(word)
        )
    )
  )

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
