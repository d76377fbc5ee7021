import type { ReactElement } from 'react'
import { joinParts } from '../../i18n/format'
import { CheckboxIcon, Row, Touchable } from '../ui'

interface TickRowProps {
  title: string
  subtitle?: string
  checked: boolean
  onChange(checked: boolean): void
}

export function TickRow({ title, subtitle, checked, onChange }: TickRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={joinParts(title, subtitle)}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
    >
      <Row leading={<CheckboxIcon checked={checked} />} title={title} subtitle={subtitle} />
    </Touchable>
  )
}

/** The list without the value if it had it, and otherwise with it. */
export function toggled<Value>(list: Value[], value: Value): Value[] {
  return list.includes(value) ? list.filter((each) => each !== value) : [...list, value]
}
