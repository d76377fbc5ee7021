import { deriveId } from '@tendfold/api'
import type { Part, Timing } from '../calendar/records'
import { minutesOf } from '../calendar/timing'
import { instantOf } from '../time'

/** By field. They are stored with a record, and tell at the next import which fields the file has changed. */
export type Marks = Record<string, string>

/** Hashing is slow on a phone, so a short value stands for itself. */
const MAX_PLAIN_LENGTH = 240

/** A short text that differs whenever the value does. */
export function markOf(value: unknown): string {
  const text = JSON.stringify(value ?? null)
  return text.length > MAX_PLAIN_LENGTH ? deriveId('imported', text) : text
}

/** The same on every clock, since a file's world time is kept in the relative's zone, which may change. */
export function timingText(timing: Timing): string {
  const { day, time, extraDays, timeZone } = timing
  return (time ? [instantOf(day, time, timeZone), minutesOf(timing)] : [day, extraDays]).join(' ')
}

/** The later dates of a repeat do depend on its zone. */
export function partTimingText({ timing, repeat }: Part): string {
  return repeat && timing.time ? `${timingText(timing)} ${timing.timeZone}` : timingText(timing)
}
