import type { SqlValue, Statement } from '../device'
import { inBatches } from '../pacing'

/** Each run of a statement is a call into native code, which costs more than the row that it stores. */
const ROWS_PER_RUN = 100

/** Completes an `INSERT` that ends before `VALUES`. All full runs share one statement, which is prepared once. */
export function insertMany(insert: string, rows: SqlValue[][]): Statement[] {
  const inFullRuns = rows.length - (rows.length % ROWS_PER_RUN)
  return [rows.slice(0, inFullRuns), rows.slice(inFullRuns)].flatMap((part) => {
    const runs = inBatches(part, ROWS_PER_RUN)
    const placeholders = runs[0]?.map((row) => `(${row.map(() => '?').join()})`)
    return placeholders ? { sql: `${insert} VALUES ${placeholders.join()}`, rows: runs.map((run) => run.flat()) } : []
  })
}
