import { randomBytes, randomUUID } from 'node:crypto'
import {
  accountIdOf,
  claimIdOf,
  type Connect,
  createApi,
  type LiveRecord,
  type MemberRole,
  type NewShare,
  type OwnedSection,
  type Sealed,
  sectionIdOf,
  type Share,
  type Tombstone,
  type WireRecord,
} from '@tendfold/api'
import { createMemoryFiles } from '../fakes/memoryFiles'

export const newId = (): string => randomUUID()

export const connectTo =
  (baseUrl: string): Connect =>
  (loginToken, transport) =>
    createApi({ baseUrl, loginToken, transport })

/** The code that a call is refused with, or `accepted`. */
export const refusalOf = (call: Promise<unknown>) =>
  call.then(
    () => 'accepted',
    (error) => error.code ?? error
  )

export function box(bytes = 48): Sealed {
  return { v: 1, nonce: randomBytes(12).toString('base64'), ct: randomBytes(bytes).toString('base64') }
}

export function item(fields: Partial<LiveRecord> = {}): LiveRecord {
  const version = { id: newId(), parentId: null, writeId: newId(), bases: [], updatedAt: 1000 }
  return { ...version, kind: 'item', keyId: newId(), sealed: box(), ...fields }
}

export function edit({ id, parentId, writeId, bases }: WireRecord, fields: Partial<LiveRecord> = {}) {
  return item({ id, parentId, bases: [writeId, ...bases], ...fields })
}

export function tombstone(record: WireRecord): Tombstone {
  const { keyId, sealed, ...version } = edit(record)
  return { ...version, kind: 'deleted' }
}

export function share(fields: Partial<Share> = {}): Share {
  const boxes = { ownerBox: box(), ringBox: box(), inviteBox: null, memberBox: box() }
  const ids = { id: newId(), keyId: newId(), claimId: newId(), memberId: newId() }
  const state = { role: 'viewer', status: 'accepted', revision: 0, left: false } as const
  return { ...ids, ...boxes, ...state, expiresAt: Date.now() + 600_000, ...fields }
}

export function newShare(keyId: string, claimId = newId()): NewShare {
  return { id: newId(), role: 'viewer', keyId, claimId, ownerBox: box(), ringBox: box(), inviteBox: box() }
}

export function unregistered(connect: Connect) {
  const loginToken = randomBytes(32).toString('hex')
  const files = createMemoryFiles()
  return { id: accountIdOf(loginToken), loginToken, files, api: connect(loginToken, files) }
}
export type Person = ReturnType<typeof unregistered>

export async function person(connect: Connect) {
  const someone = unregistered(connect)
  await someone.api.register()
  return someone
}

/** An owner with one profile, and shortcuts for its one shareable section. */
export async function family(connect: Connect) {
  const owner = await person(connect)
  const keyId = newId()
  const zones = [newId(), newId()].map((zoneName) => ({ zoneName, keyId, ringBox: box() }))
  const [profileId, sectionId] = zones.map(({ zoneName }) => sectionIdOf(owner.id, zoneName)) as [string, string]
  await owner.api.putProfile(profileId, { zones })

  const listed = async (id = sectionId) =>
    (await owner.api.listSections()).sections.find((section) => section.id === id) as OwnedSection

  async function setAccess(shares: Share[], newKeyId = keyId) {
    const { accessMark } = await listed()
    await owner.api.putAccess(sectionId, { accessMark, keyId: newKeyId, ringBox: box(), shares })
  }

  return {
    owner,
    keyId,
    zones,
    profileId,
    sectionId,
    listed,
    setAccess,
    write: (writes: WireRecord[], by = owner, witness: string | null = null) =>
      by.api.writeRecords(sectionId, { keyId, witness, writes }),
    writeUnlessStale: (writes: WireRecord[], witness: string | null = null) =>
      owner.api.writeRecords(sectionId, { keyId, witness, writes, refuseStale: true }),
    read: (since?: string | null, by = owner) => by.api.readRecords(sectionId, { since: since ?? undefined }),
    async invite() {
      const claimToken = randomBytes(32).toString('hex')
      const sent = newShare(keyId, claimIdOf(claimToken))
      return { claimToken, sent, share: await owner.api.createShare(sectionId, sent) }
    },
    async join(role: MemberRole) {
      const member = await person(connect)
      const line = share({ role, memberId: member.id })
      await setAccess([line])
      return { ...member, share: line }
    },
    async attach(recordId: string, bytes: Uint8Array = randomBytes(100), by = owner, id = newId()) {
      await by.files.write(id, bytes)
      await by.api.uploadBlob({ id, sectionId, recordId }, () => {})
      return { id, sectionId, recordId }
    },
  }
}
