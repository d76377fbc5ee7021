import { isApiError, type ApiErrorCode, type Invitation } from '@tendfold/api'
import { z } from 'zod'
import { contexts } from '../crypto'
import { alter, openBox, type Replica } from '../replica'
import { onceRegistered } from '../sync'
import { VaultError } from '../errors'
import { parseInvitationLink } from './link'
import { invitationBoxSchema, shareSecretsOf, type InvitationBox, type ShareSecret } from './invitationBox'

/** One section of an invitation, which the user can claim or has claimed. */
export interface OfferedShare extends Invitation {
  contents: InvitationBox
  claimToken: string
}

interface OpenedInvitation {
  offered: [OfferedShare, ...OfferedShare[]]
  /** How many of its sections the user has through another invitation. */
  alreadyHeld: number
}

/** Answers that rule out one section of an invitation, and leave its others usable. */
const SECTION_REFUSALS: ApiErrorCode[] = ['invitation_withdrawn', 'invitation_expired', 'already_member']
const FINAL_REFUSALS: ApiErrorCode[] = [...SECTION_REFUSALS, 'invitation_used', 'invitation_own']

async function lookUpShare({ api, identity, sections }: Replica, secret: ShareSecret): Promise<OfferedShare> {
  const invitation = await api.lookUpInvitation(secret.token)
  const { sectionId, shareId, claimed, box } = invitation
  const opening = claimed
    ? identity.wrapper.openJson(contexts.memberBox(sectionId, shareId), box)
    : secret.sealer.openJson(contexts.inviteBox(sectionId, shareId), box)
  const contents = invitationBoxSchema.safeParse(await opening.catch(() => null)).data
  if (!contents) throw new VaultError('invitationDamaged')
  // The server also refuses an owner's own invitation. The phone checks again, since a lying server could otherwise
  // replace the owner's keys with a stranger's.
  if (sections.get(sectionId)?.access.role === 'owner') throw new VaultError('invitationOwn')
  return { ...invitation, contents, claimToken: secret.token }
}

/** Finds the sections of an invitation that the user can have. If there are none, it rejects with the reason. */
export async function lookUp(replica: Replica, text: string): Promise<OpenedInvitation> {
  const { api, services } = replica
  const link = parseInvitationLink(text)
  if (link.serverName !== api.serverName) throw new VaultError('invitationOtherServer')

  const answerTo = (secret: ShareSecret): Promise<{ share?: OfferedShare; refusal?: unknown }> =>
    lookUpShare(replica, secret).then(
      (share) => ({ share }),
      (refusal: unknown) => {
        if (isApiError(refusal, ...FINAL_REFUSALS)) return { refusal }
        throw refusal
      }
    )
  const answers = await onceRegistered(api, () => Promise.all(shareSecretsOf(services.cipher, link).map(answerTo)))
  const shares = answers.flatMap(({ share }) => share ?? [])
  const refusals = answers.flatMap(({ refusal }) => refusal ?? [])

  // An invitation is for one person. Once someone has begun to accept it, its other sections are theirs too.
  const isUsed = refusals.some((refusal) => isApiError(refusal, 'invitation_used'))
  if (isUsed && !shares.some(({ claimed }) => claimed)) throw new VaultError('invitationUsed')
  const [first, ...others] = shares
  if (!first) throw refusals.find((refusal) => !isApiError(refusal, 'invitation_withdrawn')) ?? refusals[0]
  const alreadyHeld = refusals.filter((refusal) => isApiError(refusal, 'already_member')).length
  return { offered: [first, ...others], alreadyHeld }
}

/**
 * Claims the sections one after another, and returns those that the user now holds. If two people accept at once, they
 * meet at the first section, and the one who loses it claims no other.
 */
async function claimEach({ api, identity }: Replica, offered: OfferedShare[]): Promise<OfferedShare[]> {
  const held: OfferedShare[] = []
  let lastRefusal: unknown
  for (const share of offered) {
    const { sectionId, shareId, claimToken, contents } = share
    try {
      if (!share.claimed) {
        const context = contexts.memberBox(sectionId, shareId)
        const memberBox = await identity.wrapper.sealJson(context, { ...contents, claimToken })
        await api.claimInvitation({ claimToken, memberBox })
      }
      held.push(share)
    } catch (refusal) {
      if (!isApiError(refusal, ...SECTION_REFUSALS)) throw refusal
      lastRefusal = refusal
    }
  }
  if (held.length === 0) throw lastRefusal
  return held
}

/** Holds the links that the user has accepted, until all their sections are claimed. */
const UNFINISHED_BOX = 'accepting'

async function readUnfinished(replica: Replica): Promise<string[]> {
  return z.array(z.string()).parse((await openBox(replica, UNFINISHED_BOX, () => [])) ?? [])
}

function setUnfinished(replica: Replica, link: string, isUnfinished: boolean): Promise<void> {
  return alter(replica, async (changes) => {
    const others = (await readUnfinished(replica)).filter((kept) => kept !== link)
    await changes.putBox(UNFINISHED_BOX, isUnfinished ? [...others, link] : others)
  })
}

/** Several claims can be cut off halfway, so the link is stored until they are all made. */
export async function claim(replica: Replica, link: string, offered: OfferedShare[]): Promise<OfferedShare[]> {
  if (offered.length === 1) return claimEach(replica, offered)
  await setUnfinished(replica, link, true)
  const held = await claimEach(replica, offered)
  await setUnfinished(replica, link, false)
  return held
}

/** Carries on with each acceptance that was cut off. True if there was one, so that its sections must be fetched. */
export async function finishAccepting(replica: Replica): Promise<boolean> {
  const links = await readUnfinished(replica)
  for (const link of links) {
    try {
      await claimEach(replica, (await lookUp(replica, link)).offered)
    } catch (error) {
      const isFinal = error instanceof VaultError || isApiError(error, ...FINAL_REFUSALS)
      if (!isFinal) throw error
    }
    await setUnfinished(replica, link, false)
  }
  return links.length > 0
}
