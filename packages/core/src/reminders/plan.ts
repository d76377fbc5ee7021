import { deriveId } from '@tendfold/api'
import { occurrenceId, occurrenceKey, type Occurrence } from '../calendar/occurrence'
import type { ScheduledReminder } from '../device'
import { formerIdsOf, isReady, memoize, type EntrySort } from '../items'
import { findEntry, isOutstanding, sortsIn, type DatedEntry, type DatedSection } from '../schedule'
import type { Settings } from '../state'
import { MINUTE_MS } from '../time'
import { listenerOf, type ReminderChoices } from './audience'
import { keyOf, type Ledger, type LedgerLine } from './ledger'
import { earlierByEntry, timesOwed, type Earlier } from './owed'
import { MAX_SCHEDULED, fitIntoRoom } from './room'
import { countedFrom, ringTimesAhead, ringTimesDelayed, type RingTimes } from './times'
import { namedTitleOf, privateTitleOf, type ReminderWords } from './titles'

/** How long a delivered reminder outlasts its visit, which may have no length at all. */
const LINGER_MS = 60 * MINUTE_MS
const OPEN_FOR_MORE_ID = 'open-for-more'
/** More rings in one moment tell the user nothing new, and Android shows only so many for one app. */
const MAX_AT_ONCE = 20

export interface ReminderFacts {
  now: number
  /** The phone's. */
  timeZone: string
  accountId: string
  idSalt: string
  sections: DatedSection[]
  settings: ReminderChoices & Pick<Settings, 'namesInReminders'>
  words: ReminderWords
  ledger: Ledger
  /** What the system is holding, by id. */
  scheduled: ReadonlyMap<string, ScheduledReminder>
  delivered: string[]
}

export interface PlannedReminder extends ScheduledReminder {
  /** Absent for the notice that asks the user to open the app. */
  line?: LedgerLine
}

export interface ReminderPlan {
  /** Everything that has yet to ring. A time that is not after `now` means at once. */
  wanted: PlannedReminder[]
  /** Delivered reminders to take off the screen. */
  dismiss: string[]
  /** Ledger lines to add or replace, by id, that need nothing of the system. */
  noted: [string, LedgerLine][]
}

/**
 * A reminder that may or may not be among the 60 that fit. Working out an id is slow, so only those that fit are built.
 */
interface Candidate {
  at: number
  sort: EntrySort
  /** These two break ties, so that the same ones fit in every pass. */
  startAt: number
  key: string
  build(): PlannedReminder
}

function soonestFirst(first: Candidate, second: Candidate): number {
  return first.at - second.at || first.startAt - second.startAt || (first.key < second.key ? -1 : 1)
}

const visitPrefixOf = memoize((occurrence: Occurrence) => occurrenceId('reminder', occurrence))

/** The system keeps ids in the clear, so they are salted, and those of every sort look alike. */
function idOf(entry: DatedEntry, at: number, { idSalt }: ReminderFacts): string {
  const prefix = entry.sort === 'visit' ? visitPrefixOf(entry.occurrence) : deriveId('reminder', idSalt, entry.key)
  return `${prefix}-${at.toString(36)}`
}

function reminderAt(at: number, { entry, startAt, times }: RingTimes, facts: ReminderFacts): PlannedReminder {
  const { relative, section, sort, seriesId, item, originalDate } = entry
  const named = facts.settings.namesInReminders
  const about = { profileId: relative.id, sectionId: section.id, sort, seriesId, itemId: item.id, originalDate }
  const id = idOf(entry, at, facts)
  const unadjustedAt = (times.find((time) => time.at === at) ?? facts.ledger.get(id))?.unadjustedAt
  return {
    id,
    at,
    title: named ? namedTitleOf(entry, facts.words) : privateTitleOf(sort, facts.words),
    line: { ...about, startAt, at, unadjustedAt, named, fate: at > facts.now ? 'awaited' : undefined },
  }
}

/** An item that was deleted and restored has a new id, and what rang under its old one must not ring again. */
function earlierFor({ item, seriesId, originalDate }: DatedEntry, earlier: Map<string, Earlier[]>): Earlier[] {
  const ids = seriesId === item.id ? [...formerIdsOf(item), seriesId] : [seriesId]
  return ids.flatMap((id) => earlier.get(occurrenceKey(id, originalDate)) ?? [])
}

function candidatesOf(held: DatedSection, facts: ReminderFacts, earlier: Map<string, Earlier[]>): Candidate[] {
  const { now, timeZone, accountId, settings } = facts
  const phone = { now, timeZone, listener: listenerOf(accountId, settings) }
  const waiting = [...facts.scheduled.keys()].flatMap((id) => facts.ledger.get(id) ?? [])
  const ahead = sortsIn(held).flatMap((sort) => ringTimesAhead(held, sort, phone, MAX_SCHEDULED + 1))
  const eachOnce = new Map([...ahead, ...ringTimesDelayed(held, waiting, phone)].map((each) => [each.entry.key, each]))
  return [...eachOnce.values()].flatMap((ringTimes) => {
    const { key, sort } = ringTimes.entry
    return timesOwed(ringTimes, earlierFor(ringTimes.entry, earlier), now).map((at) => ({
      at,
      sort,
      startAt: ringTimes.startAt,
      key,
      build: () => reminderAt(at, ringTimes, facts),
    }))
  })
}

/**
 * While a section is still being decrypted, its scheduled reminders are left alone, except that names are taken out if
 * they are no longer allowed.
 */
function keptFor({ section }: DatedSection, { scheduled, ledger, settings, words }: ReminderFacts): Candidate[] {
  return [...scheduled.values()].flatMap(({ id, at, title }) => {
    const line = ledger.get(id)
    if (line?.sectionId !== section.id) return []
    const kept = settings.namesInReminders
      ? { id, at, title, line }
      : { id, at, title: privateTitleOf(line.sort, words), line: { ...line, named: false } }
    return { at, sort: line.sort, startAt: line.startAt, key: keyOf(line), build: () => kept }
  })
}

function sectionOf({ sectionId }: LedgerLine, { sections }: ReminderFacts): DatedSection | undefined {
  return sections.find(({ section }) => section.id === sectionId)
}

/** A visit's reminder stays until the visit is over, and any other until its date is no longer due. */
function mayStayOnScreen(line: LedgerLine | undefined, facts: ReminderFacts): boolean {
  const held = line && sectionOf(line, facts)
  if (!held || (line.named && !facts.settings.namesInReminders)) return false
  if (!isReady(held.content, line.originalDate)) return true
  const entry = findEntry(held, line.seriesId, line.originalDate, facts.now)
  return !!entry && isOutstanding(entry) && (entry.sort !== 'visit' || entry.endAt + LINGER_MS > facts.now)
}

/**
 * Notes the new start of whatever was postponed. If 10:00 is moved to 15:00 and then back, the user last expected
 * 15:00, so the move back must ring.
 */
function postponedLines(facts: ReminderFacts): ReminderPlan['noted'] {
  return [...facts.ledger].flatMap(([id, line]): ReminderPlan['noted'] => {
    const held = line.startAt > facts.now ? sectionOf(line, facts) : undefined
    const entry = held && isReady(held.content) && findEntry(held, line.seriesId, line.originalDate, facts.now)
    const startAt = entry ? countedFrom(entry) : line.startAt
    return startAt > line.startAt ? [[id, { ...line, startAt }]] : []
  })
}

/** A section that cannot be read may be why the notice was set, so then it is neither removed nor put off. */
function noticeToOpen({ sections, scheduled, words }: ReminderFacts, runsOutAt = Infinity): PlannedReminder[] {
  const kept = sections.some(({ content }) => !isReady(content)) ? scheduled.get(OPEN_FOR_MORE_ID) : undefined
  const at = Math.min(runsOutAt, kept?.at ?? Infinity)
  return at === Infinity ? [] : [{ id: OPEN_FOR_MORE_ID, at, title: words.openForMore }]
}

/** Says which reminders should exist now. */
export function planReminders(facts: ReminderFacts): ReminderPlan {
  const { now, sections, ledger, scheduled, delivered } = facts
  const earlier = earlierByEntry(ledger, scheduled)
  const candidates = sections
    .flatMap((held) => (isReady(held.content) ? candidatesOf(held, facts, earlier) : keptFor(held, facts)))
    .sort(soonestFirst)
  const due = candidates.filter(({ at }) => at <= now).map((candidate) => candidate.build())
  const { fitting, runsOutAt } = fitIntoRoom(candidates.slice(due.length))
  const ahead = fitting.map((candidate) => candidate.build())
  const noted = postponedLines(facts)
  for (const { id, line } of due.slice(MAX_AT_ONCE)) if (line) noted.push([id, line])
  return {
    wanted: [...due.slice(0, MAX_AT_ONCE), ...ahead, ...noticeToOpen(facts, runsOutAt)],
    dismiss: delivered.filter((id) => !mayStayOnScreen(ledger.get(id), facts)),
    noted,
  }
}
