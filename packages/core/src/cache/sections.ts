import type { Sealed } from '@tendfold/api'
import { z } from 'zod'
import type { Database, Statement } from '../device'
import { indexBoxOf } from './firstPart'
import { parseJson } from './parsing'

/** The box that lists the damage for which a section has already been downloaded again. */
export const repairBoxOf = (sectionId: string): string => `repair/${sectionId}`

/** How far this phone has followed a section's history on the server. */
export interface Position {
  /** Everything up to here has been read. */
  cursor: string | null
  /**
   * Where the history stood after this phone's last write, if that lies beyond `cursor`. It goes along with each request,
   * because a server that does not know it has lost that write.
   */
  lastWriteCursor: string | null
  /** False until the section has once been read to its end. */
  complete: boolean
}

const storedPositionSchema = z.object({
  cursor: z.string().nullable(),
  witness: z.string().nullable(),
  complete: z.boolean(),
})

function readPosition(text: string): Position {
  const stored = storedPositionSchema.safeParse(parseJson(text)).data
  // A damaged position has the section read again. It shows as whole meanwhile, unless the text still says otherwise.
  if (!stored) return { cursor: null, lastWriteCursor: null, complete: !String(text).includes('false') }
  const { cursor, witness, complete } = stored
  return { cursor, lastWriteCursor: witness, complete }
}

export function positionText({ cursor, lastWriteCursor, complete }: Position): string {
  return JSON.stringify({ cursor, witness: lastWriteCursor, complete })
}

export interface CachedSection {
  id: string
  access: Sealed
  position: Position
}

export async function readSections(database: Database): Promise<CachedSection[]> {
  const rows = await database.query<Record<keyof CachedSection, string>>('SELECT id, access, position FROM zones')
  return rows.map((row) => ({
    id: row.id,
    access: parseJson(row.access) as Sealed,
    position: readPosition(row.position),
  }))
}

export function putSection({ id, access, position }: CachedSection): Statement {
  return {
    sql: 'INSERT OR REPLACE INTO zones (id, access, position) VALUES (?, ?, ?)',
    rows: [[id, JSON.stringify(access), positionText(position)]],
  }
}

export function putPosition(sectionId: string, position: Position): Statement {
  return { sql: 'UPDATE zones SET position = ? WHERE id = ?', rows: [[positionText(position), sectionId]] }
}

export function dropSection(sectionId: string): Statement[] {
  return [
    { sql: 'DELETE FROM zones WHERE id = ?', rows: [[sectionId]] },
    { sql: 'DELETE FROM records WHERE zone_id = ?', rows: [[sectionId]] },
    { sql: 'DELETE FROM boxes WHERE name = ?', rows: [[indexBoxOf(sectionId)], [repairBoxOf(sectionId)]] },
    { sql: 'DELETE FROM deleted WHERE zone_id = ?', rows: [[sectionId]] },
  ]
}
