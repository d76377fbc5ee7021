import type { NamedField } from '@tendfold/core/items'
import type { RowProblem, TableError, TablePreview, TableRow, TableWords, Column } from '@tendfold/core/tables'
import { t } from '../../i18n'
import * as vocabulary from '../../i18n/en/tableVocabulary'
import { choiceWords, fieldWords, problemWords } from '../items/fieldWords'

const listOf = (words: string | undefined): string[] => words?.split(', ') ?? []
const listFor = (lists: Record<string, Record<string, string>>, { kind, name }: NamedField): string[] =>
  listOf(lists[kind]?.[name])

export const tableWords: TableWords = {
  headingsOf: (field) => [fieldWords(field, 'label'), field.name, ...listFor(vocabulary.HEADINGS, field)],
  partsOf: (field) => listFor(vocabulary.PARTS, field),
  namesOfChoice: (field, choice) => [choiceWords(field, choice), choice, ...listOf(vocabulary.CHOICES[choice])],
  yes: listOf(vocabulary.YES),
  no: listOf(vocabulary.NO),
  nothing: listOf(vocabulary.NOTHING),
  months: listOf(vocabulary.MONTHS),
  dateFiller: vocabulary.DATE_FILLER,
  secretHeading: vocabulary.SECRET_HEADING,
  secretCell: vocabulary.SECRET_CELL,
  harmlessHeadings: listOf(vocabulary.HARMLESS_HEADINGS),
}

export function describeTableError({ problem, rowNumber = 1 }: TableError): string {
  return t(`tableImport.failures.${problem}`, { number: rowNumber })
}

export function describeRowProblem({ texts }: TableRow, found: RowProblem): string {
  if (found.of === 'row') return t(`tableImport.problems.${found.problem}`)
  const label = fieldWords(found.field, 'label')
  if (found.of === 'cell')
    return t(`tableImport.problems.${found.problem}`, { label, written: texts[found.field.name] ?? '' })
  // A table gives no repeat, so only the date itself can be at fault.
  const problem = problemWords(found.field, found.problem === 'badRepeat' ? 'badDate' : found.problem)
  return found.problem === 'missing' ? problem : t('tableImport.labelled', { label, text: problem })
}

export function nameOfColumn({ heading, index }: Column): string {
  return heading || t('tableImport.column', { number: index + 1 })
}

/** Says what of the table goes into no item. */
export function describeLeftOut({ titleRows, columns, hasHeadings }: TablePreview): string[] {
  const leftOut = columns.filter(({ use, example }) => use === 'leftOut' && example !== undefined)
  const lists = {
    secretColumns: leftOut.filter(({ mayHoldSecret }) => mayHoldSecret && hasHeadings).map(nameOfColumn),
    columns: leftOut.filter(({ mayHoldSecret }) => !mayHoldSecret || !hasHeadings).map(nameOfColumn),
    titleRows,
  }
  return (Object.keys(lists) as (keyof typeof lists)[])
    .filter((key) => lists[key].length > 0)
    .map((key) => t(`tableImport.leftOut.${key}`, { count: lists[key].length, list: lists[key].join(', ') }))
}
