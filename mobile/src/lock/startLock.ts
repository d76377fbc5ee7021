import { createAppLock, isShut, type AppLock } from '@tendfold/core/lock'
import { Platform } from 'react-native'
import type { Services } from '../device/services'
import { t } from '../i18n'
import { useSessionStore } from '../stores/sessionStore'
import { afterUnlock } from './afterUnlock'
import { trackSystemScreens } from './systemScreens'

/**
 * Gives the lock its settings as soon as a vault opens, before any screen draws, so the first frame is already locked.
 */
function followSettings(lock: AppLock): void {
  let stopFollowing: (() => void) | undefined
  useSessionStore.subscribe((launch) => {
    stopFollowing?.()
    if (launch.phase !== 'ready') return
    const { store } = launch.session.vault
    lock.setPolicy(store.getState().settings)
    stopFollowing = store.subscribe(({ settings }, before) => settings !== before.settings && lock.setPolicy(settings))
  })
}

function guardScreen(lock: AppLock, { screenPrivacy }: Services): void {
  lock.store.subscribe((state, before) => {
    const isOn = state.policy?.lockEnabled ?? false
    const wasOn = before.policy?.lockEnabled ?? false
    // Hiding the screen is a setting of the app's window, so it is applied again on each return: a launch in the
    // background has no window, and Android may have made a new one.
    const hasReturned = state.activity === 'active' && before.activity !== 'active'
    if (isOn !== wasOn || (isOn && hasReturned)) screenPrivacy.setHidden(isOn).catch(() => undefined)
    if (isShut(state) && !isShut(before)) void screenPrivacy.closeDialogs()
  })
}

/** Call it before the vault opens, and give the rest of the app the services that it returns. */
export function startLock(device: Services): { lock: AppLock; services: Services } {
  const lock = createAppLock({
    activity: device.lifecycle.current(),
    now: () => ({ wall: device.clock.now(), awake: device.lifecycle.timeAwake() }),
    verify: (reason) => services.deviceCheck.verify(reason),
    unlockReason: t('lock.reasons.unlock'),
  })
  // iOS shows system screens inside the app, so there the background always means that the user has left.
  const tracked = Platform.OS === 'ios' ? device : trackSystemScreens(device, lock.withSystemScreen)
  const services: Services = {
    ...tracked,
    outside: { ...device.outside, ...afterUnlock(tracked.outside, lock.whenOpen) },
  }
  device.lifecycle.onChange(lock.setActivity)
  followSettings(lock)
  guardScreen(lock, device)
  return { lock, services }
}
