import { migrateCache, putAccountId, readAccountId } from '../cache'
import { identityOf, parseRecoveryCode, ROOT_SECRET_BYTES } from '../crypto'
import { openReplica } from '../replica'
import { createVault } from './createVault'
import { VaultError } from './errors'
import { forgetEverything, keepRootSecret, readRootSecret } from './rootSecret'
import type { Opening, Vault, VaultServices } from './vault'

async function open(services: VaultServices, secret: Uint8Array): Promise<Vault> {
  return createVault(await openReplica(services, identityOf(services.cipher, secret)))
}

/** Gives an empty cache to an account. */
async function begin(services: VaultServices, secret = services.cipher.randomBytes(ROOT_SECRET_BYTES)): Promise<Vault> {
  await keepRootSecret(services, secret)
  await services.database.transact([putAccountId(identityOf(services.cipher, secret).accountId)])
  return open(services, secret)
}

/** Opens what this phone holds, or starts an account if it holds nothing. It needs no network. */
export async function openVault(services: VaultServices): Promise<Opening> {
  await migrateCache(services.database)
  const [secret, accountId] = await Promise.all([readRootSecret(services), readAccountId(services.database)])
  const opensCache = (candidate: Uint8Array): boolean => identityOf(services.cipher, candidate).accountId === accountId

  // The secure store can outlive an uninstall. Its secret then brings the account back.
  if (accountId === undefined) return { status: 'ready', vault: await begin(services, secret ?? undefined) }
  if (secret && opensCache(secret)) return { status: 'ready', vault: await open(services, secret) }
  return {
    status: 'needsRecovery',
    async recover(code) {
      const typed = parseRecoveryCode(code)
      if (!typed) throw new VaultError('mistypedCode')
      if (!opensCache(typed)) throw new VaultError('wrongCode')
      await keepRootSecret(services, typed)
      return open(services, typed)
    },
    async startOver() {
      await forgetEverything(services)
      return begin(services)
    },
  }
}
