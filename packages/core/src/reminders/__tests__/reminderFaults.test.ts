import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { part } from '../../calendar/__tests__/content'
import { clockText, instant, openPhone, type Phone } from '../../watch/__tests__/phone'

const rung = ({ notifier }: Phone) => notifier.rung.map(({ at }) => clockText(at))

it('refills reminders and copies by itself while the app is left open', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] })
  onTestFinished(() => void vi.useRealTimers())
  const phone = await openPhone()
  await phone.add(part('2027-03-02 10:00', { rule: 'FREQ=DAILY' }))
  await phone.set({ calendarId: 'home', copyRelatives: { [phone.relative().id]: true } })
  const copies = phone.calendar.eventsIn('home').length
  phone.device.now = instant('2027-03-11 12:00')
  phone.notifier.fireDue()
  expect(phone.notifier.waiting).toHaveLength(51)
  vi.advanceTimersByTime(15 * 60_000)
  await phone.watch.stop()
  expect(phone.notifier.waiting).toHaveLength(61)
  expect(phone.calendar.eventsIn('home')).toHaveLength(copies + 10)
  expect(vi.getTimerCount()).toBe(0)
})

describe("the phone's clock", () => {
  it('set forward by mistake and back again still rings at the true time', async () => {
    const phone = await openPhone()
    await phone.add(part('2027-03-02 10:00'))
    await phone.waitUntil('2027-03-02 09:30')
    await phone.waitUntil('2027-03-01 08:01')
    expect(phone.notifier.showing).toEqual([])
    expect(phone.notifier.waiting).toMatchObject([{ at: instant('2027-03-02 09:00') }])
  })

  it('in another zone moves no copy, and only a reminder with no time that would ring at night', async () => {
    const phone = await openPhone()
    await phone.add(part('2027-03-02'))
    await phone.add(part('2027-03-02 10:00'))
    await phone.set({ calendarId: 'home', copyRelatives: { [phone.relative().id]: true } })
    phone.device.timeZone = 'Europe/Paris'
    await phone.relaunch()
    expect([phone.notifier.writes, phone.calendar.writes]).toEqual([2, 2])
    phone.device.timeZone = 'Pacific/Auckland'
    await phone.relaunch()
    expect(phone.notifier.waiting.map(({ at }) => clockText(at))).toEqual(['2027-03-01 14:00', '2027-03-02 09:00'])
    expect(phone.calendar.writes).toBe(2)
  })
})

describe('when the app is stopped in the middle of a pass', () => {
  /** Nothing is stored after this call to the system, which itself happens or not. */
  function stopAt({ notifier, device }: Phone, call: 'schedule' | 'cancel', happens: boolean) {
    const spy = vi.spyOn(notifier, call).mockImplementation(async (...values) => {
      spy.mockRestore()
      vi.spyOn(device.vault, 'writeLocal').mockRejectedValue(new Error('Stopped'))
      if (happens) await notifier[call](...values)
    })
  }

  async function launchAt(phone: Phone, time: string) {
    await phone.watch.stop()
    phone.device.now = instant(time)
    phone.notifier.fireDue()
    await phone.relaunch()
  }

  it.each([
    ['just after', true, '2027-03-01 09:00'],
    ['just before', false, '2027-03-01 09:30'],
  ])('%s a reminder is set, it rings once and a tap finds it', async (_, happens, ringsAt) => {
    const phone = await openPhone()
    stopAt(phone, 'schedule', happens)
    const appointmentId = await phone.add(part('2027-03-01 10:00'))
    await launchAt(phone, '2027-03-01 09:30')
    expect(rung(phone)).toEqual([ringsAt])
    expect(await phone.watch.targetOf(phone.notifier.showing[0]!.id)).toMatchObject({ appointmentId })
  })

  it('just after one is cancelled, it is not taken to have rung', async () => {
    const phone = await openPhone()
    const id = await phone.add(part('2027-03-01 10:00'))
    stopAt(phone, 'cancel', true)
    await phone.changeOne(id, '2027-03-01', { status: 'cancelled' })
    await launchAt(phone, '2027-03-01 09:30')
    await phone.changeOne(id, '2027-03-01', { status: 'scheduled' })
    expect(rung(phone)).toEqual(['2027-03-01 09:30'])
  })
})

it('rings a reminder that came due in silence, once permission is back', async () => {
  const phone = await openPhone()
  await phone.add(part('2027-03-01 10:00'))
  phone.notifier.access = 'denied'
  await phone.waitUntil('2027-03-01 08:30')
  await phone.waitUntil('2027-03-01 09:20')
  phone.notifier.access = 'granted'
  await phone.waitUntil('2027-03-01 09:30')
  expect(rung(phone)).toEqual(['2027-03-01 09:30'])
})

it('rings for none of 300 imported past events, and for the soonest 20 of 100 imminent ones', async () => {
  const phone = await openPhone()
  await phone.add(part('2027-03-09 10:00'))
  const { newId } = phone.device.vault
  const edits = Array.from({ length: 400 }, (_, index) => {
    const start = clockText(phone.device.now + (index - 299) * 600_000)
    const data = { salt: newId(), parts: [part(start, { reminderMinutes: [1440] })] }
    return { op: 'put', id: newId(), type: 'appointment', data }
  })
  await phone.save(phone.relative().sections.calendar!.id, edits)
  await phone.relaunch()
  const targets = await Promise.all(phone.notifier.rung.map(({ id }) => phone.watch.targetOf(id)))
  expect(targets.map((target) => target?.appointmentId)).toEqual(edits.slice(300, 320).map(({ id }) => id))
  expect(phone.notifier.waiting).toHaveLength(1)
})

it('takes a reminder off the screen an hour after its appointment is over', async () => {
  const phone = await openPhone()
  await phone.add(part('2027-03-01 10:00', { endTime: '10:30' }))
  await phone.waitUntil('2027-03-01 11:29')
  expect(phone.notifier.showing).toHaveLength(1)
  await phone.waitUntil('2027-03-01 11:30')
  expect(phone.notifier.showing).toEqual([])
})

it('forgets the choices for an appointment deleted 30 days ago, at the next launch that can read every Calendar', async () => {
  const phone = await openPhone()
  const [kept, gone] = [await phone.add(part('2027-03-02')), await phone.add(part('2027-03-03'))]
  const ownReminders = { [kept]: [], [gone]: [5] }
  const settings = () => phone.device.vault.store.getState().settings
  await phone.set({ ownReminders, copyAppointments: { [gone]: false } })
  await phone.remove(gone)
  await phone.relaunch()
  expect(settings().ownReminders).toEqual(ownReminders)
  await phone.waitUntil('2027-04-01 08:00')
  await phone.relaunch(() => vi.spyOn(phone.device.vault, 'load').mockRejectedValue(new Error('Cannot read')))
  expect(settings().ownReminders).toEqual(ownReminders)
  await phone.relaunch()
  expect([settings().ownReminders, settings().copyAppointments]).toEqual([{ [kept]: [] }, {}])
})
