import type { OccurrenceStatus, Part, Timing } from '../../items'
import { addDays, daysBetween, type Day } from '../../time'
import { checkPartCount, partGiving } from '../parts'
import { MAX_ICS_EVENTS, Refusal } from '../problems'
import { keywordOf, listOf, propertyOf, type Component } from './components'
import { readOneOff, readTexts, type Texts } from './details'
import { changeFollowing } from './following'
import { methodOf, type EventGroup } from './grouping'
import { checkDay, readSeriesDate, type Reading } from './moments'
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

const reachesOn = ({ event }: Exception): boolean =>
  propertyOf(event, 'RECURRENCE-ID')?.parameters.range?.toUpperCase() === 'THISANDFUTURE'

function datedExceptions(events: Component[], series: Timing | undefined, reading: Reading): Exception[] {
  return events
    .flatMap((event) =>
      listOf(event, 'RECURRENCE-ID').map((named) => ({
        event,
        date: checkDay(readSeriesDate(named, series ?? readTiming(event, reading), reading).day),
      }))
    )
    .sort((first, second) => daysBetween(second.date, first.date))
}

function readDate(event: Component, reading: Reading): FileDate {
  if (isCancelled(event)) return { status: 'cancelled' }
  return { status: 'scheduled', texts: readTexts(event), alone: readOneOff(event, reading) }
}

function readLoneDates(exceptions: Exception[], reading: Reading): FileEvent {
  const ending = exceptions.find((exception) => reachesOn(exception) && isCancelled(exception.event))
  const singles = exceptions.filter((exception) => exception !== ending)
  if (singles.some(reachesOn)) reading.caveats.add('onlyThisDate')
  const dates = new Map(singles.map(({ event, date }) => [date, readDate(event, reading)]))
  return { parts: [], dates, cancels: ending && { from: ending.date } }
}

/** Reads a RANGE=THISANDFUTURE change. It keeps the series' time zone, and any text that the change does not give. */
function readFollowing(event: Component, { timing, details }: Part, reading: Reading): Part {
  const { title = details.title, location = details.location, notes = details.notes } = readTexts(event)
  return { timing: readTiming(event, reading, timing.timeZone), details: { ...details, title, location, notes } }
}

function readSkips(main: Component, parts: Part[], series: Timing, reading: Reading): Day[] {
  const skips = listOf(main, 'EXDATE')
  if (skips.length > MAX_ICS_EVENTS) throw new Refusal('tooLarge')
  return skips.flatMap((skip) => {
    const { day, time } = readSeriesDate(skip, series, reading)
    const part = partGiving(parts, day)
    if (!part) return []
    if (!time || time === part.timing.time) return [day]
    reading.caveats.add('unmatchedSkip')
    return []
  })
}

function readSeries(main: Component, others: Component[], reading: Reading): FileEvent {
  const written = readParts(main, reading)
  const [first] = written
  if (!first) throw new Refusal('noStart')
  const exceptions = datedExceptions(others, first.timing, reading)

  let parts = written
  const shifts: { from: Day; days: number }[] = []
  // After "this and future" moves Tuesdays to Wednesdays, the file still says March 9 for what is now March 10.
  const shifted = (date: Day): Day => addDays(date, shifts.filter(({ from }) => from <= date).pop()?.days ?? 0)
  for (const { event, date } of exceptions.filter(reachesOn)) {
    const changed = isCancelled(event) ? undefined : readFollowing(event, first, reading)
    parts = changeFollowing(parts, shifted(date), changed)
    checkPartCount(parts.length)
    if (changed) shifts.push({ from: date, days: daysBetween(date, changed.timing.day) })
  }

  const dates = new Map<Day, FileDate>()
  if (parts.length === 0) return { parts, dates, cancels: {} }
  for (const { event, date } of exceptions.filter((exception) => !reachesOn(exception))) {
    dates.set(shifted(date), readDate(event, reading))
    if (!isCancelled(event) && !partGiving(written, date)) reading.caveats.add('outsideRepeat')
  }
  for (const date of readSkips(main, written, first.timing, reading).map(shifted)) {
    dates.set(date, { ...dates.get(date), status: 'skipped' })
  }
  return { parts, dates }
}

/** `known` is the timing of the appointment as it is stored, if it is. Throws a `Refusal`. */
export function readEvent({ main, exceptions }: EventGroup, known: Timing | undefined, reading: Reading): FileEvent {
  if (main?.damaged || exceptions.some(({ damaged }) => damaged)) throw new Refusal('damaged')
  if (!main) return readLoneDates(datedExceptions(exceptions, known, reading), reading)
  return isCancelled(main) ? { parts: [], dates: new Map(), cancels: {} } : readSeries(main, exceptions, reading)
}
