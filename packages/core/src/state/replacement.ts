import { memberRoleSchema } from '@tendfold/api'
import { z } from 'zod'
import { SECTION_KINDS } from '../items'

const formerRecipientSchema = z.object({
  /** One of the shares that they had. It tells two people of one name apart. */
  shareId: z.string(),
  name: z.string(),
  profileId: z.string(),
  offers: z.array(z.object({ sectionId: z.string(), kind: z.enum(SECTION_KINDS), role: memberRoleSchema })),
})

const missingFileSchema = z.object({
  fileName: z.string(),
  relativeName: z.string(),
  sectionKind: z.enum(SECTION_KINDS),
})

export const replacementSchema = z.object({
  /**
   * `reading` finishes the download and ends the shares, and `copying` waits for the app to call `moveToNewAccount`.
   * From `sending` on, the phone is on the new account. At `done`, the old one is erased.
   */
  step: z.enum(['reading', 'copying', 'sending', 'done']),
  /** `stalled` if the server answers but something has not come, and `waived` if the user chose to go on without it. */
  wait: z.enum(['stalled', 'waived']).optional(),
  toInvite: z.array(formerRecipientSchema),
  missingFiles: z.array(missingFileSchema).optional(),
  /** How many records did not decrypt, and so could not be copied. */
  unreadableCount: z.int().optional(),
  /** Kept during `sending`, to erase the old account with. It decrypts nothing. */
  formerLoginToken: z.string().optional(),
})

/** Someone whose shares a replacement ended, with what they had of one relative. */
export type FormerRecipient = z.infer<typeof formerRecipientSchema>
export type MissingFile = z.infer<typeof missingFileSchema>
/** How far the replacing of the recovery code has got. */
export type Replacement = z.infer<typeof replacementSchema>

/** Whether the phone is still on an account whose code is being replaced, and which a thief may therefore control. */
export function isLeavingAccount(replacement: Replacement | undefined): boolean {
  return replacement?.step === 'reading' || replacement?.step === 'copying'
}

export function isReplacing(replacement: Replacement | undefined): boolean {
  return replacement !== undefined && replacement.step !== 'done'
}
