import type { SectionKind } from '@tendfold/core/items'
import type { Relative, Section } from '@tendfold/core/vault'
import { t } from '../../i18n'

/** Undefined if the user does not hold that section, or can only view it. */
export function editableSection({ sections }: Relative, kind: SectionKind): Section | undefined {
  return sections[kind]?.role === 'viewer' ? undefined : sections[kind]
}

/** Says that others will see what is put in a section, if they will. */
export function wordReaders({ role, participants }: Section): string | undefined {
  if (role !== 'owner') return t('copyTo.othersSee')
  return participants.length > 0 ? t('copyTo.sharedWith', { count: participants.length }) : undefined
}
