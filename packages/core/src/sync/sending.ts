import { ciphertextChars, type BatchResult, type WireRecord } from '@tendfold/api'
import type { CachedRecord, Position } from '../cache'
import { underNewestKey, type LocalSection, type Replica } from '../replica'
import type { Portions } from './portions'

/** A batch that the server has answered for. */
export interface Answer extends BatchResult {
  records: CachedRecord[]
  /** The records as they went: those under an older key were encrypted again. */
  writes: WireRecord[]
  /** The phone's newest cursor when the batch left. The server took the batch only because it knew that cursor. */
  sentAtCursor: string | null
}

export const newestCursorOf = ({ cursor, lastWriteCursor }: Position): string | null => lastWriteCursor ?? cursor

export async function sendBatch(
  replica: Replica,
  section: LocalSection,
  portions: Portions,
  records: CachedRecord[],
  accessMark?: string
): Promise<Answer> {
  const keyId = section.access.ring[0].id
  const writes = await Promise.all(
    records.map(({ record, state }) => (state === 'queued' ? underNewestKey(replica, section, record) : record))
  )
  const sentAtCursor = newestCursorOf(section.position)
  const result = await portions.carry(() =>
    replica.api.writeRecords(section.id, { keyId, witness: sentAtCursor, refuseStale: true, accessMark, writes })
  )
  return { ...result, records, writes, sentAtCursor }
}

/** The batches that have left and whose answers have not been taken yet. They can reach the server in any order. */
export class OpenBatches {
  readonly failures: unknown[] = []
  /** Whether an answer had to be treated as lost. That is harmless: its records stay queued, and are sent again. */
  hasDroppedAnswer = false

  /** Each request that has not ended, with the length of its ciphertext. */
  private readonly underWay = new Map<Promise<unknown>, number>()
  private answers: Answer[] = []

  count(): number {
    return this.underWay.size + this.answers.length
  }

  charsUnderWay(): number {
    return [...this.underWay.values()].reduce((sum, chars) => sum + chars, 0)
  }

  add(records: CachedRecord[], request: Promise<Answer>): void {
    const ended: Promise<unknown> = request
      .then(
        (answer) => this.answers.push(answer),
        (failure: unknown) => this.failures.push(failure)
      )
      .then(() => this.underWay.delete(ended))
    const chars = records.reduce((sum, { record }) => sum + ciphertextChars(record), 0)
    this.underWay.set(ended, chars)
  }

  /**
   * Waits for the answer that the phone may count next, given its newest cursor. Undefined once there is none.
   *
   * The phone keeps one cursor, by which it later notices a restored server, so that cursor must vouch for every record
   * that is marked as synced. An answer's cursor does if its batch was stored directly after the phone's cursor, or at
   * least on a server that knew it.
   */
  async takeAnswerAfter(cursor: string | null): Promise<Answer | undefined> {
    const findDirect = (): Answer | undefined => this.answers.find(({ previousCursor }) => previousCursor === cursor)
    while (!findDirect() && this.underWay.size > 0) await Promise.race(this.underWay.keys())
    const next = findDirect() ?? this.answers.find(({ sentAtCursor }) => sentAtCursor === cursor)
    this.hasDroppedAnswer ||= !next && this.answers.length > 0
    this.answers = next ? this.answers.filter((answer) => answer !== next) : []
    return next
  }
}
