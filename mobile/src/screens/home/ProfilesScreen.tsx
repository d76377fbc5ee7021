import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { RelativeCard } from '../../components/home/RelativeCard'
import { Page, Screen } from '../../components/layout'
import { Blank, Button, IconButton, Text } from '../../components/ui'
import { space } from '../../constants/theme'
import { useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'

export function ProfilesScreen({ navigation }: ScreenProps<'Profiles'>): ReactElement {
  const relatives = useVaultState((state) => state.relatives)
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
          <RelativeCard key={relative.id} relative={relative} />
        ))}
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
