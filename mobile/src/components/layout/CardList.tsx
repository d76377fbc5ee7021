import { FlashList, type ListRenderItem } from '@shopify/flash-list'
import { use, useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../../constants/theme'
import { useIsWide } from '../../hooks/useWidth'
import { ListCell } from './ListCell'
import { linesOf, ListLine, type Line, type ListGroup } from './ListLine'
import { usePagePadding } from './Page'
import { ListContext } from './slots'
import { usePullToRefresh } from './usePullToRefresh'

export type { ListGroup }

interface CardListProps<Value> {
  /** One card each. Empty groups are left out. */
  groups: readonly ListGroup<Value>[]
  keyOf(row: Value): string
  /** Rows are recycled, so they must keep no state of their own. Passing a new function redraws every row in view. */
  renderRow(row: Value): ReactElement
  header?: ReactNode
  footer?: ReactNode
  empty?: ReactElement
  onEndReached?: () => void
}

/** FlashList would otherwise fill the screen two rows at a time, and draw itself again after each pair. */
const SCREENFUL_AT_ONCE = { initialDrawBatchSize: 8 }
const KEEP_TOP_IN_VIEW = { disabled: true }
/**
 * How far beyond the screen rows are drawn, in points. A list opens with only what shows. Once it is scrolled, it draws
 * as far ahead as FlashList does by default on a phone.
 */
const DRAWN_BEYOND_VIEW = { atFirst: 0, onceScrolled: 250 }

/** A screen's body for any number of rows: it looks like a page of groups, and draws only what is in view. */
export function CardList<Value>({
  groups,
  keyOf,
  renderRow,
  header,
  footer,
  empty,
  onEndReached,
}: CardListProps<Value>): ReactElement {
  const whenWide = groups.some(({ heading }) => heading) ? 'headingsBeside' : 'tiles'
  const arrangement = useIsWide() ? whenWide : 'stacked'
  const columns = arrangement === 'tiles' ? 2 : 1
  const lines = useMemo(() => linesOf(groups), [groups])
  const { List = FlashList } = use(ListContext)
  const [drawDistance, setDrawDistance] = useState(DRAWN_BEYOND_VIEW.atFirst)
  const renderLine = useCallback<ListRenderItem<Line<Value>>>(
    ({ item: line }) => (
      <ListLine line={line} arrangement={arrangement}>
        {line.type === 'row' && renderRow(line.row)}
      </ListLine>
    ),
    [arrangement, renderRow]
  )
  return (
    <List
      data={lines}
      keyExtractor={(line) => (line.type === 'row' ? keyOf(line.row) : `heading/${line.key}`)}
      getItemType={(line) => line.type}
      numColumns={columns}
      overrideProps={SCREENFUL_AT_ONCE}
      drawDistance={drawDistance}
      onScroll={() => setDrawDistance(DRAWN_BEYOND_VIEW.onceScrolled)}
      CellRendererComponent={ListCell}
      overrideItemLayout={(layout, line) => void (layout.span = line.type === 'heading' ? columns : 1)}
      renderItem={renderLine}
      ListHeaderComponent={<View style={styles.stack}>{header}</View>}
      ListFooterComponent={<View style={[styles.stack, styles.gap]}>{footer}</View>}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={KEEP_TOP_IN_VIEW}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh()}
      contentContainerStyle={usePagePadding(arrangement !== 'stacked')}
    />
  )
}

const styles = StyleSheet.create({ stack: { gap: space.md }, gap: { paddingTop: space.md } })
