import {
  summarizeContacts,
  summarizeFacts,
  summarizePapers,
  type Completeness,
  type FactLine,
} from '@tendfold/core/emergency'
import type { SheetBlock } from '@tendfold/core/export'
import type { SectionContent } from '@tendfold/core/items'
import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'
import { summaryOf } from '../items/describe'
import { disputeOf, gapsIn, present } from './parts'

/** One line that names all that a hospital would ask for and the family has not entered. */
export const unrecordedIn = ({ unrecorded }: Completeness): string[] =>
  present(joinParts(...unrecorded.map((topic) => t(`emergency.topics.${topic}.none`))))

/** It comes first on a sheet, so it also warns if any of the Medical Log is missing. It is never silently empty. */
export function allergyBlock(medical: SectionContent, name: string): SheetBlock {
  const { lines, unrecorded } = summarizeFacts(medical)
  return {
    heading: t('sheets.emergency.allergies'),
    gaps: [...gapsIn(medical), ...present(unrecorded.includes('allergy') && t('sheets.emergency.noAllergy', { name }))],
    columns: [{ percent: 100 }],
    rows: lines
      .filter(({ isAllergy }) => isAllergy)
      .map(({ item }) => {
        const { label, value } = item.data
        const text = label === t('facts.labels.allergy') ? value : t('sheets.emergency.fact', { label, value })
        return [{ text, warning: disputeOf(medical, item) }]
      }),
    look: 'boxed',
  }
}

export function otherFactsBlock(
  medical: SectionContent,
  isWanted: (fact: FactLine) => boolean = () => true
): SheetBlock {
  return {
    heading: t('sheets.emergency.facts'),
    columns: [{ percent: 32 }, { percent: 68 }],
    rows: summarizeFacts(medical)
      .lines.filter((fact) => !fact.isAllergy && isWanted(fact))
      .map(({ item }) => [{ text: item.data.label }, { text: item.data.value, warning: disputeOf(medical, item) }]),
    look: 'twoAbreast',
  }
}

export function contactsBlock(directory: SectionContent): SheetBlock {
  const contacts = summarizeContacts(directory)
  return {
    heading: t('emergency.blocks.contacts.heading'),
    gaps: [...gapsIn(directory), ...unrecordedIn(contacts)],
    // The last is wide enough for a number with its label, such as "After hours: (555) 010-0177".
    columns: [{ percent: 32 }, { percent: 38 }, { percent: 30 }],
    rows: contacts.lines.map(({ item }) => {
      const { name, phone, relationship, organization, emergencyContact } = item.data
      const role = emergencyContact ? t('emergency.emergencyContact') : organization
      return [
        { text: name },
        { text: joinParts(relationship ?? summaryOf(item, ['category']), role), warning: disputeOf(directory, item) },
        { text: phone ?? t('emergency.noPhone') },
      ]
    }),
  }
}

export function papersBlock(documents: SectionContent): SheetBlock {
  const papers = summarizePapers(documents)
  return {
    heading: t('emergency.blocks.papers.heading'),
    gaps: [...gapsIn(documents), ...unrecordedIn(papers)],
    columns: [{ percent: 32 }, { percent: 68 }],
    rows: papers.lines.map(({ item }) => {
      const { title, originalLocation: place } = item.data
      const text = joinParts(summaryOf(item, ['issuedDate']), place && t('emergency.original', { place }))
      return [{ text: title }, { text, warning: disputeOf(documents, item) }]
    }),
  }
}
