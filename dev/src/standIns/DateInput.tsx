import { radius, size, space, typography, useColors } from '@tendfold/mobile/src/constants/theme'
import type { DateInputProps } from '@tendfold/mobile/src/device/services'
import { useState, type ReactElement } from 'react'
import { useColorScheme } from 'react-native'

/** The browser's own field, since the phone's picker draws nothing on the web. */
export function DateInput({ mode, value, accessibilityLabel, invalid, onChange }: DateInputProps): ReactElement {
  const colors = useColors()
  const colorScheme = useColorScheme()
  const [focused, setFocused] = useState(false)
  const ring = invalid ? colors.danger : focused ? colors.primary : undefined

  return (
    <input
      type={mode}
      value={value}
      // Without a limit, the browser takes years of six digits.
      max={mode === 'date' ? '9999-12-31' : undefined}
      aria-label={accessibilityLabel}
      aria-invalid={invalid}
      onChange={({ target }) => onChange(target.value)}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minWidth: 0,
        minHeight: size.input,
        padding: `0 ${space.md}px`,
        border: `1px solid ${ring ?? colors.outline}`,
        borderRadius: radius.md,
        boxShadow: ring && `0 0 0 1px ${ring}`,
        outline: 'none',
        background: colors.surface,
        color: value ? colors.title : colors.muted,
        colorScheme,
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
      }}
    />
  )
}
