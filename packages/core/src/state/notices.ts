import { z } from 'zod'
import { itemSchema, SECTION_KINDS } from '../items'

/** `lost` is a version that the server took and then lost, and that this person may not send again. */
const refusalReasonSchema = z.enum(['viewOnly', 'deleted', 'lost'])

const noticeDetailsSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('refused'), reason: refusalReasonSchema, item: itemSchema }),
  z.object({ type: z.literal('sectionEnded'), reason: z.enum(['removed', 'deleted']), unsentChanges: z.int() }),
])

const noticeSchema = noticeDetailsSchema.and(
  z.object({ id: z.string(), relativeName: z.string(), sectionKind: z.enum(SECTION_KINDS) })
)

export const noticesSchema = z.array(noticeSchema)

export type RefusalReason = z.infer<typeof refusalReasonSchema>
export type NoticeDetails = z.infer<typeof noticeDetailsSchema>

/** Something that the user must be told, kept until they dismiss it. */
export type Notice = z.infer<typeof noticeSchema>
