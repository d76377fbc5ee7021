import { z } from 'zod'
import { daySchema } from '../../time'
import { instant } from '../fields'
import type { MergeRules } from '../merge/rules'

/** `accountId` is there when someone acted in their own name, from their own phone. */
export const personSchema = z.looseObject({ name: z.string(), accountId: z.string().optional() })

/**
 * A turn says what became of one date of its parent, such as one Thursday of a weekly chore. Its id derives from that
 * date, so two people who tick the date offline write the same record.
 */
export const turnSchema = z.looseObject({
  originalDate: daySchema,
  /** Which of its parent's repeats gave it this date: how many `formerRepeats` there were when it was written. */
  repeatNumber: z.int().min(0).optional(),
  status: z.enum(['open', 'done', 'skipped']),
  /** When it was ticked or skipped, and by whom. */
  doneAt: instant.schema,
  doneBy: personSchema.optional(),
  /** No date up to this one is still waiting for its first turn, so the search for what is due starts after it. */
  settlesThrough: daySchema.optional(),
  /** Who does it this time, in place of the usual person. */
  takenBy: personSchema.optional(),
})

export type Person = z.infer<typeof personSchema>
type Turn = z.infer<typeof turnSchema>
export type Progress = Pick<Turn, 'status' | 'doneAt' | 'doneBy'>

/** Names are compared without case. Two accounts are two people, even if they have one name. */
export function isSamePerson(first?: Person | null, second?: Person | null): boolean {
  const areNamesakes = first?.accountId && second?.accountId && first.accountId !== second.accountId
  return !areNamesakes && first?.name.toLowerCase() === second?.name.toLowerCase()
}

export const turnRules: MergeRules<Turn> = {
  together: [['status', 'doneAt', 'doneBy', 'settlesThrough']],
  bookkeeping: ['repeatNumber'],
  blank: ({ originalDate, repeatNumber }) => ({ originalDate, ...(repeatNumber && { repeatNumber }), status: 'open' }),
  // Two people who tick one date agree that it is done.
  agrees: (lost, kept) => lost.status === kept.status && isSamePerson(lost.takenBy, kept.takenBy),
}
