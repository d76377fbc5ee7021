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

/** Folded text without the breaks that people make or leave out as they like: "x-ray, 20 mg" becomes "xray, 20mg". */
export const joinWords = (folded: string): string => folded.replace(/([a-z])-(?=[a-z\d])|(\d)[ -](?=[a-z])/g, '$1$2')

/** A word's English singular, or its plural where that does not simply add to it. Short words are left alone. */
function otherNumberOf(word: string): string {
  if (!/[a-z]{5}$/.test(word)) return word
  if (/[^aeiou]y$/.test(word)) return word.replace(/y$/, 'ies')
  return word.endsWith('ies') ? word.replace(/ies$/, 'y') : word.replace(/(ss|x|ch|sh)es$|([^siu])s$/, '$1$2')
}

function formsOf(folded: string): string[] {
  const spellings = [folded, joinWords(folded), folded.replace(/([a-z])-(?=[a-z])/g, '$1 ')]
  return [...new Set([...spellings, ...spellings.map(otherNumberOf)])]
}

/** Text that is ready to be searched many times. */
export interface Searchable {
  folded: string
  /** See `joinWords`. Empty if that changes nothing. */
  joined: string
  numbers: readonly string[]
}

export function searchable(...texts: string[]): Searchable {
  const folded = foldText(texts.join('\n'))
  const joined = joinWords(folded)
  return {
    folded,
    joined: joined === folded ? '' : joined,
    numbers: writtenNumbers(folded).map(([written]) => bareNumber(written)),
  }
}

export interface QueryWord {
  /** The word as it was typed, folded, and then its other spellings. Any of them is a match. */
  forms: string[]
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
    if (!PART_OF_NUMBER.test(folded)) return { forms: formsOf(folded) }
    const numbers = new Set([folded, numberAround(words, index)].map(bareNumber))
    const tests = [...numbers].filter(({ length }) => length >= FEWEST_DIGITS).map(numberTest)
    return { forms: [folded], isInNumber: (stored) => tests.some((test) => test(stored)) }
  })
}

export function holdsWord({ folded, joined, numbers }: Searchable, word: QueryWord): boolean {
  for (const form of word.forms) if (folded.includes(form) || joined.includes(form)) return true
  return word.isInNumber !== undefined && numbers.some(word.isInNumber)
}

/** Each word may be in any of the texts. */
export function holdsEveryWord(texts: readonly Searchable[], words: readonly QueryWord[]): boolean {
  return words.every((word) => texts.some((text) => holdsWord(text, word)))
}
