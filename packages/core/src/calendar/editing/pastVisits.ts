import type { SectionContent } from '../../items'
import { datesOf, hasDate, ruleOf, splitAt } from '../../items/series'
import { DAY_MS, wallClockAt, type Day } from '../../time'
import type { Occurrence } from '../occurrence'
import { seriesOf, type Series } from '../series'
import type { DraftChanges } from './draftChanges'
import { reviseInPlace, type RevisedParts, type SeriesScope } from './reviseParts'
import { nextVisitOf, partsBefore } from './stopSeries'

interface SeriesEdit {
  seen: Occurrence
  changes: DraftChanges
  content: SectionContent
  now: number
}

/** The original dates, from `from` on, whose visit could be over: those up to today anywhere, and any that has records. */
function possiblyPastDates({ appointment, singles }: Series, from: Day | undefined, now: number): Day[] {
  const { parts } = appointment.data
  const hasBegunSomewhere = (day: Day): boolean => Date.parse(day) - DAY_MS <= now
  const dates = singles
    .map(({ originalDate }) => originalDate)
    .filter((date) => date >= (from ?? date) && hasDate(parts, date))
  for (const date of datesOf(parts, from)) {
    if (!hasBegunSomewhere(date)) break
    dates.push(date)
  }
  return dates
}

function losesPastVisit(revised: RevisedParts, { seen, changes, content, now }: SeriesEdit): boolean {
  const series = seriesOf(content, seen.appointment)
  const chosenDay = changes.day ?? seen.timing.day
  // Of all changes, only "Does not repeat" can reach the visits before the edited one.
  const from = changes.rule === '' ? undefined : [seen.originalDate, chosenDay].sort()[0]
  const isOnlyMoved = (date: Day): boolean => date === seen.originalDate && revised.date === chosenDay
  return possiblyPastDates(series, from, now).some(
    (date) => !hasDate(revised.parts, date) && !isOnlyMoved(date) && series.occurrenceOrDropped(date).endAt <= now
  )
}

/**
 * No edit removes a visit that has taken place. If the revised parts would, this gives parts in which the series keeps
 * its dates until now, and takes the new ones from today. Otherwise it gives undefined.
 */
export function keepingPastVisits(
  revised: RevisedParts,
  edit: SeriesEdit,
  scope: SeriesScope
): RevisedParts | undefined {
  if (!losesPastVisit(revised, edit)) return undefined
  const { seen, changes, content, now } = edit
  const { appointment, originalDate } = seen
  const next = nextVisitOf(appointment, content, now)
  const past = next ? partsBefore(next, seriesOf(content, appointment)) : appointment.data.parts
  const today = wallClockAt(now, seen.timing.timeZone).day
  const coming = revised.parts.flatMap((part) => {
    if (ruleOf(part)) return splitAt([part], today).after
    return part.timing.day >= today ? part : []
  })
  const parts = [...reviseInPlace(past, originalDate, changes, scope), ...coming]
  return { parts, date: hasDate(parts, originalDate) ? originalDate : revised.date }
}
