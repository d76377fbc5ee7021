import { useLayoutEffect, useRef, type ComponentPropsWithRef, type ReactElement } from 'react'
import { View } from 'react-native'

/**
 * A cell's size can be reported after the list has shrunk and reused the cell. FlashList throws if that reaches the
 * handler of the cell's former place, so it goes to the present one.
 */
export function ListCell({ onLayout, ...props }: ComponentPropsWithRef<typeof View>): ReactElement {
  const latest = useRef(onLayout)
  useLayoutEffect(() => {
    latest.current = onLayout
  })
  return <View {...props} onLayout={(event) => latest.current?.(event)} />
}
