import { charsAllowedFor, MAX_BATCH_WRITES, type WireRecord, type WriteResult } from '@tendfold/api'
import { readRecords, readUnsent, type CachedRecord, type Position, type QueuePart } from '../cache'
import type { Entry } from '../items'
import { together } from '../pacing'
import { alterHeld, isHeld, type Replica, type LocalSection } from '../replica'
import { withoutEarlyDeletions } from './deletions'
import type { Portions } from './portions'
import { send, type Receipt, type Sent } from './sending'
import { Settlement, withoutRefused } from './settling'

const BATCHES_AT_ONCE = 3

/**
 * Reads the records that leave together. On a good link they can fill several batches, but they hold no more
 * ciphertext than one batch may, so that they do not crowd each other into a timeout.
 */
async function readGroup(
  { services }: Replica,
  section: LocalSection,
  { limit }: Portions,
  part: QueuePart,
  previous: CachedRecord[] = []
): Promise<CachedRecord[]> {
  const most = limit === MAX_BATCH_WRITES ? BATCHES_AT_ONCE * limit : limit
  const unsent = await readUnsent(services.database, section.id, previous.at(-1)?.record.id ?? '', most, part)
  let chars = 0
  const group = unsent.filter(({ record }) => {
    const fits = chars < charsAllowedFor(limit)
    if (record.kind !== 'deleted') chars += record.sealed.ct.length
    return fits
  })
  // The server takes a deletion only with the section's newest cursor, so no other batch may overtake it.
  return group.some(({ record }) => record.kind === 'deleted') ? group.slice(0, limit) : group
}

function applyReceipt(
  replica: Replica,
  section: LocalSection,
  { records, writes, results, position }: Receipt
): Promise<void> {
  return alterHeld(replica, section, async (changes) => {
    // Most writes are taken just as they are stored, and need not be read or written again.
    const taken: Entry[] = []
    const others: { write: WireRecord; result?: WriteResult }[] = []
    writes.forEach((write, index) => {
      const entry = section.entries.get(write.id)
      const isAsStored = entry?.writeId === write.writeId && write === records[index]?.record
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

/** While one group is on its way, the last one's answers are stored and the next is read. Resolves as `push` does. */
async function sendGroups(
  replica: Replica,
  section: LocalSection,
  portions: Portions,
  part: QueuePart,
  first: CachedRecord[],
  accessMark?: string
): Promise<boolean> {
  let unapplied: Receipt | null = null
  let group = first
  let isDone = true

  async function applyAndReadOn(): Promise<CachedRecord[]> {
    if (unapplied) await applyReceipt(replica, section, unapplied)
    unapplied = null
    return readGroup(replica, section, portions, part, group)
  }

  while (group.length > 0 && isHeld(replica, section)) {
    const allowed = await withoutRefused(replica, section, group)
    const { position }: { position: Position } = unapplied ?? section
    const ready = await withoutEarlyDeletions(replica, section, allowed, position)
    const sending: Promise<Sent> = send(replica, section, portions, ready, position, accessMark)
    const [{ receipt, failures }, next] = await together(sending, applyAndReadOn())
    if (failures.length > 0) {
      if (receipt) await applyReceipt(replica, section, receipt)
      throw failures[0]
    }
    unapplied = receipt
    const results = receipt?.results ?? []
    if (results.length < allowed.length || results.some(({ outcome }) => outcome === 'stale')) isDone = false
    // A write that was not simply accepted can take other records out of the queue, so the group that was read ahead
    // must be read again.
    group = receipt?.results.every(({ outcome }) => outcome === 'current') ? next : await applyAndReadOn()
  }
  if (unapplied) await applyReceipt(replica, section, unapplied)
  return isDone
}

/**
 * Sends a section's queue. Edits that the user's role no longer allows are taken back, with a notice. It resolves with
 * false if someone else wrote meanwhile, so that a merged version or a deletion is still to be sent. With an
 * `accessMark`, the server takes nothing unless that is still the section's.
 */
export async function push(
  replica: Replica,
  section: LocalSection,
  portions: Portions,
  accessMark?: string
): Promise<boolean> {
  const read = (part: QueuePart): Promise<CachedRecord[]> => readGroup(replica, section, portions, part)
  const sendPart = (part: QueuePart, first: CachedRecord[]): Promise<boolean> =>
    sendGroups(replica, section, portions, part, first, accessMark)

  const first = await read('all')
  const beyond = await readUnsent(replica.services.database, section.id, first.at(-1)?.record.id ?? '', 1)
  const isOneBatch = beyond.length === 0 && first.length <= MAX_BATCH_WRITES
  // The line can drop between two batches, and a value must not be replaced on the server before its copy is there.
  const copies = isOneBatch ? [] : await read('conflictCopies')
  if (copies.length === 0) return sendPart('all', first)
  await sendPart('conflictCopies', copies)
  return sendPart('all', await read('all'))
}
