import { useIsFocused } from '@react-navigation/native'
import type { FlashListProps, FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, useState, type Ref } from 'react'
import { Platform } from 'react-native'
import { useLagging } from '../../hooks/useLagging'

interface CoveredList<Value> extends Pick<FlashListProps<Value>, 'data' | 'onScroll'> {
  /** For an `Activity` around the list. */
  mode: 'hidden' | 'visible'
  ref: Ref<FlashListRef<Value>>
}

/**
 * A browser gives a covered screen no size, so its list would learn that rows have no height, and draw all or none.
 * This pauses the list until the screen is back. On a phone it does nothing.
 */
export function useCoveredList<Value>(data: readonly Value[]): CoveredList<Value> {
  const isCollapsed = !useIsFocused() && Platform.OS === 'web'
  // A paused list fails if its data shrinks. It wakes only after it shows again, so it keeps its rows until then.
  const isPaused = useLagging(isCollapsed) || isCollapsed
  const [kept, keep] = useState(data)
  if (!isPaused && kept !== data) keep(data)
  const ref = useRef<FlashListRef<Value>>(null)
  const offset = useRef(0)
  useEffect(() => {
    // A scroll that ended under cover was reported as being at the top. A nudge reports the true place.
    if (!isCollapsed && offset.current > 0) ref.current?.scrollToOffset({ offset: offset.current - 1, animated: false })
  }, [isCollapsed])
  return {
    mode: isCollapsed ? 'hidden' : 'visible',
    data: kept,
    ref,
    onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
      if (layoutMeasurement.height > 0) offset.current = contentOffset.y
    },
  }
}
