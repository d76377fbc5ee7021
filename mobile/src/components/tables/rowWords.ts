import { KINDS, type DueDraft, type KindName, type NamedField } from '@tendfold/core/items'
import { tableFieldsOf, type TableRow } from '@tendfold/core/tables'
import { t } from '../../i18n'
import { formatDay, formatTime, joinParts } from '../../i18n/format'
import { choiceWords, fieldWords } from '../items/fieldWords'

export function titleOfRow(kind: KindName, { texts }: TableRow): string {
  return joinParts(...KINDS[kind].title.map((name) => texts[name]))
}

/** A value as it was understood, so that a misreading shows before it is saved. */
function wordValue(field: NamedField, { draft, texts }: TableRow): string {
  const value = draft[field.name]
  if (field.type === 'notes') return value as string
  if (!texts[field.name] || value === '') return ''
  switch (field.type) {
    case 'secret':
      return t('tableImport.hidden')
    case 'flag':
      return t(value ? 'tableImport.yes' : 'tableImport.no')
    case 'choice':
      return choiceWords(field, value as string)
    case 'day':
      return formatDay(value as string)
    case 'due': {
      const { day, time } = value as DueDraft
      return joinParts(day && formatDay(day), time && formatTime(time))
    }
    default:
      return value as string
  }
}

export function linesOfRow(kind: KindName, row: TableRow): string[] {
  return tableFieldsOf(kind).flatMap((field) => {
    const text = KINDS[kind].title.includes(field.name) ? '' : wordValue(field, row)
    return text ? t('tableImport.labelled', { label: fieldWords(field, 'label'), text }) : []
  })
}
