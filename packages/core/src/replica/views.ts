import type { HeldBlob } from '../cache'
import type { SectionContent } from '../items'
import { isTimeZone } from '../time'
import type { BlobStatus, Participant, Relative, Section, VaultState } from '../vault/state'
import { coverOf, heldZones, type Access, type Replica, type Zone } from './replica'

export function contentOf(zone: Zone): SectionContent {
  return { loaded: zone.decryptedTo === null && zone.position.complete, entries: zone.entries.snapshot() }
}

const STORED: BlobStatus = { state: 'stored' }
const WAITING: BlobStatus = { state: 'waitingToUpload' }

export function statusOf(blob: HeldBlob): BlobStatus {
  return blob.uploaded ? STORED : WAITING
}

function participantsOf(access: Access): Participant[] {
  if (access.role !== 'owner') return []
  const oldestFirst = [...access.shares].sort((first, second) => first.expiresAt - second.expiresAt)
  return oldestFirst.flatMap(({ id, role, status, expiresAt }) =>
    status === 'removed' ? [] : [{ shareId: id, name: access.names[id] ?? '', role, status, expiresAt }]
  )
}

/** Puts relatives together from the covers of their zones. Where covers differ, the newest counts. */
export function relativesOf(replica: Replica): Pick<VaultState, 'relatives' | 'sections'> {
  const covered = heldZones(replica).flatMap((zone) => {
    const cover = coverOf(zone)
    return cover ? [{ zone, cover }] : []
  })
  covered.sort((first, second) => first.cover.editedAt - second.cover.editedAt)

  const relatives = new Map<string, Relative>()
  const sections: Record<string, Section> = {}
  for (const { zone, cover } of covered) {
    const { profileId, role } = zone.access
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
    const section = { id: zone.id, profileId, kind, role, participants: participantsOf(zone.access) }
    sections[zone.id] = section
    relative.sections[kind] = section
  }
  return {
    relatives: [...relatives.values()].sort((first, second) => first.displayName.localeCompare(second.displayName)),
    sections,
  }
}
