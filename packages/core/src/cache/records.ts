import type { WireRecord } from '@tendfold/api'
import type { Database, SqlValue, Statement } from '../device'
import { insertMany } from './insertMany'
import { parseRecord, type RecordPlace } from './parsing'

/**
 * The edit queue is the records that are not `synced`: `queued` ones were changed here, and `replay` ones were once on
 * a server that has since lost part of its history.
 */
export type RecordState = 'synced' | 'queued' | 'replay'

export interface CachedRecord {
  record: WireRecord
  state: RecordState
  /** For a queued record, the server's version: what to put back if the change is refused. */
  confirmed: WireRecord | null
}

interface RecordRow extends RecordPlace {
  record: string
  state: RecordState
  confirmed: string | null
}

/** How SQLite is asked for every row. */
const NO_LIMIT = -1
const SELECT = 'SELECT id, parent_id AS parentId, record, state, confirmed FROM records'

async function select(database: Database, sql: string, params: SqlValue[]): Promise<CachedRecord[]> {
  return (await database.query<RecordRow>(sql, params)).map((row) => ({
    record: parseRecord(row.record, row),
    state: row.state,
    confirmed: row.confirmed === null ? null : parseRecord(row.confirmed, row),
  }))
}

export async function readRecords(
  database: Database,
  sectionId: string,
  ids: string[]
): Promise<Map<string, CachedRecord>> {
  if (ids.length === 0) return new Map()
  const sql = `${SELECT} WHERE zone_id = ? AND id IN (SELECT value FROM json_each(?))`
  return new Map((await select(database, sql, [sectionId, JSON.stringify(ids)])).map((row) => [row.record.id, row]))
}

export function readCovers(database: Database): Promise<CachedRecord[]> {
  return select(database, `${SELECT} WHERE (zone_id, id) IN (SELECT id, id FROM zones)`, [])
}

export function readAfter(
  database: Database,
  sectionId: string,
  afterId = '',
  limit = NO_LIMIT
): Promise<CachedRecord[]> {
  return select(database, `${SELECT} WHERE zone_id = ? AND id > ? ORDER BY id LIMIT ?`, [sectionId, afterId, limit])
}

export function readUnsent(
  database: Database,
  sectionId: string,
  afterId = '',
  limit = NO_LIMIT
): Promise<CachedRecord[]> {
  const sql = `${SELECT} INDEXED BY records_unsent WHERE state <> 'synced' AND zone_id = ? AND id > ? ORDER BY id LIMIT ?`
  return select(database, sql, [sectionId, afterId, limit])
}

export async function sectionsWithUnsent(database: Database): Promise<Set<string>> {
  const sql = "SELECT DISTINCT zone_id FROM records INDEXED BY records_unsent WHERE state <> 'synced'"
  return new Set((await database.query<{ zone_id: string }>(sql)).map((row) => row.zone_id))
}

export async function countQueued(database: Database, sectionId: string): Promise<number> {
  const sql = "SELECT count(*) AS count FROM records WHERE state = 'queued' AND zone_id = ?"
  return (await database.query<{ count: number }>(sql, [sectionId]))[0]?.count ?? 0
}

/** The children of these records, their children, and so on. */
export function readDescendants(database: Database, sectionId: string, ids: string[]): Promise<CachedRecord[]> {
  const sql = `WITH RECURSIVE family (id) AS (
      SELECT value FROM json_each(?)
      UNION SELECT child.id FROM family CROSS JOIN records child ON child.zone_id = ? AND child.parent_id = family.id
    ) ${SELECT} WHERE zone_id = ? AND parent_id IN (SELECT id FROM family)`
  return select(database, sql, [JSON.stringify(ids), sectionId, sectionId])
}

export function putRecords(sectionId: string, records: CachedRecord[]): Statement[] {
  // Records are read and sent in the order of their ids. Stored in that order, a batch touches few pages.
  const inOrder = [...records].sort((first, second) => (first.record.id < second.record.id ? -1 : 1))
  return insertMany(
    'INSERT OR REPLACE INTO records (zone_id, id, parent_id, state, record, confirmed)',
    inOrder.map(({ record, state, confirmed }) => [
      sectionId,
      record.id,
      record.parentId,
      state,
      JSON.stringify(record),
      confirmed && JSON.stringify(confirmed),
    ])
  )
}

export function markSynced(sectionId: string, ids: string[]): Statement {
  return {
    sql: `UPDATE records SET state = 'synced', confirmed = NULL
      WHERE zone_id = ? AND id IN (SELECT value FROM json_each(?))`,
    rows: [[sectionId, JSON.stringify(ids)]],
  }
}

export function dropRecords(sectionId: string, ids: string[]): Statement {
  return { sql: 'DELETE FROM records WHERE zone_id = ? AND id = ?', rows: ids.map((id) => [sectionId, id]) }
}

export function markForReplay(sectionId: string): Statement {
  return { sql: "UPDATE records SET state = 'replay' WHERE zone_id = ? AND state = 'synced'", rows: [[sectionId]] }
}

/** What the server was known to have no longer counts once it has lost history. */
export function forgetConfirmed(sectionId: string): Statement {
  return { sql: 'UPDATE records SET confirmed = NULL WHERE zone_id = ? AND confirmed IS NOT NULL', rows: [[sectionId]] }
}
