import type { Day } from '../../time'
import { change, type Details, type Edit, type Timing } from '../../items'
import { ownTimingOf, recordOf, timingCarried, type Occurrence } from '../occurrence'
import { hasDate } from '../../items/series'
import type { Series } from '../series'
import { differingDetails } from './draftChanges'
import { pairWithReplacements, type ReplacementDates } from '../replacementDates'
import { AS_PLANNED, needsRideEdit, rideEdit, scheduleEdit, visitNotesEdit } from './occurrenceEdits'

export const visitNotesOf = (occurrence: Occurrence): string => recordOf(occurrence, 'visitNotes')?.data.text ?? ''

const joinNotes = (ours: string, theirs = ''): string => (ours.includes(theirs) ? ours : `${ours}\n\n${theirs}`.trim())

/**
 * The details of a visit that moves onto another date of its series. What was typed for the moving visit alone wins,
 * except that if both dates have notes of their own, both are kept.
 */
export function combinedDetails(replacement: Occurrence, brought: Details): Details {
  const own = differingDetails(brought, replacement.part.details)
  const { notes } = differingDetails(replacement.details, replacement.part.details)
  return { ...replacement.details, ...own, ...(notes && { notes: joinNotes(notes, own.notes) }) }
}

/**
 * Moves a visit's driver, notes, questions and files to the date that replaces it. If that date already has a driver or
 * notes, it keeps them.
 */
export function moveRecords(from: Occurrence, to: Occurrence): Edit[] {
  return from.records.flatMap((record): Edit[] => {
    // A stranded record is home again when its series goes back to its former days.
    if (to.records.includes(record)) return []
    switch (record.type) {
      case 'question':
        return [change(record, { originalDate: to.originalDate })]
      case 'attachment':
        return [change(record, { occurrenceDate: to.originalDate })]
      case 'ride':
        return record.data.driver && to.ride.state !== 'taken'
          ? [rideEdit(to, record.data.driver), rideEdit(from, null)]
          : []
      case 'visitNotes':
        return record.data.text && !visitNotesOf(to)
          ? [visitNotesEdit(to, record.data.text), visitNotesEdit(from, '')]
          : []
      case 'scheduleChange':
        return [scheduleEdit(from, AS_PLANNED)]
    }
  })
}

function carryRideNeed(from: Occurrence, to: Occurrence): Edit[] {
  const needed = recordOf(from, 'ride')?.data.needed
  return needed === undefined || to.ride.state === 'taken' ? [] : [needsRideEdit(to, needed)]
}

function carrySchedule(from: Occurrence, to: Occurrence, moved = ownTimingOf(from)): Edit[] {
  const own = recordOf(from, 'scheduleChange')?.data
  const timing = moved && timingCarried(moved, from.originalDate, to.originalDate)
  return own ? [scheduleEdit(to, { status: own.status, timing, details: own.details })] : []
}

/**
 * Moves records from the dates that a series lost to the dates that it gained. When Tuesdays become Wednesdays, the
 * skip, driver and questions of March 9 go to March 10. A visit with notes has already taken place, so it stays on its
 * day. Dates in `handled` neither give nor receive records, because the caller has dealt with them.
 */
export function carryToNewDays(
  before: Series,
  after: Series,
  handled: Day[],
  replacements?: ReplacementDates,
  newTimings?: ReadonlyMap<Occurrence, Timing>
): Edit[] {
  const [former, parts] = [before.appointment.data.parts, after.appointment.data.parts]
  const lost = before.singles
    .map(({ originalDate }) => originalDate)
    .filter((day) => hasDate(former, day) && !hasDate(parts, day) && !handled.includes(day))
    .filter((day) => !visitNotesOf(before.occurrenceOrDropped(day)))
  return [...pairWithReplacements(lost, former, parts, replacements, handled)].flatMap(([day, replacement]) => {
    const [from, to] = [before.occurrenceOrDropped(day), after.occurrenceOrDropped(replacement)]
    return [...carryRideNeed(from, to), ...moveRecords(from, to), ...carrySchedule(from, to, newTimings?.get(from))]
  })
}
