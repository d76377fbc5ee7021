import type { MemberRole } from '@tendfold/api'
import type { Vault } from '@tendfold/core/vault'

/** Invites the member to one of the owner's sections, and leaves both phones in step. */
export async function shareSection(
  owner: { vault: Vault },
  member: { vault: Vault },
  sectionId: string,
  role: MemberRole = 'viewer',
  name = 'Ben'
) {
  const invitation = await owner.vault.sharing.invite(sectionId, { name, role })
  await member.vault.sharing.accept(invitation.link)
  await owner.vault.sync()
  return invitation
}
