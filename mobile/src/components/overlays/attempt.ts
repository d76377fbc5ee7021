import { Keyboard } from 'react-native'
import { describeError } from '../../i18n/describeError'
import { toast } from '../../stores/overlayStore'

/** Waits for an action, and tells the user if it fails. True if it went through. */
export async function attempt(action: Promise<unknown>): Promise<boolean> {
  try {
    await action
    return true
  } catch (error) {
    Keyboard.dismiss()
    toast(describeError(error))
    return false
  }
}
