import { findOccurrence, isGoingAhead } from '../calendar/agenda'
import { occurrenceKey } from '../calendar/occurrence'
import type { DeviceEvent, EventDetails, EventSpan } from '../device'
import { inSlices } from '../pacing'
import { readMarker, tagOf, writeMarker, type Marker } from './marker'
import { copyOf, isCopied, type CopyFacts } from './wanted'

export interface CopyPlan {
  create: EventDetails[]
  update: DeviceEvent[]
  remove: string[]
  /** A copy by another device of this account looks wrong, but that device may know better: sync, and plan again. */
  needsSync: boolean
}

interface Copy {
  event: DeviceEvent
  marker: Marker
}

/** Zones are left out, since a phone may hand one back under another name. */
function isSameSpan(first: EventSpan, second: EventSpan): boolean {
  if (first.allDay) return second.allDay && first.firstDay === second.firstDay && first.lastDay === second.lastDay
  return !second.allDay && first.startAt === second.startAt && first.endAt === second.endAt
}

function isSame(first: EventDetails, second: EventDetails): boolean {
  return first.title === second.title && first.location === second.location && isSameSpan(first.span, second.span)
}

/** What a copy of this account's should say. Nothing, if it should go. */
function rightDetails({ event, marker }: Copy, facts: CopyFacts, wanted?: EventDetails): EventDetails | undefined {
  const isFromHere = marker.device === facts.device
  if (wanted && isFromHere) return wanted
  const calendar = facts.calendars.find(({ sectionId }) => tagOf(sectionId) === marker.section)
  if (!calendar) return wanted
  const isChosen = isCopied(facts.settings, calendar.profileId, marker.appointmentId)
  if (isFromHere && !isChosen) return undefined
  if (!calendar.content.loaded) return event
  const occurrence = findOccurrence(calendar.content, marker.appointmentId, marker.originalDate)
  if (!occurrence || !isGoingAhead(occurrence)) return undefined
  // Each device has its own choices of what to copy and whether to name, and they must not undo each other's.
  if (!isFromHere && [true, false].some((named) => isSame(event, copyOf(occurrence, calendar, facts, named)))) {
    return event
  }
  if (!isChosen) return copyOf(occurrence, calendar, { ...facts, device: marker.device }, false)
  return occurrence.endAt <= facts.now ? copyOf(occurrence, calendar, facts) : wanted
}

/** Two devices can each make a copy before their calendars sync. In this order, they agree on whose stays. */
function bySeniority({ marker: first }: Copy, { marker: second }: Copy): number {
  return first.maker + first.device < second.maker + second.device ? -1 : 1
}

function planOccurrence(plan: CopyPlan, copies: Copy[], facts: CopyFacts, wanted?: EventDetails): void {
  let isSettled = false
  for (const copy of copies.sort(bySeniority)) {
    const { event, marker } = copy
    if (marker.maker !== facts.maker) {
      isSettled ||= wanted !== undefined && isSameSpan(wanted.span, event.span)
      continue
    }
    const right: EventDetails | undefined = isSettled ? undefined : rightDetails(copy, facts, wanted)
    isSettled ||= right !== undefined
    if (right && isSame(right, event)) continue
    if (marker.device !== facts.device && !facts.hasJustSynced) plan.needsSync = true
    else if (!right) plan.remove.push(event.id)
    else plan.update.push({ ...right, id: event.id, notes: event.notes.replace(writeMarker(marker), right.notes) })
  }
}

/** Says how to get from a calendar's events to the `wantedCopies`, touching only what this account made. */
export async function planCopies(
  facts: CopyFacts,
  wanted: ReadonlyMap<string, EventDetails>,
  events: DeviceEvent[]
): Promise<CopyPlan> {
  const copies = new Map<string, Copy[]>()
  await inSlices(events, (event) => {
    const marker = readMarker(event.notes)
    if (!marker) return
    const key = occurrenceKey(marker.appointmentId, marker.originalDate)
    copies.set(key, [...(copies.get(key) ?? []), { event, marker }])
  })

  const plan: CopyPlan = { create: [], update: [], remove: [], needsSync: false }
  await inSlices(copies, ([key, found]) => planOccurrence(plan, found, facts, wanted.get(key)))
  await inSlices(wanted, ([key, details]) => {
    if (!copies.has(key)) plan.create.push(details)
  })
  return plan
}
