import type { Sealed } from '@tendfold/api'
import * as cache from '../cache'
import { contexts, identityOf, jsonBytes, type Sealer } from '../crypto'
import type { Statement, VaultServices } from '../device'
import { openUnlessDamaged, SETTINGS_AFTER_LOSS, storing } from '../replica'
import { isLeavingAccount, settingsSchema } from '../state'
import { readRootSecret } from './rootSecret'

/** Holds the saved rows while there is no cache, so that a crash at that point loses none of them. */
const SALVAGE_FILE = 'salvage'

async function readSalvageFile({ files }: VaultServices): Promise<cache.Salvage | undefined> {
  if (!(await files.list()).includes(SALVAGE_FILE)) return undefined
  const saved = cache.parseJson(new TextDecoder().decode(await files.read(SALVAGE_FILE)))
  return cache.salvageSchema.catch([]).parse(saved)
}

/** Saves what it can of a broken cache, and erases it. The next opening puts the saved rows into a new one. */
export async function discardBrokenCache(services: VaultServices): Promise<void> {
  const { database, files } = services
  // If an earlier try failed after it had erased the cache, its file holds the only copy of the unsent edits.
  const earlier = await readSalvageFile(services)
  const salvage = (await cache.readSalvage(database)).map((rows, index) => [...rows, ...(earlier?.[index] ?? [])])
  await storing(files.write(SALVAGE_FILE, jsonBytes(salvage)))
  await storing(database.erase().then(() => cache.migrateCache(database)))
}

/**
 * A new cache lacks the synced records, so a replacement of the recovery code goes back to downloading. Otherwise it
 * would copy empty sections to the new account, and then erase the old one.
 */
async function restartReplacement(wrapper: Sealer, salvage: cache.Salvage): Promise<Statement[]> {
  const context = contexts.local('settings')
  const sealed = cache.parseJson(cache.savedSettingsIn(salvage)) as Sealed
  const settings = settingsSchema.safeParse(await openUnlessDamaged(wrapper, context, sealed)).data
  if (!settings || !isLeavingAccount(settings.replacement)) return []
  const replacement = { ...settings.replacement, step: 'reading', wait: undefined }
  return [cache.putBox('settings', await wrapper.sealJson(context, { ...settings, replacement }))]
}

/** Call it only on an empty cache. It does nothing unless a broken one was discarded. */
export async function takeInSalvage(services: VaultServices): Promise<void> {
  const { cipher, database, files } = services
  const salvage = await readSalvageFile(services)
  if (!salvage) return
  const statements = cache.putSalvage(salvage)
  const secret = await readRootSecret(services)
  if (secret) {
    const { accountId, wrapper } = identityOf(cipher, secret)
    const settings = await wrapper.sealJson(contexts.local('settings'), { ...SETTINGS_AFTER_LOSS, restoring: true })
    statements.push(...cache.putAccountIfMissing(accountId, JSON.stringify(settings)))
    statements.push(...(await restartReplacement(wrapper, salvage)))
  }
  await database.transact(statements)
  await files.remove(SALVAGE_FILE)
}
