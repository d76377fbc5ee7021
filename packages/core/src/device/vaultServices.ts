import type { Connect } from '@tendfold/api'
import type { BlobFiles, Cipher, Clock, Database, KeyStore } from './storage'

/** All that a vault needs of the phone. */
export interface VaultServices {
  cipher: Cipher
  keyStore: KeyStore
  database: Database
  files: BlobFiles
  clock: Clock
  connect: Connect
}
