import type { Permission } from './notifier'

export interface WritableCalendar {
  id: string
  title: string
  /** The account that holds it, to tell calendars of one name apart. */
  source: string
}

/** Instants are milliseconds since 1970. Days are `YYYY-MM-DD`, and `lastDay` is included. */
export type EventSpan =
  | { allDay: false; startAt: number; endAt: number; timeZone: string }
  | { allDay: true; firstDay: string; lastDay: string }

export interface EventDetails {
  title: string
  location: string
  /** Holds only our marker. */
  notes: string
  span: EventSpan
}

/** iOS does not tell an event's zone, so `span.timeZone` may be the phone's instead: never compare it. */
export interface DeviceEvent extends EventDetails {
  /** Good until the calendar next syncs: never store it. */
  id: string
}

/** The phone's own calendars. Events are single and have no alarms. Without permission, calls reject. */
export interface DeviceCalendar {
  permission(): Promise<Permission>
  requestPermission(): Promise<Permission>
  calendars(): Promise<WritableCalendar[]>
  /** Every event that overlaps the period, however long it is, whoever made the event. */
  events(calendarId: string, from: number, to: number): Promise<DeviceEvent[]>
  create(calendarId: string, details: EventDetails): Promise<void>
  update(eventId: string, details: EventDetails): Promise<void>
  /** Removing what is missing is no error. */
  remove(eventId: string): Promise<void>
}
