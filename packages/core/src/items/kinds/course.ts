import type { Day } from '../../time'
import type { EarlierDose } from '../fields'

/** The part of a medication that says how much is taken, and from when to when. */
export type Course = {
  dose: string
  schedule?: string
  startDate?: Day
  stopDate?: Day
  active?: boolean
  /** Oldest first. */
  earlierDoses?: EarlierDose[]
  doseEnteredOn?: string
}

export function isStopped({ active = true, stopDate }: Course, today: Day): boolean {
  return !active || (stopDate !== undefined && stopDate < today)
}

export function startsLater({ startDate }: Course, today: Day): boolean {
  return startDate !== undefined && startDate > today
}

export function stageOf(course: Course, today: Day): 'taken' | 'later' | 'stopped' {
  if (isStopped(course, today)) return 'stopped'
  return startsLater(course, today) ? 'later' : 'taken'
}

/** The day on which the present dose began, if that is known. */
export function doseSince({ startDate, earlierDoses }: Course): Day | undefined {
  const changed = earlierDoses?.at(-1)?.until
  return changed && changed > (startDate ?? '') ? changed : startDate
}

function withDoseEnded(course: Course, until: Day | undefined): EarlierDose[] {
  const { dose, schedule, earlierDoses = [] } = course
  return [...earlierDoses, { dose, schedule, from: doseSince(course), until }]
}

/** The change that stops it. One that never began is left with no dates. */
export function stopCourse(course: Course, today: Day): Partial<Course> {
  return startsLater(course, today)
    ? { active: false, startDate: undefined, stopDate: undefined }
    : { active: false, stopDate: today }
}

/** The change that takes it up again. After a break, the time before it is kept as an earlier dose. */
export function resumeCourse(course: Course, today: Day): Partial<Course> {
  const resumed = { active: true, stopDate: undefined }
  if (startsLater(course, today) || (course.stopDate ?? '') >= today) return resumed
  const earlierDoses =
    course.startDate || course.stopDate ? withDoseEnded(course, course.stopDate) : course.earlierDoses
  return { ...resumed, startDate: today, doseEnteredOn: today, earlierDoses }
}

function sameDose(first: Pick<Course, 'dose' | 'schedule'>, second: Course): boolean {
  const plain = (text = ''): string => text.replace(/\s/g, '').toLowerCase()
  // Writing down a schedule for the first time changes nothing that is taken.
  const sameSchedule = !first.schedule || plain(first.schedule) === plain(second.schedule)
  return plain(first.dose) === plain(second.dose) && sameSchedule
}

function reviseDose(before: Course, after: Course, today: Day): Partial<Course> {
  const staysStopped = isStopped(before, today) && isStopped(after, today)
  if (sameDose(before, after) || staysStopped || startsLater(before, today)) return {}
  if (before.doseEnteredOn !== today) return { doseEnteredOn: today, earlierDoses: withDoseEnded(before, today) }
  const { earlierDoses = [] } = before
  const last = earlierDoses.at(-1)
  const isTakenBack = last?.until === today && sameDose(last, after)
  return isTakenBack ? { doseEnteredOn: undefined, earlierDoses: earlierDoses.slice(0, -1) } : {}
}

/** What follows from a saved form. A dose that is put right on the day it was entered is no change of dose. */
export function reviseCourse(before: Course | undefined, after: Course, today: Day): Partial<Course> {
  if (!before) return { doseEnteredOn: today }
  const keptStopDate = after.stopDate === before.stopDate
  const startsAfterBreak = before.stopDate !== undefined && (after.startDate ?? '') > before.stopDate
  if (isStopped(before, today) && !isStopped(after, today) && startsAfterBreak)
    return { doseEnteredOn: today, earlierDoses: withDoseEnded(before, before.stopDate) }
  // The form's switch does what the buttons do, unless the user set the dates too.
  if (before.active === false && after.active && keptStopDate && after.startDate === before.startDate)
    return { ...reviseDose(before, after, today), ...resumeCourse(before, today) }
  const switchedOff = !isStopped(before, today) && after.active === false && keptStopDate
  return { ...reviseDose(before, after, today), ...(switchedOff && stopCourse(after, today)) }
}
