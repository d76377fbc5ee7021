import { migrateCache, parseJson, putAccountIfMissing, putSalvage, readSalvage, salvageSchema } from '../cache'
import { contexts, identityOf, jsonBytes } from '../crypto'
import type { VaultServices } from '../device'
import { SETTINGS_AFTER_LOSS, storing } from '../replica'
import { readRootSecret } from './rootSecret'

/** Holds the saved rows while there is no cache, so that a crash at that point loses none of them. */
const SALVAGE_FILE = 'salvage'

/** Saves what it can of a broken cache, and erases it. The next opening puts the saved rows into a new one. */
export async function discardBrokenCache({ database, files }: VaultServices): Promise<void> {
  await storing(files.write(SALVAGE_FILE, jsonBytes(await readSalvage(database))))
  await storing(database.erase().then(() => migrateCache(database)))
}

/** Call it only on an empty cache. It does nothing unless a broken one was discarded. */
export async function takeInSalvage(services: VaultServices): Promise<void> {
  const { cipher, database, files } = services
  if (!(await files.list()).includes(SALVAGE_FILE)) return
  const saved = parseJson(new TextDecoder().decode(await files.read(SALVAGE_FILE)))
  const statements = putSalvage(salvageSchema.catch([]).parse(saved))
  const secret = await readRootSecret(services)
  if (secret) {
    const { accountId, wrapper } = identityOf(cipher, secret)
    const settings = await wrapper.sealJson(contexts.local('settings'), { ...SETTINGS_AFTER_LOSS, restoring: true })
    statements.push(...putAccountIfMissing(accountId, JSON.stringify(settings)))
  }
  await database.transact(statements)
  await files.remove(SALVAGE_FILE)
}
