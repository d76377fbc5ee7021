import { sectionIdOf } from '@tendfold/api'
import { newRing, randomId } from '../crypto'
import { SECTION_KINDS, type ItemData } from '../items'
import { alter, coverOf, emptySection, heldSections, type Replica, type LocalSection } from '../replica'
import { dismissAgreeingCopies } from './consequences'
import { queueWrites, type Write } from './writes'
import { VaultError } from '../errors'
import type { ProfileFields } from '../state'

type CoverKind = ItemData<'cover'>['kind']

/** Decides what of a profile goes along with each section when it is shared. */
function coverData(kind: CoverKind, profile: ProfileFields, createdAt?: number): ItemData<'cover'> {
  const { displayName, timeZone, photo, birthDate, notes } = profile
  return {
    kind,
    displayName,
    timeZone,
    photo,
    ...((kind === 'medical' || kind === 'profile') && { birthDate }),
    ...(kind === 'profile' && { notes, createdAt }),
  }
}

function coverWrite(section: LocalSection, fields: ItemData<'cover'>, seen: ItemData<'cover'> | null): Write {
  return { id: section.id, parentId: null, type: 'cover', fields, seen }
}

function ownSectionsOf(replica: Replica, profileId: string): LocalSection[] {
  const sections = heldSections(replica).filter((section) => section.access.profileId === profileId)
  if (sections.length === 0) throw new VaultError('gone')
  if (sections.some((section) => section.access.role !== 'owner')) throw new VaultError('viewOnly')
  return sections
}

export async function createProfile(replica: Replica, profile: ProfileFields): Promise<string> {
  const { cipher, clock } = replica.services
  const { accountId } = replica.identity
  const profileZoneName = randomId(cipher)
  const profileId = sectionIdOf(accountId, profileZoneName)

  await alter(replica, async (changes) => {
    for (const kind of ['profile', ...SECTION_KINDS] as const) {
      const zoneName = kind === 'profile' ? profileZoneName : randomId(cipher)
      const section = emptySection(
        sectionIdOf(accountId, zoneName),
        { role: 'owner', profileId, zoneName, ring: newRing(cipher), mark: null, shares: [], names: {} },
        { cursor: null, lastWriteCursor: null, complete: true }
      )
      await changes.putAccess(section, section.access)
      await queueWrites(replica, changes, section, [coverWrite(section, coverData(kind, profile, clock.now()), null)])
    }
  })
  return profileId
}

export function updateProfile(
  replica: Replica,
  profileId: string,
  profile: ProfileFields,
  seen?: ProfileFields
): Promise<void> {
  return alter(replica, async (changes) => {
    for (const section of ownSectionsOf(replica, profileId)) {
      const cover = coverOf(section)
      if (!cover) continue
      const { kind } = cover.data
      await queueWrites(replica, changes, section, [
        coverWrite(section, coverData(kind, profile), coverData(kind, seen ?? cover.data)),
        ...dismissAgreeingCopies(replica, cover),
      ])
    }
  })
}

export function deleteProfile(replica: Replica, profileId: string): Promise<void> {
  return alter(replica, async (changes) => {
    for (const section of ownSectionsOf(replica, profileId)) await changes.dropSection(section)
  })
}
