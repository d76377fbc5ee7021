import { change, takenOn, TIMES_OF_DAY, type Course, type Dosing } from '@tendfold/core/items'
import type { Day } from '@tendfold/core/time'
import { useFormikContext } from 'formik'
import type { ReactElement } from 'react'
import { DayTimeField, Labelled, TextField, useFormField } from '../../../components/form'
import { leaveWithoutAsking } from '../../../components/form/leaving'
import { wordTitle } from '../../../components/items/describe'
import { wordRegimen, wordTimeChoice } from '../../../components/items/doseWords'
import { ItemIcon } from '../../../components/items/ItemIcon'
import { TimesField } from '../../../components/items/times/TimesField'
import { Button, Card, ChipChoice, Row } from '../../../components/ui'
import { useSaveEdits } from '../../../hooks/useSaveEdits'
import { t } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import type { DoseFormProps } from './doseForm'
import { asksFromTime, type DosingDraft } from './dosingDraft'

/** Says which medicine a form is about, and how it stands today. */
export function MedicationCard({ seen, today }: DoseFormProps): ReactElement {
  return (
    <Card flush>
      <Row
        leading={<ItemIcon item={seen} />}
        title={wordTitle(seen, today)}
        subtitle={wordRegimen(takenOn(seen.data, today).period)}
      />
    </Card>
  )
}

export function FromTimeField(): ReactElement {
  const { value, setValue, error, anchor } = useFormField<DosingDraft['fromTime']>('fromTime')
  const label = t('dosing.form.fromTime')
  const options = TIMES_OF_DAY.map((time) => ({ value: time, label: wordTimeChoice(time) }))
  return (
    <Labelled ref={anchor} label={label} error={error}>
      <ChipChoice label={label} options={options} value={value} onChange={setValue} />
    </Labelled>
  )
}

export function StartFields({ former, today }: { former: Dosing; today: Day }): ReactElement {
  const { values } = useFormikContext<DosingDraft>()
  return (
    <>
      <DayTimeField
        name="startDate"
        mode="date"
        label={t('dosing.form.from')}
        hint={t('dosing.form.fromHint')}
        required
      />
      {asksFromTime(values, former, today) && <FromTimeField />}
    </>
  )
}

export function DosingFields({ former, today }: { former?: Dosing; today: Day }): ReactElement {
  return (
    <>
      <TextField
        name="dose"
        label={t('kinds.medication.fields.dose.label')}
        hint={t('kinds.medication.fields.dose.hint')}
        autoCorrect={false}
      />
      <TimesField name="times" today={today} former={former} />
      <TextField
        name="schedule"
        label={t('kinds.medication.fields.schedule.label')}
        hint={t('kinds.medication.fields.schedule.hint')}
      />
    </>
  )
}

interface RemoveEntryButtonProps extends Pick<DoseFormProps, 'seen'> {
  label: string
  outcome: string
  patch: Partial<Course>
}

/** Removes the period or stop that the form is correcting, and closes the form. */
export function RemoveEntryButton({ seen, label, outcome, patch }: RemoveEntryButtonProps): ReactElement {
  const navigation = useAppNavigation()
  const save = useSaveEdits(seen.sectionId)
  async function remove(): Promise<void> {
    if (await save([change(seen, patch)], outcome)) leaveWithoutAsking(navigation.goBack)
  }
  return <Button look="danger" icon="trash-2" label={label} savesAtOnce onPress={remove} />
}
