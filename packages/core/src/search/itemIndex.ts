import {
  foldText,
  isKindItem,
  itemTexts,
  memoize,
  queryWords,
  titleOf,
  type KindItem,
  type Searchable,
  type SectionContent,
  type WordChoice,
} from '../items'
import { inSlices } from '../pacing'
import type { Day } from '../time'
import { bestMatches, narrowing, rankedTitle, type SectionIndex } from './sectionIndex'

interface IndexedItem {
  item: KindItem
  title: string
  texts: Searchable[]
}

const foldedTitle = memoize((item: KindItem) => rankedTitle(foldText(titleOf(item))))

function byTitle(first: IndexedItem, second: IndexedItem): number {
  return (first.title === second.title ? first.item.id < second.item.id : first.title < second.title) ? -1 : 1
}

/** Prepares any section but the Calendar, without holding up the screen. */
export async function indexItems(
  content: SectionContent,
  wordChoice: WordChoice,
  day?: Day,
  directory?: SectionContent
): Promise<SectionIndex> {
  const entries: IndexedItem[] = []
  await inSlices(content.entries.values(), (item) => {
    if (!isKindItem(item) || item.isConflictCopy || item.data.removed) return
    entries.push({ item, title: foldedTitle(item), texts: itemTexts(item, content, wordChoice, day, directory) })
  })
  const matching = narrowing(entries)
  return {
    find(query, count) {
      const words = queryWords(query)
      return bestMatches(matching(words), words, count, byTitle).map(({ item }) => ({ key: item.id, item }))
    },
  }
}
