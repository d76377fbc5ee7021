import { utf8ToBytes } from '@noble/hashes/utils.js'
import { MAX_RECORD_BYTES } from '@tendfold/api'
import type { ItemType } from './item'
import type { Fields } from './merge/version'
import { rulesOf } from './typeRules'

/** A record's payload as it is encrypted. One that would pass the limit takes its type's compact form, if it has one. */
export function recordBytes(payload: { type: ItemType; data: Fields }): Uint8Array {
  const bytesWith = (data: Fields): Uint8Array => utf8ToBytes(JSON.stringify({ ...payload, data }))
  const whole = bytesWith(payload.data)
  const { compact } = rulesOf(payload.type)
  return whole.length > MAX_RECORD_BYTES && compact ? bytesWith(compact(payload.data)) : whole
}
