import { itemsOfType, type SectionContent } from './content'
import type { Item } from './item'
import type { PersonTest } from './kinds'
import { foldText } from './matching'
import type { Author } from './merge'

const wordsOf = (name: string): string[] =>
  foldText(name)
    .split(/[\s.]+/)
    .filter(Boolean)

/** "Sam" is "Sam Weiss", but "Sam Cho" is not. */
function isSameName(first: string[], second: string[]): boolean {
  const shared = Math.min(first.length, second.length)
  return shared > 0 && first.slice(0, shared).every((word, index) => word === second[index])
}

/** Knows someone by their account where they took a task, and otherwise by name, also in "Anna and Sam". */
export function recognize(person: Author): PersonTest {
  const ownWords = wordsOf(person.name)
  const answers = new Map<string, boolean>()
  return (name = '', accountId) => {
    if (accountId) return accountId === person.accountId
    const answer =
      answers.get(name) ?? name.split(/[,&/+]| (?:and|or) /i).some((each) => isSameName(wordsOf(each), ownWords))
    answers.set(name, answer)
    return answer
  }
}

/** The people that items name, most recently edited first. "Sam" and "sam" are one person. */
export function recentNames<Named extends Item>(
  items: readonly Named[],
  nameOf: (item: Named) => string | undefined
): string[] {
  const latest = new Map<string, { name: string; editedAt: number }>()
  for (const item of items) {
    const name = nameOf(item)
    if (name && item.editedAt >= (latest.get(name.toLowerCase())?.editedAt ?? 0))
      latest.set(name.toLowerCase(), { name, editedAt: item.editedAt })
  }
  return [...latest.values()].sort((first, second) => second.editedAt - first.editedAt).map(({ name }) => name)
}

export function earlierAssignees(content: SectionContent): string[] {
  return recentNames(
    [...itemsOfType(content, 'task'), ...itemsOfType(content, 'bill')],
    ({ data }) => data.assigneeName
  )
}
