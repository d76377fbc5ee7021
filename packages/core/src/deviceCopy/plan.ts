import { findOccurrence, isGoingAhead } from '../calendar/agenda'
import { occurrenceKey } from '../calendar/occurrence'
import type { DeviceEvent, EventDetails, EventSpan } from '../device'
import { readMarker, type Marker } from './marker'
import { boundsOf, copyOf, isCopied, type CopyFacts } from './wanted'

export interface CopyPlan {
  create: EventDetails[]
  update: DeviceEvent[]
  remove: string[]
}

/** Zones are left out, since a phone may hand one back under another name. */
function isSameSpan(first: EventSpan, second: EventSpan): boolean {
  if (first.allDay) return second.allDay && first.firstDay === second.firstDay && first.lastDay === second.lastDay
  return !second.allDay && first.startAt === second.startAt && first.endAt === second.endAt
}

/** What a copy of ours that is not among the wanted ones should say. Nothing, if it should go. */
function leftoverCopy(
  event: DeviceEvent,
  { appointmentId, originalDate }: Marker,
  facts: CopyFacts
): EventDetails | undefined {
  const { now, calendars, settings } = facts
  const calendar = calendars.find(({ content }) => content.loaded && content.entries.has(appointmentId))
  // It may belong to a section that cannot be read yet.
  if (!calendar) return calendars.every(({ content }) => content.loaded) ? undefined : event
  if (!isCopied(settings, calendar.profileId, appointmentId)) return undefined
  const occurrence = findOccurrence(calendar.content, appointmentId, originalDate)
  // A new rule does not undo the visits that took place under the old one.
  if (!occurrence) return boundsOf(event.span).to <= now ? event : undefined
  return isGoingAhead(occurrence) && occurrence.endAt <= now
    ? copyOf(occurrence, calendar.relativeName, facts)
    : undefined
}

/** Says how to get from a calendar's events to the `wantedCopies`, touching only what this account made. */
export function planCopies(
  facts: CopyFacts,
  wanted: ReadonlyMap<string, EventDetails>,
  events: DeviceEvent[]
): CopyPlan {
  const copies = events.flatMap((event) => {
    const marker = readMarker(event.notes)
    return marker ? { event, marker, key: occurrenceKey(marker.appointmentId, marker.originalDate) } : []
  })
  const settled = new Set<string>()
  // Two siblings can each make a copy before their calendars sync. Both phones agree on whose stays.
  for (const { event, marker, key } of copies) {
    const span = wanted.get(key)?.span
    if (marker.maker < facts.maker && span && isSameSpan(span, event.span)) settled.add(key)
  }

  const plan: CopyPlan = { create: [], update: [], remove: [] }
  for (const { event, marker, key } of copies) {
    if (marker.maker !== facts.maker) continue
    const right = settled.has(key) ? undefined : (wanted.get(key) ?? leftoverCopy(event, marker, facts))
    if (!right) {
      plan.remove.push(event.id)
      continue
    }
    settled.add(key)
    if (right.title !== event.title || right.location !== event.location || !isSameSpan(right.span, event.span)) {
      plan.update.push({ ...right, id: event.id, notes: event.notes })
    }
  }

  const copied = new Set(copies.map(({ key }) => key))
  for (const [key, details] of wanted) if (!copied.has(key)) plan.create.push(details)
  return plan
}
