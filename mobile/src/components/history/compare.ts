// Says how two versions of a record differ, for What changed and Earlier versions.
import { differingFields, groupKeyOf, type KindItem, type NamedField } from '@tendfold/core/items'
import { t } from '../../i18n'
import { lineOf, type ItemLine, type Surroundings } from '../items/describe'

/** A line of the newer version, with what the older one said. Either is '' if it is not set. */
export interface ChangedLine extends ItemLine {
  former: string
}

export interface ChangedField extends ChangedLine {
  field: NamedField
}

const LONGEST_QUOTE = 90

/** The fields that read differently in `after`. Pass `groups` to look only at those that one person changed. */
export function changedFields(
  before: KindItem,
  after: KindItem,
  surroundings: Surroundings,
  groups?: readonly string[]
): ChangedField[] {
  // A switch that was never set reads as its default, and not as left empty.
  const shown = (item: KindItem, field: NamedField): ItemLine => {
    const line = lineOf(item, field, surroundings)
    return field.type === 'flag'
      ? { ...line, value: t(field.toDraft(item.data[field.name]) ? 'items.yes' : 'items.no') }
      : line
  }
  return differingFields(after, before)
    .filter(({ name }) => !groups || groups.includes(groupKeyOf(after.type, name)))
    .map((field) => ({ ...shown(after, field), former: shown(before, field).value, field }))
}

/** A long text on one short line. Given the text that it replaced, it starts at the first word that differs. */
export function quote(text: string, former = ''): string {
  const words = text.trim().split(/\s+/)
  const formerWords = former.trim().split(/\s+/)
  const firstNew = text.length > LONGEST_QUOTE ? words.findIndex((word, index) => word !== formerWords[index]) : 0
  const characters = [...(firstNew > 0 ? `…${words.slice(firstNew).join(' ')}` : words.join(' '))]
  return characters.slice(0, LONGEST_QUOTE).join('') + (characters.length > LONGEST_QUOTE ? '…' : '')
}

/** "40 mg → 60 mg". A secret's value is never given. */
export function wordChange({ former, value, secret }: ChangedLine): string {
  if (secret) return t(value === '' ? 'news.cleared' : 'news.secretChanged')
  if (value === '') return t('news.fromTo', { from: quote(former), to: t('news.cleared') })
  const fitsBoth = former !== '' && former !== value && former.length + value.length <= LONGEST_QUOTE
  return fitsBoth ? t('news.fromTo', { from: quote(former), to: quote(value) }) : quote(value, former)
}

export const labelled = (label: string, words: string): string => t('news.labelled', { label, words })

/** "Dose: 40 mg → 60 mg" */
export const wordChangedLine = (line: ChangedLine): string => labelled(line.label, wordChange(line))
