import { findOccurrence, nextOccurrences, scheduleEdit } from '@tendfold/core/calendar'
import { isReady } from '@tendfold/core/items'
import { comingUp } from '@tendfold/core/schedule'
import { addDays, DAY_MS } from '@tendfold/core/time'
import { expect, test } from 'vitest'
import { openDevice } from '../../../../../test/support/device'
import { NEW_YORK, part } from '../../calendar/__tests__/content'
import { dueDraft, itemOn } from '../../schedule/__tests__/household'
import { clockText, instant, openPhone } from './phone'

const brief = ({ key, status }) => `${key} ${status}`

/** A weekly visit, and one on each of 500 days, in a Calendar whose index has been written. */
async function longCalendar() {
  const phone = await openDevice({ now: instant('2027-03-01 08:00') })
  await phone.vault.createProfile({ displayName: 'Ruth', timeZone: NEW_YORK })
  const sectionId = phone.vault.store.getState().relatives[0]!.sections.calendar!.id
  const put = (type, data, parentId?: string) => ({ op: 'put', id: phone.vault.newId(), parentId, type, data }) as const
  const book = (...when: Parameters<typeof part>) => put('appointment', { salt: 'salt', parts: [part(...when)] })
  const weekly = book('2027-03-02 09:00', { rule: 'FREQ=WEEKLY' })
  const oneOffs = Array.from({ length: 500 }, (_, at) => book(`${addDays('2026-03-01', at)} 10:00`))
  await phone.vault.save(sectionId, [weekly, ...oneOffs])
  await phone.vault.pause()
  const content = () => phone.vault.store.getState().contents[sectionId]!
  const launch = async () => (await phone.relaunch()).load(sectionId, 'firstPart')
  return { phone, sectionId, put, weekly, oneOffs, content, launch }
}

test('a long Calendar shows its true next visits before its past is decrypted', async () => {
  const { phone, sectionId, put, weekly, oneOffs, content, launch } = await longCalendar()
  await launch()
  await phone.vault.save(sectionId, [
    put('scheduleChange', { originalDate: '2027-03-16', status: 'skipped' }, weekly.id),
  ])

  phone.now += 10 * DAY_MS
  await launch()
  const early = nextOccurrences(content(), phone.now, 200).map(brief)
  expect([content().loaded, isReady(content()), isReady(content(), '2027-01-01')]).toEqual([false, true, false])
  expect(content().entries.has(oneOffs[0]!.id)).toBe(false)

  await phone.vault.load(sectionId)
  expect(early).toEqual(nextOccurrences(content(), phone.now, 200).map(brief))
  expect(early).toContain(`${weekly.id}/2027-03-16 skipped`)
})

test('an old visit that is moved to tomorrow joins the first part, at once and at the next launch', async () => {
  const { phone, sectionId, oneOffs, content, launch } = await longCalendar()
  const old = findOccurrence(content(), oneOffs[0]!.id, '2026-03-01')!
  await launch()
  await phone.vault.save(sectionId, [scheduleEdit(old, { timing: { ...old.timing, day: '2027-03-02' } })])
  const nextKeys = () => nextOccurrences(content(), phone.now, 5).map(({ key }) => key)
  expect(nextKeys()).toContain(old.key)
  await launch()
  expect(nextKeys()).toContain(old.key)
  expect(content().loaded).toBe(false)
})

test.each(['is damaged', 'was made while the clock ran ahead'])('an index that %s is passed over', async (fault) => {
  const { phone, sectionId, content } = await longCalendar()
  await phone.relaunch()
  const damage = `UPDATE boxes SET sealed = json_set(sealed, '$.ct', 'AAAA') WHERE name LIKE 'index/%'`
  if (fault === 'is damaged') await phone.services.database.transact([{ sql: damage, rows: [[]] }])
  else phone.now -= 100 * DAY_MS
  await phone.vault.load(sectionId, 'firstPart')
  expect(content().loaded).toBe(true)
})

test('the index shows no id or date, and goes with its section', async () => {
  const { phone, weekly } = await longCalendar()
  const boxes = () => phone.services.database.query("SELECT sealed FROM boxes WHERE name LIKE 'index/%'")
  expect(await boxes()).toHaveLength(1)
  for (const text of [weekly.id, '2027-']) expect(JSON.stringify(await boxes())).not.toContain(text)
  await phone.vault.deleteProfile(phone.vault.store.getState().relatives[0]!.id)
  expect(await boxes()).toEqual([])
})

test('the past of the section on screen does not hold up the present of another', async () => {
  const { phone, sectionId, content } = await longCalendar()
  const vault = await phone.relaunch()
  const onScreen = vault.load(sectionId)
  await vault.load(vault.store.getState().relatives[0]!.sections.medical!.id, 'firstPart')
  expect(content().loaded).toBe(false)
  await onScreen
})

test('a chore rings, shows on Home and can be ticked while its old ticks are still encrypted', async () => {
  const phone = await openPhone({ now: instant('2026-11-01 10:00') })
  await phone.device.vault.createProfile({ displayName: 'Ruth', timeZone: NEW_YORK })
  await phone.watch.stop()
  const chore = itemOn(phone, 'task', phone.device.vault.newId())
  await chore.saveForm({ title: 'Walk', dueAt: dueDraft('2026-11-01 09:00', 'FREQ=DAILY') })
  for (let day = 0; day < 120; day++, phone.device.now += DAY_MS) await chore.mark('done')

  phone.device.now = instant('2027-03-01 08:00')
  await phone.relaunch()
  const nextRing = async () => clockText(Math.min(...(await phone.notifier.scheduled()).map(({ at }) => at)))
  const { overdue, today } = comingUp(phone.device.vault.store.getState(), phone.device.now)
  expect([...overdue, ...today]).toMatchObject([{ day: '2027-03-01', state: 'open', missedSince: undefined }])
  expect(await nextRing()).toBe('2027-03-01 09:00')

  await chore.mark('done')
  await phone.watch.reconcile()
  expect(await nextRing()).toBe('2027-03-02 09:00')
  expect(chore.held().content.entries.size).toBeLessThan(20)
})
