import type { LiveRecord, Sealed, WireRecord } from '@tendfold/api'
import type { Database, SqlValue, Statement } from '../device'
import { DAY_MS } from '../time'
import { insertMany } from './insertMany'

/** Versions of a record are kept as the cache held them, encrypted. Anything else is a sealed `JournalNote`. */
export type JournalBody = { before: LiveRecord | null; after: WireRecord } | { note: Sealed }

export interface NewJournalRow {
  sectionId: string
  body: JournalBody
  /** Whether What changed has to look at it. */
  isNews: boolean
}

export interface JournalRow {
  /** Grows with each row. */
  id: number
  sectionId: string
  /** The same for all rows that the user saw together, and null until then. */
  seenWith: number | null
  /** A `JournalBody` as JSON, left unparsed so that a damaged row costs only itself. */
  body: string
}

const KEPT_MS = 366 * DAY_MS
/** Each write removes this many more expired rows than it adds, so that no save pays for clearing a long absence. */
const EXTRA_EXPIRED = 50

const SELECT = 'SELECT id, zone_id AS sectionId, seen_with AS seenWith, body FROM journal'

/** The latest rows, newest first, as are those of the next two. */
export function readUnseenRows(database: Database, limit: number): Promise<JournalRow[]> {
  const sql = `${SELECT} INDEXED BY journal_unseen WHERE is_news AND seen_with IS NULL ORDER BY id DESC LIMIT ?`
  return database.query(sql, [limit])
}

export function readSeenRows(database: Database, belowId: number, limit: number): Promise<JournalRow[]> {
  const sql = `${SELECT} INDEXED BY journal_seen WHERE seen_with IS NOT NULL AND id < ? ORDER BY id DESC LIMIT ?`
  return database.query(sql, [belowId, limit])
}

export function readRowsOfRecords(database: Database, sectionId: string, recordIds: string[]): Promise<JournalRow[]> {
  const sql = `${SELECT} INDEXED BY journal_by_record
    WHERE zone_id = ? AND record_id IN (SELECT value FROM json_each(?)) ORDER BY id DESC`
  return database.query(sql, [sectionId, JSON.stringify(recordIds)])
}

/** Adds rows, and removes some that are over a year old. */
export function appendToJournal(rows: NewJournalRow[], now: number): Statement[] {
  if (rows.length === 0) return []
  const valuesOf = ({ sectionId, body, isNews }: NewJournalRow): SqlValue[] => [
    sectionId,
    'after' in body ? body.after.id : null,
    now,
    Number(isNews),
    JSON.stringify(body),
  ]
  const inserts = insertMany('INSERT INTO journal (zone_id, record_id, written_at, is_news, body)', rows.map(valuesOf))
  const expiry = 'DELETE FROM journal WHERE id IN (SELECT id FROM journal WHERE written_at < ? LIMIT ?)'
  return [{ sql: expiry, rows: [[now - KEPT_MS, rows.length + EXTRA_EXPIRED]] }, ...inserts]
}

export function markRowsSeen(ids: number[]): Statement {
  const latestId = ids.reduce((latest, id) => Math.max(latest, id), 0)
  return {
    sql: 'UPDATE journal SET seen_with = ? WHERE id IN (SELECT value FROM json_each(?)) AND seen_with IS NULL',
    rows: [[latestId, JSON.stringify(ids)]],
  }
}

export function dropRowsOfRecords(sectionId: string, recordIds: string[]): Statement {
  return {
    sql: 'DELETE FROM journal WHERE zone_id = ? AND record_id IN (SELECT value FROM json_each(?))',
    rows: [[sectionId, JSON.stringify(recordIds)]],
  }
}

export function dropJournalOf(sectionId: string): Statement {
  return { sql: 'DELETE FROM journal WHERE zone_id = ?', rows: [[sectionId]] }
}
