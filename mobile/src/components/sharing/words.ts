import type { SectionKind } from '@tendfold/core/items'
import type { Relative, Section } from '@tendfold/core/vault'
import { t } from '../../i18n'
import type { IconName } from '../ui'

export const ROLE_ICONS = { editor: 'edit-2', viewer: 'eye' } as const

export function sectionTitle(name: string, kind: SectionKind): string {
  return t('sections.title', { name, section: t(`sections.${kind}.name`) })
}

export function sharingOf({ role, participants }: Section): { icon: IconName; label: string } {
  if (role !== 'owner') return { icon: ROLE_ICONS[role], label: t(`roles.${role}`) }
  if (participants.length === 0) return { icon: 'lock', label: t('hub.private') }
  return { icon: 'users', label: t('hub.people', { count: participants.length }) }
}

/** Who a section is shared with, in full words, for a row that has no icon to explain a bare "1 person". */
export function describeSharing(section: Section): string {
  const { label } = sharingOf(section)
  return section.role === 'owner' && section.participants.length > 0
    ? t('sharing.sharedWith', { people: label })
    : label
}

export function whatGoesAlong({ displayName: name }: Relative, { kind }: Section): string {
  return t(kind === 'medical' ? 'sharing.goesAlongMedical' : 'sharing.goesAlong', { name })
}
