import { authenticateAsync, cancelAuthenticate, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication'
import { AppState, Platform } from 'react-native'
import type { DeviceCheck } from './services'

/** Android's passcode screen may answer just after the app is back. */
const LATE_ANSWER_MS = 1000

// Asks for the security level, because `isEnrolledAsync` says no for a phone that has only a passcode.
const isAvailable = async (): Promise<boolean> => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE

/**
 * Android drops a prompt that is asked for just as the app leaves the screen. The module then never answers, and
 * refuses every later check until that one is cancelled. So a check that is still open just after the app returns is
 * cancelled. Returns a function that stops watching.
 */
function cancelOnReturn(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined
  const subscription = AppState.addEventListener('change', (state) => {
    clearTimeout(timer)
    if (state === 'active') timer = setTimeout(cancelAuthenticate, LATE_ANSWER_MS)
  })
  return () => {
    clearTimeout(timer)
    subscription.remove()
  }
}

export const deviceCheck: DeviceCheck = {
  isAvailable,
  async verify(reason) {
    if (!(await isAvailable())) return 'unavailable'
    const stopWatching = Platform.OS === 'android' ? cancelOnReturn() : undefined
    // Errors such as `not_available` also come from phones that have a passcode, so none of them lets anyone in.
    const { success } = await authenticateAsync({ promptMessage: reason }).finally(() => stopWatching?.())
    return success ? 'passed' : 'refused'
  },
}
