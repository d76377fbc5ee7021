import { idSchema } from '@tendfold/api'
import { z } from 'zod'

export const SECTION_KINDS = ['directory', 'medical', 'financial', 'calendar', 'tasks', 'documents'] as const
export type SectionKind = (typeof SECTION_KINDS)[number]

export const MAX_ATTACHMENTS = 20

const blobRefSchema = z.object({ id: idSchema, sizeBytes: z.int().min(0) })

/** The records that hold a section together, as opposed to the items that people add to it. */
export const structureSchemas = {
  /**
   * A cover says which section this is, and whose. The `profile` cover lives in the section that cannot be shared, and
   * alone has the notes.
   */
  cover: z.looseObject({
    kind: z.enum([...SECTION_KINDS, 'profile']),
    displayName: z.string(),
    timeZone: z.string(),
    /** A small JPEG in base64. */
    photo: z.base64().optional(),
    birthDate: z.iso.date().optional(),
    notes: z.string().optional(),
    createdAt: z.number().optional(),
  }),
  attachment: z.looseObject({
    kind: z.enum(['photo', 'scan', 'pdf', 'file']),
    fileName: z.string(),
    mimeType: z.string(),
    /** The file's own key, so that a new section key never means encrypting files again. */
    key: z.string(),
    file: blobRefSchema,
    thumbnail: blobRefSchema.optional(),
    addedAt: z.number(),
    /** Set when it belongs to one occurrence of an appointment: that occurrence's original date. */
    occurrenceDate: z.iso.date().optional(),
    /** How an editor, who cannot delete, takes it off an item. */
    removed: z.boolean().optional(),
  }),
  /** A child of the cover that keeps the time of a deletion, for the emergency summary's "last changed". */
  medicationDeleted: z.looseObject({}),
  /** Written over a conflict copy that someone has dealt with. */
  dismissed: z.looseObject({}),
}
