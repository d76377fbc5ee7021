import { charsAllowedFor, type WireRecord, type WriteResult } from '@tendfold/api'
import { readRecords, readUnsent, type CachedRecord, type Position, type QueuePart } from '../cache'
import type { Entry } from '../items'
import { together } from '../pacing'
import { alterHeld, isHeld, underNewestKey, type Replica, type LocalSection } from '../replica'
import { withoutEarlyDeletions } from './deletions'
import type { Portions } from './portions'
import { Settlement, withoutRefused } from './settling'

/** A batch that the server has answered. */
interface Receipt {
  batch: CachedRecord[]
  /** The batch's records as they went: those under an older key were encrypted again. */
  writes: WireRecord[]
  results: WriteResult[]
  position: Position
}

async function readBatch(
  { services }: Replica,
  section: LocalSection,
  { limit }: Portions,
  part: QueuePart,
  previous: CachedRecord[] = []
): Promise<CachedRecord[]> {
  const unsent = await readUnsent(services.database, section.id, previous.at(-1)?.record.id ?? '', limit, part)
  let chars = 0
  return unsent.filter(({ record }) => {
    const fits = chars < charsAllowedFor(limit)
    if (record.kind !== 'deleted') chars += record.sealed.ct.length
    return fits
  })
}

async function send(
  replica: Replica,
  section: LocalSection,
  portions: Portions,
  batch: CachedRecord[],
  from: Position
): Promise<Receipt | null> {
  if (batch.length === 0) return null
  const keyId = section.access.ring[0].id
  const writes = await Promise.all(
    batch.map(({ record, state }) => (state === 'queued' ? underNewestKey(replica, section, record) : record))
  )
  const newestKnownCursor = from.lastWriteCursor ?? from.cursor
  const { results, cursor, contiguous } = await portions.carry(() =>
    replica.api.writeRecords(section.id, {
      keyId,
      witness: newestKnownCursor,
      refuseStale: true,
      writes,
    })
  )
  const caughtUp = contiguous && from.lastWriteCursor === null
  return { batch, writes, results, position: { ...from, [caughtUp ? 'cursor' : 'lastWriteCursor']: cursor } }
}

function applyReceipt(
  replica: Replica,
  section: LocalSection,
  { batch, writes, results, position }: Receipt
): Promise<void> {
  return alterHeld(replica, section, async (changes) => {
    // Most writes are taken just as they are stored, and need not be read or written again.
    const taken: Entry[] = []
    const others: { write: WireRecord; result?: WriteResult }[] = []
    writes.forEach((write, index) => {
      const entry = section.entries.get(write.id)
      const isAsStored = entry?.writeId === write.writeId && write === batch[index]?.record
      if (isAsStored && results[index]?.outcome === 'current') taken.push(entry)
      else others.push({ write, result: results[index] })
    })
    changes.markSynced(section, taken)

    const settlement = new Settlement(replica, section, changes)
    const otherIds = others.map(({ write }) => write.id)
    const cached = await readRecords(replica.services.database, section.id, otherIds)
    await Promise.all(others.map(({ write, result }) => settlement.settle(write, result, cached.get(write.id))))
    await settlement.dropOrphans()
    changes.moveTo(section, position)
  })
}

/** While one batch is on its way, the last one's answer is stored and the next is read. Resolves as `push` does. */
async function sendBatches(
  replica: Replica,
  section: LocalSection,
  portions: Portions,
  part: QueuePart,
  first: CachedRecord[]
): Promise<boolean> {
  let unapplied: Receipt | null = null
  let batch = first
  let isDone = true

  async function applyAndReadOn(): Promise<CachedRecord[]> {
    if (unapplied) await applyReceipt(replica, section, unapplied)
    unapplied = null
    return readBatch(replica, section, portions, part, batch)
  }

  while (batch.length > 0 && isHeld(replica, section)) {
    const allowed = await withoutRefused(replica, section, batch)
    const { position }: { position: Position } = unapplied ?? section
    const ready = await withoutEarlyDeletions(replica, section, allowed, position)
    const sending: Promise<Receipt | null> = send(replica, section, portions, ready, position)
    const [receipt, next] = await together(sending, applyAndReadOn())
    unapplied = receipt
    if (ready.length < allowed.length || receipt?.results.some(({ outcome }) => outcome === 'stale')) isDone = false
    // A write that was not simply accepted can take other records out of the queue, so the batch that was read ahead
    // must be read again.
    batch = receipt?.results.every(({ outcome }) => outcome === 'current') ? next : await applyAndReadOn()
  }
  if (unapplied) await applyReceipt(replica, section, unapplied)
  return isDone
}

/**
 * Sends a section's queue. Edits that the user's role no longer allows are taken back, with a notice. It resolves with
 * false if someone else wrote meanwhile, so that a merged version or a deletion is still to be sent.
 */
export async function push(replica: Replica, section: LocalSection, portions: Portions): Promise<boolean> {
  const first = await readBatch(replica, section, portions, 'all')
  const beyond = await readUnsent(replica.services.database, section.id, first.at(-1)?.record.id ?? '', 1)
  if (beyond.length === 0) return sendBatches(replica, section, portions, 'all', first)
  // The line can drop between two batches, and a value must not be replaced on the server before its copy is there.
  await sendBatches(
    replica,
    section,
    portions,
    'conflictCopies',
    await readBatch(replica, section, portions, 'conflictCopies')
  )
  return sendBatches(replica, section, portions, 'all', await readBatch(replica, section, portions, 'all'))
}
