import type { Vault } from '@tendfold/core/vault'
import type { Outside } from '../../device/services'
import { t } from '../../i18n'
import { attempt, confirm, toast } from '../overlays'

interface Invitation {
  shareId: string
  link: string
  /** Who it is for. */
  name: string
  /** As in "Ruth's Calendar". */
  section: string
}

/** Keeps the link on this phone, so that it can be sent again, and forgets those that are no longer open. */
function keepLink(vault: Vault, { shareId, link }: Invitation, sent: boolean): Promise<void> {
  const participants = Object.values(vault.store.getState().sections).flatMap((section) => section.participants)
  const stillOpen = new Set(participants.flatMap((each) => (each.status === 'invited' ? each.shareId : [])))
  return vault.updateSettings(({ invitations }) => ({
    invitations: {
      ...Object.fromEntries(Object.entries(invitations).filter(([id]) => stillOpen.has(id))),
      [shareId]: { link, sent },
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
  const { shareId, link, name, section } = invitation
  const kept = vault.store.getState().settings.invitations[shareId]
  if (!kept) await attempt(keepLink(vault, invitation, false))

  const outcome = await outside.shareText(t('invite.message', { section, link })).catch(() => 'failed' as const)
  if (kept?.sent && outcome !== 'failed') return
  const isSent = outcome === 'sent' || (outcome === 'unknown' && (await askIfSent(name)))
  if (isSent) await attempt(keepLink(vault, invitation, true))
  else toast(t('invite.notSent', { name }))
}
