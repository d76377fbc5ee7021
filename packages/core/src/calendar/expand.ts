import { itemsOfType, memoize, type Part, type SectionContent } from '../items'
import { addDays, compareDays, type Day } from '../time'
import type { Occurrence } from './occurrence'
import type { Direction } from '../repeats'
import { seriesOf, singlesOf, type Series, type Slot } from './series'

/**
 * Chooses occurrences by title, status, ride or notes, but never by date. Once it refuses a repeat that has no records
 * of its own, all further such repeats of that part are skipped. That is how a search through an endless series ends.
 */
export type OccurrenceFilter = (occurrence: Occurrence) => boolean

export interface Walk {
  from: Day
  /** The last starting day to take. Without it, a walk over an endless series must be stopped by its caller. */
  to?: Day
  direction: Direction
  filter?: OccurrenceFilter
  /** Walks only these series, which is quicker than building the others' occurrences for `filter` to refuse. */
  among?: readonly Series[]
}

interface Stream {
  slots: Iterator<Slot, void>
  head: Slot | void
  /** Its occurrences differ only in their date, so a filter that refuses one would refuse them all. */
  uniform: boolean
}

interface Layout {
  singles: Series['singles']
  repeating: { series: Series; part: Part }[]
}

const repeatsOf = (series: Series): Layout['repeating'] =>
  series.appointment.data.parts.filter((part) => part.repeat).map((part) => ({ series, part }))

const layoutOf = memoize((content: SectionContent): Layout => {
  const appointments = itemsOfType(content, 'appointment')
  return {
    singles: appointments.flatMap((appointment) => singlesOf(content, appointment)),
    repeating: appointments
      .filter(({ data }) => data.parts.some((part) => part.repeat))
      .flatMap((appointment) => repeatsOf(seriesOf(content, appointment))),
  }
})

const comesBefore = (first: Day, second: Day, direction: Direction): boolean =>
  direction === 1 ? first < second : first > second

function openStreams(content: SectionContent, { from, to, direction, among }: Walk): Stream[] {
  const open = (slots: Stream['slots'], uniform: boolean): Stream => ({ slots, head: slots.next().value, uniform })
  const { singles, repeating } = among
    ? { singles: among.flatMap((series) => series.singles), repeating: among.flatMap(repeatsOf) }
    : layoutOf(content)
  const inReach = singles
    .filter(({ day, lastDay }) => (direction === 1 ? lastDay >= from : day <= from))
    .filter(({ day }) => !to || !comesBefore(to, day, direction))
    .sort((first, second) => direction * compareDays(first.day, second.day))
  return [
    open(inReach.values(), false),
    ...repeating.map(({ series, part }) => {
      const start = direction === 1 ? addDays(from, -part.timing.extraDays) : from
      return open(series.plainRepeats(part, start, direction), true)
    }),
  ]
}

/**
 * The one place where appointments become occurrences. It gives them lazily, ordered by the day on which each starts
 * in its own zone. Going forward, those under way on `from` come first.
 */
export function* expand(content: SectionContent, walk: Walk): Generator<Occurrence, void> {
  const { to, direction, filter } = walk
  const streams = openStreams(content, walk)
  for (;;) {
    let day: Day | undefined
    for (const { head } of streams) if (head && (!day || comesBefore(head.day, day, direction))) day = head.day
    if (!day || (to && comesBefore(to, day, direction))) return
    for (const stream of streams) {
      while (stream.head && stream.head.day === day) {
        const { appointment, originalDate, series = seriesOf(content, appointment) } = stream.head
        const occurrence = series.occurrenceOn(originalDate)
        const isWanted = occurrence && (!filter || filter(occurrence))
        if (isWanted) yield occurrence
        stream.head = isWanted || !stream.uniform ? stream.slots.next().value : undefined
      }
    }
  }
}
