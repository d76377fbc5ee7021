import type { Report, ReportSection } from '@tendfold/core/export'
import { kindsIn, SECTION_KINDS, UNLOADED_CONTENT, type SectionContent, type SectionKind } from '@tendfold/core/items'
import { wallClockAt } from '@tendfold/core/time'
import type { Relative, VaultState } from '@tendfold/core/vault'
import { t } from '../../i18n'
import { formatDay, joinParts } from '../../i18n/format'
import { cityOf } from '../profile/zoneNames'
import { emergencyContents } from '../sheets/emergencySheet'
import { gapsIn, present } from '../sheets/parts'
import { describeCalendar } from './describeCalendar'
import { describeKind, itemEntry } from './describeItems'
import { describeMedicalLog } from './describeMedicalLog'
import type { Source } from './source'

export interface ReportChoices {
  sections: SectionKind[]
  /** The names of the secret fields that the user ticked. */
  shownSecrets?: string[]
}

function contentsOf(section: SectionKind, source: Source): Pick<ReportSection, 'groups' | 'blocks'> {
  if (section === 'medical') return describeMedicalLog(source)
  if (section === 'calendar') return { groups: describeCalendar(source) }
  return {
    groups: kindsIn(section).flatMap((kind) => describeKind(kind, source, (item) => itemEntry(item, source))),
  }
}

function describeSection(kind: SectionKind, source: Source): ReportSection {
  const { groups, blocks } = contentsOf(kind, source)
  const gaps = gapsIn(source.content)
  const hasItems = groups.some(({ entries }) => entries.length > 0) || blocks?.some(({ rows }) => rows.length > 0)
  const hasMasks = groups.some(({ entries }) =>
    entries.some(({ lines }) => lines.some(({ secret, value }) => secret && value === t('report.mask')))
  )
  const remarks = hasItems
    ? present(
        hasMasks && t('report.masked'),
        (kind === 'calendar' || kind === 'tasks') && t('report.zone', { place: cityOf(source.timeZone) })
      )
    : present(gaps.length === 0 && t(kind === 'medical' ? 'report.medical.nothingElse' : 'report.empty'))
  return { title: t(`sections.${kind}.name`), gaps, remarks, groups, blocks }
}

/** As in sharing, the birth date goes only with the Medical Log. The profile's notes go only with all six sections. */
export function describeProfile(
  relative: Relative,
  contents: VaultState['contents'],
  { sections, shownSecrets = [] }: ReportChoices,
  now: number
): Report {
  const { displayName, birthDate, timeZone, photo, notes } = relative
  const contentOf = (kind: SectionKind): SectionContent | undefined => contents[relative.sections[kind]?.id ?? '']
  const surroundings = { directory: contentOf('directory'), timeZone, now, shownSecrets }
  const kinds = SECTION_KINDS.filter((kind) => sections.includes(kind))
  const born = kinds.includes('medical') && birthDate && t('report.born', { date: formatDay(birthDate) })
  const ifChosen = (kind: SectionKind): SectionContent | undefined =>
    kinds.includes(kind) ? (contentOf(kind) ?? UNLOADED_CONTENT) : undefined
  const medical = ifChosen('medical')
  return {
    title: displayName,
    heading: joinParts(displayName, born),
    subtitles: present(born, t('report.made', { date: formatDay(wallClockAt(now, timeZone).day) })),
    photo,
    notes: kinds.length === SECTION_KINDS.length ? notes : undefined,
    opening:
      medical &&
      emergencyContents({ relative, medical, directory: ifChosen('directory'), documents: ifChosen('documents'), now }),
    sections: kinds
      .flatMap((kind) => relative.sections[kind] ?? [])
      .map((section) => {
        const source = { ...surroundings, relative, section, content: contents[section.id] ?? UNLOADED_CONTENT }
        return describeSection(section.kind, source)
      }),
    disclaimer: t('common.disclaimer'),
  }
}
