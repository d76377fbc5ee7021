import { useState, type ReactElement, type ReactNode } from 'react'
import { Dimensions, StyleSheet, View } from 'react-native'
import { useWidth, WidthContext } from '../../hooks/useWidth'

/** Fills its parent, and tells what is inside it how wide that is. */
export function Measured({ children }: { children: ReactNode }): ReactElement {
  const [width, setWidth] = useState(useWidth() || Dimensions.get('window').width)
  return (
    // A hidden screen measures zero, and should keep its layout for when it comes back.
    <View style={styles.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <WidthContext value={width}>{children}</WidthContext>
    </View>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
