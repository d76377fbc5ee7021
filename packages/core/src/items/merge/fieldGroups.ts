import type { Groups, MergeRules, Sides, Split } from './rules'
import type { Fields } from './version'

/** Splits versions by their fields. A field on its own is its group's value; fields that go together form an object. */
export function splitByField({ base, ours, theirs }: Sides<Fields>, together: MergeRules['together'] = []): Split {
  function groupsOf(data: Fields): Groups {
    const groups = { ...data }
    for (const names of together) {
      const set = names.filter((name) => data[name] !== undefined)
      for (const name of names) delete groups[name]
      if (set.length > 0) groups[names[0]] = Object.fromEntries(set.map((name) => [name, data[name]]))
    }
    return groups
  }

  function join(groups: Groups): Fields {
    const data = { ...groups }
    for (const [key] of together) {
      delete data[key]
      Object.assign(data, groups[key])
    }
    return data
  }

  return { base: base && groupsOf(base), ours: groupsOf(ours), theirs: groupsOf(theirs), join }
}
