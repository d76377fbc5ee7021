import { createItemSearch, memoize, type FieldProblem, type NamedField } from '@tendfold/core/items'
import { t } from '../../i18n'

/**
 * A field's label, hint or "missing" message, or '' if it has none. The types in `i18n/en/itemKinds.ts` ensure that
 * every field has a label.
 */
export function fieldWords({ kind, name }: NamedField, part: 'label' | 'hint' | 'missing'): string {
  return t(`kinds.${kind}.fields.${name}.${part}`, { defaultValue: '' })
}

export function briefWords({ kind, name }: NamedField, value: string): string {
  return t(`kinds.${kind}.fields.${name}.brief`, { defaultValue: '{{value}}', value })
}

/** Cached, since a search looks up the name of a choice for every item. */
const namesOfChoices = memoize(
  ({ kind, name, choices = [] }: NamedField) =>
    new Map(choices.map((value) => [value, t(`kinds.${kind}.fields.${name}.choices.${value}`, { defaultValue: '' })]))
)

export function choiceWords(field: NamedField, value: string): string {
  if (field.type === 'flag') return fieldWords(field, 'label')
  return namesOfChoices(field).get(value) ?? t('items.newerChoice')
}

export function problemWords(field: NamedField, problem: Exclude<FieldProblem, 'badRepeat'>): string {
  return (problem === 'missing' && fieldWords(field, 'missing')) || t(`items.problems.${problem}`)
}

export const searchFor = createItemSearch(choiceWords)
