import { randomUUID } from 'node:crypto'
import type { DeviceCalendar, DeviceEvent, EventDetails, EventSpan, WritableCalendar } from '@tendfold/core/device'
import { addDays } from '@tendfold/core/time'
import { FakePermission } from './permission'

const startOf = (span: EventSpan) => (span.allDay ? Date.parse(span.firstDay) : span.startAt)
const endOf = (span: EventSpan) => (span.allDay ? Date.parse(addDays(span.lastDay, 1)) : span.endAt)

/** A phone's calendars in memory. Hand one to two devices to play a calendar that siblings share. */
export class FakeDeviceCalendar extends FakePermission implements DeviceCalendar {
  writable: WritableCalendar[] = [
    { id: 'home', title: 'Home', source: 'On this phone' },
    { id: 'family', title: 'Family', source: 'Shared' },
  ]
  /** How many calls asked for a change. */
  writes = 0
  private stored = new Map<string, { calendarId: string; details: EventDetails }>()

  async calendars() {
    this.requireAccess()
    return structuredClone(this.writable)
  }

  async events(calendarId: string, from: number, to: number) {
    this.requireAccess()
    return this.eventsIn(calendarId).filter(({ span }) => startOf(span) < to && endOf(span) >= from)
  }

  async create(calendarId: string, details: EventDetails) {
    this.write(randomUUID(), calendarId, details)
  }

  async update(eventId: string, details: EventDetails) {
    const event = this.stored.get(eventId)
    if (!event) throw new Error('No such event')
    this.write(eventId, event.calendarId, details)
  }

  async remove(eventId: string) {
    this.requireAccess()
    this.writes++
    this.stored.delete(eventId)
  }

  /** What the user sees in the calendar, earliest first. */
  eventsIn(calendarId: string): DeviceEvent[] {
    return [...this.stored]
      .filter(([, event]) => event.calendarId === calendarId)
      .map(([id, { details }]) => ({ ...structuredClone(details), id }))
      .sort((first, second) => startOf(first.span) - startOf(second.span))
  }

  /** As a phone may do when its calendar syncs. */
  renumber() {
    this.stored = new Map([...this.stored.values()].map((event) => [randomUUID(), event]))
  }

  private write(id: string, calendarId: string, details: EventDetails) {
    this.requireAccess()
    if (!this.writable.some((calendar) => calendar.id === calendarId)) throw new Error('No such calendar')
    if (!(startOf(details.span) <= endOf(details.span))) throw new Error('The event ends before it starts')
    this.writes++
    this.stored.set(id, { calendarId, details: structuredClone(details) })
  }

  private requireAccess() {
    if (this.access !== 'granted') throw new Error('No access to calendars')
  }
}
