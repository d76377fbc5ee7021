import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular'
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold'
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold'
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black'
import Feather from '@expo/vector-icons/Feather'
import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import { useEffect, type ReactElement } from 'react'
import { View } from 'react-native'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { BareScreen, Measured } from './components/layout'
import { OverlayHost } from './components/overlays/OverlayHost'
import { PlanProvider } from './components/plan'
import { SyncSlots } from './components/sync/SyncSlots'
import { Loading } from './components/ui'
import { themedStyles } from './constants/theme'
import { useServices } from './hooks/useServices'
import { SessionContext } from './hooks/useVault'
import { RootNavigator } from './navigation/RootNavigator'
import { CrashGuard } from './screens/launch/CrashGuard'
import { DamagedScreen } from './screens/launch/DamagedScreen'
import { FailureScreen } from './screens/launch/FailureScreen'
import { RecoveryScreen } from './screens/launch/RecoveryScreen'
import { LockGuard } from './screens/lock/LockGuard'
import { receiveFile } from './stores/incomingFileStore'
import { receiveLink } from './stores/invitationStore'
import { openSession, useSessionStore } from './stores/sessionStore'

const FONTS = { Nunito_400Regular, Nunito_600SemiBold, Nunito_700Bold, Nunito_900Black, ...Feather.font }

function Launched(): ReactElement {
  const services = useServices()
  const launch = useSessionStore()
  const waiting = launch.phase === 'opening'

  useEffect(() => {
    if (!waiting) services.lifecycle.ready()
  }, [services, waiting])

  // At launch the splash screen hides this spinner. It shows while an account is erased or restored.
  if (launch.phase === 'opening') {
    return (
      <BareScreen>
        <Loading />
      </BareScreen>
    )
  }
  if (launch.phase === 'failed') return <FailureScreen error={launch.error} onRetry={() => openSession(services)} />
  if (launch.phase === 'damaged')
    return <DamagedScreen onRebuild={launch.rebuild} onRetry={() => openSession(services)} />
  if (launch.phase === 'needsRecovery') return <RecoveryScreen recovery={launch.recovery} />
  return (
    <SessionContext value={launch.session}>
      <PlanProvider>
        <SyncSlots>
          <RootNavigator />
        </SyncSlots>
      </PlanProvider>
    </SessionContext>
  )
}

export function App(): ReactElement | null {
  const { links, pickers } = useServices()
  const styles = useStyles()
  const [fontsLoaded, fontError] = useFonts(FONTS)
  useEffect(
    () =>
      links.onOpen((url) => {
        receiveLink(url)
        void receiveFile(pickers, url)
      }),
    [links, pickers]
  )

  if (!fontsLoaded && !fontError) return null
  return (
    <View style={styles.app}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <Measured>
          <LockGuard>
            <CrashGuard>
              <OverlayHost>
                <Launched />
              </OverlayHost>
            </CrashGuard>
          </LockGuard>
        </Measured>
      </SafeAreaProvider>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({ app: { flex: 1, backgroundColor: colors.ground } }))
