import { z } from 'zod'
import {
  NO_REPEAT,
  repeatDraftOf,
  repeatOf,
  repeatProblems,
  repeatSchema,
  type Repeat,
  type RepeatDraft,
} from '../repeats'
import { calendarDaySchema, daySchema, isCalendarDay, isTime, timeSchema, type Day, type Time } from '../time'
import type { Field } from './fields'
import { memoize } from './memoize'

/** A day, and perhaps a time, on the relative's clocks. With a repeat, `day` is where the rule starts. */
export type Due = { day: Day; time?: Time; repeat?: Repeat }

/**
 * What repeats is stored with `from` in place of `day`. Version 0.1.0 requires a `day`, so it reports such a task as
 * newer. Otherwise it would ignore the repeat, and one tick there would finish the task for good.
 */
const repeatingSchema = z.looseObject({ from: calendarDaySchema, time: timeSchema.optional(), repeat: repeatSchema })
const storedDueSchema = z.union([
  repeatingSchema,
  z.looseObject({ day: daySchema, time: timeSchema.optional(), repeat: z.undefined().optional() }),
])

export type StoredDue = z.infer<typeof storedDueSchema>

const readRepeating = memoize(({ from, ...others }: z.infer<typeof repeatingSchema>): Due => ({ ...others, day: from }))

/** The same stored value always gives the same object, so the result can key a WeakMap. */
export function dueOf(stored: StoredDue | undefined): Due | undefined {
  return stored?.repeat === undefined ? stored : readRepeating(stored)
}

export function storeDue({ day, repeat, ...others }: Due): StoredDue {
  return repeat ? { ...others, from: day, repeat } : { ...others, day }
}

export interface DueDraft {
  day: string
  time: string
  repeat?: RepeatDraft
}

export const due: Field<z.ZodOptional<typeof storedDueSchema>, DueDraft> = {
  type: 'due',
  schema: storedDueSchema.optional(),
  toDraft(stored) {
    const { day = '', time = '', repeat, ...unknownFields } = dueOf(stored) ?? {}
    return { ...unknownFields, day, time, repeat: repeatDraftOf(repeat, day) }
  },
  fromDraft({ repeat = NO_REPEAT, ...draft }) {
    if (draft.day === '') return undefined
    return storeDue({ ...draft, time: draft.time || undefined, repeat: repeatOf({ ...repeat, day: draft.day }) })
  },
  check({ day, time, repeat = NO_REPEAT }) {
    if (day === '') return repeat.rule ? 'repeatWithoutDate' : undefined
    if (!isCalendarDay(day) || (time !== '' && !isTime(time))) return 'badDate'
    return Object.keys(repeatProblems({ ...repeat, day })).length > 0 ? 'badRepeat' : undefined
  },
}
