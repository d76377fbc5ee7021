import type { BlobAddress } from '@tendfold/api'
import type { Database, Statement } from '../device'
import { RECORD_KIND } from './parsing'

/** A blob whose file is on this phone. */
export interface HeldBlob extends BlobAddress {
  uploaded: boolean
}

export async function readBlobs(database: Database): Promise<HeldBlob[]> {
  const sql = 'SELECT id, zone_id AS sectionId, record_id AS recordId, uploaded FROM blobs'
  const rows = await database.query<BlobAddress & { uploaded: number }>(sql)
  return rows.map((row) => ({ ...row, uploaded: row.uploaded === 1 }))
}

export function putBlobs(blobs: HeldBlob[]): Statement {
  return {
    sql: 'INSERT OR REPLACE INTO blobs (id, zone_id, record_id, uploaded) VALUES (?, ?, ?, ?)',
    rows: blobs.map((blob) => [blob.id, blob.sectionId, blob.recordId, Number(blob.uploaded)]),
  }
}

export function dropBlobs(ids: string[]): Statement {
  return { sql: 'DELETE FROM blobs WHERE id = ?', rows: ids.map((id) => [id]) }
}

/** Blobs whose record is deleted or gone, and is not kept in Recently deleted. */
export function readUnusedBlobs(database: Database): Promise<BlobAddress[]> {
  return database.query(`SELECT blobs.id, blobs.zone_id AS sectionId, blobs.record_id AS recordId FROM blobs
    LEFT JOIN records ON records.zone_id = blobs.zone_id AND records.id = blobs.record_id
    WHERE (records.id IS NULL OR ${RECORD_KIND} = 'deleted')
      AND NOT EXISTS (SELECT 1 FROM deleted WHERE zone_id = blobs.zone_id AND id = blobs.record_id)`)
}
