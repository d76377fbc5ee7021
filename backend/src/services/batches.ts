import { randomUUID } from 'node:crypto'
import {
  type Batch,
  type BatchDecision,
  type BatchResult,
  ciphertextChars,
  decideBatch,
  type WireRecord,
} from '@tendfold/api'
import { inTransaction, type Transaction } from '../db'
import type { Deps } from '../deps'
import { prepared } from '../prepared'
import { type HeldSection, lockSection } from './access'
import { dropBlobsOf } from './blobs'
import { cursorOf } from './cursors'
import { overQuota, roomLeft } from './quota'
import { loadSnapshot, type StoredSnapshot } from './snapshots'

/**
 * Records may pass the owner's storage limit by this fraction, so that appointments still sync when photos have filled
 * it.
 */
const RECORD_HEADROOM = 0.1
/** Roughly what PostgreSQL takes to remember one write id, and the tombstone that it may leave. */
const HISTORY_BYTES_PER_WRITE = 512

// The records' JSON is sent as one string with a line for each, which is cheaper than escaping it into an array. That
// is safe because JSON.stringify writes no line breaks. The `mark` columns hold the batch's id.
const STORE = `
  WITH changed AS (
    SELECT id, parent_id, write_id, size, kind, body, $3 + place AS seq
    FROM unnest($4::uuid[], $5::uuid[], $6::uuid[], $7::integer[], $8::text[], string_to_array($9, E'\\n'))
      WITH ORDINALITY AS given (id, parent_id, write_id, size, kind, body, place)
  ), versions AS (
    INSERT INTO records (section_id, mark, id, parent_id, write_id, size, kind, body, seq)
    SELECT $1::uuid, $2::uuid, * FROM changed
    ON CONFLICT (section_id, id) DO UPDATE SET mark = excluded.mark, write_id = excluded.write_id,
      size = excluded.size, kind = excluded.kind, body = excluded.body, seq = excluded.seq
  ), history AS (
    INSERT INTO writes (section_id, mark, id, seq)
    SELECT $1, $2, write_id, seq FROM changed UNION ALL SELECT $1, $2, unnest($10::uuid[]), NULL
  )
  UPDATE sections SET seq = seq + cardinality($4), cursor = $11, stored_bytes = stored_bytes + $12,
    history_bytes = history_bytes + $13
  WHERE id = $1`

export function writeBatch(
  { pool, config }: Deps,
  accountId: string,
  sectionId: string,
  batch: Batch
): Promise<BatchResult> {
  return inTransaction(pool, async (tx) => {
    const section = await lockSection(tx, accountId, sectionId, 'editor')
    const now = Date.now()
    let snapshot = await loadSnapshot(tx, section, batch)
    let decision = decideBatch(snapshot, batch, now)
    if (decision.conflictCopyIds.length > 0) {
      // The ids of conflict copies are known only after deciding. One may be stored already, so load them and decide
      // again.
      snapshot = await loadSnapshot(tx, section, batch, decision.conflictCopyIds)
      decision = decideBatch(snapshot, batch, now)
    }

    const deletedIds = decision.changed.filter(({ kind }) => kind === 'deleted').map(({ id }) => id)
    const growth = growthOf(snapshot, decision.changed) - (await dropBlobsOf(tx, sectionId, deletedIds))
    const history = historyGrowthOf(snapshot, decision)
    const needed = growth + history
    const headroom = config.MAX_BYTES_PER_OWNER * RECORD_HEADROOM
    if (needed > 0 && needed > (await roomLeft(tx, config, section.ownerId)) + headroom) throw overQuota(config)

    const cursor = await store(tx, section, decision, growth, history)
    const { results, contiguous, previousCursor } = decision
    return { results, cursor, contiguous, previousCursor }
  })
}

/** Deleting a live record is free, so that an owner who is past the limit can always make room. */
function historyGrowthOf(
  { records, descendants }: StoredSnapshot,
  { changed, learnedWriteIds }: BatchDecision
): number {
  const liveIds = new Set([...records.filter(({ kind }) => kind !== 'deleted'), ...descendants].map(({ id }) => id))
  const deletions = changed.filter(({ id, kind }) => kind === 'deleted' && liveIds.has(id))
  const free = new Set(deletions.flatMap(({ writeId, bases }) => [writeId, ...bases]))
  return learnedWriteIds.filter((writeId) => !free.has(writeId)).length * HISTORY_BYTES_PER_WRITE
}

function growthOf({ records, descendants }: StoredSnapshot, changed: WireRecord[]): number {
  const before = new Map(descendants.map(({ id, size }) => [id, size]))
  for (const record of records) before.set(record.id, ciphertextChars(record))
  return changed.reduce((sum, record) => sum + ciphertextChars(record) - (before.get(record.id) ?? 0), 0)
}

/** Resolves with the section's newest cursor. */
async function store(
  tx: Transaction,
  section: HeldSection,
  { changed, learnedWriteIds }: BatchDecision,
  growth: number,
  historyGrowth: number
): Promise<string | null> {
  const last = changed.at(-1)
  if (!last && learnedWriteIds.length === 0) return section.cursor
  const batchId = randomUUID()
  const cursor = last ? cursorOf(last.writeId, batchId) : section.cursor
  const writeIds = changed.map(({ writeId }) => writeId)
  const storedWriteIds = new Set(writeIds)
  await tx.query(prepared(STORE), [
    section.id,
    batchId,
    section.seq,
    changed.map(({ id }) => id),
    changed.map(({ parentId }) => parentId),
    writeIds,
    changed.map(ciphertextChars),
    changed.map(({ kind }) => kind),
    changed.map((record) => JSON.stringify(record)).join('\n'),
    learnedWriteIds.filter((writeId) => !storedWriteIds.has(writeId)),
    cursor,
    growth,
    historyGrowth,
  ])
  return cursor
}
