import type { DeviceCalendar, EventDetails } from '@tendfold/core/device'
import { addEvent, allEvents, calendarState, findEvent, periodOf, putEvents, removeEvents } from './calendarStorage'
import { askPermission, currentPermission } from './permissions'

function requireAccess(): void {
  if (currentPermission('calendar') !== 'granted') throw new Error('Calendar permission is needed')
}

function checkSpan({ span }: EventDetails): void {
  const { startAt, endAt } = periodOf(span)
  if (!(startAt <= endAt)) throw new RangeError('An event needs a valid start, and an end that is not before it')
}

export const deviceCalendar: DeviceCalendar = {
  permission: async () => currentPermission('calendar'),
  requestPermission: async () => askPermission('calendar'),
  async calendars() {
    requireAccess()
    return structuredClone(calendarState.getState().calendars)
  },
  async events(wantedCalendarId, from, to) {
    requireAccess()
    return allEvents().flatMap(({ calendarId, ...event }) => {
      const { startAt, endAt } = periodOf(event.span)
      return calendarId === wantedCalendarId && startAt <= to && endAt >= from ? [event] : []
    })
  },
  async create(calendarId, details) {
    requireAccess()
    checkSpan(details)
    if (!calendarState.getState().calendars.some(({ id }) => id === calendarId)) throw new Error('Calendar not found')
    await addEvent(calendarId, details)
  },
  async update(id, details) {
    requireAccess()
    checkSpan(details)
    const event = findEvent(id)
    if (!event) throw new Error('Event not found')
    // As on a phone, a field that is not sent again is gone.
    await putEvents([{ ...details, id, calendarId: event.calendarId }])
  },
  async remove(id) {
    requireAccess()
    await removeEvents([id])
  },
}
