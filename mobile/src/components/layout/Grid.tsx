import { Children, isValidElement, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { space } from '../../constants/theme'

/** Equal columns; fewer of them when the text is large. */
export function Grid({ columns, children }: { columns: number; children: ReactNode }): ReactElement {
  const fitting = Math.max(1, Math.round(columns / Math.max(1, useWindowDimensions().fontScale)))
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((cell) => (
          <View key={cell.key} style={[styles.cell, { width: `${Math.floor(1000 / fitting) / 10}%` }]}>
            {cell}
          </View>
        ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
})
