import type { Sealed } from '@tendfold/api'
import type { Database, Statement } from '../device'

/** Whose data the cache holds, so that it is never opened with another key. */
export async function readAccountId(database: Database): Promise<string | undefined> {
  return (await database.query<{ id: string }>('SELECT id FROM account'))[0]?.id
}

export function putAccountId(id: string): Statement {
  return { sql: 'INSERT INTO account (id) VALUES (?)', rows: [[id]] }
}

export function putBox(name: string, sealed: Sealed): Statement {
  return { sql: 'INSERT OR REPLACE INTO boxes (name, sealed) VALUES (?, ?)', rows: [[name, JSON.stringify(sealed)]] }
}
