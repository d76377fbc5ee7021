import type { KeyStore } from '@tendfold/core/device'
import { phoneState } from './phoneStorage'

const MAX_VALUE_BYTES = 2048

export const KEY_STORE_PART = 'keyStore'
export const keyStoreState = phoneState<Record<string, string>>(KEY_STORE_PART, {})

function checkName(name: string): void {
  if (!/^[\w.-]+$/.test(name)) throw new Error('A secure store name holds only letters, digits, ".", "-" and "_"')
}

export const keyStore: KeyStore = {
  async get(name) {
    checkName(name)
    return keyStoreState.getState()[name] ?? null
  },
  async set(name, value) {
    checkName(name)
    if (new Blob([value]).size > MAX_VALUE_BYTES) {
      throw new Error(`A secure store value holds at most ${MAX_VALUE_BYTES} bytes`)
    }
    keyStoreState.setState({ [name]: value })
  },
  async remove(name) {
    checkName(name)
    keyStoreState.setState(({ [name]: _removed, ...rest }) => rest, true)
  },
}
