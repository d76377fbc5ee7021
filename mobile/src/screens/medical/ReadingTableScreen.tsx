import { conflictCopiesOf, groupBy, readingTables, type Item } from '@tendfold/core/items'
import { useMemo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { summaryOf } from '../../components/items'
import { lookOf } from '../../components/items/ItemIcon'
import { useOpenItem } from '../../components/items/useOpenItem'
import { useWordAuthor } from '../../components/items/useWordAuthor'
import { CardList, Screen } from '../../components/layout'
import { wordWriter } from '../../components/notes/logWords'
import { PrintButton } from '../../components/sheets/PrintButton'
import { Blank, ConflictBadge, Loading, Text, Touchable } from '../../components/ui'
import { space } from '../../constants/theme'
import { useSection } from '../../hooks/useVault'
import { useIsCramped } from '../../hooks/useWidth'
import { t } from '../../i18n'
import { formatDay, formatTime, joinParts } from '../../i18n/format'
import type { ScreenProps } from '../../navigation/routes'

function ReadingLine({ item, hasConflictCopy }: { item: Item<'reading'>; hasConflictCopy: boolean }): ReactElement {
  const { at, pulse, notes } = item.data
  const wordAuthor = useWordAuthor()
  const stacked = useIsCramped()
  return (
    <Touchable onPress={useOpenItem(item)} style={styles.line}>
      <View style={!stacked && styles.cells}>
        <View style={!stacked && styles.cell}>
          <Text ink="title">{formatDay(at.day, 'monthDay')}</Text>
          <Text variant="caption">{joinParts(formatTime(at.time), wordWriter(item, wordAuthor))}</Text>
        </View>
        <View style={!stacked && [styles.cell, styles.value]}>
          <Text variant="title">{summaryOf(item, ['value'])}</Text>
          {pulse !== undefined && <Text variant="caption">{summaryOf(item, ['pulse'])}</Text>}
        </View>
      </View>
      {notes !== undefined && <Text variant="caption">{notes}</Text>}
      {hasConflictCopy && <ConflictBadge />}
    </Touchable>
  )
}

/** One kind of reading over time. Every value looks the same, since the app judges none. */
export function ReadingTableScreen({ route, navigation }: ScreenProps<'ReadingTable'>): ReactElement | null {
  const { sectionId, tableKey } = route.params
  const open = useSection(sectionId)
  const table = open && readingTables(open.content).find(({ key }) => key === tableKey)
  const groups = useMemo(() => {
    const months = groupBy(table?.readings ?? [], ({ data }) => data.at.day.slice(0, 7))
    return Array.from(months, ([key, rows]) => ({ key, heading: formatDay(`${key}-01`, 'monthYear'), rows }))
  }, [table])
  if (!open) return null

  const { content, canEdit } = open
  const add = (): void => navigation.navigate('LogEntryEdit', { sectionId, type: 'reading', tableKey })
  const blank = <Blank {...lookOf('reading')} title={t('notes.emptyTable')} message={t('notes.emptyTableMessage')} />
  return (
    <Screen
      title={table?.name ?? t('kinds.reading.plural')}
      right={<PrintButton relative={open.relative} />}
      add={canEdit && { label: t('notes.record'), onPress: add }}
    >
      <CardList
        groups={groups}
        keyOf={({ id }) => id}
        renderRow={(item) => <ReadingLine item={item} hasConflictCopy={conflictCopiesOf(content, item).length > 0} />}
        footer={!content.loaded && <Loading />}
        empty={content.loaded ? blank : undefined}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  line: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  cells: { flexDirection: 'row', gap: space.md },
  cell: { flex: 1 },
  value: { alignItems: 'flex-end' },
})
