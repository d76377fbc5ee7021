import { type Timing } from '../../items'
import {
  EARLIEST_DAY,
  LATEST_DAY,
  addDays,
  instantOf,
  wallClockAt,
  type Day,
  type Time,
  type WallClock,
} from '../../time'
import { Refusal, type Caveat } from '../problems'
import type { Property } from './components'
import { parseDate } from './values'
import type { PlaceInZone, ZonedTime } from './zones'

export interface ImportOptions {
  /** The relative's. */
  timeZone: string
  now: number
  defaultReminderMin: number
  /** The title for an event that has none. */
  untitled: string
}

/** What reading one event needs, and where it leaves its caveats. */
export interface ReadContext extends ImportOptions {
  placeInZone: PlaceInZone
  caveats: Set<Caveat>
}

/** A date, or a time in a zone that this device knows. */
export interface Moment extends Omit<ZonedTime, 'time'> {
  time?: Time
}

export function checkDay(day: Day): Day {
  if (day < EARLIEST_DAY || day > LATEST_DAY) throw new Refusal('badDate')
  return day
}

/**
 * Reads a time that has both a zone and the Z of UTC, which the standard forbids. Unless the two agree, there is no
 * telling which was meant, so the user is warned. The zone is taken if it is known.
 */
function readTwiceZoned(wall: WallClock, tzid: string, context: ReadContext): Moment {
  const inUtc = { ...wall, timeZone: 'UTC' }
  let inOwnZone: Moment | undefined
  try {
    inOwnZone = context.placeInZone(wall, tzid)
  } catch (error) {
    if (!(error instanceof Refusal)) throw error
  }
  if (!inOwnZone || instantAt(inOwnZone) !== instantAt(inUtc)) context.caveats.add('ambiguousTime')
  return inOwnZone ?? inUtc
}

/**
 * Reads a date or a time. A time that names no zone is taken to be in `usualZone`. A TZID on a bare date is ignored.
 */
export function readMoment(
  { value, parameters }: Property,
  context: ReadContext,
  usualZone = context.timeZone
): Moment {
  const { day, time, isUtc } = parseDate(value)
  checkDay(day)
  const tzid = parameters.tzid?.trim()
  if (!time) return { day, timeZone: usualZone }
  if (isUtc) return tzid ? readTwiceZoned({ day, time }, tzid, context) : { day, time, timeZone: 'UTC' }
  return tzid ? context.placeInZone({ day, time }, tzid) : { day, time, timeZone: usualZone }
}

export const instantAt = ({ day, time = '00:00', timeZone }: Moment): number => instantOf(day, time, timeZone)

export function inZone(moment: Moment, timeZone: string): Moment {
  if (!moment.time || moment.timeZone === timeZone) return moment
  return { ...wallClockAt(instantAt(moment), timeZone), timeZone }
}

/** Converts a moment that picks out one date of a series, such as an EXDATE, to the series' own time zone. */
function onClockOf(series: Timing, moment: Moment): Moment {
  const local = inZone(moment, series.timeZone)
  if (series.time || !moment.time) return local
  // Exchange writes an all-day date as its author's midnight in UTC: March 2 in Berlin comes as March 1, 23:00.
  const nearestDay = moment.timeZone === 'UTC' && moment.time > '12:00' ? addDays(moment.day, 1) : moment.day
  return { day: local.time === '00:00' ? local.day : nearestDay, timeZone: series.timeZone }
}

/** Reads a property that names one date of a series. */
export function readSeriesDate(property: Property, series: Timing, context: ReadContext): Moment {
  // A time in UTC that falls on the series' own hour is not in doubt, even if it also names a zone.
  const inUtc = /Z$/i.test(property.value) && onClockOf(series, readMoment({ ...property, parameters: {} }, context))
  if (inUtc && inUtc.time && inUtc.time === series.time) return inUtc
  return onClockOf(series, readMoment(property, context, series.timeZone))
}
