import Feather from '@expo/vector-icons/Feather'
import DateTimePicker, { DateTimePickerAndroid, type AndroidNativeProps } from '@react-native-community/datetimepicker'
import { useState, type ReactElement } from 'react'
import { Keyboard, Platform, Pressable, Text, View } from 'react-native'
import { radius, size, space, themedStyles, typography, useColors } from '../constants/theme'
import { clock } from './clock'
import { fromPickerDate, toPickerDate } from './pickerDates'
import { region } from './region'
import type { DateInputProps } from './services'

/** Without a minimum, Android's dialog stops at 1970. */
const EARLIEST_DAY = '1900-01-01'

export function DateInput({
  mode,
  value,
  displayText,
  accessibilityLabel,
  invalid,
  onChange,
}: DateInputProps): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const [opened, setOpened] = useState(false)
  const showsSpinner = opened && value !== ''

  const zone = clock.timeZone()
  const toPickerProps = (shown: string): AndroidNativeProps & { mode: typeof mode; display?: undefined } => ({
    mode,
    value: toPickerDate(mode, shown, zone),
    timeZoneName: zone,
    minimumDate: mode === 'date' ? toPickerDate(mode, EARLIEST_DAY, zone) : undefined,
    onValueChange: (_event, date) => onChange(fromPickerDate(mode, date, zone)),
  })

  function press(): void {
    Keyboard.dismiss()
    const shown = value || fromPickerDate(mode, new Date(clock.now()), zone)
    if (Platform.OS === 'android') {
      const { uses24HourClock, firstWeekday } = region()
      const firstDayOfWeek = firstWeekday as AndroidNativeProps['firstDayOfWeek']
      return DateTimePickerAndroid.open({ ...toPickerProps(shown), is24Hour: uses24HourClock, firstDayOfWeek })
    }
    // The spinner reports only changes, so what it shows first could otherwise never be chosen.
    if (!value) onChange(shown)
    setOpened(!showsSpinner)
  }

  return (
    <View>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={accessibilityLabel}
        accessibilityValue={{ text: displayText }}
        accessibilityState={Platform.OS === 'ios' ? { expanded: showsSpinner } : undefined}
        onPress={press}
        style={({ pressed }) => [styles.field, (pressed || showsSpinner) && styles.active, invalid && styles.invalid]}
      >
        <Text style={[styles.text, !value && styles.prompt]}>{displayText}</Text>
        <Feather name={mode === 'date' ? 'calendar' : 'clock'} size={20} color={colors.muted} />
      </Pressable>
      {showsSpinner && (
        <DateTimePicker {...toPickerProps(value)} display="spinner" textColor={colors.title} style={styles.spinner} />
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  field: {
    minHeight: size.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.primary, backgroundColor: colors.tones.primary.tint },
  invalid: { borderColor: colors.danger },
  text: { ...typography.body, flex: 1, color: colors.title },
  prompt: { color: colors.muted },
  spinner: { alignSelf: 'center' },
}))
