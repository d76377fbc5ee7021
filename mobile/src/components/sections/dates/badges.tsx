import { canBeTicked, type ItemEntry, type Standing } from '@tendfold/core/schedule'
import { wallClockAt, type Day } from '@tendfold/core/time'
import type { ReactElement } from 'react'
import { t } from '../../../i18n'
import { StatusBadge } from '../../items/StatusBadge'
import type { WordAuthor } from '../../items/useWordAuthor'
import { Badge } from '../../ui'
import { forSort, wordWhen } from './entryWords'

/** Undefined unless the date needs someone's attention today. */
export function dueBadge(entry: ItemEntry | undefined, today: Day): ReactElement | undefined {
  if (!entry || !canBeTicked(entry)) return undefined
  const { state, day, missedSince } = entry
  if (missedSince)
    return <Badge tone="danger" label={t('turns.missedSince', { day: wordWhen({ day: missedSince }, today) })} />
  if (state === 'overdue') return <StatusBadge status="overdue" />
  return state === 'open' && day === today ? <Badge tone="attention" label={t('turns.dueToday')} /> : undefined
}

/** What is pressing, and who has seen to it today, so that nobody does or pays it again. Undefined if neither holds. */
export function standingBadges(
  { current, last }: Standing,
  today: Day,
  wordAuthor: WordAuthor
): ReactElement | undefined {
  const due = dueBadge(current, today)
  if (last?.state !== 'done' || wallClockAt(last.doneAt ?? 0, last.relative.timeZone).day !== today) return due
  const who = wordAuthor(last.doneBy ?? {})
  // Beside "Due February 15", a bare "Paid today" would read as if February were paid.
  const label =
    current && last.dates.settles !== 'together'
      ? t('turns.paidTodayFor', { who, day: wordWhen({ day: last.day }, today) })
      : t('turns.doneToday', { who, ...forSort(last) })
  return (
    <>
      {due}
      <Badge icon="check" label={label} />
    </>
  )
}
