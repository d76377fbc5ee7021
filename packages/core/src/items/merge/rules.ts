import type { Fields } from './version'

export const SIDES = ['ours', 'theirs'] as const
export type Side = (typeof SIDES)[number]

/** Two versions of something, and the one that both were made from, if that is known. */
export interface Sides<Value> {
  base?: Value
  ours: Value
  theirs: Value
}

/** A version's values by group key. A merge takes each group whole, from one side. One that is not set is absent. */
export type Groups = Record<string, unknown>

export interface Split<Data = Fields> extends Sides<Groups> {
  join(groups: Groups): Data
}

/** One value that keeps what both sides did to a group, and the side that counts as its author. */
export interface Combined {
  value: unknown
  author: Side
}

/** How a type of record merges. With none of these, each field is a group whose key is its name. */
export interface MergeRules<Data = Fields, Name extends string = string> {
  /** Fields that only make sense together. Each list is one group, whose key is its first name. */
  together?: readonly (readonly [Name, ...Name[]])[]
  /** Fields that hold members by id. Each member is a group, whose key is `field/id`. */
  byId?: readonly Name[]
  /** In place of `together`, for a type that merges inside its fields. Keys are stored, so they have to be stable. */
  split?(versions: Sides<Data>): Split<Data>
  /** Keys of groups that only the app reads. The newer value wins, and the other is not kept. */
  bookkeeping?: readonly string[]
  /** By group key: settles a group that both sides changed, or gives undefined if the two changes are at odds. */
  combine?: Record<string, (values: Required<Sides<unknown>>, newer: Side) => Combined | undefined>
  /**
   * For a record with a derived id: what it says before anyone has written it. Two first writes merge from this, and
   * undoing a first write goes back to it, since an editor cannot delete.
   */
  blank?(data: Data): Data
  /** Rules that span groups. A merge that would break one keeps the newer version whole. */
  isSound?(data: Data): boolean
  /** Whether a losing version that differs as stored still leaves the family nothing to settle. */
  agrees?(lost: Data, kept: Data): boolean
}
