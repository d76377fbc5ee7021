import { isApiError } from '@tendfold/api'
import { SECTION_KINDS } from '../items'
import { alter, coverOf, type Replica } from '../replica'
import { countUnsent, endClaims, listSections, purge } from '../sync'
import { VaultError } from '../errors'
import { claim, lookUp } from './claiming'
import type { InvitationBox } from './invitationBox'
import { formatInvitationLink, parseInvitationLink } from './link'
import { catchUp, requireSection, type Online } from './online'
import type { AcceptedInvitation, InvitationPreview } from './sharing'

export async function preview({ replica }: Online, text: string): Promise<InvitationPreview> {
  const { offered, alreadyHeld } = await lookUp(replica, text)
  const { relativeName, from } = offered[0].contents
  const sections = offered
    .map(({ contents, role }) => ({ kind: contents.sectionKind, role }))
    .sort((first, second) => SECTION_KINDS.indexOf(first.kind) - SECTION_KINDS.indexOf(second.kind))
  return { relativeName, from, sections, alreadyHeld }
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

/** An owner is first asked for a name when they invite someone, so all that they saved before is signed with none. */
async function rememberInviter(replica: Replica, accountId: string, name: string): Promise<void> {
  if (name === '' || replica.store.getState().settings.inviterNames?.[accountId] === name) return
  await alter(replica, (changes) => {
    const { settings } = replica.store.getState()
    return changes.putSettings({ ...settings, inviterNames: { ...settings.inviterNames, [accountId]: name } })
  })
}

export async function accept({ replica, engine }: Online, text: string): Promise<AcceptedInvitation> {
  const link = formatInvitationLink(parseInvitationLink(text))
  const { offered } = await lookUp(replica, link)
  const held = await claim(replica, link, offered)
  await engine.records.run()
  for (const { sectionId, contents } of held) {
    const section = replica.sections.get(sectionId)
    const cover = section && coverOf(section)
    if (!section?.position.complete || !cover) {
      throw new VaultError(replica.store.getState().syncProblem === 'device' ? 'storageFailed' : 'offline')
    }
    await replica.decrypting.first(section)
    await dropEndedNotice(replica, contents)
    // Only the owner writes a cover.
    await rememberInviter(replica, cover.editedBy.accountId, contents.from)
  }
  return { profileId: offered[0].profileId, sectionIds: held.map(({ sectionId }) => sectionId) }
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
