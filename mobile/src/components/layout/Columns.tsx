import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { size, space } from '../../constants/theme'
import { useIsWide, useWidth, WidthContext } from '../../hooks/useWidth'

/**
 * Two stacks: side by side on a wide screen, one after the other on a phone. Put it in a wide `Page`, with a fragment
 * for each stack. Only styles change with the width, so a resized window keeps what was typed.
 */
export function Columns({ children: [first, second] }: { children: [ReactNode, ReactNode] }): ReactElement {
  const wide = useIsWide()
  const width = Math.min(useWidth(), size.pageWidth) / (wide ? 2 : 1)
  const stack = wide ? styles.column : styles.merged
  return (
    <View style={wide ? styles.beside : styles.stacked}>
      <WidthContext value={width}>
        <View style={stack}>{first}</View>
        <View style={stack}>{second}</View>
      </WidthContext>
    </View>
  )
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xl },
  column: { flex: 1, gap: space.md },
  stacked: { gap: space.md },
  // With no box of its own, a stack that draws nothing leaves no gap.
  merged: { display: 'contents' },
})
