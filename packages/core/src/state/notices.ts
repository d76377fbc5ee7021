import { z } from 'zod'
import { itemSchema, itemTypeSchema, SECTION_KINDS } from '../items'

/**
 * `lost` is a version that the server took and then lost, and that this person may not send again. `deletedHere` is
 * someone else's change to an item that was deleted on this phone before the change arrived.
 */
const refusalReasonSchema = z.enum(['viewOnly', 'deleted', 'deletedHere', 'lost'])

/** Only the fields that the user changed, so it is less than a whole item. */
const unsentChangeSchema = z.object({ type: itemTypeSchema, data: z.record(z.string(), z.unknown()) })

const noticeDetailsSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('refused'),
    reason: refusalReasonSchema,
    item: itemSchema,
    /** The version that the change was made from. */
    before: itemSchema.optional(),
    /** What the item belonged to, which may be gone by the time that the notice is read. */
    parent: itemSchema.optional(),
  }),
  /** An unsent change was damaged on this phone. `before` is the version that it was made from, if there was one. */
  z.object({ type: z.literal('damaged'), before: itemSchema.optional() }),
  z.object({
    type: z.literal('sectionEnded'),
    reason: z.enum(['removed', 'deleted']),
    unsentChanges: z.int(),
    unsent: z.array(unsentChangeSchema).optional(),
  }),
])

const noticeSchema = noticeDetailsSchema.and(
  z.object({ id: z.string(), relativeName: z.string(), sectionKind: z.enum(SECTION_KINDS) })
)

export const noticesSchema = z.array(noticeSchema)

export type RefusalReason = z.infer<typeof refusalReasonSchema>
export type NoticeDetails = z.infer<typeof noticeDetailsSchema>

/** Something that the user must be told, kept until they dismiss it. */
export type Notice = z.infer<typeof noticeSchema>
export type RefusalNotice = Extract<Notice, { type: 'refused' }>
export type UnsentChange = z.infer<typeof unsentChangeSchema>

/** Matches the notices of others' changes to these deleted records. Recently deleted holds the same changes. */
export function isAboutDeleted(recordIds: string[]): (notice: Notice) => boolean {
  const ids = new Set(recordIds)
  return (notice) => notice.type === 'refused' && notice.reason === 'deletedHere' && ids.has(notice.item.id)
}
