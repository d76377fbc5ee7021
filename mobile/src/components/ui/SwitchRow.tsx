import type { ReactElement } from 'react'
import { StyleSheet, Switch, View } from 'react-native'
import { useColors } from '../../constants/theme'
import { outOfReach } from './outOfReach'
import { Row, type RowProps } from './Row'
import { Touchable } from './Touchable'

interface SwitchRowProps extends Pick<RowProps, 'title' | 'icon' | 'tone'> {
  subtitle?: string | false
  value: boolean
  disabled?: boolean
  onChange(value: boolean): void
}

/** The whole row is the control, since a switch alone is too small for a thumb. */
export function SwitchRow({ value, disabled, onChange, ...row }: SwitchRowProps): ReactElement {
  const colors = useColors()
  // React Native for the web colors the thumb of a switch that is on through a prop of its own.
  const thumb = { thumbColor: colors.thumb, activeThumbColor: colors.thumb }
  const picture = (
    <View {...outOfReach()} style={styles.picture}>
      <Switch value={value} trackColor={{ false: colors.outline, true: colors.primary }} {...thumb} />
    </View>
  )
  return (
    <Touchable
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      accessibilityHint={row.subtitle || undefined}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <Row {...row} after={picture} />
    </Touchable>
  )
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } })
