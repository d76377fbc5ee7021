import { randomBytes } from 'node:crypto'
import { createPool, withDefaultUser } from '@tendfold/backend/db'

const serverUrl = withDefaultUser(process.env.DATABASE_URL || 'postgres://localhost:5432/postgres')

function urlOf(database: string) {
  const url = new URL(serverUrl)
  url.pathname = `/${database}`
  return url.href
}

/** Runs one statement on a connection of its own, and gives its rows. */
export async function runSql(databaseUrl: string, sql: string, values?: unknown[]) {
  const pool = createPool(databaseUrl)
  try {
    return (await pool.query(sql, values)).rows
  } finally {
    await pool.end()
  }
}

/** A new, empty database on the server that `DATABASE_URL` names. The database that it names is never touched. */
export async function createDatabase() {
  const name = `tendfold_test_${randomBytes(8).toString('hex')}`
  await runSql(urlOf('postgres'), `CREATE DATABASE ${name}`)
  return {
    url: urlOf(name),
    async drop() {
      await runSql(urlOf('postgres'), `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`)
    },
  }
}
