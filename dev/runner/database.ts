import { createPool } from '@tendfold/backend/db'
import pg from 'pg'
import { SetupProblem } from './settings'

const NO_SUCH_DATABASE = '3D000'

async function runOn(url: URL, sql: string): Promise<void> {
  const pool = createPool(url.href)
  await pool.query(sql).finally(() => pool.end())
}

async function createIfMissing(url: URL): Promise<void> {
  try {
    await runOn(url, 'SELECT 1')
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== NO_SUCH_DATABASE) throw error
    const name = decodeURIComponent(url.pathname.slice(1))
    await runOn(new URL(`/postgres${url.search}`, url), `CREATE DATABASE ${pg.escapeIdentifier(name)}`)
  }
}

export async function ensureDatabase(url: URL): Promise<void> {
  await createIfMissing(url).catch(({ code, message }: NodeJS.ErrnoException) => {
    throw new SetupProblem(
      code === 'ECONNREFUSED'
        ? `PostgreSQL does not answer at ${url.host}. Start it, or set DATABASE_URL to where it runs.`
        : `PostgreSQL at ${url.host} cannot be used (${message}). Set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/NAME.`
    )
  })
}
