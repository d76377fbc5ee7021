import { MAX_EXTRA_DAYS, type Edit, type Part } from '../../items'
import {
  MINUTE_MS,
  addDays,
  addMinutes,
  daysBetween,
  isCalendarDay,
  isTime,
  minutesBetween,
  wallClockAt,
  type Day,
  type Time,
  type WallClock,
} from '../../time'
import type { Occurrence } from '../occurrence'
import { offsetsProblem } from '../offsets'
import { endingOf, sizeOf, splitAt } from '../../items/series'
import {
  NO_REPEAT,
  repeatDraftOf,
  repeatOf,
  repeatProblems,
  keepsRepeat,
  ruleAfterMove,
  type Ending,
  type RepeatDraft,
  type RepeatProblems,
} from '../../repeats'

/** The values of the appointment form. Days and times are on the clocks of `timeZone`. */
export interface AppointmentDraft extends RepeatDraft {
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
  routine: boolean
}

/** What is wrong, by the field to show it beside. Empty when the draft can be saved. */
export interface DraftProblems extends RepeatProblems {
  title?: 'required'
  day?: 'required' | 'invalid'
  time?: 'required' | 'invalid'
  /** `tooLong`: more than `MAX_EXTRA_DAYS` after the start. */
  endDay?: 'invalid' | 'endBeforeStart' | 'tooLong'
  /** `required`: the user gave a later end day, but no end time. */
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
    routine: false,
    ...NO_REPEAT,
  }
}

/** How a series ends as seen from one of its visits: a count leaves out the visits before that one. */
function endingFrom(parts: readonly Part[], date: Day): Ending | undefined {
  const ending = endingOf(parts)
  if (ending?.type !== 'count') return ending
  return { ...ending, count: Math.max(ending.count - sizeOf(splitAt(parts, date).before), 1) }
}

/** The form for one occurrence, with the repeat of its series. */
export function draftOf({ appointment, originalDate, part, timing, details }: Occurrence): AppointmentDraft {
  const { title, location, contactId, notes, reminderMinutes, needsRide, routine = false } = details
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
    routine,
    ...repeatDraftOf(
      part.repeat && { ...part.repeat, ending: endingFrom(appointment.data.parts, originalDate) },
      part.timing.day
    ),
  }
}

/**
 * The form for a follow-up: a new one-off with the same title, contact, place and time of day. It starts on the visit's
 * weekday, in the first week that puts it after both the visit and the day of `blank`.
 */
export function followUpDraft(occurrence: Occurrence, blank: AppointmentDraft): AppointmentDraft {
  const like = {
    ...draftOf(occurrence),
    ...NO_REPEAT,
    id: blank.id,
    salt: blank.salt,
    timeZone: blank.timeZone,
    notes: '',
    routine: false,
  }
  const { day, time } = occurrence.allDay ? like : wallClockAt(occurrence.startAt, blank.timeZone)
  const weeksAhead = Math.max(1, Math.floor(daysBetween(day, blank.day) / 7) + 1)
  return moveStart(like, { day: addDays(day, 7 * weeksAhead), time })
}

/**
 * Sets the start's day or time. The end moves by as much, and the repeat follows the day: "every Tuesday" becomes
 * "every Wednesday". `opened` is the draft that the form opened with.
 */
export function moveStart(draft: AppointmentDraft, start: Partial<WallClock>, opened = draft): AppointmentDraft {
  const moved = { ...draft, day: start.day ?? draft.day, time: start.time ?? draft.time }
  moved.rule = ruleAfterMove(draft, moved.day, opened)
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

/**
 * For an edit, pass the draft that the form `opened` with. An untouched repeat is then not checked, so that one visit
 * can move to April 6 although its series ends on March 30.
 */
export function validateDraft(draft: AppointmentDraft, opened?: AppointmentDraft): DraftProblems {
  const problems: DraftProblems = {}
  if (!draft.title.trim()) problems.title = 'required'
  if (!isCalendarDay(draft.day)) problems.day = draft.day ? 'invalid' : 'required'
  if (!draft.allDay && !isTime(draft.time)) problems.time = draft.time ? 'invalid' : 'required'
  const reminderProblem = offsetsProblem(draft.reminderMinutes)
  if (reminderProblem) problems.reminderMinutes = reminderProblem
  if (!problems.day && !(opened && keepsRepeat(draft, opened))) Object.assign(problems, repeatProblems(draft))
  return problems.day || problems.time ? problems : { ...problems, ...endProblems(draft) }
}

export function partOf(draft: AppointmentDraft): Part {
  const repeat = repeatOf(draft)
  return {
    ...(repeat && { repeat }),
    timing: {
      day: draft.day,
      ...(!draft.allDay && { time: draft.time }),
      extraDays: daysBetween(draft.day, draft.endDay || draft.day),
      ...(!draft.allDay && draft.endTime && { endTime: draft.endTime }),
      timeZone: draft.timeZone,
    },
    details: {
      title: draft.title.trim(),
      location: draft.location.trim(),
      contactId: draft.contactId,
      notes: draft.notes.trim(),
      reminderMinutes: [...new Set(draft.reminderMinutes)].sort((first, second) => second - first),
      needsRide: draft.needsRide,
      routine: draft.routine,
    },
  }
}

/** The edits that save a valid draft as a new appointment. To change an existing one, see `planRevision`. */
export function draftEdits(draft: AppointmentDraft): Edit[] {
  return [{ op: 'put', id: draft.id, type: 'appointment', data: { salt: draft.salt, parts: [partOf(draft)] } }]
}
