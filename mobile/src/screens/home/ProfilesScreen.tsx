import { comingUp, type Occurrence } from '@tendfold/core/calendar'
import { useMemo, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { ComingUpGroup } from '../../components/home/ComingUpGroup'
import { RelativeCard } from '../../components/home/RelativeCard'
import { Page, Screen } from '../../components/layout'
import { ReminderNotice } from '../../components/reminders/ReminderNotice'
import { Blank, Button, IconButton, Text } from '../../components/ui'
import { space } from '../../constants/theme'
import { useNow } from '../../hooks/useNow'
import { useVaultState, useVaultStateInView } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'

export function ProfilesScreen({ navigation }: ScreenProps<'Profiles'>): ReactElement {
  const relatives = useVaultState((state) => state.relatives)
  const contents = useVaultStateInView((state) => state.contents)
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
      add={relatives.length > 0 && { label: t('home.add'), onPress: addRelative }}
    >
      <Page pullToSync>
        {relatives.map((relative) => (
          <RelativeCard key={relative.id} relative={relative} coming={appointmentsOf(relative.id)} />
        ))}
        <ReminderNotice />
        <ComingUpGroup {...coming} />
        {relatives.length === 0 && (
          <Blank icon="heart" title={t('home.emptyTitle')} message={t('home.emptyMessage')}>
            <Button label={t('home.addFirst')} icon="plus" onPress={addRelative} />
          </Blank>
        )}
      </Page>
    </Screen>
  )
}

const styles = StyleSheet.create({ name: { marginStart: space.md } })
