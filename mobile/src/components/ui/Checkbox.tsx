import type { ReactElement } from 'react'
import { View } from 'react-native'
import { themedStyles } from '../../constants/theme'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

/** Only the picture, for a row that is a checkbox as a whole. */
export function CheckboxIcon({ checked }: { checked: boolean }): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.box, checked && styles.filled]}>
      {checked && <Icon name="check" size={18} ink="onPrimary" />}
    </View>
  )
}

interface CheckboxProps {
  label: string
  checked: boolean
  onChange(checked: boolean): void
}

export function Checkbox({ label, checked, onChange }: CheckboxProps): ReactElement {
  const styles = useStyles()
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.checkbox}
    >
      <CheckboxIcon checked={checked} />
    </Touchable>
  )
}

const useStyles = themedStyles((colors) => ({
  checkbox: { alignItems: 'center' },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.muted,
  },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
}))
