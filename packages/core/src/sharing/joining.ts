import { isApiError, type Invitation } from '@tendfold/api'
import { contexts } from '../crypto'
import { alter, coverOf, type Replica } from '../replica'
import { countUnsent, endClaims, listSections, onceRegistered, purge } from '../sync'
import { VaultError } from '../errors'
import { parseInvitationLink } from './link'
import { invitationBoxSchema, splitInvitationSecret, type InvitationBox } from './invitationBox'
import { catchUp, requireSection, type Online } from './online'
import type { AcceptedInvitation, InvitationPreview } from './sharing'

async function lookUp(
  replica: Replica,
  text: string
): Promise<Invitation & { contents: InvitationBox; claimToken: string }> {
  const { api, identity, services } = replica
  const { serverName, secret } = parseInvitationLink(text)
  if (serverName !== api.serverName) throw new VaultError('invitationOtherServer')
  const { token: claimToken, sealer } = splitInvitationSecret(services.cipher, secret)
  const invitation = await onceRegistered(api, () => api.lookUpInvitation(claimToken))

  const { sectionId, shareId, claimed, box } = invitation
  const opening = claimed
    ? identity.wrapper.openJson(contexts.memberBox(sectionId, shareId), box)
    : sealer.openJson(contexts.inviteBox(sectionId, shareId), box)
  const contents = invitationBoxSchema.safeParse(await opening.catch(() => null)).data
  if (!contents) throw new VaultError('invitationDamaged')
  // The server also refuses an owner's own invitation. The phone checks again, since a lying server could otherwise
  // replace the owner's keys with a stranger's.
  if (replica.sections.get(sectionId)?.access.role === 'owner') throw new VaultError('invitationOwn')
  return { ...invitation, contents, claimToken }
}

export async function preview({ replica }: Online, text: string): Promise<InvitationPreview> {
  const { role, contents } = await lookUp(replica, text)
  return { role, relativeName: contents.relativeName, sectionKind: contents.sectionKind, from: contents.from }
}

/**
 * Someone who joins again no longer needs the notice "No longer shared with you". It stays if it also tells of changes
 * that were never sent.
 */
function dropEndedNotice(replica: Replica, { relativeName, sectionKind }: InvitationBox): Promise<void> {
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
  const { profileId, sectionId, shareId, claimed, claimToken, contents } = await lookUp(replica, text)
  if (!claimed) {
    const memberBox = await replica.identity.wrapper.sealJson(contexts.memberBox(sectionId, shareId), {
      ...contents,
      claimToken,
    })
    await replica.api.claimInvitation({ claimToken, memberBox })
  }
  await engine.records.run()
  const section = replica.sections.get(sectionId)
  if (!section?.position.complete || !coverOf(section)) {
    throw new VaultError(replica.store.getState().syncProblem === 'device' ? 'storageFailed' : 'offline')
  }
  await replica.decrypting.first(section)
  await dropEndedNotice(replica, contents)
  return { profileId, sectionId }
}

export async function leave(online: Online, sectionId: string): Promise<void> {
  const { replica, engine } = online
  const section = requireSection(replica, sectionId)
  await catchUp(online)
  if ((await countUnsent(replica, section)) > 0) {
    await engine.files.settled()
    const { sections } = await listSections(replica)
    const canStillSend = sections.some(({ id, role }) => id === sectionId && role === 'editor')
    if (canStillSend && (await countUnsent(replica, section)) > 0) throw new VaultError('unsentChanges')
  }
  if (section.access.role === 'owner') throw new Error('An owner cannot leave their own section')
  const address = { sectionId, shareId: section.access.shareId }
  await replica.api.endShare(address).catch((error: unknown) => {
    if (!isApiError(error, 'not_found')) throw error
  })
  const ending = { ...address, reason: 'left' as const }
  await endClaims(replica, [ending])
  // Wait for any sync under way. It may have listed the sections before the user left, and would bring this one back
  // after the purge.
  await engine.records.run()
  await purge(replica, ending)
  await engine.sweep.run()
}
