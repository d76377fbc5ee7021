import { keyStoreState } from '../standIns/keyStore'
import { resetPhone } from '../standIns/phoneStorage'
import { temporaryFiles } from '../standIns/pickers'

export const storageControls = {
  /** The names of picked files that the app has not discarded. */
  temporaryFiles: (): string[] => Array.from(temporaryFiles.values(), ({ name }) => name),
  /** Makes it a new phone. Reloads the page. */
  reset: resetPhone,
  /** Keeps the app's data and drops its key, as a move to a new phone can. Reloads the page. */
  loseSecureStore(): void {
    keyStoreState.setState({}, true)
    location.reload()
  },
}
