import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import logo from '../../../assets/logo.png'
import { HaveInvitationButton } from '../../components/sharing'
import { Blank, Button } from '../../components/ui'
import { space } from '../../constants/theme'
import { t } from '../../i18n'

/** Below this height the logo shrinks, so that all three buttons show without scrolling. */
const SHORT_WINDOW = 700

export function Welcome({ onAdd, onRestore }: { onAdd(): void; onRestore(): void }): ReactElement {
  const logoStyle = useWindowDimensions().height < SHORT_WINDOW ? styles.smallLogo : styles.logo
  return (
    <Blank
      icon={<Image source={logo} accessibilityLabel={t('common.appName')} style={logoStyle} />}
      title={t('home.emptyTitle')}
      message={t('home.emptyMessage')}
    >
      <Button label={t('home.addFirst')} icon="plus" onPress={onAdd} />
      <HaveInvitationButton />
      <Button label={t('account.restore.open')} icon="key" look="plain" onPress={onRestore} />
    </Blank>
  )
}

const styles = StyleSheet.create({
  logo: { width: 120, height: 120, marginVertical: space.md },
  smallLogo: { width: 56, height: 56 },
})
