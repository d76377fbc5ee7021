import { z } from 'zod'
import { repeatSchema } from '../../../repeats'
import { calendarDaySchema, daySchema } from '../../../time'

export const TIMES_OF_DAY = ['morning', 'noon', 'evening', 'bedtime'] as const
export type TimeOfDay = (typeof TIMES_OF_DAY)[number]

const amountsSchema = z.looseObject({
  /** As typed, such as "2 tablets". */
  amount: z.string().optional(),
  /** In place of `amount`, from Sunday on. Null means that none is taken on that weekday. */
  byWeekday: z.array(z.string().nullable()).length(7).optional(),
})
export type Amounts = z.infer<typeof amountsSchema>

export const doseTimesSchema = z.looseObject({
  at: z.partialRecord(z.enum(TIMES_OF_DAY), amountsSchema).optional(),
  /** The days on which `at` holds, if not all. It has its own start, so a new dose can keep the rhythm of the last. */
  repeat: repeatSchema.extend({ from: calendarDaySchema }).optional(),
  /** In place of `at`. */
  asNeeded: z.looseObject({ amount: z.string().optional() }).optional(),
})
export type DoseTimes = z.infer<typeof doseTimesSchema>

/** Without `from`, nobody knows when it began. Without `fromTime`, it holds for the whole of that day. */
const startSchema = z.object({ from: daySchema.optional(), fromTime: z.enum(TIMES_OF_DAY).optional() })
export type DoseStart = z.infer<typeof startSchema>

const dosingSchema = z.object({ dose: z.string(), schedule: z.string().optional(), times: doseTimesSchema.optional() })
export type Dosing = z.infer<typeof dosingSchema>

/** A period stores no end. It lasts until the next begins, so no edit or merge can make two overlap. */
const periodSchema = z.object({
  ...startSchema.shape,
  ...dosingSchema.shape,
  /** It ended at some time before the next began, and 0.1.0 did not record when. */
  hasUnknownEnd: z.boolean().optional(),
  removed: z.boolean().optional(),
})
export type StoredPeriod = z.infer<typeof periodSchema>
export type Period = StoredPeriod & { id: string }

const stopSchema = z.object({
  day: daySchema.optional(),
  /**
   * - `atOnce`: nothing more is due on `day`.
   * - `afterDay`: `day` is the last on which it is taken.
   * - `always`: it was entered as no longer taken, which holds whatever `day` says.
   */
  applies: z.enum(['atOnce', 'afterDay', 'always']),
  reason: z.string().optional(),
  removed: z.boolean().optional(),
})
export type StoredStop = z.infer<typeof stopSchema>
export type Stop = StoredStop & { id: string; resumed?: DoseStart }

export const periodsSchema = z.record(z.string(), periodSchema.loose()).refine((all) => Object.keys(all).length > 0)
export const stopsSchema = z.record(z.string(), stopSchema.loose()).optional()
export const resumesSchema = z.record(z.string(), startSchema.loose()).optional()

/** The part of a medication that says how much is taken, and from when to when. */
export type Course = {
  periods: Record<string, StoredPeriod>
  stops?: Record<string, StoredStop>
  /** By the id of the stop that each ends. So nobody can end a stop that they have not seen. */
  resumes?: Record<string, DoseStart>
  /** By a period's id, the dose before it when the periods were last edited. Only `rivals.ts` reads it. */
  follows?: unknown
}

export const COURSE_PARTS = ['periods', 'stops', 'resumes'] as const
export type CoursePart = (typeof COURSE_PARTS)[number]

/** The id of the period, and of the stop, that a medication was added with. */
export const FIRST_ID = 'first'
/** Begins the ids of what was upgraded from 0.1.0. It sorts before every other id. */
export const UPGRADED_PREFIX = '0.1.0-'
