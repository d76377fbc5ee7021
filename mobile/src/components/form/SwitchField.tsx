import type { ReactElement } from 'react'
import { Card, SwitchRow } from '../ui'
import type { FieldProps } from './TextField'
import { useFormField } from './useFormField'

export function SwitchField({ name, label, hint }: FieldProps): ReactElement {
  const { value, setValue } = useFormField<boolean>(name)
  return (
    <Card flush>
      <SwitchRow title={label} subtitle={hint} value={value} onChange={setValue} />
    </Card>
  )
}
