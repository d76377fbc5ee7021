import { clearCache } from '../cache'
import { formatRecoveryCode, parseRecoveryCode } from '../crypto'
import type { VaultServices } from './vault'

const ENTRY_NAME = 'tendfold.recovery-code'

export async function readRootSecret({ keyStore }: VaultServices): Promise<Uint8Array | null> {
  return parseRecoveryCode((await keyStore.get(ENTRY_NAME)) ?? '')
}

export function keepRootSecret({ keyStore }: VaultServices, secret: Uint8Array): Promise<void> {
  return keyStore.set(ENTRY_NAME, formatRecoveryCode(secret))
}

/** The secret goes last, so that an interruption never leaves data without its key. */
export async function forgetEverything({ database, files, keyStore }: VaultServices): Promise<void> {
  await clearCache(database)
  for (const id of await files.list()) await files.remove(id)
  await keyStore.remove(ENTRY_NAME)
}
