import { z } from 'zod'
import { MAX_BASES, MAX_BATCH_WRITES, MAX_PAGE_RECORDS } from '../limits'
import { idSchema, instantSchema, sealedSchema } from './common'

const versionFields = {
  id: idSchema,
  /** Fixed by a record's first write. */
  parentId: idSchema.nullable(),
  writeId: idSchema,
  /** The writes that this one builds on, newest first. */
  bases: z.array(idSchema).max(MAX_BASES),
  updatedAt: instantSchema,
}

/**
 * A record that is not deleted. One of kind `conflict` holds a version of its parent that lost a conflict, so it
 * decrypts with the parent's id.
 */
export const liveRecordSchema = z.object({
  ...versionFields,
  kind: z.enum(['item', 'conflict']),
  keyId: idSchema,
  sealed: sealedSchema,
})
export const tombstoneSchema = z.object({ ...versionFields, kind: z.literal('deleted') })

/** One version of a record, as it is written and as it is read. */
export const recordSchema = z.discriminatedUnion('kind', [liveRecordSchema, tombstoneSchema])
export type LiveRecord = z.infer<typeof liveRecordSchema>
export type Tombstone = z.infer<typeof tombstoneSchema>
export type WireRecord = z.infer<typeof recordSchema>

/**
 * A position in a section's history: a write's id, and a random id that the server gave to the batch that stored it. A
 * write that is sent again to a restored server gets a new batch id, so cursors from the lost history stay unknown
 * there.
 */
export const cursorSchema = z.string().min(1).max(80)

export const batchSchema = z.object({
  /** The newest key that the sender holds. If it is not the section's current key, the answer is `stale_key`. */
  keyId: idSchema,
  /**
   * The newest cursor that the sender was given. A server that does not know it has lost history, as after a restore,
   * and answers `unknown_cursor`.
   */
  witness: cursorSchema.nullable(),
  /**
   * Asks the server to refuse each write that was made without knowing the latest: one whose `bases` lack the record's
   * current version, or a deletion while `witness` is not the section's newest cursor. Without this, the newest
   * `updatedAt` wins and the loser becomes a conflict copy.
   */
  refuseStale: z.boolean().optional(),
  /**
   * The section's `accessMark` as its owner last saw it. If a key or a share has changed since, the answer is
   * `stale_access`.
   */
  accessMark: idSchema.optional(),
  writes: z.array(recordSchema).min(1).max(MAX_BATCH_WRITES, `A batch can hold at most ${MAX_BATCH_WRITES} writes`),
})
export type Batch = z.infer<typeof batchSchema>

export const writeResultSchema = z.discriminatedUnion('outcome', [
  /** The write is the record's current version. */
  z.object({ outcome: z.literal('current') }),
  /** The write was taken, now or earlier, but another version is current. If it lost a conflict, `copy` keeps it. */
  z.object({ outcome: z.literal('superseded'), current: recordSchema, copy: recordSchema.optional() }),
  /** The write was not taken, because the record or its parent is deleted. */
  z.object({ outcome: z.literal('gone') }),
  /** The write was not taken, as `refuseStale` asked. The sender can catch up, and write again. */
  z.object({ outcome: z.literal('stale'), current: recordSchema }),
])
export type WriteResult = z.infer<typeof writeResultSchema>

export const batchResultSchema = z.object({
  /** One for each write, in order. */
  results: z.array(writeResultSchema),
  /** The section's newest cursor after the batch. */
  cursor: cursorSchema.nullable(),
  /** True if nothing but the batch's own writes lies between `witness` and `cursor`, so there is nothing to read. */
  contiguous: z.boolean(),
  /**
   * The section's newest cursor before the batch, by which a sender puts batches that it sent at once in order. It is
   * left out if the batch also changed records that it did not write.
   */
  previousCursor: cursorSchema.nullable().optional(),
})
export type BatchResult = z.infer<typeof batchResultSchema>

export const pageQuerySchema = z.object({
  /** The page starts after this cursor, or without it at the beginning. */
  since: cursorSchema.optional(),
  /** The newest cursor that the sender was given, checked as it is for a batch. */
  witness: cursorSchema.optional(),
  /** The most records to send, for a slow link. Below 500, the page's ciphertext is cut down in proportion. */
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_RECORDS).optional(),
})
export type PageQuery = z.infer<typeof pageQuerySchema>

/** The current version of each record that changed after `since`, oldest change first. */
export const pageSchema = z.object({
  records: z.array(recordSchema),
  /** Where the next read starts. On the last page it is the section's newest cursor. */
  cursor: cursorSchema.nullable(),
  more: z.boolean(),
})
export type Page = z.infer<typeof pageSchema>
