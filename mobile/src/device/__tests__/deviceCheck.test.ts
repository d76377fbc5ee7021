import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { deviceCheck } from '../deviceCheck'
import { Platform, stateListeners } from './fakes/reactNative'

const phone = { level: 0, prompt: vi.fn(), answer: undefined }

vi.mock('react-native', () => import('./fakes/reactNative'))
vi.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  getEnrolledLevelAsync: async () => phone.level,
  authenticateAsync: (options) => phone.prompt(options),
  cancelAuthenticate: async () => phone.answer({ success: false, error: 'user_cancel' }),
}))

beforeEach(() => void phone.prompt.mockReset())

it('asks nothing on a phone with no passcode', async () => {
  phone.level = 0
  expect(await deviceCheck.isAvailable()).toBe(false)
  expect(await deviceCheck.verify('Show it')).toBe('unavailable')
  expect(phone.prompt).not.toHaveBeenCalled()
})

it.each([1, 2, 3])('checks at security level %i, and leaves the passcode as a way in', async (level) => {
  phone.level = level
  phone.prompt.mockResolvedValue({ success: true })
  expect(await deviceCheck.verify('Show it')).toBe('passed')
  expect(phone.prompt).toHaveBeenCalledWith({ promptMessage: 'Show it' })
})

it.each(['user_cancel', 'lockout', 'not_available', 'not_enrolled'])('refuses after %s', async (error) => {
  phone.level = 1
  phone.prompt.mockResolvedValue({ success: false, error })
  expect(await deviceCheck.verify('Show it')).toBe('refused')
})

describe('an Android prompt that has not answered', () => {
  const ended = vi.fn()

  async function goThrough(...states) {
    for (const state of states) stateListeners.forEach((listener) => listener(state))
    await vi.runAllTimersAsync()
  }

  beforeEach(async () => {
    vi.useFakeTimers()
    stateListeners.clear()
    Platform.OS = 'android'
    phone.level = 1
    phone.prompt.mockImplementation(() => new Promise((resolve) => (phone.answer = resolve)))
    ended.mockReset()
    void deviceCheck.verify('Show it').then(ended)
    await goThrough()
  })
  afterEach(() => void vi.useRealTimers())

  it('is given up once the app is back, so that Unlock can ask again', async () => {
    await goThrough('background', 'active')
    expect(ended.mock.calls).toEqual([['refused']])
  })

  it('is left alone while it shows, and behind the passcode screen', async () => {
    await goThrough('background', 'active', 'background')
    expect(ended).not.toHaveBeenCalled()
  })

  it('may answer just after the app is back, and then does not cancel the next', async () => {
    stateListeners.forEach((listener) => listener('active'))
    phone.answer({ success: true })
    await vi.advanceTimersByTimeAsync(0)
    void deviceCheck.verify('Show it').then(ended)
    await goThrough()
    expect(ended.mock.calls).toEqual([['passed']])
  })
})
