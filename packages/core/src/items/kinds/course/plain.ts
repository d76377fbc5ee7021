import { z } from 'zod'
import { daySchema, type Day } from '../../../time'
import { sameValue } from '../../sameValue'
import { periodsOf, stopsOf } from './moments'
import { doseTimesSchema, FIRST_ID, type Course, type CoursePart, type StoredStop } from './shape'
import { takenOn } from './taken'

/** One dose with its dates, as the form of a new medication asks for it. */
export const plainCourseSchema = z.object({
  dose: z.string(),
  schedule: z.string().optional(),
  times: doseTimesSchema.optional(),
  startDate: daySchema.optional(),
  /** The last day on which it is taken. */
  stopDate: daySchema.optional(),
  /** False means stopped, whatever the dates say. */
  active: z.boolean().optional(),
})
export type PlainCourse = z.infer<typeof plainCourseSchema>

export function stopIn({ active, stopDate }: Pick<PlainCourse, 'active' | 'stopDate'>): StoredStop | undefined {
  if (active === false) return { day: stopDate, applies: 'always' }
  return stopDate ? { day: stopDate, applies: 'afterDay' } : undefined
}

/** The course of a new medication. */
export function firstCourse(plain: PlainCourse): Course {
  const { dose, schedule, times, startDate } = plain
  const stop = stopIn(plain)
  return {
    periods: { [FIRST_ID]: { from: startDate, dose, schedule, times } },
    ...(stop && { stops: { [FIRST_ID]: stop } }),
  }
}

/** The dose that stands on a day, with its own dates. */
export function plainCourseOn(course: Course, day: Day): PlainCourse {
  const { state, period, stop, lastDay } = takenOn(course, day)
  const { dose, schedule, times, from } = period
  const active = state !== 'stopped'
  return { dose, schedule, times, startDate: from, stopDate: active ? lastDay : stop?.day, active }
}

/** The latest dose and stop that one edit entered. */
export function plainChangeOf(before: Course | undefined, after: Course): Partial<PlainCourse> {
  const isEntered = (part: CoursePart, id: string): boolean => !sameValue(before?.[part]?.[id], after[part]?.[id])
  const period = periodsOf(after)
    .filter(({ id }) => isEntered('periods', id))
    .at(-1)
  const stop = stopsOf(after)
    .filter(({ id }) => isEntered('stops', id))
    .at(-1)
  return { dose: period?.dose, schedule: period?.schedule, startDate: period?.from, stopDate: stop?.day }
}
