import { change, refill } from '@tendfold/core/items'
import { isCalendarDay } from '@tendfold/core/time'
import type { ReactElement } from 'react'
import { DayTimeField, FormScreen } from '../../../components/form'
import { t } from '../../../i18n'
import type { DoseFormProps } from './doseForm'
import { MedicationCard } from './DosingFields'
import { useSaveDoses } from './useSaveDoses'

export function RefillForm({ seen, today }: DoseFormProps): ReactElement {
  const saveDoses = useSaveDoses(seen.sectionId)
  return (
    <FormScreen
      title={t('dosing.refills.refilled')}
      initialValues={{ day: '' }}
      validate={({ day }) =>
        day === '' || (isCalendarDay(day) && day > today) ? {} : { day: t('dosing.refills.past') }
      }
      onSave={({ day }) => saveDoses([change(seen, refill(today, day || undefined))], t('dosing.refills.saved'))}
    >
      <MedicationCard seen={seen} today={today} />
      <DayTimeField
        name="day"
        mode="date"
        label={t('kinds.medication.fields.runsOutOn.label')}
        hint={t('dosing.refills.hint')}
      />
    </FormScreen>
  )
}
