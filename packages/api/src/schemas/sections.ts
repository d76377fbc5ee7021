import { z } from 'zod'
import { idSchema, sealedSchema } from './common'
import { cursorSchema } from './records'
import { memberRoleSchema, shareSchema } from './shares'

/**
 * Registers a profile's zones; those that exist are left as they are. A zone's id is `sectionIdOf(owner, zoneName)`.
 * The zone whose id is the profile's must be among them, and can never be shared.
 */
export const newProfileSchema = z.object({
  zones: z
    .array(z.object({ zoneName: idSchema, keyId: idSchema, ringBox: sealedSchema }))
    .min(1)
    .max(7),
})
export type NewProfile = z.infer<typeof newProfileSchema>

const sectionFields = {
  id: idSchema,
  profileId: idSchema,
  cursor: cursorSchema.nullable(),
  /** The key that writes must use. Null between a removal and the new key's arrival. */
  keyId: idSchema.nullable(),
  /** The key ring, under the owner's wrapping key or the share's key. */
  ringBox: sealedSchema,
  /** Random, and new whenever a blob is stored. Null until the first. */
  blobMark: idSchema.nullable(),
}

export const ownedSectionSchema = z.object({
  ...sectionFields,
  role: z.literal('owner'),
  zoneName: idSchema,
  /** Random, and new whenever the key ring or a share changes. */
  accessMark: idSchema,
  /** Ordered by id, removed ones included. */
  shares: z.array(shareSchema),
})
export const joinedSectionSchema = z.object({
  ...sectionFields,
  role: memberRoleSchema,
  shareId: idSchema,
  memberBox: sealedSchema,
})
export type OwnedSection = z.infer<typeof ownedSectionSchema>
export type JoinedSection = z.infer<typeof joinedSectionSchema>
export type ListedSection = OwnedSection | JoinedSection

/** The server's definite word that the caller's hold on a section is over. `shareId` is null for its owner. */
export const endedSectionSchema = z.object({
  sectionId: idSchema,
  shareId: idSchema.nullable(),
  reason: z.enum(['deleted', 'removed', 'left']),
})
export type EndedSection = z.infer<typeof endedSectionSchema>

export const sectionListSchema = z.object({
  sections: z.array(z.discriminatedUnion('role', [ownedSectionSchema, joinedSectionSchema])),
  ended: z.array(endedSectionSchema),
})
export type SectionList = z.infer<typeof sectionListSchema>

export const blobListSchema = z.object({ ids: z.array(idSchema) })
