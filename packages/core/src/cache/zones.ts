import type { Sealed } from '@tendfold/api'
import type { Database, Statement } from '../device'

/** How far this phone has followed a zone's history on the server. */
export interface Position {
  /** Everything up to here has been read. */
  cursor: string | null
  /** A later cursor that covers our own sent writes. A server that forgets it has lost them. */
  witness: string | null
  /** False until the zone has once been read to its end. */
  complete: boolean
}

export interface CachedZone {
  id: string
  access: Sealed
  position: Position
}

export async function readZones(database: Database): Promise<CachedZone[]> {
  const rows = await database.query<Record<keyof CachedZone, string>>('SELECT id, access, position FROM zones')
  return rows.map((row) => ({
    id: row.id,
    access: JSON.parse(row.access) as Sealed,
    position: JSON.parse(row.position) as Position,
  }))
}

export function putZone({ id, access, position }: CachedZone): Statement {
  return {
    sql: 'INSERT OR REPLACE INTO zones (id, access, position) VALUES (?, ?, ?)',
    rows: [[id, JSON.stringify(access), JSON.stringify(position)]],
  }
}

export function putPosition(zoneId: string, position: Position): Statement {
  return { sql: 'UPDATE zones SET position = ? WHERE id = ?', rows: [[JSON.stringify(position), zoneId]] }
}

export function dropZone(zoneId: string): Statement[] {
  return [
    { sql: 'DELETE FROM zones WHERE id = ?', rows: [[zoneId]] },
    { sql: 'DELETE FROM records WHERE zone_id = ?', rows: [[zoneId]] },
  ]
}
