import { shallow } from 'zustand/vanilla/shallow'
import { addMinutes, daysBetween, type Day } from '../../time'
import { ruleMovedTo, type Ending } from '../../repeats'
import { minutesOf, type Details, type Timing } from '../../items'
import { partOf, type AppointmentDraft } from './draft'

/** What a user changed in the form. Whatever is absent stays as each occurrence has it. */
export interface DraftChanges {
  details: Partial<Details>
  day?: Day
  /** The form's timing, if the start time changed. Only its `time` is used. */
  start?: Timing
  /** The form's time zone, if either it or the start time changed. */
  timeZone?: string
  /** The form's timing, if the length changed. Only the distance from its start to its end is used. */
  length?: Timing
  /** Empty when it no longer repeats. */
  rule?: string
  /** Null when it no longer ends. */
  ending?: Ending | null
}

/** The fields of `details` whose value is not the same in `base`. */
export function differingDetails(details: Partial<Details>, base: Partial<Details>): Partial<Details> {
  return Object.fromEntries(Object.entries(details).filter(([name, value]) => !shallow(value, base[name])))
}

const lengthKey = (timing: Timing): unknown => (timing.time ? minutesOf(timing) : `${timing.extraDays} days`)

export function isSameTiming(first: Timing, second: Timing): boolean {
  if (first.time && first.timeZone !== second.timeZone) return false
  return (['day', 'time', 'extraDays', 'endTime'] as const).every((name) => first[name] === second[name])
}

export const setsDates = ({ day, rule, ending }: DraftChanges): boolean =>
  [day, rule, ending].some((each) => each !== undefined)

export function changesBetween(opened: AppointmentDraft, draft: AppointmentDraft): DraftChanges {
  const before = partOf(opened)
  const { details, timing, repeat } = partOf(draft)
  const hasNewStart = timing.time !== before.timing.time
  const leftRuleBehind = draft.day !== opened.day && draft.rule !== ruleMovedTo(draft.rule, draft.day)
  return {
    details: differingDetails(details, before.details),
    ...(timing.day !== before.timing.day && { day: timing.day }),
    ...(hasNewStart && { start: timing }),
    ...((hasNewStart || timing.timeZone !== before.timing.timeZone) && { timeZone: timing.timeZone }),
    ...(lengthKey(timing) !== lengthKey(before.timing) && { length: timing }),
    ...((repeat?.rule !== before.repeat?.rule || leftRuleBehind) && { rule: repeat?.rule ?? '' }),
    ...(repeat && !shallow(repeat.ending, before.repeat?.ending) && { ending: repeat.ending ?? null }),
  }
}

/**
 * Applies a changed start time, length or time zone, and never changes the day. A visit from 9:00 to 9:45 whose start
 * becomes 10:00 ends at 10:45.
 */
export function retimed(timing: Timing, changes: DraftChanges): Timing {
  if (!changes.start && !changes.timeZone && !changes.length) return timing
  const { timeZone = timing.timeZone } = changes
  const { time } = changes.start ?? timing
  const { time: formerTime, endTime: formerEnd, ...kept } = timing
  // A length in minutes means nothing to an all-day one, nor a length in days to a timed one.
  const length = [changes.length, timing, changes.start].find((each) => each && !each.time === !time) ?? timing
  if (!time) return { ...kept, timeZone, extraDays: length.extraDays }
  const minutes = minutesOf(length)
  if (minutes === undefined) return { ...kept, timeZone, time, extraDays: 0 }
  const end = addMinutes({ day: timing.day, time }, minutes)
  return { ...kept, timeZone, time, extraDays: daysBetween(timing.day, end.day), endTime: end.time }
}
