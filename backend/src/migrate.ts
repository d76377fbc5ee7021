import { readdir } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import { runner } from 'node-pg-migrate'
import type { Pool } from './db'

const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url))

/**
 * Brings the database up to date, and refuses one that a later release has migrated. Servers that start together
 * migrate one at a time.
 */
export async function migrate(pool: Pool): Promise<void> {
  const dbClient = await pool.connect()
  try {
    await runner({
      dbClient,
      dir: MIGRATIONS_DIR,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    })
    const files = await readdir(MIGRATIONS_DIR)
    const { rows } = await dbClient.query<{ name: string }>('SELECT name FROM migrations ORDER BY id')
    const unknown = rows.find(({ name }) => !files.includes(`${name}.sql`))
    if (unknown)
      throw new Error(`The database is newer than this server (it has ${unknown.name}). Run a later release.`)
  } finally {
    dbClient.release()
  }
}
