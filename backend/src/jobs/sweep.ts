import { setTimeout } from 'node:timers/promises'
import type { FastifyBaseLogger } from 'fastify'
import type { Deps } from '../deps'
import { checkDueFiles } from '../services/fileChecks'
import { closeExpiredInvitations } from '../services/invitations'
import type { FileKey } from '../services/storage/types'

const PAUSE_MS = 60_000
const FILES_PER_STEP = 200

const DUE = 'SELECT section_id AS "sectionId", file_id AS "fileId" FROM loose_files WHERE remove_at <= now() LIMIT $1'
const POSTPONE = `UPDATE loose_files SET remove_at = now() + interval '1 hour' WHERE file_id = $1`

type SweepDeps = Pick<Deps, 'pool' | 'store'>

/**
 * Closes expired invitations, and removes the files of deleted blobs and abandoned uploads. It removes only files that
 * `loose_files` lists, never a file that the database does not know, so a server pointed at the wrong database destroys
 * nothing. Removing a file twice is harmless, so several servers may sweep at once.
 */
export async function sweep({ pool, store }: SweepDeps, signal?: AbortSignal): Promise<void> {
  let failure: unknown
  while (!signal?.aborted) {
    const { rows } = await pool.query<FileKey>(DUE, [FILES_PER_STEP])
    if (rows.length === 0) break
    const removed: string[] = []
    for (const file of rows) {
      try {
        await store.remove(file)
        removed.push(file.fileId)
      } catch (error) {
        // Try this file again later, and carry on with the others.
        failure ??= error
        await pool.query(POSTPONE, [file.fileId])
      }
    }
    await pool.query('DELETE FROM loose_files WHERE file_id = ANY($1)', [removed])
  }
  // This comes last because it writes to the database, which on a full disk needs the room that the files freed.
  await closeExpiredInvitations(pool)
  if (failure) throw failure
}

/** Sweeps and checks some files, at once and after that every minute. Returns a function that stops it. */
export function scheduleSweep(deps: SweepDeps, log: FastifyBaseLogger): () => Promise<void> {
  const stopper = new AbortController()
  const { signal } = stopper

  async function run(): Promise<void> {
    while (!signal.aborted) {
      await sweep(deps, signal).catch((err: unknown) => log.error({ err }, 'sweep failed'))
      await checkDueFiles(deps).catch((err: unknown) => log.error({ err }, 'file check failed'))
      await setTimeout(PAUSE_MS, undefined, { signal }).catch(() => {})
    }
  }
  const running = run()
  return () => {
    stopper.abort()
    return running
  }
}
