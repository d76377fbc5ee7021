import type { Participant, Relative } from '@tendfold/core/vault'
import { useServices } from '../../hooks/useServices'
import { useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { Choice } from '../overlays'
import { useWithPlan } from '../plan'
import { sendInvitation, sharesOfLink } from './sending'
import { useStandingOf } from './standing'
import { useMayInvite } from './useMayInvite'
import { sectionNames, sectionTitle } from './words'

/**
 * Gives a menu's choices for these participants' invitations: one to send each link that this phone made, and one to
 * replace those that it cannot send.
 */
export function useSendChoices({
  id: profileId,
  displayName: relativeName,
  sections,
}: Relative): (participants: Participant[]) => Choice<() => Promise<void>>[] {
  const vault = useVault()
  const { outside } = useServices()
  const mayInvite = useMayInvite()
  const withPlan = useWithPlan()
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
    const choices = [...byLink.values()]
    const unsendable = participants.filter((each) => ['expired', 'madeElsewhere'].includes(standingOf(each)))
    if (unsendable[0]) {
      const { name } = unsendable[0]
      const replaces = unsendable.map(({ shareId }) => shareId)
      const roles = Object.fromEntries(
        Object.values(sections).flatMap((section) =>
          section.participants
            .filter(({ shareId }) => replaces.includes(shareId))
            .map(({ role }) => [section.kind, role])
        )
      )
      choices.push({
        title: t('sharing.replace'),
        subtitle: t('sharing.replaceHint'),
        icon: 'refresh-cw',
        value: async () => withPlan({ next: 'Invite', profileId, name, roles, replaces }),
      })
    }
    return choices
  }
}
