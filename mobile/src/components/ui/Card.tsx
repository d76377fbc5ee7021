import { Children, isValidElement, type ReactElement, type ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { fonts, radius, space, themedStyles } from '../../constants/theme'
import { Text } from './Text'

interface CardProps {
  children: ReactNode
  /** For children that bring their own padding, as rows do. */
  flush?: boolean
  style?: StyleProp<ViewStyle>
}

export function Card({ children, flush, style }: CardProps): ReactElement {
  const styles = useStyles()
  return <View style={[styles.card, !flush && styles.padded, style]}>{children}</View>
}

export function GroupHeading({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="caption" style={useStyles().heading}>
      {children}
    </Text>
  )
}

interface GroupProps {
  heading?: string
  /** A plain button at the far end of the heading's line. */
  action?: ReactNode
  footnote?: string
  /** Rows. Leave one out with `condition && <Row />`, so that it leaves no divider behind. */
  children: ReactNode
}

/** A card of divided rows. With no rows it draws nothing. */
export function Group({ heading, action, footnote, children }: GroupProps): ReactElement | null {
  const styles = useStyles()
  const rows = Children.toArray(children).filter(isValidElement)
  if (rows.length === 0) return null
  const title = heading !== undefined && <GroupHeading>{heading}</GroupHeading>
  return (
    <View style={styles.group}>
      {action ? (
        <View style={styles.headingLine}>
          <View style={styles.besideAction}>{title}</View>
          {action}
        </View>
      ) : (
        title
      )}
      <Card flush>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="caption" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.lg, boxShadow: colors.shadow },
  padded: { padding: space.lg, gap: space.md },
  group: { gap: space.sm },
  heading: {
    marginTop: space.sm,
    marginHorizontal: space.xs,
    fontFamily: fonts.bold,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  headingLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    // The button is taller than a heading, and must not push the card down.
    marginVertical: -space.sm,
  },
  besideAction: { marginBottom: space.sm },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  footnote: { marginHorizontal: space.xs },
}))
