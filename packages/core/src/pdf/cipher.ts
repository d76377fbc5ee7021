type Transform = (data: Uint8Array) => Uint8Array

/**
 * The AES-CBC and SHA-2 that protect a PDF. They are handed in because the PDF library's own, written in JavaScript,
 * would freeze a phone for many seconds. The library cannot wait for an answer, so nothing here is asynchronous.
 */
export interface PdfCipher {
  /** The key has 16 or 32 bytes. Data is padded as in PKCS #7, unless that is disabled. */
  cbc(
    key: Uint8Array,
    iv: Uint8Array,
    options?: { disablePadding?: boolean }
  ): { encrypt: Transform; decrypt: Transform }
  sha256: Transform
  sha384: Transform
  sha512: Transform
}
