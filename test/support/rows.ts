import { inTransaction, type Pool } from '@tendfold/backend/db'

/** Parents first. */
const TABLES = ['accounts', 'sections', 'shares', 'records', 'writes', 'blobs', 'loose_files'] as const
export type Rows = Record<(typeof TABLES)[number], Record<string, unknown>[]>

export async function readRows(pool: Pool) {
  const columns = TABLES.map((table) => `to_json(ARRAY(SELECT t FROM ${table} t ORDER BY t::text)) AS ${table}`)
  return (await pool.query<Rows>(`SELECT ${columns.join()}`)).rows[0]!
}

/** Replaces all that the server's database holds. */
export function putRows(pool: Pool, rows: Rows) {
  return inTransaction(pool, async (tx) => {
    for (const table of [...TABLES].reverse()) await tx.query(`DELETE FROM ${table}`)
    for (const table of TABLES.filter((name) => rows[name].length > 0)) {
      const sql = `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`
      await tx.query(sql, [JSON.stringify(rows[table])])
    }
  })
}
