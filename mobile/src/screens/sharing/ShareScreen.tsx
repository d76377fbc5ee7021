import type { ReactElement } from 'react'
import { Page, Screen } from '../../components/layout'
import { useWithPlan } from '../../components/plan'
import { ParticipantRow } from '../../components/sharing/ParticipantRow'
import { RemovingRow } from '../../components/sharing/RemovingRow'
import { SharedSectionCard } from '../../components/sharing/SharedSectionCard'
import { useIsOffline } from '../../components/sharing/useIsOffline'
import { useSharingChange } from '../../components/sharing/useSharingChange'
import { sectionTitle } from '../../components/sharing/words'
import { Button, Group, Row } from '../../components/ui'
import { useSection, useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'

export function ShareScreen({ route }: ScreenProps<'Share'>): ReactElement | null {
  const { sectionId } = route.params
  const open = useSection(sectionId)
  const vault = useVault()
  const withPlan = useWithPlan()
  const isOffline = useIsOffline()
  const { busy, end } = useSharingChange()
  if (!open) return null

  const { participants, removing, kind, profileId } = open.section
  // Read after the question is answered, since a sync may add someone while it shows.
  const everyone = (): string[] =>
    vault.store.getState().sections[sectionId]?.participants.map(({ shareId }) => shareId) ?? []
  const invite = (): void => withPlan({ next: 'Invite', profileId, section: kind })
  const stop = (): Promise<void> =>
    end('stop', sectionTitle(open.relative.displayName, kind), () => vault.sharing.remove(sectionId, everyone()))
  return (
    <Screen title={t('sharing.title')} offlineWords={t('sharing.offline')}>
      <Page pullToSync>
        <SharedSectionCard open={open} />
        <Group heading={t('sharing.people')}>
          <Row icon="user" title={t('sharing.you')} subtitle={t('sharing.owner')} />
          {participants.map((participant) => (
            <ParticipantRow key={participant.shareId} participant={participant} open={open} />
          ))}
          {removing?.map((name, index) => (
            <RemovingRow key={index} name={name} />
          ))}
        </Group>
        <Button icon="user-plus" label={t('sharing.invite')} disabled={isOffline || busy} onPress={invite} />
        {participants.length > 0 && (
          <Button look="danger" label={t('sharing.stop.label')} disabled={isOffline} busy={busy} onPress={stop} />
        )}
      </Page>
    </Screen>
  )
}
