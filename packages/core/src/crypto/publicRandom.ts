import type { Cipher } from '../device'

const DRAWN_AT_ONCE = 1024
const unused = new WeakMap<Cipher, Uint8Array>()

/**
 * Random bytes for ids and nonces. They are drawn ahead in bulk, so that a large save does not call the system for each
 * record. Never use them for keys, since they wait in memory.
 */
export function publicRandomBytes(cipher: Cipher, count: number): Uint8Array {
  let drawn = unused.get(cipher)
  if (!drawn || drawn.length < count) drawn = cipher.randomBytes(Math.max(count, DRAWN_AT_ONCE))
  unused.set(cipher, drawn.subarray(count))
  return drawn.slice(0, count)
}
