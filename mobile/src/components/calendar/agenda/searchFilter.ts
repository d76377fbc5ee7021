import type { Details, OccurrenceFilter } from '@tendfold/core/calendar'
import { foldText, memoize } from '@tendfold/core/items'

const textOf = memoize(({ title, location, notes }: Details) => foldText([title, location, notes].join('\n')))

/** Finds the occurrences that hold every word of a query. */
export function searchFilter(query: string): OccurrenceFilter | undefined {
  if (query === '') return undefined
  const words = foldText(query).split(/\s+/)
  return ({ details }) => words.every((word) => textOf(details).includes(word))
}
