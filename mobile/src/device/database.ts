import type { Database, SqlValue, Statement } from '@tendfold/core/device'
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite'
import pLimit from 'p-limit'

async function open(): Promise<SQLiteDatabase> {
  const db = await openDatabaseAsync('tendfold.db')
  // FULL, so that a saved edit outlives a dead battery.
  await db.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL')
  return db
}

async function run(db: SQLiteDatabase, { sql, rows }: Statement): Promise<void> {
  const prepared = await db.prepareAsync(sql)
  try {
    for (const row of rows) await prepared.executeAsync(row)
  } finally {
    await prepared.finalizeAsync()
  }
}

export function createDatabase(): Database {
  // Without a queue, a query would join whichever transaction is open.
  const inTurn = pLimit(1)
  let connection: SQLiteDatabase | undefined

  function withConnection<Result>(work: (db: SQLiteDatabase) => Promise<Result>): Promise<Result> {
    return inTurn(async () => work((connection ??= await open())))
  }

  return {
    query: <Row>(sql: string, params: SqlValue[] = []) => withConnection((db) => db.getAllAsync<Row>(sql, params)),
    transact: (statements) =>
      withConnection((db) =>
        db.withTransactionAsync(async () => {
          for (const statement of statements) await run(db, statement)
        })
      ),
  }
}
