import type { Sheet, SheetBlock } from '@tendfold/core/export'
import { conflictCopiesOf, sortedItems, unreadableItems } from '@tendfold/core/items'
import type { Item, SectionContent } from '@tendfold/core/items'
import { wallClockAt } from '@tendfold/core/time'
import type { Relative } from '@tendfold/core/vault'
import { t } from '../../i18n'
import { formatDay, joinParts } from '../../i18n/format'
import { summaryOf } from '../items/describe'

/** What a medical sheet is worded from. A section that is left out here is left off the sheet. */
export interface SheetSource {
  relative: Relative
  medical: SectionContent
  directory?: SectionContent
  documents?: SectionContent
  now: number
}

export const present = (...lines: (string | false | undefined)[]): string[] => lines.flatMap((line) => line || [])

/** Warnings that some of these sections' items are missing from the page. */
export function gapsIn(...sections: (SectionContent | undefined)[]): string[] {
  const contents = sections.flatMap((content) => content ?? [])
  const count = contents.flatMap((content) => unreadableItems(content)).length
  return present(
    contents.some(({ loaded }) => !loaded) && t('report.partial'),
    count > 0 && t('report.unreadable', { count })
  )
}

export function disputeOf(content: SectionContent, item: Item): string | undefined {
  return conflictCopiesOf(content, item).length > 0 ? t('sheets.disputed') : undefined
}

export const datelineOf = ({ timeZone }: Relative, now: number): string =>
  t('sheets.printed', { date: formatDay(wallClockAt(now, timeZone).day) })

/** The legal name, which a front desk looks up, and the home address if it is wanted. */
export function identityLines(medical: SectionContent, withAddress: boolean): string[] {
  return sortedItems(medical, 'identity').flatMap((item) => {
    const { legalName: name, homeAddress } = item.data
    const lines = present(
      name && t('sheets.legalName', { name }),
      withAddress && homeAddress?.replace(/,?\s*\n\s*/g, ', ')
    )
    return lines.length > 0 ? present(...lines, disputeOf(medical, item)) : []
  })
}

export function medicalSheet(
  { relative, medical, now }: SheetSource,
  { title, blocks, subtitles = identityLines(medical, false) }: Pick<Sheet, 'title' | 'blocks'> & Partial<Sheet>
): Sheet {
  const { displayName: name, birthDate } = relative
  const born = birthDate && t('report.born', { date: formatDay(birthDate) })
  const [first, ...others] = subtitles
  const dateline = datelineOf(relative, now)
  return {
    name,
    title,
    subtitles: present(joinParts(born, first), ...others),
    dateline,
    blocks,
    footnote: t('emergency.source'),
  }
}

export function insuranceBlock(medical: SectionContent): SheetBlock {
  return {
    heading: t('kinds.insurance.plural'),
    columns: [{ percent: 32 }, { percent: 48 }, { percent: 20 }],
    rows: sortedItems(medical, 'insurance').map((item) => [
      { text: item.data.plan },
      { text: summaryOf(item), warning: disputeOf(medical, item) },
      { text: item.data.phone ?? '' },
    ]),
  }
}
