import type { Cipher } from '../device'

const DRAWN_AT_ONCE = 1024
const unused = new WeakMap<Cipher, Uint8Array>()

/** For ids and nonces, never keys: they are drawn ahead, so that a large save does not call the system for each. */
export function publicRandomBytes(cipher: Cipher, count: number): Uint8Array {
  let drawn = unused.get(cipher)
  if (!drawn || drawn.length < count) drawn = cipher.randomBytes(Math.max(count, DRAWN_AT_ONCE))
  unused.set(cipher, drawn.subarray(count))
  return drawn.slice(0, count)
}
