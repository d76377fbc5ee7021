import { CHANGE_ALERT_ID, showChangeAlert, type AlertWords } from '@tendfold/core/alerts'
import { rideEdit, scheduleEdit, type Occurrence } from '@tendfold/core/calendar'
import { expect, test } from 'vitest'
import { part } from '../../packages/core/src/calendar/__tests__/content'
import { dosed, family, FUROSEMIDE } from './family'

type Person = Awaited<ReturnType<typeof family>>['ann']

const words: AlertWords = {
  privateTitle: (count) => `${count} changes`,
  namedTitle: (count, authors, relatives) => `${count} by ${authors} for ${relatives}`,
}

const showing = ({ phone }: Person) => phone.notifier.showing.find(({ id }) => id === CHANGE_ALERT_ID)?.title

async function syncInBackground(person: Person) {
  const { phone, device } = person
  await phone.sync()
  await showChangeAlert({ vault: device.vault, notifier: phone.notifier, clock: device.services.clock }, words)
  await phone.watch.reconcile()
  return showing(person)
}

test('changes to medications ring once for all of them, and the notification goes when they are seen', async () => {
  const { ann, maria, known } = await family('medical')
  const ids = [await known('medication', FUROSEMIDE), await known('medication', FUROSEMIDE)]
  for (const id of ids) await maria.edit(id, dosed('60 mg'))
  expect([await syncInBackground(ann), await syncInBackground(maria)]).toEqual(['2 changes', undefined])
  await ann.phone.relaunch()
  expect([await syncInBackground(ann), ann.phone.notifier.rung.length]).toEqual(['2 changes', 1])
  await ann.look()
  expect(await syncInBackground(ann)).toBeUndefined()
})

test('it names people only while that is allowed and the section is shared, and can be turned off', async () => {
  const { ann, maria, sam, samsShare, sectionId, known } = await family('medical')
  const id = await known('medication', FUROSEMIDE)
  await maria.edit(id, dosed('60 mg'))
  for (const person of [ann, sam]) {
    await person.phone.set({ namesInReminders: true })
    expect(await syncInBackground(person)).toBe('1 by Maria for Ruth')
  }
  await ann.phone.set({ namesInReminders: false })
  await ann.device.vault.sharing.remove(sectionId, [samsShare.shareId])
  expect([showing(ann), await syncInBackground(sam)]).toEqual([undefined, undefined])

  await ann.phone.set({ changeAlerts: false })
  await maria.edit(id, dosed('80 mg'))
  expect(await syncInBackground(ann)).toBeUndefined()
})

const moveTo = (day: string) => (visit: Occurrence) => scheduleEdit(visit, { timing: { ...visit.timing, day } })
const cancel = (visit: Occurrence) => scheduleEdit(visit, { status: 'cancelled' })
const drivenBy = (name: string) => (visit: Occurrence) => rideEdit(visit, { name })

test.each([
  ['moved out of the next week', '2027-03-02', moveTo('2027-03-20'), true],
  ['moved into it', '2027-03-16', moveTo('2027-03-05'), true],
  ['moved beyond it', '2027-03-16', moveTo('2027-03-17'), false],
  ['cancelled in it', '2027-03-02', cancel, true],
  ['cancelled beyond it', '2027-03-16', cancel, false],
  ['given to me to drive', '2027-03-16', drivenBy('Sam'), true],
  ['given to someone else', '2027-03-02', drivenBy('Ann'), false],
])('a visit that is %s', async (_what, day, editOf, rings) => {
  const { maria, sam, known } = await family('calendar')
  const id = await known('appointment', { salt: 'salt', parts: [part('2027-03-02 10:30', { rule: 'FREQ=WEEKLY' })] })
  await maria.editVisit(id, day, editOf)
  expect(await syncInBackground(sam)).toBe(rings ? '1 changes' : undefined)
})

test('a one-off rings for a new time, and not for a new note', async () => {
  const { maria, sam, known } = await family('calendar')
  const id = await known('appointment', { salt: 'salt', parts: [part('2027-03-02 10:30')] })
  await maria.edit(id, { parts: [part('2027-03-02 10:30', { notes: 'Fasting' })] })
  expect(await syncInBackground(sam)).toBeUndefined()
  await maria.edit(id, { parts: [part('2027-03-02 14:30', { notes: 'Fasting' })] })
  expect(await syncInBackground(sam)).toBe('1 changes')
})

test('a task rings for the one whose it has become', async () => {
  const { ann, maria, sam, known } = await family('tasks')
  const id = await known('task', { title: 'Groceries', status: 'open', assigneeName: 'Ann' })
  await maria.edit(id, { assigneeName: 'Ann and Sam' })
  expect([await syncInBackground(ann), await syncInBackground(sam)]).toEqual([undefined, '1 changes'])
})
