import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { radius, space, themedStyles } from '../../constants/theme'
import { useWidth } from '../../hooks/useWidth'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** Below this width chips are slimmer, so that four fit on a line. */
const NARROW = 360

interface ChipProps {
  label: string
  spokenLabel?: string
  onPress(): void
  /** A `button` is a suggestion; the others can be `selected`. */
  role?: 'button' | 'radio' | 'checkbox'
  selected?: boolean
  icon?: IconName
}

export function Chip({
  label,
  spokenLabel,
  onPress,
  role = 'button',
  selected = false,
  icon,
}: ChipProps): ReactElement {
  const styles = useStyles()
  const isNarrow = useWidth() < NARROW
  const ink = selected ? 'onPrimary' : 'body'
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={[styles.chip, isNarrow && styles.slim, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} ink={ink} />}
      <Text variant="label" ink={ink}>
        {label}
      </Text>
    </Touchable>
  )
}

/** Lays chips, badges or buttons side by side, on as many lines as they need. */
export function Wrap({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().wrap}>{children}</View>
}

export interface Option<Value> {
  value: Value
  label: string
}

interface ChipChoiceProps<Value> {
  label: string
  options: readonly Option<Value>[]
  value: Value
  onChange(value: Value): void
}

/** One choice out of a few, such as a list's filter. */
export function ChipChoice<Value>({ label, options, value, onChange }: ChipChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().wrap}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  slim: { paddingHorizontal: 10 },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}))
