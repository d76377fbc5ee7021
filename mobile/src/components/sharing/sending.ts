import { SECTION_KINDS, type SectionKind } from '@tendfold/core/items'
import type { NewInvitation, Vault, VaultState } from '@tendfold/core/vault'
import type { Outside } from '../../device/services'
import { t } from '../../i18n'
import { attempt, confirm, toast } from '../overlays'

interface Invitation extends NewInvitation {
  /** Who it is for. */
  name: string
  /** As in "Ruth's Directory and Calendar". */
  sections: string
}

/** The shares that a link made on this phone can still open, and the kinds of their sections. */
export function sharesOfLink(state: VaultState, link: string): { shareIds: string[]; kinds: SectionKind[] } {
  const open = Object.values(state.sections).flatMap(({ kind, participants }) =>
    participants
      .filter(({ shareId, status }) => status === 'invited' && state.settings.invitations[shareId]?.link === link)
      .map(({ shareId }) => ({ shareId, kind }))
  )
  return {
    shareIds: open.map(({ shareId }) => shareId),
    kinds: SECTION_KINDS.filter((kind) => open.some((share) => share.kind === kind)),
  }
}

/** Keeps the link on this phone, so that it can be sent again, and forgets those that are no longer open. */
function keepLink(vault: Vault, { shareIds, link }: Invitation, sent: boolean): Promise<void> {
  const participants = Object.values(vault.store.getState().sections).flatMap((section) => section.participants)
  const stillOpen = new Set(participants.flatMap((each) => (each.status === 'invited' ? each.shareId : [])))
  return vault.updateSettings(({ invitations }) => ({
    invitations: {
      ...Object.fromEntries(Object.entries(invitations).filter(([id]) => stillOpen.has(id))),
      ...Object.fromEntries(shareIds.map((id) => [id, { link, sent }])),
    },
  }))
}

function askIfSent(name: string): Promise<boolean> {
  return confirm({
    title: t('invite.askTitle', { name }),
    confirmLabel: t('invite.askYes'),
    cancelLabel: t('invite.askNo'),
  })
}

/** Opens the system's share sheet. The invitation counts as not sent until the system, or the user, says that it is. */
export async function sendInvitation(vault: Vault, outside: Outside, invitation: Invitation): Promise<void> {
  const { link, name, sections } = invitation
  const kept = Object.values(vault.store.getState().settings.invitations).find((each) => each.link === link)
  if (!kept) await attempt(keepLink(vault, invitation, false))

  const outcome = await outside.shareText(t('invite.message', { sections, link })).catch(() => 'failed' as const)
  if (kept?.sent && outcome !== 'failed') return
  const isSent = outcome === 'sent' || (outcome === 'unknown' && (await askIfSent(name)))
  if (isSent) await attempt(keepLink(vault, invitation, true))
  else toast(t('invite.notSent', { name }))
}

/** Withdraws invitations that a new one replaces. Someone who has accepted meanwhile is not removed. */
export async function withdrawIfOpen(vault: Vault, shareIds: string[]): Promise<void> {
  const open = Object.values(vault.store.getState().sections).flatMap(({ id: sectionId, participants }) =>
    participants.flatMap(({ shareId, status }) =>
      status === 'invited' && shareIds.includes(shareId) ? { sectionId, shareId } : []
    )
  )
  if (open.length > 0) await vault.sharing.removeAcross(open)
}
