import { comingUp, datedContents, type Occurrence } from '@tendfold/core/calendar'
import { useMemo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import { NewsCard, SeenNewsButton } from '../../components/history/NewsCard'
import { ComingUpGroup } from '../../components/home/ComingUpGroup'
import { RelativeCard } from '../../components/home/RelativeCard'
import { Columns, Page, Screen } from '../../components/layout'
import { ReminderNotice } from '../../components/reminders/ReminderNotice'
import { HaveInvitationButton } from '../../components/sharing'
import { Card, GroupHeading, IconButton, Text } from '../../components/ui'
import { space } from '../../constants/theme'
import { useNow } from '../../hooks/useNow'
import { useVaultState, useVaultStateInView } from '../../hooks/useVault'
import { useIsWide } from '../../hooks/useWidth'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'
import { RestoreProgressCard } from './RestoreProgressCard'
import { SaveCodeCard } from './SaveCodeCard'
import { Welcome } from './Welcome'

/** As close to its card as a group's heading is, so that both columns start level. */
function ColumnHeading({ children }: { children: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <GroupHeading>{children}</GroupHeading>
    </View>
  )
}

export function ProfilesScreen({ navigation }: ScreenProps<'Profiles'>): ReactElement {
  const relatives = useVaultState((state) => state.relatives)
  const restoring = useVaultState((state) => state.settings.restoring)
  const contents = useVaultStateInView(useShallow(datedContents))
  const isNew = relatives.length === 0 && !restoring
  const wide = useIsWide()
  const now = useNow()
  const coming = useMemo(() => comingUp({ relatives, contents }, now), [relatives, contents, now])
  const appointmentsOf = (profileId: string): Occurrence[] =>
    coming.entries.flatMap((entry) =>
      entry.type === 'appointment' && entry.relative.id === profileId ? entry.occurrence : []
    )
  const addRelative = (): void => navigation.navigate('ProfileEdit', {})
  return (
    <Screen
      left={
        <Text role="heading" variant="heading" ink="primary" style={styles.name}>
          {t('common.appName')}
        </Text>
      }
      right={<IconButton icon="settings" label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />}
      add={!isNew && { label: t('home.add'), onPress: addRelative }}
    >
      <Page wide pullToSync>
        {restoring && <RestoreProgressCard />}
        {relatives.length === 0 ? (
          isNew && <Welcome onAdd={addRelative} onRestore={() => navigation.navigate('Restore')} />
        ) : (
          <Columns>
            <>
              {wide && <ColumnHeading>{t('home.relatives')}</ColumnHeading>}
              {relatives.map((relative) => (
                <RelativeCard key={relative.id} relative={relative} coming={appointmentsOf(relative.id)} />
              ))}
              <NewsCard />
              <ReminderNotice />
              <SaveCodeCard />
            </>
            <>
              <ComingUpGroup {...coming} />
              {wide && coming.entries.length === 0 && (
                <>
                  <ColumnHeading>{t('home.comingUp')}</ColumnHeading>
                  <Card>
                    <Text ink="muted">{t('home.comingUpHint')}</Text>
                  </Card>
                </>
              )}
            </>
          </Columns>
        )}
        <SeenNewsButton />
        {!isNew && <HaveInvitationButton look="plain" />}
      </Page>
    </Screen>
  )
}

const styles = StyleSheet.create({ name: { marginStart: space.md }, heading: { marginBottom: space.sm - space.md } })
