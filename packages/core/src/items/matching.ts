import { bareNumber, numberTest, withPlainNumbers, writtenNumbers } from './phoneMatching'

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
}
const QUOTES = /['‘’‚ʼʻ`´′"“”„«»]/g
/** Accents, the optional vowel marks of Hebrew and Arabic, and what comes along unseen with copied text. */
const UNSPOKEN = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1-\u05c2]|[\u064b-\u065f]|\u0640|\p{Cf}/gu
/** Most text: only its case needs folding. */
const PLAIN_ASCII = /^[\n !#-&(-_a-~]*$/
const PART_OF_NUMBER = /^[\d+()./-]+$/
const FEWEST_DIGITS = 3

/** Text as it is compared: without case, accents or apostrophes, which phones type in several shapes. */
export function foldText(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.toLowerCase()
  const letters = text
    .replace(QUOTES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(UNSPOKEN, '')
    .replace(/[ßæœøłđðþħıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
  return withPlainNumbers(letters)
}

/** Text that is ready to be searched many times. */
export interface Searchable {
  folded: string
  numbers: readonly string[]
}

export function searchable(...texts: string[]): Searchable {
  const folded = foldText(texts.join('\n'))
  return { folded, numbers: writtenNumbers(folded).map(([written]) => bareNumber(written)) }
}

export interface QueryWord {
  folded: string
  /** Set when the word, alone or with those beside it, could be part of a phone number. */
  isInNumber?(stored: string): boolean
}

function numberAround(words: string[], index: number): string {
  let [start, end] = [index, index + 1]
  while (PART_OF_NUMBER.test(words[start - 1] ?? '')) start--
  while (PART_OF_NUMBER.test(words[end] ?? '')) end++
  return words.slice(start, end).join('')
}

export function queryWords(query: string): QueryWord[] {
  const words = foldText(query)
    .split(/[\s,;、،]+/)
    .filter(Boolean)
  return words.map((folded, index) => {
    if (!PART_OF_NUMBER.test(folded)) return { folded }
    const numbers = new Set([folded, numberAround(words, index)].map(bareNumber))
    const tests = [...numbers].filter(({ length }) => length >= FEWEST_DIGITS).map(numberTest)
    return { folded, isInNumber: (stored) => tests.some((test) => test(stored)) }
  })
}

export function holdsWord({ folded, numbers }: Searchable, word: QueryWord): boolean {
  return folded.includes(word.folded) || (word.isInNumber !== undefined && numbers.some(word.isInNumber))
}

/** Each word may be in any of the texts. */
export function holdsEveryWord(texts: readonly Searchable[], words: readonly QueryWord[]): boolean {
  return words.every((word) => texts.some((text) => holdsWord(text, word)))
}
