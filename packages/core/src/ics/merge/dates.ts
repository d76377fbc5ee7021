import { scheduleEdit } from '../../calendar/editing/occurrenceEdits'
import { recordOf, type Occurrence } from '../../calendar/occurrence'
import {
  fingerprintOf,
  timingText,
  TEXT_FIELDS,
  type Edit,
  type Fingerprints,
  type OccurrenceStatus,
  type Part,
  type Timing,
} from '../../items'
import { timingOn } from '../../calendar/timing'
import type { Day } from '../../time'
import type { Caveat } from '../problems'
import type { Texts } from '../read/details'
import type { FileDate } from '../read/event'
import { mergeNotes } from './notes'

/** How one date differs from its series. */
export interface DateDifference extends Texts {
  status: OccurrenceStatus
  timing?: Timing
}

export const NO_DIFFERENCE: DateDifference = { status: 'scheduled' }

const isUsual = (timing: Timing, part: Part, date: Day): boolean =>
  timingText(timing) === timingText(timingOn(part, date))

function fingerprintsOf({ status, timing, ...texts }: DateDifference): Fingerprints {
  const fingerprints: Fingerprints = { status, ...(timing && { timing: timingText(timing) }) }
  for (const field of TEXT_FIELDS) if (texts[field] !== undefined) fingerprints[field] = fingerprintOf(texts[field])
  return fingerprints
}

/**
 * Works out how a date in the file differs from its series. If the file holds the date without its series, its texts
 * are compared with `seriesFingerprints`, which the last import stored.
 */
export function differenceOf(
  given: FileDate,
  date: Day,
  series: Part | undefined,
  seriesFingerprints: Fingerprints
): DateDifference {
  const difference: DateDifference = { status: given.status }
  const timing = given.alone?.timing
  if (timing && !(series && isUsual(timing, series, date))) difference.timing = timing
  for (const field of TEXT_FIELDS) {
    const text = given.texts?.[field]
    if (series ? text !== series.details[field] : fingerprintOf([text]) !== seriesFingerprints[field])
      difference[field] = text
  }
  return difference
}

/**
 * The edit that applies what the file says about one date, or undefined if the last import said the same. Where the
 * family skipped or moved that date themselves, their choice stays.
 */
export function mergeDate(
  occurrence: Occurrence,
  theirs: DateDifference,
  seriesMoved: boolean,
  caveats: Set<Caveat>
): Edit | undefined {
  const ours = recordOf(occurrence, 'scheduleChange')?.data
  const before = ours?.imported ?? fingerprintsOf(NO_DIFFERENCE)
  const imported = fingerprintsOf(theirs)
  const hasChanged = (field: keyof DateDifference): boolean => before[field] !== imported[field]
  const changedTexts = TEXT_FIELDS.filter(hasChanged)
  // When the series moves, write the date's own time again, so that it does not move along.
  const isPlaced = hasChanged('timing') || (seriesMoved && !!theirs.timing)
  const isRescheduled = hasChanged('status') || isPlaced
  if (!isRescheduled && changedTexts.length === 0) return undefined

  const patch: Parameters<typeof scheduleEdit>[1] & { imported: Fingerprints } = { imported }
  const formerNotes = before.notes ?? occurrence.appointment.data.imported?.notes
  for (const field of changedTexts) {
    const own = ours?.details?.[field]
    const isContested = own !== undefined && own !== theirs[field] && fingerprintOf(own) !== before[field]
    if (isContested) caveats.add(field === 'notes' ? 'notesJoined' : 'replacesOwn')
    const text =
      isContested && field === 'notes'
        ? mergeNotes(own, theirs.notes ?? occurrence.part.details.notes, formerNotes)
        : theirs[field]
    patch.details = { ...ours?.details, ...patch.details, [field]: text }
  }
  const weMoved =
    ours?.timing && timingText(ours.timing) !== before.timing && timingText(ours.timing) !== imported.timing
  const weCalledOff = ours && ours.status !== 'scheduled' && ours.status !== before.status
  if ((weMoved && theirs.status !== 'cancelled') || (weCalledOff && theirs.status === 'scheduled')) {
    if (isRescheduled) caveats.add('keptOwn')
    // If an earlier file cancelled this date, and the family did not, this file may restore it.
    if (!weCalledOff && theirs.status === 'scheduled') patch.status = theirs.status
  } else {
    const { timing } = theirs
    if (hasChanged('status')) patch.status = theirs.status
    if (isPlaced) {
      patch.timing = timing && isUsual(timing, occurrence.part, occurrence.originalDate) ? undefined : timing
    }
  }
  return scheduleEdit(occurrence, patch)
}
