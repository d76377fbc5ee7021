import { z } from 'zod'
import { MAX_LISTED_SHARES } from '../limits'
import { idSchema, instantSchema, sealedSchema, secretSchema } from './common'

export const memberRoleSchema = z.enum(['editor', 'viewer'])
export type MemberRole = z.infer<typeof memberRoleSchema>
export type Role = MemberRole | 'owner'

/**
 * One person's invitation or access to a section. The owner's phone keeps every field, so that it can send the share
 * again to a server that was restored from a backup.
 */
export const shareSchema = z.object({
  id: idSchema,
  role: memberRoleSchema,
  /** `removed` is final. */
  status: z.enum(['invited', 'accepted', 'removed']),
  /** When the role last changed, by the server's clock. It is a time because a counter would go back in a restore. */
  revision: instantSchema,
  /** Who the share is for, and the share's key, encrypted with the owner's wrapping key. */
  ownerBox: sealedSchema,
  /** The section's key ring, encrypted with the share's key. Null once the share ends. */
  ringBox: sealedSchema.nullable(),
  /** The newest key in `ringBox`. */
  keyId: idSchema,
  /** The share's key, encrypted with the invitation's key. Null once it is claimed, withdrawn or expired. */
  inviteBox: sealedSchema.nullable(),
  claimId: idSchema,
  expiresAt: instantSchema,
  memberId: idSchema.nullable(),
  /** The share's key, encrypted with the member's wrapping key. */
  memberBox: sealedSchema.nullable(),
  /** True if the member ended the share, and not the owner. */
  left: z.boolean(),
})
export type Share = z.infer<typeof shareSchema>

/** Sets a section's key ring and upserts its shares in one step. */
export const accessUpdateSchema = z.object({
  /** The section's `accessMark` when the sender last read it. If it has changed since, the answer is `stale_access`. */
  accessMark: idSchema,
  keyId: idSchema,
  ringBox: sealedSchema,
  shares: z.array(shareSchema).max(MAX_LISTED_SHARES),
})
export type AccessUpdate = z.infer<typeof accessUpdateSchema>

/** If `keyId` is not the section's current key, the answer is `stale_key`. */
export const newShareSchema = shareSchema
  .pick({ id: true, role: true, ownerBox: true, keyId: true, claimId: true })
  .extend({ ringBox: sealedSchema, inviteBox: sealedSchema })
export type NewShare = z.infer<typeof newShareSchema>

export const shareAddressSchema = z.object({ sectionId: idSchema, shareId: idSchema })
export type ShareAddress = z.infer<typeof shareAddressSchema>

export const roleChangeSchema = shareSchema.pick({ role: true }).extend({
  /** The revision that the sender saw. If another role has been set since, the answer is `stale_access`. */
  revision: instantSchema.optional(),
})
export type RoleChange = z.infer<typeof roleChangeSchema>

export const lookUpSchema = z.object({ claimToken: secretSchema })
export const claimSchema = lookUpSchema.extend({
  /** Null if the caller has left since they accepted. */
  memberBox: sealedSchema.nullable(),
  /**
   * Sent only when a phone repeats its claim to a server that has forgotten it. The server can then say that the
   * section was deleted, or that the share has ended.
   */
  sectionId: idSchema.optional(),
})
export type Claim = z.infer<typeof claimSchema>

export const invitationSchema = shareAddressSchema.extend({
  profileId: idSchema,
  role: memberRoleSchema,
  /** The caller has claimed it already. `box` is then their `memberBox`, and otherwise the `inviteBox`. */
  claimed: z.boolean(),
  box: sealedSchema,
})
export type Invitation = z.infer<typeof invitationSchema>
