import { deriveId } from '@tendfold/api'
import { instantOf } from '../../time'
import { minutesOf, type AppointmentData, type Part, type Timing } from './appointment'

/**
 * A fingerprint of each field as a calendar file last gave it. They are stored with the record, so that the next import
 * can tell the fields that the file changed from those that the family changed.
 */
export type Fingerprints = Record<string, string>

/** Hashing is slow on a phone, so a value up to this length is its own fingerprint. */
const MAX_PLAIN_LENGTH = 240

/** A short text that differs whenever the value does. */
export function fingerprintOf(value: unknown): string {
  const text = JSON.stringify(value ?? null)
  return text.length > MAX_PLAIN_LENGTH ? deriveId('imported', text) : text
}

/**
 * A timing as text to compare. It names the instant and not the time zone, because a file's UTC time is stored in the
 * relative's time zone, which may have changed since the last import.
 */
export function timingText(timing: Timing): string {
  const { day, time, extraDays, timeZone } = timing
  return (time ? [instantOf(day, time, timeZone), minutesOf(timing)] : [day, extraDays]).join(' ')
}

/** For a repeat the time zone counts too, since it decides when the later visits fall once clocks change. */
function partTimingText({ timing, repeat }: Part): string {
  return repeat && timing.time ? `${timingText(timing)} ${timing.timeZone}` : timingText(timing)
}

/** The details that a calendar file gives. */
export const TEXT_FIELDS = ['title', 'location', 'notes'] as const

/** The fingerprints of what a file says about an appointment, each with the group in which that field merges. */
export const GROUP_OF_FINGERPRINT = {
  timing: 'timing',
  rule: 'repeat',
  ending: 'repeat',
  ...Object.fromEntries(TEXT_FIELDS.map((field) => [field, field])),
}

export function fingerprintsOfParts(parts: readonly Part[]): Fingerprints {
  const repeats = parts.flatMap(({ repeat, timing }) => (repeat ? { ...repeat, from: timing.day } : []))
  const fingerprints: Fingerprints = {
    timing: fingerprintOf(parts.map(partTimingText)),
    // From another start, the same rule picks other days.
    rule: fingerprintOf(repeats.map(({ rule, from }) => `${rule} ${from}`)),
    ending: fingerprintOf(repeats.map(({ ending }) => (ending?.type === 'count' ? ending.count : ending?.day))),
    own: fingerprintOf(parts.map(({ details }) => [details.reminderMinutes, details.contactId, details.needsRide])),
  }
  for (const field of TEXT_FIELDS)
    fingerprints[field] = fingerprintOf([...new Set(parts.map(({ details }) => details[field]))])
  return fingerprints
}

export function isOlder(file: Fingerprints, stored: Fingerprints = {}): boolean {
  const gaps = ['sequence', 'stamp', 'topSequence'].map((name) => Number(file[name]) - Number(stored[name]))
  return (gaps.find(Boolean) ?? 0) < 0
}

/** When two phones import one file before they sync, the version that loses holds nobody's work. */
export function isRepeatedImport(data: AppointmentData, kept: AppointmentData): boolean {
  const isUntouched = Object.entries(fingerprintsOfParts(data.parts)).every(
    ([field, fingerprint]) => data.imported?.[field] === fingerprint
  )
  const isSameFile = Object.keys(GROUP_OF_FINGERPRINT).every(
    (field) => data.imported?.[field] === kept.imported?.[field]
  )
  return isUntouched && (isSameFile || isOlder(data.imported ?? {}, kept.imported))
}
