import type { Database, Statement } from '../device'

/** The box that lists which of a section's records to decrypt first. */
export const indexBoxOf = (sectionId: string): string => `index/${sectionId}`

/** The records stored since the section's index was made. Storing a record clears its flag, whatever it holds. */
export async function readUnindexedIds(database: Database, sectionId: string): Promise<string[]> {
  const sql = 'SELECT id FROM records INDEXED BY records_unindexed WHERE is_indexed = 0 AND zone_id = ?'
  return (await database.query<{ id: string }>(sql, [sectionId])).map(({ id }) => id)
}

export function markIndexed(sectionId: string): Statement {
  const sql = 'UPDATE records INDEXED BY records_unindexed SET is_indexed = 1 WHERE is_indexed = 0 AND zone_id = ?'
  return { sql, rows: [[sectionId]] }
}
