import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { UnsecuredJWT } from 'jose'
import { expect, it, onTestFinished, vi } from 'vitest'
import { createApi, DONE } from '..'

type Reply = [status: number, body: unknown] | 'drop'

const EMPTY = { sections: [], ended: [], now: 0 }
const EXPIRED: Reply = [401, { code: 'unauthorized', message: 'Expired' }]
const id = randomUUID()
const blob = { id, sectionId: id, recordId: id }

/** A client for a server that signs anyone in, and gives `replies` in turn, the last one for ever. */
async function clientFor(replies: Reply[], { issuedAt = Date.now() / 1000, ...options } = {}) {
  const seen = { signIns: 0, calls: 0 }
  const server = createServer((request, response) => {
    if (request.url === '/tokens') {
      const token = new UnsecuredJWT({ iat: issuedAt, exp: issuedAt + 3600, jti: `${++seen.signIns}` }).encode()
      return response.end(JSON.stringify({ accountId: id, token }))
    }
    const reply = replies[seen.calls++] ?? replies.at(-1)!
    if (reply === 'drop') return response.destroy()
    response.writeHead(reply[0]).end(typeof reply[1] === 'string' ? reply[1] : JSON.stringify(reply[1]))
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  onTestFinished(() => void server.close())
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`
  const transport = { upload: vi.fn(), download: vi.fn() }
  return { api: createApi({ baseUrl, loginToken: 'a'.repeat(64), transport, ...options }), seen, transport }
}

it.each([0, 9e9])('shares one sign-in, though the server says that the time is %i', async (issuedAt) => {
  const { api, seen } = await clientFor([[200, EMPTY]], { issuedAt })
  await Promise.all([api.listSections(), api.listSections()])
  await api.listSections()
  expect(seen).toEqual({ signIns: 1, calls: 3 })
})

it('signs in again shortly before its token ends', async () => {
  const { api, seen } = await clientFor([[200, EMPTY]])
  await api.listSections()
  vi.setSystemTime(Date.now() + 58 * 60_000)
  onTestFinished(() => void vi.useRealTimers())
  await api.listSections()
  expect(seen).toEqual({ signIns: 2, calls: 2 })
})

it('shares one fresh sign-in after a 401, and gives up at the next', async () => {
  const { api, seen } = await clientFor([EXPIRED])
  const outcomes = await Promise.allSettled([api.listSections(), api.listSections()])
  expect(outcomes).toMatchObject([{ reason: { code: 'unauthorized' } }, { reason: { code: 'unauthorized' } }])
  expect(seen).toEqual({ signIns: 2, calls: 4 })
})

it('tries again after a lost answer or a 5xx, but not after a refusal', async () => {
  const refusal = { code: 'forbidden', message: 'No' }
  const { api, seen } = await clientFor(['drop', [502, 'Bad Gateway'], [200, EMPTY], [403, refusal]])
  expect(await api.listSections()).toEqual(EMPTY)
  await expect(api.listSections()).rejects.toMatchObject(refusal)
  expect(seen.calls).toBe(4)
})

it.each<[string, Reply]>([
  ['a login page', [200, '<html>Welcome to the clinic</html>']],
  ['an empty body', [200, '']],
  ['no content', [204, '']],
  ['a redirect', [302, '']],
  ["another service's JSON", [200, { ok: true }]],
  ["a proxy's 401", [401, 'Sign in']],
  ["a proxy's 403", [403, { message: 'Forbidden' }]],
  ["a proxy's 410", [410, 'Gone']],
  ['one of our codes under another status', [400, { code: 'account_erased', message: '' }]],
  ['no answer', 'drop'],
])('takes %s as unreachable', async (_name, reply) => {
  const { api } = await clientFor([reply])
  const outcomes = await Promise.allSettled([api.register(), api.listSections(), api.deleteProfile(id)])
  for (const outcome of outcomes) expect(outcome).toMatchObject({ reason: { name: 'ApiError', code: 'unreachable' } })
})

it('takes a refusal in our words with an unknown code as a newer format', async () => {
  const { api } = await clientFor([[409, { code: 'section_frozen', message: 'A later rule' }]])
  await expect(api.listSections()).rejects.toMatchObject({ code: 'newer_format' })
})

it('sends through the adapter that it is given, and does not remember a failed sign-in', async () => {
  const adapter = vi.fn().mockRejectedValue(new Error('Offline'))
  const { api, seen } = await clientFor([[200, EMPTY]], { adapter })
  await expect(api.listSections()).rejects.toMatchObject({ code: 'unreachable' })
  await expect(api.listSections()).rejects.toMatchObject({ code: 'unreachable' })
  expect([adapter.mock.calls.length, seen.signIns]).toEqual([2, 0])
})

it('treats the answers to blob transfers in the same way', async () => {
  const { api, seen, transport } = await clientFor([])
  transport.upload
    .mockResolvedValueOnce({ status: 401, body: JSON.stringify(EXPIRED[1]) })
    .mockResolvedValueOnce({ status: 200, body: JSON.stringify(DONE) })
    .mockResolvedValueOnce({ status: 200, body: '<html>' })
    .mockRejectedValue(new Error('Offline'))
  transport.download.mockRejectedValue(new Error('Offline'))
  await api.uploadBlob(blob, () => {})
  expect(seen.signIns).toBe(2)
  for (const transfer of [api.uploadBlob, api.uploadBlob, api.downloadBlob]) {
    await expect(transfer(blob, () => {})).rejects.toMatchObject({ code: 'unreachable' })
  }
})

it.each([
  ['https://server.test:443/accounts', 200, DONE, 'done'],
  ['https://elsewhere.test/accounts', 200, DONE, 'unreachable'],
  ['https://server.test/moved', 200, DONE, 'unreachable'],
  ['https://elsewhere.test/accounts', 410, { code: 'account_erased', message: '' }, 'unreachable'],
])('on a phone, believes only the address that it asked: %s, %i', async (responseURL, status, data, expected) => {
  const adapter = async (config) => ({ status, data, config, headers: {}, request: { responseURL } })
  const { api } = await clientFor([], { baseUrl: 'https://server.test', adapter })
  expect(
    await api.register().then(
      () => 'done',
      ({ code }) => code
    )
  ).toBe(expected)
})
