import type { Occurrence } from '../calendar'
import { holdsEveryWord, joinWords, type KindItem, type QueryWord, type Searchable } from '../items'

export type Found = { key: string } & ({ item: KindItem } | { occurrence: Occurrence })

/** A section whose text is prepared. It lives in memory only. */
export interface SectionIndex {
  /** The best `count` matches. */
  find(query: string, count: number, now: number): Found[]
}

/**
 * Whether the new query can match only what the earlier one did, as "cardio" does after "card". Phone numbers are the
 * exception: further digits can reveal a country code, and so match more.
 */
function findsNoMore(words: QueryWord[], earlier: QueryWord[]): boolean {
  const narrows = ({ forms, isInNumber }: QueryWord, former: QueryWord): boolean =>
    !isInNumber && forms.every((form) => former.forms.some((shorter) => form.includes(shorter)))
  return earlier.every((former) => words.some((word) => narrows(word, former)))
}

/** Makes a function that filters entries by a query. While the user types on, it searches only its last result. */
export function narrowing<Entry extends { texts: readonly Searchable[] }>(
  entries: Entry[]
): (words: QueryWord[]) => Entry[] {
  let last = { words: [] as QueryWord[], matches: entries }
  return (words) => {
    if (words.length === 0) return []
    const candidates = findsNoMore(words, last.words) ? last.matches : entries
    last = { words, matches: candidates.filter(({ texts }) => holdsEveryWord(texts, words)) }
    return last.matches
  }
}

/** The same as `values.sort(compare).slice(0, count)`, without the cost of sorting them all. */
function firstInOrder<Value>(
  values: Value[],
  count: number,
  compare: (first: Value, second: Value) => number
): Value[] {
  if (count <= 0) return []
  let kept: Value[] = []
  let worst: Value | undefined
  for (const value of values) {
    if (worst !== undefined && compare(value, worst) >= 0) continue
    if (kept.push(value) < 2 * count) continue
    kept = kept.sort(compare).slice(0, count)
    worst = kept[count - 1]
  }
  return kept.sort(compare).slice(0, count)
}

/** A folded title as `bestMatches` reads it, in both of its spellings. */
export const rankedTitle = (folded: string): string => `${folded}\n${joinWords(folded)}`

/** Matches in a title come before the others. */
export function bestMatches<Entry extends { title: string }>(
  matches: Entry[],
  words: QueryWord[],
  count: number,
  compare: (first: Entry, second: Entry) => number
): Entry[] {
  const named: Entry[] = []
  const others: Entry[] = []
  const isNamed = ({ title }: Entry): boolean => words.every(({ forms }) => forms.some((form) => title.includes(form)))
  for (const match of matches) (isNamed(match) ? named : others).push(match)
  return [...firstInOrder(named, count, compare), ...firstInOrder(others, count - named.length, compare)]
}
