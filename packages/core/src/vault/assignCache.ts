import { clearCache, putAccountId, putBox } from '../cache'
import { identityOf, contexts } from '../crypto'
import type { Settings } from '../state'
import type { VaultServices } from '../device'

/** Empties the cache and gives it to the account with this secret, in one transaction. */
export async function assignCache(
  { cipher, database }: VaultServices,
  secret: Uint8Array,
  settings: Partial<Settings>
): Promise<void> {
  const { accountId, wrapper } = identityOf(cipher, secret)
  const sealed = await wrapper.sealJson(contexts.local('settings'), settings)
  await database.transact([...clearCache(), putAccountId(accountId), putBox('settings', sealed)])
}
