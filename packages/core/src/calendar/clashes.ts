import type { SectionContent } from '../items'
import { MINUTE_MS, addDays, instantOf, wallClockAt } from '../time'
import { isGoingAhead, occurrencesIn } from './agenda'
import { partOf, type AppointmentDraft } from './draft'
import type { Occurrence } from './occurrence'
import { firstDates } from './parts'

/** Half a year of a series that meets three times a week. */
const DATES_CHECKED = 80

interface ClashContext {
  content: SectionContent
  now: number
  /** The occurrence that the draft changes, if any. */
  edited?: Occurrence
}

function datesToCheck(draft: AppointmentDraft, { now, edited }: ClashContext): string[] {
  if (!draft.rule) return [draft.day]
  const today = wallClockAt(now, draft.timeZone).day
  if (!edited) return firstDates([partOf(draft)], DATES_CHECKED, today)
  const counted = draft.ends === 'count' ? firstDates(edited.appointment.data.parts, Number(draft.count)) : []
  const left = Number(draft.count) - counted.filter((day) => day < edited.originalDate).length
  const coming = firstDates([partOf({ ...draft, count: String(Math.max(left, 1)) })], DATES_CHECKED, today)
  return [...new Set([draft.day, ...coming])]
}

/**
 * The appointments that overlap a valid draft, or its coming repeats, earliest first. All-day ones clash with nothing,
 * and neither does one that starts just as another ends.
 */
export function findClashes(draft: AppointmentDraft, context: ClashContext): Occurrence[] {
  if (draft.allDay) return []
  const { content, edited } = context
  const { timing } = partOf(draft)
  const found = datesToCheck(draft, context).flatMap((day) => {
    const startAt = instantOf(day, draft.time, timing.timeZone)
    const endAt = timing.endTime
      ? instantOf(addDays(day, timing.extraDays), timing.endTime, timing.timeZone)
      : startAt + 60 * MINUTE_MS
    const period = {
      firstDay: addDays(day, -1),
      lastDay: addDays(day, timing.extraDays + 1),
      timeZone: timing.timeZone,
    }
    // One visit can be moved onto another of its own series; the later ones would move along with it.
    const isItself = (other: Occurrence): boolean =>
      day === draft.day && edited ? other.key === edited.key : other.appointment.id === draft.id
    return occurrencesIn(content, period, isGoingAhead).filter(
      (other) =>
        !other.allDay &&
        !isItself(other) &&
        (other.startAt === startAt || (other.startAt < endAt && startAt < other.endAt))
    )
  })
  return [...new Set(found)]
}
