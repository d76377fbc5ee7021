import { z } from 'zod'
import { idSchema } from './common'
import { cursorSchema, pageSchema } from './records'

/** A digest of all that an account can see on the server: its sections, with their cursors, keys, shares and files. */
export const changeMarkSchema = z.string().min(1).max(64)

export const changesQuerySchema = z.object({
  /** From the last answer. The request is held only while this is still current. */
  mark: changeMarkSchema.nullable(),
})

/** What a read of the section from the cursor `since` gives. */
export const sectionPageSchema = z.object({ sectionId: idSchema, since: cursorSchema.nullable(), page: pageSchema })
export type SectionPage = z.infer<typeof sectionPageSchema>

export const serverChangesSchema = z.object({
  mark: changeMarkSchema,
  /** Leads from the mark that was sent to this one. Null if pages cannot, and the caller must list its sections. */
  pages: z.array(sectionPageSchema).nullable(),
})
export type ServerChanges = z.infer<typeof serverChangesSchema>
