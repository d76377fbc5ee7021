import type { DeviceCalendar, DeviceEvent, EventDetails } from '@tendfold/core/device'
import { DAY_MS } from '@tendfold/core/time'
import * as Calendar from 'expo-calendar/legacy'
import { Platform } from 'react-native'
import { fromSystemSpan, overlaps, toSystemSpan } from './calendarSpans'
import { clock } from './clock'
import { hasErrorCode } from './nativeError'
import { toPermission } from './permission'

/** iOS silently returns only the first four years of a query, so a long range is read in parts of this length. */
const IOS_QUERY_MS = 3 * 365 * DAY_MS
/** Android returns only events that lie wholly inside a query, so it is widened by this much at each end. */
const ANDROID_MARGIN_MS = 366 * DAY_MS

function listCalendars(): Promise<Calendar.Calendar[]> {
  // Without the type, iOS also demands access to Reminders.
  return Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT)
}

/** Android leaves a hidden calendar's events out of every query, so copies in one would be made again and again. */
function isHidden(calendar: Calendar.Calendar): boolean {
  return calendar.isVisible === false
}

async function queryEvents(calendarId: string, from: number, to: number): Promise<Calendar.Event[]> {
  const query = (start: number, end: number): Promise<Calendar.Event[]> =>
    Calendar.getEventsAsync([calendarId], new Date(start), new Date(end))
  if (Platform.OS === 'android') return query(from - ANDROID_MARGIN_MS, to + ANDROID_MARGIN_MS)

  const found = new Map<string, Calendar.Event>()
  for (let start = from - DAY_MS; start <= to; start += IOS_QUERY_MS) {
    for (const event of await query(start, Math.min(start + IOS_QUERY_MS, to) + DAY_MS)) {
      // Occurrences of someone else's repeating event share an id.
      found.set(`${event.id} ${event.startDate}`, event)
    }
  }
  return [...found.values()]
}

async function events(calendarId: string, from: number, to: number): Promise<DeviceEvent[]> {
  const calendar = (await listCalendars()).find(({ id }) => id === calendarId)
  // iOS ignores an unknown calendar id, and could then return the events of other calendars.
  if (!calendar) return []
  if (isHidden(calendar)) throw new Error('The calendar is hidden, so its events cannot be read')

  const phoneZone = clock.timeZone()
  return (await queryEvents(calendarId, from, to))
    .map((event) => ({
      id: event.id,
      title: event.title ?? '',
      location: event.location ?? '',
      notes: event.notes ?? '',
      span: fromSystemSpan(event, phoneZone),
    }))
    .filter(({ span }) => overlaps(span, from, to, phoneZone))
}

/** Sends every field, changed or not, because iOS wipes any that an update leaves out. */
function toSystemEvent({ title, location, notes, span }: EventDetails): Partial<Calendar.Event> {
  return { title, location, notes, alarms: [], ...toSystemSpan(span, clock.timeZone()) }
}

function isMissing(eventId: string): Promise<boolean> {
  return Calendar.getEventAsync(eventId).then(
    () => false,
    (error: unknown) => hasErrorCode(error, 'E_EVENT_NOT_FOUND')
  )
}

export const deviceCalendar: DeviceCalendar = {
  permission: async () => toPermission(await Calendar.getCalendarPermissionsAsync()),
  requestPermission: async () => toPermission(await Calendar.requestCalendarPermissionsAsync()),

  calendars: async () =>
    (await listCalendars())
      .filter((calendar) => calendar.allowsModifications && !isHidden(calendar))
      .map(({ id, title, source }) => ({ id, title, source: source.name })),

  events,

  async create(calendarId, details) {
    await Calendar.createEventAsync(calendarId, toSystemEvent(details))
  },

  async update(eventId, details) {
    await Calendar.updateEventAsync(eventId, toSystemEvent(details))
  },

  async remove(eventId) {
    try {
      await Calendar.deleteEventAsync(eventId)
    } catch (error) {
      // Android gives one error both for a missing event and for a real failure.
      if (!(await isMissing(eventId))) throw error
    }
  },
}
