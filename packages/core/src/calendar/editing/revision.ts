import { change, type Edit, type OccurrenceStatus, type Part, type SectionContent } from '../../items'
import type { Day } from '../../time'
import { recordOf, type Occurrence } from '../occurrence'
import { firstDates, hasDate } from '../parts'
import { seriesOf, type Series } from '../series'
import { timingOn } from '../timing'
import { carryToNewDays, carryToNewZone, combinedDetails, moveRecords, visitNotesOf } from './carryRecords'
import { draftOf, type AppointmentDraft } from './draft'
import { changesBetween, collide, differingDetails, isSameTiming, type DraftChanges } from './draftChanges'
import { scheduleEdit } from './occurrenceEdits'
import { replacementsAfterMove } from './replacementDates'
import { reviseParts, asOwnPart, type RevisedParts } from './reviseParts'
import { isOneOff, latestVersionOf, type EditScope } from './scopes'

export interface Revision {
  edits: Edit[]
  /** The original date of the occurrence to show once the edits are saved. */
  originalDate: Day
}

/** What the user asked for, set against the calendar as it is now. */
interface EditRequest {
  draft: AppointmentDraft
  scope: EditScope
  content: SectionContent
  changes: DraftChanges
  /** The occurrence as it was when the form opened. */
  seen: Occurrence
  /** The same occurrence now. */
  current: Occurrence
  /** What the edits are based on: `seen` if someone else changed the same thing meanwhile, or else `current`. */
  basis: Occurrence
  /** `current` with the changes made. */
  wanted: Part
  status: OccurrenceStatus
}

/** What others changed while the form was open: in this occurrence and, unless the scope is `one`, in every part. */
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

/** Makes one occurrence look like `wanted`. Only what differs from its series is stored; the rest follows the series. */
function differenceEdits(occurrence: Occurrence, wanted: Part, status: OccurrenceStatus, seen = occurrence): Edit[] {
  const { part, originalDate } = occurrence
  const timing = isSameTiming(wanted.timing, timingOn(part, originalDate)) ? undefined : wanted.timing
  const own = differingDetails(wanted.details, part.details)
  const details = Object.keys(own).length > 0 ? own : undefined
  const isPlain = !timing && !details && status === 'scheduled' && !recordOf(occurrence, 'scheduleChange')
  return isPlain ? [] : [scheduleEdit(seen, { status, timing, details })]
}

/** If the form's "needs a ride" switch was changed, it replaces what was chosen with a tap on the visit's screen. */
function clearRideOverride(occurrence: Occurrence, { details }: DraftChanges): Edit[] {
  const ride = recordOf(occurrence, 'ride')
  return ride?.data.needed !== undefined && 'needsRide' in details ? [change(ride, { needed: undefined })] : []
}

/**
 * Brings the edited visit, with its records, to the `date` that it has in the revised series. `handled` lists the dates
 * whose records this has dealt with.
 */
function placeEditedVisit(request: EditRequest, revised: Series, date: Day): { edits: Edit[]; handled: Day[] } {
  const { draft, current, wanted, status } = request
  const { originalDate } = current
  const target = hasDate(revised.appointment.data.parts, date) ? revised.occurrenceOn(date) : undefined
  if (target && date === originalDate) return { edits: differenceEdits(target, wanted, status), handled: [date] }

  // The visit goes to a date that the user did not choose only if that date is new and the visit has not taken place.
  const isChosenDate = date === draft.day
  const isSameVisit = isChosenDate || (!hasDate(current.appointment.data.parts, date) && !visitNotesOf(current))
  if (!target || !isSameVisit) return { edits: [], handled: [] }

  const keepsOwnDay = current.moved && current.timing.day !== originalDate
  const timing = keepsOwnDay ? wanted.timing : { ...wanted.timing, day: date }
  const details = combinedDetails(target, wanted.details)
  const edits = [...moveRecords(current, target), ...differenceEdits(target, { ...wanted, timing, details }, status)]
  // Say Thursdays become Mondays, edited on March 4, so that `date` is March 8. If March 4 brings nothing along,
  // March 8 is left free for the driver and questions of March 11, which is in the same week.
  return { edits, handled: isChosenDate || edits.length > 0 ? [originalDate, date] : [originalDate] }
}

/** Gives the appointment new parts, and moves the records of the dates that it loses to the dates that it gains. */
function replaceParts(request: EditRequest, result: RevisedParts): Revision & { revised: Series; handled: Day[] } {
  const { content, changes, current, basis, wanted } = request
  const { appointment } = current
  const [first = wanted, ...rest] = result.parts
  const parts: typeof appointment.data.parts = [first, ...rest]
  const revised = seriesOf(content, { ...appointment, data: { ...appointment.data, parts } })
  const { edits, handled } = placeEditedVisit(request, revised, result.date)
  const carried = carryToNewDays(
    seriesOf(content, appointment),
    revised,
    handled,
    replacementsAfterMove(current, changes.day)
  )
  return {
    edits: [change(basis.appointment, { parts }), ...edits, ...carried],
    originalDate: firstDates(parts, 1, result.date)[0] ?? firstDates(parts, 1)[0] ?? current.originalDate,
    revised,
    handled,
  }
}

/** Changes the appointment itself: all of it, or with the scope `following`, from the edited visit on. */
function planSeries(request: EditRequest): Revision {
  const { draft, scope, changes, seen, current } = request
  const result = reviseParts(current, changes, scope === 'following' ? scope : 'all')
  const { edits, originalDate, revised, handled } = replaceParts(request, result)
  return { edits: [...edits, ...carryToNewZone(revised, seen, draft.timeZone, scope === 'all', handled)], originalDate }
}

/** A sync took the edited date out of its series. It is added back as a part of its own, so that the edit is kept. */
function planAddingBack(request: EditRequest): Revision {
  const { current, wanted } = request
  const parts = [...current.appointment.data.parts, wanted]
  const { edits, originalDate } = replaceParts(request, { parts, date: current.originalDate })
  return { edits, originalDate }
}

function planOne(request: EditRequest): Revision {
  const { current, basis, wanted, status } = request
  if (isOneOff(current)) return planSeries(request)
  if (!hasDate(current.appointment.data.parts, current.originalDate)) return planAddingBack(request)
  return { edits: differenceEdits(current, wanted, status, basis), originalDate: current.originalDate }
}

function planFollowing(request: EditRequest): Revision {
  const { appointment, originalDate } = request.current
  const hasDatesLeft = firstDates(appointment.data.parts, 1, originalDate).length > 0
  return hasDatesLeft ? planSeries(request) : planAddingBack(request)
}

const PLAN_BY_SCOPE = { one: planOne, following: planFollowing, all: planSeries }

/**
 * The edits that save a valid draft which began as `draftOf(seen)`. Only what the user changed is applied, and to the
 * version now in `content`. If someone else changed the same thing meanwhile, the vault keeps theirs as a conflict copy.
 */
export function planRevision(
  draft: AppointmentDraft,
  seen: Occurrence,
  scope: EditScope,
  content: SectionContent
): Revision {
  const current = latestVersionOf(seen, content)
  const changes = changesBetween(draftOf(seen), draft)
  const collides = syncedChanges(seen, current, scope).some((theirs) => collide(changes, theirs))
  const { edits, originalDate } = PLAN_BY_SCOPE[scope]({
    draft,
    scope,
    content,
    changes,
    seen,
    current,
    basis: collides ? seen : current,
    wanted: asOwnPart(current, changes),
    status: recordOf(current, 'scheduleChange')?.data.status ?? 'scheduled',
  })
  return { edits: [...clearRideOverride(current, changes), ...edits], originalDate }
}
