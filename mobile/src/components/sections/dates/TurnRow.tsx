import type { PersonTest } from '@tendfold/core/items'
import { canBeTicked, isMine, isOutstanding, type ItemEntry } from '@tendfold/core/schedule'
import type { Day } from '@tendfold/core/time'
import type { ReactElement } from 'react'
import { useIsMe } from '../../../hooks/useIsMe'
import { usePhoneZone } from '../../../hooks/usePhoneSettings'
import { t } from '../../../i18n'
import { joinParts } from '../../../i18n/format'
import { wordInstant } from '../../items/describe'
import { useWordAuthor } from '../../items/useWordAuthor'
import { choose, type Choice } from '../../overlays'
import { PendingBadge, Row } from '../../ui'
import { dueBadge } from './badges'
import { forSort, wordSettled, wordWhen } from './entryWords'
import { useEntryActions, type EntryActions } from './useEntryActions'

type Action = Choice<() => Promise<void>>

function actionsFor(
  entry: ItemEntry,
  { setStatus, take, handOver, giveBack }: EntryActions,
  isMe: PersonTest
): Action[] {
  const sort = forSort(entry)
  if (!isOutstanding(entry)) {
    const title = entry.state === 'skipped' ? t('turns.unskip') : t('turns.reopen', sort)
    return [{ icon: 'rotate-ccw', title, value: () => setStatus(entry, 'open') }]
  }
  const actions: Action[] = [{ icon: 'check', title: t('turns.markDone', sort), value: () => setStatus(entry, 'done') }]
  if (!isMine(entry, isMe)) actions.push({ icon: 'user-check', title: t('turns.take', sort), value: () => take(entry) })
  actions.push({ icon: 'users', title: t('turns.handOver'), value: () => handOver(entry) })
  if (entry.turn?.data.takenBy) {
    const name = entry.dates.responsible?.name
    const title = name ? t('turns.giveBack', { name }) : t('turns.release')
    actions.push({ icon: 'user-x', title, value: () => giveBack(entry) })
  }
  return [...actions, { icon: 'skip-forward', title: t('turns.skip'), value: () => setStatus(entry, 'skipped') }]
}

/** One date, with who does it or what became of it. A tap offers all that can be done to that date alone. */
export function TurnRow({ entry, today, canEdit }: { entry: ItemEntry; today: Day; canEdit: boolean }): ReactElement {
  const actions = useEntryActions(entry.section.id)
  const isMe = useIsMe()
  const wordAuthor = useWordAuthor()
  const phoneZone = usePhoneZone()
  const title = wordWhen(entry, today, true)
  const subtitle = isOutstanding(entry)
    ? entry.responsible?.name
    : joinParts(wordSettled(entry, wordAuthor), entry.doneAt !== undefined && wordInstant(entry.doneAt, phoneZone))
  const offer = async (): Promise<void> => (await choose(title, actionsFor(entry, actions, isMe)))?.()
  return (
    <Row title={title} subtitle={subtitle} onPress={canEdit && canBeTicked(entry) ? offer : undefined}>
      {dueBadge(entry, today)}
      {entry.turn?.pending && <PendingBadge />}
    </Row>
  )
}
