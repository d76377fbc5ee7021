import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import logo from '../../../assets/logo.png'
import { BareScreen } from '../../components/layout'
import { attempt } from '../../components/overlays'
import { Blank, Button } from '../../components/ui'
import { useLock, useLockState } from '../../hooks/useLock'
import { t } from '../../i18n'
import { currentVault } from '../../stores/sessionStore'

function Logo(): ReactElement {
  return <Image source={logo} accessibilityLabel={t('common.appName')} style={styles.logo} />
}

function Locked(): ReactElement {
  const { unlock } = useLock()
  return (
    <Blank icon={<Logo />} title={t('lock.title')} message={t('lock.message')}>
      <Button label={t('lock.unlock')} icon="unlock" onPress={unlock} />
    </Blank>
  )
}

function PasscodeGone(): ReactElement {
  const { markNoticeRead } = useLock()

  // The lock is turned off only now, so that someone who closes the app before reading this is told again.
  async function carryOn(): Promise<void> {
    await attempt(currentVault().then((vault) => vault.updateSettings({ lockEnabled: false })))
    markNoticeRead()
  }

  return (
    <Blank icon="unlock" tone="attention" title={t('lock.gone.title')} message={t('lock.gone.message')}>
      <Button label={t('lock.gone.carryOn')} onPress={carryOn} />
    </Blank>
  )
}

/** With nothing to ask of the user, as in the app switcher, it shows only the logo. */
export function LockScreen(): ReactElement {
  const locked = useLockState((state) => state.locked)
  const passcodeGone = useLockState((state) => state.passcodeGone)
  const unlocked = passcodeGone ? <PasscodeGone /> : <Logo />
  return <BareScreen>{locked ? <Locked /> : unlocked}</BareScreen>
}

const styles = StyleSheet.create({ logo: { alignSelf: 'center', width: 120, height: 120 } })
