import type { ItemData, ItemType } from './item'
import { KIND_NAMES, KINDS, type KindName } from './kinds'
import { calendarRules } from './kinds/calendarRules'
import { hasTurns } from './kinds/dates'
import type { KindRules } from './kinds/declare'
import { givingRules } from './kinds/giving'
import { turnRules } from './kinds/turn'
import type { MergeRules } from './merge/rules'
import type { Fields } from './merge/version'

/** What saving and merging need to know of a type of record, so that neither ever tests for a type's name. */
export interface TypeRules<Data = Fields>
  extends MergeRules<Data>, Pick<KindRules<string, Data>, 'neededUntil' | 'latestOf'> {
  /** The type of a record that is added to the section's cover when an item is deleted. */
  deletionTrace?: ItemType
  /** Left out of its section's count of items, although it has no parent. */
  isUncounted?: boolean
  /** A smaller way to store the same data, which the type's schema reads back. See `recordBytes`. */
  compact?(data: Data): Fields
  /** The field that alone may use a record's last bytes, so that it can be set however full the rest is. */
  keepsRoomFor?: string
  /** Whether the ids of its children derive from dates, which a `salt` must then keep from the server. */
  needsSalt?(data: Data): boolean
}

export type RulesByType = { [Type in ItemType]?: TypeRules<ItemData<Type>> }

function rulesOfKind(name: KindName): TypeRules {
  const kind = KINDS[name]
  return {
    isSound: (data) => !Object.values(kind.check?.(data) ?? {}).some(Boolean),
    needsSalt: (data) => hasTurns(kind.dates?.(data)),
    ...kind,
  }
}

const TYPE_RULES = {
  ...Object.fromEntries(KIND_NAMES.map((name) => [name, rulesOfKind(name)])),
  ...calendarRules,
  giving: givingRules,
  doseClock: { isUncounted: true, blank: () => ({}) },
  turn: turnRules,
  medication: { ...rulesOfKind('medication'), deletionTrace: 'medicationDeleted', keepsRoomFor: 'stops' },
  // Every cover repeats a part of the profile's, where the owner settles a dispute once for all of them.
  cover: { agrees: ({ kind }: Fields) => kind !== 'profile' },
} as Partial<Record<ItemType, TypeRules>>

export function rulesOf(type: ItemType): TypeRules {
  return TYPE_RULES[type] ?? {}
}
