import { isApiError } from '@tendfold/api'
import { formatRecoveryCode, identityOf, parseRecoveryCode } from '../crypto'
import { heldSections, storing, type Replica } from '../replica'
import { assignCache } from './assignCache'
import { VaultError, type VaultErrorCode } from '../errors'
import { restoreProgress, type RestoreProgress } from './restoring'
import { forgetEverything, keepIncomingSecret, readRootSecret } from './rootSecret'

/** `restore` and `erase` need the server. Once either resolves, the vault is `closed`: open a new one. */
export interface Account {
  recoveryCode(): Promise<string>
  /** Switches a phone that has no relatives over to the account with this code. The phone keeps its settings. */
  restore(code: string): Promise<void>
  /** How far the first download is, while `settings.restoring`. It changes only when the store does. */
  restoreProgress(): RestoreProgress
  /** Removes all that the user owns from the server, and then everything from this phone. */
  erase(): Promise<void>
}

/**
 * Closes the vault after one last change to its storage. A second call does nothing, because by then the storage
 * belongs to another account.
 */
function closeVault(replica: Replica, lastChange: () => Promise<void>): Promise<void> {
  return replica.exclusive(async () => {
    if (replica.store.getState().closed) return
    await lastChange()
    replica.sections.clear()
    replica.blobs.clear()
    replica.store.setState({ closed: true, relatives: [], sections: {}, contents: {}, blobs: {}, notices: [] })
  })
}

export function clearPhone(replica: Replica): Promise<void> {
  return closeVault(replica, () => forgetEverything(replica.services, replica.identity.accountId))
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
  const requireEmptyPhone = (): void => {
    if (heldSections(replica).length > 0) throw new VaultError('phoneInUse')
  }
  requireEmptyPhone()

  try {
    await services.connect(identityOf(services.cipher, secret).loginToken, services.files).listSections()
  } catch (cause) {
    throw new VaultError(refusalOfCode(cause), { cause })
  }
  // Sync the current account first. It may own relatives that have not been downloaded yet, and replacing it would
  // throw away their only key.
  await sync()
  if (store.getState().settings.restoring && store.getState().syncProblem) throw new VaultError('codeUnchecked')

  await closeVault(replica, async () => {
    requireEmptyPhone()
    const settings = { ...store.getState().settings, restoring: true, recoveryCodeSaved: true }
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
      await replica.api.eraseAccount().catch((cause: unknown) => {
        throw new VaultError('eraseUnconfirmed', { cause })
      })
      await clearPhone(replica)
    },
  }
}
