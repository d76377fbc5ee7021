import {
  claimIdOf,
  endedShare,
  isApiError,
  MAX_SHARES,
  unclaimedShare,
  type MemberRole,
  type NewShare,
  type OwnedSection,
  type Share,
  type ShareAddress,
} from '@tendfold/api'
import { excludeShares, contexts, randomId, randomKey, Sealer, sealRing } from '../crypto'
import { alter, coverOf, type Changeset, type OwnerAccess, type Replica, type LocalSection } from '../replica'
import { listSections, mergeShare, sendAccess } from '../sync'
import { VaultError } from '../errors'
import { formatInvitationLink, INVITATION_SECRET_BYTES } from './link'
import { shareSecretAt, type InvitationBox, type ShareSecret } from './invitationBox'
import { catchUp, requireSection, type Online } from './online'
import type { NewInvitation, RemovalOutcome, SectionOffer } from './sharing'

function requireOwner({ access }: LocalSection): OwnerAccess {
  if (access.role !== 'owner') throw new VaultError('viewOnly')
  return access
}

/** Stores new or changed shares on this phone. If one has ended, the section gets a new key in the same transaction. */
function putShares(
  replica: Replica,
  changes: Changeset,
  section: LocalSection,
  changed: Share[],
  { names, removing }: Partial<Pick<OwnerAccess, 'names' | 'removing'>>
): Promise<void> {
  const access = requireOwner(section)
  const shares = new Map(access.shares.map((share) => [share.id, share]))
  for (const share of changed) shares.set(share.id, mergeShare(share, shares.get(share.id) ?? share))
  const endedIds = [...shares.values()].filter(({ status }) => status === 'removed').map(({ id }) => id)
  return changes.putAccess(section, {
    ...access,
    shares: [...shares.values()],
    names: { ...access.names, ...names },
    removing: removing ? { ...access.removing, ...removing } : access.removing,
    ring: excludeShares(replica.services.cipher, access.ring, endedIds),
    mark: null,
  })
}

function keepShare(replica: Replica, sectionId: string, share: Share, names?: OwnerAccess['names']): Promise<void> {
  return alter(replica, (changes) =>
    putShares(replica, changes, requireSection(replica, sectionId), [share], { names })
  )
}

/** Ends the shares on this phone in one transaction, so that a crash cannot leave a person with some of them. */
function keepAsEnded(replica: Replica, addresses: ShareAddress[]): Promise<void> {
  return alter(replica, async (changes) => {
    for (const sectionId of new Set(addresses.map((address) => address.sectionId))) {
      const section = requireSection(replica, sectionId)
      const { shares, names } = requireOwner(section)
      const ending = shares.filter(({ id }) => addresses.some(({ shareId }) => shareId === id))
      const live = ending.filter(({ status }) => status !== 'removed')
      const removing = Object.fromEntries(live.map(({ id }) => [id, names[id] ?? '']))
      if (live.length > 0) await putShares(replica, changes, section, live.map(endedShare), { removing })
    }
  })
}

async function newShare(
  replica: Replica,
  name: string,
  { sectionId, role }: SectionOffer,
  { token, sealer }: ShareSecret
): Promise<NewShare> {
  const section = requireSection(replica, sectionId)
  const { ring, shares } = requireOwner(section)
  const cover = coverOf(section)
  if (!cover || cover.data.kind === 'profile') throw new VaultError('gone')
  // Without its cover on the server, the recipient would get a section with no name.
  if (section.position.cursor === null) throw new VaultError('offline')
  if (shares.length >= MAX_SHARES) throw new VaultError('tooManyInvitations')

  const { cipher } = replica.services
  const [id, key] = [randomId(cipher), randomKey(cipher)]
  const from = replica.store.getState().settings.ownName
  const contents: InvitationBox = { key, from, relativeName: cover.data.displayName, sectionKind: cover.data.kind }
  return {
    id,
    role,
    keyId: ring[0].id,
    claimId: claimIdOf(token),
    ownerBox: await replica.identity.wrapper.sealJson(contexts.ownerBox(section.id, id), { name, key }),
    ringBox: await sealRing(new Sealer(cipher, key), section.id, ring),
    inviteBox: await sealer.sealJson(contexts.inviteBox(section.id, id), contents),
  }
}

async function makeShare(
  replica: Replica,
  name: string,
  offer: SectionOffer,
  secret: ShareSecret
): Promise<ShareAddress> {
  const { sectionId } = offer
  const sent = await newShare(replica, name, offer, secret)
  const share = await replica.api.createShare(sectionId, sent).catch(async (error: unknown) => {
    // The server may have made the invitation although no answer came. Nobody will get its link, so store it as ended,
    // and the next sync withdraws it.
    if (isApiError(error, 'unreachable')) await keepShare(replica, sectionId, endedShare(unclaimedShare(sent, 0)))
    throw error
  })
  await keepShare(replica, sectionId, share, { [share.id]: name })
  return { sectionId, shareId: share.id }
}

export async function invite(online: Online, name: string, offers: SectionOffer[]): Promise<NewInvitation> {
  const { replica } = online
  const { cipher } = replica.services
  await catchUp(online)
  const profileIds = new Set(offers.map(({ sectionId }) => requireSection(replica, sectionId).access.profileId))
  if (profileIds.size !== 1) throw new Error('An invitation carries sections of one relative')

  const secret = cipher.randomBytes(INVITATION_SECRET_BYTES)
  const link = { serverName: replica.api.serverName, secret, several: offers.length > 1 }
  // The shares are made in the order of their sections' ids. The form's order would hint to the server which is which.
  const ordered = [...offers].sort((first, second) => (first.sectionId < second.sectionId ? -1 : 1))
  const made: ShareAddress[] = []
  try {
    for (const [place, offer] of ordered.entries()) {
      made.push(await makeShare(replica, name.trim(), offer, shareSecretAt(cipher, link, place)))
    }
  } catch (error) {
    // No link will be sent, so the shares that were already made are withdrawn.
    if (made.length > 0) await keepAsEnded(replica, made)
    throw error
  }
  return { shareIds: made.map(({ shareId }) => shareId), link: formatInvitationLink(link) }
}

export async function setRole(online: Online, address: ShareAddress, role: MemberRole): Promise<void> {
  const { replica } = online
  await catchUp(online)
  const seen = requireOwner(requireSection(replica, address.sectionId)).shares.find(({ id }) => id === address.shareId)
  await keepShare(replica, address.sectionId, await replica.api.setShareRole(address, role, seen?.revision))
}

/**
 * The removal and the new key go in one request, so that the section never stops updating for those who stay. If that
 * fails, the shares are ended alone, which at least shuts their people out. If that fails too, the next sync does both.
 */
async function sendRemoval(replica: Replica, listed: OwnedSection, addresses: ShareAddress[]): Promise<void> {
  const ending = addresses.filter(({ sectionId }) => sectionId === listed.id)
  if (ending.length === 0) return
  await sendAccess(replica, listed).catch(() =>
    Promise.allSettled(ending.map((address) => replica.api.endShare(address)))
  )
}

export async function remove({ replica, engine }: Online, addresses: ShareAddress[]): Promise<RemovalOutcome> {
  // This only lists, since a sync would send what is queued under the key that is about to be retired.
  const owned = (await listSections(replica)).sections.filter((listed) => listed.role === 'owner')
  await keepAsEnded(replica, addresses)
  await Promise.all(owned.map((listed) => sendRemoval(replica, listed, addresses)))
  await engine.records.run()
  const { sections } = replica.store.getState()
  return addresses.some(({ sectionId }) => sections[sectionId]?.removing) ? 'pending' : 'done'
}
