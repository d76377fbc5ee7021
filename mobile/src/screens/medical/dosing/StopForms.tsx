import { change, correctResume, correctStop, removeStop, stopCourse } from '@tendfold/core/items'
import { isCalendarDay, type Day } from '@tendfold/core/time'
import type { ReactElement } from 'react'
import {
  DayTimeField,
  FormScreen,
  Labelled,
  TextField,
  useFormField,
  type FormProblems,
} from '../../../components/form'
import { ChipChoice } from '../../../components/ui'
import { useVault } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import type { DoseFormProps } from './doseForm'
import { MedicationCard, RemoveEntryButton } from './DosingFields'
import { useSaveDoses } from './useSaveDoses'

const WAYS_TO_STOP = ['atOnce', 'afterDay'] as const

interface StopDraft {
  applies: (typeof WAYS_TO_STOP)[number]
  day: Day
  reason: string
}

function ReasonField(): ReactElement {
  return <TextField name="reason" label={t('dosing.stop.reason')} hint={t('dosing.stop.reasonHint')} />
}

function StopDayFields(): ReactElement {
  const { value, setValue } = useFormField<StopDraft['applies']>('applies')
  const label = t('dosing.stop.when')
  const options = WAYS_TO_STOP.map((way) => ({ value: way, label: t(`dosing.stop.${way}`) }))
  return (
    <>
      <Labelled label={label} hint={value === 'atOnce' ? t('dosing.stop.atOnceHint') : undefined}>
        <ChipChoice label={label} options={options} value={value} onChange={setValue} />
      </Labelled>
      {value === 'afterDay' && (
        <DayTimeField
          name="day"
          mode="date"
          label={t('dosing.stop.lastDay')}
          hint={t('dosing.form.fromHint')}
          required
        />
      )}
    </>
  )
}

export function StopForm({ seen, today }: DoseFormProps): ReactElement {
  const vault = useVault()
  const saveDoses = useSaveDoses(seen.sectionId)

  function save({ applies, day, reason }: StopDraft): Promise<(() => void) | undefined> {
    const patch = stopCourse(seen.data, vault.newId(), { applies, day: applies === 'atOnce' ? today : day, reason })
    return saveDoses([change(seen, patch)], t('dosing.stop.saved'))
  }

  return (
    <FormScreen<StopDraft>
      title={t('dosing.stop.formTitle')}
      initialValues={{ applies: 'atOnce', day: '', reason: '' }}
      validate={({ applies, day }) =>
        applies === 'atOnce' || isCalendarDay(day) ? {} : { day: t('dosing.problems.day') }
      }
      onSave={save}
    >
      <MedicationCard seen={seen} today={today} />
      <StopDayFields />
      <ReasonField />
    </FormScreen>
  )
}

type CorrectedStop = Omit<StopDraft, 'applies'> & { resumedOn: Day }

export function CorrectStopForm({ seen, today, entryId: id = '' }: DoseFormProps): ReactElement {
  const saveDoses = useSaveDoses(seen.sectionId)
  const stop = seen.data.stops?.[id]
  const resumed = seen.data.resumes?.[id]
  const initialValues = { day: stop?.day ?? '', reason: stop?.reason ?? '', resumedOn: resumed?.from ?? '' }
  const needsDay = stop?.applies !== 'always'

  function validate({ day, resumedOn }: CorrectedStop): FormProblems<CorrectedStop> {
    if ((needsDay || day !== '') && !isCalendarDay(day)) return { day: t('dosing.problems.day') }
    if (resumedOn === '') return {}
    if (!isCalendarDay(resumedOn)) return { resumedOn: t('dosing.problems.day') }
    return resumedOn < day ? { resumedOn: t('dosing.problems.resumeBeforeStop') } : {}
  }

  function save({ day, reason, resumedOn }: CorrectedStop): Promise<(() => void) | undefined> {
    const start = resumedOn ? { from: resumedOn } : undefined
    const patch = {
      ...correctStop(seen.data, id, { day: day || undefined, reason }),
      ...(resumedOn !== initialValues.resumedOn && correctResume(seen.data, id, start)),
    }
    return saveDoses([change(seen, patch)], t('dosing.correct.saved'))
  }

  return (
    <FormScreen title={t('dosing.correct.title')} initialValues={initialValues} validate={validate} onSave={save}>
      <MedicationCard seen={seen} today={today} />
      <DayTimeField
        name="day"
        mode="date"
        label={t(stop?.applies === 'afterDay' ? 'dosing.stop.lastDay' : 'dosing.stop.day')}
        required={needsDay}
      />
      <ReasonField />
      {resumed && <DayTimeField name="resumedOn" mode="date" label={t('dosing.stop.resumedOn')} />}
      <RemoveEntryButton
        seen={seen}
        label={t('dosing.correct.removeStop')}
        outcome={t('dosing.correct.stopRemoved')}
        patch={removeStop(seen.data, id)}
      />
    </FormScreen>
  )
}
