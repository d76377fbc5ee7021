import { MAX_RECORD_BYTES } from '@tendfold/api'
import { checkItem, fieldsOf, itemDraftOf, type ItemDraft, type KindName, type NamedField } from '../items'
import { recordBytes } from '../items/recordBytes'
import type { Day } from '../time'
import { isFilled, type CellRow } from './cells'
import { HEADING_UNIT, notesFieldOf, type Column } from './columns'
import type { DateOrder } from './dates'
import type { RowProblem } from './problems'
import { readCell } from './values'
import { tableFieldsOf, wordKeyOf, type TableWords } from './vocabulary'

/** What a row says for each field, by the field's name. */
export type RowTexts = Record<string, string>

export interface ReadRow {
  texts: RowTexts
  draft: ItemDraft
  problems: RowProblem[]
}

/** A field with the columns that fill it. */
export interface Source {
  field: NamedField
  columns: Column[]
  order?: DateOrder
}

/** Leaves room for the author and whatever else a record holds beside its fields. */
const MAX_ROW_BYTES = MAX_RECORD_BYTES - 2048
const JOINERS: Record<string, string> = { notes: '\n', address: ', ' }

export function sourcesOf(kind: KindName, columns: Column[], words: TableWords): Source[] {
  return tableFieldsOf(kind).map((field) => {
    const parts = words.partsOf(field).map(wordKeyOf)
    const placeOf = ({ heading }: Column): number => parts.indexOf(wordKeyOf(heading))
    const own = columns.filter(({ use }) => use === field)
    return { field, columns: own.sort((first, second) => placeOf(first) - placeOf(second)) }
  })
}

/** A bare 20 under "Dose (mg)" is 20 mg. Without its unit it would be no dose at all. */
function withHeadingUnit(cell: string | undefined, heading: string): string | undefined {
  const unit = HEADING_UNIT.exec(heading)?.[1]
  return unit && cell && /^[^\p{L}]*\p{N}\s*$/u.test(cell) ? `${cell.trim()} ${unit}` : cell
}

export function textIn({ cells }: CellRow, { field, columns }: Source): string {
  const filled = columns.map(({ index, heading }) => withHeadingUnit(cells[index], heading)).filter(isFilled)
  // A space may be part of a password.
  return filled.map((cell) => (field.type === 'secret' ? cell : cell.trim())).join(JOINERS[field.type] ?? ' ')
}

const noteLine = (heading: string | undefined, text: string): string =>
  heading ? `${heading.replace(/:$/, '')}: ${text.trim()}` : text.trim()

interface RowReading {
  kind: KindName
  sources: Source[]
  columns: Column[]
  words: TableWords
  today: Day
}

/** Gives the function that reads one row. What the user has `corrected` takes the place of the cells. */
export function rowReader(reading: RowReading): (row: CellRow, corrected?: RowTexts) => ReadRow {
  const { kind, sources, columns, words, today } = reading
  const blank = itemDraftOf(kind)
  const notes = notesFieldOf(kind)
  const spareColumns = columns.filter(({ use }) => use === 'notes')

  return (row, corrected) => {
    const draft = { ...blank }
    const texts: RowTexts = {}
    const problems: RowProblem[] = []
    const spareLines: string[] = []
    for (const source of sources) {
      const { field, order } = source
      const text = corrected?.[field.name] ?? textIn(row, source)
      texts[field.name] = text
      if (isFilled(text)) {
        const { value, problem, isSpare } = readCell(field, text, { words, today, order })
        if (value !== undefined) draft[field.name] = value
        if (problem) problems.push({ of: 'cell', problem, field })
        if (isSpare) spareLines.push(noteLine(source.columns[0]?.heading, text))
      } else if (blank[field.name] === true && source.columns.some(({ example }) => example)) {
        // In a column of ticks a gap may mean no, and the default would then restart a medicine that was stopped.
        problems.push({ of: 'cell', problem: 'notYesOrNo', field })
      }
    }

    const refused = checkItem(kind, draft)
    for (const field of fieldsOf(kind)) {
      const problem = refused[field.name]
      const isTold = problems.some((told) => told.of === 'cell' && told.field === field)
      if (problem && !isTold) problems.push({ of: 'form', problem, field })
    }

    for (const { index, heading } of spareColumns) {
      const cell = row.cells[index]
      if (isFilled(cell)) spareLines.push(noteLine(heading, cell))
    }
    if (notes) draft[notes.name] = [draft[notes.name], ...spareLines].filter(Boolean).join('\n')
    if (recordBytes({ type: kind, data: draft }).length > MAX_ROW_BYTES)
      problems.push({ of: 'row', problem: 'tooLong' })
    return { texts, draft, problems }
  }
}
