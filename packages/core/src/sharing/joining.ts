import { isApiError, type Invitation } from '@tendfold/api'
import { places } from '../crypto'
import { alter, coverOf, type Replica } from '../replica'
import { countUnsent, endClaims, listSections, onceRegistered, purge } from '../sync'
import { VaultError } from '../vault/errors'
import { parseInvitationLink } from './link'
import { offerSchema, splitInvitationSecret, type Offer } from './offer'
import { catchUp, requireZone, type Online } from './online'
import type { AcceptedInvitation, InvitationPreview } from './sharing'

async function lookUp(replica: Replica, text: string): Promise<Invitation & { offer: Offer; claimToken: string }> {
  const { api, identity, services } = replica
  const { serverName, secret } = parseInvitationLink(text)
  if (serverName !== api.serverName) throw new VaultError('invitationOtherServer')
  const { token: claimToken, sealer } = splitInvitationSecret(services.cipher, secret)
  const invitation = await onceRegistered(api, () => api.lookUpInvitation(claimToken))

  const { sectionId, shareId, claimed, box } = invitation
  const opening = claimed
    ? identity.wrapper.openJson(places.memberBox(sectionId, shareId), box)
    : sealer.openJson(places.inviteBox(sectionId, shareId), box)
  const offer = offerSchema.safeParse(await opening.catch(() => null)).data
  if (!offer) throw new VaultError('invitationDamaged')
  // The server says so too. Were it to lie, a stranger's keys could take the place of the owner's.
  if (replica.zones.get(sectionId)?.access.role === 'owner') throw new VaultError('invitationOwn')
  return { ...invitation, offer, claimToken }
}

export async function preview({ replica }: Online, text: string): Promise<InvitationPreview> {
  const { role, offer } = await lookUp(replica, text)
  return { role, relativeName: offer.relativeName, sectionKind: offer.sectionKind, from: offer.from }
}

/** "No longer shared with you" has stopped being true. One that tells of lost changes stays. */
function dropEndedNotice(replica: Replica, { relativeName, sectionKind }: Offer): Promise<void> {
  return alter(replica, (changes) =>
    changes.dropNotices(
      (notice) =>
        notice.type === 'sectionEnded' &&
        notice.unsentChanges === 0 &&
        notice.relativeName === relativeName &&
        notice.sectionKind === sectionKind
    )
  )
}

export async function accept({ replica, engine }: Online, text: string): Promise<AcceptedInvitation> {
  const { profileId, sectionId, shareId, claimed, claimToken, offer } = await lookUp(replica, text)
  if (!claimed) {
    const memberBox = await replica.identity.wrapper.sealJson(places.memberBox(sectionId, shareId), {
      ...offer,
      claimToken,
    })
    await replica.api.claimInvitation({ claimToken, memberBox })
  }
  await engine.records.run()
  const zone = replica.zones.get(sectionId)
  if (!zone?.position.complete || !coverOf(zone)) {
    throw new VaultError(replica.store.getState().syncProblem === 'device' ? 'storageFailed' : 'offline')
  }
  await replica.decrypting.first(zone)
  await dropEndedNotice(replica, offer)
  return { profileId, sectionId }
}

export async function leave(online: Online, sectionId: string): Promise<void> {
  const { replica, engine } = online
  const zone = requireZone(replica, sectionId)
  await catchUp(online)
  if ((await countUnsent(replica, zone)) > 0) {
    await engine.files.settled()
    const { sections } = await listSections(replica)
    const canStillSend = sections.some(({ id, role }) => id === sectionId && role === 'editor')
    if (canStillSend && (await countUnsent(replica, zone)) > 0) throw new VaultError('unsentChanges')
  }
  if (zone.access.role === 'owner') throw new Error('An owner cannot leave their own section')
  const address = { sectionId, shareId: zone.access.shareId }
  await replica.api.endShare(address).catch((error: unknown) => {
    if (!isApiError(error, 'not_found')) throw error
  })
  const ending = { ...address, reason: 'left' as const }
  await endClaims(replica, [ending])
  // A sync under way may hold a list from before, and would bring the section back.
  await engine.records.run()
  await purge(replica, ending)
  await engine.sweep.run()
}
