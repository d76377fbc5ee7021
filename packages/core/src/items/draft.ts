import type { Day } from '../time'
import type { DraftValue, FieldProblem } from './fields'
import type { ItemData } from './item'
import { fieldsOf, KINDS, type KindItem, type KindName, type NamedField } from './kinds'
import { sameValue } from './sameValue'

/** An item as its form holds it, by field name. */
export type ItemDraft = Record<string, DraftValue>

/** Without data, the draft of a new item. */
export function itemDraftOf(kind: KindName, data: Record<string, unknown> = {}): ItemDraft {
  return Object.fromEntries(fieldsOf(kind).map((field) => [field.name, field.toDraft(data[field.name])]))
}

function valueIn(draft: ItemDraft, field: NamedField): DraftValue {
  return draft[field.name] ?? field.toDraft(undefined)
}

/** For a draft with no problems. An empty field is there as `undefined`, so that a change clears it. */
export function itemDataOf<Name extends KindName>(kind: Name, draft: ItemDraft): ItemData<Name> {
  const values = fieldsOf(kind).map((field) => [field.name, field.fromDraft(valueIn(draft, field))])
  return Object.fromEntries(values) as ItemData<Name>
}

/**
 * The fields that the user left alone, as they are stored. A form would tidy them, as by filling in a default, and that
 * would count as a change against whoever really changed them meanwhile.
 */
function untouchedFields(kind: KindName, before: KindItem['data'], draft: ItemDraft): Record<string, unknown> {
  const untouched = fieldsOf(kind).filter((field) => sameValue(field.toDraft(before[field.name]), draft[field.name]))
  return Object.fromEntries(untouched.map(({ name }) => [name, before[name]]))
}

/** What a form saves: the draft, and whatever the kind's rules make follow from it. `before` is absent for a new item. */
export function revisedData(
  kind: KindName,
  before: KindItem['data'] | undefined,
  draft: ItemDraft,
  today: Day
): KindItem['data'] {
  const asked = itemDataOf(kind, draft)
  const data = { ...asked, ...(before ? untouchedFields(kind, before, draft) : KINDS[kind].begin?.(asked)) }
  for (const { name, onlyWhenNew } of fieldsOf(kind)) if (onlyWhenNew) delete data[name]
  return { ...data, ...KINDS[kind].revise?.(before, data, today) }
}

/** The fields of a kind's form, for a new item or for one that exists. */
export function formFieldsOf(kind: KindName, isNew: boolean): NamedField[] {
  return fieldsOf(kind).filter(({ onlyWhenNew }) => isNew || !onlyWhenNew)
}

/** What is wrong, by field name. Empty when the draft can be saved. */
export function checkItem(kind: KindName, draft: ItemDraft, isNew = true): Record<string, FieldProblem> {
  const acrossFields = KINDS[kind].check?.(itemDataOf(kind, draft))
  const problems: Record<string, FieldProblem> = {}
  for (const field of formFieldsOf(kind, isNew)) {
    const problem = field.check?.(valueIn(draft, field)) ?? acrossFields?.[field.name]
    if (problem) problems[field.name] = problem
  }
  return problems
}

function unequalFields(item: KindItem, copy: KindItem): NamedField[] {
  const shown = ({ data }: KindItem, field: NamedField): DraftValue => field.toDraft(data[field.name])
  // A merge can reorder a medication's doses, which changes their draft text but not their value.
  return fieldsOf(item.type)
    .filter(({ name }) => !sameValue(item.data[name], copy.data[name]))
    .filter((field) => !sameValue(shown(item, field), shown(copy, field)))
}

/** The fields in which a user can see a conflict copy differ from the item. */
export function differingFields(item: KindItem, copy: KindItem): NamedField[] {
  return unequalFields(item, copy).filter(({ type }) => type !== 'internal')
}

/** The change that makes an item read as its conflict copy does. Fields that this version cannot show stay. */
export function patchFromCopy(item: KindItem, copy: KindItem): Record<string, unknown> {
  return Object.fromEntries(unequalFields(item, copy).map(({ name }) => [name, copy.data[name]]))
}
