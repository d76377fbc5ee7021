import type { ReportEntry, ReportGroup, ReportLine } from '@tendfold/core/export'
import { attachmentsOf, fieldsOf, KINDS, sortedItems } from '@tendfold/core/items'
import type { Item, KindItem, KindName, NamedField } from '@tendfold/core/items'
import { standingOf, statusIn } from '@tendfold/core/schedule'
import { wallClockAt } from '@tendfold/core/time'
import { t } from '../../i18n'
import { wordLateMark } from '../entries/rowWords'
import { lineOf, wordTitle } from '../items/describe'
import { groupItems } from '../sections/groupItems'
import { datedLines } from './datedLines'
import { conflictLine, type Source } from './source'

const isMasked = ({ name, type }: NamedField, { shownSecrets }: Source): boolean =>
  type === 'secret' && !shownSecrets.includes(name)

function printedLine(item: KindItem, field: NamedField, source: Source): ReportLine {
  const line = lineOf(item, field, source)
  return line.value && isMasked(field, source) ? { ...line, value: t('report.mask') } : line
}

export function itemEntry(item: KindItem, source: Source): ReportEntry {
  const { title, statusField } = KINDS[item.type]
  const fields = fieldsOf(item.type).filter(
    ({ name, type, followsTitle }) => !title.includes(name) && !followsTitle && name !== statusField && type !== 'doses'
  )
  const isTold = ({ name, type }: NamedField): boolean => type !== 'flag' || item.data[name] === true
  const lines = fields
    .filter(isTold)
    .map((field) => printedLine(item, field, source))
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

/** The items of one kind, in the groups and the order of the section's own list. */
export function describeKind<Name extends KindName>(
  kind: Name,
  source: Source,
  entryOf: (item: Item<Name>) => ReportEntry
): ReportGroup[] {
  const now = wallClockAt(source.now, source.timeZone)
  const groups = groupItems(kind, sortedItems(source.content, kind), now, (item) =>
    standingOf(source, item, source.now)
  )
  return groups.map(({ heading, rows }) => ({ heading, entries: rows.map((item) => entryOf(item)) }))
}
