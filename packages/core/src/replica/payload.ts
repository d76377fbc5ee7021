import { MAX_RECORD_BYTES, type LiveRecord, type WireRecord } from '@tendfold/api'
import { z } from 'zod'
import { isNewerSealed, type CachedRecord } from '../cache'
import { contexts, Sealer } from '../crypto'
import {
  authorshipSchema,
  dataSchemas,
  fitsInRecord,
  itemTypeSchema,
  upgraded,
  versionOf,
  type Entry,
  type Item,
  type ItemMeta,
  type ItemType,
  type Version,
} from '../items'
import { recordBytes } from '../items/recordBytes'
import { VaultError } from '../errors'
import { DAMAGED, openUnlessDamaged } from './boxes'
import type { Replica, LocalSection } from './replica'

const payloadSchema = authorshipSchema.extend({ type: itemTypeSchema, data: z.unknown() })
/** What a record holds once decrypted. */
export type Payload = z.infer<typeof payloadSchema>

type Sealable = Pick<LiveRecord, 'id' | 'parentId' | 'kind'>
type SealedPayload = Pick<LiveRecord, 'keyId' | 'sealed'>

/** The limit on a record's size is on what the user wrote, so stamps give way to it. */
export function payloadOf(type: ItemType, version: Version): Payload {
  const payload = { type, ...versionOf(version) }
  if (payload.stamps && !fitsInRecord(type, payload)) delete payload.stamps
  return payload
}

function sealerFor(replica: Replica, section: LocalSection, keyId: string): Sealer {
  let sealer = section.sealers.get(keyId)
  if (!sealer) {
    const ringKey = section.access.ring.find(({ id }) => id === keyId)
    if (!ringKey) throw new Error('The record’s key is not in the ring')
    sealer = new Sealer(replica.services.cipher, ringKey.key)
    section.sealers.set(keyId, sealer)
  }
  return sealer
}

function openPayload(replica: Replica, section: LocalSection, record: LiveRecord): Promise<unknown> {
  return sealerFor(replica, section, record.keyId).openJson(contexts.record(section.id, record), record.sealed)
}

export async function sealPayload(
  replica: Replica,
  section: LocalSection,
  record: Sealable,
  payload: unknown
): Promise<SealedPayload> {
  const plain = recordBytes(payload as Pick<Item, 'type' | 'data'>)
  if (plain.length > MAX_RECORD_BYTES) throw new VaultError('recordTooLarge')
  const keyId = section.access.ring[0].id
  return { keyId, sealed: await sealerFor(replica, section, keyId).seal(contexts.record(section.id, record), plain) }
}

export async function underNewestKey(replica: Replica, section: LocalSection, record: WireRecord): Promise<WireRecord> {
  if (record.kind === 'deleted' || record.keyId === section.access.ring[0].id) return record
  return { ...record, ...(await sealPayload(replica, section, record, await openPayload(replica, section, record))) }
}

export function metaOf(section: LocalSection, { record, state }: CachedRecord): ItemMeta {
  return {
    id: record.id,
    sectionId: section.id,
    parentId: record.parentId,
    writeId: record.writeId,
    pending: state === 'queued',
    isConflictCopy: record.kind === 'conflict',
  }
}

/** Throws if the payload is not what its type declares. */
export function entryOf(meta: ItemMeta, plain: unknown): Item {
  const { id, sectionId, parentId, writeId, pending, isConflictCopy } = meta
  const { type, data: fields, editedBy, editedAt, stamps, disputed } = payloadSchema.parse(plain)
  const data = dataSchemas[type].parse(upgraded(type, fields))
  // Spelled out, because every record passes through here and a second spread is slow.
  const item = { id, sectionId, parentId, writeId, pending, isConflictCopy, type, data, editedBy, editedAt } as Item
  if (stamps) item.stamps = stamps
  if (disputed) item.disputed = disputed
  return item
}

/** Null for a deletion. */
export async function openEntry(replica: Replica, section: LocalSection, cached: CachedRecord): Promise<Entry | null> {
  if (cached.record.kind === 'deleted') return null
  const meta = metaOf(section, cached)
  const known = section.entries.get(meta.id)
  if (known?.writeId === meta.writeId && known.type !== 'unreadable') {
    return known.pending === meta.pending ? known : { ...known, ...meta }
  }
  try {
    return entryOf(meta, await openPayload(replica, section, cached.record))
  } catch {
    return { ...meta, type: 'unreadable' }
  }
}

/** Whether the ciphertext is whole. What it holds may still be too new for this version to read. */
export async function decrypts(replica: Replica, section: LocalSection, record: LiveRecord): Promise<boolean> {
  if (!section.access.ring.some(({ id }) => id === record.keyId)) return false
  const sealer = sealerFor(replica, section, record.keyId)
  return (await openUnlessDamaged(sealer, contexts.record(section.id, record), record.sealed)) !== DAMAGED
}

/** Shows a record that was read from the cache. */
export async function decryptInto(replica: Replica, section: LocalSection, cached: CachedRecord): Promise<void> {
  const { record } = cached
  const entry = await openEntry(replica, section, cached)
  if (entry?.type === 'unreadable' && record.kind !== 'deleted' && !isNewerSealed(record.sealed)) {
    entry.awaitsRepair = !(await decrypts(replica, section, record))
  }
  if (entry) section.entries.put(entry)
}

/** Decrypts a version that is not the current one. Undefined for a deletion, and for what cannot be read. */
export async function openVersion(
  replica: Replica,
  section: LocalSection,
  record: WireRecord | null | undefined
): Promise<Item | undefined> {
  const entry = record && (await openEntry(replica, section, { record, state: 'synced', confirmed: null }))
  return entry && entry.type !== 'unreadable' ? entry : undefined
}
