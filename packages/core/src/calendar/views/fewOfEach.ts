import type { OccurrenceFilter } from '../expand'
import type { Direction } from '../../repeats'

/**
 * A filter that passes the `count` occurrences of each appointment nearest to `now`. It refuses the rest, which ends
 * the walk through an endless series. It keeps count, so make a new one for each walk.
 */
export function fewOfEach(count: number, now: number, direction: Direction): OccurrenceFilter {
  const passed = new Map<string, number>()
  return ({ appointment, endAt }) => {
    // `occurrencesFrom` starts a day early, and drops what is on the wrong side of `now`. Those must not be counted.
    if (endAt > now !== (direction === 1)) return true
    const earlier = passed.get(appointment.id) ?? 0
    passed.set(appointment.id, earlier + 1)
    return earlier < count
  }
}
