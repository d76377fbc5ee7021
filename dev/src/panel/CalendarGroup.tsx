import { useEffect, useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { calendarControls } from '../controls/calendar'
import { formatDay, formatMoment } from '../frame/phoneTime'
import { allEvents, calendarState, eventRevision, periodOf, type StoredEvent } from '../standIns/calendarStorage'
import { Group } from './Group'
import { Listing } from './Listing'

const QUIET_BEFORE_DRAWING_MS = 50

/** The app writes events one by one, hundreds at a time: draw once, after the last. */
function useEvents(): StoredEvent[] {
  const [events, setEvents] = useState(allEvents)
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined
    function drawSoon(): void {
      clearTimeout(timer)
      timer = setTimeout(() => setEvents(allEvents()), QUIET_BEFORE_DRAWING_MS)
    }
    drawSoon()
    return eventRevision.subscribe(drawSoon)
  }, [])
  return events
}

export function CalendarGroup(): ReactElement {
  const { calendars } = useStore(calendarState)
  const events = useEvents()

  return (
    <Group title="Device calendar">
      <Listing
        title="Events"
        items={events}
        toRow={({ id, title, span, location, calendarId }) => ({
          text: title,
          detail: [
            span.allDay ? `${formatDay(periodOf(span).startAt)}, all day` : formatMoment(span.startAt),
            location,
            calendars.find((calendar) => calendar.id === calendarId)?.title,
          ]
            .filter(Boolean)
            .join(' · '),
          action: { label: 'Delete', run: () => calendarControls.removeCalendarEvent(id) },
        })}
      />
      <Listing
        title="Calendars"
        items={calendars}
        toRow={({ id, title, source }) => ({
          text: title,
          detail: source,
          action: { label: 'Remove', run: () => calendarControls.removeCalendar(id) },
        })}
      />
      <div className="panel-row">
        <button onClick={calendarControls.renewEventIds}>Give all events new ids</button>
      </div>
    </Group>
  )
}
