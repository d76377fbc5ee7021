import type { SheetBlock } from '@tendfold/core/export'
import { attachmentsOf, sortedItems, type Item, type SectionContent } from '@tendfold/core/items'
import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'
import { insuranceBlock } from './parts'

interface CardFile {
  plan: string
  file: Item<'attachment'>
}

export function cardFilesIn(medical: SectionContent): CardFile[] {
  return sortedItems(medical, 'insurance').flatMap(({ id, data: { plan } }) =>
    attachmentsOf(medical, id).map((file) => ({ plan, file }))
  )
}

/**
 * The insurance plans, with the photos and scans of their cards. `readPictures` gives a file's pages as `data:` URIs.
 * Any file that cannot be printed is named, with the reason.
 */
export async function cardsBlock(
  medical: SectionContent,
  readPictures: (file: Item<'attachment'>) => Promise<string[]>
): Promise<SheetBlock> {
  const pictures: NonNullable<SheetBlock['pictures']> = []
  const gaps: string[] = []
  for (const { plan, file } of cardFilesIn(medical)) {
    const isPicture = file.data.kind === 'photo' || file.data.kind === 'scan'
    const uris = isPicture ? await readPictures(file).catch(() => []) : []
    pictures.push(...uris.map((uri) => ({ uri, caption: plan })))
    const reason = t(isPicture ? 'sheets.cards.unopened' : 'sheets.cards.noPicture')
    if (uris.length === 0) gaps.push(joinParts(plan, file.data.fileName, reason))
  }
  return { ...insuranceBlock(medical), gaps, pictures }
}
