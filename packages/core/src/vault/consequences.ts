import { randomId } from '../crypto'
import {
  conflictCopiesOf,
  findItem,
  losingVersionsOf,
  rulesOf,
  UNLOADED_CONTENT,
  type Edit,
  type Item,
  type ItemType,
} from '../items'
import type { Replica } from '../replica'
import type { Write } from './writes'

export function dismissalOf({ id, parentId }: Item): Write {
  return { id, parentId, type: 'dismissed', fields: {}, seen: {} }
}

/**
 * A conflict copy that says the same as its item is hidden. It is dismissed when the item is edited, or the edit would
 * make it differ and show up as a new conflict.
 */
export function dismissAgreeingCopies({ store }: Replica, { sectionId, type, id }: Item): Write[] {
  const content = store.getState().contents[sectionId] ?? UNLOADED_CONTENT
  const item = findItem(content, type, id)
  if (!item) return []
  const shownIds = conflictCopiesOf<ItemType>(content, item).map((copy) => copy.id)
  return losingVersionsOf<ItemType>(content, item)
    .filter((copy) => !shownIds.includes(copy.id))
    .map(dismissalOf)
}

/** What is saved along with an edit. */
export function consequencesOf(replica: Replica, edit: Edit): Write[] {
  if (edit.op === 'change') return dismissAgreeingCopies(replica, edit.seen)
  if (edit.op !== 'delete' || edit.item.type === 'unreadable') return []
  const type = rulesOf(edit.item.type).deletionTrace
  if (!type) return []
  const id = randomId(replica.services.cipher)
  return [{ id, parentId: edit.item.sectionId, type, fields: {}, seen: null }]
}
