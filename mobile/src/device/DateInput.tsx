import DateTimePicker, { DateTimePickerAndroid, type AndroidNativeProps } from '@react-native-community/datetimepicker'
import { useState, type ReactElement } from 'react'
import { Keyboard, Platform, StyleSheet } from 'react-native'
import { Button, Icon, InputButton, InputFrame, Text } from '../components/ui'
import { useColors } from '../constants/theme'
import { t } from '../i18n'
import { showSheet } from '../stores/overlayStore'
import { clock } from './clock'
import { fromPickerDate, toPickerDate } from './pickerDates'
import { region } from './region'
import type { DateInputProps } from './services'

/** Without a minimum, Android's dialog stops at 1970. */
const EARLIEST_DAY = '1900-01-01'

type PickerProps = Pick<AndroidNativeProps, 'value' | 'timeZoneName' | 'minimumDate'> & Pick<DateInputProps, 'mode'>

/** The iOS spinner reports only when it is turned, so a Done button lets the user accept the date it opened on. */
function Spinner({ picker, onDone }: { picker: PickerProps; onDone(date: Date): void }): ReactElement {
  const [date, setDate] = useState(picker.value)
  return (
    <>
      <DateTimePicker
        {...picker}
        value={date}
        onValueChange={(_event, turnedTo) => setDate(turnedTo)}
        display="spinner"
        textColor={useColors().title}
        style={styles.spinner}
      />
      <Button label={t('common.done')} onPress={() => onDone(date)} />
    </>
  )
}

export function DateInput({
  mode,
  value,
  opensAt,
  displayText,
  accessibilityLabel,
  invalid,
  onChange,
}: DateInputProps): ReactElement {
  async function press(): Promise<void> {
    Keyboard.dismiss()
    const zone = clock.timeZone()
    const take = (date: Date): void => onChange(fromPickerDate(mode, date, zone))
    const picker: PickerProps = {
      mode,
      value: toPickerDate(mode, value || opensAt || fromPickerDate(mode, new Date(clock.now()), zone), zone),
      timeZoneName: zone,
      minimumDate: mode === 'date' ? toPickerDate(mode, EARLIEST_DAY, zone) : undefined,
    }
    if (Platform.OS === 'android') {
      const { uses24HourClock, firstWeekday } = region()
      return DateTimePickerAndroid.open({
        ...picker,
        is24Hour: uses24HourClock,
        firstDayOfWeek: firstWeekday as AndroidNativeProps['firstDayOfWeek'],
        onValueChange: (_event, date) => take(date),
      })
    }
    const date = await showSheet<Date>(accessibilityLabel, (close) => <Spinner picker={picker} onDone={close} />)
    if (date) take(date)
  }

  return (
    <InputFrame invalid={invalid}>
      <InputButton aria-label={accessibilityLabel} aria-valuetext={displayText} onPress={press}>
        <Text ink={value ? 'title' : 'muted'}>{displayText}</Text>
        {(mode === 'date' || !value) && <Icon name={mode === 'date' ? 'calendar' : 'clock'} ink="muted" />}
      </InputButton>
    </InputFrame>
  )
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
})
