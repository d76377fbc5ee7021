import { MAX_BATCH_CHARS, MAX_BATCH_WRITES, type WireRecord, type WriteResult } from '@tendfold/api'
import { readRecords, readUnsent, type CachedRecord, type Position } from '../cache'
import type { Entry } from '../items'
import { together } from '../pacing'
import { alterHeld, isHeld, underNewestKey, type Replica, type Zone } from '../replica'
import { Settlement, withoutRefused } from './settling'

/** A batch that the server has answered. */
interface Receipt {
  batch: CachedRecord[]
  /** The batch's records as they went: those under an older key were encrypted again. */
  writes: WireRecord[]
  results: WriteResult[]
  position: Position
}

async function readBatch({ services }: Replica, zone: Zone, previous: CachedRecord[] = []): Promise<CachedRecord[]> {
  const unsent = await readUnsent(services.database, zone.id, previous.at(-1)?.record.id ?? '', MAX_BATCH_WRITES)
  let chars = 0
  return unsent.filter(({ record }) => {
    const fits = chars < MAX_BATCH_CHARS
    if (record.kind !== 'deleted') chars += record.sealed.ct.length
    return fits
  })
}

async function send(replica: Replica, zone: Zone, batch: CachedRecord[], from: Position): Promise<Receipt | null> {
  if (batch.length === 0) return null
  const keyId = zone.access.ring[0].id
  const writes = await Promise.all(
    batch.map(({ record, state }) => (state === 'queued' ? underNewestKey(replica, zone, record) : record))
  )
  const witness = from.witness ?? from.cursor
  const { results, cursor, contiguous } = await replica.api.writeRecords(zone.id, { keyId, witness, writes })
  const caughtUp = contiguous && from.witness === null
  return { batch, writes, results, position: { ...from, [caughtUp ? 'cursor' : 'witness']: cursor } }
}

function applyReceipt(replica: Replica, zone: Zone, { batch, writes, results, position }: Receipt): Promise<void> {
  return alterHeld(replica, zone, async (changes) => {
    // Most writes are taken just as they are stored, and need not be read or written again.
    const taken: Entry[] = []
    const others: { write: WireRecord; result?: WriteResult }[] = []
    writes.forEach((write, index) => {
      const entry = zone.entries.get(write.id)
      const isAsStored = entry?.writeId === write.writeId && write === batch[index]?.record
      if (isAsStored && results[index]?.outcome === 'current') taken.push(entry)
      else others.push({ write, result: results[index] })
    })
    changes.markSynced(zone, taken)

    const settlement = new Settlement(replica, zone, changes)
    const otherIds = others.map(({ write }) => write.id)
    const cached = await readRecords(replica.services.database, zone.id, otherIds)
    await Promise.all(others.map(({ write, result }) => settlement.settle(write, result, cached.get(write.id))))
    await settlement.dropOrphans()
    changes.moveTo(zone, position)
  })
}

/**
 * Sends a zone's queue in batches. While one is on its way, the last one's answer is stored and the next is read.
 * Edits that the user's role no longer allows are taken back, with a notice.
 */
export async function push(replica: Replica, zone: Zone): Promise<void> {
  let unapplied: Receipt | null = null
  let batch = await readBatch(replica, zone)

  async function applyAndReadOn(): Promise<CachedRecord[]> {
    if (unapplied) await applyReceipt(replica, zone, unapplied)
    unapplied = null
    return readBatch(replica, zone, batch)
  }

  while (batch.length > 0 && isHeld(replica, zone)) {
    const allowed = await withoutRefused(replica, zone, batch)
    const sending: Promise<Receipt | null> = send(replica, zone, allowed, (unapplied ?? zone).position)
    const [receipt, next] = await together(sending, applyAndReadOn())
    unapplied = receipt
    // Any other outcome can take records out of the queue, so what was read ahead no longer holds.
    batch = receipt?.results.every(({ outcome }) => outcome === 'current') ? next : await applyAndReadOn()
  }
  if (unapplied) await applyReceipt(replica, zone, unapplied)
}
