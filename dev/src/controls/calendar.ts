import type { WritableCalendar } from '@tendfold/core/device'
import { allEvents, calendarState, putEvents, removeEvents } from '../standIns/calendarStorage'

/** What the user, or the calendar's own sync, does behind the app's back. */
export const calendarControls = {
  calendars: (): WritableCalendar[] => calendarState.getState().calendars,
  calendarEvents: allEvents,
  removeCalendarEvent: (id: string): Promise<void> => removeEvents([id]),
  removeCalendar(calendarId: string): Promise<void> {
    calendarState.setState(({ calendars }) => ({ calendars: calendars.filter(({ id }) => id !== calendarId) }))
    return removeEvents(allEvents().flatMap((event) => (event.calendarId === calendarId ? [event.id] : [])))
  },
  async renewEventIds(): Promise<void> {
    const events = allEvents()
    await Promise.all([
      removeEvents(events.map(({ id }) => id)),
      putEvents(events.map((event) => ({ ...event, id: crypto.randomUUID() }))),
    ])
  },
}
