import { z } from 'zod'
import { daySchema, isCalendarDay, isTime, timeSchema, type Day, type WallClock } from '../../time'
import type { DueDraft } from '../due'
import { flag, instant, internal, optional, type Field } from '../fields'

const momentSchema = z.looseObject({ day: daySchema, time: timeSchema })

const moment: Field<typeof momentSchema, DueDraft> = {
  type: 'due',
  schema: momentSchema,
  required: true,
  toDraft: (stored) => ({ day: '', time: '', ...stored }),
  fromDraft: (draft) => ({ ...draft }),
  check: ({ day, time }) => (isCalendarDay(day) && isTime(time) ? undefined : 'badDate'),
}

/** The fields that a note and a reading share. */
export const logEntryFields = {
  /** When it happened, on the relative's clocks. It can be earlier than `writtenAt`. */
  at: moment,
  /** Who first wrote it. These stay when someone else corrects it. */
  authorName: { ...optional('name'), setByAction: true },
  authorId: internal,
  writtenAt: instant,
  /** How an editor, who cannot delete, takes it back. */
  removed: { ...flag(false), setByAction: true },
}

export const LOG_ENTRY_RULES = {
  section: 'medical',
  statusField: 'removed',
  neededUntil: ({ at }: { at: WallClock }): Day => at.day,
} as const
