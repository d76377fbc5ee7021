import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../../constants/theme'
import type { DateInputProps } from '../../device/services'
import { useServices } from '../../hooks/useServices'
import { t } from '../../i18n'
import { formatDay, formatTime } from '../../i18n/format'
import { IconButton } from '../ui'
import { Labelled } from './Labelled'
import type { FieldProps } from './TextField'
import { useFormField } from './useFormField'

interface DayTimeFieldProps extends FieldProps, Pick<DateInputProps, 'opensAt'> {
  /** The value is `YYYY-MM-DD` or `HH:mm`, and empty when not set. */
  mode: 'date' | 'time'
  /** Leaves out the button that clears it. */
  required?: boolean
  /** Shown while it is empty. */
  placeholder?: string
  /** Called instead of storing the value. Use it when other fields must change along with this one. */
  onChange?: (value: string) => void
}

export function DayTimeField({
  name,
  label,
  hint,
  mode,
  required,
  placeholder,
  opensAt,
  onChange,
}: DayTimeFieldProps): ReactElement {
  const { DateInput } = useServices()
  const { value, setValue, error, anchor } = useFormField<string>(name)
  const change = onChange ?? setValue
  const displayText =
    value === ''
      ? (placeholder ?? t(`form.choose.${mode}`))
      : mode === 'date'
        ? formatDay(value, 'medium')
        : formatTime(value)
  return (
    <Labelled ref={anchor} label={label} hint={hint} error={error}>
      <View style={styles.line}>
        <View style={styles.input}>
          <DateInput
            mode={mode}
            value={value}
            opensAt={opensAt}
            displayText={displayText}
            accessibilityLabel={label}
            invalid={!!error}
            onChange={change}
          />
        </View>
        {!required && value !== '' && (
          <IconButton icon="x" label={t('form.clear', { label })} onPress={() => change('')} style={styles.clear} />
        )}
      </View>
    </Labelled>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  input: { flex: 1 },
  clear: { marginTop: space.xs },
})
