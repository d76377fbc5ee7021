import type { Sealed } from '@tendfold/api'
import { isNewerSealed, mendFromSpare, parseJson, readCopies } from '../cache'
import { contexts, type Sealer } from '../crypto'
import { VaultError } from '../errors'
import type { Settings } from '../state'
import type { Replica } from './replica'

type Keyholder = Pick<Replica, 'services' | 'identity'>

export const DAMAGED = Symbol('damaged')

/** Stands in for settings that are lost. Nobody can tell whether the lock was on, so it is. */
export const SETTINGS_AFTER_LOSS: Partial<Settings> = { lockEnabled: true, lockTimeoutSec: 0 }

/**
 * Gives `DAMAGED` only if the ciphertext is at fault. The phone's cipher can fail too, and that must not cost any data,
 * so it has to pass a round trip and then refuse the ciphertext a second time.
 */
export async function openUnlessDamaged(sealer: Sealer, context: string, sealed: Sealed): Promise<unknown> {
  try {
    return await sealer.openJson(context, sealed)
  } catch {
    await sealer.openJson(context, await sealer.sealJson(context, null))
    return sealer.openJson(context, sealed).catch(() => DAMAGED)
  }
}

/** Opens what is sealed under the wrapping key, mending it from its spare if need be. Undefined if there is none. */
export async function openSpared(
  { services: { database }, identity }: Keyholder,
  part: 'box' | 'access',
  key: string
): Promise<unknown> {
  const open = async (text: string | null): Promise<unknown> =>
    text === null ? DAMAGED : openUnlessDamaged(identity.wrapper, contexts.local(key), parseJson(text) as Sealed)

  const { first, spare } = await readCopies(database, part, key)
  if (first === null && spare === null) return undefined
  const value = await open(first)
  if (value !== DAMAGED) return value
  const spared = await open(spare)
  if (spared !== DAMAGED) await mendFromSpare(database, part, key)
  else if (isNewerSealed(parseJson(first ?? ''))) throw new VaultError('newerFormat')
  return spared
}

/** Undefined if there is no such box. One that is beyond mending counts as absent, unless `ifDamaged` gives a value. */
export async function openBox(keyholder: Keyholder, name: string, ifDamaged?: () => unknown): Promise<unknown> {
  const value = await openSpared(keyholder, 'box', name)
  return value === DAMAGED ? ifDamaged?.() : value
}
