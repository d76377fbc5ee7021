import { expect, onTestFinished, test, vi } from 'vitest'
import { circle, serverForFile, stateOf } from '../sharing/circle'
import type { openConnected } from './household'

const server = serverForFile()
const PATIENTLY = { timeout: 20_000 }

/** Opens the app and lets it come to rest. Its poll fires only when the test calls the function that this gives. */
async function open({ vault, network }: Awaited<ReturnType<typeof openConnected>>) {
  const timer = vi.spyOn(globalThis, 'setInterval').mockReturnValueOnce(0 as never)
  vault.resume()
  const [poll] = timer.mock.calls[0]!
  timer.mockRestore()
  onTestFinished(vault.pause)
  await expect
    .poll(() => network.requests.filter((sent) => sent === 'POST /changes').length, PATIENTLY)
    .toBeGreaterThan(1)
  await vi.waitFor(async () => {
    network.requests.length = 0
    await poll()
    await vault.filesSettled()
    expect(network.requests).toEqual([])
  }, PATIENTLY)
  return poll
}

async function bothOpen() {
  const c = await circle(server)
  const ben = await c.join('editor')
  await open(c.ann)
  const poll = await open(ben)
  const benSees = (password: string) => expect.poll(() => c.accountOn(ben).data.password, PATIENTLY).toBe(password)
  return { c, ben, poll, benSees }
}

test('an edit reaches another open phone in the answer to its held request', async () => {
  const { c, ben, benSees } = await bothOpen()
  let tries = 0
  // An edit that gets to the server ahead of the request is fetched by a sync instead.
  await vi.waitFor(async () => {
    ben.network.requests.length = 0
    await c.setPassword(c.ann, `new ${++tries}`)
    await benSees(`new ${tries}`)
    expect(ben.network.requests.filter((sent) => sent.startsWith('GET'))).toEqual([])
  }, PATIENTLY)
})

test('a run of edits, a change of role and a removal all arrive unasked', async () => {
  const { c, ben, benSees } = await bothOpen()
  for (let count = 1; count <= 10; count++) await c.setPassword(c.ann, `new ${count}`)
  await benSees('new 10')
  await c.ann.vault.sharing.setRole(c.sectionId, ben.shareId, 'viewer')
  await expect.poll(() => stateOf(ben).sections[c.sectionId]!.role, PATIENTLY).toBe('viewer')
  await c.remove(ben)
  await expect.poll(() => stateOf(ben).relatives, PATIENTLY).toEqual([])
})

test('an idle app lists its sections only once an hour, and counts as up to date meanwhile', async () => {
  const { ben, poll } = await bothOpen()
  ben.now += 59 * 60_000
  await poll()
  expect(ben.network.requests).not.toContain('GET /sections')
  expect(stateOf(ben).syncedAt).toBe(ben.now)
  ben.now += 60_000
  await poll()
  expect(ben.network.requests).toContain('GET /sections')
})

test('behind a proxy that cuts the held request, the poll brings every change', async () => {
  const { c, ben, poll, benSees } = await bothOpen()
  ben.network.fault = (request) => (request === 'POST /changes' ? 'dropped' : undefined)
  await c.setPassword(c.ann, 'first')
  await benSees('first')
  await expect.poll(() => ben.network.requests, PATIENTLY).toContain('POST /changes')
  await c.setPassword(c.ann, 'second')
  await c.ann.vault.sync()
  await poll()
  expect([c.accountOn(ben).data.password, stateOf(ben).syncProblem]).toEqual(['second', null])
})

test('an app in the background asks for nothing, and catches up on its return', async () => {
  const { c, ben, benSees } = await bothOpen()
  await ben.vault.pause()
  ben.network.requests.length = 0
  await c.setPassword(c.ann, 'new')
  await c.ann.vault.sync()
  expect([c.accountOn(ben).data.password, ben.network.requests]).toEqual(['old-password', []])
  await open(ben)
  await benSees('new')
})
