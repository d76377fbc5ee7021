import { moveStart, type AppointmentDraft } from '@tendfold/core/calendar'
import { instantOf, isDay, isTimeZone, type WallClock } from '@tendfold/core/time'
import { useFormikContext } from 'formik'
import type { ReactElement } from 'react'
import { useServices } from '../../../hooks/useServices'
import { t } from '../../../i18n'
import { DayTimeField, type FieldProps } from '../../form'
import { Callout } from '../../ui'

function field(name: 'day' | 'time' | 'endDay' | 'endTime'): FieldProps {
  return { name, label: t(`appointment.fields.${name}`) }
}

function OtherZoneNote({ day, timeZone }: Pick<AppointmentDraft, 'day' | 'timeZone'>): ReactElement | null {
  const phoneZone = useServices().clock.timeZone()
  if (!isDay(day) || !isTimeZone(timeZone)) return null
  if (instantOf(day, '12:00', timeZone) === instantOf(day, '12:00', phoneZone)) return null
  const place = timeZone.replace(/.*\//, '').replaceAll('_', ' ')
  return <Callout tone="neutral" icon="globe" message={t('appointmentForm.otherZone', { place })} />
}

export function WhenFields(): ReactElement {
  const { values, setValues } = useFormikContext<AppointmentDraft>()
  const move = (start: Partial<WallClock>): void => void setValues(moveStart(values, start))
  const setEnd = (endTime: string): void => void setValues({ ...values, endTime, endDay: endTime && values.endDay })
  const mayRunOvernight = values.endDay !== '' || (values.endTime !== '' && values.endTime < values.time)
  return (
    <>
      <DayTimeField {...field('day')} mode="date" required onChange={(day) => move({ day })} />
      <DayTimeField {...field('time')} mode="time" required onChange={(time) => move({ time })} />
      <OtherZoneNote day={values.day} timeZone={values.timeZone} />
      <DayTimeField {...field('endTime')} mode="time" hint={t('appointmentForm.optional')} onChange={setEnd} />
      {mayRunOvernight && <DayTimeField {...field('endDay')} mode="date" />}
    </>
  )
}
