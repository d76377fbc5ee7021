import { z } from 'zod'
import type { Database, SqlValue, Statement } from '../device'
import { positionText } from './sections'

/** What the server may not have. The covers go too, so that the relatives show before anything is downloaded. */
const SAVED = [
  { table: 'account', columns: ['id'], where: 'TRUE' },
  { table: 'boxes', columns: ['name', 'sealed'], where: "name NOT LIKE 'index/%'" },
  { table: 'zones', columns: ['id', 'access', 'position'], where: 'TRUE' },
  ...["state <> 'synced'", 'id = zone_id'].map((where) => ({
    table: 'records',
    columns: ['zone_id', 'id', 'parent_id', 'state', 'record', 'confirmed'],
    where,
  })),
  { table: 'blobs', columns: ['id', 'zone_id', 'record_id', 'uploaded'], where: 'TRUE' },
  {
    table: 'deleted',
    columns: ['zone_id', 'id', 'parent_id', 'record', 'confirmed', 'root_id', 'deleted_at'],
    where: 'TRUE',
  },
]

/** The rows for each entry of `SAVED`. They are as encrypted as they were in the cache. */
export const salvageSchema = z.array(z.array(z.array(z.union([z.string(), z.number(), z.null()]).catch(null))))
export type Salvage = z.infer<typeof salvageSchema>

/** Whether SQLite says that its file is broken, as opposed to full, locked or out of reach for now. */
export function isBrokenCache(error: unknown): boolean {
  return /disk image is malformed|malformed database schema|not a database|no such (table|column)/.test(String(error))
}

/** Reads the whole file, so call it only after the storage has failed. It never rejects. */
export function hasBrokenPages(database: Database): Promise<boolean> {
  const verdicts = database.query<{ quick_check: string }>('PRAGMA quick_check(1)')
  return verdicts.then((rows) => rows.some((row) => row.quick_check !== 'ok'), isBrokenCache)
}

/** Reads row by row, so that a broken page costs only the rows on it. Any other failure rejects. */
export async function readSalvage(database: Database): Promise<Salvage> {
  const readIfAble = (sql: string, params?: SqlValue[]): Promise<Record<string, SqlValue>[]> =>
    database
      .query<Record<string, SqlValue>>(sql, params)
      .catch((error: unknown) => (isBrokenCache(error) ? [] : Promise.reject(error)))

  // With this, SQLite reads the sound tables of a file whose schema is partly broken.
  await readIfAble('PRAGMA writable_schema = ON')
  const salvage: Salvage = []
  for (const { table, columns, where } of SAVED) {
    const rows: SqlValue[][] = []
    for (const { place = null } of await readIfAble(`SELECT rowid AS place FROM ${table} WHERE ${where}`)) {
      const [row] = await readIfAble(`SELECT ${columns.join()} FROM ${table} WHERE rowid = ?`, [place])
      if (row) rows.push(columns.map((column) => row[column] ?? null))
    }
    salvage.push(rows)
  }
  return salvage
}

/** The text of the settings' box, if it was saved. */
export function savedSettingsIn(salvage: Salvage): string {
  const boxes = salvage[SAVED.findIndex(({ table }) => table === 'boxes')]
  return String(boxes?.find(([name]) => name === 'settings')?.[1] ?? '')
}

/** Fills an empty cache, with every section set to be read from its start. */
export function putSalvage(salvage: Salvage): Statement[] {
  const inserts = SAVED.map(({ table, columns }, index) => ({
    sql: `INSERT OR IGNORE INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
    rows: salvage[index] ?? [],
  }))
  const unread = positionText({ cursor: null, lastWriteCursor: null, complete: false })
  // A section that was made here and never sent has nothing to download.
  const neverSent = positionText({ cursor: null, lastWriteCursor: null, complete: true })
  return [...inserts, { sql: 'UPDATE zones SET position = ? WHERE position <> ?', rows: [[unread, neverSent]] }]
}

/** For where those rows could not be saved. */
export function putAccountIfMissing(accountId: string, sealedSettings: string): Statement[] {
  return [
    { sql: 'INSERT INTO account (id) SELECT ? WHERE NOT EXISTS (SELECT 1 FROM account)', rows: [[accountId]] },
    { sql: "INSERT OR IGNORE INTO boxes (name, sealed) VALUES ('settings', ?)", rows: [[sealedSettings]] },
  ]
}
