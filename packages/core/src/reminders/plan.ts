import { findOccurrence, isGoingAhead } from '../calendar/agenda'
import { occurrenceId, occurrenceKey, type Occurrence } from '../calendar/occurrence'
import type { CalendarWords, HeldCalendar } from '../calendar/heldCalendars'
import type { ScheduledReminder } from '../device'
import { groupBy, memoize, type SectionContent } from '../items'
import { MINUTE_MS } from '../time'
import type { Settings } from '../state'
import type { Ledger, LedgerEntry } from './ledger'
import { countedFrom, ringTimesAhead, type RingTimes } from './times'

/** iOS keeps 64, and drops the rest in silence. */
const MAX_SCHEDULED = 60
/** How long a delivered reminder outlasts its appointment, which may have no length at all. */
const LINGER_MS = 60 * MINUTE_MS
const OPEN_FOR_MORE_ID = 'open-for-more'
/** More rings in one moment tell the user nothing new, and Android shows only so many for one app. */
const MAX_AT_ONCE = 20

export interface ReminderFacts {
  now: number
  calendars: HeldCalendar[]
  settings: Pick<Settings, 'namesInReminders' | 'ownReminders'>
  words: CalendarWords
  ledger: Ledger
  /** What the system is holding, by id. */
  scheduled: ReadonlyMap<string, ScheduledReminder>
  delivered: string[]
}

export interface PlannedReminder extends ScheduledReminder {
  /** Absent for the notice that asks the user to open the app. */
  entry?: LedgerEntry
}

export interface ReminderPlan {
  /** Everything that has yet to ring, soonest first. A time that is not after `now` means at once. */
  wanted: PlannedReminder[]
  /** Delivered reminders to take off the screen. */
  dismiss: string[]
  /** Ledger entries to add or replace, by id, that need nothing of the system. */
  noted: [string, LedgerEntry][]
}

/**
 * A reminder that may or may not be among the 60 that fit. Working out an id is slow, so only those that fit are built.
 */
interface Candidate {
  at: number
  /** These two break ties, so that the same ones fit in every pass. */
  startAt: number
  key: string
  build(): PlannedReminder
}

type Earlier = LedgerEntry & { hasRung: boolean; isWaiting: boolean }

const idPrefixOf = memoize((occurrence: Occurrence) => occurrenceId('reminder', occurrence))
const keyOf = (entry: LedgerEntry): string => occurrenceKey(entry.appointmentId, entry.originalDate)

function earlierByOccurrence({ ledger, scheduled }: ReminderFacts): Map<string, Earlier[]> {
  const earlier = [...ledger].map(([id, entry]) => {
    const isWaiting = scheduled.has(id)
    return { ...entry, isWaiting, hasRung: !isWaiting && !entry.inDoubt }
  })
  return groupBy(earlier, keyOf)
}

function timesToRing({ startAt, times }: RingTimes, earlier: Earlier[], now: number): number[] {
  const rung = earlier.filter((entry) => entry.hasRung)
  const ahead = times.filter((at) => at > now && !rung.some((entry) => entry.at === at))
  // Android may fire late, and cancelling such a reminder would lose it.
  const overdue = earlier.filter((entry) => entry.isWaiting && entry.at <= now && entry.startAt === startAt)
  if (ahead.length + overdue.length > 0) return [...overdue.map((entry) => entry.at), ...ahead]
  // Every offset has passed, so ring at once, unless an earlier reminder already told the user to expect the visit at
  // this time or sooner.
  const hasBeenTold = rung.some((entry) => entry.startAt > now && entry.startAt <= startAt)
  return startAt > now && !hasBeenTold ? [now] : []
}

function candidatesOf(calendar: HeldCalendar, facts: ReminderFacts, earlier: Map<string, Earlier[]>): Candidate[] {
  const { profileId, sectionId, relativeName, content } = calendar
  const { now, settings, words } = facts
  const named = settings.namesInReminders

  function build({ occurrence, startAt }: RingTimes, at: number): PlannedReminder {
    const { appointment, originalDate, details } = occurrence
    return {
      id: `${idPrefixOf(occurrence)}-${at.toString(36)}`,
      at,
      title: named ? words.namedTitle(details.title, relativeName) : words.privateTitle,
      entry: { profileId, sectionId, appointmentId: appointment.id, originalDate, startAt, at, named },
    }
  }

  return ringTimesAhead(content, settings, now, MAX_SCHEDULED + 1).flatMap((ringTimes) => {
    const { key } = ringTimes.occurrence
    return timesToRing(ringTimes, earlier.get(key) ?? [], now).map((at) => ({
      at,
      startAt: ringTimes.startAt,
      key,
      build: () => build(ringTimes, at),
    }))
  })
}

/**
 * While a Calendar is still being decrypted, its scheduled reminders are left alone, except that names are taken out if
 * they are no longer allowed.
 */
function keptFor({ sectionId }: HeldCalendar, { scheduled, ledger, settings, words }: ReminderFacts): Candidate[] {
  return [...scheduled.values()].flatMap(({ id, at, title }) => {
    const entry = ledger.get(id)
    if (entry?.sectionId !== sectionId) return []
    const kept = settings.namesInReminders
      ? { id, at, title, entry }
      : { id, at, title: words.privateTitle, entry: { ...entry, named: false } }
    return { at, startAt: entry.startAt, key: keyOf(entry), build: () => kept }
  })
}

function contentOf(entry: LedgerEntry, { calendars }: ReminderFacts): SectionContent | undefined {
  return calendars.find(({ sectionId }) => sectionId === entry.sectionId)?.content
}

function mayStayOnScreen(entry: LedgerEntry | undefined, facts: ReminderFacts): boolean {
  const content = entry && contentOf(entry, facts)
  if (!content || (entry.named && !facts.settings.namesInReminders)) return false
  if (!content.loaded) return true
  const occurrence = findOccurrence(content, entry.appointmentId, entry.originalDate)
  return occurrence !== undefined && isGoingAhead(occurrence) && occurrence.endAt + LINGER_MS > facts.now
}

/**
 * Notes the new start of a visit that was postponed. If 10:00 is moved to 15:00 and then back, the user last expected
 * 15:00, so the move back must ring.
 */
function postponedEntries(facts: ReminderFacts): ReminderPlan['noted'] {
  return [...facts.ledger].flatMap(([id, entry]): ReminderPlan['noted'] => {
    const content = entry.startAt > facts.now ? contentOf(entry, facts) : undefined
    const occurrence = content?.loaded && findOccurrence(content, entry.appointmentId, entry.originalDate)
    const startAt = occurrence ? countedFrom(occurrence) : entry.startAt
    return startAt > entry.startAt ? [[id, { ...entry, startAt }]] : []
  })
}

/** Says which reminders should exist now. */
export function planReminders(facts: ReminderFacts): ReminderPlan {
  const { now, calendars, words, ledger, delivered } = facts
  const earlier = earlierByOccurrence(facts)
  const candidates = calendars
    .flatMap((calendar) =>
      calendar.content.loaded ? candidatesOf(calendar, facts, earlier) : keptFor(calendar, facts)
    )
    .sort(
      (first, second) => first.at - second.at || first.startAt - second.startAt || (first.key < second.key ? -1 : 1)
    )
  const due = candidates.filter(({ at }) => at <= now).map((candidate) => candidate.build())
  const room = due.length + MAX_SCHEDULED
  const ahead = candidates.slice(due.length, room).map((candidate) => candidate.build())
  const wanted = [...due.slice(0, MAX_AT_ONCE), ...ahead]
  const last = wanted[wanted.length - 1]
  const unreadMayHoldMore = facts.scheduled.has(OPEN_FOR_MORE_ID) && calendars.some(({ content }) => !content.loaded)
  if (last && (candidates.length > room || unreadMayHoldMore)) {
    wanted.push({ id: OPEN_FOR_MORE_ID, at: last.at + MINUTE_MS, title: words.openForMore })
  }
  const dismiss = delivered.filter((id) => !mayStayOnScreen(ledger.get(id), facts))
  const noted = postponedEntries(facts)
  for (const { id, entry } of due.slice(MAX_AT_ONCE)) if (entry) noted.push([id, entry])
  return { wanted, dismiss, noted }
}
