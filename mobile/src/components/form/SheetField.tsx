import type { ReactElement } from 'react'
import { Icon, InputButton, InputFrame, Text } from '../ui'
import { Labelled, type LabelledProps } from './Labelled'

interface SheetFieldProps extends Omit<LabelledProps, 'children'> {
  words: string
  /** The words are a prompt, since nothing is chosen. */
  empty?: boolean
  disabled?: boolean
  onPress(): void
}

/** A field that shows its value in words, and opens its choices when tapped. */
export function SheetField({ words, empty, disabled, onPress, ...field }: SheetFieldProps): ReactElement {
  return (
    <Labelled {...field}>
      <InputFrame invalid={!!field.error}>
        <InputButton aria-label={`${field.label}: ${words}`} disabled={disabled} onPress={() => onPress()}>
          <Text ink={empty ? 'muted' : 'title'}>{words}</Text>
          <Icon name="chevron-down" ink="muted" />
        </InputButton>
      </InputFrame>
    </Labelled>
  )
}
