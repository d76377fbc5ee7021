import { findItem, findLinked, type SectionContent } from '../../items'
import { findOccurrence } from '../agenda'
import { hasUsualTime, occurrenceKey, type Occurrence } from '../occurrence'
import { firstDates, isOneOff, splitAt } from '../../items/series'
import { seriesOf } from '../series'
import { draftOf, type AppointmentDraft } from './draft'
import { changesBetween } from './draftChanges'
import { firstDayOf, keepsRepeat } from '../../repeats'

/** Which visits of a series an edit applies to. */
export type EditScope = 'one' | 'following' | 'all'

/**
 * The version that the user saw, under the id that its appointment has now, since one that is deleted and restored gets
 * a new id. Undefined while it is deleted.
 */
export function underPresentId(seen: Occurrence, content: SectionContent): Occurrence | undefined {
  if (content.entries.has(seen.appointment.id)) return seen
  const id = findLinked(content, 'appointment', seen.appointment.id)?.id
  if (id === undefined) return undefined
  return { ...seen, key: occurrenceKey(id, seen.originalDate), appointment: { ...seen.appointment, id } }
}

/** The occurrence as it is now, after whatever was synced since the user saw it. */
export function latestVersionOf(seen: Occurrence, content: SectionContent): Occurrence {
  const appointment = findItem(content, 'appointment', seen.appointment.id) ?? seen.appointment
  return seriesOf(content, appointment).occurrenceOrDropped(seen.originalDate)
}

export function isOnlyVisit(occurrence: Occurrence): boolean {
  return isOneOff(occurrence.appointment.data.parts) && hasUsualTime(occurrence)
}

/**
 * Whether a visit was moved onto or past another date of its series, as when a weekly one goes from March 2 to
 * March 11. "This and following" is then ambiguous, so neither it nor a change to the repeat is allowed from there.
 */
export function isMovedPastAnother({ appointment, originalDate, timing }: Occurrence): boolean {
  const [from, to] = originalDate < timing.day ? [originalDate, timing.day] : [timing.day, originalDate]
  return firstDates(appointment.data.parts, 2, from).some((date) => date !== originalDate && date <= to)
}

/** The scopes that make sense for these changes. There is always at least one; with only one, do not ask the user. */
export function scopesFor(
  draft: AppointmentDraft,
  seen: Occurrence,
  content: SectionContent,
  addsFiles = false
): EditScope[] {
  const occurrence = latestVersionOf(seen, content)
  const { parts } = occurrence.appointment.data
  const opened = draftOf(seen)
  const { details, day, start, timeZone, length, rule } = changesBetween(opened, draft)
  const { before, after } = splitAt(parts, occurrence.originalDate)
  const isFirst = before.length === 0
  const affectsEarlier = Object.keys(details).length > 0 || !!start || !!timeZone || !!length
  if (isOnlyVisit(occurrence)) return ['all']
  if (!keepsRepeat(draft, opened)) {
    if (isFirst || (rule === undefined && !day && !affectsEarlier)) return ['all']
    return affectsEarlier || rule === '' ? ['following', 'all'] : ['following']
  }
  if (!hasUsualTime(seen)) return ['one']
  // A file belongs to one visit or to the whole series.
  if (addsFiles && !affectsEarlier && !day) return ['one', 'all']
  if (isMovedPastAnother(occurrence)) return affectsEarlier && !day ? ['one', 'all'] : ['one']
  const canApplyToSeries = day ? firstDayOf(draft) === day && firstDates(before, 1, day).length === 0 : affectsEarlier
  // If the visit of March 9 was moved away, restarting the series on March 9 would undo that move.
  const displaces = day && day !== occurrence.originalDate && findOccurrence(content, seen.appointment.id, day)?.moved
  if (!canApplyToSeries || displaces) return ['one']
  const scopes: EditScope[] = ['one']
  if (!isFirst && firstDates(after, 2).length > 1) scopes.push('following')
  if (isFirst || affectsEarlier) scopes.push('all')
  return scopes
}
