import { checkItem, fieldsOf, type ItemDraft, type KindName } from '@tendfold/core/items'
import { problemWords } from './fieldWords'

/** What is wrong, in words, by field name. Empty when the draft can be saved. */
export function itemProblems(kind: KindName, draft: ItemDraft): Record<string, string> {
  const problems = checkItem(kind, draft)
  return Object.fromEntries(
    fieldsOf(kind).flatMap((field) => {
      const problem = problems[field.name]
      return problem ? [[field.name, problemWords(field, problem)]] : []
    })
  )
}
