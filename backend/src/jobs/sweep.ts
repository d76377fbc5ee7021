import { setTimeout } from 'node:timers/promises'
import type { FastifyBaseLogger } from 'fastify'
import type { Deps } from '../deps'
import { closeExpiredInvitations } from '../services/invitations'
import type { FileKey } from '../services/storage/types'

const PAUSE_MS = 60_000
const FILES_PER_STEP = 200

type SweepDeps = Pick<Deps, 'pool' | 'store'>

/**
 * Closes expired invitations, and removes the files of deleted blobs and abandoned uploads. It goes by the database's
 * list, never by what the database lacks, so a server pointed at the wrong database destroys nothing. Removing twice
 * is harmless, so servers may overlap.
 */
export async function sweep({ pool, store }: SweepDeps, signal?: AbortSignal): Promise<void> {
  await closeExpiredInvitations(pool)
  while (!signal?.aborted) {
    const { rows } = await pool.query<FileKey>(
      'SELECT section_id AS "sectionId", file_id AS "fileId" FROM loose_files WHERE remove_at <= now() LIMIT $1',
      [FILES_PER_STEP]
    )
    if (rows.length === 0) return
    for (const file of rows) await store.remove(file)
    await pool.query('DELETE FROM loose_files WHERE file_id = ANY($1)', [rows.map(({ fileId }) => fileId)])
  }
}

/** Sweeps now and then every minute. The function that it returns stops it. */
export function scheduleSweep(deps: SweepDeps, log: FastifyBaseLogger): () => Promise<void> {
  const stopper = new AbortController()
  const { signal } = stopper

  async function run(): Promise<void> {
    while (!signal.aborted) {
      await sweep(deps, signal).catch((err: unknown) => log.error({ err }, 'sweep failed'))
      await setTimeout(PAUSE_MS, undefined, { signal }).catch(() => {})
    }
  }
  const running = run()
  return () => {
    stopper.abort()
    return running
  }
}
