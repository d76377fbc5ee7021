import { fingerprintsOfParts, type ItemData, type Fingerprints, type Part } from '../../items'
import { isOneOff, soleDateOf } from '../../items/series'
import type { Day } from '../../time'
import { nextDateOf, partGiving } from '../parts'
import type { Caveat } from '../problems'
import type { FileEvent } from '../read/event'
import { PART_FIELDS, counterpartOf, mergeParts, type PartField } from './parts'
import { firstDayAhead, withFormerStart, withKeptPast, withoutKeptPast } from './past'
import type { Incoming } from './versions'

/** What a file changes in an appointment that is already here. */
export type ImportChange = PartField | 'cancelled' | 'dates'

export interface MergedSeries {
  parts: Part[]
  fingerprints: Fingerprints
  changes: ImportChange[]
  /** Dates to show as cancelled, because the whole appointment is. */
  calledOff?: Day[]
}

type Stored = ItemData<'appointment'>

/**
 * Applies a file's cancellation. A series is made to end on its next date, which stays listed as cancelled so that the
 * family sees what happened. Earlier visits are left alone.
 */
function cancel({ parts, imported = {} }: Stored, from: Day | undefined, today: Day): MergedSeries {
  const cancelled = from ?? 'all'
  if (imported.cancelled === cancelled) return { parts, fingerprints: imported, changes: [] }
  const calledOff: Day[] = []
  const ended = parts.map((part): Part => {
    if (!part.repeat && (isOneOff(parts) || part.timing.day >= (from ?? today))) calledOff.push(soleDateOf(part))
    const day = nextDateOf(part, from ?? today)
    if (!day || !part.repeat) return part
    calledOff.push(day)
    return { ...part, repeat: { ...part.repeat, ending: { type: 'until', day } } }
  })
  // Store the fingerprint of the shortened ending. If a later file books the series again, its ending then counts as a
  // change, which brings the later dates back.
  const { ending = '' } = fingerprintsOfParts(ended)
  return { parts: ended, fingerprints: { ...imported, ending, cancelled }, changes: ['cancelled'], calledOff }
}

function update({ parts, imported = {} }: Stored, given: Part[], ahead: Day, caveats: Set<Caveat>): MergedSeries {
  const current = withoutKeptPast(parts, imported)
  const theirs = withFormerStart(given, current, imported, ahead)
  const fingerprints = fingerprintsOfParts(theirs)
  const changes = PART_FIELDS.filter((field) => fingerprints[field] !== imported[field])
  const noting = (keptBefore?: Day): Fingerprints => (keptBefore ? { ...fingerprints, keptBefore } : fingerprints)
  if (changes.length === 0) return { parts, fingerprints: noting(imported.keptBefore), changes }
  const ours = fingerprintsOfParts(current)
  const contested = changes.filter((field) => ours[field] !== imported[field] && ours[field] !== fingerprints[field])
  for (const field of contested) caveats.add(field === 'notes' ? 'notesJoined' : 'replacesOwn')
  const contestedNotes = contested.includes('notes') ? (imported.notes ?? '') : undefined
  const merged = withKeptPast(mergeParts(current, theirs, { changed: changes, contestedNotes }), parts, ahead)
  return { parts: merged.parts, fingerprints: noting(merged.keptBefore), changes }
}

/** A date that the file describes, but that no part gives, becomes a part of its own. */
function partsOutside(parts: readonly Part[], { dates }: FileEvent): Part[] {
  return [...dates].flatMap(([originalDate, { status, alone }]) => {
    if (!alone || status !== 'scheduled' || partGiving(parts, originalDate)) return []
    const { contactId, needsRide, routine } = counterpartOf(alone, parts).details
    return [
      { ...alone, originalDate, details: { ...alone.details, contactId, needsRide, ...(routine && { routine }) } },
    ]
  })
}

/** The parts that an appointment has once a file is applied. None, if it is new and the file only cancels it. */
export function mergeSeries(
  stored: Stored | undefined,
  { event, today, now }: Incoming,
  caveats: Set<Caveat>
): MergedSeries {
  if (!stored || event.parts.length > 0) {
    const theirs = [...partsOutside(event.parts, event), ...event.parts]
    return stored
      ? update(stored, theirs, firstDayAhead(stored.parts, today, now), caveats)
      : { parts: theirs, fingerprints: fingerprintsOfParts(theirs), changes: [] }
  }
  if (event.cancels) return cancel(stored, event.cancels.from, today)
  const added = partsOutside(stored.parts, event)
  return {
    parts: [...added, ...stored.parts],
    fingerprints: stored.imported ?? {},
    changes: added.length > 0 ? ['dates'] : [],
  }
}
