import type { Database, Statement } from '../device'

/**
 * The small parts that much else depends on are stored twice. Triggers keep the second copy in `spares`, under the
 * part's name and its key. `read` finds the first copy, and `mend` replaces it with the spare.
 */
const PARTS = {
  account: { read: 'SELECT id FROM account', mend: 'UPDATE account SET id = (SELECT copy FROM spare)' },
  box: {
    read: 'SELECT sealed FROM boxes WHERE name = ?1',
    mend: 'INSERT OR REPLACE INTO boxes (name, sealed) SELECT ?1, copy FROM spare',
  },
  access: {
    read: 'SELECT access FROM zones WHERE id = ?1',
    mend: 'UPDATE zones SET access = (SELECT copy FROM spare) WHERE id = ?1',
  },
  cover: {
    read: 'SELECT record FROM records WHERE zone_id = ?1 AND id = ?1',
    mend: 'UPDATE records SET record = (SELECT copy FROM spare) WHERE zone_id = ?1 AND id = ?1',
  },
}
export type SparedPart = keyof typeof PARTS

const withSpare = (part: SparedPart): string =>
  `WITH spare AS (SELECT copy FROM spares WHERE part = '${part}' AND key = ?1)`

export interface Copies {
  first: string | null
  /** Null unless it differs from the first, which means that one of the two is damaged. */
  spare: string | null
}

export async function readCopies(database: Database, part: SparedPart, key: string): Promise<Copies> {
  const sql = `${withSpare(part)} SELECT kept AS "first", nullif((SELECT copy FROM spare), kept) AS spare
    FROM (SELECT (${PARTS[part].read}) AS kept)`
  return (await database.query<Copies>(sql, [key]))[0] ?? { first: null, spare: null }
}

/** It never rejects: a phone with no storage left goes on reading the spare. */
export function mendFromSpare(database: Database, part: SparedPart, key: string): Promise<void> {
  const statement: Statement = { sql: `${withSpare(part)} ${PARTS[part].mend}`, rows: [[key]] }
  return database.transact([statement]).catch(() => undefined)
}
