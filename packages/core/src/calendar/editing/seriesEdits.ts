import { findItem, change, type Edit, type OccurrenceStatus, type Part, type SectionContent } from '../../items'
import type { Day } from '../../time'
import { findOccurrence } from '../agenda'
import { recordOf, type Occurrence } from '../occurrence'
import { firstDates, hasDate, splitAt } from '../parts'
import { seriesOf } from '../series'
import { timingOn } from '../timing'
import { carryToNewDays, carryToNewZone, detailsOnto, handOver, writtenNotes } from './carryRecords'
import { draftOf, keepsRepeat, type AppointmentDraft } from './draft'
import { changesBetween, collide, detailsBeyond, isSameTiming, type DraftChanges } from './draftChanges'
import { heirsAfter } from './heirs'
import { scheduleEdit } from './occurrenceEdits'
import { firstDayOf } from './repeatDraft'
import { reviseParts, standalone } from './reviseParts'

export type EditScope = 'one' | 'following' | 'all'

export interface Revision {
  edits: Edit[]
  /** Names the occurrence to show afterwards. */
  originalDate: Day
}

/** The occurrence as it is now, after whatever was synced since the user saw it. */
function latest(seen: Occurrence, content: SectionContent): Occurrence {
  const appointment = findItem(content, 'appointment', seen.appointment.id) ?? seen.appointment
  return seriesOf(content, appointment).occurrenceOrDropped(seen.originalDate)
}

/** What others changed meanwhile, in the occurrence and, where the scope reaches further, in each part. */
function syncedChanges(seen: Occurrence, current: Occurrence, scope: EditScope): DraftChanges[] {
  const draftOn = (day: Day, of: Occurrence, part: Part): AppointmentDraft =>
    draftOf({ ...of, part, details: part.details, timing: { ...part.timing, day } })
  const parts = scope === 'one' || seen.appointment === current.appointment ? [] : current.appointment.data.parts
  const inParts = parts.map((part) => {
    const [day = part.timing.day] = firstDates([part], 1)
    const former = seen.appointment.data.parts.find((each) => hasDate([each], day)) ?? seen.part
    return changesBetween(draftOn(day, seen, former), draftOn(day, current, part))
  })
  return [changesBetween(draftOf(seen), draftOf(current)), ...inParts]
}

function isOneOff({ appointment, originalDate }: Occurrence): boolean {
  const { parts } = appointment.data
  return parts.length === 1 && !parts[0].repeat && hasDate(parts, originalDate)
}

/** A visit that was moved past another of its series cannot speak for those that follow it, nor for the repeat. */
export function isOutOfTurn({ appointment, originalDate, timing }: Occurrence): boolean {
  const [from, to] = originalDate < timing.day ? [originalDate, timing.day] : [timing.day, originalDate]
  return firstDates(appointment.data.parts, 2, from).some((date) => date !== originalDate && date <= to)
}

/** The scopes that make sense for these changes, never none. With only one, there is nothing to ask. */
export function scopesFor(draft: AppointmentDraft, seen: Occurrence, content: SectionContent): EditScope[] {
  const occurrence = latest(seen, content)
  const { parts } = occurrence.appointment.data
  const opened = draftOf(seen)
  const { details, day, start, timeZone, length, rule } = changesBetween(opened, draft)
  const { before, after } = splitAt(parts, occurrence.originalDate)
  const isFirst = before.length === 0
  const reachesEarlier = Object.keys(details).length > 0 || !!start || !!timeZone || !!length
  if (isOneOff(occurrence)) return ['all']
  if (!keepsRepeat(draft, opened)) {
    if (isFirst || (rule === undefined && !day && !reachesEarlier)) return ['all']
    return reachesEarlier || rule === '' ? ['following', 'all'] : ['following']
  }
  if (isOutOfTurn(occurrence)) return reachesEarlier && !day ? ['one', 'all'] : ['one']
  const canLeadSeries = day ? firstDayOf(draft) === day && firstDates(before, 1, day).length === 0 : reachesEarlier
  // Taking over the date of another visit would undo its move.
  const displaces = day && day !== occurrence.originalDate && findOccurrence(content, seen.appointment.id, day)?.moved
  if (!canLeadSeries || displaces) return ['one']
  const scopes: EditScope[] = ['one']
  if (!isFirst && firstDates(after, 2).length > 1) scopes.push('following')
  if (isFirst || reachesEarlier) scopes.push('all')
  return scopes
}

/** Stores only how an occurrence differs from its series, which goes on supplying the rest. */
function ownEdits(occurrence: Occurrence, wanted: Part, status: OccurrenceStatus, seen = occurrence): Edit[] {
  const { part, originalDate } = occurrence
  const timing = isSameTiming(wanted.timing, timingOn(part, originalDate)) ? undefined : wanted.timing
  const own = detailsBeyond(wanted.details, part.details)
  const details = Object.keys(own).length > 0 ? own : undefined
  const isPlain = !timing && !details && status === 'scheduled' && !recordOf(occurrence, 'scheduleChange')
  return isPlain ? [] : [scheduleEdit(seen, { status, timing, details })]
}

/** The form's switch has the last word over an earlier tap. */
function overruleTap(occurrence: Occurrence, { details }: DraftChanges): Edit[] {
  const ride = recordOf(occurrence, 'ride')
  return ride?.data.needed !== undefined && 'needsRide' in details ? [change(ride, { needed: undefined })] : []
}

/**
 * Works what the user changed since `draftOf(seen)` onto the version in `content`. Where someone else has changed the
 * same thing meanwhile, the vault keeps their version as a conflict copy.
 */
export function planRevision(
  draft: AppointmentDraft,
  seen: Occurrence,
  scope: EditScope,
  content: SectionContent
): Revision {
  const occurrence = latest(seen, content)
  const { appointment, originalDate } = occurrence
  const status = recordOf(occurrence, 'scheduleChange')?.data.status ?? 'scheduled'
  const changes = changesBetween(draftOf(seen), draft)
  const basis = syncedChanges(seen, occurrence, scope).some((theirs) => collide(changes, theirs)) ? seen : occurrence
  const wanted = standalone(occurrence, changes)
  const stored = appointment.data.parts
  const isAlone = scope === 'one' && !isOneOff(occurrence)
  const edits = overruleTap(occurrence, changes)
  if (isAlone && hasDate(stored, originalDate))
    return { edits: [...edits, ...ownEdits(occurrence, wanted, status, basis)], originalDate }

  // A sync took this date out of the series, and the user's work needs somewhere to go.
  const comesBack = isAlone || (scope === 'following' && firstDates(stored, 1, originalDate).length === 0)
  const result = comesBack
    ? { parts: [...stored, wanted], date: originalDate }
    : reviseParts(occurrence, changes, scope === 'following' ? scope : 'all')
  const [first = wanted, ...rest] = result.parts
  const parts: typeof stored = [first, ...rest]
  const series = seriesOf(content, { ...appointment, data: { ...appointment.data, parts } })
  edits.push(change(basis.appointment, { parts }))
  const settled: Day[] = []
  const heir = hasDate(parts, result.date) ? series.occurrenceOn(result.date) : undefined
  const isOnFormDay = result.date === originalDate || result.date === draft.day
  const isSameVisit = heir && (isOnFormDay || (!hasDate(stored, result.date) && !writtenNotes(occurrence)))
  if (isSameVisit) {
    const keepsOwnDay = result.date === originalDate || (occurrence.moved && occurrence.timing.day !== originalDate)
    const timing = keepsOwnDay ? wanted.timing : { ...wanted.timing, day: result.date }
    const handed = result.date === originalDate ? [] : handOver(occurrence, heir)
    const details = result.date === originalDate ? wanted.details : detailsOnto(heir, wanted.details)
    const brought = [...handed, ...ownEdits(heir, { ...wanted, timing, details }, status)]
    edits.push(...brought)
    settled.push(originalDate)
    // Otherwise the date is free for what was arranged in its own week.
    if (isOnFormDay || brought.length > 0) settled.push(result.date)
  }
  edits.push(...carryToNewDays(seriesOf(content, appointment), series, settled, heirsAfter(occurrence, changes.day)))
  if (!comesBack) edits.push(...carryToNewZone(series, seen, draft.timeZone, scope === 'all', settled))
  return { edits, originalDate: firstDates(parts, 1, result.date)[0] ?? firstDates(parts, 1)[0] ?? originalDate }
}

/** What to hand to `vault.save` for a draft with no problems, begun as `draftOf(seen)`. */
export function seriesEdits(
  draft: AppointmentDraft,
  seen: Occurrence,
  scope: EditScope,
  content: SectionContent
): Edit[] {
  return planRevision(draft, seen, scope, content).edits
}
