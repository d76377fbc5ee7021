import { clearCache } from '../cache'
import { formatRecoveryCode, parseRecoveryCode } from '../crypto'
import type { VaultServices } from '../device'

const CURRENT = 'tendfold.recovery-code'
/** The secret of an account that is being restored, until the cache is known to be that account's. */
const INCOMING = 'tendfold.incoming-code'
/** The id of an account that this phone has forgotten, until its copies have left the phone's calendar. */
export const FORGOTTEN_ACCOUNT = 'tendfold.forgotten-account'

export async function readRootSecret({ keyStore }: VaultServices): Promise<Uint8Array | null> {
  return parseRecoveryCode((await keyStore.get(CURRENT)) ?? '')
}

export function keepRootSecret({ keyStore }: VaultServices, secret: Uint8Array): Promise<void> {
  return keyStore.set(CURRENT, formatRecoveryCode(secret))
}

export function keepIncomingSecret({ keyStore }: VaultServices, secret: Uint8Array): Promise<void> {
  return keyStore.set(INCOMING, formatRecoveryCode(secret))
}

/**
 * Finishes a restore that a crash may have interrupted. Of the old and the incoming secret, it keeps the one that opens
 * the cache.
 */
export async function settleIncomingSecret(
  services: VaultServices,
  opensCache: (secret: Uint8Array) => boolean
): Promise<void> {
  const incoming = parseRecoveryCode((await services.keyStore.get(INCOMING)) ?? '')
  if (!incoming) return
  if (opensCache(incoming)) await keepRootSecret(services, incoming)
  await services.keyStore.remove(INCOMING)
}

/** The secret goes last, so that an interruption never leaves data without its key. */
export async function forgetEverything({ database, files, keyStore }: VaultServices, accountId: string): Promise<void> {
  await keyStore.set(FORGOTTEN_ACCOUNT, accountId)
  await database.transact(clearCache())
  for (const id of await files.list()) await files.remove(id)
  await keyStore.remove(CURRENT)
}
