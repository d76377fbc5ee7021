import { ApiError, type BlobAddress } from '@tendfold/api'
import { type Queryable, queryOne, type Transaction } from '../db'
import type { Deps } from '../deps'
import { openSection } from './access'
import { checkFile, type StoredFile } from './fileChecks'
import type { OpenFile } from './storage/types'

export type BlobRow = StoredFile & { id: string; recordId: string }

const BLOBS = `
  SELECT id, section_id AS "sectionId", record_id AS "recordId", file_id AS "fileId", size, checksum, damaged
  FROM blobs WHERE section_id = $1`

export async function findBlob(db: Queryable, { sectionId, id }: BlobAddress): Promise<BlobRow | undefined> {
  return (await db.query<BlobRow>(`${BLOBS} AND id = $2`, [sectionId, id])).rows[0]
}

/** Leaves out a blob whose file is damaged or lost, so that a device that has it sends it again. */
export async function listBlobs({ pool, store }: Deps, accountId: string, sectionId: string): Promise<string[]> {
  await openSection(pool, accountId, sectionId, 'viewer')
  const { rows } = await pool.query<BlobRow>(BLOBS, [sectionId])
  const files = new Set(await store.list(sectionId))
  return rows.filter(({ fileId, damaged }) => !damaged && files.has(fileId)).map(({ id }) => id)
}

export async function openBlob({ pool, store }: Deps, accountId: string, address: BlobAddress): Promise<OpenFile> {
  await openSection(pool, accountId, address.sectionId, 'viewer')
  const blob = await findBlob(pool, address)
  const file = blob && (await checkFile({ pool, store }, blob)) && (await store.open(blob))
  if (!file) throw new ApiError('not_found', 'There is no such attachment')
  return file
}

/** Deletes the records' blobs, hands their files to the sweep, and resolves with the bytes freed. */
export async function dropBlobsOf(tx: Transaction, sectionId: string, recordIds: string[]): Promise<number> {
  if (recordIds.length === 0) return 0
  const { freed } = await queryOne<{ freed: number }>(
    tx,
    `WITH dropped AS (DELETE FROM blobs WHERE section_id = $1 AND record_id = ANY($2) RETURNING file_id, size),
       loose AS (INSERT INTO loose_files (file_id, section_id) SELECT file_id, $1 FROM dropped)
     SELECT coalesce(sum(size), 0)::float8 AS freed FROM dropped`,
    [sectionId, recordIds]
  )
  return freed
}
