import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space, useColors } from '../../constants/theme'
import { CheckboxIcon, Icon, Text, Touchable } from '../ui'

export interface Tick {
  chosen: boolean
  onToggle(): void
}

interface PreviewRowProps {
  title: string
  lines: string[]
  /** What to know before importing it. */
  caveats: string[]
  /** Absent if there is nothing to import. */
  tick?: Tick
  /** Badges, under the lines. */
  children?: ReactNode
}

export function PreviewRow({ title, lines, caveats, tick, children }: PreviewRowProps): ReactElement {
  const color = useColors().tones.attention.ink
  const words = (
    <View style={styles.words}>
      <View>
        <Text variant="title" numberOfLines={4}>
          {title}
        </Text>
        {lines.map((line, index) => (
          <Text key={index} variant="caption" numberOfLines={4}>
            {line}
          </Text>
        ))}
      </View>
      {children}
      {caveats.map((caveat) => (
        <Text key={caveat} variant="caption" style={{ color }}>
          {caveat}
        </Text>
      ))}
    </View>
  )
  return tick ? (
    <Touchable role="checkbox" aria-checked={tick.chosen} onPress={tick.onToggle} style={styles.row}>
      <CheckboxIcon checked={tick.chosen} />
      {words}
    </Touchable>
  ) : (
    <View style={styles.row}>
      <Icon name="check" size={24} ink="muted" />
      {words}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  words: { flex: 1, gap: space.xs },
})
