import type { QueryWord } from '@tendfold/core/items'
import { excerptOf, linesExplaining, highlightMatches } from '@tendfold/core/search'
import type { ReactElement, ReactNode } from 'react'
import { Text as Span, View } from 'react-native'
import { fonts, space, themedStyles } from '../../constants/theme'
import { t } from '../../i18n'
import { Icon, Text, Touchable } from '../ui'

export interface SearchedLine {
  label: string
  text: string
}

interface ResultRowProps {
  leading: ReactNode
  title: string
  summary?: string
  /** Dates, which are not searched and so never highlighted. */
  when: string
  /** The item's searched lines. Those that explain the match are quoted under the title. */
  lines: SearchedLine[]
  words: QueryWord[]
  badge?: ReactNode
  onPress(): void
}

export function ResultRow({
  leading,
  title,
  summary = '',
  when,
  lines,
  words,
  badge,
  onPress,
}: ResultRowProps): ReactElement {
  const styles = useStyles()
  const highlighted = (whole: string): ReactNode[] =>
    highlightMatches(whole, words).map(({ text, matched }, index) =>
      matched ? (
        <Span key={index} style={styles.match}>
          {text}
        </Span>
      ) : (
        text
      )
    )
  const brief = excerptOf(summary, words)
  return (
    <Touchable onPress={() => onPress()} style={styles.result}>
      {leading}
      <View style={styles.lines}>
        <Text variant="title">{highlighted(title)}</Text>
        {brief !== '' && <Text variant="caption">{highlighted(brief)}</Text>}
        {when !== '' && <Text variant="caption">{when}</Text>}
        {linesExplaining(`${title}\n${brief}`, lines, words).map(({ label, text }, index) => (
          <Text key={index} variant="caption">
            {label !== text && t('search.reason', { label })}
            {highlighted(text)}
          </Text>
        ))}
        {badge}
      </View>
      <Icon name="chevron-right" ink="muted" />
    </Touchable>
  )
}

const useStyles = themedStyles((colors) => ({
  result: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg, paddingVertical: space.md },
  lines: { flex: 1, gap: 2 },
  match: { fontFamily: fonts.black, color: colors.title, backgroundColor: colors.tones.attention.tint },
}))
