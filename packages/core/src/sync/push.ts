import { charsAllowedFor, ciphertextChars, type WireRecord, type WriteResult } from '@tendfold/api'
import { readRecords, type CachedRecord } from '../cache'
import type { Entry } from '../items'
import { alterHeld, isHeld, type Replica, type LocalSection } from '../replica'
import { withoutEarlyDeletions } from './deletions'
import type { Portions } from './portions'
import { newestCursorOf, OpenBatches, sendBatch, type Answer } from './sending'
import { Settlement, withoutRefused } from './settling'

const BATCHES_AT_ONCE = 3

const isDeletion = ({ record }: CachedRecord): boolean => record.kind === 'deleted'

/** Takes the next batch off the front of `ids`. It is closed by `limit` records, or once its ciphertext fills `room`. */
function takeBatch({ outbox }: LocalSection, ids: string[], limit: number, room: number): CachedRecord[] {
  const batch: CachedRecord[] = []
  let [chars, takenCount] = [0, 0]
  for (const id of ids) {
    if (batch.length === limit || chars >= room) break
    takenCount++
    const cached = outbox.get(id)
    if (!cached) continue
    batch.push(cached)
    chars += ciphertextChars(cached.record)
  }
  ids.splice(0, takenCount)
  return batch
}

function fitsInOneBatch(section: LocalSection, { limit }: Portions): boolean {
  const ids = [...section.outbox.keys()].sort()
  return takeBatch(section, ids, limit, charsAllowedFor(limit)).length === section.outbox.size
}

function applyAnswer(replica: Replica, section: LocalSection, answer: Answer): Promise<void> {
  const { records, writes, results, previousCursor, cursor } = answer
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

    const { position } = section
    const isCaughtUp = position.lastWriteCursor === null && previousCursor === position.cursor
    changes.moveTo(section, isCaughtUp ? { ...position, cursor } : { ...position, lastWriteCursor: cursor })
  })
}

/** Sends the next batch whenever one is answered, so that the server always has one to work on. Resolves as `push` does. */
async function sendInBatches(
  replica: Replica,
  section: LocalSection,
  portions: Portions,
  ids: string[],
  accessMark?: string
): Promise<boolean> {
  // The server takes a deletion only with the section's newest cursor, so no other batch may overtake it.
  const sendsSingly = !portions.isLinkGood() || [...section.outbox.values()].some(isDeletion)
  const open = new OpenBatches()
  let isDone = true

  // Together the open batches hold no more ciphertext than one may, so that they do not crowd each other into a timeout.
  const roomLeft = (): number => charsAllowedFor(portions.limit) - open.charsUnderWay()
  const hasRoom = (): boolean => open.count() < (sendsSingly ? 1 : BATCHES_AT_ONCE) && roomLeft() > 0
  const hasMoreToSend = (): boolean => ids.length > 0 && open.failures.length === 0 && isHeld(replica, section)

  async function sendNext(): Promise<void> {
    const allowed = await withoutRefused(replica, section, takeBatch(section, ids, portions.limit, roomLeft()))
    const ready = sendsSingly
      ? await withoutEarlyDeletions(replica, section, allowed)
      : allowed.filter((cached) => !isDeletion(cached))
    if (ready.length < allowed.length) isDone = false
    if (ready.length > 0) open.add(ready, sendBatch(replica, section, portions, ready, accessMark))
  }

  async function applyNext(): Promise<void> {
    const answer = await open.takeAnswerAfter(newestCursorOf(section.position))
    if (answer?.results.some(({ outcome }) => outcome === 'stale')) isDone = false
    if (answer) await applyAnswer(replica, section, answer)
  }

  // After a failure the loop goes on until the open batches have ended, so that none outlives its sync.
  while (hasMoreToSend() || open.count() > 0) {
    await (hasMoreToSend() && hasRoom() ? sendNext() : applyNext()).catch((error: unknown) => open.failures.push(error))
  }
  if (open.failures.length > 0) throw open.failures[0]
  return isDone && !open.hasDroppedAnswer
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
  const send = (ids: string[]): Promise<boolean> => sendInBatches(replica, section, portions, ids.sort(), accessMark)

  // The line can drop between two batches, and a value must not be replaced on the server before its copy is there.
  const copyIds = [...section.outbox.values()].flatMap(({ record }) => (record.kind === 'conflict' ? record.id : []))
  if (copyIds.length > 0 && !fitsInOneBatch(section, portions)) await send(copyIds)
  return send([...section.outbox.keys()])
}
