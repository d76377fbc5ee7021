import type { Participant } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'
import { useColors, type ToneName } from '../../constants/theme'
import { useNow } from '../../hooks/useNow'
import { useServices } from '../../hooks/useServices'
import { useVault, useVaultState, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { choose, type Choice } from '../overlays'
import { Avatar, Badge, Row } from '../ui'
import { sendInvitation } from './sending'
import { useIsOffline } from './useIsOffline'
import { useMayInvite } from './useMayInvite'
import { useSharingChange } from './useSharingChange'
import { ROLE_ICONS, sectionTitle } from './words'

type Standing = Participant['status'] | 'unsent' | 'expired'

const TONES: Record<Standing, ToneName> = {
  accepted: 'primary',
  invited: 'neutral',
  unsent: 'attention',
  expired: 'attention',
}

function standingOf({ status, expiresAt }: Participant, isUnsent: boolean, now: number): Standing {
  if (status !== 'invited') return status
  if (expiresAt <= now) return 'expired'
  return isUnsent ? 'unsent' : 'invited'
}

export function ParticipantRow({ participant, open }: { participant: Participant; open: OpenSection }): ReactElement {
  const { shareId, name, role } = participant
  const { id: sectionId, kind } = open.section
  const vault = useVault()
  const { outside } = useServices()
  const { primary } = useColors()
  const { busy, run, end } = useSharingChange()
  const isOffline = useIsOffline()
  const mayInvite = useMayInvite()
  const kept = useVaultState((state) => state.settings.invitations[shareId])
  const standing = standingOf(participant, kept?.sent === false, useNow())

  async function showActions(): Promise<void> {
    const otherRole = role === 'editor' ? 'viewer' : 'editor'
    const ending = standing === 'accepted' ? 'remove' : 'withdraw'
    const actions: Choice<() => Promise<void>>[] = []
    if (kept && (standing === 'invited' || standing === 'unsent')) {
      const section = sectionTitle(open.relative.displayName, kind)
      actions.push({
        title: t(kept.sent ? 'sharing.sendAgain' : 'sharing.send'),
        icon: 'send',
        value: async () => {
          if (await mayInvite(kind)) await sendInvitation(vault, outside, { shareId, link: kept.link, name, section })
        },
      })
    }
    if (standing !== 'expired') {
      actions.push({
        title: t(`sharing.makeRole.${otherRole}`),
        subtitle: t(`sharing.roleHint.${otherRole}`),
        icon: ROLE_ICONS[otherRole],
        value: () =>
          run(vault.sharing.setRole(sectionId, shareId, otherRole), t(`sharing.roleChanged.${otherRole}`, { name })),
      })
    }
    actions.push({
      title: t(`sharing.${ending}.label`),
      icon: 'user-x',
      tone: 'danger',
      value: () => end(ending, name, () => vault.sharing.remove(sectionId, [shareId])),
    })
    const action = await choose(name, actions, standing === 'expired' ? t('sharing.expiredHint') : undefined)
    await action?.()
  }

  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={t(`roles.${role}`)}
      after={busy && <ActivityIndicator aria-hidden color={primary} />}
      onPress={busy || isOffline ? undefined : showActions}
    >
      <Badge label={t(`sharing.status.${standing}`)} tone={TONES[standing]} />
    </Row>
  )
}
