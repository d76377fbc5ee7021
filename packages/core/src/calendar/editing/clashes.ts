import type { SectionContent } from '../../items'
import { daysBetween, wallClockAt, type Day } from '../../time'
import { byStart, isGoingAhead, occurrencesIn } from '../agenda'
import type { Occurrence } from '../occurrence'
import { datesOf } from '../../items/series'
import { ASSUMED_LENGTH_MS, instantsOf } from '../timing'
import { partOf, type AppointmentDraft } from './draft'

/** A series is checked for clashes this many days ahead. A yearly one is still checked on its next `FEWEST_DATES`. */
const DAYS_CHECKED = 120
const FEWEST_DATES = 3

interface ClashContext {
  content: SectionContent
  /** The Calendars of the user's other relatives, since the same people drive to those visits. */
  others?: readonly SectionContent[]
  now: number
  /** The occurrence that the draft changes, if any. */
  edited?: Occurrence
}

function comingDates(draft: AppointmentDraft, today: Day): Day[] {
  const days: Day[] = []
  for (const day of datesOf([partOf(draft)], today)) {
    if (days.length >= FEWEST_DATES && daysBetween(days[0] ?? day, day) > DAYS_CHECKED) break
    days.push(day)
  }
  return days
}

function datesToCheck(draft: AppointmentDraft, { now, edited }: ClashContext): Day[] {
  if (!draft.rule) return [draft.day]
  const today = wallClockAt(now, draft.timeZone).day
  return [...new Set([...(edited ? [draft.day] : []), ...comingDates(draft, today)])]
}

/**
 * The appointments that overlap a valid draft, or its coming repeats, earliest first. All-day and routine ones clash
 * with nothing, and neither does one that starts just as another ends.
 */
export function findClashes(draft: AppointmentDraft, context: ClashContext): Occurrence[] {
  if (draft.allDay || draft.routine) return []
  const { content, others = [], edited } = context
  const { timing } = partOf(draft)
  const found = datesToCheck(draft, context).flatMap((day) => {
    const { startAt, endAt } = instantsOf({ ...timing, day })
    const period = {
      firstDay: wallClockAt(startAt - ASSUMED_LENGTH_MS, timing.timeZone).day,
      lastDay: wallClockAt(endAt, timing.timeZone).day,
      timeZone: timing.timeZone,
    }
    // The edited visit can clash with another visit of its own series. Its later repeats cannot, since they replace the
    // visits that the series has now.
    const isItself = (other: Occurrence): boolean =>
      day === draft.day && edited ? other.key === edited.key : other.appointment.id === draft.id
    const nearby = [content, ...others].flatMap((each) => occurrencesIn(each, period, isGoingAhead))
    return nearby.filter(
      (other) =>
        !other.allDay &&
        !other.details.routine &&
        !isItself(other) &&
        (other.startAt === startAt || (other.startAt < endAt && startAt < other.endAt))
    )
  })
  return [...new Set(found)].sort(byStart)
}
