import { deriveId } from '@tendfold/api'
import { findOccurrence, rideEdit } from '@tendfold/core/calendar'
import { KINDS } from '@tendfold/core/items'
import { datedSections, findEntry, progressEdit, takeEdit } from '@tendfold/core/schedule'
import { describe, expect, it, vi } from 'vitest'
import { createFakeRoutes } from '../../../../../test/fakes/routes'
import { shareSection } from '../../../../../test/sharing/share'
import { part, words } from '../../calendar/__tests__/content'
import { clockText, instant, openPhone, type Phone } from '../../watch/__tests__/phone'
import { fitIntoRoom } from '../room'

const waiting = ({ notifier }: Phone) => notifier.waiting.map(({ at }) => clockText(at).slice(5))
const stateOf = ({ device }: Phone) => device.vault.store.getState()
const me = ({ device }: Phone, name: string) => ({ name, accountId: device.vault.accountId })
const weekly = (count: number) => ({ rule: 'FREQ=WEEKLY', ending: { type: 'count', count } })
const chore = (dueAt, more = {}) => ({ title: 'Bins out', status: 'open', dueAt, ...more })
const bill = (day: string, autopay = false) => ({ payee: 'Harbor Electric', dueAt: { day }, autopay })
const permit = { title: 'Parking permit', docType: 'identity', expiryDate: '2027-04-10' }

async function add(phone: Phone, type: keyof typeof KINDS, data) {
  const { vault } = phone.device
  if (!phone.relative()) await vault.createProfile({ displayName: 'Ruth', timeZone: 'America/New_York' })
  const id = vault.newId()
  await phone.save(phone.relative().sections[KINDS[type].section]!.id, [{ op: 'put', id, type, data }])
  return id
}

function act(phone: Phone, id: string, day: string, editOf) {
  const held = datedSections(stateOf(phone)).find(({ content }) => content.entries.has(id))!
  return phone.save(held.section.id, [editOf(findEntry(held, id, day, phone.device.now))])
}

describe('by default', () => {
  it.each([
    ['a task when it is due', 'task', chore({ day: '2027-03-02', time: '19:00' }), ['03-02 19:00']],
    ['a task with no time at 9:00', 'task', chore({ day: '2027-03-01' }), ['03-01 09:00']],
    ['each date of a chore', 'task', chore({ from: '2027-03-09', repeat: weekly(2) }), ['03-09 09:00', '03-16 09:00']],
    ['a bill 3 days before', 'bill', bill('2027-03-15'), ['03-12 09:00']],
    ['no bill on autopay', 'bill', bill('2027-03-15', true), []],
    ['an expiry 30 and 7 days before', 'document', permit, ['03-11 09:00', '04-03 09:00']],
    ['no task that is a month overdue', 'task', chore({ day: '2027-02-01' }), []],
    ['no task that was due earlier today', 'task', chore({ day: '2027-03-01', time: '07:00' }), []],
  ] as const)('the owner hears of %s', async (_, type, data, times) => {
    const phone = await openPhone()
    await add(phone, type, data)
    expect([waiting(phone), phone.notifier.rung]).toEqual([times, []])
  })

  it('no title or id tells what is due, or of what sort it is', async () => {
    const phone = await openPhone()
    const ids = [await add(phone, 'task', chore({ day: '2027-03-02' })), await add(phone, 'bill', bill('2027-03-15'))]
    expect(phone.notifier.waiting.map(({ title }) => title)).toEqual(['Something is due', 'Something is due'])
    expect(JSON.stringify(phone.notifier.waiting)).not.toMatch(new RegExp(['bill', 'task', ...ids].join('|')))
    // A record's id is stored in the clear, so it must not be enough to confirm a guessed date.
    expect(phone.notifier.waiting[1]!.id).not.toContain(deriveId('reminder', `${ids[1]}/2027-03-15`))
    await phone.set({ namesInReminders: true })
    expect(phone.notifier.waiting.map(({ title }) => title)).toEqual(['Bins out – Ruth', 'Harbor Electric – Ruth'])
  })
})

it('leads a tap to the task, and takes its reminder away once it is ticked', async () => {
  const phone = await openPhone()
  const itemId = await add(phone, 'task', chore({ from: '2027-03-02', repeat: weekly(3) }))
  await phone.waitUntil('2027-03-03 12:00')
  expect(await phone.watch.targetOf(phone.notifier.showing[0]!.id)).toMatchObject({ itemId })
  await act(phone, itemId, '2027-03-02', (entry) => progressEdit(entry, 'done', phone.device.now, me(phone, 'Ann')))
  await act(phone, itemId, '2027-03-09', (entry) => progressEdit(entry, 'skipped', phone.device.now, me(phone, 'Ann')))
  expect([phone.notifier.showing, waiting(phone)]).toEqual([[], ['03-16 09:00']])
})

it('keeps own reminders and mutes through a relaunch, also one that cannot read their sections', async () => {
  const phone = await openPhone()
  const [muted, autopay] = [await add(phone, 'document', permit), await add(phone, 'bill', bill('2027-04-15', true))]
  await phone.set({ ownReminders: { [muted]: [], [autopay]: [14 * 1440] } })
  await phone.relaunch(() => vi.spyOn(phone.device.vault, 'load').mockRejectedValue(new Error('Cannot read')))
  expect(waiting(phone)).toEqual(['04-01 09:00'])
  await phone.relaunch()
  await phone.watch.reconcile()
  expect(waiting(phone)).toEqual(['04-01 09:00'])
})

describe('room', () => {
  it('is kept for a visit three weeks ahead among 20 daily chores, and the notice precedes the first gap', async () => {
    const phone = await openPhone()
    await phone.add(part('2027-03-22 10:00'))
    const repeat = { rule: 'FREQ=DAILY' }
    for (let count = 0; count < 20; count++) await add(phone, 'task', chore({ from: '2027-03-01', repeat }))
    const timesOf = (wanted: string) =>
      phone.notifier.waiting.filter(({ title }) => title === wanted).map(({ at }) => clockText(at))
    expect(phone.notifier.waiting).toHaveLength(61)
    expect([timesOf(words.privateTitle), timesOf(words.openForMore)]).toEqual([
      ['2027-03-22 09:00'],
      ['2027-03-03 09:00'],
    ])
  })

  it('is kept for 25 visits and 20 doses, however late they come', () => {
    const reminders = (['task', 'dose', 'visit'] as const).flatMap((sort, place) =>
      Array.from({ length: 100 }, (_, index) => ({ sort, at: (place * 100 + index) * 3_600_000 }))
    )
    const { fitting, runsOutAt } = fitIntoRoom(reminders)
    expect(fitting).toEqual([...reminders.slice(0, 15), ...reminders.slice(100, 120), ...reminders.slice(200, 225)])
    expect(runsOutAt).toBe(14 * 3_600_000 + 60_000)
  })
})

describe('in a family', () => {
  async function openFamily() {
    const connect = createFakeRoutes(() => instant('2027-03-01 08:00'))
    const [ann, ben] = [await openPhone({ connect }), await openPhone({ connect })]
    await ben.set({ ownName: 'Ben' })
    async function heard() {
      for (const phone of [ben, ann, ben]) await phone.sync()
      return [waiting(ann), waiting(ben)]
    }
    async function share(kind, role) {
      await ann.sync()
      const sectionId = ann.relative().sections[kind]!.id
      const { shareId } = await shareSection(ann.device, ben.device, sectionId, role)
      await ben.sync()
      return { sectionId, shareId }
    }
    return { ann, ben, heard, share }
  }

  it('a chore rings for whoever does it, and for the owner unless a current member took it themselves', async () => {
    const { ann, ben, heard, share } = await openFamily()
    const turns = await add(ann, 'task', chore({ from: '2027-03-02', repeat: weekly(2) }))
    await add(ann, 'task', chore({ day: '2027-03-20' }, { assigneeName: 'Ben' }))
    const { sectionId, shareId } = await share('tasks', 'editor')
    const [first, second, typed] = ['03-02 09:00', '03-09 09:00', '03-20 09:00']
    expect(await heard()).toEqual([[first, second, typed], [typed]])
    await act(ben, turns, '2027-03-09', (entry) => takeEdit(entry, me(ben, 'Ben')))
    expect(await heard()).toEqual([
      [first, typed],
      [second, typed],
    ])
    await ann.device.vault.sharing.remove(sectionId, [shareId])
    expect(await heard()).toEqual([[first, second, typed], []])
  })

  it.each([
    ['editor', 2],
    ['viewer', 0],
  ])('an expiry rings for an %s %i times', async (role, count) => {
    const { ann, ben, share } = await openFamily()
    await add(ann, 'document', permit)
    await share('documents', role)
    expect(waiting(ben)).toHaveLength(count)
  })

  it('someone can hear only of the visits that they go to or that need a ride', async () => {
    const { ann, ben, heard, share } = await openFamily()
    const endless = await ann.add(part('2027-03-02 10:00', { rule: 'FREQ=WEEKLY' }))
    const needsRide = await ann.add(part('2027-03-04 10:00', { needsRide: true }))
    const { sectionId } = await share('calendar', 'editor')
    const drive = (phone: Phone, name: string, id: string, day: string) =>
      phone.save(sectionId, [rideEdit(findOccurrence(stateOf(phone).contents[sectionId]!, id, day)!, me(phone, name))])
    await ben.set({ onlyMyVisits: true })
    await drive(ben, 'Ben', endless, '2027-03-16')
    expect(waiting(ben)).toEqual(['03-04 09:00', '03-16 09:00'])
    await drive(ann, 'Ann', needsRide, '2027-03-04')
    expect((await heard())[1]).toEqual(['03-16 09:00'])
  })
})

it.each([
  ['still rings after midnight', '2027-03-02 00:10', 1],
  ['does not ring the next noon', '2027-03-02 12:00', 0],
])('a reminder for 23:30 that the system is late with %s', async (_, moment, rings) => {
  const phone = await openPhone()
  await add(phone, 'task', chore({ day: '2027-03-01', time: '23:30' }))
  phone.device.now = instant(moment)
  await phone.watch.reconcile()
  await phone.watch.reconcile()
  expect([waiting(phone), phone.notifier.rung.length]).toEqual([[], rings])
})

it('a bill that has rung does not ring again when its deletion is undone', async () => {
  const phone = await openPhone()
  const id = await add(phone, 'bill', bill('2027-03-15'))
  await phone.waitUntil('2027-03-12 10:00')
  const sectionId = phone.relative().sections.financial!.id
  const item = stateOf(phone).contents[sectionId]!.entries.get(id)!
  const { undo } = await phone.device.vault.save(sectionId, [{ op: 'delete', item }])
  await phone.watch.reconcile()
  await phone.save(sectionId, undo)
  expect(phone.notifier.rung).toHaveLength(1)
})

describe('a reminder with no time, when the phone changes zone on its day', () => {
  async function travel(from: string, to: string, arrival: string) {
    const phone = await openPhone({ timeZone: from })
    await add(phone, 'task', chore({ day: '2027-03-03' }))
    phone.device.now = instant(arrival)
    phone.notifier.fireDue()
    phone.device.timeZone = to
    for (let pass = 0; pass < 2; pass++) await phone.watch.reconcile()
    return { rung: phone.notifier.rung.length, waiting: waiting(phone) }
  }

  it('does not ring again', async () => {
    expect(await travel('Asia/Tokyo', 'Europe/Paris', '2027-03-03 07:00')).toEqual({ rung: 1, waiting: [] })
    expect(await travel('America/Denver', 'America/Los_Angeles', '2027-03-03 11:00')).toEqual({ rung: 1, waiting: [] })
  })

  it('is not lost if its time in the new zone has passed', async () => {
    const outcome = await travel('America/Los_Angeles', 'America/Denver', '2027-03-03 11:00')
    expect(outcome).toEqual({ rung: 0, waiting: ['03-03 12:00'] })
  })
})
