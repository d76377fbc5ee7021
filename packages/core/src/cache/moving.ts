import type { Database, Statement } from '../device'
import type { JournalRow } from './journal'

/** A row of the journal with every column, so that it can be put back just as it was. */
export interface WholeJournalRow extends JournalRow {
  recordId: string | null
  writtenAt: number
  isNews: number
}

export function readWholeJournal(database: Database, sectionId: string): Promise<WholeJournalRow[]> {
  const sql = `SELECT id, zone_id AS sectionId, record_id AS recordId, written_at AS writtenAt, is_news AS isNews,
    seen_with AS seenWith, body FROM journal WHERE zone_id = ?`
  return database.query(sql, [sectionId])
}

export function putWholeJournal(rows: WholeJournalRow[]): Statement {
  return {
    sql: 'INSERT INTO journal (id, zone_id, record_id, written_at, is_news, seen_with, body) VALUES (?, ?, ?, ?, ?, ?, ?)',
    rows: rows.map((row) => [row.id, row.sectionId, row.recordId, row.writtenAt, row.isNews, row.seenWith, row.body]),
  }
}

/** The boxes that say something of this phone, and nothing of its account's place on the server. */
export async function readPhoneBoxNames(database: Database): Promise<string[]> {
  const sql = "SELECT name FROM boxes WHERE name LIKE 'feature/%' OR name LIKE 'clock%'"
  return (await database.query<{ name: string }>(sql)).map(({ name }) => name)
}
