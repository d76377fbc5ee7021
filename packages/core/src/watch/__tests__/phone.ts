import { findOccurrence, scheduleEdit, type Part } from '@tendfold/core/calendar'
import { watchCalendar } from '@tendfold/core/watch'
import { findItem } from '@tendfold/core/items'
import { instantOf, wallClockAt } from '@tendfold/core/time'
import { change, type Edit, type Settings } from '@tendfold/core/vault'
import { onTestFinished } from 'vitest'
import { FakeDeviceCalendar } from '../../../../../test/fakes/deviceCalendar'
import { FakeNotifier } from '../../../../../test/fakes/notifier'
import { openDevice, type DeviceOptions } from '../../../../../test/support/device'
import { NEW_YORK, words } from '../../calendar/__tests__/content'

/** From "2027-03-01 09:00" in New York. */
export const instant = (text: string) => instantOf(text.slice(0, 10), text.slice(11), NEW_YORK)
export const clockText = (at: number) => Object.values(wallClockAt(at, NEW_YORK)).join(' ')

export const reminderWords = { ...words, privateDueTitle: 'Something is due', describeDue: (_sort, title) => title }

/** A real vault, watched, on Monday 2027-03-01 at 8:00 in New York. Each action ends with a pass. */
export async function openPhone(options: DeviceOptions & { calendar?: FakeDeviceCalendar } = {}) {
  const device = await openDevice({ now: instant('2027-03-01 08:00'), ...options })
  const { clock } = device.services
  const notifier = new FakeNotifier(clock)
  const calendar = options.calendar ?? new FakeDeviceCalendar()
  const start = () =>
    watchCalendar({ vault: device.vault, notifier, deviceCalendar: calendar, clock, words: reminderWords })
  const state = () => device.vault.store.getState()
  const relative = (name = 'Ruth') => state().relatives.find(({ displayName }) => displayName === name)!
  const appointment = (id: string) =>
    Object.values(state().contents).flatMap((content) => findItem(content, 'appointment', id) ?? [])[0]!

  async function save(sectionId: string, edits: Edit[]) {
    await device.vault.save(sectionId, edits)
    await phone.watch.reconcile()
  }

  const phone = {
    device,
    notifier,
    calendar,
    watch: start(),
    relative,
    appointment,
    save,
    status: () => phone.watch.status.getState(),
    async add(part: Part, displayName = 'Ruth') {
      if (!relative(displayName)) await device.vault.createProfile({ displayName, timeZone: NEW_YORK })
      const id = device.vault.newId()
      await save(relative(displayName).sections.calendar!.id, [
        { op: 'put', id, type: 'appointment', data: { salt: device.vault.newId(), parts: [part] } },
      ])
      return id
    },
    edit: (id: string, part: Part) => save(appointment(id).sectionId, [change(appointment(id), { parts: [part] })]),
    remove: (id: string) => save(appointment(id).sectionId, [{ op: 'delete', item: appointment(id) }]),
    changeOne(id: string, originalDate: string, patch: Parameters<typeof scheduleEdit>[1]) {
      const { sectionId } = appointment(id)
      return save(sectionId, [scheduleEdit(findOccurrence(state().contents[sectionId]!, id, originalDate)!, patch)])
    },
    async set(settings: Partial<Settings>) {
      await device.vault.updateSettings(settings)
      await phone.watch.reconcile()
    },
    async sync() {
      await device.vault.sync()
      await phone.watch.reconcile()
    },
    async waitUntil(text: string) {
      device.now = instant(text)
      notifier.fireDue()
      await phone.watch.reconcile()
    },
    async relaunch(beforeWatching = () => {}) {
      await phone.watch.stop()
      await device.relaunch()
      beforeWatching()
      phone.watch = start()
      await phone.watch.reconcile()
    },
  }
  onTestFinished(() => phone.watch.stop())
  return phone
}

export type Phone = Awaited<ReturnType<typeof openPhone>>
