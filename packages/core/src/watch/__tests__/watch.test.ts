import { describe, expect, it, vi } from 'vitest'
import { createFakeRoutes } from '../../../../../test/fakes/routes'
import { part } from '../../calendar/__tests__/content'
import { clockText, instant, openPhone, type Phone } from './phone'

const copyRuth = (phone: Phone) => phone.set({ calendarId: 'home', copyRelatives: { [phone.relative().id]: true } })
const writes = ({ notifier, calendar }: Phone) => [notifier.writes, calendar.writes]

describe('a pass', () => {
  it('follows a change by itself, but not before the change has returned', async () => {
    const phone = await openPhone()
    await phone.add(part('2027-03-02 10:00'))
    await phone.device.vault.updateSettings({ namesInReminders: true })
    expect(phone.notifier.waiting[0]?.title).toBe('Upcoming appointment')
    await expect.poll(() => phone.notifier.waiting[0]?.title, { timeout: 10_000 }).toBe('Cardiology – Ruth')
  })

  it('writes nothing when nothing changed, however many are asked for at once', async () => {
    const phone = await openPhone()
    await phone.add(part('2027-03-01 08:30', { rule: 'FREQ=DAILY' }))
    await Promise.all([copyRuth(phone), copyRuth(phone), copyRuth(phone)])
    expect(writes(phone)).toEqual([62, 185])
    await phone.relaunch(() => vi.spyOn(phone.device.vault, 'writeLocal'))
    await phone.waitUntil('2027-03-01 10:00')
    expect(writes(phone)).toEqual([62, 185])
    expect(phone.device.vault.writeLocal).not.toHaveBeenCalled()
  })

  it('after one sync has only the new time of an appointment moved on another device, and no copy of one deleted there', async () => {
    const connect = createFakeRoutes(() => instant('2027-03-01 08:00'))
    const tablet = await openPhone({ connect })
    const id = await tablet.add(part('2027-03-02 10:00'))
    const phone = await openPhone({ connect, sameAccountAs: tablet.device })
    const syncBoth = () => tablet.sync().then(phone.sync)
    await syncBoth()
    await copyRuth(phone)
    await tablet.edit(id, part('2027-03-04 15:00'))
    await syncBoth()
    expect(phone.notifier.waiting.map(({ at }) => clockText(at))).toEqual(['2027-03-04 14:00'])
    expect(phone.calendar.eventsIn('home')).toMatchObject([{ span: { startAt: instant('2027-03-04 15:00') } }])
    await tablet.remove(id)
    await syncBoth()
    expect([phone.notifier.waiting, phone.calendar.eventsIn('home')]).toEqual([[], []])
  })

  it('leaves alone what belongs to a section that could not be loaded', async () => {
    const phone = await openPhone()
    await phone.add(part('2027-03-01 08:30', { rule: 'FREQ=DAILY' }))
    await copyRuth(phone)
    const before = writes(phone)
    await phone.relaunch(() => vi.spyOn(phone.device.vault, 'load').mockRejectedValue(new Error('Cannot read')))
    expect(writes(phone)).toEqual(before)
    expect(phone.status().reminders).toBe('failed')
  })

  it('keeps one Calendar true while another cannot be loaded', async () => {
    const phone = await openPhone()
    const walters = await phone.add(part('2027-03-02 10:00'), 'Walter')
    const ruths = await phone.add(part('2027-03-03 10:00'))
    await phone.set({ copyAppointments: { [walters]: true } })
    await copyRuth(phone)
    const broken = phone.appointment(walters).sectionId
    await phone.relaunch(() => {
      const { load } = phone.device.vault
      phone.device.vault.load = (id) => (id === broken ? Promise.reject(new Error('Cannot read')) : load(id))
    })
    await phone.remove(ruths)
    await phone.add(part('2027-03-04 10:00'))
    const days = (times: number[]) => times.map((at) => clockText(at).slice(5, 10))
    expect(days(phone.notifier.waiting.map(({ at }) => at))).toEqual(['03-02', '03-04'])
    expect(days(phone.calendar.eventsIn('home').map(({ span }) => span.startAt))).toEqual(['03-02', '03-04'])
  })

  it('never prompts, and rings what it owes once permission is given', async () => {
    const phone = await openPhone()
    phone.notifier.access = phone.calendar.access = 'undetermined'
    await phone.watch.reconcile()
    expect(phone.status()).toEqual({ reminders: 'fine', copy: 'fine' })
    await phone.add(part('2027-03-01 08:05'))
    await copyRuth(phone)
    expect(phone.status()).toEqual({ reminders: 'notAsked', copy: 'denied' })
    for (const [access, status] of [
      ['denied', 'denied'],
      ['granted', 'fine'],
    ] as const) {
      phone.notifier.access = access
      await phone.watch.reconcile()
      expect(phone.status().reminders).toBe(status)
    }
    expect(phone.notifier.rung).toHaveLength(1)
    expect(phone.notifier.requests + phone.calendar.requests).toBe(0)
  })

  it('reports a refused write, does the rest, and makes it good next time', async () => {
    const phone = await openPhone()
    const id = await phone.add(part('2020-01-01'))
    await copyRuth(phone)
    const counts = () => [phone.notifier.waiting.length, phone.calendar.eventsIn('home').length]
    vi.spyOn(phone.notifier, 'schedule').mockRejectedValueOnce(new Error('Busy'))
    vi.spyOn(phone.calendar, 'create').mockRejectedValueOnce(new Error('Busy'))
    await phone.edit(id, part('2027-03-02', { rule: 'FREQ=DAILY', ending: { type: 'count', count: 3 } }))
    expect([phone.status(), counts()]).toEqual([{ reminders: 'failed', copy: 'failed' }, [2, 2]])
    await phone.watch.reconcile()
    expect([phone.status(), counts()]).toEqual([{ reminders: 'fine', copy: 'fine' }, [3, 3]])
  })

  it('does not ring again and again on a phone too full to remember that it rang', async () => {
    const phone = await openPhone()
    vi.spyOn(phone.device.vault, 'writeLocal').mockRejectedValue(new Error('Full'))
    await phone.add(part('2027-03-01 08:05'))
    await phone.waitUntil('2027-03-01 08:01')
    expect(phone.notifier.rung).toHaveLength(1)
  })
})
