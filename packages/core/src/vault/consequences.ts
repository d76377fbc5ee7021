import { randomId } from '../crypto'
import {
  conflictCopiesOf,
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
export function dismissAgreeingCopies({ store }: Replica, seen: Item): Write[] {
  const content = store.getState().contents[seen.sectionId] ?? UNLOADED_CONTENT
  if (content.entries.get(seen.id)?.writeId !== seen.writeId) return []
  const shown = conflictCopiesOf<ItemType>(content, seen)
  return losingVersionsOf<ItemType>(content, seen)
    .filter((copy) => !shown.includes(copy))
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
