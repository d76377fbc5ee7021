import { idFromBytes, NONCE_BYTES, SEALED_VERSION, type Sealed } from '@tendfold/api'
// Every record passes through here, and @scure/base is slow without a JIT. This one uses the engine's `atob`.
import { fromUint8Array, toUint8Array } from 'js-base64'
import type { AesKey, Cipher } from '../device'
import { publicRandomBytes } from './publicRandom'

const KEY_BYTES = 32
const BLOB_VERSION = 1
/**
 * The highest first byte that counts as a newer file format. Text never starts with so low a byte, so a Wi-Fi login
 * page is not mistaken for one.
 */
const LAST_BLOB_VERSION = 8
const BLOB_HEADER_BYTES = 1 + NONCE_BYTES
const encoder = new TextEncoder()
const decoder = new TextDecoder()

export function randomId(cipher: Cipher): string {
  return idFromBytes(publicRandomBytes(cipher, 16))
}

/** An AES-256 key in base64. */
export function randomKey(cipher: Cipher): string {
  return fromUint8Array(cipher.randomBytes(KEY_BYTES))
}

export function jsonBytes(value: unknown): Uint8Array {
  return encoder.encode(JSON.stringify(value))
}

export function isNewerBlob(blob: Uint8Array): boolean {
  const version = blob[0] ?? 0
  return version > BLOB_VERSION && version <= LAST_BLOB_VERSION
}

/** Encrypts under one key. A ciphertext opens only with the `context` that it was sealed with: see `contexts`. */
export class Sealer {
  private readonly cipher: Cipher
  private readonly raw: string
  private imported: Promise<AesKey> | undefined

  constructor(cipher: Cipher, base64Key: string) {
    this.cipher = cipher
    this.raw = base64Key
  }

  async seal(context: string, plain: Uint8Array): Promise<Sealed> {
    const { nonce, ciphertext } = await this.encrypt(context, plain)
    return { v: SEALED_VERSION, nonce: fromUint8Array(nonce), ct: fromUint8Array(ciphertext) }
  }

  sealJson(context: string, value: unknown): Promise<Sealed> {
    return this.seal(context, jsonBytes(value))
  }

  async openJson(context: string, sealed: Sealed): Promise<unknown> {
    return JSON.parse(decoder.decode(await this.decrypt(context, toUint8Array(sealed.nonce), toUint8Array(sealed.ct))))
  }

  async sealBlob(context: string, plain: Uint8Array): Promise<Uint8Array> {
    const { nonce, ciphertext } = await this.encrypt(context, plain)
    const blob = new Uint8Array(BLOB_HEADER_BYTES + ciphertext.length)
    blob[0] = BLOB_VERSION
    blob.set(nonce, 1)
    blob.set(ciphertext, BLOB_HEADER_BYTES)
    return blob
  }

  openBlob(context: string, blob: Uint8Array): Promise<Uint8Array> {
    return this.decrypt(context, blob.subarray(1, BLOB_HEADER_BYTES), blob.subarray(BLOB_HEADER_BYTES))
  }

  private key(): Promise<AesKey> {
    return (this.imported ??= this.cipher.importKey(toUint8Array(this.raw)))
  }

  private async encrypt(context: string, plain: Uint8Array): Promise<{ nonce: Uint8Array; ciphertext: Uint8Array }> {
    const nonce = publicRandomBytes(this.cipher, NONCE_BYTES)
    return { nonce, ciphertext: await (await this.key()).encrypt(nonce, plain, encoder.encode(context)) }
  }

  private async decrypt(context: string, nonce: Uint8Array, ciphertext: Uint8Array): Promise<Uint8Array> {
    return (await this.key()).decrypt(nonce, ciphertext, encoder.encode(context))
  }
}
