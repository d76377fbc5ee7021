import { spawn } from 'node:child_process'
import { open, readFile } from 'node:fs/promises'
import { parseEnv } from 'node:util'
import { DONE } from '@tendfold/api'
import { readConfig } from '@tendfold/backend/config'
import { expect, it, onTestFinished } from 'vitest'
import { newId } from '../../../test/contract/family'
import { installServer } from '../../../test/support/builtServer'
import { startServer } from '../../../test/support/server'
import { PATIENTLY, setUp, setUpBuilt } from './harness'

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
  expect(config).toMatchObject({ HOST: '127.0.0.1', PORT: 3000, CORS_ORIGINS: [], TRUST_PROXY: ['loopback'] })
})

it('refuses a database that a later release has migrated', async () => {
  const t = await setUp()
  await t.sql(`INSERT INTO migrations (name, run_on) VALUES ('9999_later', now())`)
  await expect(startServer({ DATABASE_URL: t.server.databaseUrl })).rejects.toThrow(
    /newer than this server.*9999_later/
  )
})

it('ends with one clear line when a setting is missing or of no use', async () => {
  const server = await installServer()
  onTestFinished(server.stop)
  const elsewhere = new URL(server.databaseUrl)
  elsewhere.pathname += '_missing'
  const cases = [
    ['DATABASE_URL', undefined, 'is required'],
    ['JWT_SECRET', undefined, 'is required'],
    ['BLOB_DIR', undefined, 'is required'],
    ['DATABASE_URL', elsewhere.href, '.*_missing.*'],
    ['BLOB_DIR', 'bin/server.mjs/blobs', 'ENOTDIR.*'],
    ['TRUST_PROXY', '1', 'must list addresses, ranges or loopback'],
  ] as const
  for (const [name, value, reason] of cases) {
    const message = expect.stringMatching(`^The Tendfold server could not start. ${name}: ${reason}\n$`)
    await expect(server.launch({ [name]: value })).rejects.toMatchObject({ exitCode: 1, message })
  }
})

it('keeps answering when its log cannot be written', async () => {
  const { server } = await setUpBuilt()
  const health = new URL('/health', server.url)
  await server.signal('SIGKILL')
  const readOnly = await open(server.entry)
  const env = { ...server.settings, PORT: health.port }
  const child = spawn(process.execPath, [server.entry], { env, stdio: ['ignore', readOnly.fd, 'ignore'] })
  onTestFinished(() => void child.kill('SIGKILL'))
  await readOnly.close()
  for (let count = 0; count < 5; count++)
    await expect.poll(async () => (await fetch(health)).status, PATIENTLY).toBe(200)
})

it('has every setting in the manual, and in .env.example with its default and no secret', async () => {
  const read = (path: string) => readFile(new URL(`../../../${path}`, import.meta.url), 'utf8')
  const example = parseEnv((await read('.env.example')).replace(/^# (?=\w+=)/gm, '')) as Record<string, string>
  expect(() => readConfig(example)).toThrow('DATABASE_URL: is required; JWT_SECRET: is required')
  const required = { DATABASE_URL: 'postgres:///tendfold', JWT_SECRET: newId(), BLOB_DIR: 'blobs' }
  expect(readConfig({ ...example, ...required })).toEqual(readConfig(required))
  const manual = await read('docs/server.md')
  for (const name of Object.keys(readConfig(required))) {
    expect(example).toHaveProperty(name)
    expect(manual).toContain(`| \`${name}\``)
  }
})

it('finishes an upload that is under way when it stops, and takes no new request', async () => {
  const t = await setUp()
  const { body, answer } = t.beginUpload()
  body.write('half')
  await expect.poll(t.filesOnDisk, PATIENTLY).toHaveLength(1)
  const stopped = t.server.stop()
  await expect(t.listed()).rejects.toMatchObject({ code: 'unreachable' })
  body.end()
  expect(await answer).toEqual(DONE)
  await stopped
})
