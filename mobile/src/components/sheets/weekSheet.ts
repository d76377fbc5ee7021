import { hasUnsettledCopy } from '@tendfold/core/calendar'
import type { Sheet, SheetCell } from '@tendfold/core/export'
import { entriesIn, isOutstanding, type DatedSection, type VisitEntry } from '@tendfold/core/schedule'
import { addDays, type Day } from '@tendfold/core/time'
import { t } from '../../i18n'
import { formatDay, formatTime, joinParts } from '../../i18n/format'
import { splitPlace } from '../calendar/splitPlace'
import { datelineOf, gapsIn } from './parts'

const DAYS_IN_A_WEEK = 7

const lastDayOf = (firstDay: Day): Day => addDays(firstDay, DAYS_IN_A_WEEK - 1)

export const wordWeek = (firstDay: Day): string =>
  t('sheets.week.range', { from: formatDay(firstDay, 'monthDay'), to: formatDay(lastDayOf(firstDay)) })

function wordRide({ occurrence: { ride } }: VisitEntry): string | false {
  if (ride.state === 'taken') return t('sheets.week.driving', { name: ride.driver.name })
  return ride.state === 'needed' && t('sheets.week.noRide')
}

/** The place's name without its address. A link is left out, since that of a video visit holds its passcode. */
function wordPlace({ occurrence }: VisitEntry): string {
  return splitPlace(occurrence.details.location.replace(/https?:\/\/\S*/gi, '')).name
}

function visitCells(visit: VisitEntry, day: Day, { content }: DatedSection): SheetCell[] {
  const time = visit.time ? formatTime(visit.time) : t('when.allDay')
  return [
    { text: visit.day < day ? t('sheets.week.continues') : time },
    {
      text: visit.title,
      detail: joinParts(wordRide(visit), wordPlace(visit)),
      warning: hasUnsettledCopy(content, visit.occurrence) ? t('sheets.disputed') : undefined,
    },
  ]
}

/**
 * Seven days of appointments, for the relative to read. Notes, questions, tasks and bills are the family's own talk, so
 * none of them is on it.
 */
export function weekSheet(calendar: DatedSection, firstDay: Day, now: number): Sheet {
  const visits = entriesIn(calendar, { firstDay, lastDay: lastDayOf(firstDay) }, now)
    .filter((entry) => entry.sort === 'visit')
    .filter(isOutstanding)
  const gaps = gapsIn(calendar.content)
  const emptyDay = [{ text: '' }, { text: '', detail: gaps.length === 0 ? t('sheets.week.nothing') : undefined }]
  const rows = Array.from({ length: DAYS_IN_A_WEEK }, (_, index) => addDays(firstDay, index)).flatMap((day) => {
    const lines = visits
      .filter((visit) => visit.day <= day && day <= visit.lastDay)
      .map((visit) => visitCells(visit, day, calendar))
    const name = { text: formatDay(day, 'weekday'), detail: formatDay(day, 'monthDay') }
    return (lines.length > 0 ? lines : [emptyDay]).map((cells, index) => [index === 0 ? name : { text: '' }, ...cells])
  })
  return {
    name: calendar.relative.displayName,
    title: t('sheets.week.title'),
    subtitles: [wordWeek(firstDay)],
    dateline: datelineOf(calendar.relative, now),
    blocks: [{ gaps, columns: [{ percent: 25 }, { percent: 20 }, { percent: 55 }], rows }],
    largeType: true,
  }
}
