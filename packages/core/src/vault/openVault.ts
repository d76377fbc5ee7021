import { isBrokenCache, mendFromSpare, migrateCache, readAccountId, readCopies } from '../cache'
import { identityOf, parseRecoveryCode, ROOT_SECRET_BYTES } from '../crypto'
import { openReplica } from '../replica'
import { assignCache } from './assignCache'
import { createVault } from './createVault'
import { VaultError } from '../errors'
import { takeInSalvage } from './rebuildCache'
import { resumeLostReplacement, spareFormerAccount } from './replacing/resuming'
import { forgetEverything, keepRootSecret, readRootSecret, settleIncomingSecret } from './rootSecret'
import type { Opening, Vault } from './vault'
import type { VaultServices } from '../device'

async function open(services: VaultServices, secret: Uint8Array): Promise<Vault> {
  const replica = await openReplica(services, identityOf(services.cipher, secret))
  await resumeLostReplacement(replica)
  return createVault(replica)
}

/** Gives an empty cache to a new account, or to the one whose secret this phone still has. */
async function begin(services: VaultServices, kept: Uint8Array | null = null): Promise<Vault> {
  const secret = kept ?? services.cipher.randomBytes(ROOT_SECRET_BYTES)
  await keepRootSecret(services, secret)
  await assignCache(services, secret, { restoring: kept !== null })
  return open(services, secret)
}

/** A damaged account id would make the cache look like someone else's. The secret tells which copy of it is right. */
async function mendAccountId(services: VaultServices): Promise<void> {
  const { spare } = await readCopies(services.database, 'account', '')
  const secret = spare !== null && (await readRootSecret(services))
  if (secret && identityOf(services.cipher, secret).accountId === spare)
    await mendFromSpare(services.database, 'account', '')
}

async function openCache(services: VaultServices): Promise<Opening> {
  await migrateCache(services.database)
  if ((await readAccountId(services.database)) === undefined) {
    await spareFormerAccount(services)
    await takeInSalvage(services)
  }
  await mendAccountId(services)
  const accountId = await readAccountId(services.database)
  const opensCache = (candidate: Uint8Array): boolean => identityOf(services.cipher, candidate).accountId === accountId
  await settleIncomingSecret(services, opensCache)
  const secret = await readRootSecret(services)

  // The secure store can outlive an uninstall. Its secret then brings the account back.
  if (accountId === undefined) return { status: 'ready', vault: await begin(services, secret) }
  if (secret && opensCache(secret)) return { status: 'ready', vault: await open(services, secret) }
  return {
    status: 'needsRecovery',
    async recover(code) {
      const typed = parseRecoveryCode(code)
      if (!typed) throw new VaultError('mistypedCode')
      if (!opensCache(typed)) throw new VaultError('wrongCode')
      await keepRootSecret(services, typed)
      const vault = await open(services, typed)
      // This fails on a phone with no storage left, which must still open. The only cost is that the user is asked
      // again to save the code.
      await vault.updateSettings({ recoveryCodeSaved: true }).catch(() => undefined)
      return vault
    },
    async startOver() {
      await forgetEverything(services, accountId)
      return begin(services)
    },
  }
}

/** Opens what this phone holds, or starts an account if it holds nothing. It needs no network. */
export async function openVault(services: VaultServices): Promise<Opening> {
  try {
    return await openCache(services)
  } catch (error) {
    if (!isBrokenCache(error)) throw error
    return { status: 'damaged' }
  }
}
