import { SECTION_KINDS } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { EarlierVersionsButton } from '../../components/history/EarlierVersionsButton'
import { Grid, Page, Screen } from '../../components/layout'
import { ProfileConflicts } from '../../components/profile/ProfileConflicts'
import { RelativeHeading } from '../../components/profile/RelativeHeading'
import { SectionTile } from '../../components/profile/SectionTile'
import { useOwnProfile } from '../../components/profile/useOwnProfile'
import { HubSharingButton } from '../../components/sharing/HubSharingButton'
import { LinkedText } from '../../components/links/LinkedText'
import { Button, Card, GroupHeading, IconButton, Row } from '../../components/ui'
import { useRelative } from '../../hooks/useVault'
import { useIsWide } from '../../hooks/useWidth'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'

export function ProfileHubScreen({ route, navigation }: ScreenProps<'ProfileHub'>): ReactElement | null {
  const { profileId } = route.params
  const relative = useRelative(profileId)
  const profile = useOwnProfile(relative)
  const wide = useIsWide()
  if (!relative) return null

  const edit = (): void => navigation.navigate('ProfileEdit', { profileId })
  const search = (): void => navigation.navigate('ProfileSearch', { profileId })
  const print = (): void => navigation.navigate('Print', { profileId })
  const exportPdf = (): void => navigation.navigate('Export', { profileId })
  const openDeleted = (): void => navigation.navigate('RecentlyDeleted', { profileId })
  const actions = (
    <>
      <IconButton icon="search" label={t('search.title')} onPress={search} />
      {relative.owned && <IconButton icon="edit-2" label={t('hub.edit')} onPress={edit} />}
    </>
  )
  return (
    <Screen right={actions}>
      <Page wide pullToSync>
        <RelativeHeading relative={relative} />
        <Card flush>
          <Row
            icon="alert-circle"
            tone="danger"
            title={t('emergency.title')}
            subtitle={t('emergency.teaser')}
            onPress={() => navigation.navigate('EmergencySummary', { profileId })}
          />
        </Card>
        <ProfileConflicts relative={relative} />
        <Grid columns={wide ? 3 : 2}>
          {SECTION_KINDS.flatMap((kind) => relative.sections[kind] ?? []).map((section) => (
            <SectionTile key={section.id} section={section} relative={relative} />
          ))}
        </Grid>
        <HubSharingButton relative={relative} />
        {relative.owned && (
          <Grid columns={2}>
            <Button look="outlined" icon="printer" label={t('printing.title')} onPress={print} />
            <Button look="outlined" icon="file-text" label={t('exporting.open')} onPress={exportPdf} />
          </Grid>
        )}
        {!!relative.notes && (
          <>
            <GroupHeading>{t('hub.notes')}</GroupHeading>
            <Card>
              <LinkedText>{relative.notes}</LinkedText>
            </Card>
          </>
        )}
        {profile && <EarlierVersionsButton item={profile} />}
        {relative.owned && (
          <Button look="plain" icon="trash-2" label={t('recentlyDeleted.title')} onPress={openDeleted} />
        )}
      </Page>
    </Screen>
  )
}
