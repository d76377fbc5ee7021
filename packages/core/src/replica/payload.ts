import { MAX_RECORD_BYTES, type LiveRecord, type WireRecord } from '@tendfold/api'
import { z } from 'zod'
import type { CachedRecord } from '../cache'
import { jsonBytes, places, Sealer } from '../crypto'
import { dataSchemas, type Entry, type ItemMeta, type ItemType } from '../items'
import { VaultError } from '../vault/errors'
import type { Replica, Zone } from './replica'

const payloadSchema = z.object({
  type: z.enum(Object.keys(dataSchemas) as ItemType[]),
  data: z.unknown(),
  editedBy: z.object({ accountId: z.string(), name: z.string() }),
  editedAt: z.number().min(0).max(8e15),
})
/** What a record holds once decrypted. */
export type Payload = z.infer<typeof payloadSchema>

type Sealable = Pick<LiveRecord, 'id' | 'parentId' | 'kind'>
type SealedPayload = Pick<LiveRecord, 'keyId' | 'sealed'>

function sealerFor(replica: Replica, zone: Zone, keyId: string): Sealer {
  let sealer = zone.sealers.get(keyId)
  if (!sealer) {
    const ringKey = zone.access.ring.find(({ id }) => id === keyId)
    if (!ringKey) throw new Error('The record’s key is not in the ring')
    sealer = new Sealer(replica.services.cipher, ringKey.key)
    zone.sealers.set(keyId, sealer)
  }
  return sealer
}

function placeOf(zone: Zone, { id, parentId, kind }: Sealable): string {
  return places.record(zone.id, kind === 'conflict' ? (parentId ?? '') : id)
}

function openPayload(replica: Replica, zone: Zone, record: LiveRecord): Promise<unknown> {
  return sealerFor(replica, zone, record.keyId).openJson(placeOf(zone, record), record.sealed)
}

export async function sealPayload(
  replica: Replica,
  zone: Zone,
  record: Sealable,
  payload: unknown
): Promise<SealedPayload> {
  const plain = jsonBytes(payload)
  if (plain.length > MAX_RECORD_BYTES) throw new VaultError('recordTooLarge')
  const keyId = zone.access.ring[0].id
  return { keyId, sealed: await sealerFor(replica, zone, keyId).seal(placeOf(zone, record), plain) }
}

export async function underNewestKey(replica: Replica, zone: Zone, record: WireRecord): Promise<WireRecord> {
  if (record.kind === 'deleted' || record.keyId === zone.access.ring[0].id) return record
  return { ...record, ...(await sealPayload(replica, zone, record, await openPayload(replica, zone, record))) }
}

export function metaOf(zone: Zone, { record, state }: CachedRecord): ItemMeta {
  return {
    id: record.id,
    sectionId: zone.id,
    parentId: record.parentId,
    writeId: record.writeId,
    pending: state === 'queued',
    isConflictCopy: record.kind === 'conflict',
  }
}

/** Throws if the payload is not what its type declares. */
export function entryOf(meta: ItemMeta, plain: unknown): Entry {
  const { id, sectionId, parentId, writeId, pending, isConflictCopy } = meta
  const { type, data: fields, editedBy, editedAt } = payloadSchema.parse(plain)
  const data = dataSchemas[type].parse(fields)
  // Spelled out, because every record passes through here and a second spread is slow.
  return { id, sectionId, parentId, writeId, pending, isConflictCopy, type, data, editedBy, editedAt } as Entry
}

/** Null for a deletion. */
export async function openEntry(replica: Replica, zone: Zone, cached: CachedRecord): Promise<Entry | null> {
  if (cached.record.kind === 'deleted') return null
  const meta = metaOf(zone, cached)
  const known = zone.entries.get(meta.id)
  if (known?.writeId === meta.writeId && known.type !== 'unreadable') {
    return known.pending === meta.pending ? known : { ...known, ...meta }
  }
  try {
    return entryOf(meta, await openPayload(replica, zone, cached.record))
  } catch {
    return { ...meta, type: 'unreadable' }
  }
}
