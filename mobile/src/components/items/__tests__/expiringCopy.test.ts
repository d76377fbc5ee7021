import type { AppActivity } from '@tendfold/core/lock'
import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import type { Lifecycle } from '../../../device/services'
import { copyForAMinute, resumeClipboardExpiry } from '../expiringCopy'

/** Its clipboard ignores an app that is not in front. */
function createPhone() {
  const listeners = new Set<(activity: AppActivity) => void>()
  const state = { text: '', now: 0, activity: 'active' as AppActivity }
  const write = async (text: string) => void (state.activity === 'active' && (state.text = text))
  const lifecycle: Lifecycle = {
    current: () => state.activity,
    onChange(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    runInBackground: vi.fn(),
    ready: vi.fn(),
  }
  const clock = { now: () => state.now, timeZone: () => 'UTC' }
  const stored = new Map<string, string>()
  const keyStore = {
    get: async (name: string) => stored.get(name) ?? null,
    set: async (name: string, value: string) => void stored.set(name, value),
    remove: async (name: string) => void stored.delete(name),
  }
  const services = { clipboard: { write, clear: () => write('') }, clock, lifecycle, keyStore }
  return Object.assign(state, {
    copy: (text: string) => copyForAMinute(services, text),
    async relaunch() {
      vi.clearAllTimers()
      listeners.clear()
      await resumeClipboardExpiry(services)
      await vi.advanceTimersByTimeAsync(0)
    },
    async become(activity: AppActivity) {
      state.activity = activity
      listeners.forEach((listener) => listener(activity))
      await vi.advanceTimersByTimeAsync(0)
    },
  })
}

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

it('clears a minute after the last copy, and leaves later text alone', async () => {
  const phone = createPhone()
  await phone.copy('first')
  await vi.advanceTimersByTimeAsync(30_000)
  await phone.copy('second')
  await vi.advanceTimersByTimeAsync(59_999)
  expect(phone.text).toBe('second')
  await vi.advanceTimersByTimeAsync(1)
  expect(phone.text).toBe('')

  phone.text = 'from another app'
  await phone.become('active')
  expect(phone.text).toBe('from another app')
})

it.each([
  [59_000, 'secret'],
  [60_000, ''],
])('after %i ms asleep, the clipboard holds %j', async (away, text) => {
  const phone = createPhone()
  await phone.copy('secret')
  await phone.become('background')
  phone.now += away
  await phone.become('active')
  expect(phone.text).toBe(text)
})

it('clears again on return when the minute ended in the background', async () => {
  const phone = createPhone()
  await phone.copy('secret')
  await phone.become('background')
  await vi.advanceTimersByTimeAsync(60_000)
  await phone.become('active')
  expect(phone.text).toBe('')
})

it('clears at the next launch, once, if the app was closed first', async () => {
  const phone = createPhone()
  await phone.copy('secret')
  phone.now += 90_000
  await phone.relaunch()
  expect(phone.text).toBe('')

  phone.text = 'from another app'
  await phone.relaunch()
  expect(phone.text).toBe('from another app')
})
