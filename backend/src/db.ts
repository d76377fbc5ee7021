import { userInfo } from 'node:os'
import pg from 'pg'

export type Pool = pg.Pool
export type Transaction = pg.PoolClient
export type Queryable = Pool | Transaction

const CONNECT_TIMEOUT_MS = 10_000
/** Frees a section's lock if the server that holds it vanishes. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000
/** With the operating system's default, a query would wait two hours for a database host that has vanished. */
const KEEP_ALIVE_DELAY_MS = 10_000

/**
 * Adds this process's user to an address that names none. pg would use `$USER`, which services and containers often
 * lack.
 */
export function withDefaultUser(databaseUrl: string): string {
  const url = new URL(databaseUrl)
  if (url.username || url.searchParams.has('user') || process.env.PGUSER) return databaseUrl
  url.searchParams.set('user', userInfo().username)
  return url.href
}

export function createPool(databaseUrl: string): Pool {
  const pool = new pg.Pool({
    connectionString: withDefaultUser(databaseUrl),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  })
  // When a connection drops, pg fails its query and takes it out of the pool. It also emits `error`, which would end
  // the process if nothing listened.
  pool.on('error', () => {})
  pool.on('connect', (client) => client.on('error', () => {}))
  return pool
}

export async function inTransaction<Result>(pool: Pool, work: (tx: Transaction) => Promise<Result>): Promise<Result> {
  const tx = await pool.connect()
  let broken = false
  try {
    await tx.query('BEGIN')
    const result = await work(tx)
    await tx.query('COMMIT')
    return result
  } catch (error) {
    await tx.query('ROLLBACK').catch(() => {
      broken = true
    })
    throw error
  } finally {
    tx.release(broken)
  }
}

/** For a statement that always gives one row. */
export async function queryOne<Row extends pg.QueryResultRow>(
  db: Queryable,
  sql: string | pg.QueryConfig,
  values: unknown[]
): Promise<Row> {
  const [row] = (await db.query<Row>(sql, values)).rows
  if (!row) throw new Error('The statement gave no row')
  return row
}
