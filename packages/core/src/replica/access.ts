import { memberRoleSchema, shareSchema } from '@tendfold/api'
import { z } from 'zod'
import { keyRingSchema } from '../crypto'

const commonFields = {
  profileId: z.string(),
  ring: keyRingSchema,
  /** Names the server's version of the keys and shares that this phone last agreed with. Null while they differ. */
  mark: z.string().nullable(),
}

const ownerAccessSchema = z.object({
  ...commonFields,
  role: z.literal('owner'),
  /** The random name from which the section's id derives. */
  zoneName: z.string(),
  shares: z.array(shareSchema),
  /** Who each share is for, by share id. */
  names: z.record(z.string(), z.string()),
  /** Who the user has removed, by share id, until the server is known to have the removal and the new key. */
  removing: z.record(z.string(), z.string()).optional(),
  /** The section is empty, and is remembered only to tell a server that has not heard of the deletion, or has forgotten. */
  deleted: z.boolean().optional(),
})

const memberAccessSchema = z.object({
  ...commonFields,
  role: memberRoleSchema,
  shareId: z.string(),
  /** While the server cannot pass the section's changes on: when this phone was last known to be up to date. */
  stalledSince: z.number().optional(),
})

/** A person's role in a section, and the keys that come with it. */
export const accessSchema = z.discriminatedUnion('role', [ownerAccessSchema, memberAccessSchema])

export type OwnerAccess = z.infer<typeof ownerAccessSchema>
export type MemberAccess = z.infer<typeof memberAccessSchema>
export type Access = OwnerAccess | MemberAccess
