import { recipientsOf } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { Page, Screen } from '../../components/layout'
import { useWithPlan } from '../../components/plan'
import { RecipientRow } from '../../components/sharing/RecipientRow'
import { useIsOffline } from '../../components/sharing/useIsOffline'
import { useOpenShare } from '../../components/sharing/useOpenShare'
import { RemovingRow } from '../../components/sharing/RemovingRow'
import { useStandingOf } from '../../components/sharing/standing'
import { sectionChoices } from '../../components/sharing/words'
import { Button, Group, Row } from '../../components/ui'
import { useRelative } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'

/** Who has which of a relative's sections, by person and by section. */
export function ProfileShareScreen({ route }: ScreenProps<'ProfileShare'>): ReactElement | null {
  const { profileId } = route.params
  const relative = useRelative(profileId)
  const withPlan = useWithPlan()
  const openShare = useOpenShare()
  const isOffline = useIsOffline()
  const standingOf = useStandingOf()
  if (!relative) return null
  const removing = new Set(Object.values(relative.sections).flatMap((section) => section.removing ?? []))

  const invite = (): void => withPlan({ next: 'Invite', profileId })
  return (
    <Screen title={t('sharing.title')} offlineWords={t('sharing.offline')}>
      <Page pullToSync>
        <Group heading={t('sharing.byPerson')} footnote={t('sharing.seeOnly', { name: relative.displayName })}>
          <Row icon="user" title={t('sharing.you')} subtitle={t('sharing.owner')} />
          {recipientsOf(relative).map((recipient) => (
            <RecipientRow key={recipient.key} recipient={recipient} relative={relative} />
          ))}
          {[...removing].map((name) => (
            <RemovingRow key={name} name={name} />
          ))}
        </Group>
        <Button icon="user-plus" label={t('sharing.invite')} disabled={isOffline} onPress={invite} />
        <Group heading={t('sharing.bySection')}>
          {sectionChoices(relative, standingOf).map(({ value: section, ...row }) => (
            <Row key={section.id} {...row} onPress={() => openShare(section)} />
          ))}
        </Group>
      </Page>
    </Screen>
  )
}
