import { deriveId } from '@tendfold/api'
import type { SectionContent } from './content'
import type { Entry, Item, ItemType } from './item'
import { memoize } from './memoize'

/** Bounds the search for an item's former ids, since any editor can write a `firstId` that leads nowhere. */
const MOST_RESTORES = 100

/** A deleted id can never be used again. The next one derives from it, so two phones restore an item once. */
export function restoredIdOf(deletedId: string): string {
  return deriveId('restored', deletedId)
}

/** The ids that an item had before it was deleted and restored, oldest first. */
export function formerIdsOf(entry: Entry): string[] {
  if (entry.type === 'unreadable' || typeof entry.data.firstId !== 'string') return []
  const ids: string[] = []
  for (let id = entry.data.firstId; ids.length <= MOST_RESTORES; id = restoredIdOf(id)) {
    if (id === entry.id) return ids
    ids.push(id)
  }
  return []
}

/** Every id by which a link may name an item. */
export const idsOf = memoize((entry: Entry): ReadonlySet<unknown> => new Set([...formerIdsOf(entry), entry.id]))

const byFormerId = memoize((content: SectionContent) => {
  const items = [...content.entries.values()].filter(({ isConflictCopy }) => !isConflictCopy)
  return new Map(items.flatMap((item) => formerIdsOf(item).map((id) => [id, item] as const)))
})

/** The item that has this id, or had it before it was deleted and restored. */
export function followId(content: SectionContent, id: string): Item | undefined {
  const entry = content.entries.get(id) ?? (id === '' ? undefined : byFormerId(content).get(id))
  return entry?.type === 'unreadable' || entry?.isConflictCopy ? undefined : entry
}

/** Like `findItem`, for an id that another item holds as a link. */
export function findLinked<Type extends ItemType>(
  content: SectionContent,
  type: Type,
  id: string
): Item<Type> | undefined {
  const item = followId(content, id)
  return item?.type === type ? (item as Item<Type>) : undefined
}

/** An editor cannot delete, so marks a child as `removed`. The owner's phone deletes it when it next syncs. */
export function isTakenOff(entry: Entry): boolean {
  return entry.type !== 'unreadable' && entry.parentId !== null && !entry.isConflictCopy && entry.data.removed === true
}
