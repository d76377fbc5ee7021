import type { Participant } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'
import { useColors } from '../../constants/theme'
import { useVault, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { choose } from '../overlays'
import { Avatar, Badge, Row } from '../ui'
import { STANDING_TONES, useStandingOf } from './standing'
import { useIsOffline } from './useIsOffline'
import { useSendChoices } from './useSendChoices'
import { useSharingChange } from './useSharingChange'
import { ROLE_ICONS } from './words'

export function ParticipantRow({ participant, open }: { participant: Participant; open: OpenSection }): ReactElement {
  const { shareId, name, role } = participant
  const sectionId = open.section.id
  const vault = useVault()
  const { primary } = useColors()
  const { busy, run, end } = useSharingChange()
  const isOffline = useIsOffline()
  const sendChoices = useSendChoices(open.relative)
  const standing = useStandingOf()(participant)

  async function showActions(): Promise<void> {
    const otherRole = role === 'editor' ? 'viewer' : 'editor'
    const ending = standing === 'accepted' ? 'remove' : 'withdraw'
    const actions = sendChoices([participant])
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
      <Badge label={t(`sharing.status.${standing}`)} tone={STANDING_TONES[standing]} />
    </Row>
  )
}
