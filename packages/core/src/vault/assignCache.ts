import { clearCache, putAccountId, putBox } from '../cache'
import { identityOf, places } from '../crypto'
import type { Settings } from './settings'
import type { VaultServices } from './vault'

/** Empties the cache and gives it to the account with this secret, in one transaction. */
export async function assignCache(
  { cipher, database }: VaultServices,
  secret: Uint8Array,
  settings: Partial<Settings>
): Promise<void> {
  const { accountId, wrapper } = identityOf(cipher, secret)
  const sealed = await wrapper.sealJson(places.local('settings'), settings)
  await database.transact([...clearCache(), putAccountId(accountId), putBox('settings', sealed)])
}
