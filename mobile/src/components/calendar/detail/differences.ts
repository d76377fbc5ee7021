import { findOccurrence } from '@tendfold/core/calendar'
import { findItem, type Item, type SectionContent } from '@tendfold/core/items'
import { t } from '../../../i18n'
import { joinParts } from '../../../i18n/format'
import { describeOffsets } from '../../reminders/offsetWords'
import { describeWhen, type Viewpoint } from '../when'

const FIELDS = ['title', 'when', 'location', 'contactId', 'reminderMinutes', 'notes'] as const
type Wording = Partial<Record<(typeof FIELDS)[number], string>>

interface Reader {
  viewpoint: Viewpoint
  /** Someone without it sees no contact. */
  directory: SectionContent | undefined
}

function wordVersion(version: Item<'appointment'>, { viewpoint, directory }: Reader): Wording {
  // Expansion passes over conflict copies, so a version is read as the only appointment of a section.
  const entries = new Map([[version.id, { ...version, isConflictCopy: false }]])
  const occurrence = findOccurrence({ loaded: true, entries }, version.id)
  if (!occurrence) return {}
  const { title, location, contactId, reminderMinutes, notes } = occurrence.details
  const { day, time } = describeWhen(occurrence, viewpoint)
  return {
    title,
    when: joinParts(day, time),
    location,
    contactId: directory && findItem(directory, 'contact', contactId ?? '')?.data.name,
    reminderMinutes: describeOffsets(reminderMinutes),
    notes,
  }
}

/** What a conflict copy says, wherever it differs from the appointment. */
export function differences(
  appointment: Item<'appointment'>,
  copy: Item<'appointment'>,
  reader: Reader
): { label: string; words: string }[] {
  const kept = wordVersion(appointment, reader)
  const lost = wordVersion(copy, reader)
  return FIELDS.filter((field) => kept[field] !== lost[field]).map((field) => ({
    label: t(`appointment.fields.${field}`),
    words: lost[field] || t('items.notSet'),
  }))
}
