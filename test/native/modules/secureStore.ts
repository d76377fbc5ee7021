import { codedError } from './bridge'

/** Some versions of iOS refuse a longer value. */
const MAX_VALUE_BYTES = 2048

export function defineSecureStore(bridge) {
  const entries = new Map()

  bridge.define('ExpoSecureStore', {
    ...(!bridge.isAndroid && { AFTER_FIRST_UNLOCK: 0, WHEN_UNLOCKED: 5 }),
    getValueWithKeyAsync: (key) => entries.get(key) ?? null,
    setValueWithKeyAsync(value, key) {
      if (!bridge.isAndroid && Buffer.byteLength(value) > MAX_VALUE_BYTES) throw codedError('ERR_KEY_CHAIN')
      entries.set(key, value)
    },
    deleteValueWithKeyAsync: (key) => void entries.delete(key),
  })

  return entries
}
