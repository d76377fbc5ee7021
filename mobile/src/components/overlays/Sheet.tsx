import { useEffect, useLayoutEffect, useRef, type ReactElement } from 'react'
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type Text as NativeText,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { radius, space, themedStyles } from '../../constants/theme'
import { useIsShut } from '../../hooks/useLock'
import { useIsWide } from '../../hooks/useWidth'
import { t } from '../../i18n'
import type { OpenSheet } from '../../stores/overlayStore'
import { AboveKeyboard, IconButton, outOfReach, Text } from '../ui'
import { DOUBLE_TAP_MS } from '../ui/useTapRest'

/** A new view reaches the screen a moment after React's effects, and a screen reader cannot go to it before then. */
const READER_FOCUS_DELAY_MS = 100

interface SheetProps {
  sheet: OpenSheet
  onTop: boolean
}

interface EscapeProps {
  onAccessibilityEscape(): void
  onKeyDownCapture(event: { nativeEvent: { key: string } }): void
}

/** VoiceOver's escape, and the key itself on a platform that hands keys to a view. React Native on iOS does not. */
function onEscape(cancel: () => void): EscapeProps {
  return {
    onAccessibilityEscape: cancel,
    onKeyDownCapture: ({ nativeEvent }) => nativeEvent.key === 'Escape' && cancel(),
  }
}

function TitleBar({ sheet, onTop }: SheetProps): ReactElement {
  const styles = useStyles()
  const bar = useRef<View>(null)
  const title = useRef<NativeText>(null)
  // Moves the keyboard's focus. It runs before the content mounts, so a field there can still take the focus.
  useLayoutEffect(() => {
    if (onTop) bar.current?.focus()
  }, [onTop])
  // VoiceOver and TalkBack have a focus of their own, which `focus()` does not move.
  useEffect(() => {
    if (!onTop || Platform.OS === 'web') return
    const timer = setTimeout(() => {
      if (title.current) AccessibilityInfo.sendAccessibilityEvent(title.current, 'focus')
    }, READER_FOCUS_DELAY_MS)
    return () => clearTimeout(timer)
  }, [onTop])
  return (
    <View ref={bar} tabIndex={-1} style={styles.titleBar}>
      <Text
        ref={title}
        role="heading"
        variant="heading"
        numberOfLines={6}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {sheet.title}
      </Text>
      <IconButton icon="x" label={t('common.close')} onPress={sheet.cancel} />
    </View>
  )
}

/** It ignores taps for a moment. Otherwise the second half of a double tap would close the sheet that the first opened. */
function Backdrop({ onPress }: { onPress(): void }): ReactElement {
  const isReady = useRef(false)
  useEffect(() => {
    const timer = setTimeout(() => (isReady.current = true), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [])
  return (
    <Pressable aria-hidden tabIndex={-1} onPress={() => isReady.current && onPress()} style={StyleSheet.absoluteFill} />
  )
}

/** Rises from the bottom on a phone, within a thumb's reach, and is centered on a tablet. */
export function Sheet({ sheet, onTop }: SheetProps): ReactElement {
  const styles = useStyles()
  const wide = useIsWide()
  const shut = useIsShut()
  const { top, bottom } = useSafeAreaInsets()

  useEffect(() => {
    if (Platform.OS !== 'android' || shut) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.cancel()
      return true
    })
    return () => subscription.remove()
  }, [sheet, shut])

  return (
    <AboveKeyboard {...outOfReach(!onTop)} style={[StyleSheet.absoluteFill, styles.scrim, wide && styles.centered]}>
      <Backdrop onPress={sheet.cancel} />
      <View
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        aria-label={sheet.title}
        tabIndex={-1}
        {...onEscape(sheet.cancel)}
        style={[styles.sheet, { marginTop: top + space.xl }, wide && styles.floating]}
      >
        <TitleBar sheet={sheet} onTop={onTop && !shut} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: (wide ? 0 : bottom) + space.lg }]}
        >
          {sheet.content}
        </ScrollView>
      </View>
    </AboveKeyboard>
  )
}

const useStyles = themedStyles((colors) => ({
  scrim: { alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    backgroundColor: colors.ground,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    // In the dark, the dimmed page is nearly the sheet's own color.
    boxShadow: `0 0 0 1px ${colors.outline}`,
  },
  floating: { marginBottom: space.xl, borderRadius: radius.lg },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingStart: space.lg,
    paddingEnd: space.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  title: { flex: 1, marginVertical: 7 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs },
}))
