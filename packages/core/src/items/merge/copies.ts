import type { z } from 'zod'
import { dataSchemas, type ItemType } from '../item'
import { rulesOf } from '../typeRules'
import { memberOf } from './fieldGroups'
import { groupKeyOf, splitVersions } from './groups'
import type { Fields, Version } from './version'

/**
 * Blanks all but the disputed group, as far as the type's schema allows. Otherwise a dispute about a note would keep
 * the password of that day readable, even to someone who is invited after it was changed.
 */
export function disputedAlone(type: ItemType, data: Fields, key: string): Fields {
  // A type that splits itself needs the rest in order to find the groups again.
  if (rulesOf(type).split) return data
  const schemas: Record<string, z.ZodType> = dataSchemas[type].shape
  const fields = Object.entries(data).flatMap(([name, value]) => {
    if (groupKeyOf(type, name) === key || memberOf(key)?.field === name) return [[name, value]]
    const schema = schemas[name]
    if (!schema || schema.safeParse(undefined).success) return []
    return [[name, schema.safeParse('').success ? '' : value]]
  })
  return Object.fromEntries(fields)
}

/** What an item would say if its conflict copy had won: the disputed groups from the copy, and the rest as it is now. */
export function dataWithCopy(type: ItemType, item: Version, { data, disputed }: Version): Fields {
  if (!disputed) return data
  const { keys, ours, theirs, join } = splitVersions(type, { base: data, ours: data, theirs: item.data })
  const groups = keys.map((key) => [key, disputed.includes(key) ? ours[key] : theirs[key]])
  return join(Object.fromEntries(groups))
}
