import { ApiError } from '@tendfold/api'
import pg from 'pg'
import type { Pool } from '../db'

/** Far more than one person's devices. Each waiting request costs a query at every change. */
const MAX_WAITERS_PER_ACCOUNT = 20

/**
 * Wakes this process's waiting requests when PostgreSQL says that their account's sections have changed. They share one
 * connection, which is opened for the first of them.
 */
export class ChangeFeed {
  isClosed = false

  private readonly pool: Pool
  private readonly waiters = new Map<string, Set<() => void>>()
  private listener: { client: pg.Client; ready: Promise<unknown> } | undefined

  constructor(pool: Pool) {
    this.pool = pool
  }

  /** Returns how to stop. `wake` is also called when a notice may have been missed, and when the feed closes. */
  subscribe(accountId: string, wake: () => void): () => void {
    const waiters = this.waiters.get(accountId) ?? new Set()
    if (waiters.size >= MAX_WAITERS_PER_ACCOUNT) {
      throw new ApiError('rate_limited', `An account can have at most ${MAX_WAITERS_PER_ACCOUNT} requests waiting`)
    }
    this.waiters.set(accountId, waiters.add(wake))
    return () => {
      waiters.delete(wake)
      if (waiters.size === 0) this.waiters.delete(accountId)
    }
  }

  /** Once this resolves, every later commit wakes its subscribers. */
  async listen(): Promise<void> {
    if (this.isClosed) return
    if (!this.listener) {
      const client = new pg.Client(this.pool.options)
      client.on('notification', ({ payload = '' }) => this.wake(payload))
      client.on('error', () => void this.drop(client))
      const ready = client.connect().then(() => client.query('LISTEN account_changes'))
      ready.catch(() => this.drop(client))
      this.listener = { client, ready }
    }
    await this.listener.ready
  }

  async close(): Promise<void> {
    this.isClosed = true
    const { listener } = this
    // pg never settles a connection attempt that is ended part-way, and requests may be waiting for this one.
    await listener?.ready.catch(() => undefined)
    if (listener) await this.drop(listener.client)
  }

  private wake(accountId: string): void {
    for (const wake of this.waiters.get(accountId) ?? []) wake()
  }

  private async drop(client: pg.Client): Promise<void> {
    if (this.listener?.client !== client) return
    this.listener = undefined
    for (const accountId of this.waiters.keys()) this.wake(accountId)
    await client.end()
  }
}
