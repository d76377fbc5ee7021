import { ApiError, isApiError, MAX_BATCH_WRITES, MAX_PAGE_RECORDS } from '@tendfold/api'
import type { Clock } from '../device'

/** A request that takes less than this could be twice as large and still be far from its timeout. */
const QUICK_MS = 10_000
const SHRINK_BY = 4

/** A batch or page was too large to get through. The next will be smaller, so it is worth trying again at once. */
export class PortionTooLarge extends ApiError {}

/** Fits the size of batches and pages to the link. All sections share it, as they share the link. */
export class Portions {
  /** The most records that the next batch should hold. It also limits the ciphertext that is on its way at once. */
  limit = MAX_BATCH_WRITES

  private readonly clock: Clock
  private readonly onCarried: () => void

  constructor(clock: Clock, onCarried: () => void) {
    this.clock = clock
    this.onCarried = onCarried
  }

  isLinkGood(): boolean {
    return this.limit === MAX_BATCH_WRITES
  }

  /** The most records for the next page. Pages cannot overlap as batches do, so a good link gets larger ones. */
  pageLimit(): number {
    return this.isLinkGood() ? MAX_PAGE_RECORDS : this.limit
  }

  /** Makes the request for one batch or page, and learns from how it goes. */
  async carry<Result>(request: () => Promise<Result>): Promise<Result> {
    const { limit } = this
    const startedAt = this.clock.now()
    const wasQuick = (): boolean => this.clock.now() - startedAt < QUICK_MS
    try {
      const result = await request()
      if (wasQuick() && limit === this.limit) this.limit = Math.min(2 * limit, MAX_BATCH_WRITES)
      this.onCarried()
      return result
    } catch (error) {
      if (limit === 1 || !isApiError(error, 'unreachable', 'too_large')) throw error
      // The phone's system or a proxy can give up before we do, so a timeout is told by how long the failure took.
      if (error.code === 'unreachable' && wasQuick()) throw error
      this.limit = Math.min(this.limit, Math.ceil(limit / SHRINK_BY))
      throw new PortionTooLarge(error.code, error.message)
    }
  }
}
