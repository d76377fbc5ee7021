import { z } from 'zod'
import { repeatSchema } from '../../repeats'
import { addDays, calendarDaySchema, minutesBetween, timeSchema } from '../../time'
import { spellOutNotes } from '../series/sharedNotes'
import { personSchema } from './turn'

export const MAX_EXTRA_DAYS = 366

/** When something happens, on the clocks of its own zone. */
const timingSchema = z.looseObject({
  day: calendarDaySchema,
  /** Absent when it lasts all day. */
  time: timeSchema.optional(),
  /** How many days after `day` it ends. 0 for one that starts and ends on the same day, all-day ones too. */
  extraDays: z.int().min(0).max(MAX_EXTRA_DAYS),
  /** Absent when it lasts all day, or when nobody gave an end. */
  endTime: timeSchema.optional(),
  timeZone: z.string(),
})

const detailsSchema = z.looseObject({
  title: z.string(),
  location: z.string(),
  contactId: z.string().nullable(),
  notes: z.string(),
  reminderMinutes: z.array(z.int()),
  needsRide: z.boolean(),
  /** Part of everyday life, such as an aide's shift. It gives no overlap warning, and is never a relative's "Next". */
  routine: z.boolean().optional(),
})

/** The days that a series had until an edit: its `rule`, and where the edited visit went `from` and `to`. */
const changeOfDaysSchema = z.looseObject({ rule: z.string(), from: calendarDaySchema, to: calendarDaySchema })
/** The last change of days, with a few `earlier` ones, oldest first. */
const formerDaysSchema = changeOfDaysSchema.extend({ earlier: z.array(changeOfDaysSchema).optional() })

const partSchema = z.looseObject({
  /** With a repeat, `day` is where the rule starts, and is an occurrence only if the rule picks it. */
  timing: timingSchema,
  repeat: repeatSchema.optional(),
  /** For a part with no repeat whose day was edited: the day it first had, to which its ride and notes are tied. */
  originalDate: calendarDaySchema.optional(),
  details: detailsSchema,
  /** Lets a skip or a ride that another phone saved for one of the former days find the date that took its place. */
  replaces: formerDaysSchema.optional(),
})

/** A mark of each field as a calendar file last gave it, which tells the file's changes from the family's. */
const importedSchema = z.record(z.string(), z.string()).optional()

/** An occurrence is named by its original date, wherever it moves to. */
const ofOccurrence = z.looseObject({ originalDate: calendarDaySchema })

/** All but `appointment` are its children, kept apart so that taking a ride offline cannot undo a move. */
export const calendarSchemas = {
  appointment: z.looseObject({
    /** Random, and never changed. Children's ids derive from it, so that the server cannot guess their dates. */
    salt: z.string().min(1),
    /** A one-off is one part with no repeat. Each part has its own ending; where two give one day, the later wins. */
    parts: z.preprocess(spellOutNotes, z.tuple([partSchema], partSchema)),
    /** The UID of the calendar event that it was imported from. */
    importUid: z.string().optional(),
    imported: importedSchema,
  }),
  scheduleChange: ofOccurrence.extend({
    status: z.enum(['scheduled', 'skipped', 'cancelled']),
    /** Present when it was moved. */
    timing: timingSchema.optional(),
    /** The date that stood in for `originalDate` when `timing` was set, if its series had taken new days by then. */
    timedFor: calendarDaySchema.optional(),
    /** Only what differs from the series, which goes on supplying the rest. */
    details: detailsSchema.partial().optional(),
    imported: importedSchema,
  }),
  ride: ofOccurrence.extend({
    /** Null once they have stepped back. */
    driver: personSchema.nullable(),
    /** Overrides `needsRide` after one tap, which must not rewrite the record that holds the visit's time. */
    needed: z.boolean().optional(),
  }),
  visitNotes: ofOccurrence.extend({ text: z.string() }),
  question: ofOccurrence.extend({
    text: z.string(),
    asked: z.boolean(),
    addedAt: z.number(),
    /** How an editor, who cannot delete, takes it off the list. */
    removed: z.boolean().optional(),
  }),
}

export type AppointmentData = z.infer<typeof calendarSchemas.appointment>
export type Timing = z.infer<typeof timingSchema>
export type Details = z.infer<typeof detailsSchema>
export type FormerDays = z.infer<typeof formerDaysSchema>
export type Part = z.infer<typeof partSchema>
export type OccurrenceStatus = z.infer<typeof calendarSchemas.scheduleChange>['status']
export type Driver = NonNullable<z.infer<typeof calendarSchemas.ride>['driver']>

/** Its length on the face of the clock. Undefined for an all-day one, and one with no end. */
export function minutesOf({ day, time, extraDays, endTime }: Timing): number | undefined {
  return time && endTime ? minutesBetween({ day, time }, { day: addDays(day, extraDays), time: endTime }) : undefined
}
