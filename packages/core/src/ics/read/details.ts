import { ALL_DAY_TIME, MAX_REMINDERS, isOffset } from '../../calendar/offsets'
import { TEXT_FIELDS, type Details, type Part, type Timing } from '../../items'
import { addDays, addMinutes, minutesBetween, wallClockAt, type WallClock } from '../../time'
import { LINK_NAMES, keywordOf, propertyOf, valueOf, type Component } from './components'
import { withoutMarkup } from './html'
import { instantAt, readMoment, type ReadContext } from './moments'
import { readTiming } from './timing'
import { parseDuration } from './values'

/** The details that a later import can update. Reminders, the contact and the ride are left as the family has them. */
type TextField = (typeof TEXT_FIELDS)[number]
export type Texts = Partial<Pick<Details, TextField>>

export const titleOf = (entry: Component): string => valueOf(entry, 'SUMMARY').replace(/\n+/g, ' ')

/** The description, followed by those of the event's links that it does not mention. */
function readNotes(event: Component): string | undefined {
  const written = propertyOf(event, 'DESCRIPTION')?.value
  const description = written && withoutMarkup(written)
  const links = LINK_NAMES.flatMap((name) => event.properties[name] ?? [])
    .map(({ value }) => value)
    .filter((link) => /^(https?|tel):/i.test(link) && !description?.includes(link))
  return links.length > 0 ? [description ?? '', ...new Set(links)].join('\n\n').trim() : description
}

/** The event's title, location and notes. Each is undefined if the event does not give it. */
export function readTexts(event: Component): Texts {
  return {
    title: titleOf(event) || undefined,
    location: propertyOf(event, 'LOCATION')?.value.replace(/,? ?\n+/g, ', '),
    notes: readNotes(event),
  }
}

function alarmTime(alarm: Component, timing: Timing, context: ReadContext): WallClock | undefined {
  const trigger = propertyOf(alarm, 'TRIGGER')
  if (!trigger) return undefined
  const offset = parseDuration(trigger.value.toUpperCase())
  if (offset) {
    const { day, time = '00:00', endTime = time, extraDays } = timing
    const end = { day: addDays(day, timing.time ? extraDays : extraDays + 1), time: endTime }
    const from = trigger.parameters.related?.toUpperCase() === 'END' ? end : { day, time }
    return addMinutes({ ...from, day: addDays(from.day, offset.days) }, offset.minutes)
  }
  try {
    return wallClockAt(instantAt(readMoment(trigger, context)), timing.timeZone)
  } catch {
    return undefined
  }
}

function readReminders(event: Component, timing: Timing, context: ReadContext): number[] {
  const start = { day: timing.day, time: timing.time ?? ALL_DAY_TIME }
  const offsets = event.children
    .filter((child) => child.name === 'VALARM' && keywordOf(child, 'ACTION') !== 'NONE')
    .map((alarm) => alarmTime(alarm, timing, context))
    .map((time) => (time ? minutesBetween(time, start) : NaN))
  const asked = [...new Set(offsets)]
  const kept = asked.filter(isOffset).slice(0, MAX_REMINDERS)
  if (kept.length < asked.length) context.caveats.add('alarmsLeftOut')
  return kept.length > 0 ? kept.sort((first, second) => second - first) : [context.defaultReminderMin]
}

/** An event by itself, without its repeat. */
export function readOneOff(event: Component, context: ReadContext): Part {
  const timing = readTiming(event, context)
  const { title = context.untitled, location = '', notes = '' } = readTexts(event)
  const reminderMinutes = readReminders(event, timing, context)
  if (event.doubtfulText) context.caveats.add('doubtfulText')
  if (keywordOf(event, 'STATUS') === 'TENTATIVE') context.caveats.add('tentative')
  return { timing, details: { title, location, contactId: null, notes, reminderMinutes, needsRide: false } }
}
