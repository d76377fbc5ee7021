import { FlashList } from '@shopify/flash-list'
import { Activity, useMemo, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { radius, space, themedStyles } from '../../constants/theme'
import { useSyncRefresh } from '../sync/useSyncRefresh'
import { GroupHeading } from '../ui'
import { usePagePadding } from './Screen'
import { useCoveredList } from './useCoveredList'

export interface ListGroup<Value> {
  key: string
  heading?: string
  rows: readonly Value[]
}

interface CardListProps<Value> {
  /** One card each. Empty groups are left out. */
  groups: readonly ListGroup<Value>[]
  keyOf(row: Value): string
  /** Rows are recycled, so they must keep no state of their own. */
  renderRow(row: Value): ReactElement
  header?: ReactNode
  footer?: ReactNode
  empty?: ReactElement
  onEndReached?: () => void
}

type Line<Value> =
  { type: 'heading'; key: string; heading?: string } | { type: 'row'; row: Value; first: boolean; last: boolean }

function linesOf<Value>(groups: readonly ListGroup<Value>[]): Line<Value>[] {
  const lines: Line<Value>[] = []
  for (const { key, heading, rows } of groups) {
    if (rows.length > 0) lines.push({ type: 'heading', key, heading })
    rows.forEach((row, index) => lines.push({ type: 'row', row, first: index === 0, last: index === rows.length - 1 }))
  }
  return lines
}

const KEEP_TOP_IN_VIEW = { disabled: true }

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
  const styles = useStyles()
  const lines = useMemo(() => linesOf(groups), [groups])
  const { mode, ...keepingPlace } = useCoveredList<Line<Value>>()
  return (
    <Activity mode={mode}>
      <FlashList
        {...keepingPlace}
        data={lines}
        keyExtractor={(line) => (line.type === 'row' ? keyOf(line.row) : `heading/${line.key}`)}
        getItemType={(line) => line.type}
        renderItem={({ item: line }) =>
          line.type === 'row' ? (
            <View style={[styles.row, line.first ? styles.first : styles.divided, line.last && styles.last]}>
              {renderRow(line.row)}
            </View>
          ) : (
            <View style={line.heading ? styles.heading : styles.gap}>
              {!!line.heading && <GroupHeading>{line.heading}</GroupHeading>}
            </View>
          )
        }
        ListHeaderComponent={<View style={styles.stack}>{header}</View>}
        ListFooterComponent={<View style={[styles.stack, styles.gap]}>{footer}</View>}
        ListEmptyComponent={empty}
        onEndReached={onEndReached}
        maintainVisibleContentPosition={KEEP_TOP_IN_VIEW}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        refreshControl={useSyncRefresh()}
        contentContainerStyle={usePagePadding()}
      />
    </Activity>
  )
}

const useStyles = themedStyles((colors) => ({
  stack: { gap: space.md },
  gap: { paddingTop: space.md },
  heading: { paddingTop: space.md, paddingBottom: space.sm },
  row: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: {
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}))
