import { withoutInvisible } from './formats'
import { SHORTEST_NUMBER, withPlainNumbers } from './phoneMatching'

const KEYPAD = '22233344455566677778889999'
const SHORTEST_CODE = 3
/** Fifteen digits, after the 011 that leaves North America. More are two numbers run together. */
const LONGEST_NUMBER = 18

const REMARK = /\((?!x|ext)[^()\p{L}]*\p{L}[^()]*\)/giu
/** Digits that stand beside a number and are no part of it. */
const HOURS_OR_PLACE =
  / (?:24\/7|24[ -]?h(?:ou)?rs?|\d\d?(?:st|nd|rd|th|am|pm))\b|\b(?:room|suite|apt|unit)\.? \d+(?= \S{10})/gi
const TOLL_FREE_WORD = /^((?:\+?1[ .-]?)?\(?8(?:00|33|44|55|66|77|88))\)?[ .-]?([a-z](?:-?[a-z\d]){6,})/i
/** Its length is fixed, so it ends after ten digits whatever follows. */
const NORTH_AMERICAN = /(?:\+?1[ .-]{0,3})?\(?[2-9]\d\d[ )./-]{0,4}\d{3}[ ./-]{0,3}\d{4}(?!\d)/
const STAR_CODE = /\*\d{2,5}(?![ ).-]*\d)/
/** Digits with their punctuation, and the capitals of "212-555-HELP". */
const ANY_OTHER = /\+?\(?\d(?:[ ().-]{0,4}\d)*(?:-[A-Z\d]+\b)*/
const EXTENSION = /[ ,(-]{0,3}(?:[xX#]|(?:ext|Ext|EXT)(?:ension|n)?)[ .:#-]{0,3}(\d+)/
const NUMBER = new RegExp(
  `(${NORTH_AMERICAN.source}|${STAR_CODE.source}|${ANY_OTHER.source})(?:${EXTENSION.source})?`,
  'g'
)

function onKeypad(text: string): string {
  return text.replace(/[A-Z]/g, (letter) => KEYPAD.charAt(letter.charCodeAt(0) - 65))
}

/** The `tel:` address for a phone number as people write one. Undefined if there is no number in the text. */
export function dialAddress(text: string): string | undefined {
  const plain = withPlainNumbers(withoutInvisible(text.normalize('NFKC')))
    .replace(/\[(\d+)\]/g, '($1)')
    .replace(REMARK, ';')
    .replace(HOURS_OR_PLACE, ';')
    .replace(TOLL_FREE_WORD, (_written, code: string, word: string) => `${code}-${word.toUpperCase()}`)
    // "+44 (0)20" drops its zero, and the slash of "030/123456" only ends the area code.
    .replace(/\+ ?(\d+) ?(?:\(0\))?/, '+$1')
    .replace(/^(\D*\d[\d ]{1,6})\//, '$1')
  const numbers = [...plain.matchAll(NUMBER)]
    .map(([, written = '', extension]) => ({ digits: onKeypad(written).replace(/[^\d+*]/g, ''), extension }))
    .filter(({ digits }) => digits.length >= SHORTEST_CODE && digits.length <= LONGEST_NUMBER)
  // A full number comes before a short code, which could also be a room.
  const found = numbers.find(({ digits }) => digits.length >= SHORTEST_NUMBER) ?? numbers[0]
  return found && `tel:${found.digits}${found.extension ? `,${found.extension}` : ''}`
}
