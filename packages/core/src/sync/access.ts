import { endedShare, type JoinedSection, type OwnedSection, type Share } from '@tendfold/api'
import { z } from 'zod'
import { excludedShares, excludeShares, mergeRings, openRing, contexts, Sealer, sealRing } from '../crypto'
import type { MemberAccess, OwnerAccess, Replica } from '../replica'

const memberBoxSchema = z.object({ key: z.string(), claimToken: z.string().optional() })
const ownerBoxSchema = z.object({ key: z.string(), name: z.string() })
type OwnerBox = z.infer<typeof ownerBoxSchema>

/** Joins two versions of a share, either of which may have missed changes. */
export function mergeShare(ours: Share, theirs: Share): Share {
  const { memberId, memberBox } = theirs.memberId ? theirs : ours
  const { role, revision } = ours.revision > theirs.revision ? ours : theirs
  // A restored server can let a used invitation be claimed again. Two people then hold its key, so it must end.
  const claimedTwice = ours.memberId !== null && ours.memberId !== memberId
  const ended = claimedTwice || ours.status === 'removed' || theirs.status === 'removed'
  const merged: Share = {
    ...theirs,
    memberId,
    memberBox,
    role,
    revision,
    status: memberId ? 'accepted' : 'invited',
    inviteBox: memberId || !ours.inviteBox ? null : theirs.inviteBox,
    left: ours.left || theirs.left,
  }
  return ended ? endedShare(merged) : merged
}

function sameShare(ours: Share, theirs: Share | undefined): boolean {
  if (ours.status !== theirs?.status || ours.memberId !== theirs.memberId) return false
  // The server changes nothing else of a share that has ended.
  if (ours.status === 'removed') return true
  const sameFields = (['role', 'revision', 'keyId'] as const).every((field) => ours[field] === theirs[field])
  return sameFields && ours.inviteBox?.nonce === theirs.inviteBox?.nonce
}

/** Undefined for a share that this account did not make. */
async function openOwnerBox({ identity }: Replica, sectionId: string, share: Share): Promise<OwnerBox | undefined> {
  const opened = await identity.wrapper
    .openJson(contexts.ownerBox(sectionId, share.id), share.ownerBox)
    .catch(() => null)
  return ownerBoxSchema.safeParse(opened).data
}

/**
 * Joins what this phone and the server know of a section's keys and shares, and adds a key if a share has ended.
 * The result's `mark` is null if the server lacks some of it.
 */
export async function ownerAccess(replica: Replica, listed: OwnedSection, ours?: OwnerAccess): Promise<OwnerAccess> {
  const { cipher } = replica.services
  const theirRing = await openRing(replica.identity.wrapper, listed.id, listed.ringBox)
  const knownRing = mergeRings(ours?.ring ?? theirRing, theirRing)
  const theirs = new Map(listed.shares.map((share) => [share.id, share]))
  const merged = new Map(theirs)
  for (const share of ours?.shares ?? []) merged.set(share.id, mergeShare(share, theirs.get(share.id) ?? share))

  const excluded = excludedShares(knownRing)
  const live = new Map<string, OwnerBox>()
  for (const share of merged.values()) {
    const box = share.status !== 'removed' && !excluded.has(share.id) && (await openOwnerBox(replica, listed.id, share))
    if (box) live.set(share.id, box)
  }
  const ring = excludeShares(
    cipher,
    knownRing,
    [...merged.keys()].filter((id) => !live.has(id))
  )
  const keyId = ring[0].id
  const ringIsNews = ring.length > theirRing.length || listed.keyId !== keyId

  const shares = await Promise.all(
    [...merged.values()].map(async (share): Promise<Share> => {
      const box = live.get(share.id)
      if (!box) return endedShare(share)
      const hasLapsed = share.status === 'invited' && !share.inviteBox
      if (hasLapsed || (!ringIsNews && share.keyId === keyId)) return share
      return { ...share, keyId, ringBox: await sealRing(new Sealer(cipher, box.key), listed.id, ring) }
    })
  )
  const agreed = !ringIsNews && shares.every((share) => sameShare(share, theirs.get(share.id)))
  return {
    role: 'owner',
    profileId: listed.profileId,
    zoneName: listed.zoneName,
    deleted: ours?.deleted,
    ring,
    shares,
    names: Object.fromEntries([...live].map(([id, { name }]) => [id, name])),
    removing: agreed ? undefined : ours?.removing,
    mark: agreed ? listed.accessMark : null,
  }
}

export function memberAccessMark({ shareId, role, ringBox }: JoinedSection): string {
  return `${shareId}/${role}/${ringBox.nonce}`
}

export async function openMemberBox(
  { identity }: Replica,
  { id, shareId, memberBox }: JoinedSection
): Promise<z.infer<typeof memberBoxSchema>> {
  return memberBoxSchema.parse(await identity.wrapper.openJson(contexts.memberBox(id, shareId), memberBox))
}

export async function memberAccess(
  replica: Replica,
  listed: JoinedSection,
  ours?: MemberAccess
): Promise<MemberAccess> {
  const { id, profileId, role, shareId, ringBox } = listed
  const { key } = await openMemberBox(replica, listed)
  const ring = await openRing(new Sealer(replica.services.cipher, key), id, ringBox)
  return {
    role,
    profileId,
    shareId,
    ring: mergeRings(ours?.ring ?? ring, ring),
    mark: memberAccessMark(listed),
    stalledSince: ours?.stalledSince,
  }
}
