import { z } from 'zod'
import { daySchema } from '../../../time'
import type { Fields } from '../../merge/version'
import { plainCourseSchema, stopIn } from './plain'
import { UPGRADED_PREFIX, type Course, type CoursePart } from './shape'

const earlierDoseSchema = z.looseObject({
  dose: z.string(),
  schedule: z.string().optional(),
  from: daySchema.optional(),
  until: daySchema.optional(),
})

/** A medication as 0.1.0 stored it: the present dose, and the earlier ones, oldest first. */
const formerSchema = plainCourseSchema.extend({ earlierDoses: z.array(earlierDoseSchema).default([]) }).loose()

/** Ids count from the oldest dose, so every phone gives a dose the same id, in every version of its medication. */
const idAt = (index: number): string => UPGRADED_PREFIX + String(index).padStart(4, '0')

/** 0.1.0 requires `dose`, which the result lacks. So it reports a medication with periods as newer, and cannot misread it. */
export function upgradeMedication(stored: Fields): Fields {
  if (stored.periods !== undefined) return stored
  const former = formerSchema.safeParse(stored).data
  if (!former) return stored
  const { dose, schedule, times, startDate, stopDate, active, earlierDoses, doseEnteredOn, ...others } = former
  const { periods, stops, resumes }: Required<Pick<Course, CoursePart>> = { periods: {}, stops: {}, resumes: {} }

  const changedOn = earlierDoses.at(-1)?.until
  let nextStart = changedOn && changedOn > (startDate ?? '') ? changedOn : startDate
  periods[idAt(earlierDoses.length)] = { from: nextStart, dose, schedule, times }
  const stop = stopIn({ active, stopDate })
  if (stop) stops[`${UPGRADED_PREFIX}end`] = stop

  for (const [index, { until, ...earlier }] of [...earlierDoses.entries()].reverse()) {
    if (until && nextStart && until < nextStart) {
      stops[idAt(index)] = { day: until, applies: 'atOnce' }
      resumes[idAt(index)] = { from: nextStart }
    }
    // Dates could run backwards, and an earlier dose must never take the place of a later one.
    if ((earlier.from ?? '') <= (nextStart ?? '')) nextStart = earlier.from
    periods[idAt(index)] = { ...earlier, from: nextStart, ...(!until && { hasUnknownEnd: true }) }
  }
  const filled = Object.entries({ periods, stops, resumes }).filter(([, part]) => Object.keys(part).length > 0)
  return { ...others, ...Object.fromEntries(filled) }
}
