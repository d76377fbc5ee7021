import { readFileSync } from 'node:fs'
import initSqlJs from 'sql.js'
import { codedError } from './bridge'

let engine

/** The native side hands blobs over as buffers. */
const toNativeRow = (row) => row.map((value) => (ArrayBuffer.isView(value) ? new Uint8Array(value).buffer : value))

function withNativeErrors(work) {
  try {
    return work()
  } catch (error) {
    throw codedError('ERR_INTERNAL_SQLITE_ERROR', error.message ?? error)
  }
}

export function defineSqlite(bridge) {
  const databases = new Map()
  const openStatements = new Set()

  class NativeDatabase {
    constructor(path) {
      this.path = path
    }
    async initAsync() {
      engine ??= initSqlJs({ wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')) })
      const { Database } = await engine
      if (!databases.has(this.path)) databases.set(this.path, new Database())
    }
    execAsync(sql) {
      withNativeErrors(() => databases.get(this.path).exec(sql))
    }
    prepareAsync(statement, sql) {
      statement.prepared = withNativeErrors(() => databases.get(this.path).prepare(sql))
      openStatements.add(statement.prepared)
    }
  }

  class NativeStatement {
    runAsync(database, primitives, blobs, isPositional) {
      return withNativeErrors(() => {
        this.prepared.bind(Object.assign(isPositional ? [] : {}, primitives, blobs))
        const firstRowValues = this.prepared.step() ? toNativeRow(this.prepared.get()) : []
        return { firstRowValues, changes: databases.get(database.path).getRowsModified() }
      })
    }
    getAllAsync() {
      const rows = []
      while (this.prepared.step()) rows.push(toNativeRow(this.prepared.get()))
      return rows
    }
    getColumnNamesAsync() {
      return this.prepared.getColumnNames()
    }
    finalizeAsync() {
      openStatements.delete(this.prepared)
      this.prepared.free()
    }
  }

  bridge.define('ExpoSQLite', {
    defaultDatabaseDirectory: '/SQLite',
    bundledExtensions: {},
    ensureDatabasePathExistsAsync() {},
    NativeDatabase,
    NativeStatement,
  })

  return {
    /** As when the app is killed: a transaction that was open is undone. */
    closeConnections() {
      for (const prepared of openStatements) prepared.free()
      openStatements.clear()
      // The savepoint begins a transaction if none is open, so there is always one to roll back.
      for (const database of databases.values()) database.exec('SAVEPOINT closing; ROLLBACK')
    },
  }
}
