import type { Database, SqlValue, Statement } from '@tendfold/core/device'
import { Asset } from 'expo-asset'
import { entries, promisifyRequest, set } from 'idb-keyval'
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js'
import wasm from 'sql.js/dist/sql-wasm-browser.wasm'
import { phoneTable } from './phoneStorage'
import { createSqlJsDatabase } from './sqlJsDatabase'

const SNAPSHOT_KEY = 0
const QUIET_BEFORE_COMPACTING_MS = 250
const JOURNAL_ALLOWANCE_BYTES = 256 * 1024

/** Key 0 holds the database file. Keys 1, 2 and so on hold the transactions made since it was written. */
const table = phoneTable('database')

function sizeOf(statements: Statement[]): number {
  const values = statements.flatMap(({ sql, rows }) => [sql, ...rows.flat()])
  return values.reduce<number>((size, value) => size + String(value).length, 0)
}

function replaceWithSnapshot(snapshot: Uint8Array): Promise<void> {
  return table('readwrite', (store) => {
    store.clear()
    store.put(snapshot, SNAPSHOT_KEY)
    return promisifyRequest(store.transaction)
  })
}

/** A phone's SQLite answers from another thread, so the screen draws and takes taps between two queries. */
function nextTask(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel()
    port1.onmessage = () => resolve(port1.close())
    port2.postMessage(null)
  })
}

/**
 * SQLite kept in IndexedDB. A save writes only its own statements. The whole file is written once the journal has
 * grown by a quarter of the file's size, which keeps both saving and launching in proportion.
 */
export async function openJournaledDatabase(): Promise<Database> {
  const [sqlJs, stored] = await Promise.all([
    initSqlJs({ locateFile: () => Asset.fromModule(wasm).uri }),
    entries<number, Uint8Array | Statement[]>(table),
  ])
  const snapshot = stored.map(([, value]) => value).find((value) => value instanceof Uint8Array)
  const journal = stored.flatMap(([, value]) => (value instanceof Uint8Array ? [] : value))
  const db = new sqlJs.Database(snapshot)
  await createSqlJsDatabase(db).transact(journal)

  let lastKey = stored.at(-1)?.[0] ?? SNAPSHOT_KEY
  let snapshotBytes = snapshot?.length ?? 0
  let journalBytes = sizeOf(journal)
  let unfinished = 0
  let timer: ReturnType<typeof setTimeout> | undefined

  function compact(): void {
    // Exporting closes and reopens the file, which would end an open transaction.
    if (unfinished > 0) return
    const file = db.export()
    snapshotBytes = file.length
    journalBytes = 0
    void replaceWithSnapshot(file)
  }

  function compactWhenQuiet(): void {
    clearTimeout(timer)
    if (journalBytes > JOURNAL_ALLOWANCE_BYTES + snapshotBytes / 4) {
      timer = setTimeout(compact, QUIET_BEFORE_COMPACTING_MS)
    }
  }

  const database = createSqlJsDatabase(db, async (statements) => {
    lastKey += 1
    await set(lastKey, statements, table)
    journalBytes += sizeOf(statements)
  })
  compactWhenQuiet()

  return {
    query: <Row>(sql: string, params?: SqlValue[]) => database.query<Row>(sql, params).finally(nextTask),
    erase: () => database.erase().then(compact),
    transact(statements) {
      unfinished += 1
      return database.transact(statements).finally(() => {
        unfinished -= 1
        compactWhenQuiet()
      })
    },
  }
}
