import type { LiveRecord, WireRecord } from '@tendfold/api'
import type { Database, SqlValue, Statement } from '../device'
import { parseRecord, RECORD_KIND, type RecordPlace } from './parsing'

/** The last version of a deleted record, which the owner's phone keeps for a while. It is still ciphertext. */
export interface DeletedRecord {
  record: LiveRecord
  /** The server's version, if `record` had not been sent. */
  confirmed: WireRecord | null
  /** The record whose deletion took this one: itself, or the item that it belonged to. */
  rootId: string
  deletedAt: number
}

type DeletedRow = RecordPlace &
  Pick<DeletedRecord, 'rootId' | 'deletedAt'> & { record: string; confirmed: string | null }

const COLUMNS = '(zone_id, id, parent_id, record, confirmed, root_id, deleted_at)'
const IN_LIST = 'IN (SELECT value FROM json_each(?))'
const QUEUED_DELETIONS = `records INDEXED BY records_unsent
  WHERE state <> 'synced' AND state = 'queued' AND ${RECORD_KIND} = 'deleted'`

async function select(database: Database, where: string, params: SqlValue[]): Promise<DeletedRecord[]> {
  const sql = `SELECT id, parent_id AS parentId, record, confirmed, root_id AS rootId, deleted_at AS deletedAt
    FROM deleted WHERE ${where}`
  return (await database.query<DeletedRow>(sql, params)).map((row) => ({
    rootId: row.rootId,
    deletedAt: row.deletedAt,
    record: parseRecord(row.record, row) as LiveRecord,
    confirmed: row.confirmed === null ? null : parseRecord(row.confirmed, row),
  }))
}

export function readAllDeleted(database: Database, sectionId: string): Promise<DeletedRecord[]> {
  return select(database, 'zone_id = ?', [sectionId])
}

/** These records, and all that went with them. */
export function readDeletedWith(database: Database, sectionId: string, rootIds: string[]): Promise<DeletedRecord[]> {
  return select(database, `zone_id = ? AND root_id ${IN_LIST}`, [sectionId, JSON.stringify(rootIds)])
}

/** What was deleted on this phone, and is still on the server. */
export function readDeletedUnsent(database: Database, sectionId: string): Promise<DeletedRecord[]> {
  const where = `zone_id = ? AND root_id IN (SELECT id FROM ${QUEUED_DELETIONS} AND zone_id = ?)`
  return select(database, where, [sectionId, sectionId])
}

export function readDeletedBy(database: Database, instant: number): Promise<{ sectionId: string; rootId: string }[]> {
  const sql = 'SELECT DISTINCT zone_id AS sectionId, root_id AS rootId FROM deleted WHERE deleted_at <= ?'
  return database.query(sql, [instant])
}

/** Copies those of these records that are live and at this level, with all below them. Run it before they go. */
export function copyToDeleted(sectionId: string, ids: string[], level: 'items' | 'children', now: number): Statement {
  const sql = `WITH RECURSIVE family (id, root_id) AS (
      SELECT id, id FROM records WHERE zone_id = ? AND id ${IN_LIST}
        AND parent_id ${level === 'items' ? 'IS' : 'IS NOT'} NULL AND ${RECORD_KIND} <> 'deleted'
      UNION SELECT child.id, root_id FROM family
        CROSS JOIN records child ON child.zone_id = ? AND child.parent_id = family.id
    ) INSERT OR IGNORE INTO deleted ${COLUMNS}
    SELECT zone_id, records.id, parent_id, record, confirmed, root_id, ? FROM family
      CROSS JOIN records ON zone_id = ? AND records.id = family.id WHERE ${RECORD_KIND} <> 'deleted'`
  return { sql, rows: ids.length > 0 ? [[sectionId, JSON.stringify(ids), sectionId, now, sectionId]] : [] }
}

export function putDeleted(sectionId: string, { record, confirmed, rootId, deletedAt }: DeletedRecord): Statement {
  const versions = [JSON.stringify(record), confirmed && JSON.stringify(confirmed)]
  return {
    sql: `INSERT OR REPLACE INTO deleted ${COLUMNS} VALUES (?, ?, ?, ?, ?, ?, ?)`,
    rows: [[sectionId, record.id, record.parentId, ...versions, rootId, deletedAt]],
  }
}

const OF_ROOTS = `deleted WHERE zone_id = ? AND (root_id ${IN_LIST} OR parent_id ${IN_LIST})`

/** The ids of these records, of all that went with them, and of what had been taken off them before. */
export async function readDeletedIds(database: Database, sectionId: string, rootIds: string[]): Promise<string[]> {
  const list = JSON.stringify(rootIds)
  const rows = await database.query<{ id: string }>(`SELECT id FROM ${OF_ROOTS}`, [sectionId, list, list])
  return rows.map(({ id }) => id)
}

export function dropDeleted(sectionId: string, ids: string[]): Statement {
  return { sql: `DELETE FROM deleted WHERE zone_id = ? AND id ${IN_LIST}`, rows: [[sectionId, JSON.stringify(ids)]] }
}
