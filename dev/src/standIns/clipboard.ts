import type { Clipboard } from '@tendfold/mobile/src/device/services'
import { clock, onClockChange } from './clock'
import { phoneState } from './phoneStorage'

interface ClipboardState {
  text: string
  /** Null for text that another app copied. */
  expiresAt: number | null
}

const EMPTY: ClipboardState = { text: '', expiresAt: null }

/** The simulated phone's own clipboard. The computer's is left alone. */
export const clipboardState = phoneState('clipboard', EMPTY)

onClockChange(() => {
  const { expiresAt } = clipboardState.getState()
  if (expiresAt !== null && expiresAt <= clock.now()) clipboardState.setState(EMPTY)
})

export const clipboard: Clipboard = {
  copySecret: async (text, lifetimeMs) => clipboardState.setState({ text, expiresAt: clock.now() + lifetimeMs }),
}
