import { ApiError, type ApiErrorCode } from '@tendfold/api'
import { isHeld, type Replica, type LocalSection } from '../replica'
import type { SyncEngine } from '../sync'
import { VaultError, type VaultErrorCode } from '../errors'

export interface Online {
  replica: Replica
  engine: SyncEngine
}

const REFUSALS: Partial<Record<ApiErrorCode, VaultErrorCode>> = {
  invitation_used: 'invitationUsed',
  invitation_expired: 'invitationExpired',
  invitation_withdrawn: 'invitationWithdrawn',
  invitation_own: 'invitationOwn',
  already_member: 'invitationAlreadyHeld',
  too_many_shares: 'tooManyInvitations',
  newer_format: 'newerFormat',
  forbidden: 'viewOnly',
  not_found: 'gone',
  account_erased: 'gone',
}

export function throwForUser(cause: unknown): never {
  throw cause instanceof ApiError ? new VaultError(REFUSALS[cause.code] ?? 'offline', { cause }) : cause
}

/** Syncs, and rejects if that could not be done. */
export async function catchUp({ replica, engine }: Online): Promise<void> {
  await engine.records.run()
  const { syncProblem } = replica.store.getState()
  if (syncProblem === 'unreachable') throw new VaultError('offline')
  if (syncProblem === 'device') throw new VaultError('storageFailed')
}

export function requireSection(replica: Replica, sectionId: string): LocalSection {
  const section = replica.sections.get(sectionId)
  if (!section || !isHeld(replica, section)) throw new VaultError('gone')
  return section
}
