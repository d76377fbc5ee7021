import { readdir } from 'node:fs/promises'
import { type IncomingMessage, request } from 'node:http'
import { json } from 'node:stream/consumers'
import type { Connect } from '@tendfold/api'
import { onTestFinished } from 'vitest'
import { connectTo, family, item, newId } from '../../../test/contract/family'
import { installServer } from '../../../test/support/builtServer'
import { runSql } from '../../../test/support/database'
import { startServer, type TestServer } from '../../../test/support/server'

export const PATIENTLY = { timeout: 20_000 }

/** A server for one test, with a family that has one record, and ways to call it without the client. */
export async function setUp(env?: Record<string, string>) {
  const server = await startServer(env)
  onTestFinished(server.stop)
  return withFamily(server, connectTo(server.url))
}

/** The same with the release bundle, as a process of its own under a heap cap. */
export async function setUpBuilt(env?: Record<string, string>) {
  const server = await installServer()
  onTestFinished(server.stop)
  await server.launch(env)
  return withFamily(server, server.connect)
}

async function withFamily<Server extends TestServer>(server: Server, connect: Connect) {
  const f = await family(connect)
  const record = item()
  await f.write([record])

  let token = ''
  async function send(method: string, path: string, body?: unknown, headers = {}) {
    const response = await fetch(server.url + path, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    })
    return { ...(await response.json()), status: response.status }
  }
  token = (await send('POST', '/tokens', { loginToken: f.owner.loginToken })).token
  const blobPath = (id = newId()) => `/attachments/${id}?sectionId=${f.sectionId}&recordId=${record.id}`

  /** A request whose body the test writes bit by bit, or never. */
  function beginRequest(method: string, path: string, headers: object) {
    const body = request(server.url + path, { method, headers: { authorization: `Bearer ${token}`, ...headers } })
    body.flushHeaders()
    onTestFinished(() => void body.destroy())
    const answer = new Promise<IncomingMessage>((resolve, reject) => body.on('response', resolve).on('error', reject))
    return { body, answer: answer.then(json, () => 'dropped') }
  }

  return {
    ...f,
    server,
    record,
    token,
    send,
    blobPath,
    sql: (sql: string, values?: unknown[]) => runSql(server.databaseUrl, sql, values),
    async filesOnDisk() {
      const entries = await readdir(server.blobDir, { recursive: true, withFileTypes: true })
      return entries.filter((entry) => entry.isFile()).map(({ name }) => name)
    },
    beginRequest,
    beginUpload: (headers = {}, id = newId()) =>
      beginRequest('PUT', blobPath(id), { 'content-type': 'application/octet-stream', ...headers }),
  }
}
