import type { Batch, RecordLink, SectionSnapshot, WireRecord } from '@tendfold/api'
import { queryOne, type Transaction } from '../db'
import type { HeldSection } from './access'
import { cursorParts } from './cursors'

type SizedLink = RecordLink & { size: number }

export interface StoredSnapshot extends SectionSnapshot {
  records: WireRecord[]
  descendants: SizedLink[]
}

// `LIMIT 1` here and `OFFSET 0` below make PostgreSQL look each id up in the index. Without them it assumes that the
// section is small, and reads all of it.
const TOUCHED = `
  SELECT EXISTS (SELECT FROM writes WHERE section_id = $1 AND id = $4 AND mark = $5) AS "hasSendersCursor",
    (
      SELECT concat('[', string_agg(body, ','), ']') FROM unnest($2::uuid[]) AS wanted,
        LATERAL (SELECT body FROM records WHERE section_id = $1 AND id = wanted LIMIT 1) found
    ) AS records,
    to_json(ARRAY(
      SELECT wanted FROM unnest($3::uuid[]) AS wanted,
        LATERAL (SELECT FROM writes WHERE section_id = $1 AND id = wanted LIMIT 1) found
    )) AS "knownWriteIds"`

const DESCENDANTS = `
  WITH RECURSIVE below (id, "parentId", "writeId", size) AS (
    SELECT unnest($2::uuid[]), NULL::uuid, NULL::uuid, 0
    UNION
    SELECT child.* FROM below, LATERAL (
      SELECT id, parent_id, write_id, size FROM records
      WHERE section_id = $1 AND parent_id = below.id AND kind <> 'deleted' OFFSET 0
    ) child
  )
  SELECT * FROM below WHERE "parentId" IS NOT NULL`

/** Reads what `decideBatch` needs, and the records named in `alsoIds`. */
export async function loadSnapshot(
  tx: Transaction,
  section: HeldSection,
  { writes, witness: newestKnownCursor }: Batch,
  alsoIds: string[] = []
): Promise<StoredSnapshot> {
  const recordIds = new Set([...alsoIds, ...writes.flatMap(({ id, parentId }) => [id, parentId ?? id])])
  const writeIds = new Set(writes.flatMap(({ writeId, bases }) => [writeId, ...bases]))
  const values = [section.id, [...recordIds], [...writeIds], ...cursorParts(newestKnownCursor)]
  const found = await queryOne<{ hasSendersCursor: boolean; records: string; knownWriteIds: string[] }>(
    tx,
    TOUCHED,
    values
  )
  const records = JSON.parse(found.records) as WireRecord[]
  return { ...section, ...found, records, descendants: await loadDescendants(tx, section.id, writes) }
}

async function loadDescendants(tx: Transaction, sectionId: string, writes: WireRecord[]): Promise<SizedLink[]> {
  if (!writes.some(({ kind }) => kind === 'deleted')) return []
  // A child that this batch writes may be the missing link between a deleted record and stored ones.
  const roots = writes.filter(({ kind, parentId }) => kind === 'deleted' || parentId).map(({ id }) => id)
  return (await tx.query<SizedLink>(DESCENDANTS, [sectionId, roots])).rows
}
