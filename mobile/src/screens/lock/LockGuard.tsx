import { showsLockScreen } from '@tendfold/core/lock'
import { useEffect, type ReactElement, type ReactNode } from 'react'
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'
import { outOfReach } from '../../components/ui'
import { useIsShut, useLockState } from '../../hooks/useLock'
import { LockScreen } from './LockScreen'

/** Android turns Enter on a hardware keyboard into a click, even on a view that is hidden. */
const NO_CLICKS = { onClickCapture: (event: { stopPropagation(): void }): void => event.stopPropagation() }

function keepKeyboardClosed(): () => void {
  Keyboard.dismiss()
  const subscription = Keyboard.addListener('keyboardDidShow', Keyboard.dismiss)
  return () => subscription.remove()
}

function leaveOnBack(): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp()
    return true
  })
  return () => subscription.remove()
}

function LockOverlay(): ReactElement {
  const overlay = (
    <View style={StyleSheet.absoluteFill}>
      <LockScreen />
    </View>
  )
  // iOS presents a PDF's preview and the share sheet above the app's own views.
  if (Platform.OS !== 'ios') return overlay
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{overlay}</FullWindowOverlay>
}

/** Hides its children behind the lock. They stay mounted, so unlocking finds everything as it was. */
export function LockGuard({ children }: { children: ReactNode }): ReactElement {
  const hasOverlay = useLockState(showsLockScreen)
  const shut = useIsShut()

  useEffect(() => (shut ? keepKeyboardClosed() : undefined), [shut])
  useEffect(() => (shut && Platform.OS === 'android' ? leaveOnBack() : undefined), [shut])

  return (
    <View style={styles.fill}>
      <View
        {...outOfReach(shut)}
        {...(shut && NO_CLICKS)}
        collapsable={false}
        style={[styles.fill, shut && styles.hidden]}
      >
        {children}
      </View>
      {hasOverlay && <LockOverlay />}
    </View>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { opacity: 0, pointerEvents: 'none' } })
