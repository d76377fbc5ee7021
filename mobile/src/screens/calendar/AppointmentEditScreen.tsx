import { findOccurrence, isMovedPastAnother, type Occurrence } from '@tendfold/core/calendar'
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
import { RemindersField } from '../../components/reminders/RemindersField'
import { Callout } from '../../components/ui'
import { useSection, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'
import { MissingItemScreen } from '../items/MissingItemScreen'

function AppointmentForm({ open, opening }: { open: OpenSection; opening: FormOpening }): ReactElement {
  const { section, relative, content } = open
  const { opened, id, edited, isGone, save } = useAppointmentForm(open, opening)
  const viewpoint = useViewpoint(relative)
  const kind = opening.source ? (opening.mode ?? 'edit') : 'new'
  const isMove = kind === 'move'
  return (
    <FormScreen<AppointmentValues>
      title={t(`appointmentForm.${kind}Title`)}
      initialValues={opened}
      validate={(values) => describeProblems(values, opened)}
      onSave={save}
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
      <ClashWarning content={content} viewpoint={viewpoint} edited={edited} alone={isMove} />
      {!isMove && (
        <>
          {edited && isMovedPastAnother(edited) ? (
            <Callout tone="neutral" icon="repeat" message={t('appointmentForm.outOfTurn')} />
          ) : (
            <SeriesFields />
          )}
          <WhereFields profileId={relative.id} />
          <SwitchField name="needsRide" label={t('ride.needed')} />
          <RemindersField name="reminderMinutes" label={t('appointment.fields.reminderMinutes')} />
          <CopyField name="copy" relative={relative} appointmentId={id} />
          <TextField name="notes" label={t('appointment.fields.notes')} multiline />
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
  const found = source ?? (open && findOccurrence(open.content, appointmentId ?? '', originalDate))
  if (found !== source) setSource(found)
  if (!open) return null
  if (appointmentId && !found) return <MissingItemScreen content={open.content} itemId={appointmentId} />
  return <AppointmentForm open={open} opening={{ source: found, day, mode }} />
}
