import { type Hash, randomUUID } from 'node:crypto'
import type { Readable } from 'node:stream'
import {
  ApiError,
  type BlobAddress,
  type LiveRecord,
  MAX_BLOB_BYTES,
  MAX_FILE_BYTES,
  requireWritable,
} from '@tendfold/api'
import type { Config } from '../config'
import { inTransaction, type Queryable } from '../db'
import type { Deps } from '../deps'
import { type HeldSection, lockSection, openSection } from './access'
import { type BlobRow, findBlob } from './blobs'
import { startChecksum } from './fileChecks'
import { overQuota, roomLeft } from './quota'

export interface Upload {
  body: Readable
  /** 0 if the sender did not say. */
  declaredBytes: number
}

interface Admission {
  recordId: string
  room: number
  /** The blob's row, if its file is damaged or lost. */
  earlier: BlobRow | undefined
}

/** Refuses an upload that is not allowed or would not fit. Resolves with null if the server has the file already. */
export async function admitUpload(
  { pool, store, config }: Deps,
  accountId: string,
  address: BlobAddress,
  declaredBytes: number
): Promise<Admission | null> {
  const section = await openSection(pool, accountId, address.sectionId, 'editor')
  const earlier = await findBlob(pool, address)
  const { recordId } = earlier ?? address
  await requireRecord(pool, section, recordId)
  if (earlier && !earlier.damaged && (await store.has(earlier))) return null
  // A repair takes no new room, so it is let in even when the owner is past the limit.
  const room = Math.max(0, await roomLeft(pool, config, section.ownerId)) + (earlier?.size ?? 0)
  requireRoom(config, declaredBytes, room)
  return { recordId, room, earlier }
}

/**
 * Checks access and room, writes the file without holding a database connection, and then checks both again under the
 * section's lock.
 */
export async function uploadBlob(deps: Deps, accountId: string, address: BlobAddress, upload: Upload): Promise<void> {
  const { pool, store, config } = deps
  const admission = await admitUpload(deps, accountId, address, upload.declaredBytes)
  if (!admission) return
  const { recordId, room, earlier } = admission

  const file = { sectionId: address.sectionId, fileId: randomUUID() }
  // List the file for removal before writing it, so that the sweep cleans it up if this server stops part-way.
  await pool.query(
    `INSERT INTO loose_files (file_id, section_id, remove_at) VALUES ($1, $2, now() + interval '1 day')`,
    [file.fileId, file.sectionId]
  )
  try {
    const hash = startChecksum()
    const size = await store.write(file, hashing(hash, withinRoom(config, upload.body, room)))
    const blob = { ...file, id: address.id, recordId, size, checksum: hash.digest('hex'), damaged: false }
    await attachFile(deps, accountId, blob, earlier)
  } finally {
    // If the file is still listed, no blob uses it. It counts against nobody's limit, so have the next sweep remove it.
    await pool.query('UPDATE loose_files SET remove_at = now() WHERE file_id = $1', [file.fileId])
  }
}

async function requireRecord(db: Queryable, section: HeldSection, recordId: string): Promise<void> {
  const { rows } = await db.query<Pick<LiveRecord, 'id' | 'parentId' | 'kind'>>(
    `SELECT id, parent_id AS "parentId", kind FROM records WHERE section_id = $1 AND id = $2 AND kind <> 'deleted'`,
    [section.id, recordId]
  )
  if (!rows[0]) throw new ApiError('not_found', "The attachment's record is missing or deleted")
  requireWritable(section.role, section.id, rows[0])
}

function requireRoom(config: Config, size: number, room: number): void {
  if (size > MAX_BLOB_BYTES) throw new ApiError('too_large', `A file can be at most ${MAX_FILE_BYTES / 1024 ** 2} MB`)
  if (size > room) throw overQuota(config)
}

async function* withinRoom(config: Config, body: Readable, room: number): AsyncIterable<Uint8Array> {
  let size = 0
  // If the upload is refused part-way, leave the connection open so that the refusal can be sent on it.
  for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Uint8Array>) {
    size += chunk.length
    requireRoom(config, size, room)
    yield chunk
  }
  if (size === 0) throw new ApiError('bad_request', 'The attachment is empty')
}

async function* hashing(hash: Hash, chunks: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
  for await (const chunk of chunks) {
    hash.update(chunk)
    yield chunk
  }
}

/**
 * Points the blob at the file that was just written, unless another upload got there first. `lost` is the blob's
 * earlier row, if its file was damaged or went missing.
 */
function attachFile(
  { pool, config }: Deps,
  accountId: string,
  blob: BlobRow,
  lost: BlobRow | undefined
): Promise<void> {
  return inTransaction(pool, async (tx) => {
    const section = await lockSection(tx, accountId, blob.sectionId, 'editor')
    await requireRecord(tx, section, blob.recordId)
    if ((await findBlob(tx, blob))?.fileId !== lost?.fileId) return
    const growth = blob.size - (lost?.size ?? 0)
    requireRoom(config, growth, Math.max(0, await roomLeft(tx, config, section.ownerId)))

    const unlisted = await tx.query('DELETE FROM loose_files WHERE file_id = $1 AND remove_at > now()', [blob.fileId])
    if (unlisted.rowCount === 0) throw new Error('The upload outlasted its file')
    if (lost?.damaged) {
      await tx.query('INSERT INTO loose_files (file_id, section_id) VALUES ($1, $2)', [lost.fileId, section.id])
    }
    await tx.query(
      `WITH stored AS (
         INSERT INTO blobs (section_id, id, record_id, file_id, size, checksum, checked_at)
         VALUES ($1, $2, $3, $4, $5, $7, now())
         ON CONFLICT (section_id, id) DO UPDATE SET file_id = excluded.file_id, size = excluded.size,
           checksum = excluded.checksum, checked_at = excluded.checked_at, damaged = false
       )
       UPDATE sections SET blob_mark = gen_random_uuid(), stored_bytes = stored_bytes + $6 WHERE id = $1`,
      [section.id, blob.id, blob.recordId, blob.fileId, blob.size, growth, blob.checksum]
    )
  })
}
