import { isReady, type KindItem } from '@tendfold/core/items'
import { canBeTicked, entryOn, isMine, isOutstanding, standingOf } from '@tendfold/core/schedule'
import type { WallClock } from '@tendfold/core/time'
import type { ReactElement } from 'react'
import { useIsMe } from '../../../hooks/useIsMe'
import { useNow } from '../../../hooks/useNow'
import { type OpenSection } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { joinParts } from '../../../i18n/format'
import { useWordAuthor } from '../../items/useWordAuthor'
import { Badge, Button, Loading, Text, Wrap } from '../../ui'
import { standingBadges } from './badges'
import { forSort, wordDue, wordSettled } from './entryWords'
import { useEntryActions } from './useEntryActions'

/** Under the title of an item that is done date by date: the date that is up now, and the buttons that see to it. */
export function CurrentDate({ item, open, now }: { item: KindItem; open: OpenSection; now: WallClock }): ReactElement {
  const minute = useNow()
  const wordAuthor = useWordAuthor()
  const isMe = useIsMe()
  const { setStatus, take } = useEntryActions(item.sectionId)
  // Until every tick has been decrypted, a date that was seen to would look overdue.
  if (!isReady(open.content)) return <Loading />
  const standing = standingOf(open, item, minute)
  const { current, last, isOver } = standing
  if (isOver)
    return last && !last.repeat ? (
      <Badge icon="check" label={wordSettled(last, wordAuthor)} />
    ) : (
      <Badge tone="neutral" label={t('turns.over')} />
    )

  // With no due date, a payment is recorded under the day on which it is made.
  const entry = current ?? entryOn(open, item, now.day, minute)
  const badges = standingBadges(standing, now.day, wordAuthor)
  return (
    <>
      {current && <Text variant="title">{joinParts(wordDue(current, now.day), current.responsible?.name)}</Text>}
      {badges && <Wrap>{badges}</Wrap>}
      {open.canEdit && entry && canBeTicked(entry) && isOutstanding(entry) && (
        <>
          <Button
            icon="check"
            // Once this month is paid, the same button stands for the next, and must not look as pressing.
            look={entry.day > now.day ? 'outlined' : 'filled'}
            label={t('turns.markDone', forSort(entry))}
            savesAtOnce
            onPress={() => setStatus(entry, 'done')}
          />
          {entry.repeat && !isMine(entry, isMe) && (
            <Button
              look="outlined"
              icon="user-check"
              label={t('turns.take', forSort(entry))}
              savesAtOnce
              onPress={() => take(entry)}
            />
          )}
          {entry.repeat && (
            <Button look="plain" label={t('turns.skip')} savesAtOnce onPress={() => setStatus(entry, 'skipped')} />
          )}
        </>
      )}
    </>
  )
}
