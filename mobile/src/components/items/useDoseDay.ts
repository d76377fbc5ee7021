import { doseDayOf } from '@tendfold/core/items'
import { wallClockAt, type Day } from '@tendfold/core/time'
import { useFromClock } from '../../hooks/useNow'

/** The day of doses that is running where the relative lives. */
export function useDoseDay(timeZone: string): Day {
  return useFromClock((now) => doseDayOf(wallClockAt(now, timeZone)))
}
