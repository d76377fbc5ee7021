import { memoize } from './content'
import { TEXT_TYPES, type FieldType } from './fields'
import { fieldsOf, type KindItem, type NamedField } from './kinds'

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' }
const SEARCHED_TYPES = new Set<FieldType>(TEXT_TYPES)

/** Text as it is compared: without case, accents or apostrophes, which phones type in several shapes. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʼßæœøłđıς]/g, (character) => PLAIN_LETTERS[character] ?? '')
}

export function queryWords(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean)
}

export type ItemTest = (item: KindItem) => boolean

/**
 * Makes a search that finds the items holding every word of a query. It never looks at a secret. `wordChoice` gives a
 * choice as users see it.
 */
export function createItemSearch(
  wordChoice: (field: NamedField, value: string) => string
): (query: string) => ItemTest {
  const searchableText = memoize((item: KindItem) => {
    const texts = fieldsOf(item.type).flatMap((field) => {
      const value = item.data[field.name]
      if (typeof value !== 'string') return []
      if (field.type === 'choice') return wordChoice(field, value)
      return SEARCHED_TYPES.has(field.type) ? value : []
    })
    return foldText(texts.join('\n'))
  })
  return (query) => {
    const words = queryWords(query)
    return (item) => words.every((word) => searchableText(item).includes(word))
  }
}
