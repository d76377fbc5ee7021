import type { Day } from '../../time'
import { change, type Details, type Edit } from '../../items'
import { recordOf, type Occurrence } from '../occurrence'
import { hasDate } from '../parts'
import type { Series } from '../series'
import { detailsBeyond } from './draftChanges'
import { sameWeekAs, type Heirs } from './heirs'
import { AS_PLANNED, needsRideEdit, rideEdit, scheduleEdit, visitNotesEdit } from './occurrenceEdits'

export const writtenNotes = (occurrence: Occurrence): string => recordOf(occurrence, 'visitNotes')?.data.text ?? ''

export const joinNotes = (ours: string, theirs = ''): string =>
  ours.includes(theirs) ? ours : `${ours}\n\n${theirs}`.trim()

/** The details of a visit that takes over another's date, with what was typed for that date alone. */
export function detailsOnto(heir: Occurrence, brought: Details): Details {
  const own = detailsBeyond(brought, heir.part.details)
  const { notes } = detailsBeyond(heir.details, heir.part.details)
  return { ...heir.details, ...own, ...(notes && { notes: joinNotes(notes, own.notes) }) }
}

/** Hands a visit's driver, notes, questions and files to the date that replaces it, and overwrites nothing there. */
export function handOver(from: Occurrence, to: Occurrence): Edit[] {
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
        return record.data.text && !writtenNotes(to)
          ? [visitNotesEdit(to, record.data.text), visitNotesEdit(from, '')]
          : []
      case 'scheduleChange':
        return [scheduleEdit(from, AS_PLANNED)]
    }
  })
}

function carryNeed(from: Occurrence, to: Occurrence): Edit[] {
  const needed = recordOf(from, 'ride')?.data.needed
  return needed === undefined || to.ride.state === 'taken' ? [] : [needsRideEdit(to, needed)]
}

function carrySchedule(from: Occurrence, to: Occurrence): Edit[] {
  const own = recordOf(from, 'scheduleChange')?.data
  if (!own) return []
  // One that only had another time goes to the new day; one that was moved to a day of its own stays there.
  const timing = own.timing?.day === from.originalDate ? { ...own.timing, day: to.originalDate } : own.timing
  return [scheduleEdit(to, { status: own.status, timing, details: own.details })]
}

/**
 * When Tuesdays become Wednesdays, a skipped week stays skipped and each week keeps its driver and questions. A visit
 * with notes has taken place, so it stays on its day. `settled` are dates that the caller has dealt with.
 */
export function carryToNewDays(before: Series, after: Series, settled: Day[], heirsOf: Heirs = sameWeekAs): Edit[] {
  const was = (day: Day): boolean => hasDate(before.appointment.data.parts, day)
  const is = (day: Day): boolean => hasDate(after.appointment.data.parts, day)
  const taken = new Set(settled)
  const lost = before.singles
    .map(({ originalDate }) => originalDate)
    .filter((day) => was(day) && !is(day) && !taken.has(day))
  return lost.sort().flatMap((day) => {
    const from = before.occurrenceOn(day)
    const heir = heirsOf(day).find((each) => is(each) && !was(each) && !taken.has(each))
    const to = heir && after.occurrenceOn(heir)
    if (!from || !to || writtenNotes(from)) return []
    taken.add(to.originalDate)
    return [...carryNeed(from, to), ...handOver(from, to), ...carrySchedule(from, to)]
  })
}

/** Visits that were moved on the clock that `edited` leaves go along to the new one. */
export function carryToNewZone(
  series: Series,
  edited: Occurrence,
  timeZone: string,
  reachesEarlier: boolean,
  settled: Day[]
): Edit[] {
  if (timeZone === edited.timing.timeZone) return []
  return series.singles.flatMap(({ originalDate }) => {
    if (settled.includes(originalDate) || (originalDate < edited.originalDate && !reachesEarlier)) return []
    const visit = series.occurrenceOrDropped(originalDate)
    const goesAlong = visit.moved && visit.status !== 'dropped' && visit.timing.timeZone === edited.timing.timeZone
    return goesAlong ? scheduleEdit(visit, { timing: { ...visit.timing, timeZone } }) : []
  })
}
