import { groupBy } from '@tendfold/core/items'
import type { Holding, Recipient, Relative } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'
import { useColors } from '../../constants/theme'
import { useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'
import { choose, type Choice } from '../overlays'
import { Avatar, Badge, Row } from '../ui'
import { STANDING_TONES, useStandingOf } from './standing'
import { useIsOffline } from './useIsOffline'
import { useOpenShare } from './useOpenShare'
import { useSendChoices } from './useSendChoices'
import { useSharingChange } from './useSharingChange'
import { sectionNames, sectionRow } from './words'

interface RecipientRowProps {
  recipient: Recipient
  relative: Relative
}

/** A person, with each of the relative's sections that they have. */
export function RecipientRow({ recipient: { name, holdings }, relative }: RecipientRowProps): ReactElement {
  const { sharing } = useVault()
  const { busy, end } = useSharingChange()
  const { primary } = useColors()
  const openShare = useOpenShare()
  const isOffline = useIsOffline()
  const sendChoices = useSendChoices(relative)
  const standingOf = useStandingOf()
  const standings = [...new Set(holdings.map(standingOf))]

  const describe = (holding: Holding): string =>
    joinParts(t(`roles.${holding.role}`), standings.length > 1 && t(`sharing.status.${standingOf(holding)}`))
  const lines = [...groupBy(holdings, describe)].map(([access, alike]) =>
    t('sharing.accessTo', { access, sections: sectionNames(alike.map(({ section }) => section.kind)) })
  )

  async function showActions(): Promise<void> {
    const addresses = holdings.map(({ section, shareId }) => ({ sectionId: section.id, shareId }))
    const actions: Choice<() => Promise<void> | void>[] = [
      ...sendChoices(holdings),
      ...holdings.map((holding) => ({
        ...sectionRow(holding.section),
        subtitle: describe(holding),
        value: () => openShare(holding.section),
      })),
      {
        title: t('sharing.removeFromAll.label'),
        icon: 'user-x',
        tone: 'danger',
        value: () => end('removeFromAll', name, () => sharing.removeAcross(addresses)),
      },
    ]
    const action = await choose(name, actions, t('sharing.recipientHint'))
    await action?.()
  }

  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={lines.join('\n')}
      after={busy && <ActivityIndicator aria-hidden color={primary} />}
      onPress={busy || isOffline ? undefined : showActions}
    >
      {standings.map((standing) => (
        <Badge key={standing} label={t(`sharing.status.${standing}`)} tone={STANDING_TONES[standing]} />
      ))}
    </Row>
  )
}
