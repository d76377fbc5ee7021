import type { Database, SqlValue, Statement } from '@tendfold/core/device'
import type { Database as SqlJsDatabase } from 'sql.js'

/** Stores a transaction before it commits. If it rejects, the transaction is rolled back. */
export type Persist = (statements: Statement[]) => Promise<void>

/** There is no file to delete, so this forgets every table without reading it. */
const ERASE = `PRAGMA writable_schema = ON; DELETE FROM sqlite_master; PRAGMA writable_schema = RESET;
  VACUUM; PRAGMA user_version = 0`

function runStatements(db: SqlJsDatabase, statements: Statement[]): void {
  for (const { sql, rows } of statements) {
    const prepared = db.prepare(sql)
    try {
      for (const row of rows) prepared.run(row)
    } finally {
      prepared.free()
    }
  }
}

function readRows<Row>(db: SqlJsDatabase, sql: string, params: SqlValue[]): Row[] {
  const prepared = db.prepare(sql)
  try {
    prepared.bind(params)
    const rows: Row[] = []
    while (prepared.step()) rows.push(prepared.getAsObject() as Row)
    return rows
  } finally {
    prepared.free()
  }
}

/** Real SQLite, compiled to WebAssembly, for the browser and for tests in Node. */
export function createSqlJsDatabase(db: SqlJsDatabase, persist?: Persist): Database {
  let last: Promise<unknown> = Promise.resolve()

  function inTurn<Result>(work: () => Result | Promise<Result>): Promise<Result> {
    const result = last.then(work)
    last = result.catch(() => undefined)
    return result
  }

  return {
    query: <Row>(sql: string, params: SqlValue[] = []) => inTurn(() => readRows<Row>(db, sql, params)),
    erase: () => inTurn(() => void db.exec(ERASE)),
    transact: (statements) =>
      inTurn(async () => {
        db.run('BEGIN')
        try {
          runStatements(db, statements)
          await persist?.(statements)
          db.run('COMMIT')
        } catch (error) {
          db.run('ROLLBACK')
          throw error
        }
      }),
  }
}
