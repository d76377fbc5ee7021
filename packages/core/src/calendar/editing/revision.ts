import { change, type Edit, type OccurrenceStatus, type Part, type SectionContent } from '../../items'
import { firstDates, hasDate } from '../../items/series'
import type { Day } from '../../time'
import { hasUsualTime, recordOf, type Occurrence } from '../occurrence'
import { formerDaysOf, replacementsFor } from '../replacementDates'
import { seriesOf, type Series } from '../series'
import { timingOn } from '../timing'
import { carryToNewDays, combinedDetails, moveRecords, visitNotesOf } from './carryRecords'
import { draftOf, type AppointmentDraft } from './draft'
import { changesBetween, differingDetails, isSameTiming, setsDates, type DraftChanges } from './draftChanges'
import { retimeMovedVisits, retimingEdits } from './movedVisits'
import { scheduleEdit } from './occurrenceEdits'
import { keepingPastVisits } from './pastVisits'
import type { NewDates } from './removedVisits'
import { reviseParts, asOwnPart, type RevisedParts } from './reviseParts'
import { isOnlyVisit, latestVersionOf, type EditScope } from './scopes'

export interface Revision {
  edits: Edit[]
  /** The original date of the occurrence to show once the edits are saved. */
  originalDate: Day
  /** Present if the edit changes which dates the series has. */
  dates?: NewDates
  /** The new dates begin only today, because they would otherwise have removed visits that have taken place. */
  keepsPast?: boolean
}

/** What the user asked for. */
interface EditRequest {
  draft: AppointmentDraft
  scope: EditScope
  content: SectionContent
  changes: DraftChanges
  /** The occurrence that the edits are made from. The vault merges them with whatever has been synced since. */
  seen: Occurrence
  /** The same occurrence now. */
  current: Occurrence
  now: number
  /** The moved visits that are to take the series' new time: see `visitsLeftAtFormerTime`. */
  followers: readonly Occurrence[]
}

const statusOf = (visit: Occurrence): OccurrenceStatus => recordOf(visit, 'scheduleChange')?.data.status ?? 'scheduled'

/** A visit that was called off is booked again when it alone gets a new date. A skip goes along with its series' days. */
function statusAfter({ seen, scope, changes }: EditRequest, visit = seen): OccurrenceStatus {
  return changes.day && (scope === 'one' || isOnlyVisit(seen)) ? 'scheduled' : statusOf(visit)
}

/** Makes one occurrence look like `wanted`. Only what differs from its series is stored; the rest follows the series. */
function differenceEdits(occurrence: Occurrence, wanted: Part, status: OccurrenceStatus): Edit[] {
  const { part, originalDate } = occurrence
  const timing = isSameTiming(wanted.timing, timingOn(part, originalDate)) ? undefined : wanted.timing
  const own = differingDetails(wanted.details, part.details)
  const details = Object.keys(own).length > 0 ? own : undefined
  const isPlain = !timing && !details && status === 'scheduled' && !recordOf(occurrence, 'scheduleChange')
  return isPlain ? [] : [scheduleEdit(occurrence, { status, timing, details })]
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
  const { draft, content, changes, seen } = request
  const { appointment, originalDate } = seen
  const target = hasDate(revised.appointment.data.parts, date) ? revised.occurrenceOn(date) : undefined
  if (target && date === originalDate) {
    const edits = differenceEdits({ ...seen, part: target.part }, asOwnPart(seen, changes), statusAfter(request))
    return { edits, handled: [date] }
  }

  // Records that arrived while the form was open have to move too.
  const visit = seriesOf(content, appointment).occurrenceOrDropped(originalDate)
  // The visit goes to a date that the user did not choose only if that date is new and the visit has not taken place.
  const isChosenDate = date === draft.day
  const isSameVisit = isChosenDate || (!hasDate(appointment.data.parts, date) && !visitNotesOf(visit))
  if (!target || !isSameVisit) return { edits: [], handled: [] }

  const wanted = asOwnPart(visit, changes)
  const keepsOwnDay = visit.moved && visit.timing.day !== originalDate
  const timing = keepsOwnDay ? wanted.timing : { ...wanted.timing, day: date }
  const details = combinedDetails(target, wanted.details)
  const edits = [
    ...moveRecords(visit, target),
    ...differenceEdits(target, { ...wanted, timing, details }, statusAfter(request, visit)),
  ]
  // Say Thursdays become Mondays, edited on March 4, so that `date` is March 8. If March 4 brings nothing along,
  // March 8 is left free for the driver and questions of March 11, which is in the same week.
  return { edits, handled: isChosenDate || edits.length > 0 ? [originalDate, date] : [originalDate] }
}

/** Gives the appointment new parts, and moves the records of the dates that it loses to the dates that it gains. */
function replaceParts(request: EditRequest, result: RevisedParts): Revision {
  const { content, changes, seen, current, followers } = request
  const { appointment } = seen
  const [first = asOwnPart(seen, changes), ...rest] = result.parts
  const parts: typeof appointment.data.parts = [first, ...rest]
  // The records at hand are about to be moved, so the plan is made on a series that does not read them as stranded.
  const unmarked = ({ replaces, ...part }: Part): Part => part
  const revised = seriesOf(content, {
    ...appointment,
    data: { ...appointment.data, parts: [unmarked(first), ...rest.map(unmarked)] },
  })
  const { edits, handled } = placeEditedVisit(request, revised, result.date)
  const timings = retimeMovedVisits(request, followers)
  const before = seriesOf(content, current.appointment)
  const replacements = replacementsFor(formerDaysOf(seen, changes.day))
  const dates = setsDates(changes) ? { before, parts, replacements } : undefined
  if (dates) edits.push(...carryToNewDays(before, revised, handled, replacements, timings))
  // New dates replace any that were synced meanwhile. Otherwise the series keeps those that it has now.
  const dated = dates || appointment === current.appointment ? parts : current.appointment.data.parts
  return {
    edits: [change(appointment, { parts }), ...edits, ...retimingEdits(timings, edits)],
    originalDate: firstDates(dated, 1, result.date)[0] ?? firstDates(dated, 1)[0] ?? seen.originalDate,
    dates,
  }
}

/** Changes the appointment itself: all of it, or with the scope `following`, from the edited visit on. */
function planSeries(request: EditRequest): Revision {
  const { changes, seen } = request
  const scope = request.scope === 'following' ? 'following' : 'all'
  const revised = reviseParts(seen, changes, scope)
  const withPast = setsDates(changes) ? keepingPastVisits(revised, request, scope) : undefined
  return { ...replaceParts(request, withPast ?? revised), keepsPast: withPast !== undefined }
}

/** The edited date has left its series. It is added back as a part of its own, so that the edit is kept. */
function planAddingBack(request: EditRequest): Revision {
  const { current, changes } = request
  const parts = [...current.appointment.data.parts, asOwnPart(current, changes)]
  return replaceParts({ ...request, seen: current }, { parts, date: current.originalDate })
}

function planOne(request: EditRequest): Revision {
  const { seen, current, changes } = request
  if (!hasUsualTime(current)) return planAddingBack(request)
  if (isOnlyVisit(seen) && isOnlyVisit(current)) return planSeries(request)
  return {
    edits: differenceEdits(seen, asOwnPart(seen, changes), statusAfter(request)),
    originalDate: seen.originalDate,
  }
}

function planFollowing(request: EditRequest): Revision {
  const { appointment, originalDate } = request.current
  const hasDatesLeft = firstDates(appointment.data.parts, 1, originalDate).length > 0
  return hasDatesLeft ? planSeries(request) : planAddingBack(request)
}

const PLAN_BY_SCOPE = { one: planOne, following: planFollowing, all: planSeries }

/** The edits that save a valid draft which began as `draftOf(seen)`. They apply only what the user changed. */
export function planRevision(
  draft: AppointmentDraft,
  seen: Occurrence,
  scope: EditScope,
  content: SectionContent,
  now: number,
  followers: readonly Occurrence[] = []
): Revision {
  const current = latestVersionOf(seen, content)
  const changes = changesBetween(draftOf(seen), draft)
  const revision = PLAN_BY_SCOPE[scope]({ draft, scope, content, changes, seen, current, now, followers })
  return { ...revision, edits: [...clearRideOverride(current, changes), ...revision.edits] }
}
