import { z } from 'zod'
import { idSchema } from './common'
import { cursorSchema, liveRecordSchema, tombstoneSchema } from './records'

/** The answer of a call that returns nothing. No proxy or login page would give it by chance. */
export const DONE = { tendfold: 'done' } as const
export const doneSchema = z.object({ tendfold: z.literal(DONE.tendfold) })

export const healthSchema = z.object({ status: z.literal('ok') })

export const idParamsSchema = z.object({ id: idSchema })

export const blobQuerySchema = z.object({ sectionId: idSchema, recordId: idSchema })
export const uploadCheckSchema = blobQuerySchema.extend({ bytes: z.coerce.number().int().min(1) })

const singleWriteFields = { sectionId: idSchema, keyId: idSchema, witness: cursorSchema.nullable().default(null) }
export const putRecordSchema = liveRecordSchema.omit({ id: true }).extend(singleWriteFields)
export const deleteRecordSchema = tombstoneSchema.omit({ id: true, kind: true }).extend(singleWriteFields)
