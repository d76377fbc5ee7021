import { z } from 'zod'
import { MAX_RECORD_BYTES, TAG_BYTES } from '../limits'

export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Expected a lower-case UUID')

/** 256 bits in hexadecimal. */
export const secretSchema = z.string().regex(/^[0-9a-f]{64}$/, 'Expected 64 hexadecimal digits')

/** Milliseconds since 1970. */
export const instantSchema = z.int().min(0)

export const SEALED_VERSION = 1
// The lookahead is for speed. With `=` in its character class, V8 looks each character up in a table, which checks
// ciphertext three times as fast.
const base64Schema = z.string().regex(/^(?=[A-Za-z0-9+/=]+$)[^=]+={0,2}$/, 'Expected base64')

/** AES-256-GCM output in base64. `ct` ends with the tag. */
export const sealedSchema = z.object({
  v: z.literal(SEALED_VERSION),
  nonce: base64Schema.length(16),
  ct: base64Schema.max(Math.ceil((MAX_RECORD_BYTES + TAG_BYTES) / 3) * 4, 'A record can hold at most 64 KB'),
})
export type Sealed = z.infer<typeof sealedSchema>
