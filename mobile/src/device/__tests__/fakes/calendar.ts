// expo-calendar/legacy, with each platform's own rules for queries and deletion.
import { Platform, codedError } from './reactNative'

const FOUR_YEARS_MS = 1461 * 86_400_000

export const EntityTypes = { EVENT: 'event' }
export const phone = {}

export function resetPhone() {
  const calendar = (id, more) => ({ id, title: id, source: { name: 'Account' }, allowsModifications: true, ...more })
  Object.assign(phone, {
    allowed: true,
    readOnly: false,
    lastId: 0,
    events: new Map(),
    calendars: [calendar('home'), calendar('work'), calendar('holidays', { allowsModifications: false })],
  })
}

function requirePermission() {
  if (!phone.allowed) throw codedError('E_MISSING_PERMISSIONS')
}

function save(id, calendarId, { startDate, endDate, ...details }) {
  requirePermission()
  phone.events.set(id, {
    ...details,
    id,
    calendarId,
    startDate: startDate.toISOString(),
    endDate: endDate.toISOString(),
  })
  return id
}

export async function getCalendarsAsync(type) {
  requirePermission()
  if (Platform.OS === 'ios' && !type) throw codedError('ERR_MISSING_REMINDERS_PERMISSION')
  return phone.calendars
}

export async function getEventsAsync(ids, from, to) {
  requirePermission()
  const chosen = phone.calendars.filter(({ id, isVisible }) => ids.includes(id) && isVisible !== false)
  const isChosen = (event) => chosen.some(({ id }) => id === event.calendarId)
  const events = [...phone.events.values()]
  if (Platform.OS === 'android') {
    return events.filter(
      (event) => isChosen(event) && new Date(event.startDate) >= from && new Date(event.endDate) <= to
    )
  }
  const end = Math.min(+to, +from + FOUR_YEARS_MS)
  return events
    .filter((event) => chosen.length === 0 || isChosen(event))
    .filter((event) => new Date(event.startDate) < end && new Date(event.endDate) > from)
    .map((event) => ({ ...event, timeZone: 'EST', location: event.location || undefined, notes: event.notes || null }))
}

export async function getEventAsync(id) {
  requirePermission()
  if (!phone.events.has(id)) throw codedError(Platform.OS === 'ios' ? 'ERR_EVENT_NOT_FOUND' : 'E_EVENT_NOT_FOUND')
  return phone.events.get(id)
}

export async function deleteEventAsync(id) {
  requirePermission()
  if (phone.readOnly || (!phone.events.delete(id) && Platform.OS === 'android')) throw codedError('E_EVENT_NOT_DELETED')
}

export const createEventAsync = async (calendarId, details) => save(String(++phone.lastId), calendarId, details)
export const updateEventAsync = async (id, details) => save(id, phone.events.get(id).calendarId, details)
