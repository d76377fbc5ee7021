import type { Groups, MergeRules, Sides, Split } from './rules'
import type { Fields } from './version'

export const memberKeyOf = (field: string, id: string): string => `${field}/${id}`

/** Reads the key of a group that is one member of a `byId` field. */
export function memberOf(key: string): { field: string; id: string } | undefined {
  const slash = key.indexOf('/')
  return slash < 0 ? undefined : { field: key.slice(0, slash), id: key.slice(slash + 1) }
}

/** Splits versions by their fields. A field on its own is its group's value; fields that go together form an object. */
export function splitByField(
  { base, ours, theirs }: Sides<Fields>,
  { together = [], byId = [] }: Pick<MergeRules, 'together' | 'byId'> = {}
): Split {
  function groupsOf(data: Fields): Groups {
    const groups = { ...data }
    for (const names of together) {
      const set = names.filter((name) => data[name] !== undefined)
      for (const name of names) delete groups[name]
      if (set.length > 0) groups[names[0]] = Object.fromEntries(set.map((name) => [name, data[name]]))
    }
    for (const name of byId) {
      delete groups[name]
      for (const [id, member] of Object.entries(data[name] ?? {})) groups[memberKeyOf(name, id)] = member
    }
    return groups
  }

  function join(groups: Groups): Fields {
    const data = { ...groups }
    for (const [key] of together) {
      delete data[key]
      Object.assign(data, groups[key])
    }
    for (const key of Object.keys(groups).sort()) {
      const member = memberOf(key)
      if (!member || !byId.includes(member.field)) continue
      delete data[key]
      data[member.field] = Object.assign(data[member.field] ?? {}, { [member.id]: groups[key] })
    }
    return data
  }

  return { base: base && groupsOf(base), ours: groupsOf(ours), theirs: groupsOf(theirs), join }
}
