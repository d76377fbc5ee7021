import { useEffect, type ReactElement } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { radius, space, themedStyles } from '../../constants/theme'
import { useOverlayStore, type ToastMessage } from '../../stores/overlayStore'
import { Text, Touchable } from '../ui'

const SHOWN_MS = 7000
/** Above the tab bar and the add button. */
const CLEARANCE = 148

function hide(): void {
  useOverlayStore.setState({ toast: null })
}

export function Toast({ toast }: { toast: ToastMessage }): ReactElement {
  const styles = useStyles()
  const { message, action } = toast
  const { left, right, bottom } = useSafeAreaInsets()

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(hide, SHOWN_MS)
    return () => clearTimeout(timer)
  }, [toast])

  return (
    <View style={[styles.container, { left, right, bottom: bottom + CLEARANCE }]}>
      <View role="alert" style={styles.toast}>
        <Text variant="label" style={[styles.words, styles.message]}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={() => {
              hide()
              action.onPress()
            }}
          >
            <Text variant="title" style={[styles.words, styles.action]}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  container: { position: 'absolute', paddingHorizontal: space.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.title,
    boxShadow: colors.raisedShadow,
    pointerEvents: 'box-none',
  },
  words: { color: colors.surface },
  message: { paddingVertical: space.md, pointerEvents: 'none' },
  action: { textDecorationLine: 'underline' },
}))
