import type { ItemType } from '../item'
import { sameValue } from '../sameValue'
import { rulesOf } from '../typeRules'
import { splitByField } from './fieldGroups'
import type { Groups, Side, Sides, Split } from './rules'
import type { Fields } from './version'

export interface Grouped extends Split {
  /** Every group that either side has. */
  keys: string[]
}

export function splitVersions(type: ItemType, versions: Sides<Fields>): Grouped {
  const rules = rulesOf(type)
  const split = rules.split?.(versions) ?? splitByField(versions, rules)

  function join(groups: Groups): Fields {
    // Groups that all come from one version give that version as it was stored, whatever aligning did to it.
    const sides: Side[] = sameValue(versions.ours, versions.base) ? ['theirs', 'ours'] : ['ours', 'theirs']
    const whole = sides.find((side) => sameValue(split[side], groups))
    if (whole) return versions[whole]
    return split.join(Object.fromEntries(Object.entries(groups).filter(([, value]) => value !== undefined)))
  }

  const keys = Object.keys({ ...split.theirs, ...split.ours })
  return { ...split, keys, join }
}

/** The keys of the groups in which two versions of one item differ. */
export function changedGroups(before: { data: Fields }, after: { type: ItemType; data: Fields }): string[] {
  const { keys, ours, theirs } = splitVersions(after.type, { base: before.data, ours: after.data, theirs: before.data })
  return keys.filter((key) => !sameValue(ours[key], theirs[key]))
}

/** The key of the group that holds a field, for a type with no `split` of its own. */
export function groupKeyOf(type: ItemType, fieldName: string): string {
  return rulesOf(type).together?.find((names) => names.includes(fieldName))?.[0] ?? fieldName
}
