import type { PdfCipher } from '@tendfold/core/pdf'

/** WebCrypto only answers asynchronously, so this is JavaScript, which a browser runs fast enough. */
export async function loadPdfCipher(): Promise<PdfCipher> {
  const { cbc } = await import('@noble/ciphers/aes.js')
  const { sha256, sha384, sha512 } = await import('@noble/hashes/sha2.js')
  return { cbc, sha256, sha384, sha512 }
}
