import { z } from 'zod'

export type Fields = Record<string, unknown>

export const authorSchema = z.object({
  accountId: z.string(),
  /** Empty if they have not given one. */
  name: z.string(),
})
export type Author = z.infer<typeof authorSchema>

const editTimeSchema = z.number().min(0).max(8e15)

const stampSchema = z.object({
  by: authorSchema,
  /** Always after the time of the stamp that it replaced, whatever the clocks said. */
  at: editTimeSchema,
  /** Names the save that made the change. The save that added the item has none. */
  id: z.string().optional(),
  /** The group's latest earlier changes, newest first. */
  replaced: z.array(z.object({ id: z.string(), at: editTimeSchema })).optional(),
})
/** Who last changed one group of fields, and when. */
export type Stamp = z.infer<typeof stampSchema>

/** What a record says about who wrote it. It is encrypted along with the data. */
export const authorshipSchema = z.object({
  editedBy: authorSchema,
  editedAt: editTimeSchema,
  /** By group key; read them with `stampOf`. Where they are absent, `editedBy` and `editedAt` stand for every group. */
  stamps: z.record(z.string(), stampSchema).optional(),
  /** On a conflict copy, the keys of the groups that lost. A copy without them is of a whole version. */
  disputed: z.array(z.string()).optional(),
})
export type Authorship = z.infer<typeof authorshipSchema>

/** One state of a record's content. Every item is one. */
export interface Version extends Authorship {
  data: Fields
}

/** An item's version alone, without its ids. */
export function versionOf({ data, editedBy, editedAt, stamps, disputed }: Version): Version {
  return { data, editedBy, editedAt, ...(stamps && { stamps }), ...(disputed && { disputed }) }
}
