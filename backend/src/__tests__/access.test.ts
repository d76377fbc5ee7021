import { subscribe, unsubscribe } from 'node:diagnostics_channel'
import { readdir } from 'node:fs/promises'
import type { buildApp } from '@tendfold/backend/app'
import { createTokens } from '@tendfold/backend/services/tokens'
import { afterAll, beforeAll, expect, test, vi } from 'vitest'
import { backupsOf } from '../../../test/support/backup'
import { startServer, type TestServer } from '../../../test/support/server'
import { BAD_TOKENS, buildScene, crossedRowsFor, PEOPLE, rowsFor, type Row, type Scene } from './accessTable'

const JWT_SECRET = 'the secret of this one test server'
const CALLERS = [...PEOPLE, ...BAD_TOKENS]
const served: string[] = []
const bearers: Partial<Record<(typeof CALLERS)[number], string>> = {}
let server: TestServer
let scene: Scene

function noteRoutes(message: unknown) {
  const { fastify } = message as { fastify: Awaited<ReturnType<typeof buildApp>> }
  fastify.addHook('onRoute', ({ method, url }) => void served.push(...[method].flat().map((verb) => `${verb} ${url}`)))
}

beforeAll(async () => {
  subscribe('fastify.initialization', noteRoutes)
  server = await startServer({ JWT_SECRET })
  unsubscribe('fastify.initialization', noteRoutes)
  scene = await buildScene(server.url)

  const tokens = await createTokens(JWT_SECRET)
  for (const who of PEOPLE) bearers[who] = await tokens.issue(scene.people[who].id)
  bearers.forged = await (await createTokens('some other secret')).issue(scene.owner.id)
  bearers.unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${bearers.owner!.split('.')[1]}.`
  vi.setSystemTime(Date.now() - 61 * 60_000)
  bearers.expired = await tokens.issue(scene.owner.id).finally(vi.useRealTimers)
})
afterAll(() => server.stop())

/** Fastify answers HEAD wherever it answers GET. */
function withHeads(rows: Row[]) {
  const gets = rows.filter(([route]) => route.startsWith('GET'))
  return [...rows, ...gets.map(([route, ...rest]): Row => [route.replace('GET', 'HEAD'), ...rest])]
}

async function send([route, , path, body]: Row, bearer?: string) {
  const isFile = body instanceof Uint8Array
  const response = await fetch(server.url + path, {
    method: route.split(' ')[0],
    headers: {
      ...(route === 'OPTIONS *' && { origin: server.url, 'access-control-request-method': 'GET' }),
      ...(bearer && { authorization: `Bearer ${bearer}` }),
      ...(body !== undefined && { 'content-type': isFile ? 'application/octet-stream' : 'application/json' }),
    },
    body: isFile ? new Uint8Array(body) : JSON.stringify(body),
  })
  return { status: response.status, text: await response.text() }
}

test('every route that the server has is in the table', () => {
  const inTable = new Set(withHeads(rowsFor(scene)).map(([route]) => route))
  expect([...inTable].sort()).toEqual(served.sort())
})

test('each caller gets what the table says, and a refusal changes nothing', async () => {
  const backups = backupsOf(server)
  const before = await backups.take()
  const filesOnDisk = () => readdir(server.blobDir, { recursive: true })
  const sharedRows = (backup: typeof before) =>
    Object.values(backup).flatMap((rows) => rows.filter((row) => (row.section_id ?? row.id) === scene.sectionId))
  const crossed = withHeads(crossedRowsFor(scene))

  for (const [index, row] of [...withHeads(rowsFor(scene)), ...crossed].entries()) {
    for (const [column, who] of CALLERS.entries()) {
      const label = `row ${index}, ${row[0]}, as ${who}`
      const files = await filesOnDisk()
      const { status, text } = await send(row, bearers[who])
      const after = await backups.take()
      expect.soft(status, label).toBe(row[1][column])
      if (status >= 400) expect.soft([after, await filesOnDisk()], label).toEqual([before, files])
      if (crossed.includes(row)) expect.soft(sharedRows(after), label).toEqual(sharedRows(before))
      if (crossed.includes(row) || column > CALLERS.indexOf('viewer')) {
        expect.soft(text, label).not.toContain(scene.record.sealed.ct)
      }
      if (JSON.stringify(after) !== JSON.stringify(before)) await backups.restore(before)
    }
  }
  expect(server.log()).not.toContain(scene.invitation.claimToken)
})
