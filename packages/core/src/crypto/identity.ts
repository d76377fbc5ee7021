import { hkdf } from '@noble/hashes/hkdf.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'
import { base64 } from '@scure/base'
import { accountIdOf } from '@tendfold/api'
import type { Cipher } from '../device'
import { Sealer } from './sealing'

export interface Identity {
  accountId: string
  loginToken: string
  /** Under the wrapping key, which never leaves the device. */
  wrapper: Sealer
  /** A secret that never leaves the device, to derive ids from. */
  idSalt: string
}

/** Splits a secret into a token that the server may see and a key that it may not. */
export function splitSecret(cipher: Cipher, secret: Uint8Array, purpose: string): { token: string; sealer: Sealer } {
  const derive = (use: string): Uint8Array =>
    hkdf(sha256, secret, undefined, utf8ToBytes(`tendfold/${purpose}/${use}`), 32)
  return { token: bytesToHex(derive('token')), sealer: new Sealer(cipher, base64.encode(derive('key'))) }
}

export function identityOf(cipher: Cipher, rootSecret: Uint8Array): Identity {
  const { token, sealer } = splitSecret(cipher, rootSecret, 'account')
  const idSalt = splitSecret(cipher, rootSecret, 'ids').token
  return { accountId: accountIdOf(token), loginToken: token, wrapper: sealer, idSalt }
}
