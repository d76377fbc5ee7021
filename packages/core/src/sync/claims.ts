import { isApiError, sealedSchema, type EndedSection, type JoinedSection, type SectionList } from '@tendfold/api'
import { z } from 'zod'
import { alter, openBox, type Changeset, type Replica } from '../replica'
import { openMemberBox } from './access'

/** A recipient's phone remembers that it accepted or left a share, so that it can tell a server that has forgotten. */
const keptClaimSchema = z.object({
  sectionId: z.string(),
  /** Dropped once the owner has ended the share, since the claim is then never repeated. */
  claimToken: z.string().optional(),
  /** Null once the share has ended. */
  memberBox: sealedSchema.nullable(),
})

type KeptClaim = z.infer<typeof keptClaimSchema>

const BOX = 'claims'

/** By share id. */
async function readClaims(replica: Replica): Promise<Record<string, KeptClaim>> {
  return z.record(z.string(), keptClaimSchema).parse((await openBox(replica, BOX)) ?? {})
}

export async function keepClaim(replica: Replica, changes: Changeset, listed: JoinedSection): Promise<void> {
  const claims = await readClaims(replica)
  if (claims[listed.shareId]) return
  const { claimToken } = await openMemberBox(replica, listed)
  const claim: KeptClaim = { sectionId: listed.id, claimToken, memberBox: listed.memberBox }
  await changes.putBox(BOX, { ...claims, [listed.shareId]: claim })
}

/**
 * Notes that these shares have ended. Purge their sections first: afterwards the phone stops asking the server about
 * them, so a purge that a crash interrupted would never be tried again.
 */
export async function endClaims(replica: Replica, endings: EndedSection[]): Promise<void> {
  if (endings.every(({ shareId }) => shareId === null)) return
  await alter(replica, async (changes) => {
    const claims = await readClaims(replica)
    const before = JSON.stringify(claims)
    for (const { shareId, reason } of endings) {
      const claim = claims[shareId ?? '']
      if (claim) claim.memberBox = null
      if (reason !== 'left') delete claim?.claimToken
    }
    if (JSON.stringify(claims) !== before) await changes.putBox(BOX, claims)
  })
}

/** Why the share has ended, or undefined if the server cannot say until it hears from the owner. */
function endingOf(refusal: unknown): EndedSection['reason'] | undefined {
  if (isApiError(refusal, 'section_deleted')) return 'deleted'
  if (isApiError(refusal, 'invitation_used')) return 'removed'
  if (isApiError(refusal, 'invitation_withdrawn', 'invitation_expired', 'already_member')) return undefined
  throw refusal
}

/**
 * Tells a server that was restored from a backup about each share that this person has accepted or left since. It
 * returns the section list without the shares that are known to have ended. `changed` means that the server took
 * something, so the list must be read again.
 */
export async function repeatClaims(replica: Replica, list: SectionList): Promise<SectionList & { changed: boolean }> {
  const claims = await readClaims(replica)
  const sections = list.sections.filter((each) => each.role === 'owner' || claims[each.shareId]?.memberBox !== null)
  const ended = [...list.ended]
  let changed = false
  for (const [shareId, { sectionId, claimToken, memberBox }] of Object.entries(claims)) {
    if (!claimToken || list.ended.some((each) => each.shareId === shareId)) continue
    if (memberBox && sections.some(({ id }) => id === sectionId)) continue
    try {
      await replica.api.claimInvitation({ claimToken, memberBox, sectionId })
      changed = true
    } catch (refusal) {
      const reason = endingOf(refusal)
      if (reason) ended.push({ sectionId, shareId, reason })
    }
  }
  return { ...list, sections, ended, changed }
}
