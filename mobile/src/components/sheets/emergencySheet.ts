import type { Sheet } from '@tendfold/core/export'
import { t } from '../../i18n'
import { medicationsBlock } from './medicationSheet'
import { identityLines, insuranceBlock, medicalSheet, type SheetSource } from './parts'
import { allergyBlock, contactsBlock, otherFactsBlock, papersBlock } from './summaryBlocks'

/** The emergency sheet without the relative's name and the date, which an export has already. */
export function emergencyContents(source: SheetSource): Pick<Sheet, 'title' | 'subtitles' | 'blocks'> {
  const { relative, medical, directory, documents } = source
  const blocks = [
    allergyBlock(medical, relative.displayName),
    otherFactsBlock(medical),
    medicationsBlock(source, { withPrescribers: false }),
    directory && contactsBlock(directory),
    documents && papersBlock(documents),
    insuranceBlock(medical),
  ]
  return {
    title: t('sheets.emergency.title'),
    subtitles: identityLines(medical, true),
    blocks: blocks.flatMap((block) => block ?? []),
  }
}

export const emergencySheet = (source: SheetSource): Sheet => medicalSheet(source, emergencyContents(source))
