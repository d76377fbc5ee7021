import { SECTION_KINDS, type SectionKind } from '@tendfold/core/items'
import type { Relative, Section } from '@tendfold/core/vault'
import { SECTION_ICONS } from '../../constants/sections'
import { t } from '../../i18n'
import { listWords } from '../../i18n/listWords'
import type { Choice } from '../overlays'
import type { IconName } from '../ui'
import { possibleReaders, type StandingOf } from './standing'

export const ROLE_ICONS = { editor: 'edit-2', viewer: 'eye' } as const

export function sectionNames(kinds: SectionKind[]): string {
  return listWords(kinds.map((kind) => t(`sections.${kind}.name`)))
}

/** "Ruth's Calendar", or "Ruth's Directory and Calendar". */
export function sectionTitle(name: string, ...kinds: SectionKind[]): string {
  return t('sections.title', { name, section: sectionNames(kinds) })
}

/** An invitation is not a person until someone accepts it. */
const countPeople = ({ participants }: Section): number =>
  participants.filter(({ status }) => status === 'accepted').length

export function sharingOf(section: Section, standingOf: StandingOf): { icon: IconName; label: string } {
  const { role, participants, removing, stalledSince } = section
  if (stalledSince !== undefined) return { icon: 'cloud-off', label: t('sharing.notUpdating') }
  if (role !== 'owner') return { icon: ROLE_ICONS[role], label: t(`roles.${role}`) }
  if (removing) return { icon: 'user-x', label: t('sharing.endingShare') }
  const count = countPeople(section)
  if (count > 0) return { icon: 'users', label: t('hub.people', { count }) }
  if (possibleReaders(participants, standingOf).length > 0) return { icon: 'mail', label: t('sharing.invitationOpen') }
  return { icon: 'lock', label: t('hub.private') }
}

/** Who a section is shared with, in full words, for a row that has no icon to explain a bare "1 person". */
export function describeSharing(section: Section, standingOf: StandingOf): string {
  const { label } = sharingOf(section, standingOf)
  return countPeople(section) > 0 && !section.removing ? t('sharing.sharedWith', { people: label }) : label
}

export function sectionRow({ kind }: Pick<Section, 'kind'>): { title: string; icon: IconName; tone: SectionKind } {
  return { title: t(`sections.${kind}.name`), icon: SECTION_ICONS[kind], tone: kind }
}

/** A row for each of the relative's sections that the user holds, saying how it is shared. */
export function sectionChoices({ sections }: Relative, standingOf: StandingOf): Choice<Section>[] {
  return SECTION_KINDS.flatMap((kind) => sections[kind] ?? []).map((section) => ({
    ...sectionRow(section),
    subtitle: describeSharing(section, standingOf),
    value: section,
  }))
}

export function whatGoesAlong({ displayName: name }: Relative, { kind }: Section): string {
  return t(kind === 'medical' ? 'sharing.goesAlongMedical' : 'sharing.goesAlong', { name })
}
