import type { Day } from '../../time'
import { change, type Details, type Edit } from '../../items'
import { recordOf, type Occurrence } from '../occurrence'
import { hasDate } from '../../items/series'
import type { Series } from '../series'
import { differingDetails } from './draftChanges'
import { sameWeekAs, type ReplacementDates } from './replacementDates'
import { AS_PLANNED, needsRideEdit, rideEdit, scheduleEdit, visitNotesEdit } from './occurrenceEdits'

export const visitNotesOf = (occurrence: Occurrence): string => recordOf(occurrence, 'visitNotes')?.data.text ?? ''

export const joinNotes = (ours: string, theirs = ''): string =>
  ours.includes(theirs) ? ours : `${ours}\n\n${theirs}`.trim()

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

function carrySchedule(from: Occurrence, to: Occurrence): Edit[] {
  const own = recordOf(from, 'scheduleChange')?.data
  if (!own) return []
  // Say Tuesdays become Wednesdays. If March 9 only had a later hour, it becomes March 10 at that hour. If it had been
  // moved to Friday, March 12, it stays there.
  const timing = own.timing?.day === from.originalDate ? { ...own.timing, day: to.originalDate } : own.timing
  return [scheduleEdit(to, { status: own.status, timing, details: own.details })]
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
  replacementsFor: ReplacementDates = sameWeekAs
): Edit[] {
  const was = (day: Day): boolean => hasDate(before.appointment.data.parts, day)
  const is = (day: Day): boolean => hasDate(after.appointment.data.parts, day)
  const taken = new Set(handled)
  const lost = before.singles
    .map(({ originalDate }) => originalDate)
    .filter((day) => was(day) && !is(day) && !taken.has(day))
  return lost.sort().flatMap((day) => {
    const from = before.occurrenceOn(day)
    const replacement = replacementsFor(day).find((each) => is(each) && !was(each) && !taken.has(each))
    const to = replacement && after.occurrenceOn(replacement)
    if (!from || !to || visitNotesOf(from)) return []
    taken.add(to.originalDate)
    return [...carryRideNeed(from, to), ...moveRecords(from, to), ...carrySchedule(from, to)]
  })
}

/**
 * A visit that was moved by itself stores its own time zone. When an edit takes the series from New York to Chicago,
 * this takes the visits that were moved in New York time to Chicago too, at the same hour.
 */
export function carryToNewZone(
  series: Series,
  edited: Occurrence,
  timeZone: string,
  affectsEarlier: boolean,
  handled: Day[]
): Edit[] {
  if (timeZone === edited.timing.timeZone) return []
  return series.singles.flatMap(({ originalDate }) => {
    if (handled.includes(originalDate) || (originalDate < edited.originalDate && !affectsEarlier)) return []
    const visit = series.occurrenceOrDropped(originalDate)
    const goesAlong = visit.moved && visit.status !== 'dropped' && visit.timing.timeZone === edited.timing.timeZone
    return goesAlong ? scheduleEdit(visit, { timing: { ...visit.timing, timeZone } }) : []
  })
}
