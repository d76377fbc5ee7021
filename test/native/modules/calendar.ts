import { codedError } from './bridge'
import { createPermission } from './permissions'

const FOUR_YEARS_MS = 1461 * 86_400_000

export function defineCalendar(bridge) {
  const { isAndroid } = bridge
  const permission = createPermission(bridge)
  const events = new Map()
  const calendars = [
    { id: '1', title: 'Personal', allowsModifications: true },
    { id: '2', title: 'Holidays', allowsModifications: false },
  ].map((calendar) => ({ ...calendar, source: { name: 'On this phone' }, ...(isAndroid && { isVisible: true }) }))
  let lastId = 0

  function requirePermission() {
    if (permission.status === 'granted') return
    throw codedError(isAndroid ? 'E_MISSING_PERMISSIONS' : 'ERR_MISSION_PERMISSIONS')
  }

  /** iOS gives a label in place of the zone, and nothing in place of empty text. */
  function asReported(event) {
    if (isAndroid) return { ...event }
    return { ...event, timeZone: 'EST', location: event.location || null, notes: event.notes || null }
  }

  /** Android finds only what lies wholly inside. iOS finds what overlaps, for four years at most. */
  function isFound(event, from, to) {
    const [start, end] = [Date.parse(event.startDate), Date.parse(event.endDate)]
    return isAndroid ? start >= from && end <= to : end > from && start < Math.min(to, from + FOUR_YEARS_MS)
  }

  bridge.define('ExpoCalendar', {
    getCalendarPermissionsAsync: permission.read,
    requestCalendarPermissionsAsync: permission.request,

    getCalendarsAsync(type) {
      requirePermission()
      if (!isAndroid && !type) throw codedError('ERR_MISSION_PERMISSIONS', 'Access to Reminders is needed')
      return calendars.map((calendar) => ({ ...calendar }))
    },

    getEventsAsync(from, to, calendarIds) {
      requirePermission()
      const searched = calendars.filter(({ id, isVisible }) => calendarIds.includes(id) && isVisible !== false)
      const searchesAll = !isAndroid && searched.length === 0
      return [...events.values()]
        .filter(({ calendarId }) => searchesAll || searched.some(({ id }) => id === calendarId))
        .filter((event) => isFound(event, Date.parse(from), Date.parse(to)))
        .map(asReported)
    },

    getEventByIdAsync(id) {
      requirePermission()
      if (!events.has(id)) throw codedError(isAndroid ? 'E_EVENT_NOT_FOUND' : 'ERR_EVENT_NOT_FOUND')
      return asReported(events.get(id))
    },

    saveEventAsync({ id = String(++lastId), ...details }) {
      requirePermission()
      const earlier = events.get(id)
      const calendar = calendars.find((one) => one.id === (earlier ?? details).calendarId)
      if (!calendar?.allowsModifications) throw codedError(isAndroid ? 'E_EVENT_NOT_SAVED' : 'ERR_UNEXPECTED')
      // On iOS an update wipes what it leaves out.
      events.set(id, { ...(isAndroid && earlier), ...details, id, calendarId: calendar.id })
      return id
    },

    deleteEventAsync({ id }) {
      requirePermission()
      if (!events.delete(id) && isAndroid) throw codedError('E_EVENT_NOT_DELETED')
    },
  })

  return { permission, calendars, events: () => [...events.values()], loseAll: () => events.clear() }
}
