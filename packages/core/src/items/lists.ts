import type { Day, WallClock } from '../time'
import { findItem, itemsOfType, type SectionContent } from './content'
import { memoize } from './memoize'
import type { Item } from './item'
import { exchange, keptOrder } from './keptOrder'
import {
  isKindItem,
  ITEM_FILTERS,
  KINDS,
  kindsIn,
  type ItemFilter,
  type KindItem,
  type KindName,
  type PersonTest,
} from './kinds'
import { foldText } from './matching'
import type { SectionKind } from './structure'

/** An item's fields by name. Those that depend on the day, such as a dose, are there only if a day is given. */
export function valuesOn({ type, data }: KindItem, day: Day | undefined): Record<string, unknown> {
  const dated = day && KINDS[type].valuesOn?.(data, day)
  return dated ? { ...data, ...dated } : data
}

export function titleParts(item: KindItem, day?: Day): string[] {
  const values = valuesOn(item, day)
  return KINDS[item.type].title.flatMap((name) => (values[name] === undefined ? [] : String(values[name])))
}

export function titleOf(item: KindItem): string {
  return titleParts(item).join(' ')
}

export function findKindItem(content: SectionContent, id: string | undefined): KindItem | undefined {
  const entry = content.entries.get(id ?? '')
  return entry && isKindItem(entry) && !entry.isConflictCopy ? entry : undefined
}

// Folded text, since comparing through Intl is slow on a phone.
const sortKeyOf = memoize((item: KindItem) => [
  ...(KINDS[item.type].order?.(item.data) ?? []),
  foldText(titleOf(item)),
  item.id,
])

function compareKeys(first: (string | number)[], second: (string | number)[]): number {
  let index = 0
  while (index < first.length - 1 && first[index] === second[index]) index++
  return (first[index] ?? '') < (second[index] ?? '') ? -1 : 1
}

const compareItems = (first: KindItem, second: KindItem): number => compareKeys(sortKeyOf(first), sortKeyOf(second))
const sorted = memoize(keptOrder(compareItems))

export function sortedItems<Name extends KindName>(content: SectionContent, kind: Name): readonly Item<Name>[] {
  return sorted(itemsOfType<KindName>(content, kind)) as Item<Name>[]
}

/** Like `sortedItems`, with earlier versions standing in for some items. One that was deleted since is left out. */
export function sortedItemsAsBefore(
  content: SectionContent,
  kind: KindName,
  earlier: readonly KindItem[]
): readonly KindItem[] {
  const standIns = earlier.filter(({ id }) => findItem(content, kind, id))
  const current = standIns.flatMap(({ id }) => findItem(content, kind, id) ?? [])
  return exchange<KindItem>(sortedItems(content, kind), current, standIns, compareItems)
}

/** The filters that a section's list offers. It opens on the first. */
export function filtersIn(section: SectionKind): ItemFilter[] {
  return ITEM_FILTERS.filter((filter) => kindsIn(section).some((kind) => KINDS[kind].filters?.[filter]))
}

/** `now` is what the relative's clocks show. */
export function passesFilter(
  item: KindItem,
  filter: ItemFilter | undefined,
  now: WallClock,
  isMe?: PersonTest
): boolean {
  return filter === undefined || (KINDS[item.type].filters?.[filter]?.(item.data, now, isMe) ?? false)
}

/**
 * An item's status is the narrowest filter that lists it: an open task that is late is "overdue". Kinds with one filter
 * have none.
 */
export function statusOf(item: KindItem, now: WallClock): ItemFilter | undefined {
  if (Object.keys(KINDS[item.type].filters ?? {}).length < 2) return undefined
  return ITEM_FILTERS.filter((filter) => passesFilter(item, filter, now)).pop()
}
