import { z } from 'zod'

/** A calendar date, `YYYY-MM-DD`. It belongs to no time zone, and sorts as text. */
export type Day = string
/** A reading of a 24-hour clock, `HH:mm`. It sorts as text. */
export type Time = string

/** What a calendar and a clock on the wall show. */
export interface WallClock {
  day: Day
  time: Time
}

export const MINUTE_MS = 60_000
export const DAY_MS = 86_400_000

export const daySchema = z.iso.date()
export const timeSchema = z.iso.time({ precision: -1 })

export const EARLIEST_DAY = '1900-01-01'
export const LATEST_DAY = '2999-12-31'

/** A day on which something can be planned. */
export const calendarDaySchema = daySchema.refine((day) => day >= EARLIEST_DAY && day <= LATEST_DAY)
export const isCalendarDay = (text: string): boolean => calendarDaySchema.safeParse(text).success

export function isDay(text: string): boolean {
  return daySchema.safeParse(text).success
}

export function isTime(text: string): boolean {
  return timeSchema.safeParse(text).success
}

/** Counts a wall clock in milliseconds as if clocks never changed. The result is not an instant. */
export function toWallMs({ day, time }: WallClock): number {
  return Date.parse(`${day}T${time}:00Z`)
}

export function fromWallMs(wallMs: number): WallClock {
  const text = new Date(wallMs).toISOString()
  return { day: text.slice(0, 10), time: text.slice(11, 16) }
}

export function addDays(day: Day, count: number): Day {
  return count === 0 ? day : fromWallMs(Date.parse(day) + count * DAY_MS).day
}

/** Negative when `to` comes first. */
export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS
}

/** Earliest first. */
export function compareDays(first: Day, second: Day): number {
  return first === second ? 0 : first < second ? -1 : 1
}

/** Adds minutes, ignoring any change to or from summer time: 1:30 plus 60 is always 2:30. */
export function addMinutes(wall: WallClock, count: number): WallClock {
  return fromWallMs(toWallMs(wall) + count * MINUTE_MS)
}

/** Ignores any change to or from summer time. Negative when `to` comes first. */
export function minutesBetween(from: WallClock, to: WallClock): number {
  return (toWallMs(to) - toWallMs(from)) / MINUTE_MS
}

/** 0 is Sunday and 6 is Saturday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay()
}

/** The first day of a day's week. `firstWeekday` counts as `weekdayOf` does. */
export function weekStart(day: Day, firstWeekday: number): Day {
  return addDays(day, -((weekdayOf(day) - firstWeekday + 7) % 7))
}

/** Whole years, as an age is counted. A year from February 29 is complete on March 1. */
export function yearsBetween(from: Day, to: Day): number {
  const years = Number(to.slice(0, 4)) - Number(from.slice(0, 4))
  return to.slice(5) < from.slice(5) ? years - 1 : years
}
