import type { ReactElement, ReactNode } from 'react'
import { Input, type InputProps } from '../ui'
import { Labelled } from './Labelled'
import { useFormField } from './useFormField'

export interface FieldProps {
  name: string
  label: string
  hint?: string
}

interface TextFieldProps extends FieldProps, Omit<InputProps, 'aria-label' | 'value' | 'onChangeText'> {
  /** Shown under the input, as suggestions are. */
  children?: ReactNode
}

export function TextField({ name, label, hint, children, ...input }: TextFieldProps): ReactElement {
  const { value, setValue, error, anchor } = useFormField<string>(name)
  return (
    <Labelled ref={anchor} label={label} hint={hint} error={error}>
      <Input aria-label={label} {...input} value={value} onChangeText={setValue} invalid={!!error} />
      {children}
    </Labelled>
  )
}
