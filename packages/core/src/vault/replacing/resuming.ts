import { identityOf } from '../../crypto'
import type { VaultServices } from '../../device'
import { storing, type Replica } from '../../replica'
import { isReplacing, type Replacement } from '../../state'
import { readRootSecret } from '../rootSecret'
import { keepProgress, peopleToInvite, replacementOf } from './progress'

/*
 * A replacement's progress is in the settings, which damage can take. The phone would then go back to sending new
 * passwords to the account that a thief holds. So the secure store also has a note of the replacement.
 */

/** Holds the old account's login token and, after a space, the new account's id once there is one. */
const NOTE = 'tendfold.replacement'

async function readNote({ keyStore }: VaultServices): Promise<{ formerLoginToken?: string; newAccountId?: string }> {
  const [formerLoginToken, newAccountId] = (await keyStore.get(NOTE))?.split(' ') ?? []
  return { formerLoginToken, newAccountId }
}

export function noteReplacing({ services, identity }: Replica, newAccountId = ''): Promise<void> {
  return storing(services.keyStore.set(NOTE, `${identity.loginToken} ${newAccountId}`))
}

export function dropReplacingNote({ keyStore }: VaultServices): Promise<void> {
  return keyStore.remove(NOTE)
}

async function notedReplacement(replica: Replica): Promise<Replacement | undefined> {
  const { formerLoginToken, newAccountId } = await readNote(replica.services)
  if (formerLoginToken === replica.identity.loginToken) return { step: 'reading', toInvite: peopleToInvite(replica) }
  return newAccountId === replica.identity.accountId ? { step: 'sending', toInvite: [], formerLoginToken } : undefined
}

/** Takes up a replacement that the settings have lost. Call it before the first sync. */
export async function resumeLostReplacement(replica: Replica): Promise<void> {
  const lost = isReplacing(replacementOf(replica)) ? undefined : await notedReplacement(replica)
  // A phone with no storage left must still open. The next launch tries again.
  if (lost) await keepProgress(replica, () => lost).catch(() => undefined)
}

/**
 * Call it when the cache is empty. If the phone had already moved, the old account may now hold the only copy of what
 * was not yet sent to the new one, so the note must not lead to its being erased.
 */
export async function spareFormerAccount(services: VaultServices): Promise<void> {
  const { formerLoginToken } = await readNote(services)
  if (!formerLoginToken) return
  const secret = await readRootSecret(services)
  if (!secret || identityOf(services.cipher, secret).loginToken !== formerLoginToken) await dropReplacingNote(services)
}
