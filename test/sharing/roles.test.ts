import { expect, test } from 'vitest'
import { refusalOf } from '../contract/family'
import { photo, syncFully } from '../sync/household'
import { circle, serverForFile, stateOf } from './circle'

const server = serverForFile()

test('a viewer changes nothing until they are made an editor, who still cannot delete or share', async () => {
  const c = await circle(server)
  const ben = await c.join('viewer')
  expect(await refusalOf(c.setPassword(ben, 'from Ben'))).toBe('viewOnly')
  expect(await refusalOf(ben.vault.sharing.setRole(c.sectionId, ben.shareId, 'editor'))).toBe('viewOnly')
  await c.ann.vault.sharing.setRole(c.sectionId, ben.shareId, 'editor')
  expect(c.participants()).toMatchObject([{ name: 'Ben', role: 'editor', status: 'accepted' }])
  await ben.vault.sync()
  await c.setPassword(ben, 'from Ben')
  const calls = [
    ben.vault.save(c.sectionId, [{ op: 'delete', item: c.accountOn(ben) }]),
    ben.vault.deleteProfile(c.profileId),
    ben.vault.sharing.invite('Cy', [{ sectionId: c.sectionId, role: 'viewer' }]),
    ben.vault.sharing.remove(c.sectionId, [ben.shareId]),
  ]
  expect(await Promise.all(calls.map(refusalOf))).toEqual(Array(4).fill('viewOnly'))
})

test.each(['before', 'during'])('an editor demoted %s a sync gets back what they typed and attached', async (when) => {
  const c = await circle(server)
  const ben = await c.join('editor')
  const demote = async () => void (await c.ann.vault.sharing.setRole(c.sectionId, ben.shareId, 'viewer'))
  await c.setPassword(ben, 'from Ben')
  await c.attach(ben)
  const attachment = c.attachmentsOn(ben)[0]!
  if (when === 'before') await demote()
  else ben.network.fault = (request) => (/^POST .*records$/.test(request) ? demote() : undefined)
  await syncFully(ben, c.ann)

  for (const device of [ben, c.ann]) {
    expect(c.accountOn(device)).toMatchObject({ pending: false, data: { password: 'old-password' } })
    expect([c.attachmentsOn(device), stateOf(device).syncProblem]).toEqual([[], null])
  }
  await ben.relaunch()
  await syncFully(ben)
  const { notices } = stateOf(ben)
  expect(notices).toMatchObject(Array(2).fill({ type: 'refused', reason: 'viewOnly' }))
  expect(JSON.stringify(notices)).toContain('from Ben')
  expect(await ben.vault.readFile(attachment, 'file')).toEqual(photo().bytes)
  for (const { id } of notices) await ben.vault.dismissNotice(id)
  await syncFully(ben)
  expect(await ben.services.files.list()).toEqual([])
})

test('a file caught halfway by a demotion is reported once, and goes when its author can edit again', async () => {
  const c = await circle(server)
  const ben = await c.join('editor')
  await c.attach(ben)
  ben.network.fault = (request) => (request.startsWith('PUT /attachments') ? 'dropped' : undefined)
  await syncFully(ben)
  await c.ann.vault.sharing.setRole(c.sectionId, ben.shareId, 'viewer')
  ben.network.fault = () => undefined
  await syncFully(ben, ben)
  expect(stateOf(ben).notices).toMatchObject([{ type: 'refused', item: { data: { fileName: 'label.jpg' } } }])

  await c.ann.vault.sharing.setRole(c.sectionId, ben.shareId, 'editor')
  await syncFully(ben, c.ann)
  expect(await c.ann.vault.readFile(c.attachmentsOn(c.ann)[0]!, 'file')).toEqual(photo().bytes)
})
