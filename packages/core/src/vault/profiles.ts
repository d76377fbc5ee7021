import { sectionIdOf } from '@tendfold/api'
import { newRing, randomId } from '../crypto'
import { SECTION_KINDS, type ItemData } from '../items'
import { alter, coverOf, emptyZone, heldZones, type Replica, type Zone } from '../replica'
import { dismissAgreeingCopies } from './consequences'
import { queueDrafts, type Draft } from './drafts'
import { VaultError } from './errors'
import type { ProfileFields } from './state'

type CoverKind = ItemData<'cover'>['kind']

/** Decides what of a profile goes along with each section when it is shared. */
function coverDraft(zone: Zone, kind: CoverKind, profile: ProfileFields & { createdAt?: number }): Draft {
  const { displayName, timeZone, photo, birthDate, notes, createdAt } = profile
  const fields: ItemData<'cover'> = {
    kind,
    displayName,
    timeZone,
    photo,
    ...((kind === 'medical' || kind === 'profile') && { birthDate }),
    ...(kind === 'profile' && { notes, createdAt }),
  }
  return { id: zone.id, parentId: null, type: 'cover', fields, seen: coverOf(zone)?.data ?? null }
}

function ownZonesOf(replica: Replica, profileId: string): Zone[] {
  const zones = heldZones(replica).filter((zone) => zone.access.profileId === profileId)
  if (zones.length === 0) throw new VaultError('gone')
  if (zones.some((zone) => zone.access.role !== 'owner')) throw new VaultError('viewOnly')
  return zones
}

export async function createProfile(replica: Replica, profile: ProfileFields): Promise<string> {
  const { cipher, clock } = replica.services
  const { accountId } = replica.identity
  const profileZoneName = randomId(cipher)
  const profileId = sectionIdOf(accountId, profileZoneName)

  await alter(replica, async (changes) => {
    for (const kind of ['profile', ...SECTION_KINDS] as const) {
      const zoneName = kind === 'profile' ? profileZoneName : randomId(cipher)
      const zone = emptyZone(
        sectionIdOf(accountId, zoneName),
        { role: 'owner', profileId, zoneName, ring: newRing(cipher), mark: null, shares: [], names: {} },
        { cursor: null, witness: null, complete: true }
      )
      await changes.putAccess(zone, zone.access)
      await queueDrafts(replica, changes, zone, [coverDraft(zone, kind, { ...profile, createdAt: clock.now() })])
    }
  })
  return profileId
}

export function updateProfile(replica: Replica, profileId: string, profile: ProfileFields): Promise<void> {
  return alter(replica, async (changes) => {
    for (const zone of ownZonesOf(replica, profileId)) {
      const cover = coverOf(zone)
      if (!cover) continue
      await queueDrafts(replica, changes, zone, [
        coverDraft(zone, cover.data.kind, { ...profile, createdAt: cover.data.createdAt }),
        ...dismissAgreeingCopies(replica, cover),
      ])
    }
  })
}

export function deleteProfile(replica: Replica, profileId: string): Promise<void> {
  return alter(replica, async (changes) => {
    for (const zone of ownZonesOf(replica, profileId)) await changes.dropZone(zone)
  })
}
