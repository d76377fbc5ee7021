import { expect, test } from 'vitest'
import { refusalOf } from '../contract/family'
import { backupsOf } from '../support/backup'
import { openConnected, syncFully } from '../sync/household'
import { accessOn, circle, readableWith, serverForFile, stateOf } from './circle'

const server = serverForFile()

async function expectSettled({ vault, network }: Awaited<ReturnType<typeof openConnected>>) {
  network.requests.length = 0
  await vault.sync()
  expect([network.requests, vault.store.getState().syncProblem]).toEqual([['GET /sections'], null])
}

test.each([undefined, 'replyLost', 'dropped'] as const)(
  'someone removed never reads the new password, though the server is restored from before both (fault: %s)',
  async (fault) => {
    const [c, backups] = [await circle(server), backupsOf(server)]
    const [ben, cy] = [await c.join('editor'), await c.join('editor')]
    const { ring } = await accessOn(ben, c.sectionId)
    const backup = await backups.take()
    c.ann.network.fault = (request) => (/^(DELETE|PUT)/.test(request) ? fault : undefined)
    await c.remove(ben)
    await c.setPassword(c.ann, 'new-password')
    await syncFully(c.ann, cy)

    await backups.restore(backup)
    c.ann.network.fault = () => undefined
    await c.ann.relaunch()
    for (const device of [cy, ben, c.ann, cy, ben]) {
      await syncFully(device)
      expect(await readableWith(ring, cy, c.sectionId)).not.toContain('new-password')
    }
    expect(c.accountOn(cy).data.password).toBe('new-password')
    expect(stateOf(ben).relatives).toEqual([])
    await expectSettled(c.ann)
  }
)

test('an emptied server gets back its members, their roles and the open invitations', async () => {
  const backups = backupsOf(server)
  const empty = await backups.take()
  const c = await circle(server)
  const [ben, cy, { link }] = [await c.join('viewer'), await openConnected(server.url), await c.invite()]
  await c.ann.vault.sharing.setRole(c.sectionId, ben.shareId, 'editor')
  await ben.vault.sync()
  await backups.restore(empty)
  await c.setPassword(ben, 'from Ben')
  await syncFully(ben, c.ann, ben, c.ann)
  expect(await refusalOf(cy.vault.sharing.accept(ben.link))).toBe('invitationUsed')
  await cy.vault.sharing.accept(link)
  for (const device of [c.ann, ben, cy]) {
    expect(c.accountOn(device).data.password).toBe('from Ben')
    await expectSettled(device)
  }
})

test('a removal reaches someone whose claim the server has forgotten', async () => {
  const [c, backups] = [await circle(server), backupsOf(server)]
  const [ben, invitation] = [await openConnected(server.url), await c.invite()]
  const backup = await backups.take()
  await ben.vault.sharing.accept(invitation.link)
  await c.ann.vault.sync()
  await backups.restore(backup)
  await c.remove(invitation)
  await ben.vault.sync()
  expect(stateOf(ben).relatives).toEqual([])
  await expectSettled(c.ann)
})

test('a used invitation that someone else claims on a restored server ends at the owner’s next sync', async () => {
  const [c, backups] = [await circle(server), backupsOf(server)]
  const [ben, eve, { link }] = [await openConnected(server.url), await openConnected(server.url), await c.invite()]
  const backup = await backups.take()
  await ben.vault.sharing.accept(link)
  await c.ann.vault.sync()
  await backups.restore(backup)
  await eve.vault.sharing.accept(link)
  const { ring } = await accessOn(eve, c.sectionId)
  await c.setPassword(c.ann, 'new-password')
  await syncFully(c.ann, eve)
  expect([c.participants(), stateOf(eve).relatives]).toEqual([[], []])
  expect(await readableWith(ring, c.ann, c.sectionId)).not.toContain('password')
  await expectSettled(c.ann)
})

test('a claim that the server forgot before the owner heard of it can be made again, and loses no edit', async () => {
  const [c, backups] = [await circle(server), backupsOf(server)]
  const [ben, { link }] = [await openConnected(server.url), await c.invite('editor')]
  const backup = await backups.take()
  await ben.vault.sharing.accept(link)
  await c.setPassword(ben, 'from Ben')
  await ben.vault.sync()
  await backups.restore(backup)
  await ben.vault.sharing.accept(link)
  await c.ann.vault.sync()
  expect(c.accountOn(c.ann).data.password).toBe('from Ben')
})

test('a write is refused if a stranger claimed a used invitation between its sync’s list and itself', async () => {
  const [c, backups] = [await circle(server), backupsOf(server)]
  const [ben, eve, { link }] = [await openConnected(server.url), await openConnected(server.url), await c.invite()]
  const backup = await backups.take()
  await ben.vault.sharing.accept(link)
  await c.setPassword(c.ann, 'new-password')
  let evesKeys
  // The system can suspend the app at this point, for any length of time.
  c.ann.network.fault = async (request) => {
    if (evesKeys || !/^POST .*\/records$/.test(request)) return undefined
    await backups.restore(backup)
    await eve.vault.sharing.accept(link)
    evesKeys = (await accessOn(eve, c.sectionId)).ring
  }
  await syncFully(c.ann, c.ann)
  expect(await readableWith(evesKeys, c.ann, c.sectionId)).not.toContain('new-password')
  expect([c.accountOn(c.ann).pending, stateOf(c.ann).syncProblem]).toEqual([false, null])
})

test('someone who left while their phone was listing its sections stays gone after a restore', async () => {
  const [c, backups] = [await circle(server), backupsOf(server)]
  const ben = await c.join('editor')
  const backup = await backups.take()
  // The first list after he has left stands for one that the server made just before.
  ben.services.connect = (...credentials) => {
    const api = ben.network.connect(...credentials)
    const outdatedLists = []
    return {
      ...api,
      listSections: async () => outdatedLists.pop() ?? api.listSections(),
      async endShare(address) {
        outdatedLists.push(await api.listSections())
        await api.endShare(address)
      },
    }
  }
  await (await ben.relaunch()).sharing.leave(c.sectionId)
  await expectSettled(ben)

  await backups.restore(backup)
  await syncFully(ben, c.ann)
  expect([stateOf(c.ann).sections[c.sectionId]!.participants, stateOf(ben).relatives]).toEqual([[], []])
})
