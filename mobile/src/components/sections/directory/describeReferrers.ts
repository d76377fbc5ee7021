import {
  appointmentTitlesWith,
  doseDayOf,
  prescribedBy,
  UNLOADED_CONTENT,
  type Item,
  type SectionContent,
} from '@tendfold/core/items'
import type { WallClock } from '@tendfold/core/time'
import type { Relative, Section, Vault } from '@tendfold/core/vault'
import { t } from '../../../i18n'
import { wordTitle } from '../../items/describe'

const MOST_NAMED = 5

function listOf(all: string[]): string {
  const titles = all.slice(0, MOST_NAMED).join(', ')
  return all.length > MOST_NAMED ? t('contacts.andMore', { titles, count: all.length - MOST_NAMED }) : titles
}

async function wholeContent(vault: Vault, section: Section | undefined): Promise<SectionContent> {
  if (section) await vault.load(section.id)
  return vault.store.getState().contents[section?.id ?? ''] ?? UNLOADED_CONTENT
}

/** Sentences that name the medications and appointments that refer to a contact. */
export async function describeReferrers(
  contact: Item<'contact'>,
  { sections }: Relative,
  vault: Vault,
  now: WallClock
): Promise<string[]> {
  const prescribed = prescribedBy(await wholeContent(vault, sections.medical), contact)
  const medications = prescribed.map((item) => wordTitle(item, doseDayOf(now)))
  const appointments = appointmentTitlesWith(await wholeContent(vault, sections.calendar), contact)
  const sentences: string[] = []
  if (medications.length > 0) sentences.push(t('contacts.inMedications', { titles: listOf(medications) }))
  if (appointments.length > 0) sentences.push(t('contacts.inAppointments', { titles: listOf(appointments) }))
  return sentences.length > 0 ? [...sentences, t('contacts.referrersStay')] : []
}
