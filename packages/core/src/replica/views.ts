import type { HeldBlob } from '../cache'
import type { SectionContent } from '../items'
import { isTimeZone } from '../time'
import type { BlobStatus, Participant, Relative, Section, VaultState } from '../state'
import type { Access } from './access'
import { coverOf, heldSections, readyFromOf, type Replica, type LocalSection } from './replica'

export function contentOf(section: LocalSection): SectionContent {
  const loaded = section.decryptedTo === null && section.position.complete
  return { loaded, readyFrom: readyFromOf(section), entries: section.entries.snapshot() }
}

const STORED: BlobStatus = { state: 'stored' }
const WAITING: BlobStatus = { state: 'waitingToUpload' }

export function statusOf(blob: HeldBlob): BlobStatus {
  return blob.uploaded ? STORED : WAITING
}

function participantsOf(access: Access): Participant[] {
  if (access.role !== 'owner') return []
  const oldestFirst = [...access.shares].sort((first, second) => first.expiresAt - second.expiresAt)
  return oldestFirst.flatMap(({ id, memberId: accountId, role, status, expiresAt }) =>
    status === 'removed' ? [] : [{ shareId: id, accountId, name: access.names[id] ?? '', role, status, expiresAt }]
  )
}

function unsettledOf(access: Access): Pick<Section, 'removing' | 'stalledSince'> {
  return access.role === 'owner'
    ? { removing: access.removing && Object.values(access.removing) }
    : { stalledSince: access.stalledSince }
}

/** Puts relatives together from the covers of their sections. Where covers differ, the newest counts. */
export function relativesOf(replica: Replica): Pick<VaultState, 'relatives' | 'sections'> {
  const covered = heldSections(replica).flatMap((section) => {
    const cover = coverOf(section)
    return cover ? [{ section, cover }] : []
  })
  covered.sort((first, second) => first.cover.editedAt - second.cover.editedAt)

  const relatives = new Map<string, Relative>()
  const sections: Record<string, Section> = {}
  for (const { section, cover } of covered) {
    const { profileId, role } = section.access
    const { kind, displayName, timeZone, photo, birthDate, notes } = cover.data
    const earlier = relatives.get(profileId)
    const relative: Relative = {
      id: profileId,
      owned: role === 'owner',
      displayName,
      // A zone that this phone has never heard of must not break every screen.
      timeZone: isTimeZone(timeZone) ? timeZone : replica.services.clock.timeZone(),
      photo,
      birthDate: birthDate ?? earlier?.birthDate,
      notes: notes ?? earlier?.notes,
      sections: earlier?.sections ?? {},
    }
    relatives.set(profileId, relative)
    if (kind === 'profile') continue
    const shown = {
      id: section.id,
      profileId,
      kind,
      role,
      participants: participantsOf(section.access),
      ...unsettledOf(section.access),
    }
    sections[section.id] = shown
    relative.sections[kind] = shown
  }
  return {
    relatives: [...relatives.values()].sort((first, second) => first.displayName.localeCompare(second.displayName)),
    sections,
  }
}
