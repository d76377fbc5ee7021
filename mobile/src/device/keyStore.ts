import type { KeyStore } from '@tendfold/core/device'
import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'

// Background sync needs the keys while the screen is locked.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK }

/** Names may hold only letters, digits, `.`, `-` and `_`. */
export const keyStore: KeyStore = {
  get: (name) => getItemAsync(name, options),
  set: (name, value) => setItemAsync(name, value, options),
  remove: (name) => deleteItemAsync(name, options),
}
