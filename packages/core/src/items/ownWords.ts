import type { FieldType } from './fields'
import type { Item } from './item'
import { KINDS, fieldsOf, isKindItem } from './kinds'

/** Secrets, and what the app fills in from the rest of the section. */
const WITHHELD_TYPES: FieldType[] = ['secret', 'contact', 'account', 'doses', 'internal']
/** A file's key, the salt of an appointment's ids, and what a record of giving copies from the medications. */
const WITHHELD_NAMES = ['key', 'salt', 'medicines']

/** A day with its time and repeat is one value, as is a list of plain values. */
function hasParts(value: unknown): value is object {
  if (Array.isArray(value)) return value.some(hasParts)
  return typeof value === 'object' && value !== null && !('day' in value) && !('from' in value && 'repeat' in value)
}

function valuesIn(data: object): string[] {
  return Object.entries(data).flatMap((entry) => (hasParts(entry[1]) ? valuesIn(entry[1]) : JSON.stringify(entry)))
}

function without(known: Set<string>, data: object): object {
  const entries = Object.entries(data).flatMap(([name, value]: [string, unknown]) => {
    if (hasParts(value)) return [[name, without(known, value)] as const]
    return known.has(JSON.stringify([name, value])) ? [] : [[name, value] as const]
  })
  return Array.isArray(data) ? entries.map(([, value]) => value) : Object.fromEntries(entries)
}

/**
 * The part of an item's data that its author entered since `before`, secrets aside. It is all that someone may keep of
 * a section that is no longer shared with them.
 */
export function ownWordsIn(item: Item, before?: Item): Record<string, unknown> {
  const withheld = isKindItem(item)
    ? fieldsOf(item.type)
        .flatMap(({ type, name }) => (WITHHELD_TYPES.includes(type) ? name : []))
        .concat(KINDS[item.type].bookkeeping ?? [])
    : WITHHELD_NAMES
  const told = isKindItem(item) && KINDS[item.type].valuesEntered?.(before?.data, item.data)
  const entered = without(new Set(valuesIn(before?.data ?? {})), { ...item.data, ...told })
  return Object.fromEntries(
    Object.entries(entered).filter(([name, value]) => value !== undefined && !withheld.includes(name))
  )
}
