import type { DeviceEvent, EventDetails, EventSpan, WritableCalendar } from '@tendfold/core/device'
import { addDays, addHours, parseISO, setHours, startOfDay } from 'date-fns'
import { delMany, setMany, values } from 'idb-keyval'
import { createStore } from 'zustand/vanilla'
import { clock } from './clock'
import { phoneState, phoneTable } from './phoneStorage'

export interface StoredEvent extends DeviceEvent {
  calendarId: string
}

export const calendarState = phoneState<{ calendars: WritableCalendar[]; seeded: boolean }>('calendars', {
  calendars: [
    { id: 'personal', title: 'Personal', source: 'On this phone' },
    { id: 'family', title: 'Family', source: 'family@example.com' },
    { id: 'work', title: 'Work', source: 'office@example.com' },
  ],
  seeded: false,
})

/** Counts changes to the events, so that a watcher need not be handed a copy of them each time. */
export const eventRevision = createStore<number>(() => 0)

const table = phoneTable('events')
const events = new Map<string, StoredEvent>()

/** When an event starts and ends, with whole days taken in the phone's zone. */
export function periodOf(span: EventSpan): { startAt: number; endAt: number } {
  if (!span.allDay) return span
  return { startAt: parseISO(span.firstDay).getTime(), endAt: addDays(parseISO(span.lastDay), 1).getTime() }
}

/** Soonest first. */
export function allEvents(): StoredEvent[] {
  return [...events.values()].sort((a, b) => periodOf(a.span).startAt - periodOf(b.span).startAt)
}

export function findEvent(id: string): StoredEvent | undefined {
  return events.get(id)
}

export async function putEvents(changed: StoredEvent[]): Promise<void> {
  const entries = changed.map((event): [string, StoredEvent] => [event.id, structuredClone(event)])
  for (const [id, event] of entries) events.set(id, event)
  eventRevision.setState((revision) => revision + 1)
  await setMany(entries, table)
}

export function addEvent(calendarId: string, details: EventDetails): Promise<void> {
  return putEvents([{ ...details, calendarId, id: crypto.randomUUID() }])
}

export async function removeEvents(ids: string[]): Promise<void> {
  for (const id of ids) events.delete(id)
  eventRevision.setState((revision) => revision + 1)
  await delMany(ids, table)
}

/** A new phone gets one event that the app did not make, and must never touch. */
export async function loadEvents(): Promise<void> {
  for (const event of await values<StoredEvent>(table)) events.set(event.id, event)
  if (calendarState.getState().seeded) return
  const start = setHours(addDays(startOfDay(clock.now()), 3), 19)
  await addEvent('family', {
    title: 'Book club',
    location: 'Town library',
    notes: '',
    span: { allDay: false, startAt: start.getTime(), endAt: addHours(start, 2).getTime(), timeZone: clock.timeZone() },
  })
  calendarState.setState({ seeded: true })
}
