import { z } from 'zod'
import { daySchema, timeSchema } from '../../time'
import { instant } from '../fields'
import type { Combined, Side, Sides } from '../merge/rules'
import type { NewsRules } from '../newsRules'
import { sameValue } from '../sameValue'
import type { TypeRules } from '../typeRules'
import { TIMES_OF_DAY } from './course'
import { personSchema } from './turn'

/**
 * One person's record of giving medicines. Each has an id of its own, unlike a chore's tick: if two people record the
 * evening dose, it may have been given twice, and both records must show.
 */
const givingSchema = z.looseObject({
  /** The day of doses, so the evening before for a bedtime dose that is given after midnight. */
  day: daySchema,
  time: z.enum([...TIMES_OF_DAY, 'asNeeded']),
  givenAt: instant.schema.unwrap(),
  givenBy: personSchema,
  /** Copied from the medications, so that changing or deleting one never rewrites what was given. */
  medicines: z.array(
    z.looseObject({ medicationId: z.string(), name: z.string(), dose: z.string(), amount: z.string().optional() })
  ),
  /** The ids of those medicines that were not taken. */
  notTaken: z.array(z.string()).optional(),
  /** Set by its author's phone on finding a second record of the same dose. Setting it is what tells the others. */
  recordedTwice: z.boolean().optional(),
  undone: z.boolean().optional(),
})

/** When the relative takes each time's medicines, on their own clocks. A time that is absent is the usual one. */
const doseClockSchema = z.looseObject({
  morning: timeSchema.optional(),
  noon: timeSchema.optional(),
  evening: timeSchema.optional(),
  bedtime: timeSchema.optional(),
})

export const givingSchemas = { giving: givingSchema, doseClock: doseClockSchema }

type Giving = z.infer<typeof givingSchema>

/** Two people may each mark a different medicine, and both marks stand. */
function combineMarks(values: Required<Sides<unknown>>, newer: Side): Combined {
  const { base = [], ours = [], theirs = [] } = values as Sides<string[] | undefined>
  const isKept = (id: string): boolean => !base.includes(id) || (ours.includes(id) && theirs.includes(id))
  const marked = [...new Set([...ours, ...theirs])].filter(isKept).sort()
  return { author: newer, value: marked.length > 0 ? marked : undefined }
}

export const givingRules: TypeRules<Giving> = {
  isUncounted: true,
  together: [['givenAt', 'day']],
  combine: { notTaken: combineMarks },
  neededUntil: ({ day }) => day,
  latestOf: ({ undone, medicines, notTaken }) =>
    undone ? [] : medicines.map(({ medicationId }) => medicationId).filter((id) => !notTaken?.includes(id)),
}

const departuresIn = ({ notTaken, recordedTwice, undone }: Partial<Giving> = {}): object => ({
  notTaken,
  recordedTwice,
  undone,
})

/** A dose given as planned is not news, and neither is a record that was undone before this phone ever saw it. */
export const givingNewsRules: NewsRules<Giving> = {
  isNews: (before, after) => (!!before || !after.undone) && !sameValue(departuresIn(before), departuresIn(after)),
  isUrgent: (before, after) => !!after?.recordedTwice && !after.undone && !before?.recordedTwice,
}
