import type { Day } from '../time'
import { groupBy } from './groupBy'
import type { Entry, Item, ItemType, UnreadableItem } from './item'
import { dataWithCopy } from './merge/copies'
import { memoize } from './memoize'
import { sameValue } from './sameValue'
import { rulesOf } from './typeRules'

export type Shelves = ReadonlyMap<string, readonly Entry[]>

/** A section's decrypted records. It never changes: an edit makes a new object, so it can key a WeakMap. */
export interface SectionContent {
  /** False while records are still being decrypted. */
  loaded: boolean
  /** Set while only the first part is decrypted: it holds all that bears on this day and later. See `isReady`. */
  readyFrom?: Day
  /** By id. A table that keeps its entries sorted by `shelfOf` hands over its `shelves`, which saves a pass over all. */
  entries: ReadonlyMap<string, Entry> & { shelves?: Shelves }
}

export const UNLOADED_CONTENT: SectionContent = { loaded: false, entries: new Map() }

/**
 * Whether all is decrypted that bears on the present and the future, or on the time from `day` on. Old records, such
 * as last year's ticks, may still be missing: whatever lists history must wait for `loaded`.
 */
export function isReady({ loaded, readyFrom }: SectionContent, day?: Day): boolean {
  return loaded || (readyFrom !== undefined && readyFrom <= (day ?? readyFrom))
}

type Shelved = Pick<Entry, 'type' | 'parentId' | 'isConflictCopy'>

/** Each type has a shelf. Turns pile up for years, so each item's have their own, and a tick touches no other. */
export function shelfOf({ type, parentId, isConflictCopy }: Shelved): string {
  if (isConflictCopy) return 'conflict copy'
  return type === 'turn' ? `turn/${parentId}` : type
}

const shelvesOf = memoize(({ entries }: SectionContent) => entries.shelves ?? groupBy(entries.values(), shelfOf))
/** Worked out for each shelf, so that a save groups again only the type that it changed. */
const byParent = memoize((shelf: readonly Entry[]) => groupBy(shelf, ({ parentId }) => parentId))
const NONE: readonly Entry[] = []

export function itemsOfType<Type extends Exclude<ItemType, 'turn'>>(
  content: SectionContent,
  type: Type
): readonly Item<Type>[] {
  return (shelvesOf(content).get(type) ?? NONE) as readonly Item<Type>[]
}

export function turnsOf(content: SectionContent, itemId: string): readonly Item<'turn'>[] {
  return (shelvesOf(content).get(`turn/${itemId}`) ?? NONE) as readonly Item<'turn'>[]
}

export function unreadableItems(content: SectionContent): readonly UnreadableItem[] {
  return (shelvesOf(content).get('unreadable') ?? NONE) as readonly UnreadableItem[]
}

export function findItem<Type extends ItemType>(
  content: SectionContent,
  type: Type,
  id: string
): Item<Type> | undefined {
  const entry = content.entries.get(id)
  return entry?.type === type && !entry.isConflictCopy ? (entry as Item<Type>) : undefined
}

function childrenLike(content: SectionContent, like: Shelved & { parentId: string }): Entry[] {
  const children = byParent(shelvesOf(content).get(shelfOf(like)) ?? NONE).get(like.parentId) ?? NONE
  return children.filter(({ type }) => type === like.type)
}

export function childrenOf<Type extends ItemType>(content: SectionContent, parentId: string, type: Type): Item<Type>[] {
  return childrenLike(content, { type, parentId, isConflictCopy: false }) as Item<Type>[]
}

/** An item's conflict copies that nobody has dismissed, as they are stored. */
export function losingVersionsOf<Type extends ItemType>(content: SectionContent, item: Item<Type>): Item<Type>[] {
  return childrenLike(content, { type: item.type, parentId: item.id, isConflictCopy: true }) as Item<Type>[]
}

/** The conflict copies that say something else, each with the data that the item would have if it had won. */
export function conflictCopiesOf<Type extends ItemType>(content: SectionContent, item: Item<Type>): Item<Type>[] {
  const { agrees } = rulesOf(item.type)
  return losingVersionsOf<Type>(content, item)
    .map((copy) => ({ ...copy, data: dataWithCopy(item.type, item, copy) }))
    .filter(({ data }) => !sameValue(data, item.data) && !agrees?.(data, item.data))
}

/** What is attached to an item, or to one occurrence of it, oldest first. */
export function attachmentsOf(
  content: SectionContent,
  parentId: string,
  occurrenceDate?: string
): Item<'attachment'>[] {
  return childrenOf(content, parentId, 'attachment')
    .filter(({ data }) => !data.removed && data.occurrenceDate === occurrenceDate)
    .sort((first, second) => first.data.addedAt - second.data.addedAt)
}

/** How many items people have added, not counting what belongs to them. */
export const countItems = memoize((content: SectionContent): number => {
  let count = 0
  for (const shelf of shelvesOf(content).values()) {
    const type = shelf[0]?.type
    if (type && type !== 'unreadable' && rulesOf(type).isUncounted) continue
    for (const { parentId, id, sectionId } of shelf) if (parentId === null && id !== sectionId) count++
  }
  return count
})
