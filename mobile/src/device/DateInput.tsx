import DateTimePicker, { DateTimePickerAndroid, type AndroidNativeProps } from '@react-native-community/datetimepicker'
import { useState, type ReactElement } from 'react'
import { Keyboard, Platform, StyleSheet, View } from 'react-native'
import { Icon, InputFrame, Text, Touchable } from '../components/ui'
import { space, useColors } from '../constants/theme'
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
      <InputFrame invalid={invalid} focused={showsSpinner}>
        <Touchable
          aria-label={accessibilityLabel}
          aria-valuetext={displayText}
          aria-expanded={Platform.OS === 'ios' ? showsSpinner : undefined}
          onPress={press}
          style={styles.line}
        >
          <Text ink={value ? 'title' : 'muted'}>{displayText}</Text>
          <Icon name={mode === 'date' ? 'calendar' : 'clock'} ink="muted" />
        </Touchable>
      </InputFrame>
      {showsSpinner && (
        <DateTimePicker {...toPickerProps(value)} display="spinner" textColor={colors.title} style={styles.spinner} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: space.md },
  spinner: { alignSelf: 'center' },
})
