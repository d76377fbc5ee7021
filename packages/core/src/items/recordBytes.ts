import { MAX_RECORD_BYTES } from '@tendfold/api'
import type { ItemType } from './item'
import type { Fields } from './merge/version'
import { rulesOf } from './typeRules'

const encoder = new TextEncoder()

/** A record's payload as it is encrypted. One that would pass the limit takes its type's compact form, if it has one. */
export function recordBytes(payload: { type: ItemType; data: Fields }): Uint8Array {
  const bytesWith = (data: Fields): Uint8Array => encoder.encode(JSON.stringify({ ...payload, data }))
  const whole = bytesWith(payload.data)
  const { compact } = rulesOf(payload.type)
  return whole.length > MAX_RECORD_BYTES && compact ? bytesWith(compact(payload.data)) : whole
}

/** Enough for a record's author and time, and for a medication's stop with its reason. */
const KEPT_BYTES = 2048

const sizeOf = (data: Fields): number => encoder.encode(JSON.stringify(data)).length

/** Whether a save would let other fields grow into the room that the type `keepsRoomFor` one of them. */
export function takesKeptRoom(type: ItemType, after: Fields, before: Fields = {}): boolean {
  const { keepsRoomFor: field } = rulesOf(type)
  if (!field || sizeOf(after) <= MAX_RECORD_BYTES - KEPT_BYTES) return false
  return sizeOf({ ...after, [field]: undefined }) > sizeOf({ ...before, [field]: undefined })
}
