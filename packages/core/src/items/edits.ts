import type { Entry, Item, ItemData, ItemType } from './item'
import type { Authorship, Fields } from './merge'

export interface NewFile {
  kind: ItemData<'attachment'>['kind']
  fileName: string
  mimeType: string
  bytes: Uint8Array
  /** A small JPEG. */
  thumbnail?: Uint8Array
}

interface Repeatable {
  /** Set when this repeats an earlier save. The edit then keeps that save's authors and times, and loses to a later one. */
  original?: Authorship
}

/**
 * Adds an item. If the id is taken, as after a double tap or with a derived id, it counts as a change by someone who
 * never saw that item: whatever it overwrites is kept as a conflict copy. For an item in hand, use `change`.
 */
export type Put = {
  [Type in ItemType]: { op: 'put'; id: string; parentId?: string; type: Type; data: ItemData<Type> }
}[ItemType] &
  Repeatable

/** Build one with `change`. */
export interface Change extends Repeatable {
  op: 'change'
  seen: Item
  patch: Record<string, unknown>
}

export interface Attach extends Repeatable {
  op: 'attach'
  parentId: string
  occurrenceDate?: string
  file: NewFile
}

export type Edit =
  | Put
  | Change
  | Attach
  /** Deletes the file if the user owns the section, and otherwise marks it removed. */
  | { op: 'detach'; attachment: Item<'attachment'> }
  /** Undoes an editor's taking off a child, also if the owner's phone has deleted it since. */
  | { op: 'reattach'; child: Item }
  | { op: 'dismiss'; conflictCopy: Item }
  /** Undoes a dismissal. */
  | { op: 'reopen'; conflictCopy: Item }
  /** For the owner only. It takes the item's children along, to Recently deleted. */
  | { op: 'delete'; item: Entry }
  /** Brings back the record that was deleted with this id, and all that went with it, under new ids. */
  | { op: 'restore'; id: string }

/**
 * Changes the fields of `patch` that differ from `seen`, the version that the user was looking at; `undefined` clears
 * one. If someone has changed the same field since, their value is kept as a conflict copy.
 */
export function change<Seen extends Item>(seen: Seen, patch: Partial<Seen['data']>): Change {
  return { op: 'change', seen, patch }
}

/** Makes an item read as another version of it does. Whatever others have changed since `seen` is merged as usual. */
export function putBack(seen: Item, { data }: { data: Fields }): Change {
  const cleared = Object.fromEntries(Object.keys(seen.data).map((name) => [name, undefined]))
  return { op: 'change', seen, patch: { ...cleared, ...data } }
}

export interface Saved {
  /** The edits that take the save back, and leave alone what anyone changes meanwhile. New items stay. */
  undo: Edit[]
}

export interface AgreedId {
  id: string
  /** Agreed on in the same way, for use inside the encrypted item. */
  secret: string
}
