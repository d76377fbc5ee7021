import { MAX_BATCH_WRITES, type BatchResult, type WireRecord, type WriteResult } from '@tendfold/api'
import type { CachedRecord, Position } from '../cache'
import { underNewestKey, type LocalSection, type Replica } from '../replica'
import type { Portions } from './portions'

/** Records that the server has answered for. */
export interface Receipt {
  records: CachedRecord[]
  /** The records as they went: those under an older key were encrypted again. */
  writes: WireRecord[]
  results: WriteResult[]
  position: Position
}

export interface Sent {
  /** Records that are missing from it stay in the queue. */
  receipt: Receipt | null
  failures: unknown[]
}

type Answer = BatchResult & Pick<Receipt, 'records' | 'writes'>

/** The answers whose batches the server stored one directly after another, starting at `cursor`. */
function unbrokenRun(answers: Answer[], cursor: string | null): Answer[] {
  const next = answers.find(({ previousCursor }) => previousCursor === cursor)
  if (!next) return []
  const others = answers.filter((answer) => answer !== next)
  return [next, ...unbrokenRun(others, next.cursor)]
}

/**
 * The phone keeps one cursor, by which it later notices a restored server, so that cursor must vouch for every record
 * that is marked as synced. The last cursor of an unbroken run vouches for the whole run. Any other answer is treated
 * as if it had been lost on the way, which is harmless.
 */
function receiptOf(answers: Answer[], from: Position): Receipt | null {
  const run = unbrokenRun(answers, from.lastWriteCursor ?? from.cursor)
  const counted = run.length > 0 ? run : answers.slice(0, 1)
  const last = counted.at(-1)
  if (!last) return null
  const caughtUp = run.length > 0 && from.lastWriteCursor === null
  return {
    records: counted.flatMap(({ records }) => records),
    writes: counted.flatMap(({ writes }) => writes),
    results: counted.flatMap(({ results }) => results),
    position: { ...from, [caughtUp ? 'cursor' : 'lastWriteCursor']: last.cursor },
  }
}

/** Sends the records all at once, in as many batches as they need. These can reach the server in any order. */
export async function send(
  replica: Replica,
  section: LocalSection,
  portions: Portions,
  unsent: CachedRecord[],
  from: Position,
  accessMark?: string
): Promise<Sent> {
  const keyId = section.access.ring[0].id
  const allWrites = await Promise.all(
    unsent.map(({ record, state }) => (state === 'queued' ? underNewestKey(replica, section, record) : record))
  )
  const newestKnownCursor = from.lastWriteCursor ?? from.cursor

  async function sendFrom(start: number): Promise<Answer> {
    const end = start + MAX_BATCH_WRITES
    const writes = allWrites.slice(start, end)
    const result = await portions.carry(() =>
      replica.api.writeRecords(section.id, { keyId, witness: newestKnownCursor, refuseStale: true, accessMark, writes })
    )
    return { ...result, records: unsent.slice(start, end), writes }
  }

  const batchCount = Math.ceil(unsent.length / MAX_BATCH_WRITES)
  const outcomes = await Promise.allSettled(
    Array.from({ length: batchCount }, (_, index) => sendFrom(index * MAX_BATCH_WRITES))
  )
  const answers = outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' ? [outcome.value] : []))
  const failures = outcomes.flatMap((outcome): unknown[] => (outcome.status === 'rejected' ? [outcome.reason] : []))
  return { receipt: receiptOf(answers, from), failures }
}
