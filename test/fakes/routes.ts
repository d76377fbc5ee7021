import { randomUUID } from 'node:crypto'
import {
  accessUpdateSchema,
  accountIdOf,
  ApiError,
  batchSchema,
  type BlobAddress,
  checkAccessUpdate,
  claimIdOf,
  claimSchema,
  type Connect,
  invitationFor,
  invitationWithdrawn,
  invitedShare,
  MAX_BLOB_BYTES,
  newProfileSchema,
  newShareSchema,
  noSuchSection,
  pageQuerySchema,
  replayedShares,
  requireRole,
  requireWritable,
  type Role,
  secretSchema,
  roleChangeSchema,
  sectionDeleted,
  sharesClaimedBy,
  sharesEndedBy,
  sharesLeftBy,
  shareWithRole,
  sectionsOfNewProfile,
} from '@tendfold/api'
import type { BlobFiles } from '@tendfold/core/device'
import type { ZodType } from 'zod'
import { waitForChanges } from './changes'
import { RecordLog } from './recordLog'
import { acceptedShares, closeExpiredInvitations, listFor, type Section, storeShares } from './sections'

/**
 * The server's routes, in memory. Each call to this is a new, empty server. There is no HTTP for blobs to travel
 * over, so the transport given to `Connect` must be the device's `BlobFiles`.
 */
export function createFakeRoutes(now = () => Date.now()): Connect {
  const accounts = new Set<string>()
  const erased = new Set<string>()
  const sections = new Map<string, Section>()

  return (loginToken, transport) => {
    const me = accountIdOf(loginToken)
    const files = transport as BlobFiles

    function signIn() {
      if (erased.has(me)) throw new ApiError('account_erased')
      if (!accounts.has(me)) throw new ApiError('unknown_account')
    }

    function open(sectionId: string, needed: Role) {
      signIn()
      const section = sections.get(sectionId)
      if (!section || section.deleted) throw noSuchSection()
      const held: Role[] = section.ownerId === me ? ['owner'] : acceptedShares(section, me).map(({ role }) => role)
      return { section, role: requireRole(held, needed) }
    }

    function admitUpload({ id, sectionId, recordId }: BlobAddress, size: number) {
      const { section, role } = open(sectionId, 'editor')
      const record = section.records.live(section.blobs.get(id)?.recordId ?? recordId)
      if (!record) throw new ApiError('not_found')
      requireWritable(role, sectionId, record)
      if (!section.blobs.has(id) && size > MAX_BLOB_BYTES) throw new ApiError('too_large')
      return section
    }

    function invitingSection(claimToken: string, sectionId = '') {
      signIn()
      if (sections.get(sectionId)?.deleted) throw sectionDeleted()
      const claimId = claimIdOf(parse(secretSchema, claimToken))
      const section = [...sections.values()].find(({ shares }) => shares.some((share) => share.claimId === claimId))
      if (!section || section.deleted) throw invitationWithdrawn()
      return section
    }

    return {
      serverName: 'tendfold.test',
      async register() {
        accounts.add(me)
        signIn()
      },
      async eraseAccount() {
        erased.add(me)
        for (const section of sections.values()) {
          if (section.ownerId === me) section.deleted = true
          for (const share of sharesLeftBy(section, me)) storeShares(section, [share])
        }
      },
      async listSections() {
        signIn()
        for (const section of sections.values()) closeExpiredInvitations(section, now())
        return structuredClone(listFor(me, [...sections.values()], now()))
      },
      async waitForChanges(mark, signal) {
        signIn()
        return waitForChanges(me, sections, mark, signal).finally(signIn)
      },
      async putProfile(profileId, profile) {
        signIn()
        const zones = sectionsOfNewProfile(me, profileId, parse(newProfileSchema, profile))
        const existing = sections.get(profileId)
        if (existing && existing.profileId !== profileId) throw new ApiError('bad_request')
        if (existing?.deleted) return
        for (const zone of zones.filter(({ id }) => !sections.has(id))) {
          const empty = {
            blobMark: null,
            deleted: false,
            shares: [],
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
        storeShares(section, replayedShares(section, update.shares, now()))
        Object.assign(section, { keyId: update.keyId, ringBox: update.ringBox })
      },
      async createShare(sectionId, given) {
        const { section } = open(sectionId, 'owner')
        const share = invitedShare(section, parse(newShareSchema, given), now())
        storeShares(section, [share])
        return share
      },
      async setShareRole({ sectionId, shareId }, role, revision) {
        const { section } = open(sectionId, 'owner')
        const share = shareWithRole(section, shareId, parse(roleChangeSchema, { role, revision }), now())
        storeShares(section, [share])
        return share
      },
      async endShare({ sectionId, shareId }) {
        const { section, role } = open(sectionId, 'viewer')
        const ended = sharesEndedBy(section, me, shareId)
        if (ended.length === 0) return
        storeShares(section, ended)
        if (role === 'owner') section.keyId = null
      },
      lookUpInvitation: async (claimToken) =>
        structuredClone(invitationFor(invitingSection(claimToken), claimIdOf(claimToken), me, now())),
      async claimInvitation(given) {
        const claim = parse(claimSchema, given)
        const section = invitingSection(claim.claimToken, claim.sectionId)
        const claimed = sharesClaimedBy(section, me, claim, now())
        if (claimed.length > 0) storeShares(section, claimed)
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
      checkUpload: async (blob, bytes) => void admitUpload(blob, bytes),
      async uploadBlob(blob, onProgress) {
        const { id, recordId } = blob
        const bytes = await overTransport(() => files.read(id))
        const section = admitUpload(blob, bytes.length)
        onProgress(1)
        if (section.blobs.has(id)) return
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
