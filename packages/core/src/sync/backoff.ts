import type { Clock } from '../device'

const STEP_MS = 10_000

/** A task was not tried, because it failed a short while ago. `cause` is that failure. */
export class Postponed extends Error {}

/** What went wrong, whether just now or when a postponed task was last tried. */
export function causeOf(error: unknown): unknown {
  return error instanceof Postponed ? error.cause : error
}

/** Makes each task that keeps failing wait longer before its next try: not at all, then 10 s, 30 s, 70 s and so on. */
export class Backoff {
  private readonly clock: Clock
  private readonly longestWaitMs: number
  private readonly failures = new Map<string, { count: number; at: number; waitMs: number; cause: unknown }>()

  constructor(clock: Clock, longestWaitMs: number) {
    this.clock = clock
    this.longestWaitMs = longestWaitMs
  }

  /** Runs the task, or rejects with `Postponed` if it is too soon. A failure that `isExcused` clears the count. */
  async attempt(key: string, task: () => Promise<void>, isExcused?: (error: unknown) => boolean): Promise<void> {
    const last = this.failures.get(key)
    if (last && Math.abs(this.clock.now() - last.at) < last.waitMs) {
      throw new Postponed('Waiting to try again', { cause: last.cause })
    }
    try {
      await task()
      this.failures.delete(key)
    } catch (cause) {
      const earlier = this.failureCount(key)
      const waitMs = Math.min((2 ** earlier - 1) * STEP_MS, this.longestWaitMs)
      if (isExcused?.(cause)) this.failures.delete(key)
      else this.failures.set(key, { count: earlier + 1, at: this.clock.now(), waitMs, cause })
      throw cause
    }
  }

  failureCount(key: string): number {
    return this.failures.get(key)?.count ?? 0
  }

  /** Lets every task try once more straight away. */
  endWaits(): void {
    for (const failure of this.failures.values()) failure.waitMs = 0
  }
}
