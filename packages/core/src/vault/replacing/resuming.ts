import { identityOf } from '../../crypto'
import type { VaultServices } from '../../device'
import { storing, type Replica } from '../../replica'
import { isReplacing } from '../../state'
import { LOGIN_BEING_REPLACED, readRootSecret } from '../rootSecret'
import { keepProgress, peopleToInvite, replacementOf } from './progress'

/*
 * A replacement's progress is in the settings, which damage can take. The phone would then go back to sending new
 * passwords to the account that a thief holds. So the secure store also notes which account is being left.
 */

export function noteReplacing({ services, identity }: Replica): Promise<void> {
  return storing(services.keyStore.set(LOGIN_BEING_REPLACED, identity.loginToken))
}

export function noteReplaced({ keyStore }: VaultServices): Promise<void> {
  return keyStore.remove(LOGIN_BEING_REPLACED)
}

/** Takes up a replacement that the settings have lost. Call it before the first sync. */
export async function resumeLostReplacement(replica: Replica): Promise<void> {
  if (isReplacing(replacementOf(replica))) return
  const formerLoginToken = await replica.services.keyStore.get(LOGIN_BEING_REPLACED)
  if (!formerLoginToken) return
  const hasMoved = formerLoginToken !== replica.identity.loginToken
  const resuming = keepProgress(replica, () =>
    hasMoved
      ? { step: 'sending', toInvite: [], formerLoginToken }
      : { step: 'reading', toInvite: peopleToInvite(replica) }
  )
  // A phone with no storage left must still open. The next launch tries again.
  await resuming.catch(() => undefined)
}

/**
 * Call it when the cache is empty. If the phone had already moved, the old account may now hold the only copy of what
 * was not yet sent to the new one, so the note must not lead to its being erased.
 */
export async function spareFormerAccount(services: VaultServices): Promise<void> {
  const noted = await services.keyStore.get(LOGIN_BEING_REPLACED)
  if (!noted) return
  const secret = await readRootSecret(services)
  if (!secret || identityOf(services.cipher, secret).loginToken !== noted) await noteReplaced(services)
}
