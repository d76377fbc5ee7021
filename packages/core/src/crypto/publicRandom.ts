import type { Cipher } from '../device'

const DRAWN_AT_ONCE = 1024
const pools = new WeakMap<Cipher, { bytes: Uint8Array; usedCount: number }>()

/**
 * Random bytes for ids and nonces. They are drawn ahead in bulk, so that a large save does not call the system for each
 * record. Never use them for keys, since they wait in memory.
 */
export function publicRandomBytes(cipher: Cipher, count: number): Uint8Array {
  let pool = pools.get(cipher)
  if (!pool || pool.usedCount + count > pool.bytes.length) {
    pool = { bytes: cipher.randomBytes(Math.max(count, DRAWN_AT_ONCE)), usedCount: 0 }
    pools.set(cipher, pool)
  }
  pool.usedCount += count
  return pool.bytes.slice(pool.usedCount - count, pool.usedCount)
}
