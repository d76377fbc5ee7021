import { daysSpanned, type Occurrence } from '@tendfold/core/calendar'
import { groupBy } from '@tendfold/core/items'
import type { Day } from '@tendfold/core/time'
import type { ListGroup } from '../../layout'
import { describeDay, todayOf, type Viewpoint } from '../when'

/** An occurrence under one of the days that it covers. */
export interface AgendaRow {
  occurrence: Occurrence
  day: Day
}

/**
 * The day to list an occurrence under: its first day on the relative's clock, or today for a stay that is under way.
 */
function listedDay(occurrence: Occurrence, viewpoint: Viewpoint): Day {
  const { firstDay, lastDay } = daysSpanned(occurrence, viewpoint.relativeZone)
  if (firstDay === lastDay || occurrence.endAt <= viewpoint.now) return firstDay
  const today = todayOf(viewpoint)
  return today < firstDay ? firstDay : today < lastDay ? today : lastDay
}

export function dayGroup(day: Day, occurrences: readonly Occurrence[], viewpoint: Viewpoint): ListGroup<AgendaRow> {
  return {
    key: day,
    heading: describeDay(day, viewpoint),
    rows: occurrences.map((occurrence) => ({ occurrence, day })),
  }
}

/** One group for each of the relative's days, in the order given. */
export function dayGroups(occurrences: readonly Occurrence[], viewpoint: Viewpoint): ListGroup<AgendaRow>[] {
  const days = groupBy(occurrences, (occurrence) => listedDay(occurrence, viewpoint))
  return [...days].map(([day, ofDay]) => dayGroup(day, ofDay, viewpoint))
}
