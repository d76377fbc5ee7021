import { z } from 'zod'
import { repeatSchema, type Repeat, type Rule } from '../../repeats'
import { addDays, daySchema, type Day, type Time } from '../../time'
import { sameValue } from '../sameValue'
import type { Person, Progress } from './turn'

export type EntrySort = 'visit' | 'task' | 'bill' | 'refill' | 'expiry' | 'dose'

/**
 * Whose phone rings unless they choose otherwise. `responsible` is whoever has to do it, and also the owner, unless a
 * member has taken it in their own name. `editors` includes the owner.
 */
export type Audience = 'everyone' | 'responsible' | 'editors' | 'nobody'

/**
 * How a date stops being due.
 * - `together`: one tick settles every date that is already due, as for a chore.
 * - `separately`: each date stays due until it is ticked or skipped, as for a bill.
 * - `automatically`: it is done once it has passed, as for a bill on autopay.
 * - `never`: only a new date helps, as for a paper that has expired.
 */
export type Settling = 'together' | 'separately' | 'automatically' | 'never'

export const DAY_MINUTES = 1440

/** What an item puts on the schedule. Days and times are on the relative's clocks. */
export interface Dates {
  sort: Exclude<EntrySort, 'visit'>
  /** With a repeat, `day` is where its rule starts. */
  due: { day: Day; time?: Time; repeat?: Repeat } | undefined
  /** In place of the day and repeat of `due`, where no single repeat describes the days. */
  days?: Rule
  responsible?: Person
  settles: Settling
  /** How many days ahead Home shows it. Without this it can only ring, and is in no list or count. */
  noticeDays?: number
  reminderMinutes: readonly number[]
  ringsFor: Audience
  /** For a kind that keeps its progress elsewhere than in turns. */
  progressOn?(day: Day): Progress
  /** With `progressOn`: the changes to the item's own fields that tick it, and that hand it to someone. */
  patches?: {
    progress(progress: Progress): Record<string, unknown>
    responsible(person: Person | undefined): Record<string, unknown>
  }
}

/** Dates that several items have in common, such as one time of day for all the medications taken then. */
export interface JointDates extends Dates {
  /** Tells it from the section's other joint dates, and stands as its title. */
  name: string
  /** Any one of the items. */
  itemId: string
}

export const jointSeriesId = (sectionId: string, name: string): string => `${sectionId}:${name}`

export const personOf = (name?: string, accountId?: string): Person | undefined =>
  name || accountId ? { name: name ?? '', accountId } : undefined

export const hasTurns = (dates: Dates | undefined): boolean => !!dates && dates.settles !== 'never' && !dates.progressOn

/** How an item repeated up to and including `until`, before someone changed that. Oldest first. */
export const formerRepeatsSchema = z
  .array(z.looseObject({ from: daySchema, repeat: repeatSchema.optional(), until: daySchema, automatic: z.boolean() }))
  .optional()
export type FormerRepeat = NonNullable<z.infer<typeof formerRepeatsSchema>>[number]

/**
 * New days, and the end of autopay, hold from today. Otherwise moving a bill from the 1st to the 5th would make every
 * month that was paid on the 1st due again. This gives what has to be remembered of the time before today, if anything.
 */
export function repeatLeftBehind(
  before: Dates | undefined,
  after: Dates | undefined,
  today: Day
): FormerRepeat | undefined {
  if (!before?.due || !hasTurns(before)) return undefined
  const { day: from, repeat } = before.due
  const isUnchanged =
    from === after?.due?.day && sameValue(repeat, after.due.repeat) && before.settles === after.settles
  if (isUnchanged) return undefined
  return { from, repeat, until: addDays(today, -1), automatic: before.settles === 'automatically' }
}
