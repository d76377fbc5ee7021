import type { AppLock } from '@tendfold/core/lock'
import type { Outside } from '../device/services'

type ViewAndShareCalls = Pick<Outside, 'viewFile' | 'shareFile' | 'shareText' | 'print'>

/**
 * Delays viewing, sharing and printing until the app is unlocked. A file or an invitation can become ready after the
 * user has left, and the system would show it above the lock screen.
 */
export function afterUnlock(outside: ViewAndShareCalls, whenOpen: AppLock['whenOpen']): ViewAndShareCalls {
  const opened = (): Promise<void> => new Promise((resolve) => whenOpen(resolve))
  return {
    viewFile: (file) => opened().then(() => outside.viewFile(file)),
    shareFile: (file) => opened().then(() => outside.shareFile(file)),
    shareText: (message) => opened().then(() => outside.shareText(message)),
    print: (html, paper) => opened().then(() => outside.print(html, paper)),
  }
}
