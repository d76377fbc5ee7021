import { charsAllowedFor, ciphertextChars, MAX_BATCH_WRITES, type WireRecord, type WriteResult } from '@tendfold/api'
import { readRecords, type CachedRecord, type Position } from '../cache'
import type { Entry } from '../items'
import { together } from '../pacing'
import { alterHeld, isHeld, type Replica, type LocalSection } from '../replica'
import { withoutEarlyDeletions } from './deletions'
import type { Portions } from './portions'
import { send, type Receipt, type Sent } from './sending'
import { Settlement, withoutRefused } from './settling'

/**
 * Takes the records that leave together off the front of `ids`. On a good link they can fill several batches, but they
 * hold no more ciphertext than one batch may, so that they do not crowd each other into a timeout.
 */
function takeGroup({ outbox }: LocalSection, ids: string[], portions: Portions): CachedRecord[] {
  const group: CachedRecord[] = []
  let [most, chars, takenCount] = [portions.recordsPerTrip(), 0, 0]
  for (const id of ids) {
    const cached = outbox.get(id)
    // The server takes a deletion only with the section's newest cursor, so no other batch may overtake it.
    if (cached?.record.kind === 'deleted') most = portions.limit
    if (group.length >= most || chars >= charsAllowedFor(portions.limit)) break
    takenCount++
    if (!cached) continue
    group.push(cached)
    chars += ciphertextChars(cached.record)
  }
  ids.splice(0, takenCount)
  return group
}

function fitsInOneBatch(section: LocalSection, portions: Portions): boolean {
  const ids = [...section.outbox.keys()].sort()
  return takeGroup(section, ids, portions).length <= MAX_BATCH_WRITES && ids.length === 0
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

/** While one group is on its way, the last one's answers are stored. Resolves as `push` does. */
async function sendGroups(
  replica: Replica,
  section: LocalSection,
  portions: Portions,
  ids: string[],
  accessMark?: string
): Promise<boolean> {
  let unapplied: Receipt | null = null
  let isDone = true

  async function applyLastReceipt(): Promise<void> {
    if (unapplied) await applyReceipt(replica, section, unapplied)
    unapplied = null
  }

  while (ids.length > 0 && isHeld(replica, section)) {
    const allowed = await withoutRefused(replica, section, takeGroup(section, ids, portions))
    const { position }: { position: Position } = unapplied ?? section
    const ready = await withoutEarlyDeletions(replica, section, allowed, position)
    const sending: Promise<Sent> = send(replica, section, portions, ready, position, accessMark)
    const [{ receipt, failures }] = await together(sending, applyLastReceipt())
    unapplied = receipt
    const results = receipt?.results ?? []
    // A write that was not simply accepted can take other records out of the outbox, so the next group waits for that.
    if (failures.length > 0 || results.some(({ outcome }) => outcome !== 'current')) await applyLastReceipt()
    if (failures.length > 0) throw failures[0]
    if (results.length < allowed.length || results.some(({ outcome }) => outcome === 'stale')) isDone = false
  }
  await applyLastReceipt()
  return isDone
}

/**
 * Sends a section's outbox. Edits that the user's role no longer allows are taken back, with a notice. It resolves with
 * false if someone else wrote meanwhile, so that a merged version or a deletion is still to be sent. With an
 * `accessMark`, the server takes nothing unless that is still the section's.
 */
export async function push(
  replica: Replica,
  section: LocalSection,
  portions: Portions,
  accessMark?: string
): Promise<boolean> {
  const sendAll = (ids: string[]): Promise<boolean> => sendGroups(replica, section, portions, ids.sort(), accessMark)

  // The line can drop between two batches, and a value must not be replaced on the server before its copy is there.
  const copyIds = [...section.outbox.values()].flatMap(({ record }) => (record.kind === 'conflict' ? record.id : []))
  if (copyIds.length > 0 && !fitsInOneBatch(section, portions)) await sendAll(copyIds)
  return sendAll([...section.outbox.keys()])
}
