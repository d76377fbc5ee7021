import type { ReactElement } from 'react'
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native'
import { radius, size, space, themedStyles, useColors, type InkName } from '../../constants/theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'
import { useTapRest } from './useTapRest'

type Look = 'filled' | 'outlined' | 'plain' | 'danger'

interface ButtonProps {
  label: string
  /** For a screen reader, where the label alone does not say what it acts on. */
  spokenLabel?: string
  onPress(): void
  look?: Look
  icon?: IconName
  disabled?: boolean
  busy?: boolean
  /** It changes something with no question first, so a double tap must count once. */
  savesAtOnce?: boolean
  style?: StyleProp<ViewStyle>
}

const INK: Record<Look, InkName> = { filled: 'onPrimary', outlined: 'primary', plain: 'primary', danger: 'danger' }

export function Button({
  label,
  spokenLabel,
  onPress,
  look = 'filled',
  icon,
  disabled,
  busy,
  savesAtOnce = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const { isResting, rest } = useTapRest(savesAtOnce)
  function press(): void {
    if (savesAtOnce) rest()
    onPress()
  }
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy || isResting}
      onPress={press}
      style={[styles.button, styles[look], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[INK[look]]} />
      ) : (
        icon && <Icon name={icon} size={18} ink={INK[look]} />
      )}
      <Text variant="title" ink={INK[look]} center>
        {label}
      </Text>
    </Touchable>
  )
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled' | 'style'> {
  icon: IconName
  look?: 'plain' | 'filled' | 'tinted'
}

const ICON_INK = { plain: 'title', filled: 'onPrimary', tinted: 'primary' } as const

export function IconButton({ label, onPress, icon, look = 'plain', disabled, style }: IconButtonProps): ReactElement {
  const styles = useStyles()
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.round, look !== 'plain' && styles[look], style]}
    >
      <Icon name={icon} size={22} ink={ICON_INK[look]} />
    </Touchable>
  )
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: 20,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  round: { alignItems: 'center', width: size.target, height: size.target, borderRadius: radius.pill },
  filled: { backgroundColor: colors.primary },
  tinted: { backgroundColor: colors.tones.primary.tint },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  plain: { minHeight: size.target, paddingHorizontal: space.md },
  danger: { backgroundColor: colors.tones.danger.tint },
}))
