import { useIsFocused } from '@react-navigation/native'
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { useLagging } from '@tendfold/mobile/src/hooks/useLagging'
import { Activity, useEffect, useRef, useState, type ReactElement } from 'react'

/**
 * A FlashList that pauses while another screen is on top. A browser gives a hidden screen no size, so the list would
 * measure its rows as having no height, and then draw all of them or none.
 */
export function PausingList<Value>({ data, onScroll, ...props }: FlashListProps<Value>): ReactElement {
  const isHidden = !useIsFocused()
  // A paused list throws if its data shrinks. It resumes a moment after it shows again, so it keeps its rows until then.
  const isPaused = useLagging(isHidden) || isHidden
  const [kept, keep] = useState(data)
  if (!isPaused && kept !== data) keep(data)
  const ref = useRef<FlashListRef<Value>>(null)
  const offset = useRef(0)
  useEffect(() => {
    // A scroll that ends while the screen is hidden is reported as offset 0. Scrolling by a pixel reports the real one.
    if (!isHidden && offset.current > 0) ref.current?.scrollToOffset({ offset: offset.current - 1, animated: false })
  }, [isHidden])
  return (
    <Activity mode={isHidden ? 'hidden' : 'visible'}>
      <FlashList
        {...props}
        ref={ref}
        data={kept}
        onScroll={(event) => {
          const { contentOffset, layoutMeasurement } = event.nativeEvent
          if (layoutMeasurement.height > 0) offset.current = contentOffset.y
          onScroll?.(event)
        }}
      />
    </Activity>
  )
}
