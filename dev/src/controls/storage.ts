import { KEY_STORE_PART, keyStoreState } from '../standIns/keyStore'
import { resetPhone } from '../standIns/phoneStorage'
import { temporaryFiles } from '../standIns/pickers'

export const storageControls = {
  /** The names of picked files that the app has not discarded. */
  temporaryFiles: (): string[] => Array.from(temporaryFiles.values(), ({ name }) => name),
  /** Wipes the simulated phone. Reloads the page. */
  reset: (): void => resetPhone(),
  secureStore: keyStoreState.getState,
  /**
   * Wipes the simulated phone but leaves these entries in its secure store, as a reinstall on iOS does. Reloads the
   * page.
   */
  resetWithSecureStore(entries: Record<string, string>): void {
    keyStoreState.setState(entries, true)
    resetPhone(KEY_STORE_PART)
  },
  /** Keeps the app's data and drops its key, as a move to a new phone can. Reloads the page. */
  loseSecureStore(): void {
    keyStoreState.setState({}, true)
    location.reload()
  },
}
