import { utf8ToBytes } from '@noble/hashes/utils.js'
import Papa from 'papaparse'
import { MAX_TABLE_BYTES, MAX_TABLE_COLUMNS, TableError } from './problems'

export interface CellRow {
  /** As a spreadsheet numbers it: from 1, counting empty rows. */
  number: number
  /** Exactly as written, up to the last one that holds something. */
  cells: string[]
  /** How many cells it has, with the empty ones at its end. */
  width: number
  hasBrokenQuote: boolean
}

const OTHER_EXTENSION = /\.(?!(csv|tsv|tab|txt)$)[a-z]{3,7}$/i
const OTHER_FORMAT = /^\s*(BEGIN:V|%PDF|<[!?a-z]|\{|\[\s*[{["])/i
/** Exports write `="007"` to stop a spreadsheet from dropping the zeros. */
const TEXT_FORMULA = /^="([^"]*)"$/

export const isFilled = (cell: string | undefined): cell is string => !!cell && cell.trim() !== ''

/** Refuses a file before any of it is read. */
export function checkTableFile({ name, sizeBytes }: { name: string; sizeBytes: number }): void {
  if (OTHER_EXTENSION.test(name)) throw new TableError('notATable')
  if (sizeBytes > MAX_TABLE_BYTES) throw new TableError('tooLarge')
}

export function checkPastedTable(text: string): void {
  if (text.length > MAX_TABLE_BYTES || utf8ToBytes(text).length > MAX_TABLE_BYTES) throw new TableError('tooLarge')
}

export function tableTextOf(bytes: Uint8Array): string {
  if (bytes.length > MAX_TABLE_BYTES) throw new TableError('tooLarge')
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes)
  } catch {
    throw new TableError('notUtf8')
  }
}

/** The text with one sort of line end, once it is known to be no other format. */
export function plainTableText(text: string): string {
  // UTF-16 without a byte-order mark decodes as UTF-8, with a zero beside each letter.
  if (text.includes('\0')) throw new TableError('notUtf8')
  if (!/[^\s,;|"]/.test(text)) throw new TableError('empty')
  if (OTHER_FORMAT.test(text)) throw new TableError('notATable')
  return text.replace(/\r\n?/g, '\n')
}

/** The first `limit` rows that hold something. */
export function splitRows(text: string, delimiter: string, limit: number): CellRow[] {
  const rows: CellRow[] = []
  let number = 0
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole text before it hands over the first row.
    fastMode: false,
    step({ data, errors }, parser) {
      number++
      const filledWidth = data.map(isFilled).lastIndexOf(true) + 1
      if (filledWidth === 0) return
      const cells = data.slice(0, Math.min(filledWidth, MAX_TABLE_COLUMNS + 1))
      rows.push({
        number,
        cells: cells.map((cell) => cell.replace(TEXT_FORMULA, '$1')),
        width: data.length,
        hasBrokenQuote: errors.length > 0,
      })
      if (rows.length >= limit) parser.abort()
    },
  })
  return rows
}
