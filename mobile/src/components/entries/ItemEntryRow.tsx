import { conflictCopiesOf, type ItemType } from '@tendfold/core/items'
import { canBeTicked, isMine, isOutstanding, type ItemEntry } from '@tendfold/core/schedule'
import { wallClockAt } from '@tendfold/core/time'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { fonts, space } from '../../constants/theme'
import { useIsMe } from '../../hooks/useIsMe'
import { useVaultStateInView } from '../../hooks/useVault'
import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'
import { useViewpoint } from '../calendar/useViewpoint'
import { todayOf, type Viewpoint } from '../calendar/when'
import { useHasUnseen } from '../history/useUnseen'
import { ItemIcon } from '../items/ItemIcon'
import { useOpenItem } from '../items/useOpenItem'
import { useWordAuthor } from '../items/useWordAuthor'
import { useEntryActions } from '../sections/dates/useEntryActions'
import { Checkbox, ConflictBadge, Row, Text } from '../ui'
import { useTapRest } from '../ui/useTapRest'
import { wordEntryTitle, wordState } from './rowWords'
import type { EntryRowProps } from './rows'

/** Of a chore's coming dates only the next has a box, so that a stray tap cannot tick one that is weeks away. */
function hasTickBox(entry: ItemEntry, { now, relativeZone }: Viewpoint): boolean {
  const { sort, state, day, section, series } = entry
  if (sort !== 'task' || section.role === 'viewer' || !canBeTicked(entry)) return false
  if (!isOutstanding(entry)) return state === 'done'
  const clock = wallClockAt(now, relativeZone)
  return day <= clock.day || day === series.outstanding(clock).next().value
}

function TickBox({ entry, isAhead }: { entry: ItemEntry; isAhead: boolean }): ReactElement {
  const { setStatus } = useEntryActions(entry.section.id)
  // A coming date leaves its list once ticked, so the second half of a double tap would tick the row that moves up.
  const { isResting, rest } = useTapRest(isAhead)
  function tick(checked: boolean): void {
    if (isResting) return
    if (isAhead) rest()
    void setStatus(entry, checked ? 'done' : 'open')
  }
  return (
    <View style={styles.box}>
      <Checkbox label={t('tasks.tick', { title: entry.title })} checked={entry.state === 'done'} onChange={tick} />
    </View>
  )
}

export function ItemEntryRow({ entry, under }: EntryRowProps<ItemEntry>): ReactElement {
  const { relative, section, item, turn, responsible } = entry
  const viewpoint = useViewpoint(relative)
  const wordAuthor = useWordAuthor()
  const who = isMine(entry, useIsMe()) ? t('entries.you') : responsible?.name
  const isLate = entry.state === 'overdue'
  const hasConflict = useVaultStateInView(({ contents }) => {
    const content = contents[section.id]
    return !!content && [item, turn].some((each) => each && conflictCopiesOf<ItemType>(content, each).length > 0)
  })
  const start = hasTickBox(entry, viewpoint)
    ? { before: <TickBox entry={entry} isAhead={entry.day > todayOf(viewpoint)} /> }
    : { leading: <ItemIcon item={item} /> }
  return (
    <Row
      {...start}
      title={wordEntryTitle(entry)}
      titleInk={isOutstanding(entry) ? 'title' : 'muted'}
      subtitle={
        <>
          {`${joinParts(relative.displayName, entry.state !== 'done' && who)} · `}
          <Text variant="caption" ink={isLate ? 'danger' : 'muted'} style={isLate && styles.late}>
            {wordState(entry, viewpoint, wordAuthor, under !== undefined)}
          </Text>
        </>
      }
      unseen={useHasUnseen(item.id, entry)}
      onPress={useOpenItem(item)}
    >
      {hasConflict && <ConflictBadge />}
    </Row>
  )
}

const styles = StyleSheet.create({
  // Centers the box over the round icons of the other rows, so that all titles line up.
  box: { marginHorizontal: space.md / 2 },
  late: { fontFamily: fonts.bold },
})
