import { daysSpanned, isGoingAhead, type Occurrence } from '../calendar'
import { wallClockAt } from '../time'
import type { VisitEntry } from './entry'
import type { DatedSection } from './sections'

export function visitEntry({ relative, section }: Omit<DatedSection, 'content'>, occurrence: Occurrence): VisitEntry {
  const { key, appointment, originalDate, details, allDay, startAt, endAt, part, ride } = occurrence
  const { firstDay, lastDay } = daysSpanned(occurrence, relative.timeZone)
  return {
    sort: 'visit',
    key,
    seriesId: appointment.id,
    originalDate,
    item: appointment,
    occurrence,
    relative,
    section,
    title: details.title,
    day: firstDay,
    lastDay,
    time: allDay ? undefined : wallClockAt(startAt, relative.timeZone).time,
    startAt,
    endAt,
    repeat: part.repeat,
    responsible: ride.state === 'taken' ? ride.driver : undefined,
    state: isGoingAhead(occurrence) ? 'open' : 'skipped',
    reminderMinutes: details.reminderMinutes,
    ringsFor: 'everyone',
  }
}
