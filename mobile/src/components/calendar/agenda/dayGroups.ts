import { daysCovered, type Occurrence } from '@tendfold/core/calendar'
import type { Day } from '@tendfold/core/time'
import type { ListGroup } from '../../layout'
import { describeDay, type Viewpoint } from '../when'

/** One group for each of the relative's days, in the order given. */
export function dayGroups(occurrences: readonly Occurrence[], viewpoint: Viewpoint): ListGroup<Occurrence>[] {
  const days = new Map<Day, Occurrence[]>()
  for (const occurrence of occurrences) {
    const { firstDay } = daysCovered(occurrence, viewpoint.relativeZone)
    const rows = days.get(firstDay) ?? []
    rows.push(occurrence)
    days.set(firstDay, rows)
  }
  return [...days].map(([day, rows]) => ({ key: day, heading: describeDay(day, viewpoint), rows }))
}
