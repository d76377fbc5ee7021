import { change, type Edit, type Item, type Part, type SectionContent } from '../../items'
import { addDays } from '../../time'
import { isGoingAhead, nearest, occurrencesFrom } from '../agenda'
import type { Occurrence } from '../occurrence'
import { hasDate, singlePart, splitAt } from '../../items/series'
import { seriesOf, type Series } from '../series'
import { timingOn } from '../timing'
import { scheduleEdit } from './occurrenceEdits'
import { removedVisits, type RemovedVisits } from './removedVisits'
import { asOwnPart } from './reviseParts'

/** The first visit of a series that is not over, even if it is skipped. A series can be stopped no earlier than that. */
export function nextVisitOf(
  appointment: Item<'appointment'>,
  content: SectionContent,
  now: number
): Occurrence | undefined {
  const isListed = ({ status }: Occurrence): boolean => status !== 'dropped'
  return nearest(occurrencesFrom(content, now, 1, isListed, [seriesOf(content, appointment)]), 1, 1)[0]
}

/** The parts for the visits that start before this one. A moved visit counts by where it is now, not where it began. */
export function partsBefore({ timing, startAt }: Occurrence, series: Series): Part[] {
  const { parts } = series.appointment.data
  let kept = splitAt(parts, timing.day).before
  for (const date of new Set([timing.day, ...series.singles.map(({ originalDate }) => originalDate)])) {
    const visit = series.occurrenceOrDropped(date)
    const stays = visit.status !== 'dropped' && visit.startAt < startAt
    if (stays === hasDate(kept, date)) continue
    kept = stays
      ? [...kept, singlePart({ ...visit.part, timing: timingOn(visit.part, date) }, date)]
      : [...splitAt(kept, date).before, ...splitAt(kept, addDays(date, 1)).after]
  }
  return kept
}

/** The coming visits that `endSeriesBefore` would take off the calendar. */
export function visitsStoppedFrom(
  occurrence: Occurrence,
  content: SectionContent,
  now: number
): RemovedVisits | undefined {
  const before = seriesOf(content, occurrence.appointment)
  return removedVisits({ before, parts: partsBefore(occurrence, before) }, now)
}

/** Stops a series from this occurrence on. Stopped at its very first, it is left as one cancelled appointment. */
export function endSeriesBefore(occurrence: Occurrence, content: SectionContent): Edit[] {
  const { appointment } = occurrence
  const series = seriesOf(content, appointment)
  const earlier = partsBefore(occurrence, series)
  const [first = asOwnPart(occurrence, { details: {} }), ...rest] = earlier
  // A moved visit is still listed after the series loses its original date, so it has to be cancelled as well.
  const calledOff = new Set(
    series.singles
      .map(({ originalDate }) => series.occurrenceOrDropped(originalDate))
      .filter((visit) => visit.moved && isGoingAhead(visit) && !hasDate(earlier, visit.originalDate))
  )
  if (earlier.length === 0) calledOff.add(series.occurrenceOrDropped(occurrence.originalDate))
  return [
    change(appointment, { parts: [first, ...rest] }),
    ...[...calledOff].map((visit) => scheduleEdit(visit, { status: 'cancelled' })),
  ]
}
