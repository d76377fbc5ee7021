import fc from 'fast-check'
import { expect, test } from 'vitest'
import { showsLockScreen, LOCK_TIMEOUTS_SEC } from '..'
import { unlocked } from './lockedPhone'

const steps = fc.array(
  fc.record({
    kind: fc.constantFrom(
      ...['active', 'active', 'inactive', 'background', 'background', 'wait', 'sleep', 'setBack'],
      ...['check', 'passed', 'refused', 'picker', 'pickerEnds', 'share']
    ),
    ms: fc.constantFrom(1, 3000, 59_000, 61_000, 125_000, 400_000),
  }),
  { minLength: 20, maxLength: 60 }
)

async function take(phone, pickers, { kind, ms }) {
  if (kind === 'wait') phone.wait(ms)
  else if (kind === 'sleep') phone.clocks.wall += ms
  else if (kind === 'setBack') phone.clocks.wall -= ms
  else if (kind === 'check') void phone.lock.unlock()
  else if (kind === 'passed' || kind === 'refused') await phone.answer(kind)
  else if (kind === 'picker') void phone.lock.withSystemScreen(() => new Promise((end) => pickers.push(end)))
  else if (kind === 'pickerEnds') pickers.pop()?.()
  else if (kind === 'share') await phone.lock.withSystemScreen(async () => undefined, true)
  else await phone.become(kind)
}

test('in any order of events, time away locks, only a passed check unlocks, and the prompt never loops', async () => {
  const property = fc.asyncProperty(fc.constantFrom(...LOCK_TIMEOUTS_SEC), steps, async (timeout, script) => {
    const phone = await unlocked(timeout)
    const pickers = []
    let left = null
    let hadSystemScreen = false

    for (const step of script) {
      const [wasLocked, wasAsking] = [phone.state().locked, phone.prompts.length > 0]
      await take(phone, pickers, step)
      const { locked, activity } = phone.state()
      const isReturn = step.kind === 'active' && left !== null
      hadSystemScreen ||= wasAsking || step.kind === 'picker' || step.kind === 'share'

      if (step.kind === 'background') left ??= { ...phone.clocks, hadSystemScreen }
      if (isReturn) {
        const [wall, awake] = [phone.clocks.wall - left.wall, phone.clocks.awake - left.awake]
        if (Math.max(wall, awake) >= Math.max(timeout * 1000, left.hadSystemScreen ? 120_000 : 0))
          expect(locked).toBe(true)
        if (Math.abs(wall - awake) > 2000) expect(locked).toBe(true)
        if (awake === wall && wall < timeout * 1000) expect(locked).toBe(wasLocked)
        left = null
      }
      if (step.kind === 'passed' && wasAsking) {
        expect(locked).toBe(false)
        left &&= { ...phone.clocks, hadSystemScreen }
      } else if (wasLocked || !isReturn) expect(locked).toBe(wasLocked)

      if (!wasAsking && !isReturn && step.kind !== 'check') expect(phone.prompts).toEqual([])
      expect(phone.prompts.length).toBeLessThan(2)
      expect(showsLockScreen(phone.state())).toBe(locked || activity !== 'active')
    }
  })
  await fc.assert(property, { seed: 9001, numRuns: 500 })
})
