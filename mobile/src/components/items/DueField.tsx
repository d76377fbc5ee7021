import type { DueDraft } from '@tendfold/core/items'
import { isCalendarDay } from '@tendfold/core/time'
import { useFormikContext } from 'formik'
import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { DayTimeField, useFormField, type FieldProps } from '../form'
import { InnerProblems } from '../form/useFormField'
import { RepeatFields } from '../repeats'

interface DueFieldProps extends FieldProps {
  relativeName: string
  isDayOnly?: boolean
}

/** A due date. Its time and repeat are asked for only once there is a date. */
export function DueField({ name, label, hint, relativeName, isDayOnly }: DueFieldProps): ReactElement {
  const { day, repeat } = useFormField<DueDraft>(name).value
  const { errors } = useFormikContext<Record<string, string>>()
  const repeats = !!repeat?.rule
  const dayHint = repeats ? t('items.repeatStartHint') : day === '' ? hint : undefined
  return (
    <InnerProblems value={errors}>
      <DayTimeField name={`${name}.day`} mode="date" label={label} hint={dayHint} />
      {day !== '' && !isDayOnly && (
        <DayTimeField
          name={`${name}.time`}
          mode="time"
          label={t('items.dueTime')}
          hint={t('items.dueTimeHint', { name: relativeName })}
        />
      )}
      {(repeats || isCalendarDay(day)) && <RepeatFields name={`${name}.repeat`} day={day} />}
    </InnerProblems>
  )
}
