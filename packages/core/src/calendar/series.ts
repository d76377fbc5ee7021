import { groupBy, itemsOfType, memoize, type Item, type Part, type SectionContent } from '../items'
import { addDays, isTimeZone, type Day } from '../time'
import {
  buildOccurrence,
  originalDateOf,
  ownTimingOf,
  recordOf,
  type Occurrence,
  type OccurrenceRecord,
} from './occurrence'
import { firstDates, givesDate, hasDate, ruleOf, soleDateOf, withEnding } from '../items/series'
import type { Direction } from '../repeats'
import { placeRecords, type PlacedRecords } from './strandedRecords'

/** The day on which an occurrence starts. It is cheap to know, whereas building the occurrence needs time zone work. */
export interface Slot {
  appointment: Item<'appointment'>
  /** Absent while nothing has needed it: see `singlesOf`. */
  series?: Series
  originalDate: Day
  day: Day
}

const RECORD_TYPES = ['scheduleChange', 'ride', 'visitNotes', 'question', 'attachment'] as const
const NO_RECORDS: readonly OccurrenceRecord[] = []

/**
 * Whether a record keeps its date listed after the series loses that date. Notes, questions, files and a move do. A
 * skip or a driver does not, since neither means anything without the visit.
 */
function outlivesItsDate({ type, data }: OccurrenceRecord): boolean {
  if (type === 'scheduleChange') return !!data.details?.notes || (data.status === 'scheduled' && !!data.timing)
  if (type === 'visitNotes') return data.text !== ''
  return (type === 'question' || type === 'attachment') && !data.removed
}

/**
 * Whether a visit is still booked although its series lacks its original date. One that was moved has a time of its own,
 * so new days for the series do not call it off. Only stopping the series before both its dates does.
 */
function staysBooked(parts: readonly Part[], records: readonly OccurrenceRecord[]): boolean {
  const own = recordOf({ records }, 'scheduleChange')?.data
  if (!own?.timing || own.status !== 'scheduled' || !parts.some((part) => ruleOf(part))) return false
  return firstDates(parts, 1, own.timing.day).length > 0 || !hasDate(withEnding(parts, undefined), own.originalDate)
}

/** An appointment together with its children. It builds each occurrence once, when first asked. */
export class Series {
  /**
   * The dates that are not plain repeats: one-offs, and dates with a record of their own. Some may have left the
   * series, so ask `occurrenceOn` whether one is still listed.
   */
  readonly singles: (Slot & { lastDay: Day })[] = []
  private readonly placed: PlacedRecords
  private readonly built = new Map<Day, Occurrence>()

  constructor(
    readonly appointment: Item<'appointment'>,
    readonly records: readonly OccurrenceRecord[],
    readonly relativeZone: string | undefined
  ) {
    const { parts } = appointment.data
    this.placed = placeRecords(parts, records)
    const oneOffDates = new Set(parts.filter((part) => !ruleOf(part)).map(soleDateOf))
    const lengthsDiffer = parts.some(({ timing }) => timing.extraDays !== parts[0].timing.extraDays)
    for (const originalDate of new Set([...oneOffDates, ...this.placed.byDate.keys()])) {
      // Finding a date's part runs the repeat rules, which is slow over years of history. If all parts last as many
      // days and the date is no one-off, any part gives the same first and last day.
      const ownPart = lengthsDiffer || oneOffDates.has(originalDate) ? this.partOn(originalDate) : parts[0]
      const part = ownPart ?? this.partNearest(originalDate)
      const isOneOff = ownPart && oneOffDates.has(originalDate) && !ruleOf(ownPart)
      const moved = ownTimingOf({ originalDate, records: this.recordsOn(originalDate) })
      const day = moved?.day ?? (isOneOff ? part.timing.day : originalDate)
      const lastDay = addDays(day, (moved ?? part.timing).extraDays)
      this.singles.push({ appointment, series: this, originalDate, day, lastDay })
    }
  }

  /** The same date, unless it is no longer listed and what was arranged for it now belongs to another. */
  presentDateOf(originalDate: Day): Day {
    const standIn = this.placed.standIns.get(originalDate)
    return standIn && !this.occurrenceOn(originalDate) ? standIn : originalDate
  }

  occurrenceOn(originalDate: Day): Occurrence | undefined {
    const occurrence = this.occurrenceOrDropped(originalDate)
    return occurrence.status !== 'dropped' || occurrence.records.some(outlivesItsDate) ? occurrence : undefined
  }

  /** Like `occurrenceOn`, but always gives an occurrence: a date that the series lacks has the status `dropped`. */
  occurrenceOrDropped(originalDate: Day): Occurrence {
    const known = this.built.get(originalDate)
    if (known) return known
    const ownPart = this.partOn(originalDate)
    const part = ownPart ?? this.partNearest(originalDate)
    const source = { appointment: this.appointment, originalDate, part, records: this.recordsOn(originalDate) }
    const dropped = !ownPart && !staysBooked(this.appointment.data.parts, source.records)
    const occurrence = buildOccurrence({ ...source, dropped }, this.relativeZone)
    this.built.set(originalDate, occurrence)
    return occurrence
  }

  /** The occurrences of a part that differ in nothing but their date. */
  *plainRepeats(part: Part, from: Day, direction: Direction): Generator<Slot, void> {
    for (const day of ruleOf(part)?.walk(from, direction) ?? []) {
      if (this.placed.byDate.has(day) || this.partOn(day, part)) continue
      yield { appointment: this.appointment, series: this, originalDate: day, day }
    }
  }

  private recordsOn(originalDate: Day): readonly OccurrenceRecord[] {
    return this.placed.byDate.get(originalDate) ?? NO_RECORDS
  }

  /** The part from which a dropped date takes its title and time: the last one that starts on or before that date. */
  private partNearest(originalDate: Day): Part {
    const { parts } = this.appointment.data
    return parts.filter((part) => part.timing.day <= originalDate).pop() ?? parts[0]
  }

  /** The last part that gives this date, of all parts or of those that come after one. */
  private partOn(originalDate: Day, after?: Part): Part | undefined {
    const { parts } = this.appointment.data
    for (let index = parts.length - 1; index >= 0; index--) {
      const part = parts[index]
      if (!part || part === after) break
      if (givesDate(part, originalDate)) return part
    }
    return undefined
  }
}

export const recordsByAppointment = memoize((content: SectionContent) =>
  groupBy(
    RECORD_TYPES.flatMap((type) => itemsOfType(content, type)),
    (record) => record.parentId
  )
)

export const relativeZoneOf = memoize((content: SectionContent): string | undefined => {
  const zone = itemsOfType(content, 'cover')[0]?.data.timeZone
  return zone && isTimeZone(zone) ? zone : undefined
})

const latestSeries = new WeakMap<Item<'appointment'>, Series>()

/** Gives the same `Series` until the appointment or one of its records changes, so that an edit rebuilds no other. */
export function seriesOf(content: SectionContent, appointment: Item<'appointment'>): Series {
  const records = recordsByAppointment(content).get(appointment.id) ?? NO_RECORDS
  const relativeZone = relativeZoneOf(content)
  const known = latestSeries.get(appointment)
  if (
    known &&
    known.relativeZone === relativeZone &&
    known.records.length === records.length &&
    known.records.every((record, index) => record === records[index])
  ) {
    return known
  }
  const series = new Series(appointment, records, relativeZone)
  latestSeries.set(appointment, series)
  return series
}

/**
 * The same as `seriesOf(…).singles`, but builds no `Series` for an unmoved one-off. Those make up most of a history.
 */
export function singlesOf(content: SectionContent, appointment: Item<'appointment'>): Series['singles'] {
  const { parts } = appointment.data
  const { repeat, timing } = parts[0]
  const originalDate = soleDateOf(parts[0])
  const hasOtherDays = recordsByAppointment(content)
    .get(appointment.id)
    ?.some((record) => record.type === 'scheduleChange' || (originalDateOf(record) ?? originalDate) !== originalDate)
  if (repeat || parts.length > 1 || hasOtherDays) return seriesOf(content, appointment).singles
  return [{ appointment, originalDate, day: timing.day, lastDay: addDays(timing.day, timing.extraDays) }]
}
