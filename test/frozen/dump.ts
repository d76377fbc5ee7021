import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { runSql } from '../support/database'

export const MIGRATIONS = join(import.meta.dirname, '../../backend/migrations')
/** In the order that they were made, which puts parents first. */
const TABLES = `SELECT relname AS name FROM pg_class
  WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace AND relname <> 'migrations' ORDER BY oid`

/** SQL that rebuilds a server's database as it is now, whatever migrations come later. */
export async function dumpDatabase(url: string) {
  const statements = [
    'CREATE TABLE migrations (id serial PRIMARY KEY, name varchar(255) NOT NULL, run_on timestamp NOT NULL);',
  ]
  for (const { name, at } of await runSql(url, 'SELECT name, run_on::text AS at FROM migrations ORDER BY id')) {
    statements.push(
      readFileSync(join(MIGRATIONS, `${name}.sql`), 'utf8'),
      `INSERT INTO migrations (name, run_on) VALUES ('${name}', '${at}');`
    )
  }
  for (const { name } of await runSql(url, TABLES)) {
    const [{ rows }] = await runSql(url, `SELECT json_agg(t)::text AS rows FROM ${name} t`)
    if (!rows) continue
    statements.push(`INSERT INTO ${name} SELECT * FROM json_populate_recordset(NULL::${name}, $rows$${rows}$rows$);`)
  }
  return `${statements.join('\n\n')}\n`
}
