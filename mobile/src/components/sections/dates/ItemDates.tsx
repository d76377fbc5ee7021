import { childrenOf, conflictCopiesOf, putBack, type Item, type KindItem } from '@tendfold/core/items'
import { outstandingEntries, settledEntries, type ItemEntry } from '@tendfold/core/schedule'
import type { Day, WallClock } from '@tendfold/core/time'
import { useState, type ReactElement } from 'react'
import { useNow } from '../../../hooks/useNow'
import type { OpenSection } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { describeItem, ItemLineRow, wordVisitDay } from '../../items'
import { ItemRemindersRow } from '../../reminders/RemindersRow'
import { ConflictFrame } from '../../sync/ConflictFrame'
import { Card, Group, Row } from '../../ui'
import { forSort } from './entryWords'
import { TurnRow } from './TurnRow'

const FIRST_SHOWN = 4
const MORE_SHOWN = 12

interface DateListProps {
  list: 'coming' | 'history'
  /** Gives the first `count` of the list. */
  read(count: number): ItemEntry[]
  today: Day
  canEdit: boolean
}

function DateList({ list, read, today, canEdit }: DateListProps): ReactElement | null {
  const [count, setCount] = useState(FIRST_SHOWN)
  const entries = read(count + 1)
  if (!entries[0]) return null
  return (
    <Group heading={list === 'coming' ? t('turns.coming') : t('turns.history', forSort(entries[0]))}>
      {entries.slice(0, count).map((entry) => (
        <TurnRow key={entry.key} entry={entry} today={today} canEdit={canEdit} />
      ))}
      {entries.length > count && (
        <Row
          title={t(`turns.more.${list}`)}
          titleInk="primary"
          chevron={false}
          onPress={() => setCount(count + MORE_SHOWN)}
        />
      )}
    </Group>
  )
}

/** What lost when two people did different things to one date, such as both taking it. */
function TurnConflicts({ turn, open }: { turn: Item<'turn'>; open: OpenSection }): ReactElement[] {
  return conflictCopiesOf<'turn'>(open.content, turn).map((copy) => (
    <ConflictFrame key={copy.id} copy={copy} restore={putBack(turn, copy)} canEdit={open.canEdit}>
      {[{ label: t('turns.date'), value: wordVisitDay(turn) ?? '', secret: false }, ...describeItem(copy)].map(
        (line) => (
          <ItemLineRow key={line.label} line={line} />
        )
      )}
    </ConflictFrame>
  ))
}

/** For the page of any dated item: its next dates if it repeats, its reminders, and who did the earlier dates. */
export function ItemDates({ item, open, now }: { item: KindItem; open: OpenSection; now: WallClock }): ReactElement {
  const minute = useNow()
  const [next] = outstandingEntries(open, item, minute, 1)
  const shared = { today: now.day, canEdit: open.canEdit }
  return (
    <>
      {childrenOf(open.content, item.id, 'turn').map((turn) => (
        <TurnConflicts key={turn.id} turn={turn} open={open} />
      ))}
      {next?.repeat && (
        <DateList {...shared} list="coming" read={(count) => outstandingEntries(open, item, minute, count)} />
      )}
      {next && (next.repeat ?? next.day >= now.day) && (
        <Card flush>
          <ItemRemindersRow item={item} />
        </Card>
      )}
      <DateList {...shared} list="history" read={(count) => settledEntries(open, item, minute, count)} />
    </>
  )
}
