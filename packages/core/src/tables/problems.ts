import type { FieldProblem, NamedField } from '../items'

export const MAX_TABLE_BYTES = 2 * 1024 * 1024
export const MAX_TABLE_ROWS = 2000
export const MAX_TABLE_COLUMNS = 200

export type TableProblem =
  'empty' | 'noRows' | 'notATable' | 'notUtf8' | 'brokenQuote' | 'tooLarge' | 'tooManyRows' | 'tooManyColumns'

/** Refuses a whole table. Its message never holds the table's text. */
export class TableError extends Error {
  readonly problem: TableProblem
  readonly rowNumber?: number

  constructor(problem: TableProblem, rowNumber?: number) {
    super(problem)
    this.name = 'TableError'
    this.problem = problem
    this.rowNumber = rowNumber
  }
}

export type CellProblem = 'notADate' | 'eitherWayRound' | 'notYesOrNo' | 'spoiledBySpreadsheet'

/** Why a row cannot be taken: the row as a whole, a cell that cannot be read, or a value that the form would refuse. */
export type RowProblem =
  | { of: 'row'; problem: 'extraCells' | 'tooLong' }
  | { of: 'cell'; problem: CellProblem; field: NamedField }
  | { of: 'form'; problem: FieldProblem; field: NamedField }
