import { createCipheriv, createDecipheriv } from 'node:crypto'
import { expect, it, vi } from 'vitest'
import { cipher } from '../cipher'

vi.mock('expo-crypto', () => ({
  getRandomValues: (array) => crypto.getRandomValues(array),
  AESEncryptionKey: { import: async (raw) => raw },
  AESSealedData: {
    fromParts(iv, sealed, tagLength) {
      if (sealed.length < tagLength) throw new Error('Invalid sealed data')
      return { iv, ciphertext: sealed.subarray(0, -tagLength), tag: sealed.subarray(-tagLength) }
    },
  },
  async aesEncryptAsync(plain, key, { nonce, additionalData }) {
    const aes = createCipheriv('aes-256-gcm', key, nonce.bytes).setAAD(additionalData)
    const combined = new Uint8Array(Buffer.concat([nonce.bytes, aes.update(plain), aes.final(), aes.getAuthTag()]))
    return { combined: async () => combined }
  },
  async aesDecryptAsync({ iv, ciphertext, tag }, key, { additionalData }) {
    const aes = createDecipheriv('aes-256-gcm', key, iv).setAAD(additionalData).setAuthTag(tag)
    // With spare room at the end, as Android may leave.
    return new Uint8Array(Buffer.concat([aes.update(ciphertext), aes.final(), Buffer.alloc(tag.length)]))
  },
}))

const [raw, iv, additionalData, plain] = [32, 12, 20, 100].map((count) => cipher.randomBytes(count))

it('writes the bytes that WebCrypto writes, in a buffer of their own', async () => {
  const webKey = await crypto.subtle.importKey('raw', raw, 'AES-GCM', false, ['encrypt'])
  const expected = await crypto.subtle.encrypt({ name: 'AES-GCM', iv, additionalData }, webKey, plain)
  const key = await cipher.importKey(raw)
  const sealed = await key.encrypt(iv, plain, additionalData)
  expect(new Uint8Array(sealed.buffer)).toEqual(new Uint8Array(expected))
  expect(await key.decrypt(iv, sealed, additionalData)).toEqual(plain)
})

it('rejects other associated data, and ciphertext too short to hold a tag', async () => {
  const key = await cipher.importKey(raw)
  const sealed = await key.encrypt(iv, plain, additionalData)
  await expect(key.decrypt(iv, sealed, Uint8Array.of(1))).rejects.toThrow()
  await expect(key.decrypt(iv, sealed.subarray(0, 3), additionalData)).rejects.toThrow()
})
