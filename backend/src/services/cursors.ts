import { idSchema } from '@tendfold/api'
import { z } from 'zod'

const partsSchema = z.tuple([idSchema, idSchema])

export function cursorOf(writeId: string, mark: string): string {
  return `${writeId}.${mark}`
}

/** A cursor's write id and mark. Anything else gives nulls, which match no write. */
export function cursorParts(cursor: string | null | undefined): [string, string] | [null, null] {
  return (cursor && partsSchema.safeParse(cursor.split('.')).data) || [null, null]
}
