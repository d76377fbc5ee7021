import { createCipheriv, createDecipheriv, randomFillSync, randomUUID } from 'node:crypto'
import { codedError } from './bridge'

const TAG_BYTES = 16

/** The native side takes bytes or base64, and nothing else that a browser would. */
function toBytes(input) {
  if (typeof input === 'string') return Buffer.from(input, 'base64')
  if (input?.[Symbol.toStringTag] === 'Uint8Array') return Buffer.from(input)
  throw codedError('ERR_ARGUMENT_CAST', 'Expected a Uint8Array or a base64 string')
}

export function defineCrypto(bridge) {
  class EncryptionKey {
    static import(input) {
      const raw = toBytes(input)
      if (![16, 24, 32].includes(raw.length)) throw codedError('ERR_INVALID_KEY_SIZE')
      return Object.assign(new EncryptionKey(), { raw, size: raw.length * 8 })
    }
  }

  const seal = (nonce, content, tagSize) => Object.assign(new SealedData(), { nonce, content, tagSize })

  class SealedData {
    static fromParts(nonce, ciphertextWithTag, tagSize = TAG_BYTES) {
      return seal(toBytes(nonce), toBytes(ciphertextWithTag), tagSize)
    }
    combined() {
      return new Uint8Array(Buffer.concat([this.nonce, this.content]))
    }
  }

  function encryptAsync(plain, key, { nonce, additionalData = '' }) {
    const cipher = createCipheriv(`aes-${key.size}-gcm`, key.raw, toBytes(nonce)).setAAD(toBytes(additionalData))
    const content = Buffer.concat([cipher.update(toBytes(plain)), cipher.final(), cipher.getAuthTag()])
    return seal(toBytes(nonce), content, TAG_BYTES)
  }

  function decryptAsync({ nonce, content, tagSize }, key, { additionalData = '' }) {
    try {
      const cipher = createDecipheriv(`aes-${key.size}-gcm`, key.raw, nonce, { authTagLength: tagSize })
      cipher.setAAD(toBytes(additionalData)).setAuthTag(content.subarray(-tagSize))
      return new Uint8Array(Buffer.concat([cipher.update(content.subarray(0, -tagSize)), cipher.final()]))
    } catch {
      throw codedError('ERR_DECRYPTION_FAILED')
    }
  }

  bridge.define('ExpoCrypto', { getRandomValues: (array) => randomFillSync(array), randomUUID: () => randomUUID() })
  bridge.define('ExpoCryptoAES', { EncryptionKey, SealedData, encryptAsync, decryptAsync }, ['import', 'combined'])
}
