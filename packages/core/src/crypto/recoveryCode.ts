import { sha256 } from '@noble/hashes/sha2.js'
import { base32crockford } from '@scure/base'
import { VaultError } from '../errors'

export const ROOT_SECRET_BYTES = 20
const SECRET_CHARS = 32
const CHECK_CHARS = 4
/** A later format is longer, by whole blocks of base32, and ends in the same checksum. */
const LATER_SECRET_CHARS = [40, 48, 56, 64]
const LONGEST_CODE_CHARS = Math.max(...LATER_SECRET_CHARS) + CHECK_CHARS

function withChecksum(secret: Uint8Array): string {
  return base32crockford.encode(secret) + base32crockford.encode(sha256(secret)).slice(0, CHECK_CHARS)
}

/** Nine groups of four characters; the last is a checksum. */
export function formatRecoveryCode(secret: Uint8Array): string {
  return withChecksum(secret).replace(/.{4}(?=.)/g, '$&-')
}

function secretOf(code: string): Uint8Array | null {
  if (![SECRET_CHARS, ...LATER_SECRET_CHARS].includes(code.length - CHECK_CHARS) || code.includes('U')) return null
  const secret = base32crockford.decode(code.slice(0, -CHECK_CHARS))
  return withChecksum(secret) === code ? secret : null
}

/**
 * The secret in a code as a person typed it, or pasted it with the words of their note. Null if it is mistyped.
 * Throws `newerFormat`.
 */
export function parseRecoveryCode(typed: string): Uint8Array | null {
  const plain = typed.normalize('NFKC').toUpperCase().replace(/O/g, '0').replace(/[IL]/g, '1')
  let runs: string[] = []
  for (const word of plain.match(/[0-9A-Z]+/g) ?? []) {
    runs = [...runs, ''].map((run) => run + word).filter((run) => run.length <= LONGEST_CODE_CHARS)
    const secret = runs.map(secretOf).find(Boolean)
    if (secret && secret.length > ROOT_SECRET_BYTES) throw new VaultError('newerFormat')
    if (secret) return secret
  }
  return null
}
