import { useLayoutEffect, useRef, type ComponentPropsWithRef, type ReactElement } from 'react'
import { View } from 'react-native'

/**
 * A cell's size can be reported after the list has shrunk and reused the cell for another row. FlashList throws if that
 * reaches the old row's `onLayout`, so this always calls the latest one.
 */
export function ListCell({ onLayout, ...props }: ComponentPropsWithRef<typeof View>): ReactElement {
  const latest = useRef(onLayout)
  useLayoutEffect(() => {
    latest.current = onLayout
  })
  return <View {...props} onLayout={(event) => latest.current?.(event)} />
}
