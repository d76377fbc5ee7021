import { moveStart, type AppointmentDraft } from '@tendfold/core/calendar'
import { instantOf, isDay, isTimeZone, type WallClock } from '@tendfold/core/time'
import { useFormikContext } from 'formik'
import type { ReactElement } from 'react'
import { useServices } from '../../../hooks/useServices'
import { t } from '../../../i18n'
import { DayTimeField } from '../../form'
import { Callout } from '../../ui'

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
      <DayTimeField
        name="day"
        mode="date"
        label={t('appointment.fields.day')}
        required
        onChange={(day) => move({ day })}
      />
      <DayTimeField
        name="time"
        mode="time"
        label={t('appointment.fields.time')}
        required
        onChange={(time) => move({ time })}
      />
      <OtherZoneNote day={values.day} timeZone={values.timeZone} />
      <DayTimeField
        name="endTime"
        mode="time"
        label={t('appointment.fields.endTime')}
        hint={t('appointmentForm.optional')}
        onChange={setEnd}
      />
      {mayRunOvernight && <DayTimeField name="endDay" mode="date" label={t('appointment.fields.endDay')} />}
    </>
  )
}
