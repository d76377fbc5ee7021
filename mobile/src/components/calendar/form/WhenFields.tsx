import { moveStart, type AppointmentDraft } from '@tendfold/core/calendar'
import { addDays, addMinutes, instantOf, isDay, isTime, isTimeZone, type WallClock } from '@tendfold/core/time'
import { useFormikContext } from 'formik'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { space } from '../../../constants/theme'
import { t } from '../../../i18n'
import { DayTimeField, type FieldProps } from '../../form'
import { cityOf } from '../../profile/zoneNames'
import { Button, Callout, Chip, Wrap } from '../../ui'
import type { Viewpoint } from '../when'

/** The end time's field is wider because it has a clear button. If both do not fit on a line, it wraps below. */
const TIME_WIDTHS = { start: 140, end: 184 }

function field(name: 'day' | 'time' | 'endDay' | 'endTime'): FieldProps {
  return { name, label: t(`appointment.fields.${name}`) }
}

function OtherZoneNote({ viewpoint: { phoneZone, relativeZone } }: { viewpoint: Viewpoint }): ReactElement | null {
  const { values, setFieldValue } = useFormikContext<AppointmentDraft>()
  const { day, timeZone } = values
  if (!isDay(day) || !isTimeZone(timeZone)) return null
  const differsFrom = (zone: string): boolean => instantOf(day, '12:00', timeZone) !== instantOf(day, '12:00', zone)
  if (differsFrom(relativeZone)) {
    return (
      <Callout tone="neutral" icon="globe" message={t('appointmentForm.ownZone', { place: cityOf(timeZone) })}>
        <Button
          look="outlined"
          label={t('appointmentForm.useZone', { place: cityOf(relativeZone) })}
          onPress={() => setFieldValue('timeZone', relativeZone)}
        />
      </Callout>
    )
  }
  if (!differsFrom(phoneZone)) return null
  return <Callout tone="neutral" icon="globe" message={t('appointmentForm.otherZone', { place: cityOf(timeZone) })} />
}

export function WhenFields({ viewpoint }: { viewpoint: Viewpoint }): ReactElement {
  const { values, initialValues, setValues } = useFormikContext<AppointmentDraft>()
  const { allDay, day, time, endDay, endTime } = values
  const { fontScale } = useWindowDimensions()
  const set = (patch: Partial<AppointmentDraft>): void => void setValues((draft) => ({ ...draft, ...patch }))
  const move = (start: Partial<WallClock>): void =>
    void setValues((draft) => ({ ...draft, ...moveStart(draft, start, initialValues) }))
  const setEnd = (end: string): void => set({ endTime: end, endDay: end && endDay })
  const toggle = (name: 'allDay' | 'severalDays', isOn: boolean, patch: Partial<AppointmentDraft>): ReactElement => (
    <Chip
      role="checkbox"
      icon={isOn ? 'check-square' : 'square'}
      label={t(`appointmentForm.${name}`)}
      selected={isOn}
      onPress={() => set(patch)}
    />
  )
  const mayRunOvernight = !allDay && endTime !== '' && endTime < time
  return (
    <>
      <DayTimeField {...field('day')} mode="date" required onChange={(chosen) => move({ day: chosen })} />
      {!allDay && (
        <View style={styles.times}>
          <View style={[styles.time, { flexBasis: TIME_WIDTHS.start * fontScale }]}>
            <DayTimeField {...field('time')} mode="time" required onChange={(chosen) => move({ time: chosen })} />
          </View>
          <View style={[styles.time, { flexBasis: TIME_WIDTHS.end * fontScale }]}>
            <DayTimeField
              {...field('endTime')}
              mode="time"
              placeholder={t('appointmentForm.optional')}
              opensAt={isDay(day) && isTime(time) ? addMinutes({ day, time }, 60).time : undefined}
              onChange={setEnd}
            />
          </View>
        </View>
      )}
      <Wrap>
        {toggle('allDay', allDay, { allDay: !allDay })}
        {toggle('severalDays', endDay !== '', { endDay: endDay || !isDay(day) ? '' : addDays(day, 1) })}
      </Wrap>
      {(endDay !== '' || mayRunOvernight) && <DayTimeField {...field('endDay')} mode="date" required />}
      {!allDay && <OtherZoneNote viewpoint={viewpoint} />}
    </>
  )
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  time: { flexGrow: 1, flexShrink: 1 },
})
