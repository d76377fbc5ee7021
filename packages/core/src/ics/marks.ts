import { deriveId } from '@tendfold/api'
import type { Timing } from '../calendar/records'

/** By field. They are stored with a record, and tell at the next import which fields the file has changed. */
export type Marks = Record<string, string>

/** Hashing is slow on a phone, so a short value stands for itself. */
const MAX_PLAIN_LENGTH = 240

/** A short text that differs whenever the value does. */
export function markOf(value: unknown): string {
  const text = JSON.stringify(value ?? null)
  return text.length > MAX_PLAIN_LENGTH ? deriveId('imported', text) : text
}

/** An all-day one is the same in every zone. */
export function timingText({ day, time, extraDays, endTime, timeZone }: Timing): string {
  return [day, time, extraDays, endTime, time && timeZone].join(' ')
}
