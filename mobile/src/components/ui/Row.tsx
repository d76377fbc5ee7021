import { Children, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space, type InkName, type ToneName } from '../../constants/theme'
import { useIsCramped } from '../../hooks/useWidth'
import { keepNumbersWhole } from '../../i18n/format'
import { Wrap } from './Chip'
import { Icon, IconDisc, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'
import { UnseenDot } from './UnseenDot'

export interface RowProps {
  title: string
  titleInk?: InkName
  /** A small label above the title, as over a field's value. */
  overline?: string
  subtitle?: ReactNode
  icon?: IconName
  tone?: ToneName
  /** In place of the icon. Part of the row's own tap target. */
  leading?: ReactNode
  /** Controls of their own, outside the row's tap target. `after` takes the chevron's place. */
  before?: ReactNode
  after?: ReactNode
  /** Badges, under the text. */
  children?: ReactNode
  /** Makes the row one choice of several, ticked or not. */
  selected?: boolean
  chevron?: boolean
  /** Someone else has changed it since the user last looked. A dot takes the chevron's place. */
  unseen?: boolean
  onPress?: () => void
}

/** With large text on a narrow screen it stacks: `leading` goes above the words, `after` below, and `icon` is left out. */
export function Row(props: RowProps): ReactElement {
  const { title, titleInk, overline, subtitle, icon, tone, leading, before, after, children, selected, onPress } = props
  const chevron = props.chevron ?? (onPress !== undefined && !after && selected === undefined)
  const stacked = useIsCramped()
  const fit = (words: ReactNode): ReactNode => (stacked && typeof words === 'string' ? keepNumbersWhole(words) : words)
  const style = [styles.main, !!before && styles.afterControl, !!after && styles.beforeControl]
  const content = (
    <>
      {!stacked && (leading ?? (icon && <IconDisc name={icon} tone={tone} />))}
      <View style={styles.words}>
        {stacked && !!leading && <View style={styles.above}>{leading}</View>}
        {!!overline && <Text variant="caption">{overline}</Text>}
        <Text variant="title" ink={titleInk}>
          {fit(title)}
        </Text>
        {!!subtitle && <Text variant="caption">{fit(subtitle)}</Text>}
        {Children.toArray(children).length > 0 && <Wrap>{children}</Wrap>}
      </View>
      {selected && <Icon name="check" ink="primary" />}
      {props.unseen ? <UnseenDot /> : chevron && <Icon name="chevron-right" ink="muted" />}
    </>
  )
  const line = (
    <View style={[styles.row, !!before && styles.startsWithControl]}>
      {before}
      {onPress ? (
        <Touchable
          role={selected === undefined ? 'button' : 'radio'}
          aria-checked={selected}
          onPress={() => onPress()}
          style={style}
        >
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {!!after && !stacked && <View style={styles.after}>{after}</View>}
    </View>
  )
  if (!stacked) return line
  return (
    <View>
      {line}
      {!!after && <View style={[styles.after, styles.below]}>{after}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  afterControl: { paddingStart: space.xs },
  beforeControl: { paddingEnd: space.sm },
  words: { flex: 1, gap: 2 },
  startsWithControl: { paddingStart: space.sm },
  after: { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: '50%', paddingEnd: space.md },
  above: { alignSelf: 'flex-start' },
  below: { flexWrap: 'wrap', justifyContent: 'flex-end', maxWidth: '100%', paddingBottom: space.md },
})
