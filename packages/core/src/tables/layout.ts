import type { KindName } from '../items'
import { isFilled, plainTableText, splitRows, type CellRow } from './cells'
import { knownHeadingsOf } from './columns'
import { MAX_TABLE_COLUMNS, MAX_TABLE_ROWS, TableError } from './problems'
import { wordKeyOf, type TableWords } from './vocabulary'

/** The tab is first and so wins a tie, which keeps the commas in a single pasted column. */
const DELIMITERS = ['\t', ';', ',', '|']
/** How far from the top the headings are looked for. */
const TOP_ROWS = 20
const TOP_CHARACTERS = 16_000

export interface Layout {
  kind: KindName
  /** Absent if the table has none. */
  headings?: CellRow
  /** The numbers of the rows that hold no item: those above the headings, and the headings written again. */
  titleRows: number[]
  rows: CellRow[]
}

/** The first of those that score highest. */
function bestOf<Value>(values: readonly Value[], scoreOf: (value: Value) => number): Value | undefined {
  const scores = values.map(scoreOf)
  return values[scores.indexOf(Math.max(...scores))]
}

const filledCountOf = ({ cells }: CellRow): number => cells.filter(isFilled).length

/** The row that names the most fields, with how many. One name alone may be chance, unless it tops the full rows. */
function findHeadings(top: CellRow[], known: Set<string>): { headings?: CellRow; matches: number } {
  const matchesIn = ({ cells }: CellRow): number => new Set(cells.map(wordKeyOf).filter((key) => known.has(key))).size
  const best = bestOf(top, matchesIn)
  if (best && matchesIn(best) > 1) return { headings: best, matches: matchesIn(best) }
  const first = top.find((row) => filledCountOf(row) > 1) ?? best
  const isHeadings = first && matchesIn(first) === 1 && !first.cells.some((cell) => /\d\d/.test(cell))
  return isHeadings ? { headings: first, matches: 1 } : { matches: 0 }
}

/**
 * Finds the delimiter, the headings and the kind together, as those under which most headings are known. Counting
 * delimiters alone would be misled by a title, or by a column of "1,000 mg". `hasHeadings` is the user's correction.
 */
export function layOut(written: string, kinds: readonly KindName[], words: TableWords, hasHeadings?: boolean): Layout {
  const text = plainTableText(written)
  const readings = DELIMITERS.flatMap((delimiter) => {
    const top = splitRows(text.slice(0, TOP_CHARACTERS), delimiter, TOP_ROWS)
    return kinds.map((kind) => ({ delimiter, top, kind, ...findHeadings(top, knownHeadingsOf(kind, words)) }))
  })
  const best = bestOf(readings, ({ top, headings, matches }) =>
    headings ? TOP_ROWS + 2 * matches + Number(headings.width > 1) : top.filter(({ width }) => width > 1).length
  )
  if (!best || best.top.length === 0) throw new TableError('empty')
  const found = best.headings ?? (hasHeadings ? bestOf(best.top, filledCountOf) : undefined)
  const headings = hasHeadings === false ? undefined : found

  const limit = 2 * MAX_TABLE_ROWS
  const all = splitRows(text, best.delimiter, limit)
  const broken = all.find(({ hasBrokenQuote }) => hasBrokenQuote)
  if (broken) throw new TableError('brokenQuote', broken.number)
  const isTitle = ({ number, cells }: CellRow): boolean =>
    !!headings && (number < headings.number || headings.cells.every((heading, index) => heading === cells[index]))
  const rows = all.filter((row) => !isTitle(row))
  if (rows.length > MAX_TABLE_ROWS || all.length === limit) throw new TableError('tooManyRows')
  if (all.some(({ cells }) => cells.length > MAX_TABLE_COLUMNS)) throw new TableError('tooManyColumns')
  if (rows.length === 0) throw new TableError('noRows')
  const titleRows = all.filter((row) => isTitle(row) && row.number !== headings?.number).map(({ number }) => number)
  return { kind: best.kind, headings, titleRows, rows }
}
