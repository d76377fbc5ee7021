import type { ReactElement, ReactNode, Ref } from 'react'
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native'
import { size, space } from '../../constants/theme'
import { useWidth } from '../../hooks/useWidth'
import { usePullToRefresh } from './usePullToRefresh'
import { useScreenInsets } from './useScreenInsets'

/** Centers scrolling content in a wide window, and lets its end clear the home bar and the add button. */
export function usePagePadding(wide = false): ViewStyle {
  const width = useWidth()
  const spare = width - (wide ? size.pageWidth : size.readingWidth)
  return {
    paddingTop: space.lg,
    paddingHorizontal: Math.max(width >= size.wideFrom ? space.xl : space.lg, spare / 2),
    paddingBottom: useScreenInsets().bottom + size.addButton + space.xxl,
  }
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
  const refreshControl = usePullToRefresh()
  return (
    <ScrollView
      ref={ref}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      refreshControl={pullToSync ? refreshControl : undefined}
      contentContainerStyle={[usePagePadding(wide), styles.page]}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({ page: { gap: space.md } })
