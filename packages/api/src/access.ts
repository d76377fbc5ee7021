import { ApiError } from './errors'
import { sectionIdOf } from './ids'
import type { WireRecord } from './schemas/records'
import type { NewProfile } from './schemas/sections'
import type { AccessUpdate, Role } from './schemas/shares'

const RANK: Record<Role, number> = { viewer: 0, editor: 1, owner: 2 }

export function noSuchSection(): ApiError {
  return new ApiError('not_found', 'There is no such section')
}

/** The strongest of the roles that the caller holds on a section. Refuses unless it is at least `needed`. */
export function requireRole(held: Role[], needed: Role): Role {
  const [role] = [...held].sort((a, b) => RANK[b] - RANK[a])
  if (!role) throw noSuchSection()
  if (RANK[role] >= RANK[needed]) return role
  throw new ApiError('forbidden', needed === 'owner' ? 'Only the owner can do this' : 'You can only view this section')
}

/**
 * An editor may write anything but a deletion, the section's cover record and that record's children. The cover record
 * says whom the section is about, and its id is the section's own.
 */
export function mayWrite(role: Role, sectionId: string, write: Pick<WireRecord, 'id' | 'parentId' | 'kind'>): boolean {
  if (role !== 'editor') return role === 'owner'
  return write.kind !== 'deleted' && write.id !== sectionId && write.parentId !== sectionId
}

export function requireWritable(
  role: Role,
  sectionId: string,
  record: Pick<WireRecord, 'id' | 'parentId' | 'kind'>
): void {
  if (!mayWrite(role, sectionId, record)) throw new ApiError('forbidden', 'Only the owner can make this change')
}

/** The sections that a new profile lists, each with its derived id. */
export function sectionsOfNewProfile(
  ownerId: string,
  profileId: string,
  profile: NewProfile
): (NewProfile['zones'][number] & { id: string })[] {
  const sections = profile.zones.map((section) => ({ ...section, id: sectionIdOf(ownerId, section.zoneName) }))
  if (sections.some(({ id }) => id === profileId)) return sections
  throw new ApiError('bad_request', "A profile's id must be the id of one of its sections")
}

export function requireShareable(section: { id: string; profileId: string }): void {
  if (section.id === section.profileId) throw new ApiError('forbidden', "A profile's own section cannot be shared")
}

export function checkAccessUpdate(
  section: { id: string; profileId: string; accessMark: string },
  { accessMark, shares }: AccessUpdate
): void {
  if (shares.length > 0) requireShareable(section)
  if (new Set(shares.map(({ id }) => id)).size < shares.length) {
    throw new ApiError('bad_request', 'A share is listed twice')
  }
  if (shares.some((share) => share.status === 'accepted' && !(share.memberId && share.memberBox))) {
    throw new ApiError('bad_request', 'An accepted share needs a memberId and a memberBox')
  }
  if (shares.some((share) => share.status !== 'removed' && !share.ringBox)) {
    throw new ApiError('bad_request', 'A share needs a ringBox until it ends')
  }
  requireAccessMark(section, accessMark)
}

/** Refuses a sender whose view of the section's keys and shares is out of date. */
export function requireAccessMark(section: { accessMark: string }, accessMark: string): void {
  if (accessMark !== section.accessMark) throw new ApiError('stale_access', 'The access list has changed')
}
