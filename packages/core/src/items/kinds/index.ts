import type { Field } from '../fields'
import type { Entry, Item } from '../item'
import type { SectionKind } from '../structure'
import { bill } from './bill'
import { contact } from './contact'
import { document } from './document'
import { emergencyFact } from './emergencyFact'
import { financialAccount } from './financialAccount'
import { identity } from './identity'
import { insurance } from './insurance'
import { medication } from './medication'
import { note } from './note'
import { reading } from './reading'
import { task } from './task'

export { lastFourOf } from './financialAccount'
export * from './course'
export { ITEM_FILTERS, type ItemFilter, type PersonTest } from './declare'
export { taskProgress } from './task'

/** Every kind of item outside the Calendar. A section lists its kinds in this order. */
export const KINDS = {
  contact,
  emergencyFact,
  identity,
  insurance,
  medication,
  note,
  reading,
  bill,
  account: financialAccount,
  task,
  document,
}

export type KindName = keyof typeof KINDS
export type KindFields<Name extends KindName> = (typeof KINDS)[Name]['fields']
export type KindItem = Item<KindName>

export const KIND_NAMES = Object.keys(KINDS) as KindName[]

export const kindSchemas = Object.fromEntries(KIND_NAMES.map((name) => [name, KINDS[name].schema])) as {
  [Name in KindName]: (typeof KINDS)[Name]['schema']
}

export function isKindItem(entry: Entry): entry is KindItem {
  return entry.type in KINDS
}

export function kindsIn(section: SectionKind): KindName[] {
  return KIND_NAMES.filter((name) => KINDS[name].section === section)
}

/** Whether a section can put something on the schedule. */
export function holdsDates(section: SectionKind): boolean {
  return section === 'calendar' || kindsIn(section).some((kind) => KINDS[kind].dates)
}

export type NamedField = Field & { kind: KindName; name: string }

const namedFields = new Map(
  KIND_NAMES.map((kind) => {
    const fields: Record<string, Field> = KINDS[kind].fields
    return [kind, Object.entries(fields).map(([name, field]): NamedField => ({ ...field, kind, name }))]
  })
)

export function fieldsOf(kind: KindName): readonly NamedField[] {
  return namedFields.get(kind) ?? []
}
