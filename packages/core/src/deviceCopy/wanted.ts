import { isGoingAhead } from '../calendar/agenda'
import { expand } from '../calendar/expand'
import type { CalendarWords, HeldCalendar } from '../calendar/held'
import { daysCovered, type Occurrence } from '../calendar/occurrence'
import type { EventDetails, EventSpan } from '../device'
import { DAY_MS, addDays, wallClockAt } from '../time'
import type { Settings } from '../vault/settings'
import { writeMarker } from './marker'

/** The longest that six months can be. */
export const COPIED_DAYS = 184

type CopyChoices = Pick<Settings, 'copyRelatives' | 'copyAppointments'>

export interface CopyFacts {
  now: number
  /** From `makerOf`. */
  maker: string
  calendars: HeldCalendar[]
  settings: CopyChoices & Pick<Settings, 'namesInReminders'>
  words: CalendarWords
}

/** The appointment's own choice if it has one, and otherwise the relative's. */
export function isCopied(choices: CopyChoices, profileId: string, appointmentId: string): boolean {
  return choices.copyAppointments[appointmentId] ?? choices.copyRelatives[profileId] ?? false
}

export function isAnythingCopied({ calendars, settings }: CopyFacts): boolean {
  const chosenIds = Object.keys(settings.copyAppointments).filter((id) => settings.copyAppointments[id])
  return calendars.some(
    ({ profileId, content }) =>
      settings.copyRelatives[profileId] || chosenIds.some((id) => !content.loaded || content.entries.has(id))
  )
}

export function copyOf(occurrence: Occurrence, relativeName: string, facts: CopyFacts): EventDetails {
  const { appointment, originalDate, details, allDay, startAt, endAt } = occurrence
  const { timeZone } = occurrence.timing
  return {
    title: facts.settings.namesInReminders ? facts.words.namedTitle(details.title, relativeName) : details.title,
    location: details.location,
    notes: writeMarker({ appointmentId: appointment.id, originalDate, maker: facts.maker }),
    span: allDay ? { allDay, ...daysCovered(occurrence, timeZone) } : { allDay, startAt, endAt, timeZone },
  }
}

/** For an all-day span these are midnights in UTC, so they are right to within a day. */
export function boundsOf(span: EventSpan): { from: number; to: number } {
  return span.allDay
    ? { from: Date.parse(span.firstDay), to: Date.parse(span.lastDay) + DAY_MS }
    : { from: span.startAt, to: span.endAt }
}

/** The copies that must exist, by occurrence key: every one-off that is not over, and six months of each series. */
export function wantedCopies(facts: CopyFacts): Map<string, EventDetails> {
  const { now, calendars, settings } = facts
  const today = wallClockAt(now, 'UTC').day
  const wanted = new Map<string, EventDetails>()

  function add({ profileId, relativeName, content }: HeldCalendar, repeats: boolean): void {
    const filter = (occurrence: Occurrence): boolean =>
      Boolean(occurrence.part.repeat) === repeats &&
      isGoingAhead(occurrence) &&
      isCopied(settings, profileId, occurrence.appointment.id)
    const to = repeats ? addDays(today, COPIED_DAYS) : undefined
    for (const occurrence of expand(content, { from: addDays(today, -1), to, direction: 1, filter })) {
      if (occurrence.endAt > now) wanted.set(occurrence.key, copyOf(occurrence, relativeName, facts))
    }
  }

  for (const calendar of calendars.filter(({ content }) => content.loaded)) {
    add(calendar, false)
    add(calendar, true)
  }
  return wanted
}
