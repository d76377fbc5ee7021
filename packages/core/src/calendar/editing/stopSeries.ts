import { change, type Edit, type Part, type SectionContent } from '../../items'
import { addDays } from '../../time'
import { isGoingAhead } from '../agenda'
import type { Occurrence } from '../occurrence'
import { hasDate, singlePart, splitAt } from '../../items/series'
import { seriesOf, type Series } from '../series'
import { timingOn } from '../timing'
import { scheduleEdit } from './occurrenceEdits'
import { asOwnPart } from './reviseParts'

/** The parts for the visits that start before this one. A moved visit counts by where it is now, not where it began. */
function partsBefore({ timing, startAt }: Occurrence, series: Series): Part[] {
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
