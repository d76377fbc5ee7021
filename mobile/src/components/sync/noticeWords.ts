import type { Notice, RefusalNotice } from '@tendfold/core/vault'
import { t } from '../../i18n'
import type { WordAuthor } from '../items/useWordAuthor'
import { sectionTitle } from '../sharing/words'

const REFUSALS = {
  viewOnly: 'errors.viewOnly',
  deleted: 'notices.itemDeleted',
  deletedHere: 'notices.deletedHere',
  lost: 'notices.lost',
} as const

export function sectionWordsOf({ relativeName, sectionKind }: Notice): { section: string } {
  return { section: sectionTitle(relativeName, sectionKind) }
}

export function headlineOf(notice: Notice): string {
  if (notice.type === 'sectionEnded') return t(`notices.${notice.reason}`, sectionWordsOf(notice))
  if (notice.type === 'damaged') return t('notices.damaged')
  return t(REFUSALS[notice.reason])
}

export function messageOf(notice: RefusalNotice, wordAuthor: WordAuthor): string {
  const words = { ...sectionWordsOf(notice), name: wordAuthor(notice.item.editedBy) }
  if (notice.reason === 'deletedHere') return t('notices.inRecentlyDeleted', words)
  return t(notice.reason === 'lost' ? 'notices.onlyHere' : 'notices.notSaved', words)
}

/** How many changes went with these sections, if any did. */
export function unsentWords(notices: Notice[]): string | undefined {
  const count = notices.reduce((sum, notice) => sum + (notice.type === 'sectionEnded' ? notice.unsentChanges : 0), 0)
  return count > 0 ? t('notices.unsent', { count }) : undefined
}

/** One line for all the sections that have gone, if any has. */
export function endedWords(notices: Notice[]): string | undefined {
  const ended = notices.filter(({ type }) => type === 'sectionEnded')
  return ended.length > 1 ? t('notices.ended', { count: ended.length }) : ended[0] && headlineOf(ended[0])
}
