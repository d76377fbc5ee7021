import { doseDayOf, statusOf, type KindItem } from '@tendfold/core/items'
import type { Standing } from '@tendfold/core/schedule'
import type { WallClock } from '@tendfold/core/time'
import { Fragment, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { size, space } from '../../constants/theme'
import { useIsCramped } from '../../hooks/useWidth'
import { useHasUnseen } from '../history/useUnseen'
import { ConflictBadge, Icon, PendingBadge, Row, Touchable, UnseenDot, Wrap, type RowProps } from '../ui'
import { summaryOf, wordTitle } from './describe'
import { FactWords } from './FactWords'
import { ItemIcon } from './ItemIcon'
import { StatusBadge } from './StatusBadge'
import { useOpenItem } from './useOpenItem'

interface ItemRowProps {
  item: KindItem
  /** On the relative's clocks. */
  now: WallClock
  hasConflictCopy: boolean
  /** For a dated item. A tick that has yet to be sent marks the row as waiting. */
  standing?: Standing
  /** What a section shows in place of the plain row's parts. */
  row?: Partial<RowProps>
  badge?: ReactNode
}

export function ItemRow({ item, now, hasConflictCopy, standing, row, badge }: ItemRowProps): ReactElement {
  const status = statusOf(item, now)
  const open = useOpenItem(item)
  const unseen = useHasUnseen(item.id)
  const cramped = useIsCramped()
  const badges = [
    (status === 'overdue' || status === 'stopped') && <StatusBadge key="status" status={status} />,
    badge && <Fragment key="own">{badge}</Fragment>,
    hasConflictCopy && <ConflictBadge key="conflict" />,
    (item.pending || standing?.last?.turn?.pending) && <PendingBadge key="pending" />,
  ].filter(Boolean)

  if (item.type === 'emergencyFact') {
    return (
      <Touchable onPress={open} style={styles.fact}>
        <View style={styles.line}>
          {!cramped && <ItemIcon item={item} />}
          <FactWords fact={item} />
          {unseen ? <UnseenDot /> : <Icon name="chevron-right" ink="muted" />}
        </View>
        {badges.length > 0 && (
          <View style={!cramped && styles.underWords}>
            <Wrap>{badges}</Wrap>
          </View>
        )}
      </Touchable>
    )
  }
  return (
    <Row
      leading={<ItemIcon item={item} />}
      title={wordTitle(item, doseDayOf(now))}
      subtitle={summaryOf(item, undefined, doseDayOf(now))}
      unseen={unseen}
      onPress={open}
      {...row}
    >
      {badges}
    </Row>
  )
}

const styles = StyleSheet.create({
  fact: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  underWords: { marginStart: size.disc + space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
})
