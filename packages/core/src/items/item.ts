import { z } from 'zod'
import { calendarSchemas } from './kinds/appointment'
import { kindSchemas } from './kinds'
import { givingSchemas } from './kinds/giving'
import { turnSchema } from './kinds/turn'
import { authorshipSchema, type Authorship } from './merge/version'
import { structureSchemas } from './structure'
import { upgraded } from './upgrade'

/** What each type of record may hold once decrypted. Every schema keeps the fields that it does not know. */
export const dataSchemas = {
  ...structureSchemas,
  ...kindSchemas,
  ...calendarSchemas,
  ...givingSchemas,
  turn: turnSchema,
}

export type ItemType = keyof typeof dataSchemas
export type ItemData<Type extends ItemType> = z.infer<(typeof dataSchemas)[Type]>

export interface ItemMeta {
  id: string
  sectionId: string
  parentId: string | null
  /** Names this version. */
  writeId: string
  /** Saved on this phone, and not yet on the server. */
  pending: boolean
  /** What lost when two people changed its parent. */
  isConflictCopy: boolean
}

/** A decrypted record. It never changes: an edit makes a new object, so it can key a WeakMap. */
export type Item<Type extends ItemType = ItemType> = {
  [Each in Type]: ItemMeta & Authorship & { type: Each; data: ItemData<Each> }
}[Type]

/** A record that failed to decrypt or parse, or whose type this version does not know. */
export interface UnreadableItem extends ItemMeta {
  type: 'unreadable'
  /** This phone's copy is damaged, and the server's may be good. */
  awaitsRepair?: boolean
}

export type Entry = Item | UnreadableItem

export const itemTypeSchema = z.enum(Object.keys(dataSchemas) as ItemType[])

/** Reads back an item that was stored whole, as in a notice. */
export const itemSchema = z
  .object({
    id: z.string(),
    sectionId: z.string(),
    parentId: z.string().nullable(),
    writeId: z.string(),
    pending: z.boolean(),
    isConflictCopy: z.boolean(),
    type: itemTypeSchema,
    data: z.unknown(),
    ...authorshipSchema.shape,
  })
  .transform((item) => ({ ...item, data: upgraded(item.type, item.data) }))
  .refine(({ type, data }) => dataSchemas[type].safeParse(data).success)
  .transform((item) => item as Item)
