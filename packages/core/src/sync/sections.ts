import {
  isApiError,
  type Api,
  type EndedSection,
  type ListedSection,
  type OwnedSection,
  type SectionList,
} from '@tendfold/api'
import { sealRing } from '../crypto'
import { alter, alterHeld, emptySection, isHeld, type Access, type OwnerAccess, type Replica } from '../replica'
import { memberAccess, memberAccessMark, ownerAccess } from './access'
import { endClaims, keepClaim, repeatClaims } from './claims'
import { checkClock } from './clock'
import { noteFileMarks } from './serverFiles'
import { noteStalls } from './stalls'
import { countUnsent, unsentFields } from './unsent'
import { isBeingMoved } from './moving'

/** Enough to register a profile, replay its shares, delete it and see the result. */
const MAX_ROUNDS = 5

/** An account is registered when the server first says that it does not know it. */
export async function onceRegistered<Result>(api: Api, call: () => Promise<Result>): Promise<Result> {
  try {
    return await call()
  } catch (error) {
    if (!isApiError(error, 'unknown_account')) throw error
    await api.register()
    return call()
  }
}

export function listSections({ api }: Replica): Promise<SectionList> {
  return onceRegistered(api, () => api.listSections())
}

export async function purge(replica: Replica, { sectionId, shareId, reason }: EndedSection): Promise<void> {
  const section = replica.sections.get(sectionId)
  if (!section || !isHeld(replica, section) || isBeingMoved(replica, section)) return
  const { access } = section
  // Someone can be removed and invited again. A restored server may know only of the first share's end, which must not
  // purge the second.
  if (reason !== 'deleted' && (access.role === 'owner' || access.shareId !== shareId)) return
  const unsentChanges = await countUnsent(replica, section)
  await alterHeld(replica, section, async (changes) => {
    const ownDoing = access.role === 'owner' || reason === 'left'
    if (!ownDoing || unsentChanges > 0) {
      const unsent = await unsentFields(replica, section)
      changes.notify(section, {
        type: 'sectionEnded',
        reason: reason === 'left' ? 'removed' : reason,
        unsentChanges,
        unsent,
      })
    }
    await changes.dropSection(section)
  })
}

function accessFrom(replica: Replica, listed: ListedSection, ours?: Access): Promise<Access> {
  return listed.role === 'owner'
    ? ownerAccess(replica, listed, ours?.role === 'owner' ? ours : undefined)
    : memberAccess(replica, listed, ours?.role === 'owner' ? undefined : ours)
}

export function accessMarkOf(listed: ListedSection): string {
  return listed.role === 'owner' ? listed.accessMark : memberAccessMark(listed)
}

/** Takes in a section's role, keys and shares, if they are news. */
async function adopt(replica: Replica, listed: ListedSection): Promise<void> {
  const known = replica.sections.get(listed.id)
  if (known?.access.mark === accessMarkOf(listed)) return
  const keysBefore = known?.access.ring.length
  await alter(replica, async (changes) => {
    // Keys that do not open must not keep the other sections from syncing.
    const access = await accessFrom(replica, listed, known?.access).catch(() => null)
    if (!access) return
    if (listed.role !== 'owner') await keepClaim(replica, changes, listed)
    await changes.putAccess(
      known ?? emptySection(listed.id, access, { cursor: null, lastWriteCursor: null, complete: false }),
      access
    )
  })
  if (
    known &&
    known.access.ring.length !== keysBefore &&
    [...known.entries.values()].some(({ type }) => type === 'unreadable')
  ) {
    await replica.exclusive(async () => void (known.decryptedTo = ''))
    await replica.decrypting.last(known)
  }
}

function ownerAccesses({ sections }: Replica): (OwnerAccess & { id: string })[] {
  return [...sections.values()].flatMap(({ id, access }) => (access.role === 'owner' ? { ...access, id } : []))
}

/**
 * When a profile is deleted, all of its sections go, even those that an emptied server never heard of and so does not
 * list as deleted.
 */
function deletedAlong(replica: Replica, ended: EndedSection[]): EndedSection[] {
  const deletedIds = new Set(ended.flatMap(({ sectionId, reason }) => (reason === 'deleted' ? sectionId : [])))
  const unlisted = ownerAccesses(replica).filter(
    ({ id, profileId }) => deletedIds.has(profileId) && !deletedIds.has(id)
  )
  return unlisted.map(({ id }) => ({ sectionId: id, shareId: null, reason: 'deleted' }))
}

async function putAccess(
  { api, identity }: Replica,
  { id, accessMark }: OwnedSection,
  { ring, shares }: OwnerAccess
): Promise<void> {
  const ringBox = await sealRing(identity.wrapper, id, ring)
  await api.putAccess(id, { accessMark, keyId: ring[0].id, ringBox, shares })
}

/** Sends one section's keys and shares at once, without waiting for a sync. The server refuses if `listed` is outdated. */
export async function sendAccess(replica: Replica, listed: OwnedSection): Promise<void> {
  await adopt(replica, listed)
  const access = replica.sections.get(listed.id)?.access
  if (access?.role === 'owner' && access.mark === null) await putAccess(replica, listed, access)
}

/** Tells the server what it lacks about the sections that this account owns. True if there was anything. */
async function tellServer(replica: Replica, list: SectionList): Promise<boolean> {
  const { api, identity } = replica
  const listed = new Map(list.sections.map((section) => [section.id, section]))
  const ended = new Set(list.ended.map(({ sectionId }) => sectionId))
  const missing = new Set<string>()
  const deleted = new Set<string>()
  let updated = false

  for (const { id, access } of [...replica.sections.values()]) {
    if (access.role !== 'owner' || ended.has(id)) continue
    const section = listed.get(id)
    if (section?.role !== 'owner') {
      missing.add(access.profileId)
      continue
    }
    if (access.deleted) deleted.add(access.profileId)
    if (access.mark !== null) continue
    updated = true
    await putAccess(replica, section, access)
  }
  for (const profileId of missing) {
    const accesses = ownerAccesses(replica).filter((access) => access.profileId === profileId)
    if (!accesses.some(({ id }) => id === profileId)) continue
    updated = true
    const sections = await Promise.all(
      accesses.map(async ({ id, zoneName, ring }) => ({
        zoneName,
        keyId: ring[0].id,
        ringBox: await sealRing(identity.wrapper, id, ring),
      }))
    )
    await api.putProfile(profileId, { zones: sections })
  }
  for (const profileId of deleted) await api.deleteProfile(profileId)
  return updated || deleted.size > 0
}

/** Brings this phone and the server to agree on which sections there are, and on their roles, keys and shares. */
export async function syncSections(replica: Replica): Promise<ListedSection[]> {
  for (let round = 1; ; round++) {
    const askedAt = replica.services.clock.now()
    const answer = await listSections(replica)
    if (round === 1) await checkClock(replica, askedAt, answer.now)
    const list = await repeatClaims(replica, answer)
    if (list.changed && round < MAX_ROUNDS) continue
    list.ended.push(...deletedAlong(replica, list.ended))
    const live = new Set(list.sections.map(({ id }) => id))
    for (const ended of list.ended) if (!live.has(ended.sectionId)) await purge(replica, ended)
    await endClaims(replica, list.ended)
    for (const section of list.sections) await adopt(replica, section)
    if (round < MAX_ROUNDS && (await tellServer(replica, list))) continue

    await noteStalls(replica, list.sections)
    noteFileMarks(replica, list.sections)
    return list.sections
  }
}
