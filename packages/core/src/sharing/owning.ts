import {
  claimIdOf,
  endedShare,
  isApiError,
  MAX_SHARES,
  unclaimedShare,
  type MemberRole,
  type NewShare,
  type Share,
  type ShareAddress,
} from '@tendfold/api'
import { excludeShares, contexts, randomId, randomKey, Sealer, sealRing } from '../crypto'
import { alter, coverOf, type OwnerAccess, type Replica, type LocalSection } from '../replica'
import { listSections, mergeShare } from '../sync'
import { VaultError } from '../errors'
import { formatInvitationLink, INVITATION_SECRET_BYTES } from './link'
import { splitInvitationSecret, type InvitationBox } from './invitationBox'
import { catchUp, requireSection, type Online } from './online'
import type { Invitee, NewInvitation } from './sharing'

function requireOwner({ access }: LocalSection): OwnerAccess {
  if (access.role !== 'owner') throw new VaultError('viewOnly')
  return access
}

/** Stores new or changed shares on this phone. If one has ended, the section gets a new key in the same transaction. */
function keepShares(
  replica: Replica,
  sectionId: string,
  changed: Share[],
  names: OwnerAccess['names'] = {}
): Promise<void> {
  return alter(replica, (changes) => {
    const section = requireSection(replica, sectionId)
    const access = requireOwner(section)
    const shares = new Map(access.shares.map((share) => [share.id, share]))
    for (const share of changed) shares.set(share.id, mergeShare(share, shares.get(share.id) ?? share))
    const endedIds = [...shares.values()].filter(({ status }) => status === 'removed').map(({ id }) => id)
    return changes.putAccess(section, {
      ...access,
      shares: [...shares.values()],
      names: { ...access.names, ...names },
      ring: excludeShares(replica.services.cipher, access.ring, endedIds),
      mark: null,
    })
  })
}

async function newShare(
  replica: Replica,
  section: LocalSection,
  { name, role }: Invitee,
  secret: Uint8Array
): Promise<NewShare> {
  const { ring, shares } = requireOwner(section)
  const cover = coverOf(section)
  if (!cover || cover.data.kind === 'profile') throw new VaultError('gone')
  // Without its cover on the server, the recipient would get a section with no name.
  if (section.position.cursor === null) throw new VaultError('offline')
  if (shares.length >= MAX_SHARES) throw new VaultError('tooManyInvitations')

  const { cipher } = replica.services
  const [id, key] = [randomId(cipher), randomKey(cipher)]
  const { token, sealer } = splitInvitationSecret(cipher, secret)
  const from = replica.store.getState().settings.ownName
  const contents: InvitationBox = { key, from, relativeName: cover.data.displayName, sectionKind: cover.data.kind }
  return {
    id,
    role,
    keyId: ring[0].id,
    claimId: claimIdOf(token),
    ownerBox: await replica.identity.wrapper.sealJson(contexts.ownerBox(section.id, id), { name: name.trim(), key }),
    ringBox: await sealRing(new Sealer(cipher, key), section.id, ring),
    inviteBox: await sealer.sealJson(contexts.inviteBox(section.id, id), contents),
  }
}

export async function invite(online: Online, sectionId: string, invitee: Invitee): Promise<NewInvitation> {
  const { replica } = online
  await catchUp(online)
  const secret = replica.services.cipher.randomBytes(INVITATION_SECRET_BYTES)
  const sent = await newShare(replica, requireSection(replica, sectionId), invitee, secret)
  const share = await replica.api.createShare(sectionId, sent).catch(async (error: unknown) => {
    // The server may have made the invitation although no answer came. Nobody will get its link, so store it as ended,
    // and the next sync withdraws it.
    if (isApiError(error, 'unreachable')) await keepShares(replica, sectionId, [endedShare(unclaimedShare(sent, 0))])
    throw error
  })
  await keepShares(replica, sectionId, [share], { [share.id]: invitee.name.trim() })
  return { shareId: share.id, link: formatInvitationLink({ serverName: replica.api.serverName, secret }) }
}

export async function setRole(online: Online, address: ShareAddress, role: MemberRole): Promise<void> {
  const { replica } = online
  await catchUp(online)
  const seen = requireOwner(requireSection(replica, address.sectionId)).shares.find(({ id }) => id === address.shareId)
  await keepShares(replica, address.sectionId, [await replica.api.setShareRole(address, role, seen?.revision)])
}

export async function remove({ replica, engine }: Online, sectionId: string, shareIds: string[]): Promise<void> {
  // Asks only whether the server is there. A sync would send what is queued under the key that is about to be retired.
  await listSections(replica)
  const ending = requireOwner(requireSection(replica, sectionId)).shares.filter(({ id }) => shareIds.includes(id))
  await keepShares(replica, sectionId, ending.map(endedShare))
  // Tell the server at once, without waiting for a sync under way. If a call fails, the next sync sends the ended share
  // with the rest of the list.
  await Promise.allSettled(ending.map(({ id }) => replica.api.endShare({ sectionId, shareId: id })))
  await engine.records.run()
}
