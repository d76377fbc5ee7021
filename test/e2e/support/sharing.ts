import type { MemberRole } from '@tendfold/api'
import type { SectionKind } from '@tendfold/core/items'
import type { Phone } from './phone'

/** Invites Sam to a section of the owner's first relative. */
export function invite(owner: Phone, kind: SectionKind, role: MemberRole = 'viewer', name = 'Sam') {
  return owner.withVault(
    async (vault, { kind, role, name }) => {
      const sectionId = vault.store.getState().relatives[0]!.sections[kind]!.id
      const { shareIds, link } = await vault.sharing.invite(name, [{ sectionId, role }])
      return { sectionId, shareId: shareIds[0]!, link }
    },
    { kind, role, name }
  )
}

type Share = Awaited<ReturnType<typeof invite>>

const nameIfNameless = (phone: Phone, name: string) =>
  phone.withVault((vault, name) => vault.updateSettings(({ ownName }) => ({ ownName: ownName || name })), name)

/** Makes a real share from Anna to Sam, unless they have other names, and leaves both phones in step. */
export async function share(owner: Phone, recipient: Phone, kind: SectionKind, role: MemberRole = 'viewer') {
  await Promise.all([nameIfNameless(owner, 'Anna'), nameIfNameless(recipient, 'Sam')])
  const made = await invite(owner, kind, role)
  await owner.sync()
  await recipient.withVault((vault, link) => vault.sharing.accept(link), made.link)
  await Promise.all([recipient.sync(), owner.sync()])
  return made
}

export const setRole = (owner: Phone, made: Share, role: MemberRole) =>
  owner.withVault((vault, { sectionId, shareId, role }) => vault.sharing.setRole(sectionId, shareId, role), {
    ...made,
    role,
  })

export const endShare = (owner: Phone, made: Share) =>
  owner.withVault((vault, { sectionId, shareId }) => vault.sharing.remove(sectionId, [shareId]), made)
