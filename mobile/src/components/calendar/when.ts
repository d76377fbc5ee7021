import { daysSpanned, type Occurrence } from '@tendfold/core/calendar'
import { daysBetween, wallClockAt, type Day, type Time, type WallClock } from '@tendfold/core/time'
import { t } from '../../i18n'
import { formatDay, formatTime, joinParts } from '../../i18n/format'

/** Whose appointments are being read, from where, and when. */
export interface Viewpoint {
  now: number
  relativeName: string
  relativeZone: string
  phoneZone: string
}

/** An occurrence's day and time in words. All but `yours` are on the relative's clock. */
interface WhenWords {
  /** "Tomorrow · Tuesday, January 12" */
  day: string
  /** "10:00 AM", or "All day" */
  start: string
  /** "10:00 AM – 10:45 AM", followed by "for Ruth" when the reader's clock differs. */
  time: string
  /** "7:00 AM your time", when the reader's clock differs. */
  yours?: string
}

export const NEAR_DAYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
}

/** On the relative's clock. */
export const todayOf = ({ now, relativeZone }: Viewpoint): Day => wallClockAt(now, relativeZone).day

const isThisYear = (day: Day, viewpoint: Viewpoint): boolean => day.slice(0, 4) === todayOf(viewpoint).slice(0, 4)

function nearName(day: Day, viewpoint: Viewpoint): (typeof NEAR_DAYS)[number] | undefined {
  const today = todayOf(viewpoint)
  // While the reader and the relative are on different dates, "Today" could mean either.
  return today === wallClockAt(viewpoint.now, viewpoint.phoneZone).day ? NEAR_DAYS[daysBetween(today, day)] : undefined
}

export function describeDay(day: Day, viewpoint: Viewpoint): string {
  const near = nearName(day, viewpoint)
  return joinParts(near && t(`when.${near}`), formatDay(day, isThisYear(day, viewpoint) ? 'weekdayMonthDay' : 'full'))
}

function briefDay(day: Day, viewpoint: Viewpoint): string {
  const near = nearName(day, viewpoint)
  if (near) return t(`when.inSentence.${near}`)
  if (Math.abs(daysBetween(todayOf(viewpoint), day)) < 7) return formatDay(day, 'weekday')
  return formatDay(day, isThisYear(day, viewpoint) ? 'monthDay' : 'medium')
}

/** For the middle of a sentence: "today 2:30 PM", "Tuesday" or "March 30". */
export function describeBriefly({ day, time }: { day: Day; time?: Time }, viewpoint: Viewpoint): string {
  const words = briefDay(day, viewpoint)
  return time ? t('when.onDay', { day: words, time: formatTime(time) }) : words
}

function describeTime({ day, time }: WallClock, impliedDay: Day): string {
  if (day === impliedDay) return formatTime(time)
  const style = Math.abs(daysBetween(impliedDay, day)) < 7 ? 'weekday' : 'medium'
  return t('when.onDay', { day: formatDay(day, style), time: formatTime(time) })
}

/** "7:00 AM your time", when the reader's clock differs from the relative's at that instant. */
export function wordYourTime(instant: number, { relativeZone, phoneZone }: Viewpoint): string | undefined {
  const theirs = wallClockAt(instant, relativeZone)
  const mine = wallClockAt(instant, phoneZone)
  const isSame = mine.day === theirs.day && mine.time === theirs.time
  return isSame ? undefined : t('when.yours', { time: describeTime(mine, theirs.day) })
}

const range = (from: string, to: string): string => (from === to ? from : t('when.range', { from, to }))

export function describeWhen(occurrence: Occurrence, viewpoint: Viewpoint): WhenWords {
  const { allDay, timing, startAt, endAt } = occurrence
  const { relativeName, relativeZone } = viewpoint
  if (allDay) {
    const { firstDay, lastDay } = daysSpanned(occurrence, relativeZone)
    const day = range(describeDay(firstDay, viewpoint), describeDay(lastDay, viewpoint))
    return { day, start: t('when.allDay'), time: t('when.allDay') }
  }

  const theirs = wallClockAt(startAt, relativeZone)
  const yours = wordYourTime(startAt, viewpoint)
  const day = describeDay(theirs.day, viewpoint)
  const start = formatTime(theirs.time)
  const time = timing.endTime ? range(start, describeTime(wallClockAt(endAt, relativeZone), theirs.day)) : start
  if (!yours) return { day, start, time }
  return { day, start, time: t('when.forRelative', { time, name: relativeName }), yours }
}

export function whenOnOneLine(occurrence: Occurrence, viewpoint: Viewpoint): string {
  const { day, time } = describeWhen(occurrence, viewpoint)
  return joinParts(day, time)
}
