import { isApiError } from '@tendfold/api'
import { formatRecoveryCode, identityOf, parseRecoveryCode } from '../crypto'
import { heldSections, storing, type Replica } from '../replica'
import { isLeavingAccount, isReplacing, type Settings } from '../state'
import { countUnsent } from '../sync'
import { assignCache } from './assignCache'
import { closeVault } from './closeVault'
import { VaultError, type VaultErrorCode } from '../errors'
import { eraseFormerAccount } from './replacing/finishing'
import { ownSections } from './replacing/ownFiles'
import { replacementOf } from './replacing/progress'
import { restoreProgress, type RestoreProgress } from './restoring'
import { forgetEverything, FORGOTTEN_ACCOUNT, keepIncomingSecret, readRootSecret } from './rootSecret'

/** `restore` and `erase` need the server. Once either resolves, the vault is `closed`: open a new one. */
export interface Account {
  recoveryCode(): Promise<string>
  /**
   * Switches a phone that has no relatives of its own over to the account with this code. The phone keeps its settings,
   * and gives up the sections that were shared with it.
   */
  restore(code: string): Promise<void>
  /** How far the first download is, while `settings.restoring`. It changes only when the store does. */
  restoreProgress(): RestoreProgress
  /** Removes all that the user owns from the server, and then everything from this phone. */
  erase(): Promise<void>
}

function clearPhone(replica: Replica): Promise<void> {
  return closeVault(replica, () => forgetEverything(replica.services, replica.identity.accountId))
}

/** For when the server says that the account is erased. During a replacement, that may be a thief's doing. */
export async function followErasure(replica: Replica): Promise<void> {
  if (!isLeavingAccount(replacementOf(replica))) await clearPhone(replica)
}

function refusalOfCode(error: unknown): VaultErrorCode {
  if (isApiError(error, 'unknown_account')) return 'unknownCode'
  if (isApiError(error, 'account_erased')) return 'erasedCode'
  if (isApiError(error, 'newer_format')) return 'newerFormat'
  return isApiError(error, 'unreachable') ? 'restoreOffline' : 'codeUnchecked'
}

async function restore(replica: Replica, code: string, sync: () => Promise<void>): Promise<void> {
  const { services, store } = replica
  const secret = parseRecoveryCode(code)
  if (!secret) throw new VaultError('mistypedCode')
  if (isReplacing(replacementOf(replica))) throw new VaultError('stillReplacing')
  const requireNothingOwned = (): void => {
    if (ownSections(replica).length > 0) throw new VaultError('phoneInUse')
  }
  requireNothingOwned()

  try {
    await services.connect(identityOf(services.cipher, secret).loginToken, services.files).listSections()
  } catch (cause) {
    throw new VaultError(refusalOfCode(cause), { cause })
  }
  // Sync the current account first. It may own relatives that have not been downloaded yet, and replacing it would
  // throw away their only key.
  await sync()
  if (store.getState().settings.restoring && store.getState().syncProblem) throw new VaultError('codeUnchecked')
  for (const section of heldSections(replica)) {
    const isShared = section.access.role !== 'owner'
    if (isShared && (await countUnsent(replica, section)) > 0) throw new VaultError('unsentChanges')
  }

  await closeVault(replica, async () => {
    requireNothingOwned()
    const settings: Settings = {
      ...store.getState().settings,
      restoring: true,
      recoveryCodeSaved: true,
      offersReplacement: true,
      replacement: undefined,
    }
    const mayHaveCopies = heldSections(replica).length > 0
    if (mayHaveCopies) await storing(services.keyStore.set(FORGOTTEN_ACCOUNT, replica.identity.accountId))
    await storing(keepIncomingSecret(services, secret))
    await storing(assignCache(services, secret, settings))
  })
}

export function createAccount(replica: Replica, sync: () => Promise<void>): Account {
  return {
    async recoveryCode() {
      const secret = await readRootSecret(replica.services)
      if (!secret) throw new Error('The secure store has no recovery code')
      return formatRecoveryCode(secret)
    },
    restore: (code) => restore(replica, code, sync),
    restoreProgress: () => restoreProgress(replica),
    async erase() {
      // If the server erased the account but its reply was lost, the next try or the next sync learns of it and clears
      // the phone.
      try {
        await eraseFormerAccount(replica)
        await replica.api.eraseAccount()
      } catch (cause) {
        throw new VaultError('eraseUnconfirmed', { cause })
      }
      await clearPhone(replica)
    },
  }
}
