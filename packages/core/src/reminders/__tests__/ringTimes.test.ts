import { deriveId } from '@tendfold/api'
import { instantOf } from '@tendfold/core/time'
import { describe, expect, it } from 'vitest'
import { part } from '../../calendar/__tests__/content'
import { clockText, instant, openPhone, type Phone } from '../../watch/__tests__/phone'

const timesOf = (reminders: { at: number }[]) => reminders.map(({ at }) => clockText(at))

it.each([
  ['2027-03-14 09:00', '2027-03-13 09:00'],
  ['2027-11-07 09:00', '2027-11-06 09:00'],
  ['2027-03-14', '2027-03-13 09:00'],
])('rings "1 day before" %s, when the clocks change, at %s', async (start, ringsAt) => {
  const phone = await openPhone()
  await phone.add(part(start, { reminderMinutes: [1440] }))
  expect(timesOf(phone.notifier.waiting)).toEqual([ringsAt])
})

it.each([
  ['Europe/Paris', '15:00'],
  ['America/Denver', '07:00'],
  ['America/Los_Angeles', '09:00'],
  ['Asia/Singapore', '09:00'],
  ['Pacific/Auckland', '09:00'],
])('rings for a day in New York with no time, on a phone in %s, at %s there', async (timeZone, time) => {
  const phone = await openPhone({ timeZone })
  await phone.add(part('2027-03-05', { reminderMinutes: [0] }))
  expect(phone.notifier.waiting).toMatchObject([{ at: instantOf('2027-03-05', time, timeZone) }])
})

describe('an Android phone', () => {
  /** On starting, the system forgets whatever fell due while it was off. */
  function switchOnAt({ notifier }: Phone, time: string) {
    notifier.waiting = notifier.waiting.filter(({ at }) => at > instant(time))
    notifier.showing = []
    notifier.switchedOnAt = () => instant(time)
  }

  it.each([
    [[60], []],
    [[90, 60, 15], ['2027-03-01 09:45']],
  ])('that was off for reminders at %j minutes rings once, as soon as the app runs', async (reminderMinutes, left) => {
    const phone = await openPhone()
    await phone.add(part('2027-03-01 10:00', { reminderMinutes }))
    for (const time of ['2027-03-01 09:20', '2027-03-01 09:30']) {
      switchOnAt(phone, time)
      phone.device.now = instant(time)
      await phone.relaunch()
      expect(phone.notifier.rung).toHaveLength(1)
    }
    expect(timesOf(phone.notifier.waiting)).toEqual(left)
  })

  it('that stayed on does not repeat a reminder that was swiped away', async () => {
    const phone = await openPhone()
    await phone.add(part('2027-03-01 10:00'))
    switchOnAt(phone, '2027-03-01 08:30')
    phone.device.now = instant('2027-03-01 09:20')
    phone.notifier.fireDue()
    phone.notifier.showing = []
    await phone.relaunch()
    expect(phone.notifier.rung).toHaveLength(1)
  })
})

it('neither loses nor repeats the reminders that 0.1.0 set or rang', async () => {
  const phone = await openPhone()
  const { notifier, device } = phone
  const id = await phone.add(part('2027-03-14 09:00', { reminderMinutes: [2880, 1440, 60] }))
  await phone.watch.stop()
  const { sectionId, data } = phone.appointment(id)
  const about = { profileId: phone.relative().id, sectionId, appointmentId: id, originalDate: '2027-03-14' }
  const [swiped, showing, waiting] = ['03-12 08:00', '03-13 08:00', '03-14 08:00'].map((time) => {
    const at = instant(`2027-${time}`)
    const prefix = deriveId('reminder', data.salt, `${id}/2027-03-14`)
    return { id: `${prefix}-${at.toString(36)}`, at, title: 'Upcoming appointment' }
  })
  const lineOf = ({ id, at }) => [id, { ...about, startAt: instant('2027-03-14 09:00'), at, named: false }]
  await device.vault.writeLocal('reminders', [swiped, showing, waiting].map(lineOf))
  Object.assign(notifier, { showing: [showing], waiting: [waiting], writes: 0 })
  notifier.switchedOnAt = () => instant('2027-03-13 07:00')
  device.now = instant('2027-03-13 08:30')

  await phone.relaunch()
  await phone.relaunch()
  expect(notifier).toMatchObject({ showing: [showing], waiting: [waiting], writes: 0, rung: [] })
  expect(await phone.watch.targetOf(showing!.id)).toEqual(about)
})
