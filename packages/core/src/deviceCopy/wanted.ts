import { isGoingAhead } from '../calendar/agenda'
import { expand } from '../calendar/expand'
import { daysSpanned, type Occurrence } from '../calendar/occurrence'
import type { CalendarWords, HeldCalendar } from '../calendar/heldCalendars'
import type { EventDetails, EventSpan } from '../device'
import { inSlices } from '../pacing'
import { DAY_MS, addDays, wallClockAt } from '../time'
import type { Settings } from '../state'
import { tagOf, writeMarker } from './marker'

/** The longest that six months can be. */
const COPIED_DAYS = 184

type CopyChoices = Pick<Settings, 'copyRelatives' | 'copyAppointments'>

export interface CopyFacts {
  now: number
  /** From `makerOf`. */
  maker: string
  /** This device's tag in the calendar that it copies to. */
  device: string
  /**
   * Only a phone that has just synced may change copies made by the account's other devices, which might otherwise know
   * better.
   */
  hasJustSynced: boolean
  calendars: HeldCalendar[]
  settings: CopyChoices & Pick<Settings, 'namesInReminders'>
  words: CalendarWords
}

/** The appointment's own choice if it has one, and otherwise the relative's. */
export function isCopied(choices: CopyChoices, profileId: string, appointmentId: string): boolean {
  return choices.copyAppointments[appointmentId] ?? choices.copyRelatives[profileId] ?? false
}

export function isAnythingCopied(calendars: HeldCalendar[], settings: CopyChoices): boolean {
  const chosenIds = Object.keys(settings.copyAppointments).filter((id) => settings.copyAppointments[id])
  return calendars.some(
    ({ profileId, content }) =>
      settings.copyRelatives[profileId] || chosenIds.some((id) => !content.loaded || content.entries.has(id))
  )
}

export function copyOf(
  occurrence: Occurrence,
  { sectionId, relativeName }: HeldCalendar,
  { maker, device, words, settings }: CopyFacts,
  named = settings.namesInReminders
): EventDetails {
  const { appointment, originalDate, details, allDay, startAt, endAt } = occurrence
  const { timeZone } = occurrence.timing
  return {
    title: named ? words.namedTitle(details.title, relativeName) : details.title,
    location: details.location,
    notes: writeMarker({ appointmentId: appointment.id, originalDate, maker, device, section: tagOf(sectionId) }),
    span: allDay ? { allDay, ...daysSpanned(occurrence, timeZone) } : { allDay, startAt, endAt, timeZone },
  }
}

/** For an all-day span these are midnights in UTC, so they are right to within a day. */
export function boundsOf(span: EventSpan): { from: number; to: number } {
  return span.allDay
    ? { from: Date.parse(span.firstDay), to: Date.parse(span.lastDay) + DAY_MS }
    : { from: span.startAt, to: span.endAt }
}

/** The copies that must exist, by occurrence key: every one-off that is not over, and six months of each series. */
export async function wantedCopies(facts: CopyFacts): Promise<Map<string, EventDetails>> {
  const { now, calendars, settings } = facts
  const today = wallClockAt(now, 'UTC').day
  const wanted = new Map<string, EventDetails>()

  function add(calendar: HeldCalendar, repeats: boolean): Promise<void> {
    const filter = (occurrence: Occurrence): boolean =>
      Boolean(occurrence.part.repeat) === repeats &&
      isGoingAhead(occurrence) &&
      isCopied(settings, calendar.profileId, occurrence.appointment.id)
    const to = repeats ? addDays(today, COPIED_DAYS) : undefined
    return inSlices(expand(calendar.content, { from: addDays(today, -1), to, direction: 1, filter }), (occurrence) => {
      if (occurrence.endAt > now) wanted.set(occurrence.key, copyOf(occurrence, calendar, facts))
    })
  }

  for (const calendar of calendars.filter(({ content }) => content.loaded)) {
    await add(calendar, false)
    await add(calendar, true)
  }
  return wanted
}
