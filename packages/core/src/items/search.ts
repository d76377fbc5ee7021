import { itemsOfType, UNLOADED_CONTENT, type SectionContent } from './content'
import { memoize } from './memoize'
import { TEXT_TYPES, type FieldType } from './fields'
import { groupBy } from './groupBy'
import type { Item } from './item'
import { fieldsOf, type KindItem, type NamedField } from './kinds'
import { holdsEveryWord, queryWords, searchable, type Searchable } from './matching'

const SEARCHED_TYPES = new Set<FieldType>(TEXT_TYPES)

/** Gives a choice as users see it. */
export type WordChoice = (field: NamedField, value: string) => string

/** All of an item that a search may match or quote. A secret is never among it. */
export function searchedFields(item: KindItem, wordChoice: WordChoice): { field: NamedField; text: string }[] {
  return fieldsOf(item.type).flatMap((field) => {
    const value = item.data[field.name]
    if (typeof value !== 'string') return []
    if (field.type === 'choice') return { field, text: wordChoice(field, value) }
    return SEARCHED_TYPES.has(field.type) ? { field, text: value } : []
  })
}

const filesByItem = memoize((content: SectionContent) =>
  groupBy(itemsOfType(content, 'attachment'), ({ data, parentId }) => (data.removed ? null : parentId))
)
const fileText = memoize(({ data }: Item<'attachment'>) => searchable(data.fileName))
const fieldsText = memoize((wordChoice: WordChoice) =>
  memoize((item: KindItem) => searchable(...searchedFields(item, wordChoice).map(({ text }) => text)))
)

/** An item's fields, and the names of its attachments. */
export function itemTexts(item: KindItem, content: SectionContent, wordChoice: WordChoice): Searchable[] {
  return [fieldsText(wordChoice)(item), ...(filesByItem(content).get(item.id)?.map(fileText) ?? [])]
}

export type ItemTest = (item: KindItem) => boolean

/** Makes a search for the items that hold every word of a query. Given their section, it reads file names too. */
export function createItemSearch(wordChoice: WordChoice): (query: string, content?: SectionContent) => ItemTest {
  return (query, content = UNLOADED_CONTENT) => {
    const words = queryWords(query)
    return (item) => words.length === 0 || holdsEveryWord(itemTexts(item, content, wordChoice), words)
  }
}
