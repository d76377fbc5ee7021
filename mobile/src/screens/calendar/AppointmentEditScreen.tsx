import { findOccurrence, isInSeries, isMovedPastAnother, type Occurrence } from '@tendfold/core/calendar'
import { useFormikContext } from 'formik'
import { useState, type ReactElement } from 'react'
import { AttachmentsField } from '../../components/attachments'
import { ClashWarning } from '../../components/calendar/form/ClashWarning'
import { describeProblems } from '../../components/calendar/form/describeProblems'
import { SeriesFields } from '../../components/calendar/form/SeriesFields'
import {
  useAppointmentForm,
  type AppointmentValues,
  type FormOpening,
} from '../../components/calendar/form/useAppointmentForm'
import { WhenFields } from '../../components/calendar/form/WhenFields'
import { WhereFields } from '../../components/calendar/form/WhereFields'
import { useViewpoint } from '../../components/calendar/useViewpoint'
import { CopyField } from '../../components/deviceCopy/AppointmentCopy'
import { FormScreen, SwitchField, TextField } from '../../components/form'
import { useAddAnother } from '../../components/form/useAddAnother'
import { RemindersField } from '../../components/reminders/RemindersField'
import { Callout, Text } from '../../components/ui'
import { useSection, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'
import { MissingItemScreen } from '../items/MissingItemScreen'

/** Offered only for something that repeats, so that a one-off's form stays short. */
function RoutineField(): ReactElement | null {
  const { values, initialValues } = useFormikContext<AppointmentValues>()
  if (!values.rule && !values.routine && !initialValues.routine) return null
  return <SwitchField name="routine" label={t('visit.routine.label')} hint={t('visit.routine.hint')} />
}

interface AppointmentFormProps {
  open: OpenSection
  opening: FormOpening
  onAddAnother(): void
}

function AppointmentForm({ open, opening, onAddAnother }: AppointmentFormProps): ReactElement {
  const { section, relative, content } = open
  const { opened, id, edited, isGone, save } = useAppointmentForm(open, opening)
  const viewpoint = useViewpoint(relative)
  const kind = opening.source ? (opening.mode ?? 'edit') : 'new'
  const isMove = kind === 'move'
  const isOfSeries = edited !== undefined && isInSeries(edited)
  return (
    <FormScreen<AppointmentValues>
      title={t(`appointmentForm.${kind}Title`)}
      initialValues={opened}
      validate={(values) => describeProblems(values, opened)}
      onSave={save}
      onAddAnother={kind === 'new' ? onAddAnother : undefined}
    >
      {isGone && <Callout title={t('items.goneTitle')} message={t('items.goneWhileEditing')} />}
      {isMove ? (
        <Callout
          tone="primary"
          icon="calendar"
          title={opened.title}
          message={t(opened.rule ? 'appointmentForm.moveOne' : 'appointmentForm.moveOnly')}
        />
      ) : (
        <TextField
          name="title"
          label={t('appointment.fields.title')}
          placeholder={t('appointmentForm.titleExample')}
          autoFocus={kind === 'new'}
        />
      )}
      <WhenFields viewpoint={viewpoint} />
      <ClashWarning open={open} viewpoint={viewpoint} edited={edited} alone={isMove} />
      {!isMove && (
        <>
          {edited && isMovedPastAnother(edited) ? (
            <Callout tone="neutral" icon="repeat" message={t('appointmentForm.outOfTurn')} />
          ) : (
            <SeriesFields content={content} now={viewpoint.now} edited={edited} />
          )}
          <RoutineField />
          <WhereFields profileId={relative.id} />
          <SwitchField name="needsRide" label={t('ride.needed')} />
          <RemindersField name="reminderMinutes" label={t('appointment.fields.reminderMinutes')} />
          <CopyField name="copy" relative={relative} appointmentId={id} />
          {isOfSeries && <Text variant="caption">{t('appointmentForm.wholeSeries.copy')}</Text>}
          <TextField name="notes" label={t('appointment.fields.notes')} multiline />
          {isOfSeries && <Callout tone="neutral" icon="paperclip" message={t('appointmentForm.wholeSeries.files')} />}
          <AttachmentsField name="attachments" sectionId={section.id} parentId={id} />
        </>
      )}
    </FormScreen>
  )
}

export function AppointmentEditScreen({ route }: ScreenProps<'AppointmentEdit'>): ReactElement | null {
  const { sectionId, appointmentId, originalDate, day, mode } = route.params
  const open = useSection(sectionId)
  // The version that the form opened on. Comparing with it separates the user's changes from those that a sync brings.
  const [source, setSource] = useState<Occurrence>()
  const { savedCount, addAnother } = useAddAnother()
  const found = source ?? (open && findOccurrence(open.content, appointmentId ?? '', originalDate))
  if (found !== source) setSource(found)
  if (!open) return null
  if (appointmentId && !found) return <MissingItemScreen content={open.content} itemId={appointmentId} />
  return (
    <AppointmentForm key={savedCount} onAddAnother={addAnother} open={open} opening={{ source: found, day, mode }} />
  )
}
