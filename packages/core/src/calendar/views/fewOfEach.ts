import type { OccurrenceFilter } from '../expand'
import type { Direction } from '../rule'

/**
 * A filter for one walk away from `now`. It passes the nearest `count` occurrences of each appointment and refuses the
 * rest, which ends the walk through an endless series.
 */
export function fewOfEach(count: number, now: number, direction: Direction): OccurrenceFilter {
  const passed = new Map<string, number>()
  return ({ appointment, endAt }) => {
    // A walk starts a day early, and drops these itself.
    if (endAt > now !== (direction === 1)) return true
    const earlier = passed.get(appointment.id) ?? 0
    passed.set(appointment.id, earlier + 1)
    return earlier < count
  }
}
