import type { ReactElement, ReactNode, Ref } from 'react'
import { KeyboardAvoidingView, Platform, ScrollView, View, type ViewStyle } from 'react-native'
import { size, space, themedStyles } from '../../constants/theme'
import { useWidth, WidthContext } from '../../hooks/useWidth'
import { NoticeBanner } from '../sync/NoticeBanner'
import { SyncBanner } from '../sync/SyncBanner'
import { useSyncRefresh } from '../sync/useSyncRefresh'
import { IconButton } from '../ui'
import { Header, type HeaderProps } from './Header'
import { useScreenInsets } from './useScreenInsets'

/** Centres scrolling content in a wide window, and lets its end clear the home bar and the add button. */
export function usePagePadding(wide = false): ViewStyle {
  const width = useWidth()
  const spare = width - (wide ? size.pageWidth : size.readingWidth)
  return {
    paddingTop: space.lg,
    paddingHorizontal: Math.max(width >= size.wideFrom ? space.xl : space.lg, spare / 2),
    paddingBottom: useScreenInsets().bottom + size.addButton + space.xxl,
  }
}

interface ScreenProps extends HeaderProps {
  /** The screen's one floating add button. */
  add?: { label: string; onPress(): void } | false
  /** What the banner says offline, on a screen that needs the server. */
  offlineWords?: string
  hideNotices?: boolean
  /** A `Page` or a `CardList`. */
  children: ReactNode
}

export function Screen({ add, offlineWords, hideNotices, children, ...header }: ScreenProps): ReactElement {
  const styles = useStyles()
  const { left, right, bottom } = useScreenInsets()
  const width = useWidth() - left - right
  return (
    // On iOS the scroll view makes room for the keyboard itself.
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={styles.screen}>
      <Header {...header} />
      <SyncBanner offlineWords={offlineWords} />
      {!hideNotices && <NoticeBanner />}
      <View style={[styles.body, { marginLeft: left, marginRight: right }]}>
        <WidthContext value={width}>{children}</WidthContext>
        {add && <IconButton look="filled" icon="plus" {...add} style={[styles.add, { bottom: bottom + space.lg }]} />}
      </View>
    </KeyboardAvoidingView>
  )
}

interface PageProps {
  children: ReactNode
  /** Uses a tablet's whole width, for content that is laid out in columns. */
  wide?: boolean
  pullToSync?: boolean
  ref?: Ref<ScrollView>
}

/** A screen's scrolling body, with even gaps between its children. */
export function Page({ children, wide, pullToSync, ref }: PageProps): ReactElement {
  const refreshControl = useSyncRefresh()
  return (
    <ScrollView
      ref={ref}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      refreshControl={pullToSync ? refreshControl : undefined}
      contentContainerStyle={[usePagePadding(wide), useStyles().page]}
    >
      {children}
    </ScrollView>
  )
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  body: { flex: 1 },
  page: { gap: space.md },
  add: {
    position: 'absolute',
    end: space.lg,
    width: size.addButton,
    height: size.addButton,
    boxShadow: colors.raisedShadow,
  },
}))
