import { entriesIn, standingOf } from '@tendfold/core/schedule'
import { addDays, DAY_MS, wallClockAt } from '@tendfold/core/time'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { NEW_YORK } from '../../calendar/__tests__/content'
import { openPhone } from '../../watch/__tests__/phone'
import { dueDraft, itemOn } from './household'

const RULES = ['FREQ=WEEKLY', 'FREQ=MONTHLY', 'FREQ=DAILY;INTERVAL=3']
const ACTIONS = [...Array(10).fill('done'), 'skipped', 'open', 'take', 'newDays']
const step = fc.record({ action: fc.constantFrom(...ACTIONS), pick: fc.nat(11), days: fc.nat(14) })
const steps = (minLength: number, maxLength: number) => fc.array(step, { minLength, maxLength })

async function tryHistory(kind: 'task' | 'bill', beforeIndex, afterIndex) {
  const phone = await openPhone()
  const { device } = phone
  await phone.watch.stop()
  await device.vault.createProfile({ displayName: 'Ruth', timeZone: NEW_YORK })
  const dated = itemOn(phone, kind, device.vault.newId())
  const today = () => wallClockAt(device.now, NEW_YORK).day
  const dayOf = (lines: string[], pick: number) => lines.length > 0 && `2027-${lines[pick % lines.length]!.slice(0, 5)}`
  await dated.saveForm({ title: 'Walk', payee: 'Power', dueAt: dueDraft(today(), RULES[0]) })
  const filler = () => ({ op: 'put', id: device.vault.newId(), type: 'dismissed', data: {} })
  await dated.save(...Array.from({ length: 100 }, filler))
  const { id } = dated.held().section

  // A task that is done for good leaves the first part altogether, so only a bill gets a single date.
  const rules = kind === 'bill' ? [...RULES, undefined] : RULES

  async function act({ action, pick, days }) {
    device.now += days * DAY_MS
    if (action === 'newDays')
      return dated.saveForm({ dueAt: dueDraft(addDays(today(), pick), rules[pick % rules.length]) })
    const day = action === 'open' ? dayOf(dated.history(), pick) : dayOf(dated.next(3), pick > 8 ? pick : 0)
    if (day) await (action === 'take' ? dated.take(day, 'Ben') : dated.mark(action, day))
  }

  function shown() {
    const days = { firstDay: addDays(today(), -7), lastDay: addDays(today(), 40) }
    const { current, last } = standingOf(dated.held(), dated.item(), device.now)
    const states = entriesIn(dated.held(), days, device.now).map(({ day, state }) => `${day} ${state}`)
    return { next: dated.next(20), states, missedSince: current?.missedSince, lastDoneAt: last?.doneAt }
  }

  for (const each of beforeIndex) await act(each)
  await device.vault.pause()
  for (const each of afterIndex) await act(each)
  const whole = shown()
  // The app is killed, so the index is not brought up to date.
  device.vault.pause = async () => {}
  await (await device.relaunch()).load(id, 'firstPart')
  expect(shown()).toEqual(whole)
  return dated.held().content.loaded
}

test('the first part says the same of a task or bill as all of its records do', async () => {
  let partial = 0
  const property = fc.asyncProperty(fc.constantFrom('task', 'bill'), steps(15, 25), steps(0, 3), async (...history) => {
    if (!(await tryHistory(...history))) partial++
  })
  await fc.assert(property, { seed: 13, numRuns: 30, endOnFailure: true })
  expect(partial).toBeGreaterThan(15)
})
