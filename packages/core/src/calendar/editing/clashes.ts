import type { SectionContent } from '../../items'
import { daysBetween, wallClockAt, type Day } from '../../time'
import { isGoingAhead, occurrencesIn } from '../agenda'
import type { Occurrence } from '../occurrence'
import { datesOf, firstDates } from '../../items/series'
import { ASSUMED_LENGTH_MS, instantsOf } from '../timing'
import { partOf, type AppointmentDraft } from './draft'

/** A series is checked for clashes this many days ahead. A yearly one is still checked on its next `FEWEST_DATES`. */
const DAYS_CHECKED = 120
const FEWEST_DATES = 3

interface ClashContext {
  content: SectionContent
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
  if (!edited) return comingDates(draft, today)
  const counted = draft.ends === 'count' ? firstDates(edited.appointment.data.parts, Number(draft.count)) : []
  const left = Number(draft.count) - counted.filter((day) => day < edited.originalDate).length
  const coming = comingDates({ ...draft, count: String(Math.max(left, 1)) }, today)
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
    return occurrencesIn(content, period, isGoingAhead).filter(
      (other) =>
        !other.allDay &&
        !isItself(other) &&
        (other.startAt === startAt || (other.startAt < endAt && startAt < other.endAt))
    )
  })
  return [...new Set(found)]
}
