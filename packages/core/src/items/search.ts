import type { Day } from '../time'
import { itemsOfType, UNLOADED_CONTENT, type SectionContent } from './content'
import { valuesOn } from './lists'
import { memoize } from './memoize'
import { TEXT_TYPES, type FieldType } from './fields'
import { groupBy } from './groupBy'
import type { Item } from './item'
import { fieldsOf, KINDS, type DoseTimes, type KindItem, type NamedField } from './kinds'
import { holdsEveryWord, queryWords, searchable, type Searchable } from './matching'
import { choicesIn } from './timesDraft'

const SEARCHED_TYPES = new Set<FieldType>(TEXT_TYPES)

/** Gives a choice as users see it. */
export type WordChoice = (field: NamedField, value: string) => string

/** All of an item that a search may match or quote. A secret is never among it, and of its doses only that of `day`. */
export function searchedFields(
  item: KindItem,
  wordChoice: WordChoice,
  day?: Day
): { field: NamedField; text: string }[] {
  const values = valuesOn(item, day)
  return fieldsOf(item.type).flatMap((field) => {
    const value = values[field.name]
    if (field.type === 'times' && value)
      return {
        field,
        text: choicesIn(value as DoseTimes)
          .map((choice) => wordChoice(field, choice))
          .join(', '),
      }
    if (typeof value !== 'string') return []
    if (field.type === 'choice') return { field, text: wordChoice(field, value) }
    return SEARCHED_TYPES.has(field.type) ? { field, text: value } : []
  })
}

const filesByItem = memoize((content: SectionContent) =>
  groupBy(itemsOfType(content, 'attachment'), ({ data, parentId }) => (data.removed ? null : parentId))
)
const fileText = memoize(({ data }: Item<'attachment'>) => searchable(data.fileName))
const fieldsText = (item: KindItem, wordChoice: WordChoice, day?: Day): Searchable =>
  searchable(...searchedFields(item, wordChoice, day).map(({ text }) => text))
const undatedText = memoize((wordChoice: WordChoice) => memoize((item: KindItem) => fieldsText(item, wordChoice)))

/** An item's fields, and the names of its attachments. */
export function itemTexts(item: KindItem, content: SectionContent, wordChoice: WordChoice, day?: Day): Searchable[] {
  const fields = KINDS[item.type].valuesOn ? fieldsText(item, wordChoice, day) : undatedText(wordChoice)(item)
  return [fields, ...(filesByItem(content).get(item.id)?.map(fileText) ?? [])]
}

export type ItemTest = (item: KindItem) => boolean

/** Makes a search for the items that hold every word of a query. Given their section, it reads file names too. */
export function createItemSearch(
  wordChoice: WordChoice
): (query: string, content?: SectionContent, day?: Day) => ItemTest {
  return (query, content = UNLOADED_CONTENT, day) => {
    const words = queryWords(query)
    return (item) => words.length === 0 || holdsEveryWord(itemTexts(item, content, wordChoice, day), words)
  }
}
