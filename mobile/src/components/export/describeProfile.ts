import type { Report, ReportEntry, ReportGroup, ReportSection } from '@tendfold/core/export'
import {
  attachmentsOf,
  fieldsOf,
  KINDS,
  kindsIn,
  SECTION_KINDS,
  sortedItems,
  UNLOADED_CONTENT,
  unreadableItems,
} from '@tendfold/core/items'
import type { KindItem, NamedField, SectionContent, SectionKind } from '@tendfold/core/items'
import { standingOf, statusIn } from '@tendfold/core/schedule'
import { wallClockAt } from '@tendfold/core/time'
import type { Relative, VaultState } from '@tendfold/core/vault'
import { t } from '../../i18n'
import { formatDay, joinParts } from '../../i18n/format'
import { wordLateMark } from '../entries/rowWords'
import { lineOf, wordTitle } from '../items/describe'
import { cityOf } from '../profile/zoneNames'
import { groupItems } from '../sections/groupItems'
import { datedLines } from './datedLines'
import { describeCalendar } from './describeCalendar'
import { conflictLine, type Source } from './source'

export interface ReportChoices {
  sections: SectionKind[]
  withPasswords: boolean
}

const present = (...lines: (string | false | undefined)[]): string[] => lines.flatMap((line) => line || [])

function itemEntry(item: KindItem, source: Source, withPasswords: boolean): ReportEntry {
  const { title, statusField } = KINDS[item.type]
  const fields = fieldsOf(item.type).filter(
    ({ name, followsTitle }) => !title.includes(name) && !followsTitle && name !== statusField
  )
  const isTold = ({ name, type }: NamedField): boolean =>
    name === 'password' ? withPasswords : type !== 'flag' || item.data[name] === true
  const lines = fields
    .filter(isTold)
    .map((field) => lineOf(item, field, source))
    // "Allergy" needs no second label before "Penicillin".
    .map((line) => (fields.length === 1 ? { ...line, label: '' } : line))
  const status = statusIn(source, item, source.now)
  return {
    title: wordTitle(item),
    status:
      status === 'stopped' || status === 'done'
        ? t(`itemLists.filters.${status}`)
        : wordLateMark(standingOf(source, item, source.now).current),
    lines: [...lines, ...datedLines(source, item, source.now), conflictLine(source, [item])],
    files: attachmentsOf(source.content, item.id),
  }
}

/** In the groups and the order of the section's own list. */
function describeItems(section: SectionKind, source: Source, withPasswords: boolean): ReportGroup[] {
  const now = wallClockAt(source.now, source.timeZone)
  return kindsIn(section)
    .flatMap((kind) =>
      groupItems(kind, sortedItems(source.content, kind), now, (item) => standingOf(source, item, source.now))
    )
    .map(({ heading, rows }) => ({ heading, entries: rows.map((item) => itemEntry(item, source, withPasswords)) }))
}

function describeSection(kind: SectionKind, source: Source, withPasswords: boolean): ReportSection {
  const groups = kind === 'calendar' ? describeCalendar(source) : describeItems(kind, source, withPasswords)
  const count = unreadableItems(source.content).length
  const gaps = present(!source.content.loaded && t('report.partial'), count > 0 && t('report.unreadable', { count }))
  const remarks = groups.some(({ entries }) => entries.length > 0)
    ? present(
        kind === 'financial' && !withPasswords && t('report.noPasswords'),
        (kind === 'calendar' || kind === 'tasks') && t('report.zone', { place: cityOf(source.timeZone) })
      )
    : present(gaps.length === 0 && t('report.empty'))
  return { title: t(`sections.${kind}.name`), gaps, remarks, groups }
}

/** As in sharing, the birth date goes only with the Medical Log. The profile's notes go only with all six sections. */
export function describeProfile(
  relative: Relative,
  contents: VaultState['contents'],
  { sections, withPasswords }: ReportChoices,
  now: number
): Report {
  const { displayName, birthDate, timeZone, photo, notes } = relative
  const contentOf = (kind: SectionKind): SectionContent | undefined => contents[relative.sections[kind]?.id ?? '']
  const surroundings = { directory: contentOf('directory'), timeZone, now }
  const kinds = SECTION_KINDS.filter((kind) => sections.includes(kind))
  const born = kinds.includes('medical') && birthDate && t('report.born', { date: formatDay(birthDate) })
  return {
    title: displayName,
    heading: joinParts(displayName, born),
    subtitles: present(born, t('report.made', { date: formatDay(wallClockAt(now, timeZone).day) })),
    photo,
    notes: kinds.length === SECTION_KINDS.length ? notes : undefined,
    sections: kinds
      .flatMap((kind) => relative.sections[kind] ?? [])
      .map((section) => {
        const source = { ...surroundings, relative, section, content: contents[section.id] ?? UNLOADED_CONTENT }
        return describeSection(section.kind, source, withPasswords)
      }),
    disclaimer: t('common.disclaimer'),
  }
}
