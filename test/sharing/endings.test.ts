import { MAX_SHARES, sealedSchema } from '@tendfold/api'
import { excludedShares, excludeShares, newRing, sealRing } from '@tendfold/core/crypto'
import { expect, test } from 'vitest'
import { newId, refusalOf } from '../contract/family'
import { openDevice, type Device } from '../support/device'
import { openConnected, photo, syncFully } from '../sync/household'
import { accessOn, apiOf, circle, identityOn, readableWith, serverForFile, stateOf } from './circle'
import { shareSection } from './share'

const server = serverForFile()

async function leftOn(device: Device) {
  const { database, files } = device.services
  const rows = await database.query('SELECT id FROM zones UNION SELECT id FROM records UNION SELECT id FROM blobs')
  return [...rows, ...(await files.list()), ...stateOf(device).relatives, ...Object.keys(stateOf(device).contents)]
}

test('a removal takes the records, keys and files, and counts what was unsent', async () => {
  const c = await circle(server)
  const ben = await c.join('editor')
  ben.network.fault = (request) => (request.startsWith('PUT /attachments') ? 'dropped' : undefined)
  await c.attach(ben)
  await syncFully(ben)
  await c.setPassword(ben, 'never sent')
  await c.remove(ben)
  expect(c.participants()).toEqual([])
  await syncFully(ben)
  expect(await leftOn(ben)).toEqual([])
  expect(stateOf(ben).notices).toMatchObject([{ type: 'sectionEnded', reason: 'removed', unsentChanges: 2 }])
})

test('a file that arrives after the removal does not stay', async () => {
  const c = await circle(server)
  const ben = await c.join('viewer')
  await c.attach(c.ann)
  await syncFully(c.ann)
  const { files } = ben.services
  const { download } = files
  let removal: Promise<void> | undefined
  files.download = (id, request) =>
    download(id, request).finally(() => (removal ??= c.remove(ben).then(ben.vault.sync).then(ben.vault.sync)))
  await syncFully(ben, ben)
  expect(await leftOn(ben)).toEqual([])
})

test.each([true, false])('a second invitation after a removal works (synced between: %s)', async (syncedBetween) => {
  const c = await circle(server)
  const ben = await c.join('viewer')
  await c.remove(ben)
  await c.setPassword(c.ann, 'new-password')
  if (syncedBetween) await ben.vault.sync()
  expect(await refusalOf(ben.vault.sharing.accept(ben.link))).toBe('invitationWithdrawn')
  await shareSection(c.ann, ben, c.sectionId, 'editor')
  expect(c.accountOn(ben).data.password).toBe('new-password')
  await c.setPassword(ben, 'from Ben')
  await syncFully(ben, c.ann)
  expect([c.accountOn(c.ann).data.password, stateOf(ben).notices]).toEqual(['from Ben', []])
})

test('leaving waits for unsent changes, and gives no notice on any of the person’s devices', async () => {
  const c = await circle(server)
  const ben = await c.join('editor')
  const tablet = await openConnected(server.url, ben)
  await tablet.vault.sync()
  await c.setPassword(ben, 'from Ben')
  await c.attach(ben)
  ben.network.fault = (request) => (request.startsWith('PUT /attachments') ? 'dropped' : undefined)
  expect(await refusalOf(ben.vault.sharing.leave(c.sectionId))).toBe('unsentChanges')
  ben.network.fault = () => undefined
  await ben.vault.sharing.leave(c.sectionId)

  await syncFully(tablet, c.ann)
  for (const device of [ben, tablet]) expect([await leftOn(device), stateOf(device).notices]).toEqual([[], []])
  expect([c.accountOn(c.ann).data.password, c.participants()]).toEqual(['from Ben', []])
  expect(await c.ann.vault.readFile(c.attachmentsOn(c.ann)[0]!, 'file')).toEqual(photo().bytes)
})

test('two of the owner’s devices remove two people at once, and settle on a key that neither has', async () => {
  const c = await circle(server)
  const [ben, cy, di] = [await c.join('viewer'), await c.join('viewer'), await c.join('viewer')]
  const tablet = await openConnected(server.url, c.ann)
  await tablet.vault.sync()
  const { ring } = await accessOn(ben, c.sectionId)
  await Promise.all([c.remove(ben), tablet.vault.sharing.remove(c.sectionId, [cy.shareId])])
  await c.setPassword(tablet, 'new-password')
  await syncFully(tablet, c.ann, di)
  for (const device of [c.ann, tablet]) {
    expect(c.participants(device)).toMatchObject([{ shareId: di.shareId }])
    expect((await accessOn(device, c.sectionId)).ring[0].excludes.sort()).toEqual([ben.shareId, cy.shareId].sort())
  }
  expect(c.accountOn(di).data.password).toBe('new-password')
  expect(await readableWith(ring, c.ann, c.sectionId)).not.toContain('password')
})

test('the ring still fits its box after every possible invitation has ended in turn', async () => {
  const device = await openDevice()
  let ring = newRing(device.services.cipher)
  for (let count = 0; count < MAX_SHARES; count++) ring = excludeShares(device.services.cipher, ring, [newId()])
  expect([ring.length, excludedShares(ring).size]).toEqual([MAX_SHARES + 1, MAX_SHARES])
  expect(sealedSchema.safeParse(await sealRing(identityOn(device).wrapper, newId(), ring)).success).toBe(true)
})

test('after the account is erased, its tablet clears itself and uploads nothing, and recipients lose the section', async () => {
  const c = await circle(server)
  const [ben, tablet] = [await c.join('viewer'), await openConnected(server.url, c.ann)]
  await tablet.vault.sync()
  await c.attach(tablet)
  await apiOf(c.ann).eraseAccount()
  tablet.network.requests.length = 0
  await syncFully(tablet, tablet, ben)
  expect(tablet.network.requests).toEqual(['GET /sections'])
  expect([await leftOn(tablet), await leftOn(ben)]).toEqual([[], []])
  expect([...tablet.secureStore]).toEqual([['tendfold.forgotten-account', tablet.vault.accountId]])
  expect(stateOf(ben).notices).toMatchObject([{ type: 'sectionEnded', reason: 'deleted' }])
})
