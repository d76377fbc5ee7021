import { fieldsOf, type KindItem } from '@tendfold/core/items'
import type { Day } from '@tendfold/core/time'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space, useColors } from '../../constants/theme'
import { LinkedText } from '../links/LinkedText'
import { Card, PendingBadge, Text } from '../ui'
import { summaryOf, wordTitle } from './describe'
import { FactWords } from './FactWords'
import { ItemIcon } from './ItemIcon'

interface ItemHeadingProps {
  item: KindItem
  subtitleFields: readonly string[]
  /** The day whose dose it gives. */
  day: Day
  /** Its state and its actions. */
  children: ReactNode
}

/** The top of an item's page. */
export function ItemHeading({ item, subtitleFields, day, children }: ItemHeadingProps): ReactElement {
  const summary = summaryOf(item, subtitleFields, day)
  const hasNotes = fieldsOf(item.type).some(({ name, type }) => type === 'notes' && subtitleFields.includes(name))
  const Summary = hasNotes ? LinkedText : Text
  const { tint } = useColors().tones.danger
  return (
    <Card style={item.type === 'emergencyFact' && { backgroundColor: tint }}>
      <View style={styles.line}>
        {item.type === 'emergencyFact' ? (
          <FactWords fact={item} hasLinks />
        ) : (
          <>
            <ItemIcon item={item} size={52} />
            <View style={styles.words}>
              <Text role="heading" variant="heading" selectable>
                {wordTitle(item, day)}
              </Text>
              {summary !== '' && <Summary selectable>{summary}</Summary>}
            </View>
          </>
        )}
      </View>
      {children}
      {item.pending && <PendingBadge />}
    </Card>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, justifyContent: 'center' },
})
