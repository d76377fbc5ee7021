import { SECTION_KINDS } from '@tendfold/core/items'
import { recipientsOf } from '@tendfold/core/vault'
import { expect, test } from 'vitest'
import { refusalOf } from '../contract/family'
import { openConnected, syncFully } from '../sync/household'
import { accessOn, circle, readableWith, serverForFile, stateOf } from './circle'

const server = serverForFile()
const THREE = { medical: 'viewer', financial: 'viewer', calendar: 'editor' }

const rolesOn = (device) => Object.fromEntries(Object.values(stateOf(device).sections).map((s) => [s.kind, s.role]))

/** Makes every request fail from the one after `allowed` requests that end in `ending`. */
function cutAfter({ network }, ending: string, allowed: number, fault) {
  let seen = 0
  network.fault = (request) => {
    if (seen > allowed) return 'dropped'
    return request.endsWith(ending) && ++seen > allowed ? fault : undefined
  }
}

async function family() {
  const c = await circle(server)
  const people = () => recipientsOf(stateOf(c.ann).relatives[0]!)
  return {
    ...c,
    people,
    ben: await openConnected(server.url),
    listed: () => people().map(({ name, holdings }) => [name, ...holdings.map(({ section }) => section.kind)]),
    async offer(roles: object, name = 'Ben') {
      const offers = Object.entries(roles).map(([kind, role]) => ({ sectionId: c.sections[kind].id, role }))
      return (await c.ann.vault.sharing.invite(name, offers)).link
    },
  }
}

test('one link brings several sections, each with its own role and removal', async () => {
  const { ann, ben, offer, remove, participants } = await family()
  const link = await offer(THREE)
  expect((await ben.vault.sharing.preview(link)).sections).toEqual(
    Object.entries(THREE).map(([kind, role]) => ({ kind, role }))
  )
  await syncFully(ben)
  expect(rolesOn(ben)).toEqual({})

  await ben.vault.sharing.accept(`From Ann: ${link}.`)
  expect(rolesOn(ben)).toEqual(THREE)
  await syncFully(ann)
  await remove(...participants())
  await ben.vault.sharing.accept(link)
  expect(rolesOn(ben)).toEqual({ medical: 'viewer', calendar: 'editor' })
})

test('one link can carry all six', async () => {
  const { ben, offer } = await family()
  const all = Object.fromEntries(SECTION_KINDS.map((kind) => [kind, 'viewer']))
  await ben.vault.sharing.accept(await offer(all))
  expect(rolesOn(ben)).toEqual(all)
})

test('a withdrawn section is left out, and one that is already held keeps its role', async () => {
  const { ben, offer, remove, participants } = await family()
  await ben.vault.sharing.accept(await offer({ calendar: 'viewer' }))
  const link = await offer(THREE)
  await remove(...participants())
  expect(await ben.vault.sharing.preview(link)).toMatchObject({ sections: [{ kind: 'medical' }], alreadyHeld: 1 })
  await ben.vault.sharing.accept(link)
  expect(rolesOn(ben)).toEqual({ medical: 'viewer', calendar: 'viewer' })
  const nothingNew = await offer({ medical: 'editor', calendar: 'editor' })
  expect(await refusalOf(ben.vault.sharing.preview(nothingNew))).toBe('invitationAlreadyHeld')
})

test.each(['dropped', 'replyLost'])(
  'accepting that is cut off (%s) carries on, for that person alone',
  async (fault) => {
    const { ben, offer } = await family()
    const link = await offer(THREE)
    cutAfter(ben, '/claim', 1, fault)
    expect(await refusalOf(ben.vault.sharing.accept(link))).toBe('offline')
    const cy = await openConnected(server.url)
    expect(await refusalOf(cy.vault.sharing.accept(link))).toBe('invitationUsed')

    await ben.relaunch()
    ben.network.fault = () => undefined
    await syncFully(ben, cy)
    expect([rolesOn(ben), rolesOn(cy)]).toEqual([THREE, {}])
    ben.network.requests.length = 0
    await syncFully(ben)
    expect(ben.network.requests).toEqual(['GET /sections'])
  }
)

test('of two people who accept at once, one gets everything', async () => {
  const { ben, offer } = await family()
  const [link, cy] = [await offer(THREE), await openConnected(server.url)]
  const outcomes = await Promise.all([ben, cy].map(({ vault }) => refusalOf(vault.sharing.accept(link))))
  expect(outcomes.sort()).toEqual(['accepted', 'invitationUsed'])
  await syncFully(ben, cy)
  expect([rolesOn(ben), rolesOn(cy)]).toEqual(expect.arrayContaining([THREE, {}]))
})

test('an invitation that is cut off while it is made leaves no share', async () => {
  const { ann, offer, people } = await family()
  cutAfter(ann, '/shares', 2, 'replyLost')
  expect(await refusalOf(offer(THREE))).toBe('offline')
  ann.network.fault = () => undefined
  const tablet = await openConnected(server.url, ann)
  await syncFully(ann, tablet)
  expect([people(), recipientsOf(stateOf(tablet).relatives[0]!)]).toEqual([[], []])
})

test('people are told apart by account, and an open invitation goes with its name', async () => {
  const { ann, ben, offer, listed } = await family()
  await ben.vault.sharing.accept(await offer({ medical: 'viewer' }))
  await ben.vault.sharing.accept(await offer({ calendar: 'viewer' }, 'Benjamin'))
  await offer({ tasks: 'editor' }, 'ben')
  expect(listed()).toEqual([['Ben', 'medical', 'calendar', 'tasks']])

  await (await openConnected(server.url)).vault.sharing.accept(await offer({ directory: 'viewer' }))
  await syncFully(ann)
  expect(listed()).toEqual([
    ['Ben', 'medical', 'calendar'],
    ['ben', 'tasks'],
    ['Ben', 'directory'],
  ])
})

test('removing a person from everything also stops an acceptance that was cut off, and spares others', async () => {
  const { ann, ben, offer, people, listed, sectionId, setPassword } = await family()
  const cy = await openConnected(server.url)
  await ben.vault.sharing.accept(await offer(THREE))
  await cy.vault.sharing.accept(await offer(THREE, 'Cy'))
  const { ring } = await accessOn(ben, sectionId)
  const more = await offer({ tasks: 'editor', documents: 'viewer' })
  cutAfter(ben, '/claim', 1, 'dropped')
  await refusalOf(ben.vault.sharing.accept(more))

  await ann.vault.sharing.removeAcross(
    people()[0]!.holdings.map(({ section, shareId }) => ({ sectionId: section.id, shareId }))
  )
  await setPassword(ann, 'new-password')
  ben.network.fault = () => undefined
  await syncFully(ann, ben, cy)
  expect([rolesOn(ben), stateOf(ben).syncProblem, rolesOn(cy)]).toEqual([{}, null, THREE])
  expect(listed()).toEqual([['Cy', ...Object.keys(THREE)]])
  expect(await readableWith(ring, ann, sectionId)).not.toContain('new-password')
})
