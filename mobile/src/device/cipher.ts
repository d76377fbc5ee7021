import type { Cipher } from '@tendfold/core/device'
import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync, getRandomValues } from 'expo-crypto'

const TAG_BYTES = 16

export const cipher: Cipher = {
  // Not `getRandomBytes`, which may use `Math.random` under a debugger.
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),

  async importKey(raw) {
    const key = await AESEncryptionKey.import(raw)
    return {
      async encrypt(nonce, plain, additionalData) {
        const sealed = await aesEncryptAsync(plain, key, { nonce: { bytes: nonce }, additionalData })
        // A copy, so that the result owns its whole buffer.
        return (await sealed.combined()).slice(nonce.length)
      },
      async decrypt(nonce, ciphertext, additionalData) {
        const sealed = AESSealedData.fromParts(nonce, ciphertext, TAG_BYTES)
        const plain = await aesDecryptAsync(sealed, key, { additionalData })
        // Android hands back its whole output buffer, which the system's cipher may size with room to spare.
        const length = ciphertext.length - TAG_BYTES
        return plain.length > length ? plain.slice(0, length) : plain
      },
    }
  },
}
