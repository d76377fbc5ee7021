import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { expect, it, vi } from 'vitest'
import { createScreenPrivacy } from '../screenPrivacy'
import { Platform } from './fakes/reactNative'

const system = vi.hoisted(() => ({ keys: new Set(), secureWindow: false, blurObservers: 0 }))

vi.mock('react-native', () => import('./fakes/reactNative'))
vi.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { dismiss: vi.fn().mockRejectedValue(new Error('No activity')) },
}))
vi.mock('expo-screen-capture', () => ({
  async preventScreenCaptureAsync(key) {
    if (!system.keys.has(key)) system.secureWindow = true
    system.keys.add(key)
  },
  async allowScreenCaptureAsync(key) {
    system.keys.delete(key)
    if (system.keys.size === 0) system.secureWindow = false
  },
  enableAppSwitcherProtectionAsync: async () => system.blurObservers++,
  disableAppSwitcherProtectionAsync: async () => (system.blurObservers = 0),
}))

it('hides each new window on Android, until told to stop', async () => {
  Platform.OS = 'android'
  const privacy = createScreenPrivacy()
  await privacy.setHidden(true)
  system.secureWindow = false
  await privacy.setHidden(true)
  expect(system.secureWindow).toBe(true)
  await Promise.all([privacy.setHidden(true), privacy.setHidden(false)])
  expect(system.secureWindow).toBe(false)
})

it('closes both of Android’s dialogs, whatever they answer', async () => {
  Platform.OS = 'android'
  await createScreenPrivacy().closeDialogs()
  expect(vi.mocked(DateTimePickerAndroid.dismiss).mock.calls).toEqual([['date'], ['time']])
})

it('blurs the app switcher on iOS, and leaves screenshots alone', async () => {
  Platform.OS = 'ios'
  const privacy = createScreenPrivacy()
  await privacy.setHidden(true)
  await privacy.setHidden(true)
  expect(system).toMatchObject({ blurObservers: 1, secureWindow: false })
  await privacy.setHidden(false)
  expect(system.blurObservers).toBe(0)
})
