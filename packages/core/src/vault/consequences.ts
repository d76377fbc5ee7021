import { unsettledCopiesOf } from '../calendar/unsettledCopies'
import { randomId } from '../crypto'
import { losingVersionsOf, UNLOADED_CONTENT, type Item, type ItemType } from '../items'
import type { Replica } from '../replica'
import type { Draft } from './drafts'
import type { Edit } from './vault'

export function dismissalOf({ id, parentId }: Item): Draft {
  return { id, parentId, type: 'dismissed', fields: {}, seen: {} }
}

/** A conflict copy that agrees with an item is not shown, and would turn up as a conflict once the item changes. */
export function dismissAgreeingCopies({ store }: Replica, seen: Item): Draft[] {
  const content = store.getState().contents[seen.sectionId] ?? UNLOADED_CONTENT
  if (content.entries.get(seen.id)?.writeId !== seen.writeId) return []
  const shown = unsettledCopiesOf<ItemType>(content, seen)
  return losingVersionsOf<ItemType>(content, seen)
    .filter((copy) => !shown.includes(copy))
    .map(dismissalOf)
}

/** What is saved along with an edit. */
export function consequencesOf(replica: Replica, edit: Edit): Draft[] {
  if (edit.op === 'change') return dismissAgreeingCopies(replica, edit.seen)
  if (edit.op !== 'delete' || edit.item.type !== 'medication') return []
  const id = randomId(replica.services.cipher)
  return [{ id, parentId: edit.item.sectionId, type: 'medicationDeleted', fields: {}, seen: null }]
}
