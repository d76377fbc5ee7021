import { z } from 'zod'
import { MAX_LISTED_SHARES } from '../limits'
import { idSchema, instantSchema, sealedSchema, secretSchema } from './common'

export const memberRoleSchema = z.enum(['editor', 'viewer'])
export type MemberRole = z.infer<typeof memberRoleSchema>
export type Role = MemberRole | 'owner'

/** One line of a section's access list. The owner's device keeps it whole, to replay it onto a restored server. */
export const shareSchema = z.object({
  id: idSchema,
  role: memberRoleSchema,
  /** `removed` is final. */
  status: z.enum(['invited', 'accepted', 'removed']),
  /** When the role last changed, by the server's clock. A count would start again on a restored server. */
  revision: instantSchema,
  /** Who the share is for, and the share's key, under the owner's wrapping key. */
  ownerBox: sealedSchema,
  /** The section's key ring under the share's key, and the newest key in it. Null once the share ends. */
  ringBox: sealedSchema.nullable(),
  keyId: idSchema,
  /** The share's key under the invitation's key. Null once it is claimed, withdrawn or expired. */
  inviteBox: sealedSchema.nullable(),
  claimId: idSchema,
  expiresAt: instantSchema,
  memberId: idSchema.nullable(),
  /** The share's key under the member's wrapping key. */
  memberBox: sealedSchema.nullable(),
  /** It was the member who ended it. */
  left: z.boolean(),
})
export type Share = z.infer<typeof shareSchema>

/** Sets a section's key ring and upserts its shares in one step. */
export const accessUpdateSchema = z.object({
  /** The mark that the update was worked out from. Any other than the section's gets `stale_access`. */
  accessMark: idSchema,
  keyId: idSchema,
  ringBox: sealedSchema,
  shares: z.array(shareSchema).max(MAX_LISTED_SHARES),
})
export type AccessUpdate = z.infer<typeof accessUpdateSchema>

/** A `keyId` other than the section's gets `stale_key`. */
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
  /** Given when a claim is repeated to a server that forgot it, which then says if the share or the section is over. */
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
