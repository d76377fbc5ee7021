import type { Item } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { LinkedText } from '../links/LinkedText'
import { Text } from '../ui'

/** The most characters that are shown in large type. A longer text is easier to read at the usual size. */
const LONGEST_HEADLINE = 60

interface FactWordsProps {
  fact: Item<'emergencyFact'>
  /** Leave it off inside a row that can itself be tapped. */
  hasLinks?: boolean
}

/** In an emergency it is "Penicillin" that must catch the eye, not "Allergy". */
export function FactWords({ fact: { data }, hasLinks }: FactWordsProps): ReactElement {
  const Value = hasLinks ? LinkedText : Text
  return (
    <View style={styles.words}>
      <Text role="heading" variant="label" ink="danger" style={styles.label}>
        {data.label}
      </Text>
      <Value variant={data.value.length > LONGEST_HEADLINE ? 'title' : 'heading'}>{data.value}</Value>
    </View>
  )
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  label: { letterSpacing: 0.6, textTransform: 'uppercase' },
})
