import { draftEdits, draftOf, newDraft, type AppointmentDraft } from '@tendfold/core/calendar'
import type { Item } from '@tendfold/core/items'
import { useState } from 'react'
import { useVault, type OpenSection } from '../../../hooks/useVault'
import { useAppNavigation } from '../../../navigation/routes'
import { attachmentEdits, NO_ATTACHMENT_CHANGES, type AttachmentChanges } from '../../attachments'
import { saveCopyChoice, type CopyChoice } from '../../deviceCopy/copyChoices'
import { useAllowReminders } from '../../reminders/useAllowReminders'
import { useViewpoint } from '../useViewpoint'

export interface AppointmentValues extends AppointmentDraft {
  /** Empty for none. */
  contactId: string
  attachments: AttachmentChanges
  copy: CopyChoice | null
}

interface AppointmentForm {
  opened: AppointmentValues
  /** What it will be saved under. */
  id: string
  /** Deleted elsewhere since the form opened, so that saving adds it anew. */
  isGone: boolean
  save(values: AppointmentValues): Promise<() => void>
}

/** `seen` is the version that the form opened on, and is absent for a new appointment. */
export function useAppointmentForm(
  { section, relative, content }: OpenSection,
  seen?: Item<'appointment'>
): AppointmentForm {
  const navigation = useAppNavigation()
  const vault = useVault()
  const allowReminders = useAllowReminders()
  const { now, relativeZone } = useViewpoint(relative)
  const [{ opened, newId }] = useState(() => {
    const { defaultReminderMin } = vault.store.getState().settings
    const blank = newDraft({ newId: vault.newId, now, timeZone: relativeZone, defaultReminderMin })
    const draft = seen ? draftOf(seen) : blank
    return {
      newId: blank.id,
      opened: { ...draft, contactId: draft.contactId ?? '', attachments: NO_ATTACHMENT_CHANGES, copy: null },
    }
  })
  const edited = seen && content.entries.has(seen.id) ? seen : undefined
  const id = edited?.id ?? newId

  async function save({ attachments, copy, ...values }: AppointmentValues): Promise<() => void> {
    const draft = { ...values, id, contactId: values.contactId || null }
    const files = attachmentEdits(attachments, id).filter(({ op }) => edited || op === 'attach')
    // Stored first, so that an appointment kept out of the phone's calendar is never there, even for a moment.
    if (copy) await saveCopyChoice(vault, relative.id, id, copy)
    await vault.save(section.id, [...draftEdits(draft, edited), ...files])
    if (draft.reminderMinutes.length > 0) allowReminders()
    if (edited) return navigation.goBack
    const target = { sectionId: section.id, appointmentId: id, originalDate: draft.day }
    return () => (seen ? navigation.popTo('Appointment', target) : navigation.replace('Appointment', target))
  }

  return { opened, id, isGone: seen !== edited, save }
}
