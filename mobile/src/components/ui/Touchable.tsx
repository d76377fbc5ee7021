import type { ReactElement } from 'react'
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { size } from '../../constants/theme'

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

/** The base of everything that can be tapped: large enough for a thumb, and it shows the press. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
})
