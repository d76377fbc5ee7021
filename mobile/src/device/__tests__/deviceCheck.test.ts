import { beforeEach, expect, it, vi } from 'vitest'
import { deviceCheck } from '../deviceCheck'

const phone = { level: 0, prompt: vi.fn() }

vi.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  getEnrolledLevelAsync: async () => phone.level,
  authenticateAsync: (options) => phone.prompt(options),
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
