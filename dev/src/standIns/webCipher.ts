import type { Cipher } from '@tendfold/core/device'

const KEY_BYTES = 32
const NONCE_BYTES = 12

/** The phones' cipher takes only a Uint8Array. WebCrypto takes any buffer, so this check makes it as strict. */
function requireBytes(name: string, value: Uint8Array, length?: number): Uint8Array<ArrayBuffer> {
  if (!(value instanceof Uint8Array)) throw new TypeError(`The ${name} must be a Uint8Array`)
  if (length !== undefined && value.length !== length) throw new RangeError(`The ${name} must be ${length} bytes`)
  return value as Uint8Array<ArrayBuffer>
}

export const webCipher: Cipher = {
  randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),

  async importKey(raw) {
    const key = await crypto.subtle.importKey('raw', requireBytes('key', raw, KEY_BYTES), 'AES-GCM', false, [
      'encrypt',
      'decrypt',
    ])
    const run =
      (direction: 'encrypt' | 'decrypt') =>
      async (nonce: Uint8Array, input: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array> => {
        const algorithm = {
          name: 'AES-GCM',
          iv: requireBytes('nonce', nonce, NONCE_BYTES),
          additionalData: requireBytes('associated data', associatedData),
        }
        return new Uint8Array(await crypto.subtle[direction](algorithm, key, requireBytes('input', input)))
      }
    return { encrypt: run('encrypt'), decrypt: run('decrypt') }
  },
}
