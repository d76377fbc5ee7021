import type { ReportLine } from '@tendfold/core/export'
import { conflictCopiesOf, type Item, type SectionContent } from '@tendfold/core/items'
import type { DatedSection } from '@tendfold/core/schedule'
import { t } from '../../i18n'

/** What one section of a report is worded from. */
export interface Source extends DatedSection {
  /** Only for the names of linked contacts. */
  directory: SectionContent | undefined
  /** The relative's time zone. */
  timeZone: string
  now: number
  /** The names of the secret fields to print. Every other secret is masked. */
  shownSecrets: readonly string[]
}

/** Warns the reader while the family has two versions of any of these. */
export function conflictLine({ content }: Source, items: Item[]): ReportLine {
  const isUnsettled = items.some((item) => conflictCopiesOf(content, item).length > 0)
  return { label: t('items.conflict.title'), value: isUnsettled ? t('report.conflict') : undefined }
}
