import { randomUUID } from 'node:crypto'
import {
  accessUpdateSchema,
  accountIdOf,
  ApiError,
  batchSchema,
  checkAccessUpdate,
  type Connect,
  MAX_BLOB_BYTES,
  newProfileSchema,
  noSuchSection,
  pageQuerySchema,
  requireRole,
  requireWritable,
  type Role,
  type Sealed,
  type SectionList,
  type Share,
  zonesOf,
} from '@tendfold/api'
import type { BlobFiles } from '@tendfold/core/device'
import type { ZodType } from 'zod'
import { RecordLog } from './recordLog'

interface Section {
  id: string
  profileId: string
  ownerId: string
  zoneName: string
  keyId: string
  ringBox: Sealed
  accessMark: string
  blobMark: string | null
  deleted: boolean
  shares: Map<string, Share>
  records: RecordLog
  blobs: Map<string, { recordId: string; bytes: Uint8Array }>
}

/**
 * The server's routes, in memory. Each call to this is a new, empty server. There is no HTTP for blobs to travel
 * over, so the transport given to `Connect` must be the device's `BlobFiles`.
 */
export function createFakeRoutes(now = () => Date.now()): Connect {
  const accounts = new Set<string>()
  const sections = new Map<string, Section>()

  return (loginToken, transport) => {
    const me = accountIdOf(loginToken)
    const files = transport as BlobFiles

    function signIn() {
      if (!accounts.has(me)) throw new ApiError('unknown_account')
    }

    function open(sectionId: string, needed: Role) {
      signIn()
      const section = sections.get(sectionId)
      if (!section || section.deleted) throw noSuchSection()
      const held: Role[] = section.ownerId === me ? ['owner'] : acceptedShares(section, me).map(({ role }) => role)
      return { section, role: requireRole(held, needed) }
    }

    return {
      async register() {
        accounts.add(me)
      },
      async listSections() {
        signIn()
        return structuredClone(listFor(me, [...sections.values()]))
      },
      async putProfile(profileId, profile) {
        signIn()
        const zones = zonesOf(me, profileId, parse(newProfileSchema, profile))
        const existing = sections.get(profileId)
        if (existing && existing.profileId !== profileId) throw new ApiError('bad_request')
        if (existing?.deleted) return
        for (const zone of zones.filter(({ id }) => !sections.has(id))) {
          const empty = {
            blobMark: null,
            deleted: false,
            shares: new Map(),
            records: new RecordLog(),
            blobs: new Map(),
          }
          sections.set(zone.id, { ...zone, ...empty, profileId, ownerId: me, accessMark: randomUUID() })
        }
      },
      async deleteProfile(profileId) {
        signIn()
        const zones = [...sections.values()].filter((zone) => zone.ownerId === me && zone.profileId === profileId)
        if (zones.length === 0) throw noSuchSection()
        for (const zone of zones) zone.deleted = true
      },
      async putAccess(sectionId, given) {
        const update = parse(accessUpdateSchema, given)
        const { section } = open(sectionId, 'owner')
        checkAccessUpdate(section, update)
        Object.assign(section, { keyId: update.keyId, ringBox: update.ringBox, accessMark: randomUUID() })
        for (const share of update.shares) {
          if (section.shares.get(share.id)?.status !== 'removed') section.shares.set(share.id, share)
        }
      },
      readRecords: async (sectionId, query) =>
        open(sectionId, 'viewer').section.records.read(parse(pageQuerySchema, query)),
      async writeRecords(sectionId, given) {
        const batch = parse(batchSchema, given)
        const { section, role } = open(sectionId, 'editor')
        const result = section.records.write({ ...section, role }, batch, now())
        for (const [id, { recordId }] of section.blobs) if (!section.records.live(recordId)) section.blobs.delete(id)
        return result
      },
      listBlobs: async (sectionId) => [...open(sectionId, 'viewer').section.blobs.keys()],
      async uploadBlob({ id, sectionId, recordId }, onProgress) {
        const bytes = await overTransport(() => files.read(id))
        const { section, role } = open(sectionId, 'editor')
        const record = section.records.live(section.blobs.get(id)?.recordId ?? recordId)
        if (!record) throw new ApiError('not_found')
        requireWritable(role, sectionId, record)
        onProgress(1)
        if (section.blobs.has(id)) return
        if (bytes.length > MAX_BLOB_BYTES) throw new ApiError('too_large')
        section.blobs.set(id, { recordId, bytes })
        section.blobMark = randomUUID()
      },
      async downloadBlob({ id, sectionId }, onProgress) {
        signIn()
        return overTransport(async () => {
          const blob = open(sectionId, 'viewer').section.blobs.get(id)
          if (!blob) throw new ApiError('not_found')
          await files.write(id, blob.bytes)
          onProgress(1)
          return blob.bytes.length
        })
      },
    }
  }
}

function parse<Value>(schema: ZodType<Value>, value: unknown) {
  const parsed = schema.safeParse(value)
  if (!parsed.success) throw new ApiError('bad_request', parsed.error.message)
  return parsed.data
}

/** A transport that rejects does not say why. */
function overTransport<Result>(transfer: () => Promise<Result>) {
  return transfer().catch(() => Promise.reject(new ApiError('unreachable')))
}

function sharesOf(section: Section) {
  return [...section.shares.values()].sort((a, b) => (a.id < b.id ? -1 : 1))
}

function acceptedShares(section: Section, accountId: string) {
  return sharesOf(section).filter(({ memberId, status }) => memberId === accountId && status === 'accepted')
}

function listFor(accountId: string, sections: Section[]) {
  const list: SectionList = { sections: [], ended: [] }
  for (const section of sections) {
    const { id, profileId, keyId, blobMark, ringBox, zoneName, accessMark, deleted } = section
    const common = { id, profileId, keyId, blobMark, cursor: section.records.cursor }
    if (section.ownerId === accountId) {
      if (deleted) list.ended.push({ sectionId: id, shareId: null, reason: 'deleted' })
      else list.sections.push({ ...common, role: 'owner', ringBox, zoneName, accessMark, shares: sharesOf(section) })
      continue
    }
    for (const share of sharesOf(section).filter(({ memberId }) => memberId === accountId)) {
      const removed = share.status === 'removed'
      if (removed || deleted)
        list.ended.push({ sectionId: id, shareId: share.id, reason: removed ? 'removed' : 'deleted' })
    }
    const held = acceptedShares(section, accountId)
    const share = held.find(({ role }) => role === 'editor') ?? held[0]
    if (deleted || !share?.memberBox) continue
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
