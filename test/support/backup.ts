import { createPool, inTransaction } from '@tendfold/backend/db'
import { onTestFinished } from 'vitest'
import type { TestServer } from './server'

/** Parents first. */
const TABLES = ['accounts', 'sections', 'shares', 'records', 'writes', 'blobs', 'loose_files'] as const
type Backup = Record<(typeof TABLES)[number], Record<string, unknown>[]>

/** Reads every row of a running server's database, or puts an earlier reading back, for the length of one test. */
export function backupsOf(server: TestServer) {
  const pool = createPool(server.databaseUrl)
  onTestFinished(() => pool.end())
  const columns = TABLES.map((table) => `to_json(ARRAY(SELECT t FROM ${table} t ORDER BY t::text)) AS ${table}`)
  return {
    take: async () => (await pool.query<Backup>(`SELECT ${columns.join()}`)).rows[0]!,
    restore: (backup: Backup) =>
      inTransaction(pool, async (tx) => {
        for (const table of [...TABLES].reverse()) await tx.query(`DELETE FROM ${table}`)
        for (const table of TABLES) {
          const sql = `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`
          await tx.query(sql, [JSON.stringify(backup[table])])
        }
      }),
  }
}
