import type { OccurrenceRecord } from '../calendar'
import { originalDateOf } from '../calendar/occurrence'
import { recordsByAppointment } from '../calendar/series'
import {
  attachmentsOf,
  findLinked,
  foldText,
  groupBy,
  itemsOfType,
  memoize,
  searchable,
  UNLOADED_CONTENT,
  type Details,
  type Item,
  type Part,
  type QueryWord,
  type Searchable,
  type SectionContent,
} from '../items'
import { LATEST_DAY, type Day } from '../time'
import { inSlices } from '../pacing'
import { narrowing, rankedTitle } from './sectionIndex'

/** An appointment, or one date of it that has records, with all the text that could make it match. */
export interface CalendarEntry {
  appointment: Item<'appointment'>
  /** For a whole appointment, its skips and moves. For one date, that date's records. */
  records: readonly OccurrenceRecord[]
  /** Present for one date, with what is written on that date alone. */
  date?: { originalDate: Day; texts: Searchable[] }
  title: string
  texts: Searchable[]
  firstDay: Day
  lastDay: Day
}

/** A Calendar's text, ready to search. It builds no occurrences, since placing years of visits in time is slow. */
interface CalendarIndex {
  /** Reads the text without holding up the screen. Otherwise the first call of `matching` reads it all at once. */
  prepare(): Promise<void>
  matching(words: QueryWord[]): CalendarEntry[]
}

/** What a search reads in a record that belongs to one date. */
export function writtenIn(record: OccurrenceRecord): string {
  if (record.type === 'attachment') return record.data.removed ? '' : record.data.fileName
  if (record.type === 'visitNotes') return record.data.text
  if (record.type === 'question') return record.data.removed ? '' : record.data.text
  return record.type === 'ride' ? (record.data.driver?.name ?? '') : ''
}

export const recordText = memoize((record: OccurrenceRecord) => searchable(writtenIn(record)))
const detailsText = memoize(({ title = '', location = '', notes = '' }: Partial<Details>) =>
  searchable(title, location, notes)
)
const contactText = memoize((contact: Item<'contact'>) => searchable(contact.data.name))

export function detailsTexts(details: Partial<Details> = {}, directory?: SectionContent): Searchable[] {
  const contact = directory && findLinked(directory, 'contact', details.contactId ?? '')
  return contact ? [detailsText(details), contactText(contact)] : [detailsText(details)]
}

/** The names of the files that belong to a whole appointment, as a one-off's do, and not to one of its dates. */
export function fileTexts(content: SectionContent, appointment: Item<'appointment'>): Searchable[] {
  return attachmentsOf(content, appointment.id).map(recordText)
}

function lastDayOf({ timing, repeat }: Part): Day {
  if (!repeat) return timing.day
  return repeat.ending?.type === 'until' ? repeat.ending.day : LATEST_DAY
}

function entriesOf(
  appointment: Item<'appointment'>,
  content: SectionContent,
  directory: SectionContent
): CalendarEntry[] {
  const { parts } = appointment.data
  const children = recordsByAppointment(content).get(appointment.id) ?? []
  const whole: CalendarEntry = {
    appointment,
    records: children.filter(({ type }) => type === 'scheduleChange'),
    title: rankedTitle(foldText(parts.map(({ details }) => details.title).join('\n'))),
    texts: [...parts.flatMap(({ details }) => detailsTexts(details, directory)), ...fileTexts(content, appointment)],
    firstDay: parts[0].timing.day,
    lastDay: lastDayOf(parts.at(-1) ?? parts[0]),
  }
  const entries = [whole]
  for (const [day, records] of groupBy(children, originalDateOf)) {
    const texts = records.flatMap((record) =>
      record.type === 'scheduleChange' ? detailsTexts(record.data.details, directory) : recordText(record)
    )
    const date = { originalDate: day, texts }
    entries.push({ ...whole, records, date, texts: [...whole.texts, ...texts], firstDay: day, lastDay: day })
  }
  return entries
}

const indexes = memoize((directory: SectionContent) =>
  memoize((content: SectionContent): CalendarIndex => {
    const appointments = itemsOfType(content, 'appointment')
    const read = memoize((appointment: Item<'appointment'>) => entriesOf(appointment, content, directory))
    let matching: CalendarIndex['matching'] | undefined
    return {
      prepare: () => inSlices(appointments, read),
      matching: (words) => (matching ??= narrowing(appointments.flatMap(read)))(words),
    }
  })
)

/** The Calendar's own search and the profile's share this index, until the Calendar or the Directory changes. */
export function calendarIndexOf(content: SectionContent, directory = UNLOADED_CONTENT): CalendarIndex {
  return indexes(directory)(content)
}
