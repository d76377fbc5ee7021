import { createCipheriv, createDecipheriv, createSecretKey } from 'node:crypto'
import { TAG_BYTES } from '@tendfold/api'
import type { Cipher } from '@tendfold/core/device'

const plainArray = ({ buffer, byteOffset, length }: Buffer) => new Uint8Array(buffer, byteOffset, length)

/** The same AES-256-GCM as `webCipher`, without the thread that Node's WebCrypto wakes for each record. */
export const importNodeKey: Cipher['importKey'] = async (raw) => {
  const key = createSecretKey(raw)
  return {
    async encrypt(nonce, plain, associatedData) {
      const aes = createCipheriv('aes-256-gcm', key, nonce).setAAD(associatedData)
      return plainArray(Buffer.concat([aes.update(plain), aes.final(), aes.getAuthTag()]))
    },
    async decrypt(nonce, sealed, associatedData) {
      const aes = createDecipheriv('aes-256-gcm', key, nonce).setAAD(associatedData)
      const plain = aes.setAuthTag(sealed.subarray(-TAG_BYTES)).update(sealed.subarray(0, -TAG_BYTES))
      aes.final()
      return plainArray(plain)
    },
  }
}
