import {
  draftEdits,
  draftOf,
  followUpDraft,
  isInSeries,
  newDraft,
  scopesFor,
  underPresentId,
  type AppointmentDraft,
  type EditScope,
  type Occurrence,
  type Revision,
} from '@tendfold/core/calendar'
import { firstDayOf } from '@tendfold/core/repeats'
import { inheritedCopyChoice, saveCopyChoice, type CopyChoice } from '@tendfold/core/deviceCopy'
import type { SectionContent } from '@tendfold/core/items'
import { useState } from 'react'
import { useVault, type OpenSection } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { useAppNavigation, type Routes } from '../../../navigation/routes'
import { attachmentEdits, NO_ATTACHMENT_CHANGES, type AttachmentChanges } from '../../attachments'
import { useAllowReminders } from '../../reminders/useAllowReminders'
import { useViewpoint } from '../useViewpoint'
import { agreeOnRevision } from './agreeOnRevision'
import { chooseScope } from './chooseScope'
import { useOfferUndoOfEdit } from './useOfferUndoOfEdit'

export interface AppointmentValues extends AppointmentDraft {
  /** Empty for none. */
  contactId: string
  attachments: AttachmentChanges
  copy: CopyChoice | null
}

export interface FormOpening extends Pick<Routes['AppointmentEdit'], 'day' | 'mode'> {
  /** The version that the form opened on. Absent for a blank form. */
  source?: Occurrence
}

interface AppointmentForm {
  opened: AppointmentValues
  /** The id that the appointment will be saved under. */
  id: string
  /** Absent when saving adds an appointment. */
  edited?: Occurrence
  /** Deleted elsewhere since the form opened, so that saving adds it anew. */
  isGone: boolean
  save(values: AppointmentValues): Promise<(() => void) | undefined>
}

export function useAppointmentForm(
  { section, relative, content }: OpenSection,
  { source, day, mode }: FormOpening
): AppointmentForm {
  const navigation = useAppNavigation()
  const vault = useVault()
  const allowReminders = useAllowReminders()
  const offerUndo = useOfferUndoOfEdit(section.id)
  const viewpoint = useViewpoint(relative)
  const { now, relativeZone } = viewpoint
  const seen = mode === 'followUp' ? undefined : source
  const [{ opened, newId }] = useState(() => {
    const { settings } = vault.store.getState()
    const { defaultReminderMin } = settings
    const blank = newDraft({ newId: vault.newId, now, timeZone: relativeZone, defaultReminderMin, day })
    const draft = seen ? draftOf(seen) : source ? followUpDraft(source, blank) : blank
    const copy = source && !seen ? inheritedCopyChoice(settings, source.appointment.id) : null
    return {
      newId: blank.id,
      opened: { ...draft, contactId: draft.contactId ?? '', attachments: NO_ATTACHMENT_CHANGES, copy },
    }
  })
  const edited = seen && underPresentId(seen, content)
  const id = edited?.appointment.id ?? newId
  // Read afresh, since a sync can arrive while the user is choosing which visits to change.
  const latestContent = (): SectionContent => vault.store.getState().contents[section.id] ?? content

  async function plan(
    draft: AppointmentDraft,
    addsFiles: boolean
  ): Promise<(Revision & { scope?: EditScope }) | undefined> {
    if (!edited) {
      const first = mode === 'move' ? undefined : firstDayOf(draft)
      return { edits: draftEdits(first ? draft : { ...draft, rule: '' }), originalDate: first ?? draft.day }
    }
    const scopes = scopesFor(draft, edited, latestContent(), addsFiles)
    const scope = mode === 'move' ? 'one' : await chooseScope(scopes, draft, opened)
    const revision = scope && (await agreeOnRevision({ draft, seen: edited, scope }, latestContent, viewpoint))
    return revision && { ...revision, scope }
  }

  async function save({ attachments, copy, ...values }: AppointmentValues): Promise<(() => void) | undefined> {
    const files = attachmentEdits(attachments, id).filter(({ op }) => edited || op === 'attach')
    const revision = await plan({ ...values, id, contactId: values.contactId || null }, attachments.added.length > 0)
    if (!revision) return undefined
    // Stored first, so that an appointment kept out of the phone's calendar is never there, even for a moment.
    if (copy) await saveCopyChoice(vault, relative.id, id, copy)
    const isForOneVisit = edited && isInSeries(edited) && revision.scope === 'one'
    const placed = files.map((edit) =>
      isForOneVisit && edit.op === 'attach' ? { ...edit, occurrenceDate: revision.originalDate } : edit
    )
    const { undo } = await vault.save(section.id, [...revision.edits, ...placed])
    if (values.reminderMinutes.length > 0) allowReminders()
    const target = { sectionId: section.id, appointmentId: id, originalDate: revision.originalDate }
    const outcome = t(mode === 'move' ? 'visit.plans.moved' : 'form.saved')
    if (edited) offerUndo({ undo, outcome, shown: target, formerDate: edited.originalDate })
    return () => (seen ? navigation.popTo('Appointment', target) : navigation.replace('Appointment', target))
  }

  return { opened, id, edited, isGone: !!seen && !edited, save }
}
