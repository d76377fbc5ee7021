import { z } from 'zod'
import { calendarDaySchema } from '../time'

export const repeatSchema = z.looseObject({
  /** An RRULE that picks days, with no ending of its own, such as `FREQ=WEEKLY;BYDAY=MO,WE,FR`. */
  rule: z.string(),
  /** Absent when it never ends. `until` is included, and `count` counts from the rule's start, skipped days too. */
  ending: z
    .discriminatedUnion('type', [
      z.looseObject({ type: z.literal('until'), day: calendarDaySchema }),
      z.looseObject({ type: z.literal('count'), count: z.int().min(1) }),
    ])
    .optional(),
})

export type Repeat = z.infer<typeof repeatSchema>
export type Ending = NonNullable<Repeat['ending']>
