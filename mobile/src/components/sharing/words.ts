import { SECTION_KINDS, type SectionKind } from '@tendfold/core/items'
import type { Relative, Section } from '@tendfold/core/vault'
import { SECTION_ICONS } from '../../constants/sections'
import { t } from '../../i18n'
import { listWords } from '../../i18n/listWords'
import type { Choice } from '../overlays'
import type { IconName } from '../ui'

export const ROLE_ICONS = { editor: 'edit-2', viewer: 'eye' } as const

export function sectionNames(kinds: SectionKind[]): string {
  return listWords(kinds.map((kind) => t(`sections.${kind}.name`)))
}

/** "Ruth's Calendar", or "Ruth's Directory and Calendar". */
export function sectionTitle(name: string, ...kinds: SectionKind[]): string {
  return t('sections.title', { name, section: sectionNames(kinds) })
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

export function sectionRow({ kind }: Pick<Section, 'kind'>): { title: string; icon: IconName; tone: SectionKind } {
  return { title: t(`sections.${kind}.name`), icon: SECTION_ICONS[kind], tone: kind }
}

/** A row for each of the relative's sections that the user holds, saying how it is shared. */
export function sectionChoices({ sections }: Relative): Choice<Section>[] {
  return SECTION_KINDS.flatMap((kind) => sections[kind] ?? []).map((section) => ({
    ...sectionRow(section),
    subtitle: describeSharing(section),
    value: section,
  }))
}

export function whatGoesAlong({ displayName: name }: Relative, { kind }: Section): string {
  return t(kind === 'medical' ? 'sharing.goesAlongMedical' : 'sharing.goesAlong', { name })
}
