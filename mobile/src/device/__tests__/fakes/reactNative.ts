import { vi } from 'vitest'

export const Platform = { OS: 'ios', Version: 31 }
export const Linking = { openURL: vi.fn(), openSettings: vi.fn(), getInitialURL: vi.fn(), addEventListener: vi.fn() }
export const Share = { share: vi.fn(), sharedAction: 'sharedAction' }

export const stateListeners = new Set()
export const AppState = {
  currentState: 'unknown',
  addEventListener(_type, listener) {
    stateListeners.add(listener)
    return { remove: () => stateListeners.delete(listener) }
  },
}

export const codedError = (code) => Object.assign(new Error(code), { code })
