import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { LeftoverCopiesNotice } from '../../components/deviceCopy/CopyNotice'
import { useHoldings } from '../../components/entries/useHoldings'
import { NewsCard, SeenNewsButton } from '../../components/history/NewsCard'
import { DatedGroups } from '../../components/home/DatedGroups'
import { RelativeCard } from '../../components/home/RelativeCard'
import { Columns, Page, Screen } from '../../components/layout'
import { ReminderNotice } from '../../components/reminders/ReminderNotice'
import { HaveInvitationButton } from '../../components/sharing'
import { GroupHeading, IconButton, Text } from '../../components/ui'
import { space } from '../../constants/theme'
import { useVaultState } from '../../hooks/useVault'
import { useIsWide } from '../../hooks/useWidth'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'
import { ReplacementStatus } from '../account/ReplacementStatus'
import { ReplacementOffer } from './ReplacementOffer'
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
  const holdings = useHoldings()
  const { relatives, contents } = holdings
  const restoring = useVaultState((state) => state.settings.restoring)
  const isNew = relatives.length === 0 && !restoring
  const wide = useIsWide()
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
        <ReplacementOffer />
        <ReplacementStatus />
        {relatives.length === 0 ? (
          isNew && <Welcome onAdd={addRelative} onRestore={() => navigation.navigate('Restore')} />
        ) : (
          <Columns>
            <>
              {wide && <ColumnHeading>{t('home.relatives')}</ColumnHeading>}
              {relatives.map((relative) => (
                <RelativeCard
                  key={relative.id}
                  relative={relative}
                  calendar={contents[relative.sections.calendar?.id ?? '']}
                />
              ))}
              <NewsCard />
              <ReminderNotice />
              <LeftoverCopiesNotice />
              <SaveCodeCard />
            </>
            <DatedGroups holdings={holdings} />
          </Columns>
        )}
        <SeenNewsButton />
        {!isNew && <HaveInvitationButton look="plain" />}
      </Page>
    </Screen>
  )
}

const styles = StyleSheet.create({ name: { marginStart: space.md }, heading: { marginBottom: space.sm - space.md } })
