import type { ItemData, ItemType } from './item'
import { isSameDriver } from './kinds/appointment'
import { isRepeatedImport } from './kinds/importFingerprints'

/** What saving needs to know of a type of record, so that the vault never tests for a type's name. */
export interface TypeRules<Data = Record<string, unknown>> {
  /** Whether a losing version that differs as stored still leaves the family nothing to settle. */
  agrees?(lost: Data, kept: Data): boolean
  /** The type of a record that is added to the section's cover when an item is deleted. */
  deletionTrace?: ItemType
}

const TYPE_RULES: { [Type in ItemType]?: TypeRules<ItemData<Type>> } = {
  appointment: { agrees: isRepeatedImport },
  ride: { agrees: (lost, kept) => isSameDriver(lost.driver, kept.driver) },
  medication: { deletionTrace: 'medicationDeleted' },
}

export function rulesOf(type: ItemType): TypeRules {
  return (TYPE_RULES[type] ?? {}) as TypeRules
}
