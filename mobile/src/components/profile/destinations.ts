import type { SectionKind } from '@tendfold/core/items'
import type { Relative, Section } from '@tendfold/core/vault'
import { t } from '../../i18n'
import { possibleReaders, type StandingOf } from '../sharing/standing'

/** Undefined if the user does not hold that section, or can only view it. */
export function editableSection({ sections }: Relative, kind: SectionKind): Section | undefined {
  return sections[kind]?.role === 'viewer' ? undefined : sections[kind]
}

/** Says that others will see what is put in a section, if they will. */
export function wordReaders({ role, participants }: Section, standingOf: StandingOf): string | undefined {
  if (role !== 'owner') return t('copyTo.othersSee')
  const count = possibleReaders(participants, standingOf).length
  return count > 0 ? t('copyTo.sharedWith', { count }) : undefined
}
