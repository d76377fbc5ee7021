import { z } from 'zod'
import { idSchema, instantSchema, sealedSchema } from './common'

export const memberRoleSchema = z.enum(['editor', 'viewer'])
export type MemberRole = z.infer<typeof memberRoleSchema>
export type Role = MemberRole | 'owner'

/** One line of a section's access list. The owner's device keeps it whole, to replay it onto a restored server. */
export const shareSchema = z.object({
  id: idSchema,
  role: memberRoleSchema,
  /** `removed` is final. */
  status: z.enum(['invited', 'accepted', 'removed']),
  /** Counts the changes of role. */
  revision: z.int32().min(0),
  /** Who the share is for, and the share's key, under the owner's wrapping key. */
  ownerBox: sealedSchema,
  /** The section's key ring under the share's key, and the newest key in it. */
  ringBox: sealedSchema,
  keyId: idSchema,
  /** The share's key under the invitation's key. */
  inviteBox: sealedSchema,
  claimId: idSchema,
  expiresAt: instantSchema,
  memberId: idSchema.nullable(),
  /** The share's key under the member's wrapping key. */
  memberBox: sealedSchema.nullable(),
})
export type Share = z.infer<typeof shareSchema>

/** Sets a section's key ring and upserts its shares in one step. */
export const accessUpdateSchema = z.object({
  /** The mark that the update was worked out from. Any other than the section's gets `stale_access`. */
  accessMark: idSchema,
  keyId: idSchema,
  ringBox: sealedSchema,
  shares: z.array(shareSchema).max(500),
})
export type AccessUpdate = z.infer<typeof accessUpdateSchema>
