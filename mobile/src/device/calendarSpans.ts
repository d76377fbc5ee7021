import type { EventSpan } from '@tendfold/core/device'
import { DAY_MS, instantOf, wallClockAt } from '@tendfold/core/time'
import type { Event } from 'expo-calendar/legacy'
import { Platform } from 'react-native'

type SystemSpan = Pick<Event, 'allDay' | 'startDate' | 'endDate' | 'timeZone' | 'endTimeZone'>

/** Android keeps all-day events at UTC's midnights, and iOS at the phone's. */
function allDayZone(phoneZone: string): string {
  return Platform.OS === 'android' ? 'UTC' : phoneZone
}

function systemSpan(allDay: boolean, startAt: number, endAt: number, timeZone: string): SystemSpan {
  return { allDay, startDate: new Date(startAt), endDate: new Date(endAt), timeZone, endTimeZone: timeZone }
}

export function toSystemSpan(span: EventSpan, phoneZone: string): SystemSpan {
  if (!span.allDay) return systemSpan(false, span.startAt, span.endAt, span.timeZone)
  const zone = allDayZone(phoneZone)
  // Android ends an all-day event at the midnight after its last day, and iOS at 23:59 on that day.
  const endAt =
    Platform.OS === 'android' ? instantOf(span.lastDay, '00:00', zone) + DAY_MS : instantOf(span.lastDay, '23:59', zone)
  return systemSpan(true, instantOf(span.firstDay, '00:00', zone), endAt, zone)
}

export function fromSystemSpan(event: SystemSpan, phoneZone: string): EventSpan {
  const startAt = new Date(event.startDate).getTime()
  const endAt = new Date(event.endDate).getTime()
  if (!event.allDay) {
    // iOS gives only a label such as "EST", which names no zone.
    const timeZone = (Platform.OS === 'android' && event.timeZone) || phoneZone
    return { allDay: false, startAt, endAt, timeZone }
  }
  const zone = allDayZone(phoneZone)
  return {
    allDay: true,
    firstDay: wallClockAt(startAt, zone).day,
    lastDay: wallClockAt(Math.max(startAt, endAt - 1), zone).day,
  }
}

export function overlaps(span: EventSpan, from: number, to: number, phoneZone: string): boolean {
  if (!span.allDay) return span.startAt <= to && span.endAt >= from
  return span.firstDay <= wallClockAt(to, phoneZone).day && span.lastDay >= wallClockAt(from, phoneZone).day
}
