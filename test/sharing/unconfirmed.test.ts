import { unsentFileOf } from '@tendfold/core/sharing'
import { DAY_MS } from '@tendfold/core/time'
import { expect, onTestFinished, test } from 'vitest'
import { startServer } from '../support/server'
import { syncFully } from '../sync/household'
import { circle, serverForFile, stateOf } from './circle'

const server = serverForFile()

test('a removal that the server never heard of is pending, across a relaunch, until it confirms', async () => {
  const c = await circle(server)
  const [ben, cy] = [await c.join('editor'), await c.join('editor')]
  const { name } = c.participants().find(({ shareId }) => shareId === ben.shareId)
  const removing = () => stateOf(c.ann).sections[c.sectionId].removing
  c.ann.network.fault = (request) => (/^(DELETE|PUT)/.test(request) ? 'dropped' : undefined)
  expect(await c.remove(ben)).toBe('pending')
  await c.ann.relaunch()
  expect(removing()).toEqual([name])

  c.ann.network.fault = () => undefined
  await syncFully(c.ann, ben)
  expect([removing(), stateOf(ben).relatives]).toEqual([undefined, []])
  expect([await c.remove(cy), removing()]).toEqual(['done', undefined])
})

test('while a removal lacks its new key, it is pending and the other editors are told that edits wait', async () => {
  const c = await circle(server)
  const [ben, cy] = [await c.join('editor'), await c.join('editor')]
  const { syncedAt } = stateOf(cy)
  c.ann.network.fault = (request) => (request.startsWith('PUT') ? 'dropped' : undefined)
  expect(await c.remove(ben)).toBe('pending')
  await c.setPassword(cy, 'from Cy')
  await syncFully(cy)
  expect([c.accountOn(cy).pending, stateOf(cy).sections[c.sectionId].stalledSince]).toEqual([true, syncedAt])

  c.ann.network.fault = () => undefined
  await syncFully(c.ann, cy, c.ann)
  expect(stateOf(cy).sections[c.sectionId].stalledSince).toBeUndefined()
  expect(c.accountOn(c.ann).data.password).toBe('from Cy')
})

test('at no point in a removal that goes well does the section stop for the others', async () => {
  const c = await circle(server)
  const [ben, cy] = [await c.join('editor'), await c.join('editor')]
  const seenByCy = new Set()
  c.ann.network.fault = async () => {
    await syncFully(cy)
    seenByCy.add(stateOf(cy).sections[c.sectionId].stalledSince)
  }
  expect([await c.remove(ben), [...seenByCy]]).toEqual(['done', [undefined]])
})

test('someone leaving does not stop the section for the others', async () => {
  const c = await circle(server)
  const [ben, cy] = [await c.join('editor'), await c.join('editor')]
  await ben.vault.sharing.leave(c.sectionId)
  await syncFully(cy)
  expect(stateOf(cy).sections[c.sectionId].stalledSince).toBeUndefined()
})

test('on an emptied server, an editor is told since when the section has not updated, until the owner is back', async () => {
  const c = await circle(server)
  const ben = await c.join('editor')
  await syncFully(ben, c.ann)
  const { syncedAt } = stateOf(ben)
  expect(syncedAt).toBeDefined()
  const emptied = await startServer()
  onTestFinished(() => emptied.stop())
  c.ann.network.url = ben.network.url = emptied.url
  for (let day = 0; day < 2; day++) {
    ben.now += DAY_MS
    await ben.relaunch()
    await syncFully(ben)
    expect(stateOf(ben).sections[c.sectionId].stalledSince).toBe(syncedAt)
  }

  await syncFully(c.ann, ben)
  expect(stateOf(ben).sections[c.sectionId].stalledSince).toBeUndefined()
})

test.each([
  ['never left his phone', false, 'PUT', ['notSent', 'neverSent', 'notSent']],
  ['never left his phone, beside one that did', true, 'PUT', ['notSent', 'neverSent', 'notSent']],
  ['is on the server, and not yet downloaded', false, 'GET', [undefined, undefined, undefined]],
])('what the others are told of a removed editor’s file that %s', async (_, hasOther, failing, fates) => {
  const c = await circle(server)
  const [ben, cy] = [await c.join('editor'), await c.join('viewer')]
  if (hasOther) await c.attach(c.ann)
  await syncFully(c.ann)
  for (const { network } of [c.ann, ben, cy])
    network.fault = (request) => (request.startsWith(`${failing} /attachments`) ? 'dropped' : undefined)
  await c.attach(ben)
  const [file] = c.attachmentsOn(ben)
  const fateOn = (device) => unsentFileOf(stateOf(device), file, device.vault.accountId)?.fate
  await syncFully(ben, c.ann)
  const whileMember = fateOn(c.ann)
  await c.remove(ben)
  await syncFully(c.ann, cy)
  expect([whileMember, fateOn(c.ann), fateOn(cy)]).toEqual(fates)
})
