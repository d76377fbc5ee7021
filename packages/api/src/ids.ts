import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'

/** Writes the first 16 bytes in the shape of a UUID. */
export function idFromBytes(bytes: Uint8Array): string {
  const hex = bytesToHex(bytes.subarray(0, 16))
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`
}

/** An id that everyone who knows the parts agrees on, and that tells others nothing about them. */
export function deriveId(purpose: string, ...parts: string[]): string {
  return idFromBytes(sha256(utf8ToBytes(JSON.stringify(['tendfold', purpose, ...parts]))))
}

/** Derived, so that an account keeps its id on a server that was emptied. */
export function accountIdOf(loginToken: string): string {
  return deriveId('account', loginToken)
}

/**
 * Derived from the owner's id, so that no other account can register it, even on a server that was emptied.
 * `randomName` is sent as `zoneName`.
 */
export function sectionIdOf(ownerId: string, randomName: string): string {
  return deriveId('section', ownerId, randomName)
}

/** What the server keeps to recognise a claim token. */
export function claimIdOf(claimToken: string): string {
  return deriveId('claim', claimToken)
}
