import type { PdfCipher } from '@tendfold/core/pdf'
import type { Cipher, createCipheriv, createDecipheriv, createHash, Decipher } from 'react-native-quick-crypto'

/** The part of Node's `crypto` that a PDF needs. react-native-quick-crypto gives a phone the same functions. */
interface NodeCrypto {
  createCipheriv: typeof createCipheriv
  createDecipheriv: typeof createDecipheriv
  createHash: typeof createHash
}

function runWhole(aes: Cipher | Decipher, data: Uint8Array, isPadded: boolean): Uint8Array {
  aes.setAutoPadding(isPadded)
  const [body, lastBlock] = [aes.update(data), aes.final()]
  const result = new Uint8Array(body.length + lastBlock.length)
  result.set(body)
  result.set(lastBlock, body.length)
  return result
}

/** Every result is a plain `Uint8Array`. The PDF library expects `slice` to copy, and a `Buffer`'s does not. */
export function pdfCipherFrom(library: NodeCrypto): PdfCipher {
  const hashWith = (name: string) => (data: Uint8Array) =>
    new Uint8Array(library.createHash(name).update(data).digest())
  return {
    cbc(key, iv, { disablePadding = false } = {}) {
      const name = `aes-${key.length * 8}-cbc`
      return {
        encrypt: (data) => runWhole(library.createCipheriv(name, key, iv), data, !disablePadding),
        decrypt: (data) => runWhole(library.createDecipheriv(name, key, iv), data, !disablePadding),
      }
    },
    sha256: hashWith('sha256'),
    sha384: hashWith('sha384'),
    sha512: hashWith('sha512'),
  }
}

export async function loadPdfCipher(): Promise<PdfCipher> {
  return pdfCipherFrom(await import('react-native-quick-crypto'))
}
