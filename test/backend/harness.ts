import { readdir } from 'node:fs/promises'
import { type IncomingMessage, request } from 'node:http'
import { json } from 'node:stream/consumers'
import { onTestFinished } from 'vitest'
import { connectTo, family, item, newId } from '../contract/family'
import { runSql } from '../support/database'
import { startServer } from '../support/server'

/** A server for one test, with a family that has one record, and ways to call it without the client. */
export async function setUp(env?: Record<string, string>) {
  const server = await startServer(env)
  onTestFinished(server.stop)
  const f = await family(connectTo(server.url))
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
    /** An upload whose body the test writes bit by bit. */
    beginUpload(headers = {}, id = newId()) {
      const body = request(server.url + blobPath(id), {
        method: 'PUT',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/octet-stream', ...headers },
      })
      body.flushHeaders()
      onTestFinished(() => void body.destroy())
      const answer = new Promise<IncomingMessage>((resolve, reject) => body.on('response', resolve).on('error', reject))
      return { body, answer: answer.then(json, () => 'dropped') }
    },
  }
}
