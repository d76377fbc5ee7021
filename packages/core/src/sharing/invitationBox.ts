import { z } from 'zod'
import { splitSecret } from '../crypto'
import type { Cipher } from '../device'
import { SECTION_KINDS } from '../items'
import type { InvitationLink } from './link'

/** What an invitation's box holds: the share's key, and enough to ask "do you want this?". */
export const invitationBoxSchema = z.object({
  key: z.string(),
  relativeName: z.string(),
  sectionKind: z.enum(SECTION_KINDS),
  from: z.string(),
})
export type InvitationBox = z.infer<typeof invitationBoxSchema>

/** One share's claim token, and the key of its box. */
export type ShareSecret = ReturnType<typeof splitSecret>

/** `place` counts the shares of the link from zero. */
export function shareSecretAt(cipher: Cipher, { secret, several }: InvitationLink, place: number): ShareSecret {
  return splitSecret(cipher, secret, several ? `invitation/${place}` : 'invitation')
}

/** The secret of each share that a link may have. A link to several sections does not say how many, so it gives six. */
export function shareSecretsOf(cipher: Cipher, link: InvitationLink): ShareSecret[] {
  const length = link.several ? SECTION_KINDS.length : 1
  return Array.from({ length }, (_, place) => shareSecretAt(cipher, link, place))
}
