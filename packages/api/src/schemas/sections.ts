import { z } from 'zod'
import { idSchema, instantSchema, sealedSchema } from './common'
import { cursorSchema } from './records'
import { memberRoleSchema, shareSchema } from './shares'

/**
 * Registers a profile's sections, which this request calls `zones`. Those that exist are left as they are. Each one's
 * id is `sectionIdOf(ownerId, zoneName)`. One of them must have the profile's id: it holds the profile's own details,
 * and can never be shared.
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
  /** The key that writes must use. Null from when the owner ends a share until their phone sends the next key. */
  keyId: idSchema.nullable(),
  /** All of the section's keys, encrypted with the owner's wrapping key or, for a member, with the share's key. */
  ringBox: sealedSchema,
  /**
   * A random value that changes whenever a blob is stored, so a phone knows when to list them again. Null until the
   * first blob.
   */
  blobMark: idSchema.nullable(),
}

export const ownedSectionSchema = z.object({
  ...sectionFields,
  role: z.literal('owner'),
  /** The random name that the section's id is derived from. */
  zoneName: idSchema,
  /** A random value that changes whenever the key ring or a share does. */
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

/**
 * Says that the caller has lost a section for good. A section that is only missing from the list may have been lost in
 * a restore. `shareId` is null for its owner.
 */
export const endedSectionSchema = z.object({
  sectionId: idSchema,
  shareId: idSchema.nullable(),
  reason: z.enum(['deleted', 'removed', 'left']),
})
export type EndedSection = z.infer<typeof endedSectionSchema>

export const sectionListSchema = z.object({
  sections: z.array(z.discriminatedUnion('role', [ownedSectionSchema, joinedSectionSchema])),
  ended: z.array(endedSectionSchema),
  /** The server's clock, from which a phone learns how far its own is off. */
  now: instantSchema,
})
export type SectionList = z.infer<typeof sectionListSchema>

export const blobListSchema = z.object({ ids: z.array(idSchema) })
