import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication'
import type { DeviceCheck } from './services'

// By level, since `isEnrolledAsync` leaves out a phone that has only a passcode.
const isAvailable = async (): Promise<boolean> => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE

export const deviceCheck: DeviceCheck = {
  isAvailable,
  async verify(reason) {
    if (!(await isAvailable())) return 'unavailable'
    // Errors such as `not_available` also come from phones that have a passcode, so none of them lets anyone in.
    const { success } = await authenticateAsync({ promptMessage: reason })
    return success ? 'passed' : 'refused'
  },
}
