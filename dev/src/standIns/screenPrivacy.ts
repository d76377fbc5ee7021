import type { ScreenPrivacy } from '@tendfold/mobile/src/device/services'
import { createStore } from 'zustand/vanilla'

export const screenPrivacyState = createStore(() => ({ hidden: false }))

export const screenPrivacy: ScreenPrivacy = {
  setHidden: async (hidden) => screenPrivacyState.setState({ hidden }),
  // A browser closes a date input's calendar when the input becomes inert.
  closeDialogs: async () => undefined,
}
