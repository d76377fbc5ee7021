import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

/** Only the picture, for a row that is a checkbox as a whole. */
export function CheckboxIcon({ checked }: { checked: boolean }): ReactElement {
  return <Icon name={checked ? 'check-square' : 'square'} size={24} ink={checked ? 'primary' : 'muted'} />
}

interface CheckboxProps {
  label: string
  checked: boolean
  onChange(checked: boolean): void
}

export function Checkbox({ label, checked, onChange }: CheckboxProps): ReactElement {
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

const styles = StyleSheet.create({ checkbox: { alignItems: 'center' } })
