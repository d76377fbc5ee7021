import { daysSpanned, isGoingAhead, type Occurrence } from '@tendfold/core/calendar'
import { daysBetween, wallClockAt, type Day } from '@tendfold/core/time'
import { t } from '../../../i18n'
import { describeBriefly, describeWhen, type Viewpoint } from '../when'

/** What a list says of an occurrence under one of its days. */
interface RowWords {
  /** Two short lines to lead the row: "10:00" over "AM", "All" over "day", or "Day 2" over "of 4". */
  lead: [string, string]
  /** "10:00 AM" or "All day", and "7:00 AM your time", under its first day only. */
  start?: string
  yours?: string
  /** "Until Monday", for one that covers several days. */
  until?: string
  /** "Sam is going" */
  driver?: string
  needsRide: boolean
}

function rideWords(occurrence: Occurrence, now: number): Pick<RowWords, 'driver' | 'needsRide'> {
  const { ride, endAt } = occurrence
  if (!isGoingAhead(occurrence)) return { needsRide: false }
  if (ride.state !== 'taken') return { needsRide: ride.state === 'needed' && endAt > now }
  return { needsRide: false, driver: t(endAt > now ? 'ride.going' : 'ride.went', { name: ride.driver.name }) }
}

export function describeRow(occurrence: Occurrence, day: Day, viewpoint: Viewpoint): RowWords {
  const { firstDay, lastDay } = daysSpanned(occurrence, viewpoint.relativeZone)
  const end = occurrence.allDay ? { day: lastDay } : wallClockAt(occurrence.endAt, viewpoint.relativeZone)
  const everyDay = {
    ...rideWords(occurrence, viewpoint.now),
    until: lastDay > firstDay ? t('when.until', { end: describeBriefly(end, viewpoint) }) : undefined,
  }
  if (day > firstDay) {
    const number = daysBetween(firstDay, day) + 1
    const total = daysBetween(firstDay, lastDay) + 1
    return { ...everyDay, lead: [t('when.dayNumber', { number }), t('when.ofDays', { total })] }
  }
  const { start, yours } = describeWhen(occurrence, viewpoint)
  const [first = '', ...rest] = start.split(/\s+/)
  return { ...everyDay, start, yours, lead: [first, rest.join(' ')] }
}
