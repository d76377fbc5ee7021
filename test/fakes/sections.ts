import { randomUUID } from 'node:crypto'
import { hasExpired, type Sealed, type SectionList, type Share } from '@tendfold/api'
import type { RecordLog } from './recordLog'

export interface Section {
  id: string
  profileId: string
  ownerId: string
  zoneName: string
  keyId: string | null
  ringBox: Sealed
  accessMark: string
  blobMark: string | null
  deleted: boolean
  /** Ordered by id. */
  shares: Share[]
  records: RecordLog
  blobs: Map<string, { recordId: string; bytes: Uint8Array }>
}

export function storeShares(section: Section, shares: Share[]) {
  const byId = new Map([...section.shares, ...structuredClone(shares)].map((share) => [share.id, share]))
  section.shares = [...byId.values()].sort((a, b) => (a.id < b.id ? -1 : 1))
  section.accessMark = randomUUID()
}

export function closeExpiredInvitations(section: Section, now: number) {
  const expired = section.shares.filter((share) => share.inviteBox && hasExpired(share, now))
  for (const share of expired) storeShares(section, [{ ...share, inviteBox: null }])
}

export function acceptedShares(section: Section, accountId: string) {
  return section.shares.filter(({ memberId, status }) => memberId === accountId && status === 'accepted')
}

export function listFor(accountId: string, sections: Section[], now: number) {
  const list: SectionList = { sections: [], ended: [], now }
  for (const section of sections) {
    const { id, profileId, keyId, blobMark, ringBox, zoneName, accessMark, deleted } = section
    const common = { id, profileId, keyId, blobMark, cursor: section.records.cursor }
    if (section.ownerId === accountId) {
      if (deleted) list.ended.push({ sectionId: id, shareId: null, reason: 'deleted' })
      else list.sections.push({ ...common, role: 'owner', ringBox, zoneName, accessMark, shares: section.shares })
      continue
    }
    for (const share of section.shares.filter(({ memberId }) => memberId === accountId)) {
      const removed = share.status === 'removed'
      if (removed || deleted)
        list.ended.push({
          sectionId: id,
          shareId: share.id,
          reason: share.left ? 'left' : removed ? 'removed' : 'deleted',
        })
    }
    const held = acceptedShares(section, accountId)
    const share = held.find(({ role }) => role === 'editor') ?? held[0]
    if (deleted || !share?.memberBox || !share.ringBox) continue
    list.sections.push({
      ...common,
      role: share.role,
      ringBox: share.ringBox,
      shareId: share.id,
      memberBox: share.memberBox,
    })
  }
  return list
}
