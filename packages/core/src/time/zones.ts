import { tzOffset } from '@date-fns/tz/tzOffset'
import { DAY_MS, MINUTE_MS, fromWallMs, toWallMs, type Day, type Time, type WallClock } from './days'

const checkedZones = new Map<string, boolean>()
/**
 * A cache of each zone's offset at midnight UTC, by day. Looking one up goes through Intl, which is slow on a phone.
 */
const midnightOffsets = new Map<string, Map<number, number>>()

function lookUpOffset(instant: number, zone: string): number {
  return Math.round(tzOffset(zone, new Date(instant)) * MINUTE_MS)
}

function midnightOffset(utcDay: number, zone: string): number {
  let offsets = midnightOffsets.get(zone)
  if (!offsets) midnightOffsets.set(zone, (offsets = new Map<number, number>()))
  let offset = offsets.get(utcDay)
  if (offset === undefined) offsets.set(utcDay, (offset = lookUpOffset(utcDay * DAY_MS, zone)))
  return offset
}

function offsetAt(instant: number, zone: string): number {
  const utcDay = Math.floor(instant / DAY_MS)
  const offset = midnightOffset(utcDay, zone)
  return offset === midnightOffset(utcDay + 1, zone) ? offset : lookUpOffset(instant, zone)
}

function checkZone(timeZone: string): boolean {
  try {
    // `tzOffset` alone would take any text that has something like "+05" in it.
    new Intl.DateTimeFormat('en-US', { timeZone })
    return /^[a-z]/i.test(timeZone) && Number.isFinite(lookUpOffset(0, timeZone))
  } catch {
    return false
  }
}

/** Whether this is an IANA name that this device knows. */
export function isTimeZone(name: string): boolean {
  let known = checkedZones.get(name)
  if (known === undefined) checkedZones.set(name, (known = checkZone(name)))
  return known
}

/** What clocks in the zone show at an instant (milliseconds since 1970). The zone must pass `isTimeZone`. */
export function wallClockAt(instant: number, zone: string): WallClock {
  return fromWallMs(instant + offsetAt(instant, zone))
}

/**
 * When clocks in the zone show this day and time. A time that a clock change skips moves forward (2:30 becomes 3:30),
 * and one that happens twice is the first. The zone must pass `isTimeZone`.
 */
export function instantOf(day: Day, time: Time, zone: string): number {
  const wallMs = toWallMs({ day, time })
  const before = offsetAt(wallMs - DAY_MS, zone)
  if (offsetAt(wallMs - before, zone) === before) return wallMs - before
  const after = offsetAt(wallMs + DAY_MS, zone)
  return wallMs - (offsetAt(wallMs - after, zone) === after ? after : before)
}
