import { LONG_CALENDAR_RECORDS, watchCalendar } from '@tendfold/core/watch'
import { nextOccurrences } from '@tendfold/core/calendar'
import { addDays, DAY_MS } from '@tendfold/core/time'
import { expect, test, vi } from 'vitest'
import { FakeDeviceCalendar } from '../../../../../test/fakes/deviceCalendar'
import { FakeNotifier } from '../../../../../test/fakes/notifier'
import { openDevice } from '../../../../../test/support/device'
import { NEW_YORK, part, words } from '../../calendar/__tests__/content'

test('a long Calendar shows its true next visits before it is decrypted, and none past what it knows', async () => {
  const phone = await openDevice({ now: Date.parse('2027-03-01T08:00:00-05:00') })
  const { clock } = phone.services
  const [notifier, deviceCalendar] = [new FakeNotifier(clock), new FakeDeviceCalendar()]
  const startWatch = () => watchCalendar({ vault: phone.vault, notifier, deviceCalendar, clock, words })
  await phone.vault.createProfile({ displayName: 'Ruth', timeZone: NEW_YORK })
  const sectionId = phone.vault.store.getState().relatives[0]!.sections.calendar!.id
  const put = (type, data, parentId?: string) => ({ op: 'put', id: phone.vault.newId(), parentId, type, data }) as const
  const book = (...when: Parameters<typeof part>) => put('appointment', { salt: 'salt', parts: [part(...when)] })
  const weekly = book('2027-03-02 09:00', { rule: 'FREQ=WEEKLY' })
  const oneOffs = Array.from({ length: LONG_CALENDAR_RECORDS }, (_, at) => book(`${addDays('2026-03-01', at)} 10:00`))
  await phone.vault.save(sectionId, [weekly, ...oneOffs])
  await startWatch().stop()
  await phone.vault.save(sectionId, [
    put('scheduleChange', { originalDate: '2027-03-16', status: 'skipped' }, weekly.id),
  ])

  phone.now += 10 * DAY_MS
  const vault = await phone.relaunch()
  const load = vi.spyOn(vault, 'load').mockResolvedValue()
  const watch = startWatch()
  await watch.reconcile()
  const early = watch.earlyAgenda.getState()[sectionId]!
  expect(vault.store.getState().contents[sectionId]!.loaded).toBe(false)

  load.mockRestore()
  await vault.load(sectionId)
  const brief = ({ key, status }) => `${key} ${status}`
  const whole = nextOccurrences(vault.store.getState().contents[sectionId]!, phone.now, 18)
  expect(early.map(brief)).toEqual(whole.map(brief))
  expect(early.map(brief)).toContain(`${weekly.id}/2027-03-16 skipped`)
  await watch.stop()
  expect(watch.earlyAgenda.getState()).toEqual({})
})
