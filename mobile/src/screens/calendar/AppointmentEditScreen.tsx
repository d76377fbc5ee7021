import { draftEdits, draftOf, newDraft, type AppointmentDraft } from '@tendfold/core/calendar'
import { findItem, type Item } from '@tendfold/core/items'
import { useState, type ReactElement } from 'react'
import {
  AttachmentsField,
  attachmentEdits,
  NO_ATTACHMENT_CHANGES,
  type AttachmentChanges,
} from '../../components/attachments'
import { describeProblems } from '../../components/calendar/form/describeProblems'
import { WhenFields } from '../../components/calendar/form/WhenFields'
import { CopyField } from '../../components/deviceCopy/AppointmentCopy'
import { saveCopyChoice, type CopyChoice } from '../../components/deviceCopy/copyChoices'
import { FormScreen, TextField } from '../../components/form'
import { RemindersField } from '../../components/reminders/RemindersField'
import { useAllowReminders } from '../../components/reminders/useAllowReminders'
import { useServices } from '../../hooks/useServices'
import { useSection, useVault, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { useAppNavigation, type ScreenProps } from '../../navigation/routes'
import { MissingAppointment } from './MissingAppointment'

interface AppointmentValues extends AppointmentDraft {
  attachments: AttachmentChanges
  copy: CopyChoice | null
}

function AppointmentForm({ open, seen }: { open: OpenSection; seen?: Item<'appointment'> }): ReactElement {
  const { section, relative } = open
  const navigation = useAppNavigation()
  const vault = useVault()
  const { clock } = useServices()
  const allowReminders = useAllowReminders()
  const [opened] = useState((): AppointmentValues => {
    const { defaultReminderMin } = vault.store.getState().settings
    const defaults = { newId: vault.newId, now: clock.now(), timeZone: relative.timeZone, defaultReminderMin }
    return { ...(seen ? draftOf(seen) : newDraft(defaults)), attachments: NO_ATTACHMENT_CHANGES, copy: null }
  })

  async function save({ attachments, copy, ...draft }: AppointmentValues): Promise<() => void> {
    const edits = [...draftEdits(draft, seen), ...attachmentEdits(attachments, draft.id)]
    // Stored first, so that an appointment kept out of the phone's calendar is never there, even for a moment.
    if (copy) await saveCopyChoice(vault, relative.id, draft.id, copy)
    await vault.save(section.id, edits)
    if (draft.reminderMinutes.length > 0) allowReminders()
    if (seen) return navigation.goBack
    return () =>
      navigation.replace('Appointment', { sectionId: section.id, appointmentId: draft.id, originalDate: draft.day })
  }

  return (
    <FormScreen<AppointmentValues>
      title={t(seen ? 'appointmentForm.editTitle' : 'appointmentForm.newTitle')}
      initialValues={opened}
      validate={describeProblems}
      onSave={save}
    >
      <TextField
        name="title"
        label={t('appointment.fields.title')}
        placeholder={t('appointmentForm.titleExample')}
        autoFocus={!seen}
      />
      <WhenFields />
      <TextField name="location" label={t('appointment.fields.location')} autoCapitalize="words" />
      <RemindersField name="reminderMinutes" label={t('appointment.fields.reminderMinutes')} />
      <CopyField name="copy" relative={relative} appointmentId={opened.id} />
      <TextField name="notes" label={t('appointment.fields.notes')} multiline />
      <AttachmentsField name="attachments" sectionId={section.id} parentId={opened.id} />
    </FormScreen>
  )
}

export function AppointmentEditScreen({ route }: ScreenProps<'AppointmentEdit'>): ReactElement | null {
  const { sectionId, appointmentId } = route.params
  const open = useSection(sectionId)
  // The version that the form opened on, so that a change made elsewhere meanwhile becomes a conflict copy.
  const [seen] = useState(() => open && findItem(open.content, 'appointment', appointmentId ?? ''))
  if (!open) return null
  return appointmentId && !seen ? <MissingAppointment loaded /> : <AppointmentForm open={open} seen={seen} />
}
