import * as nodeCrypto from 'node:crypto'
import { expect, it } from 'vitest'
import { loadPdfCipher as loadStandIn } from '../../../../dev/src/standIns/pdfCipher'
import { pdfCipherFrom } from '../pdfCipher'

const cipher = pdfCipherFrom(nodeCrypto)
/** The same JavaScript that the PDF library uses until it is handed a cipher. */
const expected = await loadStandIn()

/** A view into a larger buffer, as the PDF library passes its keys. */
const bytes = (length: number) => Uint8Array.from({ length: length + 3 }, (_, index) => index * 7 + length).subarray(3)

it.each([
  { keyBytes: 32, dataBytes: 0 },
  { keyBytes: 32, dataBytes: 17 },
  { keyBytes: 16, dataBytes: 32 },
  { keyBytes: 16, dataBytes: 64, options: { disablePadding: true } },
  { keyBytes: 32, dataBytes: 32, options: { disablePadding: true } },
])('encrypts and decrypts as the PDF library would: %j', ({ keyBytes, dataBytes, options }) => {
  const [key, iv, plain] = [keyBytes, 16, dataBytes].map(bytes)
  const encrypted = cipher.cbc(key, iv, options).encrypt(plain)
  expect(encrypted).toStrictEqual(expected.cbc(key, iv, options).encrypt(plain))
  expect(cipher.cbc(key, iv, options).decrypt(encrypted)).toStrictEqual(plain)
})

it('rejects wrong padding, so that a damaged attachment is not copied as noise', () => {
  const [key, iv] = [32, 16].map(bytes)
  const unpadded = cipher.cbc(key, iv, { disablePadding: true }).encrypt(new Uint8Array(16))
  expect(() => cipher.cbc(key, iv).decrypt(unpadded)).toThrow()
})

it.each(['sha256', 'sha384', 'sha512'])('hashes with %s as the PDF library would', (name) => {
  expect(cipher[name](bytes(200))).toStrictEqual(expected[name](bytes(200)))
})
