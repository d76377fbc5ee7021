import type { OccurrenceStatus, Part, Timing } from '../../items'
import { addDays, daysBetween, type Day } from '../../time'
import { checkPartCount, partGiving } from '../parts'
import { MAX_ICS_EVENTS, Refusal } from '../problems'
import { keywordOf, listOf, propertyOf, type Component } from './components'
import { readOneOff, readTexts, type Texts } from './details'
import { changeFollowing } from './following'
import { methodOf, type EventGroup } from './grouping'
import { checkDay, readSeriesDate, type ReadContext } from './moments'
import { readParts } from './repeat'
import { readTiming } from './timing'

/** What a file says about one date of a series. */
export interface FileDate {
  status: OccurrenceStatus
  texts?: Texts
  /** The date as an appointment by itself. Absent if the file only calls it off. */
  alone?: Part
}

/** What a file says about one appointment. */
export interface FileEvent {
  /** Empty when the file only cancels it, or holds only single dates of it. */
  parts: Part[]
  /** By original date. */
  dates: Map<Day, FileDate>
  /** Present if the file cancels the appointment: `from` a date on, or without one, every visit still to come. */
  cancels?: { from?: Day }
}

interface Exception {
  event: Component
  date: Day
}

const isCancelled = (event: Component): boolean =>
  /^CANCELL?ED$/.test(keywordOf(event, 'STATUS')) || methodOf(event) === 'CANCEL'

const appliesToFollowing = ({ event }: Exception): boolean =>
  propertyOf(event, 'RECURRENCE-ID')?.parameters.range?.toUpperCase() === 'THISANDFUTURE'

function datedExceptions(events: Component[], series: Timing | undefined, context: ReadContext): Exception[] {
  return events
    .flatMap((event) =>
      listOf(event, 'RECURRENCE-ID').map((named) => ({
        event,
        date: checkDay(readSeriesDate(named, series ?? readTiming(event, context), context).day),
      }))
    )
    .sort((first, second) => daysBetween(second.date, first.date))
}

function readDate(event: Component, context: ReadContext): FileDate {
  if (isCancelled(event)) return { status: 'cancelled' }
  return { status: 'scheduled', texts: readTexts(event), alone: readOneOff(event, context) }
}

function readLoneDates(exceptions: Exception[], context: ReadContext): FileEvent {
  const ending = exceptions.find((exception) => appliesToFollowing(exception) && isCancelled(exception.event))
  const singles = exceptions.filter((exception) => exception !== ending)
  if (singles.some(appliesToFollowing)) context.caveats.add('onlyThisDate')
  const dates = new Map(singles.map(({ event, date }) => [date, readDate(event, context)]))
  return { parts: [], dates, cancels: ending && { from: ending.date } }
}

/** Reads a RANGE=THISANDFUTURE change. It keeps the series' time zone, and any text that the change does not give. */
function readFollowing(event: Component, { timing, details }: Part, context: ReadContext): Part {
  const { title = details.title, location = details.location, notes = details.notes } = readTexts(event)
  return { timing: readTiming(event, context, timing.timeZone), details: { ...details, title, location, notes } }
}

function readSkips(main: Component, parts: Part[], series: Timing, context: ReadContext): Day[] {
  const skips = listOf(main, 'EXDATE')
  if (skips.length > MAX_ICS_EVENTS) throw new Refusal('tooLarge')
  return skips.flatMap((skip) => {
    const { day, time } = readSeriesDate(skip, series, context)
    const part = partGiving(parts, day)
    if (!part) return []
    if (!time || time === part.timing.time) return [day]
    context.caveats.add('unmatchedSkip')
    return []
  })
}

function readSeries(main: Component, others: Component[], context: ReadContext): FileEvent {
  const written = readParts(main, context)
  const [first] = written
  if (!first) throw new Refusal('noStart')
  const exceptions = datedExceptions(others, first.timing, context)

  let parts = written
  const shifts: { from: Day; days: number }[] = []
  // After "this and future" moves Tuesdays to Wednesdays, the file still says March 9 for what is now March 10.
  const shifted = (date: Day): Day => addDays(date, shifts.filter(({ from }) => from <= date).pop()?.days ?? 0)
  for (const { event, date } of exceptions.filter(appliesToFollowing)) {
    const changed = isCancelled(event) ? undefined : readFollowing(event, first, context)
    parts = changeFollowing(parts, shifted(date), changed)
    checkPartCount(parts.length)
    if (changed) shifts.push({ from: date, days: daysBetween(date, changed.timing.day) })
  }

  const dates = new Map<Day, FileDate>()
  if (parts.length === 0) return { parts, dates, cancels: {} }
  for (const { event, date } of exceptions.filter((exception) => !appliesToFollowing(exception))) {
    dates.set(shifted(date), readDate(event, context))
    if (!isCancelled(event) && !partGiving(written, date)) context.caveats.add('outsideRepeat')
  }
  for (const date of readSkips(main, written, first.timing, context).map(shifted)) {
    dates.set(date, { ...dates.get(date), status: 'skipped' })
  }
  return { parts, dates }
}

/** `known` is the timing of the appointment as it is stored, if it is. Throws a `Refusal`. */
export function readEvent(
  { main, exceptions }: EventGroup,
  known: Timing | undefined,
  context: ReadContext
): FileEvent {
  if (main?.damaged || exceptions.some(({ damaged }) => damaged)) throw new Refusal('damaged')
  if (!main) return readLoneDates(datedExceptions(exceptions, known, context), context)
  return isCancelled(main) ? { parts: [], dates: new Map(), cancels: {} } : readSeries(main, exceptions, context)
}
