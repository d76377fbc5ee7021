import { DONE } from '@tendfold/api'
import { readConfig } from '@tendfold/backend/config'
import { expect, it, onTestFinished } from 'vitest'
import { connectTo, family, item, newId } from '../contract/family'
import { createDatabase } from '../support/database'
import { startServer } from '../support/server'
import { setUp } from './harness'

it('names each missing or wrong setting, and never its value', () => {
  expect(() => readConfig({ BLOB_DIR: '' })).toThrow(
    'DATABASE_URL: is required; JWT_SECRET: is required; BLOB_DIR: is required'
  )
  expect(() => readConfig({ DATABASE_URL: 'hunter2', JWT_SECRET: 'hunter2', BLOB_DIR: 'blobs' })).toThrow(
    new Error('DATABASE_URL: must be a postgres:// address; JWT_SECRET: must have at least 32 characters')
  )
  const config = readConfig({
    DATABASE_URL: 'postgresql:///tendfold',
    JWT_SECRET: newId(),
    BLOB_DIR: 'blobs',
    PORT: '',
  })
  expect(config).toMatchObject({ HOST: '127.0.0.1', PORT: 3000, CORS_ORIGINS: [], TRUST_PROXY: false })
})

it('refuses a database that a later release has migrated', async () => {
  const t = await setUp()
  await t.sql(`INSERT INTO migrations (name, run_on) VALUES ('9999_later', now())`)
  await expect(startServer({ DATABASE_URL: t.server.databaseUrl })).rejects.toThrow(
    /newer than this server.*9999_later/
  )
})

it('starts twice at once on one empty database, and both serve the same data', async () => {
  const database = await createDatabase()
  onTestFinished(database.drop)
  const env = { DATABASE_URL: database.url }
  const [first, second] = await Promise.all([startServer(env), startServer(env)])
  for (const { stop } of [first, second]) onTestFinished(stop)
  const { owner } = await family(connectTo(first.url))
  expect(await connectTo(second.url)(owner.loginToken, owner.files).listSections()).toEqual(
    await owner.api.listSections()
  )
})

it('outlives the loss of its database connections, one of them in a transaction', async () => {
  const t = await setUp()
  const others = 'FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()'
  const untilOne = (condition: string) =>
    expect.poll(() => t.sql(`SELECT ${others} AND ${condition}`), { timeout: 20_000 }).toHaveLength(1)
  const lock = t.sql('BEGIN; SELECT FROM sections FOR UPDATE; SELECT pg_sleep(50)').catch(() => {})
  await untilOne(`wait_event = 'PgSleep'`)
  const write = t.write([item()])
  await untilOne(`wait_event_type = 'Lock'`)
  await t.sql(`SELECT pg_terminate_backend(pid) FROM (SELECT pid ${others} ORDER BY wait_event = 'PgSleep') waiters`)
  await lock
  expect((await write).results).toEqual([{ outcome: 'current' }])
  expect(t.server.log()).toContain('request failed')
  expect((await t.send('GET', '/health')).status).toBe(200)
})

it('finishes an upload that is under way when it stops, and takes no new request', async () => {
  const t = await setUp()
  const { body, answer } = t.beginUpload()
  body.write('half')
  await expect.poll(t.filesOnDisk, { timeout: 20_000 }).toHaveLength(1)
  const stopped = t.server.stop()
  await expect(t.listed()).rejects.toMatchObject({ code: 'unreachable' })
  body.end()
  expect(await answer).toEqual(DONE)
  await stopped
})
