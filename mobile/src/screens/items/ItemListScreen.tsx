import {
  attachmentsOf,
  conflictCopiesOf,
  countItems,
  doseDayOf,
  filtersIn,
  findKindItem,
  isReady,
  itemsOfType,
  kindsIn,
  sortedItemsAsBefore,
  unreadableItems,
  type ItemFilter,
  type KindItem,
  type KindName,
  type UnreadableItem,
} from '@tendfold/core/items'
import { listedUnder, standingOf, type Standing } from '@tendfold/core/schedule'
import { wallClockAt } from '@tendfold/core/time'
import { memo, useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { UnreadableRow } from '../../components/items'
import { searchFor } from '../../components/items/fieldWords'
import { lookOf } from '../../components/items/ItemIcon'
import { useDirectory } from '../../components/items/useDirectory'
import { CardList, type ListGroup } from '../../components/layout'
import { choose } from '../../components/overlays'
import { ReminderNotice } from '../../components/reminders/ReminderNotice'
import { viewOf } from '../../components/sections'
import { groupItems, PAST_GROUP } from '../../components/sections/groupItems'
import { SectionScreen } from '../../components/sections/SectionScreen'
import type { ListedProps } from '../../components/sections/kindView'
import { ChipChoice, Loading, SearchBox } from '../../components/ui'
import { useIsMe } from '../../hooks/useIsMe'
import { useNow } from '../../hooks/useNow'
import { useOwnName } from '../../hooks/useOwnName'
import { useSection, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'
import { NothingListed, type ListedSection } from './NothingListed'
import { useKeptRows } from './useKeptRows'

type Listed = KindItem | UnreadableItem

async function askWhichKind(kinds: KindName[]): Promise<KindName | undefined> {
  if (kinds.length === 1) return kinds[0]
  const choices = kinds.map((kind) => ({ value: kind, title: t(`kinds.${kind}.name`), ...lookOf(kind) }))
  // Reversed: a list shows its few urgent items first, but this menu starts with the kind that is added most.
  return choose(t('itemLists.whatToAdd'), choices.reverse())
}

const KindRow = memo(function KindRow(props: ListedProps<KindName>): ReactElement {
  const { Row } = viewOf(props.item.type)
  return <Row {...props} />
})

interface ItemListProps {
  open: OpenSection
  section: ListedSection
  /** The kinds that it lists and adds, if not all of the section's. */
  only?: KindName[]
  /** Kinds that `top` stands for. They get rows only when a search finds them. */
  folded?: KindName[]
  /** Drawn above the search box. */
  top?: ReactNode
}

export function ItemList({ open, section, only, folded, top }: ItemListProps): ReactElement {
  const kinds = useMemo(() => only ?? kindsIn(section), [only, section])
  const { content, relative, canEdit, isOwner } = open
  const navigation = useAppNavigation()
  const filters = filtersIn(section)
  const [filter, setFilter] = useState(filters[0])
  const [typed, setTyped] = useState('')
  const query = typed.trim()
  const hidden = query === '' ? folded : undefined
  const minute = useNow()
  const now = useMemo(() => wallClockAt(minute, relative.timeZone), [minute, relative.timeZone])

  const directory = useDirectory(relative.id)
  const isMe = useIsMe()
  const askOwnName = useOwnName()
  const { kept, keep, release } = useKeptRows(now.day)

  const held = useMemo(() => ({ relative, section: open.section, content }), [relative, open.section, content])
  const placedAs = useCallback(
    (item: KindItem): Standing => kept.get(item.id)?.standing ?? standingOf(held, item, minute),
    [kept, held, minute]
  )
  const isUnder = useMemo(() => listedUnder(held, minute, isMe, placedAs), [held, minute, isMe, placedAs])
  const listed = useMemo(() => {
    const earlier = Array.from(kept.values(), ({ item }) => item)
    const all = kinds.flatMap((kind) => {
      if (hidden?.includes(kind)) return []
      const items = sortedItemsAsBefore(content, kind, earlier).filter((item) => isUnder(item, filter))
      return groupItems(kind, items, now, placedAs)
    })
    return all.sort((first, second) => Number(first.key === PAST_GROUP) - Number(second.key === PAST_GROUP))
  }, [content, kinds, hidden, kept, filter, now, isUnder, placedAs])
  const groups = useMemo((): ListGroup<Listed>[] => {
    const isFound = searchFor(query, content, doseDayOf(now), directory)
    const found = listed.map((group) => ({ ...group, rows: group.rows.filter(isFound) }))
    return [...found, { key: 'unreadable', rows: query === '' ? unreadableItems(content) : [] }]
  }, [listed, query, now, content, directory])

  const countUnder = (other: ItemFilter): number =>
    kinds
      .flatMap((kind) => itemsOfType(content, kind))
      .filter((item) => isUnder(item, other))
      .filter(searchFor(query, content, doseDayOf(now), directory)).length

  function show(chosen: ItemFilter): void {
    release()
    setFilter(chosen)
    // The filter needs the user's name, to find tasks that someone else assigned to them by name.
    if (chosen === 'mine') void askOwnName()
  }

  function rowOf(row: Listed): ReactElement {
    if (row.type === 'unreadable') return <UnreadableRow item={row} canDelete={isOwner} />
    const item = findKindItem(content, row.id) ?? row
    return (
      <KindRow
        item={item}
        now={now}
        canEdit={canEdit}
        hasConflictCopy={conflictCopiesOf<KindName>(content, item).length > 0}
        hasNoFiles={content.loaded && attachmentsOf(content, item.id).length === 0}
        standing={standingOf(held, item, minute)}
        keepRow={keep}
        keptDay={kept.get(item.id)?.standing.current?.day}
      />
    )
  }

  async function add(): Promise<void> {
    const type = await askWhichKind(kinds)
    if (!type) return
    const itemId = viewOf(type).isSingle ? itemsOfType(content, type)[0]?.id : undefined
    navigation.navigate('ItemEdit', { sectionId: open.section.id, type, itemId })
    // Otherwise the new item might be hidden on the way back.
    setTyped('')
    setFilter(filters[0])
  }

  const options = filters.map((value) => ({ value, label: t(`itemLists.filters.${value}`) }))
  const hasDates = listed.some(({ rows }) => rows.some((item) => placedAs(item).current))
  const header = countItems(content) > 0 && (
    <>
      {hasDates && <ReminderNotice />}
      <SearchBox label={t(`itemLists.${section}.search`)} value={typed} onChange={setTyped} />
      {filter && <ChipChoice label={t('itemLists.show')} options={options} value={filter} onChange={show} />}
    </>
  )
  const suggestions = kinds.map((kind) => {
    const { Suggestions } = viewOf(kind)
    return Suggestions && <Suggestions key={kind} open={open} />
  })
  const hasRows = groups.some(({ rows }) => rows.length > 0)
  const sayWhyEmpty = (): ReactElement => (
    <NothingListed
      open={open}
      section={section}
      searching={query !== ''}
      filter={filter}
      matches={filters.map((other) => ({ filter: other, count: countUnder(other) }))}
      onFilter={show}
      onAdd={add}
    />
  )
  // Tasks that were done long ago, and old notes that a search may find, are decrypted last.
  const isWhole = filter === 'done' || query !== '' ? content.loaded : isReady(content)

  return (
    <SectionScreen open={open} add={{ label: t(`itemLists.${section}.add`), onPress: add }}>
      <CardList
        groups={groups}
        keyOf={({ id }) => id}
        renderRow={rowOf}
        footer={isWhole ? canEdit && query === '' && filter === filters[0] && suggestions : hasRows && <Loading />}
        header={
          <>
            {top}
            {header}
          </>
        }
        empty={hasRows ? undefined : sayWhyEmpty()}
      />
    </SectionScreen>
  )
}

export function ItemListScreen({ sectionId }: { sectionId: string }): ReactElement | null {
  const open = useSection(sectionId)
  return open && open.section.kind !== 'calendar' ? <ItemList open={open} section={open.section.kind} /> : null
}
