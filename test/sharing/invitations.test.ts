import { createPool } from '@tendfold/backend/db'
import { sweep } from '@tendfold/backend/jobs/sweep'
import { openFolderStore } from '@tendfold/backend/services/storage/folder'
import { formatInvitationLink, parseInvitationLink } from '@tendfold/core/sharing'
import { expect, test } from 'vitest'
import { refusalOf } from '../contract/family'
import { backupsOf } from '../support/backup'
import { openConnected, photo, syncFully } from '../sync/household'
import { accessOn, circle, serverForFile, stateOf } from './circle'
import { shareSection } from './share'

const server = serverForFile()

async function expire({ shareId }: { shareId: string }) {
  const pool = createPool(server.databaseUrl)
  await pool.query('UPDATE shares SET expires_at = $2 WHERE id = $1', [shareId, Date.now()])
  await sweep({ pool, store: await openFolderStore(server.blobDir) }).finally(() => pool.end())
}

test('an invitation is previewed without being used, and accepting it brings the section', async () => {
  const c = await circle(server)
  const ben = await openConnected(server.url)
  const { shareId, link } = await c.invite('editor')
  const message = `Ann invited you: ${link}. Tap it, or copy this message.`
  expect(await ben.vault.sharing.preview(message)).toEqual({
    relativeName: 'Ruth',
    sections: [{ kind: 'financial', role: 'editor' }],
    alreadyHeld: 0,
    from: 'Ann',
  })
  await syncFully(c.ann, ben)
  expect(c.participants()).toMatchObject([{ shareId, name: 'Ben', role: 'editor', status: 'invited' }])
  expect(stateOf(ben).relatives).toEqual([])

  expect(await ben.vault.sharing.accept(message)).toEqual({ profileId: c.profileId, sectionIds: [c.sectionId] })
  await c.setPassword(ben, 'from Ben')
  await syncFully(ben, c.ann)
  expect(c.accountOn(c.ann).data.password).toBe('from Ben')
  expect(c.participants()).toMatchObject([{ name: 'Ben', status: 'accepted' }])
})

test("two sections come under one relative, and reach the recipient's next phone with their files", async () => {
  const c = await circle(server)
  await c.attach(c.ann)
  const ben = await c.join('viewer')
  await shareSection(c.ann, ben, c.sections.medical!.id, 'editor')
  const nextPhone = await openConnected(server.url, ben)
  await syncFully(c.ann, nextPhone)
  const sections = { financial: { role: 'viewer' }, medical: { role: 'editor' } }
  expect(stateOf(nextPhone).relatives).toMatchObject([
    { owned: false, birthDate: '1938-03-01', notes: undefined, sections },
  ])
  expect(await nextPhone.vault.readFile(c.attachmentsOn(nextPhone)[0]!, 'file')).toEqual(photo().bytes)
})

test.each(['preview', 'accept'] as const)('%s names what is wrong with an invitation', async (action) => {
  const c = await circle(server)
  const [ben, cy] = [await c.join('viewer'), await openConnected(server.url)]
  const [open, withdrawn, expired] = [await c.invite(), await c.invite(), await c.invite()]
  await c.remove(withdrawn)
  await expire(expired)
  const outcome = (text: string, { vault } = cy) => refusalOf(vault.sharing[action](text))

  const elsewhere = formatInvitationLink({ ...parseInvitationLink(open.link), serverName: 'other.invalid' })
  expect(await outcome(elsewhere)).toBe('invitationOtherServer')
  expect(await outcome(open.link.slice(0, -1))).toBe('invitationDamaged')
  expect(cy.network.requests).toEqual([])
  expect(await outcome(ben.link)).toBe('invitationUsed')
  expect(await outcome(withdrawn.link)).toBe('invitationWithdrawn')
  expect(await outcome(expired.link)).toBe('invitationExpired')
  expect(await outcome(open.link, c.ann)).toBe('invitationOwn')
  expect(await outcome(open.link, ben)).toBe('invitationAlreadyHeld')
  cy.network.fault = () => 'loginPage'
  expect(await outcome(open.link)).toBe('offline')
  cy.network.fault = () => undefined
  expect(await outcome(open.link)).toBe('accepted')
})

test('a claim whose reply was lost can be repeated, after a relaunch too', async () => {
  const c = await circle(server)
  const [ben, { link }] = [await openConnected(server.url), await c.invite()]
  ben.network.fault = (request) => (request.endsWith('/claim') ? 'replyLost' : undefined)
  expect(await refusalOf(ben.vault.sharing.accept(link))).toBe('offline')
  ben.network.fault = () => undefined
  await ben.relaunch()
  expect(await ben.vault.sharing.preview(link)).toMatchObject({ relativeName: 'Ruth', from: 'Ann' })
  await ben.vault.sharing.accept(link)
  expect(c.accountOn(ben).data.password).toBe('old-password')
})

test('an invitation whose link never reached its owner is withdrawn', async () => {
  const c = await circle(server)
  c.ann.network.fault = (request) => (request.endsWith('/shares') ? 'replyLost' : undefined)
  expect(await refusalOf(c.invite())).toBe('offline')
  const tablet = await openConnected(server.url, c.ann)
  await syncFully(c.ann, tablet)
  expect([c.participants(), c.participants(tablet)]).toEqual([[], []])
})

test('without the server, nothing about sharing changes', async () => {
  const c = await circle(server)
  const ben = await c.join('viewer')
  const before = c.participants()
  c.ann.network.fault = ben.network.fault = () => 'loginPage'
  const calls = [
    c.invite(),
    c.remove(ben),
    c.ann.vault.sharing.setRole(c.sectionId, ben.shareId, 'editor'),
    ben.vault.sharing.leave(c.sectionId),
  ]
  expect(await Promise.all(calls.map(refusalOf))).toEqual(Array(4).fill('offline'))
  c.ann.network.fault = ben.network.fault = () => undefined
  await syncFully(ben, c.ann)
  expect(c.participants()).toEqual(before)
})

test("a claimed, withdrawn or expired invitation's box is gone from server and owner, after a restore too", async () => {
  const c = await circle(server)
  const backups = backupsOf(server)
  const [claimed, withdrawn, expired, open] = [await c.invite(), await c.invite(), await c.invite(), await c.invite()]
  const whileOpen = await backups.take()
  await (await openConnected(server.url)).vault.sharing.accept(claimed.link)
  await c.remove(withdrawn)
  await expire(expired)

  async function boxesAfterSync() {
    await c.ann.vault.sync()
    const onServer = (await backups.take()).shares.filter((row) => row.section_id === c.sectionId && row.invite_box)
    const onPhone = (await accessOn(c.ann, c.sectionId)).shares.filter(({ inviteBox }) => inviteBox)
    return [...onServer, ...onPhone].map(({ id }) => id)
  }
  expect(await boxesAfterSync()).toEqual([open.shareId, open.shareId])
  await backups.restore(whileOpen)
  expect(await boxesAfterSync()).toEqual([open.shareId, open.shareId])
})
