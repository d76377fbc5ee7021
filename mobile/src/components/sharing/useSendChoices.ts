import type { Participant } from '@tendfold/core/vault'
import { useServices } from '../../hooks/useServices'
import { useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { Choice } from '../overlays'
import { sendInvitation, sharesOfLink } from './sending'
import { useStandingOf } from './standing'
import { useMayInvite } from './useMayInvite'
import { sectionNames, sectionTitle } from './words'

/** Gives a menu's choices for sending these participants' open invitations: one for each link that this phone made. */
export function useSendChoices(relativeName: string): (participants: Participant[]) => Choice<() => Promise<void>>[] {
  const vault = useVault()
  const { outside } = useServices()
  const mayInvite = useMayInvite()
  const standingOf = useStandingOf()
  return (participants) => {
    const state = vault.store.getState()
    const byLink = new Map<string, Choice<() => Promise<void>>>()
    for (const participant of participants) {
      const kept = state.settings.invitations[participant.shareId]
      if (!kept || !['invited', 'unsent'].includes(standingOf(participant))) continue
      // The link opens all its sections, whichever of them it is sent from.
      const { shareIds, kinds } = sharesOfLink(state, kept.link)
      const invitation = {
        shareIds,
        link: kept.link,
        name: participant.name,
        sections: sectionTitle(relativeName, ...kinds),
      }
      byLink.set(kept.link, {
        title: t(kept.sent ? 'sharing.sendAgain' : 'sharing.send'),
        subtitle: (kinds.length > 1 || participants.length > 1) && sectionNames(kinds),
        icon: 'send',
        value: async () => {
          if (await mayInvite(kinds)) await sendInvitation(vault, outside, invitation)
        },
      })
    }
    return [...byLink.values()]
  }
}
