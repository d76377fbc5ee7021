import { change, correctPeriod, periodsOf, removePeriod, timesDraftOf, type DoseStart } from '@tendfold/core/items'
import { isCalendarDay } from '@tendfold/core/time'
import { useFormikContext } from 'formik'
import type { ReactElement } from 'react'
import { DayTimeField, FormScreen } from '../../../components/form'
import { t } from '../../../i18n'
import type { DoseFormProps } from './doseForm'
import { dosingOf, dosingProblems, type DosingDraft } from './dosingDraft'
import { DosingFields, FromTimeField, MedicationCard, RemoveEntryButton } from './DosingFields'
import { useSaveDoses } from './useSaveDoses'

const startsAs = ({ startDate, fromTime }: DosingDraft, start: DoseStart): boolean =>
  startDate === (start.from ?? '') && (startDate === '' || fromTime === (start.fromTime ?? 'morning'))

function CorrectedStartFields(): ReactElement {
  const { startDate, times } = useFormikContext<DosingDraft>().values
  return (
    <>
      <DayTimeField name="startDate" mode="date" label={t('dosing.form.from')} />
      {startDate !== '' && times.chosen.some((choice) => choice !== 'asNeeded') && <FromTimeField />}
    </>
  )
}

export function CorrectDoseForm({ seen, today, entryId }: DoseFormProps): ReactElement {
  const saveDoses = useSaveDoses(seen.sectionId)
  const periods = periodsOf(seen.data)
  const id = entryId ?? periods[0].id
  const period = seen.data.periods[id] ?? periods[0]
  const { from = '', fromTime = 'morning', dose, schedule = '', times } = period

  function startProblem(draft: DosingDraft): string | undefined {
    if (startsAs(draft, period)) return undefined
    if (draft.startDate !== '' && !isCalendarDay(draft.startDate)) return t('dosing.problems.day')
    return periods.some((other) => startsAs(draft, other)) ? t('dosing.problems.sameStart') : undefined
  }

  function save(draft: DosingDraft): Promise<(() => void) | undefined> {
    const corrected = { from: draft.startDate || undefined, fromTime: draft.fromTime || undefined, ...dosingOf(draft) }
    return saveDoses([change(seen, correctPeriod(seen.data, id, corrected))], t('dosing.correct.saved'))
  }

  return (
    <FormScreen<DosingDraft>
      title={t('dosing.correct.title')}
      initialValues={{ startDate: from, fromTime, dose, schedule, times: timesDraftOf(times) }}
      validate={(draft) => ({ startDate: startProblem(draft), ...dosingProblems(draft) })}
      onSave={save}
    >
      <MedicationCard seen={seen} today={today} />
      <CorrectedStartFields />
      <DosingFields today={today} />
      {periods.length > 1 && (
        <RemoveEntryButton
          seen={seen}
          label={t('dosing.correct.removeDose')}
          outcome={t('dosing.correct.doseRemoved')}
          patch={removePeriod(seen.data, id)}
        />
      )}
    </FormScreen>
  )
}
