import { expect, onTestFinished, test, vi } from 'vitest'
import { backupsOf } from '../support/backup'
import { openConnected, syncFully } from '../sync/household'
import { accessOn, circle, readableWith, serverForFile, stateOf } from './circle'

type Connected = Awaited<ReturnType<typeof openConnected>>

const server = serverForFile()
const isListOrWrite = (request: string) => request === 'GET /sections' || /^POST .*\/records$/.test(request)

/** Opens the app, behind a proxy that lets no live update through, so that the phone's view can go stale. */
async function openApp({ vault, network }: Connected) {
  // The device's clock stands still, so the one that it is compared with must too. No poll may list in between.
  vi.useFakeTimers({ toFake: ['performance', 'setInterval', 'clearInterval'] })
  network.fault = (request) => (request === 'POST /changes' ? 'dropped' : undefined)
  vault.resume()
  onTestFinished(async () => {
    await vault.pause()
    vi.useRealTimers()
  })
  await vault.sync()
  await vault.filesSettled()
  network.requests.length = 0
}

const firstStepOf = ({ network }: Connected) => network.requests.find(isListOrWrite)?.split(' ')[0]

test.each(['owner', 'editor'])('a save in the %s’s open app leaves before any list is asked for', async (role) => {
  const c = await circle(server)
  const ben = await c.join('editor')
  const [writer, reader] = role === 'owner' ? [c.ann, ben] : [ben, c.ann]
  await openApp(writer)
  await c.setPassword(writer, 'new-password')
  await syncFully(writer, reader)
  expect([firstStepOf(writer), c.accountOn(reader).data.password]).toEqual(['POST', 'new-password'])
  expect(writer.network.requests.filter((request) => request.endsWith('/records'))).toHaveLength(1)
})

test('such a save is refused if a stranger has claimed a used invitation on a restored server', async () => {
  const [c, backups] = [await circle(server), backupsOf(server)]
  const [ben, eve, { link }] = [await openConnected(server.url), await openConnected(server.url), await c.invite()]
  const backup = await backups.take()
  await ben.vault.sharing.accept(link)
  await openApp(c.ann)
  await backups.restore(backup)
  await eve.vault.sharing.accept(link)
  const { ring } = await accessOn(eve, c.sectionId)
  await c.setPassword(c.ann, 'new-password')
  await syncFully(c.ann, eve)
  expect(firstStepOf(c.ann)).toBe('POST')
  expect([c.participants(), stateOf(eve).relatives]).toEqual([[], []])
  expect(await readableWith(ring, c.ann, c.sectionId)).not.toContain('password')
  expect([c.accountOn(c.ann).pending, stateOf(c.ann).syncProblem]).toEqual([false, null])
})

test('such a save comes back as a notice if its author has just become a viewer', async () => {
  const c = await circle(server)
  const ben = await c.join('editor')
  await openApp(ben)
  await c.ann.vault.sharing.setRole(c.sectionId, ben.shareId, 'viewer')
  await c.setPassword(ben, 'from Ben')
  await syncFully(ben, c.ann)
  expect(firstStepOf(ben)).toBe('POST')
  expect([c.ann, ben].map((device) => c.accountOn(device).data.password)).toEqual(['old-password', 'old-password'])
  expect(stateOf(ben).notices).toContainEqual(expect.objectContaining({ type: 'refused', reason: 'viewOnly' }))
})

test('a phone whose clock was changed asks for the server’s time before it sends a save', async () => {
  const c = await circle(server)
  await openApp(c.ann)
  c.ann.now -= 3_600_000
  await c.setPassword(c.ann, 'new-password')
  await syncFully(c.ann)
  expect([firstStepOf(c.ann), c.accountOn(c.ann).pending]).toEqual(['GET', false])
})
