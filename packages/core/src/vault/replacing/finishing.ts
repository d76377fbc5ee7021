import { sectionsWithUnsent } from '../../cache'
import type { Replica } from '../../replica'
import type { SyncEngine } from '../../sync'
import { decryptOwnSections, isAnyFileOnlyOn, ownSections } from './ownFiles'
import { keepProgress, replacementOf } from './progress'
import { dropReplacingNote } from './resuming'

/** Does nothing unless a replacement has left an account behind. It is harmless to repeat. */
export async function eraseFormerAccount(replica: Replica): Promise<void> {
  const { services } = replica
  const loginToken = replacementOf(replica)?.formerLoginToken
  if (loginToken) await services.connect(loginToken, services.files).eraseAccount()
}

async function serverHasEverything(replica: Replica): Promise<boolean> {
  const unsent = await sectionsWithUnsent(replica.services.database)
  if (ownSections(replica).some(({ id }) => unsent.has(id))) return false
  await decryptOwnSections(replica)
  return !(await isAnyFileOnlyOn('phone', replica))
}

/** Until the new code is saved and would bring everything back, the old account is the only copy off this phone. */
export async function finishReplacing(replica: Replica, engine: SyncEngine): Promise<void> {
  if (!replica.store.getState().settings.recoveryCodeSaved) return
  await engine.files.settled()
  if (!(await serverHasEverything(replica))) return
  await eraseFormerAccount(replica)
  await dropReplacingNote(replica.services)
  await keepProgress(replica, (now) => now && { ...now, step: 'done', formerLoginToken: undefined })
}
