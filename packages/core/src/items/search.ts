import type { Day } from '../time'
import { itemsOfType, UNLOADED_CONTENT, type SectionContent } from './content'
import { valuesOn } from './lists'
import { memoize } from './memoize'
import { TEXT_TYPES, type FieldType } from './fields'
import { groupBy } from './groupBy'
import type { Item } from './item'
import { fieldsOf, KINDS, type DoseTimes, type KindItem, type NamedField } from './kinds'
import { holdsEveryWord, queryWords, searchable, type Searchable } from './matching'
import { findLinked } from './restored'
import { choicesIn } from './timesDraft'

const SEARCHED_TYPES = new Set<FieldType>(TEXT_TYPES)

/** Gives a choice as users see it, or the label of a switch that is on. */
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
    if (field.type === 'flag' && value && !field.setByAction && !field.onlyWhenNew)
      return { field, text: wordChoice(field, '') }
    if (typeof value !== 'string') return []
    if (field.type === 'choice') return { field, text: wordChoice(field, value) }
    return SEARCHED_TYPES.has(field.type) ? { field, text: value } : []
  })
}

const contactFieldsOf = memoize((fields: readonly NamedField[]) => fields.filter(({ type }) => type === 'contact'))

/** The names of the contacts that an item links to, such as a prescriber. None for someone without the Directory. */
export function linkedNames(item: KindItem, directory?: SectionContent): { field: NamedField; text: string }[] {
  if (!directory) return []
  const data: Record<string, unknown> = item.data
  return contactFieldsOf(fieldsOf(item.type)).flatMap((field) => {
    const id = data[field.name]
    const contact = typeof id === 'string' && findLinked(directory, 'contact', id)
    return contact ? { field, text: contact.data.name } : []
  })
}

const filesByItem = memoize((content: SectionContent) =>
  groupBy(itemsOfType(content, 'attachment'), ({ data, parentId }) => (data.removed ? null : parentId))
)
const fileText = memoize(({ data }: Item<'attachment'>) => searchable(data.fileName))
const fieldsText = (item: KindItem, wordChoice: WordChoice, day?: Day): Searchable =>
  searchable(...searchedFields(item, wordChoice, day).map(({ text }) => text))
const undatedText = memoize((wordChoice: WordChoice) => memoize((item: KindItem) => fieldsText(item, wordChoice)))

/** An item's fields, and the names of its linked contacts and its attachments. */
export function itemTexts(
  item: KindItem,
  content: SectionContent,
  wordChoice: WordChoice,
  day?: Day,
  directory?: SectionContent
): Searchable[] {
  const fields = KINDS[item.type].valuesOn ? fieldsText(item, wordChoice, day) : undatedText(wordChoice)(item)
  const names = linkedNames(item, directory).map(({ text }) => searchable(text))
  return [fields, ...names, ...(filesByItem(content).get(item.id)?.map(fileText) ?? [])]
}

export type ItemTest = (item: KindItem) => boolean

/** Makes a search for the items that hold every word of a query. Given their section, it reads file names too. */
export function createItemSearch(
  wordChoice: WordChoice
): (query: string, content?: SectionContent, day?: Day, directory?: SectionContent) => ItemTest {
  return (query, content = UNLOADED_CONTENT, day, directory) => {
    const words = queryWords(query)
    return (item) => words.length === 0 || holdsEveryWord(itemTexts(item, content, wordChoice, day, directory), words)
  }
}
