import { randomBytes } from 'node:crypto'
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { buildApp } from '@tendfold/backend/app'
import { readConfig } from '@tendfold/backend/config'
import { createPool } from '@tendfold/backend/db'
import { sweep } from '@tendfold/backend/jobs/sweep'
import { migrate } from '@tendfold/backend/migrate'
import { openFolderStore } from '@tendfold/backend/services/storage/folder'
import { createDatabase, runSql } from '../support/database'
import { putRows, readRows } from '../support/rows'

export type Host = Awaited<ReturnType<typeof openHost>>
export type Backup = Awaited<ReturnType<Host['backUp']>>

/** The real backend on a database and folder of its own, and what its operator can do. It serves story after story. */
export async function openHost() {
  const database = await createDatabase()
  await runSql(database.url, `ALTER DATABASE ${new URL(database.url).pathname.slice(1)} SET synchronous_commit = off`)
  const folder = mkdtempSync(join(tmpdir(), 'tendfold-blobs-'))
  const config = readConfig({
    DATABASE_URL: database.url,
    BLOB_DIR: folder,
    JWT_SECRET: randomBytes(32).toString('hex'),
    LOG_LEVEL: 'error',
    MAX_NEW_ACCOUNTS_PER_DAY: '1000000000',
    MAX_REQUESTS_PER_MINUTE: '1000000000',
  })
  const pool = createPool(database.url)
  await migrate(pool)
  const deps = { config, pool, store: await openFolderStore(folder) }
  const app = await buildApp(deps)

  const inside = (path: string) => readdirSync(path).map((name) => join(path, name))
  async function backUp() {
    const paths = inside(folder).flatMap(inside)
    return { rows: await readRows(pool), files: paths.map((path) => ({ path, bytes: readFileSync(path) })) }
  }
  const empty = await backUp()

  return {
    app,
    empty,
    backUp,
    async restore({ rows, files }: typeof empty) {
      await putRows(pool, rows)
      for (const path of inside(folder)) rmSync(path, { recursive: true })
      for (const { path, bytes } of files) {
        mkdirSync(dirname(path), { recursive: true })
        writeFileSync(path, bytes)
      }
    },
    sweep: () => sweep(deps),
    async close() {
      await app.close()
      await pool.end()
      await database.drop()
      rmSync(folder, { recursive: true })
    },
  }
}
