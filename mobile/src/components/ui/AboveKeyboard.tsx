import { useState, useSyncExternalStore, type ReactElement } from 'react'
import { Keyboard, KeyboardAvoidingView, Platform, View, type KeyboardMetrics, type ViewProps } from 'react-native'

function onKeyboardChange(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ]
  return () => subscriptions.forEach((subscription) => subscription.remove())
}

/** Fills the keyboard's place until it next opens or closes. From then on `KeyboardAvoidingView` knows where it is. */
function KeyboardSpacer({ keyboard, bottom }: { keyboard: KeyboardMetrics; bottom: number }): ReactElement | null {
  const isUnchanged = useSyncExternalStore(onKeyboardChange, () => Keyboard.metrics() === keyboard)
  return isUnchanged ? <View style={{ height: Math.max(0, bottom - keyboard.screenY) }} /> : null
}

/**
 * Keeps its children clear of the keyboard. `KeyboardAvoidingView` alone misses a keyboard that is already open when
 * it mounts, because Android sends no event when the focus only moves to another field.
 */
export function AboveKeyboard({
  children,
  ...props
}: Omit<ViewProps, 'onLayout'> & { enabled?: boolean }): ReactElement {
  const [openAtMount] = useState(() => (Platform.OS === 'android' ? Keyboard.metrics() : undefined))
  const [bottom, setBottom] = useState(0)
  return (
    <KeyboardAvoidingView
      {...props}
      behavior="padding"
      onLayout={openAtMount && (({ nativeEvent: { layout } }) => setBottom(layout.y + layout.height))}
    >
      {children}
      {openAtMount && <KeyboardSpacer keyboard={openAtMount} bottom={bottom} />}
    </KeyboardAvoidingView>
  )
}
