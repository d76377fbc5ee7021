import { createHash, type Hash } from 'node:crypto'
import { inTransaction } from '../db'
import type { Deps } from '../deps'
import type { FileKey } from './storage/types'

export interface StoredFile extends FileKey {
  size: number
  /** Null for a file from 0.1.0 that has not been checked yet. */
  checksum: string | null
  damaged: boolean
}

type CheckDeps = Pick<Deps, 'pool' | 'store'>

const FILES_PER_ROUND = 20

// A file is noted as checked before it is read, so that one which cannot be read does not hold up the rest.
const TAKE_DUE = `
  UPDATE blobs SET checked_at = now() WHERE (section_id, id) IN (
    SELECT section_id, id FROM blobs WHERE checked_at < now() - interval '30 days'
    ORDER BY checked_at LIMIT $1 FOR UPDATE SKIP LOCKED
  )
  RETURNING section_id AS "sectionId", file_id AS "fileId", size, checksum, damaged`

export function startChecksum(): Hash {
  return createHash('sha256')
}

/**
 * Reads a file, and resolves with whether it is as it was uploaded. A damaged one is only marked, never removed. The
 * section's new mark makes the phones list its blobs again, and one that has a good copy then sends it.
 */
export async function checkFile({ pool, store }: CheckDeps, stored: StoredFile): Promise<boolean> {
  const file = await store.open(stored)
  if (!file) return false
  const hash = startChecksum()
  for await (const chunk of file.stream as AsyncIterable<Uint8Array>) hash.update(chunk)
  const checksum = hash.digest('hex')
  const damaged = file.size !== stored.size || checksum !== (stored.checksum ?? checksum)
  if (damaged !== stored.damaged || (!damaged && stored.checksum === null)) {
    await inTransaction(pool, async (tx) => {
      // The section is locked before its blob, as everywhere else, so that this cannot deadlock with a deletion.
      await tx.query('UPDATE sections SET blob_mark = gen_random_uuid() WHERE id = $1', [stored.sectionId])
      await tx.query(
        'UPDATE blobs SET damaged = $3, checksum = coalesce(checksum, $4) WHERE section_id = $1 AND file_id = $2',
        [stored.sectionId, stored.fileId, damaged, damaged ? null : checksum]
      )
    })
  }
  return !damaged
}

/** Checks a few of the files that have gone longest unchecked, so that damage is found while phones have good copies. */
export async function checkDueFiles(deps: CheckDeps): Promise<void> {
  const { rows } = await deps.pool.query<StoredFile>(TAKE_DUE, [FILES_PER_ROUND])
  const failures: unknown[] = []
  for (const file of rows) await checkFile(deps, file).catch((error: unknown) => failures.push(error))
  if (failures.length > 0) throw failures[0]
}
