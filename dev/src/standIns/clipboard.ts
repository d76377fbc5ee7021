import type { Clipboard } from '@tendfold/mobile/src/device/services'
import { phoneState } from './phoneStorage'

/** The simulated phone's own clipboard. The computer's is left alone. */
export const clipboardState = phoneState('clipboard', { text: '' })

export const clipboard: Clipboard = {
  write: async (text) => clipboardState.setState({ text }),
  clear: async () => clipboardState.setState({ text: '' }),
}
