import { deriveId, recordSchema, SEALED_VERSION, type LiveRecord, type WireRecord } from '@tendfold/api'
import { z } from 'zod'

/** A row's `record.kind` in SQL. A bare `json_extract` would fail the whole statement on one damaged row. */
export const RECORD_KIND = "CASE WHEN json_valid(record) THEN json_extract(record, '$.kind') END"

const newerSealedSchema = z.object({ v: z.int().gt(SEALED_VERSION) })
const newerRecordSchema = z.object({ sealed: newerSealedSchema })

export const isNewerSealed = (sealed: unknown): boolean => newerSealedSchema.safeParse(sealed).success

/** Undefined if the text is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

export type RecordPlace = Pick<WireRecord, 'id' | 'parentId'>

/** Holds a damaged row's place with a record that can never decrypt, so that it shows as one unreadable item. */
function placeholderFor(text: string, { id, parentId }: RecordPlace): LiveRecord {
  const version = { writeId: deriveId('damaged', String(text)), bases: [], updatedAt: 0 }
  return { id, parentId, kind: 'item', ...version, keyId: '', sealed: { v: SEALED_VERSION, nonce: '', ct: '' } }
}

export const isPlaceholder = (record: LiveRecord): boolean => record.keyId === ''

/** Never throws. `place` comes from the row's own columns, which the text must agree with. */
export function parseRecord(text: string, place: RecordPlace): WireRecord {
  const record = parseJson(text) as WireRecord
  const isWellFormed = recordSchema.safeParse(record).success || newerRecordSchema.safeParse(record).success
  const isInPlace = isWellFormed && record.id === place.id && record.parentId === place.parentId
  return isInPlace ? record : placeholderFor(text, place)
}
