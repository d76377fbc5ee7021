import type { WallClock } from '../../time'
import { coursePart, flag, onlyWhenNew, optional, required } from '../fields'
import { timesField } from '../timesDraft'
import { doseDayOf, firstCourse, plainCourseOn, stopsOf, takenOn, type Course } from './course'
import { plainChangeOf, plainCourseSchema } from './course/plain'
import { combineFollows } from './course/rivals'
import { COURSE_PARTS, periodsSchema, resumesSchema, stopsSchema } from './course/shape'
import { upgradeMedication } from './course/upgrade'
import { DAY_MINUTES, type Dates } from './dates'
import { declareKind } from './declare'

const isStopped = (course: Course, now: WallClock): boolean => takenOn(course, doseDayOf(now)).state === 'stopped'

/** Nobody needs a refill of what has been stopped, or of what ends before it runs out. */
function refillDates(data: Course & { runsOutOn?: string }): Dates | undefined {
  const { runsOutOn } = data
  if (!runsOutOn) return undefined
  const ends = stopsOf(data).filter(({ resumed }) => !resumed)
  if (ends.some(({ applies, day = '' }) => applies !== 'afterDay' || day < runsOutOn)) return undefined
  return {
    sort: 'refill',
    due: { day: runsOutOn },
    settles: 'never',
    noticeDays: 7,
    reminderMinutes: [7 * DAY_MINUTES],
    ringsFor: 'editors',
  }
}

export const medication = declareKind(
  {
    name: required('name'),
    dose: onlyWhenNew(required('line')),
    times: onlyWhenNew(timesField),
    schedule: onlyWhenNew(optional('line')),
    purpose: optional('line'),
    prescriberContactId: { ...optional('contact'), newContactCategory: 'doctor' },
    startDate: onlyWhenNew(optional('day')),
    stopDate: onlyWhenNew(optional('day')),
    active: onlyWhenNew(flag(true)),
    pharmacy: { ...optional('name'), isFolded: true },
    prescriptionNumber: { ...optional('line'), isFolded: true },
    runsOutOn: { ...optional('day'), isFolded: true },
    refilledOn: { ...optional('day'), setByAction: true },
    notes: optional('notes'),
    periods: coursePart(periodsSchema),
    stops: coursePart(stopsSchema),
    resumes: coursePart(resumesSchema),
  },
  {
    section: 'medical',
    title: ['name', 'dose'],
    summary: ['times', 'schedule', 'purpose'],
    statusField: 'active',
    filters: { active: (data, now) => !isStopped(data, now), stopped: isStopped },
    byId: COURSE_PARTS,
    bookkeeping: ['follows'],
    combine: { follows: combineFollows },
    valuesEntered: plainChangeOf,
    valuesOn: plainCourseOn,
    upgrade: upgradeMedication,
    begin: (asked) => firstCourse(plainCourseSchema.parse(asked)),
    dates: refillDates,
    check: ({ startDate, stopDate }) =>
      startDate && stopDate && stopDate < startDate ? { stopDate: 'stopBeforeStart' } : {},
  }
)
