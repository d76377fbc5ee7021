import { MAX_RECORD_BYTES } from '@tendfold/api'
import { isGoingAhead, nextOccurrences, pastOccurrences } from '../calendar/agenda'
import type { Occurrence } from '../calendar/occurrence'
import { isOlder, type Entry, type SectionContent } from '../items'
import { jsonBytes } from '../crypto'
import { wallClockAt } from '../time'
import { hasLookalike } from './lookalikes'
import { editsFor, calendarWithOnly, contentAfter } from './merge/edits'
import type { ImportChange } from './merge/series'
import { findImported, importedUnder, importKeyOf, versionOf, type Incoming } from './merge/versions'
import { eachPaced } from './pacing'
import { Refusal, type Caveat, type RefusalReason } from './problems'
import { readComponents, type Component } from './read/components'
import { titleOf } from './read/details'
import { readEvent } from './read/event'
import { groupEvents, type EventGroup } from './read/grouping'
import type { ImportOptions, ReadContext } from './read/moments'
import { zonesOfFile } from './read/zones'

/** An appointment in a file, with what importing it would do. */
export interface ImportCandidate {
  key: string
  state: 'new' | 'changed' | 'same'
  /** As it would be once imported: its next date or, if none is left, its last. */
  occurrence: Occurrence
  /** For a changed appointment, its next or last date as the calendar has it now. */
  before?: Occurrence
  isOver: boolean
  changes: ImportChange[]
  caveats: Caveat[]
  /** Whether its box starts ticked. */
  isSuggested: boolean
  incoming: Incoming
  /** A calendar that holds only this appointment, as it would be once imported. */
  result: SectionContent
}

export interface Refused {
  key: string
  state: 'refused'
  title: string
  reason: RefusalReason
}

export interface ImportPreview {
  /** Earliest first. */
  candidates: ImportCandidate[]
  refused: Refused[]
}

/** Room for what a record holds besides its data: its type, its salt and its author. */
const ENVELOPE_BYTES = 1024
const MAX_BYTES_A_CHARACTER = 3

function isTooLarge(entry: Entry): boolean {
  const room = MAX_RECORD_BYTES - ENVELOPE_BYTES
  if (entry.type === 'unreadable' || JSON.stringify(entry.data).length * MAX_BYTES_A_CHARACTER <= room) return false
  return jsonBytes(entry.data).length > room
}

/** With any of these, an appointment starts unticked. */
const DOUBTS: Caveat[] = ['lookalike', 'older', 'ambiguousTime']

function nearestOccurrence(schedule: SectionContent, now: number): Occurrence | undefined {
  return (
    nextOccurrences(schedule, now, 1, isGoingAhead)[0] ??
    nextOccurrences(schedule, now, 1)[0] ??
    pastOccurrences(schedule, now, 1)[0]
  )
}

function candidateOf(group: EventGroup, content: SectionContent, today: string, context: ReadContext): ImportCandidate {
  const { caveats, now } = context
  const key = importKeyOf(content, group)
  const [latest] = importedUnder(content, group)
  const incoming = { group, today, now, event: readEvent(group, latest?.data.parts[0].timing, context) }
  const stored = findImported(content, incoming)
  const schedule = calendarWithOnly(content, stored)
  const { edits, changes } = editsFor(incoming, { stored, content, idIfNew: { id: key, secret: key } }, caveats)
  const result = contentAfter(schedule, edits)
  if (edits.length > 0 && [...result.entries.values()].some(isTooLarge)) throw new Refusal('tooLarge')
  const occurrence = nearestOccurrence(result, now)
  if (!occurrence) throw new Refusal('cancelled')

  const state = !stored ? 'new' : edits.length > 0 ? 'changed' : 'same'
  if (state === 'new' && hasLookalike(content, occurrence)) caveats.add('lookalike')
  if (state === 'changed' && isOlder(versionOf(group), stored?.data.imported)) caveats.add('older')
  const isOver = occurrence.endAt <= now
  const isSuggested = (state === 'new' ? !isOver : state === 'changed') && !DOUBTS.some((doubt) => caveats.has(doubt))
  const before = state === 'changed' ? nearestOccurrence(schedule, now) : undefined
  return { key, state, occurrence, before, isOver, changes, caveats: [...caveats], isSuggested, incoming, result }
}

/** What a calendar file would do to a loaded calendar. It saves nothing. Rejects with `IcsError`. */
export async function previewImport(
  bytes: Uint8Array,
  content: SectionContent,
  options: ImportOptions
): Promise<ImportPreview> {
  const { entries, zoneBlocks } = await readComponents(bytes)
  const { groups, leftOut } = await groupEvents(entries)
  const placeInZone = zonesOfFile(zoneBlocks, options.timeZone)
  const today = wallClockAt(options.now, options.timeZone).day
  const { candidates, refused }: ImportPreview = { candidates: [], refused: [] }

  function refuse(entry: Component | undefined, reason: RefusalReason): void {
    const title = (entry && titleOf(entry)) || options.untitled
    refused.push({ key: `refused ${refused.length}`, state: 'refused', title, reason })
  }

  await eachPaced(groups, (group) => {
    try {
      candidates.push(candidateOf(group, content, today, { ...options, placeInZone, caveats: new Set() }))
    } catch (error) {
      if (!(error instanceof Refusal)) throw error
      refuse(group.main ?? group.exceptions[0], error.reason)
    }
  })
  for (const { entry, reason } of leftOut) refuse(entry, reason)
  return {
    candidates: candidates.sort((first, second) => first.occurrence.startAt - second.occurrence.startAt),
    refused,
  }
}
