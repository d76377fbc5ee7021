import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite'
import { setImmediate as nextTurn } from 'node:timers/promises'
import initSqlJs from 'sql.js'
import { expect, it, vi } from 'vitest'
import { createDatabase } from '../database'

vi.mock('expo-sqlite', () => ({ openDatabaseAsync: vi.fn(openSharedConnection), deleteDatabaseAsync: vi.fn() }))

/** As on a phone, every call yields, and whatever runs during a transaction becomes part of it. */
async function openSharedConnection() {
  const db = new (await initSqlJs()).Database()
  const execAsync = (sql, params) => nextTurn().then(() => db.exec(sql, params))
  return {
    execAsync,
    getAllAsync: async (sql, params) => (await execAsync(sql, params))[0]?.values.flat() ?? [],
    prepareAsync: async (sql) => ({ executeAsync: (row) => execAsync(sql, row), finalizeAsync: nextTurn }),
    async withTransactionAsync(task) {
      try {
        await execAsync('BEGIN')
        await task()
        await execAsync('COMMIT')
      } catch (error) {
        await execAsync('ROLLBACK')
        throw error
      }
    },
  }
}

const insert = (...ids) => [{ sql: 'INSERT INTO notes VALUES (?)', rows: ids.map((id) => [id]) }]

it('keeps calls apart, so a failed transaction is neither seen nor takes another with it', async () => {
  const database = createDatabase()
  const [, failed, seen, saved] = await Promise.allSettled([
    database.transact([{ sql: 'CREATE TABLE notes (id TEXT PRIMARY KEY)', rows: [[]] }]),
    database.transact(insert('a', 'b', 'a')),
    database.query('SELECT id FROM notes'),
    database.transact(insert('c', 'd')),
  ])
  expect([failed.status, seen.value, saved.status]).toEqual(['rejected', [], 'fulfilled'])
  expect(await database.query('SELECT id FROM notes WHERE id <> ?', ['d'])).toEqual(['c'])
})

it('tries again after the file could not be opened', async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error('Disk full'))
  const database = createDatabase()
  await expect(database.query('SELECT 1')).rejects.toThrow('Disk full')
  expect(await database.query('SELECT 1')).toEqual([1])
})

it('closes a file that is not a database before deleting it, and then opens a new one', async () => {
  const refuse = () => Promise.reject(new Error('file is not a database'))
  const closeAsync = vi.fn()
  openDatabaseAsync.mockResolvedValueOnce({ execAsync: refuse, getAllAsync: refuse, closeAsync })
  const database = createDatabase()
  await expect(database.query('SELECT 1')).rejects.toThrow('not a database')
  await database.erase()
  expect(deleteDatabaseAsync).toHaveBeenCalledAfter(closeAsync)
  expect(await database.query('SELECT 1')).toEqual([1])
})
