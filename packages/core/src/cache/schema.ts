import type { Database, Statement } from '../device'
import { VaultError } from '../errors'

/** Each entry takes the cache up one version. Never change one that was released. */
const MIGRATIONS = [
  [
    'CREATE TABLE account (id TEXT NOT NULL)',
    'CREATE TABLE boxes (name TEXT PRIMARY KEY, sealed TEXT NOT NULL)',
    'CREATE TABLE zones (id TEXT PRIMARY KEY, access TEXT NOT NULL, position TEXT NOT NULL)',
    `CREATE TABLE records (zone_id TEXT NOT NULL, id TEXT NOT NULL, parent_id TEXT, state TEXT NOT NULL,
      record TEXT NOT NULL, confirmed TEXT, PRIMARY KEY (zone_id, id))`,
    'CREATE INDEX records_by_parent ON records (zone_id, parent_id) WHERE parent_id IS NOT NULL',
    "CREATE INDEX records_unsent ON records (zone_id, id) WHERE state <> 'synced'",
    `CREATE TABLE blobs (id TEXT PRIMARY KEY, zone_id TEXT NOT NULL, record_id TEXT NOT NULL,
      uploaded INTEGER NOT NULL)`,
  ],
  [
    `CREATE TABLE journal (id INTEGER PRIMARY KEY AUTOINCREMENT, zone_id TEXT NOT NULL, record_id TEXT,
      written_at INTEGER NOT NULL, is_news INTEGER NOT NULL, seen_with INTEGER, body TEXT NOT NULL)`,
    'CREATE INDEX journal_by_record ON journal (zone_id, record_id)',
    'CREATE INDEX journal_by_age ON journal (written_at)',
    'CREATE INDEX journal_unseen ON journal (id) WHERE is_news AND seen_with IS NULL',
    'CREATE INDEX journal_seen ON journal (id) WHERE seen_with IS NOT NULL',
    `CREATE TABLE deleted (zone_id TEXT NOT NULL, id TEXT NOT NULL, parent_id TEXT, record TEXT NOT NULL,
      confirmed TEXT, root_id TEXT NOT NULL, deleted_at INTEGER NOT NULL, PRIMARY KEY (zone_id, id))`,
    'CREATE INDEX deleted_by_root ON deleted (zone_id, root_id)',
    'CREATE INDEX deleted_by_age ON deleted (deleted_at)',
  ],
  [
    'ALTER TABLE records ADD COLUMN is_indexed INTEGER NOT NULL DEFAULT 0',
    'CREATE INDEX records_unindexed ON records (zone_id, id) WHERE is_indexed = 0',
    "DELETE FROM boxes WHERE name = 'feature/headStart'",
  ],
  [
    'CREATE TABLE spares (part TEXT NOT NULL, key TEXT NOT NULL, copy TEXT NOT NULL, PRIMARY KEY (part, key))',
    `INSERT OR REPLACE INTO spares SELECT 'account', '', id FROM account
      UNION ALL SELECT 'box', name, sealed FROM boxes WHERE name NOT LIKE 'index/%'
      UNION ALL SELECT 'access', id, access FROM zones
      UNION ALL SELECT 'cover', id, record FROM records WHERE (zone_id, id) IN (SELECT id, id FROM zones)`,
    `CREATE TRIGGER spare_account AFTER INSERT ON account
      BEGIN INSERT OR REPLACE INTO spares VALUES ('account', '', new.id); END`,
    `CREATE TRIGGER spare_box AFTER INSERT ON boxes WHEN new.name NOT LIKE 'index/%'
      BEGIN INSERT OR REPLACE INTO spares VALUES ('box', new.name, new.sealed); END`,
    `CREATE TRIGGER spare_access AFTER INSERT ON zones
      BEGIN INSERT OR REPLACE INTO spares VALUES ('access', new.id, new.access); END`,
    `CREATE TRIGGER spare_cover AFTER INSERT ON records WHEN new.id = new.zone_id
      BEGIN INSERT OR REPLACE INTO spares VALUES ('cover', new.id, new.record); END`,
    "CREATE TRIGGER drop_spare_account AFTER DELETE ON account BEGIN DELETE FROM spares WHERE part = 'account'; END",
    `CREATE TRIGGER drop_spare_box AFTER DELETE ON boxes
      BEGIN DELETE FROM spares WHERE part = 'box' AND key = old.name; END`,
    `CREATE TRIGGER drop_spare_section AFTER DELETE ON zones
      BEGIN DELETE FROM spares WHERE part IN ('access', 'cover') AND key = old.id; END`,
  ],
]

function once(sql: string): Statement {
  return { sql, rows: [[]] }
}

export async function migrateCache(database: Database): Promise<void> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version')
  const version = row?.user_version ?? 0
  if (version > MIGRATIONS.length) throw new VaultError('newerFormat')
  if (version === MIGRATIONS.length) return
  await database.transact([...MIGRATIONS.slice(version).flat(), `PRAGMA user_version = ${MIGRATIONS.length}`].map(once))
}

export function clearCache(): Statement[] {
  return ['account', 'boxes', 'zones', 'records', 'blobs', 'journal', 'deleted', 'spares'].map((table) =>
    once(`DELETE FROM ${table}`)
  )
}
