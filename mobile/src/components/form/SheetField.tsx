import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { space } from '../../constants/theme'
import { Icon, InputFrame, Text, Touchable } from '../ui'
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
        <Touchable
          aria-label={`${field.label}: ${words}`}
          disabled={disabled}
          onPress={() => onPress()}
          style={styles.line}
        >
          <Text ink={empty ? 'muted' : 'title'}>{words}</Text>
          <Icon name="chevron-down" ink="muted" />
        </Touchable>
      </InputFrame>
    </Labelled>
  )
}

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: space.md },
})
