import {
  fieldsOf,
  foldText,
  itemDraftOf,
  itemsOfType,
  type DueDraft,
  type ItemDraft,
  type KindName,
  type NamedField,
  type SectionContent,
} from '../items'
import { inSlices } from '../pacing'
import type { Day } from '../time'
import { isFilled, type CellRow } from './cells'
import { describeColumn, matchFields, type Column, type ColumnUse } from './columns'
import { isEitherWayRound, orderShownBy, readDate, type DateOrder } from './dates'
import { layOut, type Layout } from './layout'
import { rowReader, sourcesOf, textIn, type ReadRow, type RowTexts, type Source } from './rows'
import { isDateField } from './values'
import type { TableWords } from './vocabulary'

/** What the user has put right in the preview. */
export interface TableAnswers {
  kind?: KindName
  hasHeadings?: boolean
  /** By column index. */
  uses?: ColumnUse[]
  /** By field name. */
  dateOrders?: Record<string, DateOrder>
  /** By row number. */
  corrections?: Record<number, RowTexts>
}

export interface TableOptions {
  /** What the table may hold. Its headings decide, and the first wins a tie. */
  kinds: readonly KindName[]
  /** The section as it is now. */
  content: SectionContent
  words: TableWords
  today: Day
}

export interface TableRow extends ReadRow {
  number: number
  /** `held` looks like an item in the section, and `repeated` says the same as a row above it. */
  state: 'new' | 'held' | 'repeated' | 'refused'
}

/** A column whose dates do not show which way round they are, with one of them as written and as each order reads it. */
export type DateQuestion = Record<DateOrder, Day> & { field: NamedField; written: string }

export interface TablePreview extends Pick<Layout, 'kind' | 'titleRows'> {
  hasHeadings: boolean
  columns: Column[]
  dateQuestions: DateQuestion[]
  rows: TableRow[]
}

async function columnsOf(layout: Layout, words: TableWords, uses: ColumnUse[] = []): Promise<Column[]> {
  const { kind, rows } = layout
  const width = Math.max(...rows.map(({ cells }) => cells.length))
  const headings = Array.from({ length: width }, (_, index) => layout.headings?.cells[index]?.trim() ?? '')
  // An empty column must not take a field from a full one, as an export's unused "Phone" would from "Mobile".
  const inUse = headings.map((heading, index) => (rows.some(({ cells }) => isFilled(cells[index])) ? heading : ''))
  const matched = matchFields(kind, inUse, words)
  const columns: Column[] = []
  await inSlices(headings.entries(), ([index, heading]) => {
    const column = describeColumn({ index, heading, field: matched.get(index) }, layout, words)
    // Without headings, nothing tells a column of passwords from any other.
    columns.push({ ...column, use: uses[index] ?? (layout.headings ? column.use : 'leftOut') })
  })
  return columns
}

/** A column settles its own order if some of its dates fit only that order, and none fits only the other. */
async function studyDates(
  source: Source,
  rows: CellRow[],
  { words, today }: TableOptions
): Promise<{ order?: DateOrder; question?: DateQuestion }> {
  const shown = new Set<DateOrder>()
  let question: DateQuestion | undefined
  await inSlices(rows, (row) => {
    const written = textIn(row, source)
    const date = readDate(written, words, today)
    const order = orderShownBy(date)
    if (order) shown.add(order)
    if (isEitherWayRound(date)) question ??= { ...date, field: source.field, written }
  })
  return shown.size === 1 ? { order: [...shown][0] } : { question }
}

/**
 * What tells an item from others of its kind: the required fields that it stores, and its due date. A dose is not among
 * them, so an old list cannot put a second dose beside a medicine's current one unasked.
 */
function likenessOf(kind: KindName, draft: ItemDraft): string {
  const telling = fieldsOf(kind).flatMap(({ name, type, required, onlyWhenNew }) => {
    if (type === 'due') return (draft[name] as DueDraft).day
    return required && !onlyWhenNew ? foldText(draft[name] as string).replace(/[\s.,]|-(?=\w)/g, '') : []
  })
  return telling.join('\n')
}

/** Works out the items that a table gives, and saves nothing. Rejects with a `TableError`. */
export async function previewTable(
  text: string,
  options: TableOptions,
  answers: TableAnswers = {}
): Promise<TablePreview> {
  const { content, words, today } = options
  const layout = layOut(text, answers.kind ? [answers.kind] : options.kinds, words, answers.hasHeadings)
  const { kind, headings, titleRows } = layout
  const columns = await columnsOf(layout, words, answers.uses)
  const sources = sourcesOf(kind, columns, words)
  const dateQuestions: DateQuestion[] = []
  for (const source of sources.filter(({ field }) => isDateField(field))) {
    const { order, question } = await studyDates(source, layout.rows, options)
    source.order = order ?? answers.dateOrders?.[source.field.name]
    if (question) dateQuestions.push(question)
  }

  const held = new Set<string>()
  await inSlices(itemsOfType(content, kind), ({ data }) => held.add(likenessOf(kind, itemDraftOf(kind, data))))
  const seen = new Set<string>()
  function stateOf({ draft, problems }: ReadRow): TableRow['state'] {
    if (problems.length > 0) return 'refused'
    if (held.has(likenessOf(kind, draft))) return 'held'
    const whole = JSON.stringify(draft)
    if (seen.has(whole)) return 'repeated'
    seen.add(whole)
    return 'new'
  }

  // A delimiter inside an unquoted value, as in 1,000 mg, moves every later cell along.
  const narrowest = Math.min(...layout.rows.map(({ width }) => width))
  const hasExtraCells = ({ cells, width }: CellRow): boolean =>
    !!headings && (cells.length > headings.width || width > Math.max(headings.width, narrowest))

  const readRow = rowReader({ kind, sources, columns, words, today })
  const rows: TableRow[] = []
  await inSlices(layout.rows, (row) => {
    const corrected = answers.corrections?.[row.number]
    const read = readRow(row, corrected)
    if (!corrected && hasExtraCells(row)) read.problems.unshift({ of: 'row', problem: 'extraCells' })
    rows.push({ ...read, number: row.number, state: stateOf(read) })
  })
  return { kind, hasHeadings: !!headings, titleRows, columns, dateQuestions, rows }
}
