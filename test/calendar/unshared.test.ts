import { Sealer, identityOf, openRing, parseRecoveryCode, places, randomKey, sealRing } from '@tendfold/core/crypto'
import { expect, test } from 'vitest'
import { createFakeRoutes } from '../fakes/routes'
import { part } from './content'
import { instant, openPhone, type Phone } from './phone'

function identityOn({ device }: Phone) {
  return identityOf(device.services.cipher, parseRecoveryCode([...device.secureStore.values()][0]!)!)
}

/** Gives the member Ruth's Calendar to view, straight through the routes. Returns how to end the share. */
async function shareCalendar(owner: Phone, member: Phone) {
  const { services, vault } = owner.device
  const [ours, theirs] = [identityOn(owner), identityOn(member)]
  const api = services.connect(ours.loginToken, services.files)
  const sectionId = owner.relative().sections.calendar!.id
  const [id, claimId, key] = [vault.newId(), vault.newId(), randomKey(services.cipher)]

  async function put(status: 'accepted' | 'removed') {
    const { accessMark, keyId, ringBox } = (await api.listSections()).sections.find((one) => one.id === sectionId)!
    const ring = await openRing(ours.wrapper, sectionId, ringBox)
    const ownerBox = await ours.wrapper.sealJson(places.ownerBox(sectionId, id), { name: 'Ben', key })
    const share = {
      ...{ id, claimId, keyId, status, role: 'viewer', revision: 0, expiresAt: owner.device.now },
      ...{ ownerBox, inviteBox: ownerBox, memberId: theirs.accountId },
      ringBox: await sealRing(new Sealer(services.cipher, key), sectionId, ring),
      memberBox: await theirs.wrapper.sealJson(places.memberBox(sectionId, id), key),
    }
    await api.putAccess(sectionId, { accessMark, keyId, ringBox, shares: [share] })
  }
  await put('accepted')
  return () => put('removed')
}

test('a Calendar that is no longer shared leaves no reminder, scheduled or delivered, and no copy', async () => {
  const connect = createFakeRoutes(() => instant('2027-03-01 08:00'))
  const [ann, ben] = [await openPhone({ connect }), await openPhone({ connect })]
  await ann.add(part('2027-03-01 10:00', { rule: 'FREQ=DAILY', ending: { type: 'count', count: 2 } }))
  await ann.sync()
  const stopSharing = await shareCalendar(ann, ben)
  await ben.sync()
  await ben.set({ calendarId: 'home', copyRelatives: { [ben.relative().id]: true } })
  await ben.waitUntil('2027-03-01 09:00')
  const held = () =>
    [ben.notifier.showing, ben.notifier.waiting, ben.calendar.eventsIn('home')].map((all) => all.length)
  expect(held()).toEqual([1, 1, 2])
  await stopSharing()
  await ben.sync()
  expect(held()).toEqual([0, 0, 0])
})
