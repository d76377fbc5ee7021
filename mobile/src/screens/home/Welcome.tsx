import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import mark from '../../../assets/mark.png'
import { HaveInvitationButton } from '../../components/sharing'
import { Blank, Button } from '../../components/ui'
import { space } from '../../constants/theme'
import { t } from '../../i18n'

export function Welcome({ onAdd, onRestore }: { onAdd(): void; onRestore(): void }): ReactElement {
  return (
    <Blank
      icon={<Image source={mark} accessibilityLabel={t('common.appName')} style={styles.mark} />}
      title={t('home.emptyTitle')}
      message={t('home.emptyMessage')}
    >
      <Button label={t('home.addFirst')} icon="plus" onPress={onAdd} />
      <HaveInvitationButton />
      <Button label={t('account.restore.open')} icon="key" look="plain" onPress={onRestore} />
    </Blank>
  )
}

const styles = StyleSheet.create({ mark: { width: 120, height: 120, marginVertical: space.md } })
