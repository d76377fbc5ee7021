import { sha256 } from '@noble/hashes/sha2.js'
import { base32crockford } from '@scure/base'

export const ROOT_SECRET_BYTES = 20
const SECRET_CHARS = 32
const CHECK_CHARS = 4

function withChecksum(secret: Uint8Array): string {
  return base32crockford.encode(secret) + base32crockford.encode(sha256(secret)).slice(0, CHECK_CHARS)
}

/** Nine groups of four characters; the last is a checksum. */
export function formatRecoveryCode(secret: Uint8Array): string {
  return withChecksum(secret).replace(/.{4}(?=.)/g, '$&-')
}

/** The secret in a code as a person typed or pasted it, or null if it is mistyped. */
export function parseRecoveryCode(typed: string): Uint8Array | null {
  const code = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
  if (code.length !== SECRET_CHARS + CHECK_CHARS || code.includes('U')) return null
  const secret = base32crockford.decode(code.slice(0, SECRET_CHARS))
  return withChecksum(secret) === code ? secret : null
}
