import { readdir, readFile } from 'node:fs/promises'
import path from 'node:path'
import { runSql } from '../../support/database'
import { startServer } from '../../support/server'

const NO_LIMIT = String(1_000_000_000)
const LIST_TABLES = `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
  WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`

function joinAsBytes(values: unknown[]) {
  const asBytes = (value: unknown) =>
    Buffer.isBuffer(value) ? value : Buffer.from(typeof value === 'string' ? value : JSON.stringify(value))
  return Buffer.concat(values.flatMap((value) => [asBytes(value), Buffer.from('\n')]))
}

/** The real backend with a database of its own, and a view of everything that its operator could read. */
export async function startOpenServer(appUrl: string) {
  const server = await startServer({
    CORS_ORIGINS: appUrl,
    LOG_LEVEL: 'trace',
    MAX_NEW_ACCOUNTS_PER_DAY: NO_LIMIT,
    MAX_REQUESTS_PER_MINUTE: NO_LIMIT,
  })
  const sql = (text: string, values?: unknown[]) => runSql(server.databaseUrl, text, values)

  return {
    ...server,
    sql,
    /** Every value in every table, with `bytea` as its raw bytes. */
    async databaseDump() {
      const values: unknown[][] = []
      for (const { name } of await sql(LIST_TABLES)) {
        values.push([name], (await sql(`TABLE ${name}`)).flatMap(Object.values))
      }
      return joinAsBytes(values.flat())
    },
    /** The path and content of every file in the blob folder. */
    async blobBytes() {
      const entries = await readdir(server.blobDir, { recursive: true, withFileTypes: true })
      const files = entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name))
      return joinAsBytes([...files, ...(await Promise.all(files.map((file) => readFile(file))))])
    },
  }
}

export type OpenServer = Awaited<ReturnType<typeof startOpenServer>>
