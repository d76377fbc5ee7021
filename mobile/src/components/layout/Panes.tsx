import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { size } from '../../constants/theme'
import { useWidth, WidthContext } from '../../hooks/useWidth'

/** Two bodies side by side, each a `Page` or a `CardList` that scrolls by itself. */
export function Panes({ children: [first, second] }: { children: [ReactNode, ReactNode] }): ReactElement {
  const width = Math.min(useWidth(), size.pageWidth) / 2
  return (
    <View style={styles.panes}>
      <WidthContext value={width}>
        <View style={{ width }}>{first}</View>
        <View style={{ width }}>{second}</View>
      </WidthContext>
    </View>
  )
}

const styles = StyleSheet.create({ panes: { flex: 1, flexDirection: 'row', justifyContent: 'center' } })
