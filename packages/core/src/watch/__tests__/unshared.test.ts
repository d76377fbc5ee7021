import { expect, test } from 'vitest'
import { createFakeRoutes } from '../../../../../test/fakes/routes'
import { shareSection } from '../../../../../test/sharing/share'
import { part } from '../../calendar/__tests__/content'
import { instant, openPhone } from './phone'

const ENDINGS = ['removed', 'left', 'deleted'] as const

test.each(ENDINGS)('a shared Calendar, once %s, leaves no reminder, set or delivered, and no copy', async (ending) => {
  const connect = createFakeRoutes(() => instant('2027-03-01 08:00'))
  const [ann, ben] = [await openPhone({ connect }), await openPhone({ connect })]
  await ann.add(part('2027-03-01 10:00', { rule: 'FREQ=DAILY', ending: { type: 'count', count: 2 } }))
  await ann.sync()
  const sectionId = ann.relative().sections.calendar!.id
  const { shareId } = await shareSection(ann.device, ben.device, sectionId)
  await ben.sync()
  await ben.set({ calendarId: 'home', copyRelatives: { [ben.relative().id]: true } })
  await ben.waitUntil('2027-03-01 09:00')
  const held = () =>
    [ben.notifier.showing, ben.notifier.waiting, ben.calendar.eventsIn('home')].map((all) => all.length)
  expect(held()).toEqual([1, 1, 2])
  if (ending === 'removed') await ann.device.vault.sharing.remove(sectionId, [shareId])
  if (ending === 'left') await ben.device.vault.sharing.leave(sectionId)
  if (ending === 'deleted') await ann.device.vault.deleteProfile(ann.relative().id).then(ann.sync)
  await ben.sync()
  expect(held()).toEqual([0, 0, 0])
})
