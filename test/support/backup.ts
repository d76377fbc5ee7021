import { createPool } from '@tendfold/backend/db'
import { onTestFinished } from 'vitest'
import { putRows, readRows, type Rows } from './rows'
import type { TestServer } from './server'

/** Reads every row of a running server's database, or puts an earlier reading back, for the length of one test. */
export function backupsOf(server: TestServer) {
  const pool = createPool(server.databaseUrl)
  onTestFinished(() => pool.end())
  return { take: () => readRows(pool), restore: (backup: Rows) => putRows(pool, backup) }
}
