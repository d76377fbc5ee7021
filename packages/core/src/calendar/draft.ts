import type { Item } from '../items'
import { MINUTE_MS, addDays, addMinutes, daysBetween, isTime, minutesBetween, wallClockAt } from '../time'
import type { Day, Time, WallClock } from '../time'
import { change, type Edit } from '../vault/vault'
import { offsetsProblem } from './offsets'
import { MAX_EXTRA_DAYS, calendarDaySchema, type Part } from './records'
import { soleDateOf } from './series'

/** The values of the appointment form. Days and times are on the clocks of `timeZone`. */
export interface AppointmentDraft {
  /** Fixed when the form opens, so that a double tap on Save makes one appointment. */
  id: string
  salt: string
  title: string
  allDay: boolean
  day: Day
  /** Both times are kept, and ignored, while `allDay` is on. */
  time: Time
  /** Empty for the same day as the start. For an all-day one, the last day that it covers. */
  endDay: Day
  /** Empty for no end. */
  endTime: Time
  timeZone: string
  location: string
  contactId: string | null
  notes: string
  reminderMinutes: number[]
  needsRide: boolean
}

/** What is wrong, by the field to show it beside. Empty when the draft can be saved. */
export interface DraftProblems {
  title?: 'required'
  day?: 'required' | 'invalid'
  time?: 'required' | 'invalid'
  /** `tooLong`: more than `MAX_EXTRA_DAYS` after the start. */
  endDay?: 'invalid' | 'endBeforeStart' | 'tooLong'
  /** `required`: it ends on a later day, at no time. */
  endTime?: 'required' | 'invalid' | 'endBeforeStart'
  reminderMinutes?: 'offsetOutOfRange' | 'tooManyReminders'
}

export interface DraftDefaults {
  newId: () => string
  now: number
  /** The relative's. */
  timeZone: string
  defaultReminderMin: number
  /** The day that the user chose, if any. */
  day?: Day
}

const isCalendarDay = (text: string): boolean => calendarDaySchema.safeParse(text).success
const currentPart = ({ data }: Item<'appointment'>): Part => data.parts[data.parts.length - 1] ?? data.parts[0]

/** Starts at the next full hour, or at 9:00 on another day that the user chose. */
export function newDraft({ newId, now, timeZone, defaultReminderMin, day }: DraftDefaults): AppointmentDraft {
  const soon = wallClockAt(now + 60 * MINUTE_MS, timeZone)
  return {
    id: newId(),
    salt: newId(),
    title: '',
    allDay: false,
    day: day ?? soon.day,
    time: day && day !== soon.day ? '09:00' : `${soon.time.slice(0, 2)}:00`,
    endDay: '',
    endTime: '',
    timeZone,
    location: '',
    contactId: null,
    notes: '',
    reminderMinutes: [defaultReminderMin],
    needsRide: false,
  }
}

/** The form for an appointment, or the fields of a conflict copy. Of a series, it takes the last part. */
export function draftOf(appointment: Item<'appointment'>): AppointmentDraft {
  const { timing, details } = currentPart(appointment)
  const { title, location, contactId, notes, reminderMinutes, needsRide } = details
  return {
    id: appointment.id,
    salt: appointment.data.salt,
    title,
    allDay: !timing.time,
    day: timing.day,
    time: timing.time ?? '09:00',
    endDay: timing.extraDays > 0 ? addDays(timing.day, timing.extraDays) : '',
    endTime: timing.endTime ?? '',
    timeZone: timing.timeZone,
    location,
    contactId,
    notes,
    reminderMinutes,
    needsRide,
  }
}

/** Sets the start's day or time, and moves the end along so that the length stays. */
export function moveStart(draft: AppointmentDraft, start: Partial<WallClock>): AppointmentDraft {
  const moved = { ...draft, day: start.day ?? draft.day, time: start.time ?? draft.time }
  const endDay = draft.endDay || draft.day
  if (![draft.day, moved.day, endDay].every(isCalendarDay)) return moved
  if (draft.allDay || ![draft.time, moved.time, draft.endTime].every(isTime)) {
    return { ...moved, endDay: draft.endDay && addDays(endDay, daysBetween(draft.day, moved.day)) }
  }
  const end = addMinutes({ day: endDay, time: draft.endTime }, minutesBetween(draft, moved))
  return { ...moved, endDay: end.day === moved.day ? '' : end.day, endTime: end.time }
}

function endProblems({ allDay, day, time, endDay, endTime }: AppointmentDraft): DraftProblems {
  if (endDay && !isCalendarDay(endDay)) return { endDay: 'invalid' }
  const extraDays = daysBetween(day, endDay || day)
  if (extraDays < 0) return { endDay: 'endBeforeStart' }
  if (extraDays > MAX_EXTRA_DAYS) return { endDay: 'tooLong' }
  if (allDay) return {}
  if (!endTime) return extraDays > 0 ? { endTime: 'required' } : {}
  if (!isTime(endTime)) return { endTime: 'invalid' }
  return extraDays === 0 && endTime < time ? { endTime: 'endBeforeStart' } : {}
}

export function validateDraft(draft: AppointmentDraft): DraftProblems {
  const problems: DraftProblems = {}
  if (!draft.title.trim()) problems.title = 'required'
  if (!isCalendarDay(draft.day)) problems.day = draft.day ? 'invalid' : 'required'
  if (!draft.allDay && !isTime(draft.time)) problems.time = draft.time ? 'invalid' : 'required'
  const reminderProblem = offsetsProblem(draft.reminderMinutes)
  if (reminderProblem) problems.reminderMinutes = reminderProblem
  return problems.day || problems.time ? problems : { ...problems, ...endProblems(draft) }
}

/** Lays the draft over what was there, so that the repeat and the fields of newer versions survive. */
function partOf(draft: AppointmentDraft, before?: Part): Part {
  const { time, endTime, ...keptTiming } = { ...before?.timing }
  return {
    ...before,
    ...(before && !before.repeat && before.timing.day !== draft.day && { originalDate: soleDateOf(before) }),
    timing: {
      ...keptTiming,
      day: draft.day,
      ...(!draft.allDay && { time: draft.time }),
      extraDays: daysBetween(draft.day, draft.endDay || draft.day),
      ...(!draft.allDay && draft.endTime && { endTime: draft.endTime }),
      timeZone: draft.timeZone,
    },
    details: {
      ...before?.details,
      title: draft.title.trim(),
      location: draft.location.trim(),
      contactId: draft.contactId,
      notes: draft.notes.trim(),
      reminderMinutes: [...new Set(draft.reminderMinutes)].sort((first, second) => second - first),
      needsRide: draft.needsRide,
    },
  }
}

/**
 * What to hand to `vault.save` for a draft with no problems. `seen` is the appointment that the form was opened on, if
 * any. A one-off keeps its `originalDate` when its day changes, so routes, rides and notes still find it.
 */
export function draftEdits(draft: AppointmentDraft, seen?: Item<'appointment'>): Edit[] {
  if (!seen)
    return [{ op: 'put', id: draft.id, type: 'appointment', data: { salt: draft.salt, parts: [partOf(draft)] } }]
  const parts: typeof seen.data.parts = [...seen.data.parts]
  parts[parts.length - 1] = partOf(draft, currentPart(seen))
  return [change(seen, { parts })]
}
