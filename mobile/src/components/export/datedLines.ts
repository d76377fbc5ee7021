import type { ReportLine } from '@tendfold/core/export'
import type { KindItem } from '@tendfold/core/items'
import { outstandingEntries, settledEntries, type DatedSection, type ItemEntry } from '@tendfold/core/schedule'
import { t } from '../../i18n'
import { capitalize, formatDay, joinParts } from '../../i18n/format'
import { wordInstant } from '../items/describe'
import { forSort } from '../sections/dates/entryWords'

/** A year of a monthly bill. Every tick of a daily chore would run to pages. */
const MOST_DATES = 12

function wordSettled({ sort, day, state, doneBy, doneAt, relative }: ItemEntry): string {
  const done = doneBy?.name
    ? t('turns.doneBy', { who: doneBy.name, ...forSort({ sort }) })
    : capitalize(t(`entries.sorts.${sort}.done`))
  const when = doneAt !== undefined && wordInstant(doneAt, relative.timeZone)
  return joinParts(formatDay(day, 'medium'), ...(state === 'done' ? [done, when] : [t('entries.skipped')]))
}

const wordOpen = ({ day, missedSince, responsible }: ItemEntry): string =>
  joinParts(formatDay(missedSince ?? day, 'medium'), responsible?.name)

function listed(label: string, dates: string[]): ReportLine {
  const more = dates.length > MOST_DATES ? [t('report.dates.more')] : []
  return { label, value: [...dates.slice(0, MOST_DATES), ...more].join('\n') }
}

/** What the fields of a task or a bill do not say: which of its dates are due, and what became of the latest. */
export function datedLines(held: DatedSection, item: KindItem, now: number): ReportLine[] {
  // Without all of its turns, a date that was paid would be printed as overdue.
  if (!held.content.loaded) return []
  const open = outstandingEntries(held, item, now, MOST_DATES + 1).filter(({ repeat }) => repeat)
  const next = open.find(({ state }) => state === 'open')
  return [
    listed(t('report.dates.overdue'), open.filter(({ state }) => state === 'overdue').map(wordOpen)),
    { label: t('report.dates.next'), value: next && wordOpen(next) },
    listed(t('report.dates.history'), settledEntries(held, item, now, MOST_DATES + 1).map(wordSettled)),
  ]
}
