import type { Topic } from '@tendfold/core/emergency'
import type { ItemDraft, KindName } from '@tendfold/core/items'
import type { Section } from '@tendfold/core/vault'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'

const NEW_ITEMS: Record<Topic, { type: KindName; prefill?: ItemDraft }> = {
  allergy: { type: 'emergencyFact', prefill: { label: t('facts.labels.allergy') } },
  medication: { type: 'medication' },
  emergencyContact: { type: 'contact', prefill: { category: 'family_friend', emergencyContact: true } },
  doctor: { type: 'contact', prefill: { category: 'doctor' } },
  identity: { type: 'identity' },
  insurance: { type: 'insurance' },
  medical_directive: newPaper('medical_directive'),
  power_of_attorney: newPaper('power_of_attorney'),
}

function newPaper(docType: 'medical_directive' | 'power_of_attorney'): { type: KindName; prefill: ItemDraft } {
  return { type: 'document', prefill: { docType, title: t(`kinds.document.fields.docType.choices.${docType}`) } }
}

/** Undefined for someone who may not edit the section. */
export function useAddTopic(section: Section | undefined): ((topic: Topic) => void) | undefined {
  const navigation = useAppNavigation()
  if (!section || section.role === 'viewer') return undefined
  return (topic) => navigation.navigate('ItemEdit', { sectionId: section.id, ...NEW_ITEMS[topic] })
}
