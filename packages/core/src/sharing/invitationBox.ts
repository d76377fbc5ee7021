import { z } from 'zod'
import { splitSecret } from '../crypto'
import type { Cipher } from '../device'
import { SECTION_KINDS } from '../items'

/** What an invitation's box holds: the share's key, and enough to ask "do you want this?". */
export const invitationBoxSchema = z.object({
  key: z.string(),
  relativeName: z.string(),
  sectionKind: z.enum(SECTION_KINDS),
  from: z.string(),
})
export type InvitationBox = z.infer<typeof invitationBoxSchema>

/** The claim token, and the key of the invitation's box. */
export function splitInvitationSecret(cipher: Cipher, secret: Uint8Array): ReturnType<typeof splitSecret> {
  return splitSecret(cipher, secret, 'invitation')
}
