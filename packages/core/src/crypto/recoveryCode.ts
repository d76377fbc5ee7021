import { sha256 } from '@noble/hashes/sha2.js'
import { base32crockford } from '@scure/base'
import { VaultError } from '../vault/errors'

export const ROOT_SECRET_BYTES = 20
const SECRET_CHARS = 32
const CHECK_CHARS = 4
/** A later format is longer, by whole blocks of base32, and ends in the same checksum. */
const LATER_SECRET_CHARS = [40, 48, 56, 64]

function withChecksum(secret: Uint8Array): string {
  return base32crockford.encode(secret) + base32crockford.encode(sha256(secret)).slice(0, CHECK_CHARS)
}

/** Nine groups of four characters; the last is a checksum. */
export function formatRecoveryCode(secret: Uint8Array): string {
  return withChecksum(secret).replace(/.{4}(?=.)/g, '$&-')
}

/** The secret in a code as a person typed or pasted it, or null if it is mistyped. Throws `newerFormat`. */
export function parseRecoveryCode(typed: string): Uint8Array | null {
  const code = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
  if (![SECRET_CHARS, ...LATER_SECRET_CHARS].includes(code.length - CHECK_CHARS) || code.includes('U')) return null
  const secret = base32crockford.decode(code.slice(0, -CHECK_CHARS))
  if (withChecksum(secret) !== code) return null
  if (secret.length > ROOT_SECRET_BYTES) throw new VaultError('newerFormat')
  return secret
}
