import { expect, test, vi } from 'vitest'
import { showsLockScreen } from '..'
import { launch, unlocked } from './lockedPhone'

async function locksAfter(phone, milliseconds) {
  await phone.become('background')
  phone.wait(milliseconds)
  await phone.become('active')
  return phone.state().locked
}

test.each([
  [0, 0, true],
  [60, 59_999, false],
  [60, 60_000, true],
  [300, 299_999, false],
  [300, 300_000, true],
])('with a timeout of %i s, %i ms away locks: %s', async (timeout, away, locks) => {
  expect(await locksAfter(await unlocked(timeout), away)).toBe(locks)
})

test('a launch in the background is locked, and asks only when the user opens it', async () => {
  const phone = await launch(300, 'background')
  const opened = vi.fn()
  phone.lock.whenOpen(opened)
  expect([phone.state().locked, phone.prompts.length]).toEqual([true, 0])
  await phone.become('active')
  expect([phone.prompts.length, opened.mock.calls.length]).toEqual([1, 0])
  await phone.answer('passed')
  await locksAfter(phone, 1)
  expect(opened).toHaveBeenCalledOnce()
})

test('being inactive covers the screen, but is no time away', async () => {
  const phone = await unlocked(0)
  await phone.become('inactive')
  expect(showsLockScreen(phone.state())).toBe(true)
  phone.wait(600_000)
  await phone.become('active')
  expect(showsLockScreen(phone.state())).toBe(false)
})

test.each([
  ['slept for an hour', 3_600_000, 1000, true],
  ['was set back to just after leaving', 1000, 600_000, true],
  ['slept, and was set back to just after leaving', 1000, 20_000, true],
  ['was set back to before leaving', -5000, 1000, true],
  ['was corrected by a second', 9000, 10_000, false],
])('a phone that %s', async (_name, wall, awake, locks) => {
  const phone = await unlocked(60)
  await phone.become('background')
  phone.clocks.wall += wall
  phone.clocks.awake += awake
  await phone.become('active')
  expect(phone.state().locked).toBe(locks)
})

test.each([
  [119_000, false],
  [120_000, true],
])('%i ms in a picker locks: %s', async (away, locks) => {
  const phone = await unlocked(0)
  expect(await phone.lock.withSystemScreen(() => locksAfter(phone, away))).toBe(locks)
})

test('a system screen excuses nothing once it is over, or if it never answers', async () => {
  const [over, stuck] = [await unlocked(0), await unlocked(0)]
  await over.lock.withSystemScreen(async () => undefined)
  void stuck.lock.withSystemScreen(() => new Promise(() => undefined))
  stuck.wait(120_000)
  expect([await locksAfter(over, 1), await locksAfter(stuck, 1)]).toEqual([true, true])
})

test('a share sheet that answers before it appears is excused once', async () => {
  const phone = await unlocked(0)
  await phone.lock.withSystemScreen(async () => undefined, true)
  expect([await locksAfter(phone, 100), await locksAfter(phone, 100)]).toEqual([false, true])
})

test.each([
  ['passed', 'before'],
  ['passed', 'after'],
  ['refused', 'before'],
  ['refused', 'after'],
] as const)('a passcode screen that is %s %s the app is back does not ask again', async (outcome, order) => {
  const phone = await launch(0)
  await phone.become('background')
  phone.wait(20_000)
  if (order === 'before') await phone.answer(outcome)
  await phone.become('active')
  if (order === 'after') await phone.answer(outcome)
  expect([phone.state().locked, phone.prompts.length]).toEqual([outcome === 'refused', 0])
})

test('leaving from under the prompt is time away, and masks secrets as the prompt alone does not', async () => {
  const phone = await unlocked(0)
  const admitted = phone.lock.admit('Show')
  await phone.become('inactive')
  expect(phone.state().departures).toBe(0)
  await phone.become('background')
  await phone.answer('refused')
  expect([await admitted, phone.state().departures]).toEqual([false, 1])
  expect(await locksAfter(phone, 6000)).toBe(true)
})

test('a check that throws lets nobody in, and can be tried again', async () => {
  const phone = await launch(0)
  await phone.answer(Promise.reject(new Error('No activity')))
  expect(phone.state().locked).toBe(true)
  void phone.lock.unlock()
  await phone.answer('passed')
  expect(phone.state().locked).toBe(false)
})

test('a night asleep locks the app, though the clock is then set back to just after it was left', async () => {
  const phone = await unlocked(300)
  const leftAt = phone.clocks.wall
  await phone.become('background')
  phone.clocks.wall += 8 * 3_600_000
  phone.wait(20_000)
  phone.clocks.wall = leftAt + 60_000
  await phone.become('active')
  expect(phone.state().locked).toBe(true)
})
