import {
  visitRecordId,
  conflictCopiesOf,
  type Details,
  type Driver,
  type Item,
  type OccurrenceStatus,
  type Part,
  type Timing,
  type ItemType,
  type SectionContent,
} from '../items'
import { addDays, isTimeZone, wallClockAt, type Day } from '../time'
import { hasDate, ruleOf } from '../items/series'
import { instantsOf } from './timing'

export type OccurrenceRecord = Item<'scheduleChange' | 'ride' | 'visitNotes' | 'question' | 'attachment'>

/** One visit: a one-off appointment, or one date of a series. The object lasts until its appointment is edited. */
export interface Occurrence {
  /** Unique, and unchanged by a move: a key for lists. */
  key: string
  appointment: Item<'appointment'>
  /**
   * The date that its series gave it: still March 2 after a move to March 4. Routes and records identify it by this
   * date and the appointment's id. For the day to show, see `daysSpanned`.
   */
  originalDate: Day
  /** The part of the series that it comes from, with its repeat. */
  part: Part
  /** The series' details, with this occurrence's own laid over them. */
  details: Details
  /** As it was entered. Its zone is always one that this device knows, and for an all-day one the relative's. */
  timing: Timing
  allDay: boolean
  /** Milliseconds since 1970. An all-day one runs from midnight to midnight in its zone. */
  startAt: number
  /** When it becomes past. With no `timing.endTime`, a timed one is taken to last an hour: do not show that. */
  endAt: number
  /**
   * `dropped` is never stored. It means that the series no longer has this date, which stays listed because it was
   * moved or has notes, questions or files.
   */
  status: OccurrenceStatus | 'dropped'
  /** It was given a day or time of its own, apart from its series. */
  moved: boolean
  ride: { state: 'none' | 'needed' } | { state: 'taken'; driver: Driver }
  /** The child records that belong to it: see `recordOf`. */
  records: readonly OccurrenceRecord[]
  /** The appointment, or one of `records`, is not on the server yet. */
  pending: boolean
  /** `rule`: its repeat is unusable, so only its first day shows. `zone`: unknown here, so the relative's is used. */
  problem: 'rule' | 'zone' | null
}

export const originalDateOf = (record: OccurrenceRecord): Day | undefined =>
  record.type === 'attachment' ? record.data.occurrenceDate : record.data.originalDate

/** An occurrence's one record of a type, if anyone has written it. */
export function recordOf<Type extends 'scheduleChange' | 'ride' | 'visitNotes'>(
  { records }: Pick<Occurrence, 'records'>,
  type: Type
): Item<Type> | undefined {
  return records.find((record) => record.type === type) as Item<Type> | undefined
}

/**
 * A visit's own timing once its series has new days. Say Tuesdays become Wednesdays. If March 9 only had a later hour,
 * it becomes March 10 at that hour. If it had been moved to Friday, March 12, it stays there.
 */
export function timingCarried(timing: Timing, formerDate: Day, date: Day): Timing {
  return timing.day === formerDate && date !== formerDate ? { ...timing, day: date } : timing
}

/** Undefined unless the visit was given a day or time apart from its series. */
export function ownTimingOf(visit: Pick<Occurrence, 'originalDate' | 'records'>): Timing | undefined {
  const own = recordOf(visit, 'scheduleChange')?.data
  return own?.timing && timingCarried(own.timing, own.timedFor ?? own.originalDate, visit.originalDate)
}

export function buildOccurrence(
  source: Pick<Occurrence, 'appointment' | 'originalDate' | 'part' | 'records'> & { dropped?: boolean },
  relativeZone: string | undefined
): Occurrence {
  const { appointment, originalDate, part, records, dropped } = source
  const change = recordOf(source, 'scheduleChange')?.data
  const { driver, needed } = recordOf(source, 'ride')?.data ?? {}
  const rule = ruleOf(part)
  const entered = ownTimingOf(source) ?? (rule || dropped ? { ...part.timing, day: originalDate } : part.timing)
  const ownZone = isTimeZone(entered.timeZone) ? entered.timeZone : undefined
  // A whole day is the relative's day, wherever they lived when it was entered.
  const timeZone = (entered.time ? (ownZone ?? relativeZone) : (relativeZone ?? ownZone)) ?? 'UTC'
  const timing = timeZone === entered.timeZone ? entered : { ...entered, timeZone }
  const written = change?.details ? { ...part.details, ...change.details } : part.details
  const details = needed === undefined ? written : { ...written, needsRide: needed }
  const zoneProblem = entered.time && !ownZone ? 'zone' : null
  const { startAt, endAt } = instantsOf(timing)
  return {
    key: occurrenceKey(appointment.id, originalDate),
    appointment,
    originalDate,
    part,
    details,
    timing,
    allDay: !timing.time,
    startAt,
    endAt,
    status: dropped ? 'dropped' : (change?.status ?? 'scheduled'),
    moved: change?.timing !== undefined,
    ride: driver ? { state: 'taken', driver } : { state: details.needsRide ? 'needed' : 'none' },
    records,
    pending: appointment.pending || records.some((record) => record.pending),
    problem: part.repeat && !rule ? 'rule' : zoneProblem,
  }
}

/** The same occurrence, rebuilt with other records. Pass none to see it as its series planned it. */
export function occurrenceWith(occurrence: Occurrence, records: readonly OccurrenceRecord[]): Occurrence {
  const source = { ...occurrence, records, dropped: occurrence.status === 'dropped' }
  return buildOccurrence(source, occurrence.timing.timeZone)
}

export function isInSeries({ appointment }: Occurrence): boolean {
  const { parts } = appointment.data
  return parts.length > 1 || parts[0].repeat !== undefined
}

/** False once its series has lost its original date, so that a moved visit has nowhere to be moved back to. */
export function hasUsualTime({ appointment, originalDate }: Occurrence): boolean {
  return hasDate(appointment.data.parts, originalDate)
}

export function occurrenceKey(appointmentId: string, originalDate: Day): string {
  return `${appointmentId}/${originalDate}`
}

/**
 * The id for an occurrence's ride, notes or schedule record. Two phones that are offline derive the same one, and the
 * salt stops the server from working out the date from it.
 */
export function occurrenceId(purpose: string, { appointment, originalDate }: Occurrence): string {
  return visitRecordId(purpose, appointment, originalDate)
}

/** The days under which someone in this zone would list it. An all-day one has the same days everywhere. */
export function daysSpanned(occurrence: Occurrence, timeZone: string): { firstDay: Day; lastDay: Day } {
  const { allDay, timing, startAt, endAt } = occurrence
  if (allDay) return { firstDay: timing.day, lastDay: addDays(timing.day, timing.extraDays) }
  const firstDay = wallClockAt(startAt, timeZone).day
  // One that ends at midnight does not reach into the next day.
  return { firstDay, lastDay: timing.endTime && endAt > startAt ? wallClockAt(endAt - 1, timeZone).day : firstDay }
}

/** Whether the appointment, or anything recorded for this date, has a conflict copy that the family has yet to settle. */
export function hasUnsettledCopy(content: SectionContent, { appointment, records }: Occurrence): boolean {
  return [appointment, ...records].some((item) => conflictCopiesOf<ItemType>(content, item).length > 0)
}
