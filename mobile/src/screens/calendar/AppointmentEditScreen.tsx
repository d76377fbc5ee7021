import { findItem, type Item } from '@tendfold/core/items'
import { useState, type ReactElement } from 'react'
import { AttachmentsField } from '../../components/attachments'
import { describeProblems } from '../../components/calendar/form/describeProblems'
import { useAppointmentForm, type AppointmentValues } from '../../components/calendar/form/useAppointmentForm'
import { WhenFields } from '../../components/calendar/form/WhenFields'
import { CopyField } from '../../components/deviceCopy/AppointmentCopy'
import { FormScreen, TextField } from '../../components/form'
import { ContactField } from '../../components/items'
import { RemindersField } from '../../components/reminders/RemindersField'
import { Callout } from '../../components/ui'
import { useSection, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'
import { MissingItemScreen } from '../items/MissingItemScreen'

function AppointmentForm({ open, seen }: { open: OpenSection; seen?: Item<'appointment'> }): ReactElement {
  const { section, relative } = open
  const { opened, id, isGone, save } = useAppointmentForm(open, seen)
  return (
    <FormScreen<AppointmentValues>
      title={t(seen ? 'appointmentForm.editTitle' : 'appointmentForm.newTitle')}
      initialValues={opened}
      validate={describeProblems}
      onSave={save}
    >
      {isGone && <Callout title={t('items.goneTitle')} message={t('items.goneWhileEditing')} />}
      <TextField
        name="title"
        label={t('appointment.fields.title')}
        placeholder={t('appointmentForm.titleExample')}
        autoFocus={!seen}
      />
      <WhenFields />
      <ContactField name="contactId" label={t('appointment.fields.contactId')} profileId={relative.id} />
      <TextField name="location" label={t('appointment.fields.location')} autoCapitalize="words" />
      <RemindersField name="reminderMinutes" label={t('appointment.fields.reminderMinutes')} />
      <CopyField name="copy" relative={relative} appointmentId={id} />
      <TextField name="notes" label={t('appointment.fields.notes')} multiline />
      <AttachmentsField name="attachments" sectionId={section.id} parentId={id} />
    </FormScreen>
  )
}

export function AppointmentEditScreen({ route }: ScreenProps<'AppointmentEdit'>): ReactElement | null {
  const { sectionId, appointmentId } = route.params
  const open = useSection(sectionId)
  // The version that the form opened on, so that a change made elsewhere meanwhile becomes a conflict copy.
  const [seen] = useState(() => open && findItem(open.content, 'appointment', appointmentId ?? ''))
  if (!open) return null
  if (appointmentId && !seen) return <MissingItemScreen content={open.content} itemId={appointmentId} />
  return <AppointmentForm open={open} seen={seen} />
}
