import { MAX_EXTRA_DAYS, type Timing } from '../../items'
import { MINUTE_MS, addDays, addMinutes, daysBetween, wallClockAt } from '../../time'
import { Refusal } from '../problems'
import { keywordOf, propertyOf, type Component, type Property } from './components'
import { checkDay, inZone, instantAt, readMoment, type Moment, type ReadContext } from './moments'
import { parseDuration } from './values'

function readEnd(start: Moment, end: Property, context: ReadContext): Moment | undefined {
  const length = parseDuration(end.value.toUpperCase())
  const { timeZone } = start
  if (length) {
    const day = addDays(start.day, length.days)
    if (!start.time) return { ...addMinutes({ day, time: '00:00' }, length.minutes), timeZone }
    return { ...wallClockAt(instantAt({ ...start, day }) + length.minutes * MINUTE_MS, timeZone), timeZone }
  }
  try {
    return readMoment(end, context, timeZone)
  } catch {
    return undefined
  }
}

function spanOf(start: Moment, end: Moment): Pick<Timing, 'extraDays' | 'endTime'> | undefined {
  if (!start.time) {
    const days = daysBetween(start.day, end.day)
    const endsAtMidnight = (end.time ?? '00:00') === '00:00'
    return { extraDays: days > 0 && endsAtMidnight ? days - 1 : days }
  }
  const { day, time } = inZone(end, start.timeZone)
  if (!time || (day === start.day && time < start.time)) return undefined
  if (day === start.day && time === start.time) return { extraDays: 0 }
  return { extraDays: daysBetween(start.day, day), endTime: time }
}

/** `end` is a DTEND or a DURATION. `shownAs` is the same instant as `start`, in the time zone to store it in. */
export function timingOf(start: Moment, end: Property | undefined, context: ReadContext, shownAs = start): Timing {
  const { day, time, timeZone } = shownAs
  const timing = { day: checkDay(day), ...(time && { time }), extraDays: 0, timeZone }
  if (!end) return timing
  const endMoment = readEnd(start, end, context)
  const span = endMoment && spanOf(shownAs, endMoment)
  if (span && span.extraDays >= 0 && span.extraDays <= MAX_EXTRA_DAYS) return { ...timing, ...span }
  context.caveats.add('endLeftOut')
  return timing
}

/**
 * Converts a start in UTC to the relative's time zone. It stays in UTC only if it falls in the hour that repeats when
 * clocks go back, where the local time would be read as an hour earlier.
 */
function onRelativeClock(start: Moment, { timeZone }: ReadContext): Moment {
  if (start.timeZone !== 'UTC') return start
  const local = inZone(start, timeZone)
  return instantAt(local) === instantAt(start) ? local : start
}

/** Reads an event's start and end. Pass `seriesZone` for an event that continues a series, to keep that time zone. */
export function readTiming(event: Component, context: ReadContext, seriesZone?: string): Timing {
  const written = propertyOf(event, 'DTSTART') ?? propertyOf(event, 'RECURRENCE-ID')
  if (!written) throw new Refusal('noStart')
  if (event.properties.DTSTART?.some(({ value }) => value !== written.value)) throw new Refusal('damaged')
  const start = readMoment(written, context)
  const end = propertyOf(event, 'DTEND') ?? propertyOf(event, 'DURATION')
  if (start.time === '00:00' && keywordOf(event, 'X-MICROSOFT-CDO-ALLDAYEVENT') === 'TRUE') {
    return timingOf({ day: start.day, timeZone: context.timeZone }, end, context)
  }
  if (seriesZone) return timingOf(start, end, context, inZone(start, seriesZone))
  if (!event.properties.RRULE) return timingOf(start, end, context, onRelativeClock(start, context))

  if (start.fit === 'unlike') throw new Refusal('unknownZone')
  if (start.fit === 'close') context.caveats.add('closestZone')
  if (start.timeZone === 'UTC' && context.timeZone !== 'UTC') context.caveats.add('worldTime')
  return timingOf(start, end, context)
}
