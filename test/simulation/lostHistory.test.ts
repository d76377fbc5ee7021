import { rename, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { dropSection } from '@tendfold/core/cache'
import { conflictCopiesOf, itemsOfType } from '@tendfold/core/items'
import { expect, test } from 'vitest'
import { circle, serverForFile, stateOf } from '../sharing/circle'
import { backupsOf } from '../support/backup'
import { household, openConnected, photo, syncFully } from '../sync/household'
import { DAY } from './world'

const server = serverForFile()

/** Ben's edit reaches Cy, a viewer, and the server loses it before Ann has it. */
async function lostEdit() {
  const [c, backups] = [await circle(server), backupsOf(server)]
  const [ben, cy] = [await c.join('editor'), await c.join('viewer')]
  const backup = await backups.take()
  await c.setPassword(ben, 'from Ben')
  await syncFully(ben, cy)
  await backups.restore(backup)
  return { c, ben, cy }
}

test('an edit that lost a conflict survives a restore that comes before its author reads the copy', async () => {
  const [h, backups] = [await household(server.url), backupsOf(server)]
  await h.edit(h.phone, { name: 'Older' })
  h.tablet.now += 1000
  await h.edit(h.tablet, { name: 'Newer' })
  await h.tablet.vault.sync()
  const backup = await backups.take()
  h.phone.network.requests.length = 0
  h.phone.network.fault = (request) =>
    request.startsWith('GET') && h.phone.network.requests.some((sent) => /^POST/.test(sent)) ? 'loginPage' : undefined
  await h.phone.vault.sync()

  await backups.restore(backup)
  h.phone.network.fault = () => undefined
  await syncFully(h.phone, h.tablet)
  expect(h.copiesOn(h.tablet)).toMatchObject([{ data: { name: 'Older' } }])
})

test('a dismissed conflict copy stays dismissed when a device that still has it replays first', async () => {
  const [h, backups] = [await household(server.url), backupsOf(server)]
  const backup = await backups.take()
  await h.edit(h.phone, { name: 'One' })
  await h.edit(h.tablet, { name: 'Two' })
  await syncFully(h.phone, h.tablet, h.phone)
  await h.phone.vault.save(h.sectionId, [{ op: 'dismiss', conflictCopy: h.copiesOn(h.phone)[0]! }])
  await h.phone.vault.sync()
  await backups.restore(backup)
  await syncFully(h.tablet, h.phone, h.tablet)
  expect([h.copiesOn(h.phone), h.copiesOn(h.tablet)]).toEqual([[], []])
})

test('a lost edit that only viewers hold stays for a week, and then moves into a notice', async () => {
  const { c, ben, cy } = await lostEdit()
  await c.ann.vault.sharing.setRole(c.sectionId, ben.shareId, 'viewer')
  for (const viewer of [ben, cy]) {
    await viewer.vault.sync()
    expect([c.accountOn(viewer).data.password, stateOf(viewer).notices]).toEqual(['from Ben', []])
    viewer.now += 7 * DAY
    await viewer.vault.sync()
    expect(c.accountOn(viewer).data.password).toBe('old-password')
    expect(stateOf(viewer).notices).toMatchObject([{ reason: 'lost', item: { data: { password: 'from Ben' } } }])
  }
})

test.each([
  ['is told of', 'viewer', 1, 0],
  ['gets a conflict copy of', 'editor', 0, 1],
] as const)('a viewer %s a lost edit that a later one replaces (its author: %s)', async (_, role, notices, copies) => {
  const { c, ben, cy } = await lostEdit()
  c.ann.now += 1000
  await c.setPassword(c.ann, 'from Ann')
  await c.ann.vault.sharing.setRole(c.sectionId, ben.shareId, role)
  await syncFully(ben, cy)
  expect(c.accountOn(cy).data.password).toBe('from Ann')
  expect(stateOf(cy).notices).toHaveLength(notices)
  expect(conflictCopiesOf(stateOf(cy).contents[c.sectionId]!, c.accountOn(cy))).toHaveLength(copies)
})

test('a refused edit does not fall back on a version that the server has lost', async () => {
  const [c, backups] = [await circle(server), backupsOf(server)]
  const ben = await c.join('editor')
  const [backup, id] = [await backups.take(), ben.vault.newId()]
  const data = { institution: 'Credit Union', accountNumber: '1' }
  await ben.vault.save(c.sectionId, [{ op: 'put', id, type: 'account', data }])
  await ben.vault.sync()
  await ben.vault.save(c.sectionId, [{ op: 'put', id, type: 'account', data: { ...data, notes: 'Savings' } }])
  await backups.restore(backup)
  await c.ann.vault.sharing.setRole(c.sectionId, ben.shareId, 'viewer')
  await ben.vault.sync()
  expect(itemsOfType(stateOf(ben).contents[c.sectionId]!, 'account')).toEqual([c.accountOn(c.ann)])
  expect(stateOf(ben).notices).toMatchObject([{ reason: 'viewOnly', item: { data: { ...data, notes: 'Savings' } } }])
})

test('a file is sent again when the server loses its folder but not its database', async () => {
  const h = await household(server.url)
  await h.attach(h.phone, photo())
  await syncFully(h.phone, h.phone)
  await rm(join(server.blobDir, h.sectionId), { recursive: true })
  h.phone.now += 15 * 60_000
  await syncFully(h.phone, h.tablet)
  const [attachment] = itemsOfType(h.contentOn(h.tablet), 'attachment')
  expect(await h.tablet.vault.readFile(attachment!, 'file')).toEqual(photo().bytes)
})

test('a file that turns up on the server again is not sent over and over', async () => {
  const h = await household(server.url)
  await h.attach(h.phone, photo())
  await syncFully(h.phone)
  const folder = join(server.blobDir, h.sectionId)
  await rename(folder, `${folder}.away`)
  h.phone.network.fault = (request) => (request.startsWith('PUT') ? 'dropped' : undefined)
  await syncFully(h.phone)
  await rename(`${folder}.away`, folder)
  h.phone.network.fault = () => undefined
  await syncFully(h.phone)
  h.phone.network.requests.length = 0
  await syncFully(h.phone)
  expect(h.phone.network.requests).toEqual(['GET /sections'])
})

test.each(['keeps', 'deletes'])(
  'a device that has part of a profile %s it whole on an emptied server',
  async (does) => {
    const backups = backupsOf(server)
    const [empty, h] = [await backups.take(), await household(server.url)]
    await h.tablet.services.database.transact(dropSection(h.sectionId))
    await h.tablet.relaunch()
    await backups.restore(empty)
    if (does === 'deletes') await h.tablet.vault.deleteProfile(h.profileId)
    const next = await openConnected(server.url, h.phone)
    await syncFully(h.tablet, h.phone, next)
    for (const device of [h.phone, next])
      expect(Object.keys(stateOf(device).sections)).toHaveLength(does === 'keeps' ? 6 : 0)
  }
)
