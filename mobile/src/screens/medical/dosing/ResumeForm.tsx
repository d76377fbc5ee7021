import { change, resumeCourse, takenOn, type Dosing } from '@tendfold/core/items'
import { isCalendarDay, type Day } from '@tendfold/core/time'
import type { ReactElement } from 'react'
import { FormScreen, SwitchField, useFormField } from '../../../components/form'
import { t } from '../../../i18n'
import type { DoseFormProps } from './doseForm'
import {
  agreeOnAmounts,
  dosingOf,
  dosingProblems,
  nextDosingDraft,
  startOf,
  startProblems,
  type DosingDraft,
} from './dosingDraft'
import { wordDosing } from '../../../components/items/doseWords'
import { DosingFields, MedicationCard, StartFields } from './DosingFields'
import { useSaveDoses } from './useSaveDoses'

type ResumeDraft = DosingDraft & { differs: boolean }

/** A change that was planned for a day during the break holds again, so this need not be the last dose taken. */
function dosingOnResuming({ seen: { data }, today }: DoseFormProps, startDate: Day): Dosing {
  const from = isCalendarDay(startDate) ? startDate : today
  return takenOn({ ...data, ...resumeCourse(data, { from }) }, from).period
}

function ResumeFields(props: DoseFormProps): ReactElement {
  const differs = useFormField<boolean>('differs').value
  const former = dosingOnResuming(props, useFormField<Day>('startDate').value)
  const hint = differs ? undefined : t('dosing.resume.sameHint', { dosing: wordDosing(former) })
  return (
    <>
      <StartFields former={former} today={props.today} />
      <SwitchField name="differs" label={t('dosing.resume.differs')} hint={hint} />
      {differs && <DosingFields former={former} today={props.today} />}
    </>
  )
}

export function ResumeForm(props: DoseFormProps): ReactElement {
  const { seen, today } = props
  const saveDoses = useSaveDoses(seen.sectionId)

  function validate(draft: ResumeDraft): Record<string, string | undefined> {
    const from = draft.startDate
    const staysStopped =
      isCalendarDay(from) &&
      from < today &&
      takenOn({ ...seen.data, ...resumeCourse(seen.data, { from }) }, today).stop?.id ===
        takenOn(seen.data, today).stop?.id
    return {
      ...startProblems(draft, dosingOnResuming(props, from), today),
      ...(staysStopped && { startDate: t('dosing.problems.notStopped') }),
      ...(draft.differs && dosingProblems(draft)),
    }
  }

  async function save(draft: ResumeDraft): Promise<(() => void) | undefined> {
    const former = dosingOnResuming(props, draft.startDate)
    const dosing = draft.differs ? dosingOf(draft) : undefined
    if (dosing && !(await agreeOnAmounts(former, dosing))) return undefined
    const patch = resumeCourse(seen.data, startOf(draft, former, today), dosing)
    return saveDoses([change(seen, patch)], t('dosing.resume.saved'))
  }

  const initialValues: ResumeDraft = { ...nextDosingDraft(dosingOnResuming(props, today), today), differs: false }
  return (
    <FormScreen title={t('dosing.resume.formTitle')} initialValues={initialValues} validate={validate} onSave={save}>
      <MedicationCard {...props} />
      <ResumeFields {...props} />
    </FormScreen>
  )
}
