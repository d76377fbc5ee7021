import {
  conflictCopiesOf,
  countItems,
  filtersIn,
  kindsIn,
  passesFilter,
  sortedItems,
  unreadableItems,
  type ItemFilter,
  type KindItem,
  type KindName,
  type UnreadableItem,
} from '@tendfold/core/items'
import { wallClockAt } from '@tendfold/core/time'
import { useMemo, useState, type ReactElement } from 'react'
import { ItemRow, UnreadableRow } from '../../components/items'
import { searchFor } from '../../components/items/fieldWords'
import { lookOf } from '../../components/items/ItemIcon'
import { CardList, SectionScreen, type ListGroup } from '../../components/layout'
import { choose } from '../../components/overlays'
import { ChipChoice, SearchBox } from '../../components/ui'
import { useNow } from '../../hooks/useNow'
import { useSection, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'
import { NothingListed, type ListedSection } from './NothingListed'

type Listed = KindItem | UnreadableItem

async function askWhichKind(kinds: KindName[]): Promise<KindName | undefined> {
  if (kinds.length === 1) return kinds[0]
  const choices = kinds.map((kind) => ({ value: kind, title: t(`kinds.${kind}.name`), ...lookOf(kind) }))
  // A list leads with the few urgent items, and this question with the kind that is added most.
  return choose(t('itemLists.whatToAdd'), choices.reverse())
}

function ItemList({ open, section }: { open: OpenSection; section: ListedSection }): ReactElement {
  const { content, relative, isOwner } = open
  const navigation = useAppNavigation()
  const filters = filtersIn(section)
  const [filter, setFilter] = useState(filters[0])
  const [typed, setTyped] = useState('')
  const query = typed.trim()
  const minute = useNow()
  const now = useMemo(() => wallClockAt(minute, relative.timeZone), [minute, relative.timeZone])

  const found = useMemo(
    () => kindsIn(section).map((kind) => ({ kind, items: sortedItems(content, kind).filter(searchFor(query)) })),
    [content, section, query]
  )
  const groups = useMemo((): ListGroup<Listed>[] => {
    const byKind = found.map(({ kind, items }) => ({
      key: kind,
      heading: found.length > 1 ? t(`kinds.${kind}.plural`) : undefined,
      rows: items.filter((item) => passesFilter(item, filter, now)),
    }))
    return [...byKind, { key: 'unreadable', rows: query === '' ? unreadableItems(content) : [] }]
  }, [found, filter, now, query, content])

  const countUnder = (other: ItemFilter): number =>
    found.flatMap(({ items }) => items).filter((item) => passesFilter(item, other, now)).length

  async function add(): Promise<void> {
    const type = await askWhichKind(kindsIn(section))
    if (!type) return
    navigation.navigate('ItemEdit', { sectionId: open.section.id, type })
    // Otherwise the new item might be hidden on the way back.
    setTyped('')
    setFilter(filters[0])
  }

  const options = filters.map((value) => ({ value, label: t(`itemLists.filters.${value}`) }))
  const header = countItems(content) > 0 && (
    <>
      <SearchBox label={t(`itemLists.${section}.search`)} value={typed} onChange={setTyped} />
      {filter && <ChipChoice label={t('itemLists.show')} options={options} value={filter} onChange={setFilter} />}
    </>
  )
  const sayWhyEmpty = (): ReactElement => (
    <NothingListed
      open={open}
      section={section}
      searching={query !== ''}
      filter={filter}
      matches={filters.map((other) => ({ filter: other, count: countUnder(other) }))}
      onFilter={setFilter}
      onAdd={add}
    />
  )
  return (
    <SectionScreen open={open} add={{ label: t(`itemLists.${section}.add`), onPress: add }}>
      <CardList
        groups={groups}
        keyOf={({ id }) => id}
        renderRow={(item) =>
          item.type === 'unreadable' ? (
            <UnreadableRow item={item} canDelete={isOwner} />
          ) : (
            <ItemRow item={item} now={now} hasConflictCopy={conflictCopiesOf<KindName>(content, item).length > 0} />
          )
        }
        header={header}
        empty={groups.some(({ rows }) => rows.length > 0) ? undefined : sayWhyEmpty()}
      />
    </SectionScreen>
  )
}

export function ItemListScreen({ sectionId }: { sectionId: string }): ReactElement | null {
  const open = useSection(sectionId)
  return open && open.section.kind !== 'calendar' ? <ItemList open={open} section={open.section.kind} /> : null
}
