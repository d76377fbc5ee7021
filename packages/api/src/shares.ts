import { requireShareable } from './access'
import { ApiError } from './errors'
import { claimIdOf } from './ids'
import { INVITATION_DAYS, MAX_LISTED_SHARES, MAX_SHARES } from './limits'
import type { Claim, Invitation, NewShare, RoleChange, Share } from './schemas/shares'

const INVITATION_MS = INVITATION_DAYS * 24 * 60 * 60_000

/**
 * A section and its shares. The functions in this file change neither: they return the shares to store, or throw a
 * refusal.
 */
export interface SharedSection {
  id: string
  profileId: string
  ownerId: string
  keyId: string | null
  shares: Share[]
}

/** An ended share keeps nothing that opens the section. */
export function endedShare(share: Share): Share {
  return { ...share, status: 'removed', ringBox: null, inviteBox: null, memberBox: null }
}

export function hasExpired(share: Share, now: number): boolean {
  return share.expiresAt <= now
}

function requireShare({ shares }: SharedSection, shareId: string): Share {
  const share = shares.find(({ id }) => id === shareId)
  if (!share) throw new ApiError('not_found', 'There is no such share')
  return share
}

export function unclaimedShare(given: NewShare, expiresAt: number): Share {
  return { ...given, expiresAt, status: 'invited', revision: 0, memberId: null, memberBox: null, left: false }
}

export function invitedShare(section: SharedSection, given: NewShare, now: number): Share {
  requireShareable(section)
  const repeated = section.shares.find(({ id }) => id === given.id)
  if (repeated) return repeated
  if (given.keyId !== section.keyId) throw new ApiError('stale_key', 'The section has a newer key')
  if (section.shares.length >= MAX_SHARES) {
    throw new ApiError('too_many_shares', `A section can have at most ${MAX_SHARES} invitations`)
  }
  return unclaimedShare(given, now + INVITATION_MS)
}

/**
 * Setting the role that a share already has still raises its revision, so that it wins over an older choice which
 * another of the owner's phones may send later.
 */
export function shareWithRole(section: SharedSection, shareId: string, change: RoleChange, now: number): Share {
  const share = requireShare(section, shareId)
  if (share.status === 'removed') throw new ApiError('not_found', 'The share has ended')
  const { role, revision = share.revision } = change
  // A request that was held up on its way must not undo a later one.
  if (revision < share.revision && role !== share.role) throw new ApiError('stale_access', 'The role has changed since')
  return { ...share, role, revision: Math.max(share.revision + 1, now) }
}

/** Someone who leaves gives up every share that they hold of the section. */
export function sharesLeftBy({ shares }: Pick<SharedSection, 'shares'>, memberId: string): Share[] {
  return shares
    .filter((share) => share.memberId === memberId && share.status !== 'removed')
    .map((share) => ({ ...endedShare(share), left: true }))
}

/** The owner may end any share, and a member only their own. */
export function sharesEndedBy(section: SharedSection, accountId: string, shareId: string): Share[] {
  if (accountId === section.ownerId) {
    const share = requireShare(section, shareId)
    return share.status === 'removed' ? [] : [endedShare(share)]
  }
  const own = sharesLeftBy(section, accountId)
  if (!own.some(({ id }) => id === shareId)) throw new ApiError('forbidden', 'Only the owner can do this')
  return own
}

/**
 * Takes the shares that the owner's phone sent, except for any change that would undo a removal or reopen an
 * invitation.
 */
export function replayedShares(section: SharedSection, given: Share[], now: number): Share[] {
  const stored = new Map(section.shares.map((share) => [share.id, share]))
  if (stored.size + given.filter(({ id }) => !stored.has(id)).length > MAX_LISTED_SHARES) {
    throw new ApiError('too_many_shares', `An access list can have at most ${MAX_LISTED_SHARES} lines`)
  }
  return given.map((share) => {
    const current = stored.get(share.id)
    // After a restore, the server may have ended a share without knowing who had accepted it. Keep the member that the
    // owner names, so that they are told it has ended.
    if (current?.status === 'removed') return { ...current, memberId: current.memberId ?? share.memberId }
    if (share.status === 'removed') return endedShare(share)
    const isOpen = share.status === 'invited' && !hasExpired(share, now) && current?.inviteBox !== null
    const expiresAt = current?.expiresAt ?? Math.min(share.expiresAt, now + INVITATION_MS)
    return { ...share, expiresAt, inviteBox: isOpen ? share.inviteBox : null }
  })
}

/** Also the answer for a token that the server has never seen. */
export function invitationWithdrawn(): ApiError {
  return new ApiError('invitation_withdrawn', 'The invitation was withdrawn')
}

export function sectionDeleted(): ApiError {
  return new ApiError('section_deleted', 'The section was deleted')
}

function invitationUsed(): ApiError {
  return new ApiError('invitation_used', 'The invitation has been used')
}

export function invitationFor(section: SharedSection, claimId: string, accountId: string, now: number): Invitation {
  const share = section.shares.find((candidate) => candidate.claimId === claimId)
  if (!share) throw invitationWithdrawn()
  if (section.ownerId === accountId) throw new ApiError('invitation_own', 'The invitation is your own')
  if (share.left || (share.memberId ?? accountId) !== accountId) throw invitationUsed()
  if (share.status === 'removed') throw invitationWithdrawn()

  const place = { sectionId: section.id, profileId: section.profileId, shareId: share.id, role: share.role }
  if (share.memberBox) return { ...place, claimed: true, box: share.memberBox }
  if (!share.inviteBox || hasExpired(share, now)) {
    throw new ApiError('invitation_expired', `An invitation lasts ${INVITATION_DAYS} days`)
  }
  if (section.shares.some(({ memberId, status }) => memberId === accountId && status === 'accepted')) {
    throw new ApiError('already_member', 'You already hold this section')
  }
  return { ...place, claimed: false, box: share.inviteBox }
}

export function sharesClaimedBy(section: SharedSection, memberId: string, claim: Claim, now: number): Share[] {
  const claimId = claimIdOf(claim.claimToken)
  const share = section.shares.find((candidate) => candidate.claimId === claimId)
  if (!share) throw invitationWithdrawn()
  const { memberBox } = claim
  // Leaving is harmless to repeat. A phone would take a refusal for a removal, and no longer tell a restored server.
  if (!memberBox && share.left && share.memberId === memberId) return []
  if (claim.sectionId && share.status === 'removed') throw invitationUsed()
  if (!memberBox && (share.memberId ?? memberId) === memberId) return [{ ...endedShare(share), memberId, left: true }]
  const { claimed } = invitationFor(section, claimId, memberId, now)
  return claimed ? [] : [{ ...share, status: 'accepted', memberId, memberBox, inviteBox: null }]
}
