import { idSchema } from '@tendfold/api'
import { z } from 'zod'

const partsSchema = z.tuple([idSchema, idSchema])

export function cursorOf(writeId: string, batchId: string): string {
  return `${writeId}.${batchId}`
}

/** A cursor's write id and batch id. A missing or malformed cursor gives nulls, which match no write. */
export function cursorParts(cursor: string | null | undefined): [string, string] | [null, null] {
  return (cursor && partsSchema.safeParse(cursor.split('.')).data) || [null, null]
}
