import { expect, it } from '@jest/globals'
import { launch, platform } from './launch'
import { sizeOfPicture } from './modules/pictures'
import { openOtherPhone } from './otherPhone'
import {
  addAppointment,
  addRelative,
  attachPhoto,
  DAY_MS,
  goHome,
  pickDate,
  saveAppointment,
  saveForm,
  startAppointment,
  startMedication,
  turnOnLock,
} from './steps'

const LOCKED = 'Tendfold is locked'
const HOUR_MS = DAY_MS / 24

it('keeps a medication and its photo offline, and sends both after a relaunch', async () => {
  let app = await launch()
  const { native } = app
  app.system.network.isOnline = false
  await addRelative(app)
  expect(app.system.splash.isShown).toBe(false)
  await startMedication(app)
  await attachPhoto(app)
  await saveForm(app)
  await app.see('Only on this phone')
  await app.until(() => expect(native.disk.plainFiles()).toEqual([]))

  app = await launch({ native })
  for (const button of [/^Ruth/, /Medical Log/, /^Lisinopril/]) await app.tap(button)
  await app.findLabelled(/^Thumbnail of /)

  const tablet = await openOtherPhone(app)
  const photo = await app.until(async () => {
    const [attachment] = await tablet.itemsIn('medical', 'attachment')
    return sizeOfPicture(await tablet.vault.readFile(attachment, 'file'))
  })
  expect(photo.width / photo.height).toBeCloseTo(4 / 3)
  expect(await tablet.itemsIn('medical', 'medication')).toMatchObject([
    { data: { name: 'Lisinopril', periods: { first: { dose: '10 mg' } } } },
  ])
})

it('sets a reminder and a calendar event, and moves both in the background', async () => {
  let app = await launch()
  const { native } = app
  const start = new Date(Date.now() + 3 * DAY_MS)
  start.setHours(14, 30, 0, 0)
  const expectBothFor = (startAt: number) => {
    expect(native.notifications.scheduled()).toMatchObject([{ at: startAt - HOUR_MS, title: 'Upcoming appointment' }])
    expect(native.calendar.events()).toMatchObject([
      { title: expect.stringContaining('Cardiology'), startDate: new Date(startAt).toISOString() },
    ])
  }

  await addRelative(app)
  await startAppointment(app, 'Cardiology', start)
  await pickDate(app, 'Starts', start)
  await app.tap('Copy to your phone’s calendar', 'switch')
  await app.tap('Only this appointment')
  await app.tap('Personal', 'radio')
  await app.see('Goes to “Personal” when you save')
  await saveAppointment(app)
  await app.until(() => expectBothFor(start.getTime()))

  const tablet = await openOtherPhone(app)
  const seen = await app.until(async () => {
    const appointments = await tablet.itemsIn('calendar', 'appointment')
    expect(appointments).toHaveLength(1)
    return appointments[0]
  })
  app.quit()
  const parts = seen.data.parts.map((part) => ({ ...part, timing: { ...part.timing, time: '16:30' } }))
  await tablet.vault.save(seen.sectionId, [{ op: 'change', seen, patch: { parts } }])
  await tablet.vault.sync()

  app = await launch({ native, activity: 'background' })
  expect(await native.backgroundTask.run()).toBe('success')
  expectBothFor(start.getTime() + 2 * HOUR_MS)

  app.system.setActivity('active')
  app.mount()
  await app.see(/4:30/)
})

it('opens a tapped reminder: at once, through the lock, and from a closed app', async () => {
  let app = await launch()
  const { native } = app
  const { notifications, deviceCheck, screenCapture } = native
  const seeAppointment = (title: string) => app.see('Questions to ask').then(() => app.see(title))
  await addRelative(app)
  for (const [index, title] of ['Cardiology', 'Dentist', 'Optician'].entries()) {
    await addAppointment(app, title, new Date(Date.now() + 2 * (index + 1) * DAY_MS))
    await goHome(app)
    await app.tap('Ruth')
  }
  await app.until(() => expect(notifications.scheduled()).toHaveLength(3))
  const [first, second, third] = notifications.scheduled().map(({ id }) => id)

  notifications.ring(first)
  await app.until(() => expect(notifications.shown()).toMatchObject([{ id: first }]))
  notifications.tap(first)
  await seeAppointment('Cardiology')

  await goHome(app)
  await turnOnLock(app)
  await app.until(() => expect(screenCapture[platform === 'ios' ? 'isSwitcherBlurred' : 'isPrevented']).toBe(true))

  async function expectBehindLock(title: string) {
    await app.see(LOCKED)
    await app.until(() => expect(deviceCheck.nextErrors).toEqual([]))
    expect(app.shows(/Ruth|Cardiology|Dentist|Optician|App lock/)).toBe(false)
    await app.tap('Unlock')
    await seeAppointment(title)
    expect(app.shows(LOCKED)).toBe(false)
  }

  deviceCheck.nextErrors.push('user_cancel')
  app.system.setActivity('background')
  notifications.tap(second)
  app.system.setActivity('active')
  await expectBehindLock('Dentist')

  app.quit()
  deviceCheck.nextErrors.push('user_cancel')
  notifications.tap(third)
  app = await launch({ native })
  await expectBehindLock('Optician')
})
