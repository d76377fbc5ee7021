import type { MemberRole } from '@tendfold/api'
import type { Vault } from '@tendfold/core/vault'

export async function inviteToSection(
  vault: Vault,
  sectionId: string,
  { name, role }: { name: string; role: MemberRole }
) {
  const { shareIds, link } = await vault.sharing.invite(name, [{ sectionId, role }])
  return { shareId: shareIds[0]!, link }
}

/** Invites the member to one of the owner's sections, and leaves both phones in step. */
export async function shareSection(
  owner: { vault: Vault },
  member: { vault: Vault },
  sectionId: string,
  role: MemberRole = 'viewer',
  name = 'Ben'
) {
  const invitation = await inviteToSection(owner.vault, sectionId, { name, role })
  await member.vault.sharing.accept(invitation.link)
  await owner.vault.sync()
  return invitation
}
