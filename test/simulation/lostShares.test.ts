import type { Api } from '@tendfold/api'
import { expect, test } from 'vitest'
import { apiOf, circle, serverForFile, stateOf } from '../sharing/circle'
import { backupsOf } from '../support/backup'
import { openConnected, syncFully } from '../sync/household'

const server = serverForFile()

/** Ben accepts, and Ann has not heard. `forget` restores the server to before the invitation or before the claim. */
async function unheardClaim(before: 'invitation' | 'claim') {
  const [c, backups, ben] = [await circle(server), backupsOf(server), await openConnected(server.url)]
  const tablet = await openConnected(server.url, c.ann)
  await syncFully(c.ann, tablet)
  const [early, invitation, late] = [await backups.take(), await c.invite('editor'), await backups.take()]
  await ben.vault.sharing.accept(invitation.link)
  return { c, ben, tablet, invitation, forget: () => backups.restore(before === 'claim' ? late : early) }
}

test.each(['invitation', 'claim'] as const)(
  'a phone repeats its claim to a server from before the %s',
  async (when) => {
    const { c, ben, forget } = await unheardClaim(when)
    await forget()
    await c.setPassword(ben, 'from Ben')
    await ben.relaunch()
    await syncFully(ben, c.ann, ben, c.ann)
    expect(c.participants()).toMatchObject([{ status: 'accepted' }])
    expect(c.accountOn(c.ann).data.password).toBe('from Ben')
  }
)

test('a removal reaches someone whom neither the server nor the owner knows', async () => {
  const { c, ben, invitation, forget } = await unheardClaim('claim')
  await forget()
  await c.remove(invitation)
  await ben.vault.sync()
  expect(stateOf(ben)).toMatchObject({ relatives: [], notices: [{ reason: 'removed' }] })
  ben.network.requests.length = 0
  await ben.vault.sync()
  expect(ben.network.requests).toEqual(['GET /sections'])
})

test('a deleted profile leaves the phone of someone whose share the server never gets back', async () => {
  const { c, ben, tablet, forget } = await unheardClaim('invitation')
  await forget()
  await tablet.vault.deleteProfile(c.profileId)
  await syncFully(tablet, ben)
  expect(stateOf(ben)).toMatchObject({ relatives: [], notices: [{ reason: 'deleted' }] })
})

test('a forgotten claim that someone else takes leaves no stale copy behind', async () => {
  const { ben, invitation, forget } = await unheardClaim('claim')
  await forget()
  await (await openConnected(server.url)).vault.sharing.accept(invitation.link)
  await ben.vault.sync()
  expect(stateOf(ben)).toMatchObject({ relatives: [], notices: [{ reason: 'removed' }] })
})

test('the invitation of someone who left does not open again after a restore', async () => {
  const { c, ben, forget } = await unheardClaim('claim')
  await ben.vault.sharing.leave(c.sectionId)
  await forget()
  await syncFully(ben, c.ann)
  expect(c.participants()).toEqual([])
})

test.each(['left', 'was removed'])('a restore does not bring a section back to someone who %s', async (how) => {
  const [c, backups] = [await circle(server), backupsOf(server)]
  const [ben, backup] = [await c.join('viewer'), await backups.take()]
  await (how === 'left' ? ben.vault.sharing.leave(c.sectionId) : c.remove(ben).then(ben.vault.sync))
  await backups.restore(backup)
  await syncFully(ben, c.ann)
  expect([stateOf(ben).relatives, c.participants()]).toEqual([[], []])
})

test('when two of the owner’s devices change one role across a restore, the later change stands', async () => {
  const [c, backups] = [await circle(server), backupsOf(server)]
  const [ben, tablet, backup] = [await c.join('editor'), await openConnected(server.url, c.ann), await backups.take()]
  for (const role of ['viewer', 'editor'] as const) await c.ann.vault.sharing.setRole(c.sectionId, ben.shareId, role)
  await backups.restore(backup)
  await tablet.vault.sharing.setRole(c.sectionId, ben.shareId, 'viewer')
  await syncFully(c.ann, ben)
  expect(stateOf(ben).sections[c.sectionId]!.role).toBe('viewer')
})

test('a change of role that arrives late does not undo a later one', async () => {
  const c = await circle(server)
  const [ben, api, sent] = [await c.join('viewer'), apiOf(c.ann), [] as Parameters<Api['setShareRole']>[]]
  const setShareRole: Api['setShareRole'] = (...request) => {
    sent.push(request)
    return api.setShareRole(...request)
  }
  c.ann.services.connect = () => ({ ...api, setShareRole })
  await c.ann.relaunch()
  for (const role of ['editor', 'viewer'] as const) await c.ann.vault.sharing.setRole(c.sectionId, ben.shareId, role)
  await expect(api.setShareRole(...sent[0]!)).rejects.toMatchObject({ code: 'stale_access' })
  await ben.vault.sync()
  expect(stateOf(ben).sections[c.sectionId]!.role).toBe('viewer')
})
