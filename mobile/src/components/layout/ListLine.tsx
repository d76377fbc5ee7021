import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { radius, space, themedStyles } from '../../constants/theme'
import { GroupHeading } from '../ui'

export interface ListGroup<Value> {
  key: string
  heading?: string
  rows: readonly Value[]
}

/** `stacked` is a card for each group, under its heading. `tiles` is a card for each row, two abreast. */
type Arrangement = 'stacked' | 'tiles' | 'headingsBeside'

export type Line<Value> =
  | { type: 'heading'; key: string; heading?: string }
  | { type: 'row'; row: Value; index: number; last: boolean; heading?: string }

export function linesOf<Value>(groups: readonly ListGroup<Value>[]): Line<Value>[] {
  const lines: Line<Value>[] = []
  for (const { key, heading, rows } of groups) {
    if (rows.length > 0) lines.push({ type: 'heading', key, heading })
    rows.forEach((row, index) => lines.push({ type: 'row', row, index, last: index === rows.length - 1, heading }))
  }
  return lines
}

interface ListLineProps {
  line: Line<unknown>
  arrangement: Arrangement
  children: ReactNode
}

/** A heading, or a row with its share of the card around it. */
export function ListLine({ line, arrangement, children }: ListLineProps): ReactElement {
  const styles = useStyles()
  const isBeside = arrangement === 'headingsBeside'
  const words = isBeside ? line.heading?.replace(' · ', '\n') : line.heading
  const heading = !!words && <GroupHeading>{words}</GroupHeading>
  if (line.type === 'heading') {
    return heading && !isBeside ? <View style={styles.heading}>{heading}</View> : <View style={styles.gap} />
  }
  const isTile = arrangement === 'tiles'
  const isFirst = line.index === 0
  const card = [styles.card, isFirst || isTile ? styles.first : styles.divided, (line.last || isTile) && styles.last]
  if (arrangement === 'stacked') return <View style={card}>{children}</View>
  return (
    <View style={[styles.line, isTile && (line.index % 2 === 0 ? styles.startTile : styles.endTile)]}>
      {isBeside && <View style={styles.margin}>{isFirst && heading}</View>}
      <View style={[card, styles.filling]}>{children}</View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  gap: { paddingTop: space.md },
  heading: { paddingTop: space.md, paddingBottom: space.sm },
  line: { flexGrow: 1, flexDirection: 'row' },
  startTile: { paddingEnd: space.md / 2, paddingBottom: space.md },
  endTile: { paddingStart: space.md / 2, paddingBottom: space.md },
  margin: { width: '30%', paddingTop: space.sm, paddingEnd: space.md },
  card: { backgroundColor: colors.surface },
  filling: { flex: 1, justifyContent: 'center' },
  first: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: {
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}))
