import type { Database, SqlValue, Statement } from '@tendfold/core/device'
import { isBrokenCache } from '@tendfold/core/vault'
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite'
import pLimit from 'p-limit'

const FILE_NAME = 'tendfold.db'

async function open(): Promise<SQLiteDatabase> {
  const db = await openDatabaseAsync(FILE_NAME)
  try {
    // FULL, so that a saved edit outlives a dead battery.
    await db.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL')
  } catch (error) {
    // A broken file keeps its connection, through which it is salvaged and then closed. Queries fail by themselves.
    if (!isBrokenCache(error)) throw error
  }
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
    erase: () =>
      withConnection(async (db) => {
        // expo-sqlite refuses to delete a file that is open.
        await db.closeAsync()
        connection = undefined
        await deleteDatabaseAsync(FILE_NAME)
      }),
  }
}
