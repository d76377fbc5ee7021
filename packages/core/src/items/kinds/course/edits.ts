import type { Day } from '../../../time'
import { sameValue } from '../../sameValue'
import { holdsAt, momentOf, periodsOf, stopsOf } from './moments'
import { asSeen, sameDosing, startTogether } from './rivals'
import type { Course, DoseStart, DoseTimes, Dosing, Period, StoredPeriod, StoredStop } from './shape'
import { takenOn } from './taken'

export type DatedStart = DoseStart & { from: Day }
type Periods = Pick<Course, 'periods' | 'follows'>
type PeriodTest = (period: Period) => boolean
type Stops = Pick<Course, 'stops'>
type StopDetails = Omit<StoredStop, 'removed'>

/** Names every field, so that an amount which was not entered again is cleared, and never carried over to a new dose. */
function entered({ from, fromTime, dose, schedule, times }: DoseStart & Dosing): StoredPeriod {
  return { from, fromTime: from && fromTime !== 'morning' ? fromTime : undefined, dose, schedule, times }
}

function withPeriod(
  course: Course,
  id: string,
  period: DoseStart & Dosing,
  replaces: PeriodTest = () => false
): Periods {
  const { periods } = without(course, replaces)
  return { periods: { ...periods, [id]: { ...periods[id], ...entered(period), removed: undefined } } }
}

/** Every period that counts is stored as kept, also those that count only because all were removed. */
function without(course: Course, isRemoved: PeriodTest): Periods {
  const marked = periodsOf(course).map((period): [string, StoredPeriod] => {
    const { id, ...stored } = period
    return [id, { ...stored, removed: isRemoved(period) || undefined }]
  })
  return { periods: { ...course.periods, ...Object.fromEntries(marked) } }
}

/**
 * A new period's id is its start. So two people who change the dose from the same moment write the same period, and
 * the merge finds out whether they agree.
 */
function idFor(course: Course, start: DoseStart): string {
  const moment = momentOf(start)
  const replaced = periodsOf(course).filter((period) => momentOf(period) === moment)
  let id = moment
  while (course.periods[id] && !course.periods[id]?.removed) id += '+'
  return replaced.at(-1)?.id ?? id
}

/** It replaces a period with the same start. It never ends a stop. */
export function changeDose(
  course: Course,
  period: DatedStart & Dosing,
  { keepsLater } = { keepsLater: true }
): Periods {
  const start = momentOf(period)
  const replaces: PeriodTest = (each) => (keepsLater ? momentOf(each) === start : momentOf(each) >= start)
  return asSeen(withPeriod(course, idFor(course, period), period, replaces))
}

export function correctPeriod(course: Course, id: string, period: DoseStart & Dosing): Periods {
  return asSeen(withPeriod(course, id, period))
}

/** The only period stays, since a medication needs a dose. */
export function removePeriod(course: Course, id: string): Periods {
  const hasOthers = periodsOf(course).length > 1
  return asSeen(without(course, (period) => hasOthers && period.id === id))
}

/** Says that the doses are right as they are shown, which settles any `rivalDosesOf`. */
export function confirmDoses(course: Course): Periods {
  const periods = periodsOf(course)
  const hidden = periods.filter((period, index) =>
    periods.slice(index + 1, index + 2).some((next) => startTogether(period, next))
  )
  return asSeen(without(course, ({ id }) => hidden.some((period) => period.id === id)))
}

/** `id` must be new, so that no resume which someone else has entered can end this stop. */
export function stopCourse({ stops }: Course, id: string, { day, applies, reason }: StopDetails): Stops {
  return { stops: { ...stops, [id]: { ...stops?.[id], day, applies, reason: reason?.trim() || undefined } } }
}

export function correctStop(course: Course, id: string, details: Partial<StopDetails>): Stops {
  const stop = course.stops?.[id]
  return stop ? stopCourse(course, id, { ...stop, ...details }) : {}
}

export function removeStop({ stops }: Course, id: string): Stops {
  const stop = stops?.[id]
  return stop ? { stops: { ...stops, [id]: { ...stop, removed: true } } } : {}
}

/** What an earlier version needs so that putting it back restarts nothing. Undefined if it has every stop that stands. */
export function keepingStops(earlier: Course, present: Course): Pick<Course, 'stops' | 'resumes'> | undefined {
  const standingIn = (course: Course): string[] => stopsOf(course).flatMap(({ id, resumed }) => (resumed ? [] : id))
  const isLost = (id: string): boolean => standingIn(present).includes(id) && !standingIn(earlier).includes(id)
  const lost = Object.entries(present.stops ?? {}).filter(([id]) => isLost(id))
  if (lost.length === 0) return undefined
  return {
    stops: { ...earlier.stops, ...Object.fromEntries(lost) },
    resumes: earlier.resumes && Object.fromEntries(Object.entries(earlier.resumes).filter(([id]) => !isLost(id))),
  }
}

/** Gives the resume of a stop another start, or with none, takes it back. */
export function correctResume(
  { resumes = {} }: Course,
  stopId: string,
  start: DatedStart | undefined
): Pick<Course, 'resumes'> {
  const { [stopId]: corrected, ...others } = resumes
  return {
    resumes: start ? { ...others, [stopId]: { ...corrected, from: start.from, fromTime: start.fromTime } } : others,
  }
}

/** Ends the stops that hold at `start`. A planned end that is still ahead stays, and so does a planned beginning. */
export function resumeCourse(course: Course, { from, fromTime }: DatedStart, dosing?: Dosing): Partial<Course> {
  const start = { from, fromTime }
  const ended = stopsOf(course).filter((stop) => holdsAt(stop, momentOf(start)))
  const resumes = { ...course.resumes, ...Object.fromEntries(ended.map(({ id }) => [id, start])) }
  const resumed = ended.length > 0 ? { resumes } : {}
  const { period } = takenOn({ ...course, resumes }, from)
  if (!dosing || sameDosing(period, dosing)) return resumed
  const isAhead = period.from !== undefined && momentOf(period) > momentOf(start)
  const begins = isAhead ? { from: period.from ?? from, fromTime: period.fromTime } : start
  return { ...resumed, ...changeDose(course, { ...dosing, ...begins }) }
}

/**
 * Gives the present dose these times. Writing them down for the first time changes nothing that is taken, so it adds
 * no period. Different times hold from `start`, and earlier days keep theirs.
 */
export function setTimes(course: Course, times: DoseTimes | undefined, start: DatedStart): Partial<Course> {
  const { period, timing } = takenOn(course, start.from)
  const stored = course.periods[period.id] ?? period
  if (sameValue(period.times, times)) return {}
  return timing === 'unset' || momentOf(stored) >= momentOf(start)
    ? withPeriod(course, period.id, { ...stored, times })
    : changeDose(course, { ...stored, from: start.from, fromTime: start.fromTime, times })
}

/** The old date is cleared if no new one is given, since the app does not work out how long a supply lasts. */
export function refill(today: Day, runsOutOn?: Day): { refilledOn: Day; runsOutOn: Day | undefined } {
  return { refilledOn: today, runsOutOn }
}
