import {
  detailsTexts,
  isGoingAhead,
  searchCalendar,
  writtenIn,
  type Occurrence,
  type OccurrenceRecord,
  type Part,
} from '../calendar'
import {
  LATEST_DAY,
  foldText,
  groupBy,
  holdsWord,
  itemsOfType,
  memoize,
  queryWords,
  searchable,
  type Item,
  type Searchable,
  type SectionContent,
} from '../items'
import { originalDateOf, recordsByAppointment } from '../calendar/series'
import { inSlices } from '../pacing'
import { compareDays, wallClockAt, type Day } from '../time'
import { bestMatches, narrowing, type SectionIndex } from './sectionIndex'

/** An appointment, or one date of it that has records, with all the text that could make it match. */
interface Candidate {
  appointment: Item<'appointment'>
  records: readonly OccurrenceRecord[]
  date?: { originalDate: Day; texts: Searchable[] }
  title: string
  texts: Searchable[]
  firstDay: Day
  lastDay: Day
}

const recordText = memoize((record: OccurrenceRecord) => searchable(writtenIn(record)))

function lastDayOf({ timing, repeat }: Part): Day {
  if (!repeat) return timing.day
  return repeat.ending?.type === 'until' ? repeat.ending.day : LATEST_DAY
}

function* candidatesIn(content: SectionContent, directory?: SectionContent): Generator<Candidate, void> {
  for (const appointment of itemsOfType(content, 'appointment')) {
    const { parts } = appointment.data
    const children = recordsByAppointment(content).get(appointment.id) ?? []
    const whole: Candidate = {
      appointment,
      records: children.filter(({ type }) => type === 'scheduleChange'),
      title: foldText(parts.map(({ details }) => details.title).join('\n')),
      texts: parts.flatMap(({ details }) => detailsTexts(details, directory)),
      firstDay: parts[0].timing.day,
      lastDay: lastDayOf(parts.at(-1) ?? parts[0]),
    }
    yield whole
    for (const [day, records] of groupBy(children, originalDateOf)) {
      const texts = records.flatMap((record) =>
        record.type === 'scheduleChange' ? detailsTexts(record.data.details, directory) : recordText(record)
      )
      const date = { originalDate: day, texts }
      yield { ...whole, records, date, texts: [...whole.texts, ...texts], firstDay: day, lastDay: day }
    }
  }
}

/** What is ahead, soonest first, and then what is past, latest first. */
function byNearness(today: Day): (first: Candidate, second: Candidate) => number {
  return (first, second) =>
    first.lastDay >= today && second.lastDay >= today
      ? compareDays(first.firstDay, second.firstDay)
      : compareDays(second.lastDay, first.lastDay)
}

/**
 * Prepares the Calendar, without holding up the screen. Placing years of visits in time is slow, so `searchCalendar`
 * is asked only about the few candidates that are shown. A series that matches as a whole gives its next date.
 */
export async function indexCalendar(content: SectionContent, directory?: SectionContent): Promise<SectionIndex> {
  const candidates: Candidate[] = []
  await inSlices(candidatesIn(content, directory), (candidate) => candidates.push(candidate))
  const matching = narrowing(candidates)

  const calendarOf = memoize(({ appointment, records }: Candidate): SectionContent => {
    // A copy, so that the series which the whole Calendar has expanded stays remembered.
    const entries = [...itemsOfType(content, 'cover'), { ...appointment }, ...records]
    return { ...content, entries: new Map(entries.map((entry) => [entry.id, entry])) }
  })

  return {
    find(query, count, now) {
      const words = queryWords(query)
      const matches = matching(words).filter(
        ({ date }) => !date || date.texts.some((text) => words.some((word) => holdsWord(text, word)))
      )
      const occurrenceOf = memoize((candidate: Candidate): Occurrence | undefined => {
        const { upcoming, past } = searchCalendar(calendarOf(candidate), query, now, directory)
        const found = [...upcoming, ...past]
        if (!candidate.date) return found.find(isGoingAhead) ?? found[0]
        return found.find(({ originalDate }) => originalDate === candidate.date?.originalDate)
      })
      const order = byNearness(wallClockAt(now, 'UTC').day)
      for (let asked = count; ; asked *= 2) {
        const occurrences = bestMatches(matches, words, asked, order).flatMap((each) => occurrenceOf(each) ?? [])
        const found = new Map(occurrences.map((occurrence) => [occurrence.key, { key: occurrence.key, occurrence }]))
        if (found.size >= count || asked >= matches.length) return [...found.values()].slice(0, count)
      }
    },
  }
}
