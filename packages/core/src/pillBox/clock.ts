import {
  change,
  TIMES_OF_DAY,
  doseDayOf,
  itemsOfType,
  type TimeOfDay,
  type Edit,
  type Item,
  type SectionContent,
} from '../items'
import { addDays, EARLIEST_DAY, toWallMs, type Day, type Time, type WallClock } from '../time'
import type { Vault } from '../vault'

export type ClockTimes = Record<TimeOfDay, Time>

/** A section has two only if two phones each made the first one under a different key. All phones pick the same. */
export function doseClockOf(content: SectionContent): Item<'doseClock'> | undefined {
  return [...itemsOfType(content, 'doseClock')].sort((first, second) => (first.id < second.id ? -1 : 1))[0]
}

export function timesOn(clock: Item<'doseClock'> | undefined): ClockTimes {
  const { morning = '08:00', noon = '12:00', evening = '18:00', bedtime = '21:00' } = clock?.data ?? {}
  return { morning, noon, evening, bedtime }
}

export const clockTimesOf = (content: SectionContent): ClockTimes => timesOn(doseClockOf(content))

/** When a time comes in a day of doses. Monday's 12:30 AM is on Tuesday's date. */
export function momentIn(doseDay: Day, time: Time): WallClock {
  return { day: doseDayOf({ day: doseDay, time }) === doseDay ? doseDay : addDays(doseDay, 1), time }
}

/** The first time of day that is no later than the one before it, as when AM is picked for PM. */
export function firstOutOfOrder(times: ClockTimes): TimeOfDay | undefined {
  const places = TIMES_OF_DAY.map((name) => toWallMs(momentIn(EARLIEST_DAY, times[name])))
  return TIMES_OF_DAY[places.findIndex((place, index) => place <= (places[index - 1] ?? -Infinity))]
}

/** Saves only the times that differ from what the user saw in `seen`, so that someone else's change to another stands. */
export async function clockEdit(
  vault: Vault,
  sectionId: string,
  seen: SectionContent,
  times: ClockTimes
): Promise<Edit> {
  const before = clockTimesOf(seen)
  const changed = TIMES_OF_DAY.filter((name) => times[name] !== before[name])
  const data = Object.fromEntries(changed.map((name) => [name, times[name]]))
  const stored = doseClockOf(seen)
  if (stored) return change(stored, data)
  const [agreed] = (await vault.agreedIds(sectionId, ['doseClock'])).values()
  return { op: 'put', id: agreed?.id ?? vault.newId(), type: 'doseClock', data }
}
