import { findOccurrence, isGoingAhead } from '../../calendar/agenda'
import { carryToNewDays } from '../../calendar/editing/carryRecords'
import { scheduleEdit } from '../../calendar/editing/occurrenceEdits'
import { isInSeries, type Occurrence } from '../../calendar/occurrence'
import { firstDates, isOneOff, soleDateOf } from '../../items/series'
import { seriesOf } from '../../calendar/series'
import { childrenOf, itemsOfType, change, type AgreedId, type Edit, type Item, type SectionContent } from '../../items'
import type { Day } from '../../time'
import { checkPartCount, partGiving } from '../parts'
import type { Caveat } from '../problems'
import type { FileEvent } from '../read/event'
import { instantAt } from '../read/moments'
import { NO_DIFFERENCE, differenceOf, mergeDate, type DateDifference } from './dates'
import { mergeNotes } from './notes'
import { mergeSeries, type ImportChange, type MergedSeries } from './series'
import { importUidOf, versionOf, type Incoming } from './versions'

export interface Target {
  /** The appointment that an earlier import of the same event created, if any. */
  stored?: Item<'appointment'>
  content: SectionContent
  /** The id and salt to give the appointment if none is `stored`. */
  idIfNew: AgreedId
}

/** A calendar that holds only one appointment, with its skips and moves. */
export function calendarWithOnly(content: SectionContent, stored: Item<'appointment'> | undefined): SectionContent {
  const items: Item[] = stored ? [stored, ...childrenOf(content, stored.id, 'scheduleChange')] : []
  return { loaded: true, entries: new Map(items.map((item) => [item.id, item])) }
}

const UNSAVED = { sectionId: '', writeId: '', pending: false, isConflictCopy: false, editedAt: 0 }
const NOBODY = { accountId: '', name: '' }

/** What the content would be once an import's edits were saved. */
export function contentAfter(content: SectionContent, edits: readonly Edit[]): SectionContent {
  if (edits.length === 0) return content
  const entries = new Map(content.entries)
  for (const edit of edits) {
    if (edit.op === 'put') {
      const { id, type, data, parentId = null } = edit
      entries.set(id, { ...UNSAVED, editedBy: NOBODY, id, parentId, type, data } as Item)
    } else if (edit.op === 'change') {
      entries.set(edit.seen.id, {
        ...edit.seen,
        data: JSON.parse(JSON.stringify({ ...edit.seen.data, ...edit.patch })),
      })
    }
  }
  return { loaded: true, entries }
}

/** The original dates of the visits that were moved to this day or a later one. */
function datesMovedTo(schedule: SectionContent, firstDay: Day): Day[] {
  return itemsOfType(schedule, 'scheduleChange').flatMap(({ data: { status, timing, originalDate } }) =>
    status === 'scheduled' && timing && timing.day >= firstDay ? originalDate : []
  )
}

function differencesOf(
  { event: { parts, dates, cancels }, today }: Incoming,
  merged: MergedSeries,
  schedule: SectionContent
): Map<Day, DateDifference> {
  const differences = new Map<Day, DateDifference>()
  const [start = today] = firstDates(parts, 1)
  const isKeptPast = (date: Day): boolean => date < start && date <= today && !isOneOff(merged.parts)
  // If the file holds the whole series, a skip or move that an earlier file made and this one omits is undone.
  for (const entry of parts.length > 0 ? schedule.entries.values() : []) {
    if (entry.type !== 'scheduleChange' || !entry.data.imported || isKeptPast(entry.data.originalDate)) continue
    differences.set(entry.data.originalDate, NO_DIFFERENCE)
  }
  const [sole] = isOneOff(parts) && isOneOff(merged.parts) ? merged.parts : []
  for (const [date, given] of dates) {
    const series = partGiving(parts, date)
    differences.set(sole && series ? soleDateOf(sole) : date, differenceOf(given, date, series, merged.fingerprints))
  }
  const putOff = merged.calledOff && !cancels?.from ? datesMovedTo(schedule, today) : []
  for (const date of [...(merged.calledOff ?? []), ...putOff]) differences.set(date, { status: 'cancelled' })
  return differences
}

/** Restores a one-off that the family cancelled, if the file now gives it another start: it has been booked again. */
function rebooking(before: Occurrence | undefined, { parts }: FileEvent, merged: MergedSeries): Edit[] {
  const [part] = isOneOff(parts) && isOneOff(merged.parts) && merged.changes.includes('timing') ? merged.parts : []
  if (!part || !before || isInSeries(before) || isGoingAhead(before)) return []
  return instantAt(part.timing) === instantAt(before.part.timing) ? [] : [scheduleEdit(before, { status: 'scheduled' })]
}

/** Brings a series' new notes to the coming visits whose notes the family edited for that date alone. */
function renewOwnNotes(
  schedule: SectionContent,
  { event, today }: Incoming,
  former: string | undefined,
  others: Edit[]
): Edit[] {
  const edited = new Set(others.map((edit) => edit.op === 'change' && edit.seen.id))
  return itemsOfType(schedule, 'scheduleChange').flatMap((record) => {
    const { details, imported, originalDate, timing } = record.data
    if (!details?.notes || imported?.notes || edited.has(record.id) || (timing?.day ?? originalDate) < today) return []
    const series = partGiving(event.parts, originalDate) ?? event.parts.at(-1)
    return change(record, { details: { ...details, notes: mergeNotes(details.notes, series?.details.notes, former) } })
  })
}

/** The edits that bring one of a file's appointments into the calendar. None, if the last import said the same. */
export function editsFor(
  incoming: Incoming,
  { stored, content, idIfNew }: Target,
  caveats = new Set<Caveat>()
): { edits: Edit[]; changes: ImportChange[] } {
  const { group, event } = incoming
  const merged = mergeSeries(stored?.data, incoming, caveats)
  checkPartCount(merged.parts.length)
  const [first, ...rest] = merged.parts
  if (!first) return { edits: [], changes: [] }
  const fields: Pick<Item<'appointment'>['data'], 'parts' | 'imported'> = {
    parts: [first, ...rest],
    imported: { ...merged.fingerprints, ...versionOf(group) },
  }
  const { id } = stored ?? idIfNew
  const main: Edit = stored
    ? change(stored, fields)
    : { op: 'put', id, type: 'appointment', data: { salt: idIfNew.secret, importUid: importUidOf(group), ...fields } }

  const schedule = calendarWithOnly(content, stored)
  const differences = [...differencesOf(incoming, merged, schedule)]
  const withParts = contentAfter(schedule, differences.length > 0 ? [main] : [])
  const dateEdits = differences.flatMap(([date, difference]) => {
    const occurrence = findOccurrence(withParts, id, date)
    return (occurrence && mergeDate(occurrence, difference, merged.changes.includes('timing'), caveats)) ?? []
  })
  if (!stored) return { edits: [main, ...dateEdits], changes: [] }

  const changes = new Set(merged.changes)
  if (dateEdits.length > 0 && !merged.calledOff) changes.add('dates')
  if (changes.size === 0) return { edits: [], changes: [] }
  const revised = seriesOf(content, { ...stored, data: { ...stored.data, ...fields } })
  const handled = differences.map(([date]) => date)
  const carried = carryToNewDays(seriesOf(content, stored), revised, handled)
  const rebooked = dateEdits.length > 0 ? [] : rebooking(findOccurrence(schedule, id), event, merged)
  if (rebooked.length > 0) caveats.add('replacesOwn')
  const edits = [main, ...dateEdits, ...carried, ...rebooked]
  const renewed = changes.has('notes') ? renewOwnNotes(schedule, incoming, stored.data.imported?.notes, edits) : []
  if (renewed.length > 0) caveats.add('notesJoined')
  return { edits: [...edits, ...renewed], changes: [...changes] }
}
