import { serially, type SerialTask } from '../../pacing'
import type { Replica } from '../../replica'
import type { Sharing } from '../../sharing'
import { isReplacing, type FormerRecipient } from '../../state'
import type { SyncEngine } from '../../sync'
import { closeVault } from '../closeVault'
import { copyToNewAccount } from './copyAccount'
import { finishReplacing } from './finishing'
import { leaveOldAccount, type Leaving } from './leaving'
import { decryptOwnSections } from './ownFiles'
import { keepProgress, peopleToInvite, replacementOf } from './progress'
import { noteReplacing } from './resuming'

/** Moves the user's relatives to an account with a new recovery code. `settings.replacement` says how far it has got. */
export interface CodeReplacement {
  /** Needs no network. Each sync then takes the steps that it can. */
  begin(): Promise<void>
  /** Goes on without whatever the old account will not hand over. */
  stopWaiting(): Promise<void>
  /** The step `copying`. It closes the vault, so the app calls it at a moment when no form is open. */
  moveToNewAccount(): Promise<void>
  /** Takes someone off the list of people to invite again. */
  markInvited(person: FormerRecipient): Promise<void>
  /** Forgets a replacement that is `done`, with its lists. */
  dismiss(): Promise<void>
}

export function createCodeReplacement(replica: Replica): CodeReplacement {
  return {
    async begin() {
      if (isReplacing(replacementOf(replica))) return
      await noteReplacing(replica)
      await keepProgress(replica, (now) =>
        isReplacing(now) ? now : { step: 'reading', toInvite: peopleToInvite(replica, now?.toInvite) }
      )
    },
    stopWaiting: () => keepProgress(replica, (now) => (now?.step === 'reading' ? { ...now, wait: 'waived' } : now)),
    async moveToNewAccount() {
      if (replacementOf(replica)?.step !== 'copying') return
      await decryptOwnSections(replica)
      await closeVault(replica, () => copyToNewAccount(replica))
    },
    markInvited: (person) =>
      keepProgress(
        replica,
        (now) => now && { ...now, toInvite: now.toInvite.filter(({ shareId }) => shareId !== person.shareId) }
      ),
    dismiss: () => keepProgress(replica, (now) => (isReplacing(now) ? now : undefined)),
  }
}

/** Gives the task, to run after each sync, that takes the steps of a replacement which need the server. */
export function createReplacementSteps(replica: Replica, engine: SyncEngine, sharing: Sharing): SerialTask {
  const leaving: Leaving = { replica, engine, sharing, soundBlobIds: new Set() }

  async function takeStep(): Promise<void> {
    if (replica.store.getState().closed) return
    const step = replacementOf(replica)?.step
    if (step === 'reading') await leaveOldAccount(leaving)
    if (step === 'sending') await finishReplacing(replica, engine)
  }
  // After a failure the step stays as it is, and the next sync tries it again.
  return serially(() => takeStep().catch(() => undefined))
}
