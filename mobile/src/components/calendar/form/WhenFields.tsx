import { moveStart, type AppointmentDraft } from '@tendfold/core/calendar'
import { addDays, addMinutes, instantOf, isDay, isTime, isTimeZone, type WallClock } from '@tendfold/core/time'
import { useFormikContext } from 'formik'
import type { ReactElement } from 'react'
import { useWidth } from '../../../hooks/useWidth'
import { t } from '../../../i18n'
import { DayTimeField, type FieldProps } from '../../form'
import { Grid } from '../../layout'
import { cityOf } from '../../profile/places'
import { Button, Callout, Chip, Wrap } from '../../ui'
import type { Viewpoint } from '../when'

/** Below this, a time and the button that clears it do not fit in half of the screen. */
const SIDE_BY_SIDE_FROM = 375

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
  const columns = useWidth() >= SIDE_BY_SIDE_FROM ? 2 : 1
  const set = (patch: Partial<AppointmentDraft>): void => void setValues({ ...values, ...patch })
  const move = (start: Partial<WallClock>): void => set(moveStart(values, start, initialValues))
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
        <Grid columns={columns}>
          <DayTimeField {...field('time')} mode="time" required onChange={(chosen) => move({ time: chosen })} />
          <DayTimeField
            {...field('endTime')}
            mode="time"
            placeholder={t('appointmentForm.optional')}
            opensAt={isDay(day) && isTime(time) ? addMinutes(values, 60).time : undefined}
            onChange={setEnd}
          />
        </Grid>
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
