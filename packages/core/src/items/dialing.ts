import { withoutInvisible } from './formats'
import { SHORTEST_NUMBER, withPlainNumbers } from './phoneMatching'

const KEYPAD = '22233344455566677778889999'
const SHORTEST_CODE = 3
/** Fifteen digits, after the 011 that leaves North America. More are two numbers run together. */
const LONGEST_NUMBER = 18

const REMARK = /\((?!x|ext)[^()\p{L}]*\p{L}[^()]*\)/giu
const HOURS_OR_FLOOR = / (?:24\/7|24[ -]?h(?:ou)?rs?|\d\d?(?:st|nd|rd|th|am|pm))\b/gi
const CLOCK_TIMES = /\b(?:\d\d?-)?\d\d?:[0-5]\d(?:-\d\d?(?::[0-5]\d)?)?\b/g
/** The "9-5" of "Mon-Fri 9-5". */
const OPENING_HOURS =
  /\b(?:mon|tues?|wed|thu(?:rs)?|fri|sat|sun|m-f|[a-z]{3,6}days?|daily|open|hours)[.,:]? [1-9]\d? ?(?:-|to) ?\d\d?(?![\d-])/gi
/** A room's number, if a whole phone number follows it. In "Her room 555 010 0142", none does. */
const ROOM =
  /\b(?:room|rm|suite|ste|apt|unit|ward|bed|floor|building|bldg)\.? #?[1-9]\d{0,4}(?= (?:[ ()+.-]{0,3}\d){9})/gi
const TOLL_FREE_WORD = /(?<!\d[ .-]?)((?:\+?1[ .-]?)?\(?8(?:00|33|44|55|66|77|88))\)?[ .-]?([a-z](?:-?[a-z\d]){6,})/gi
/** A word in place of the last four digits, as in "(212) 555 CARE". */
const LOCAL_WORD = /(\([2-9]\d\d\) ?\d{3}|(?<!\d[ .-]?)[2-9]\d\d[ .-]\d{3}(?=-|.[A-Z]{4}))[ .-]([A-Za-z]{4})\b/g
/** The zero of "+44 (0)20", which is dialed only inside the country. */
const HOME_ZERO = /((?:\+|\b0)[\d ]{1,7}?)\)?[ .-]?\(0\)[ .-]?/g
/** The slash of "030/123456" or "+49 69900 / 09123". Too few digits come before it to be a number of their own. */
const AREA_CODE_SLASH = /(?<![\d+][ ().-]{0,4})((?:\+|00)(?:\d ?){2,8}|0(?:\d ?){1,5}|\d[\d ]{0,4}\d)\/ ?/g

const wall = (): string => '|'
const kept = (start: string): string => start
const spelled = (digits: string, word: string): string => `${digits}-${word.toUpperCase()}`

/** What replaces each pattern, given its groups, before numbers are looked for. No number runs across a wall. */
const REWRITES: [RegExp, (first: string, second: string) => string][] = [
  [/\[(\d+)\]/g, (digits) => `(${digits})`],
  [/\+ (?=\d)/g, () => '+'],
  [REMARK, wall],
  [CLOCK_TIMES, wall],
  [OPENING_HOURS, wall],
  [HOURS_OR_FLOOR, wall],
  [ROOM, wall],
  [TOLL_FREE_WORD, spelled],
  [LOCAL_WORD, spelled],
  [HOME_ZERO, kept],
  [AREA_CODE_SLASH, kept],
]

/** Its length is fixed, so it ends after ten digits whatever follows. */
const NORTH_AMERICAN = /(?:\+?1[ .-]{0,3})?\(?[2-9]\d\d[ )./-]{0,4}\d{3}[ ./-]{0,3}\d{4}(?!\d)/
const STAR_CODE = /\*\d{2,5}(?![ ).-]*\d)/
/** Digits with their punctuation, and the capitals of "212-555-HELP". */
const ANY_OTHER = /\+?\(?\d(?:[ ().-]{0,4}\d)*(?:-[A-Z\d]+\b)*/
const EXTENSION = /[ ,(-]{0,3}(?:[xX#]|(?:ext|Ext|EXT)(?:ension|n)?)[ .:#-]{0,3}(\d+)/
/** Keys to press once the call is answered, as address books store them: a comma pauses, and a semicolon waits. */
const KEYS_AFTER = /,{2,9} ?\d(?:,{0,9}[\d#*])*|(?:[,;]\d{1,6}(?![ .-]?\d)#?)+/
const NUMBER = new RegExp(
  `(${NORTH_AMERICAN.source}|${STAR_CODE.source}|${ANY_OTHER.source})(?:${EXTENSION.source}|(${KEYS_AFTER.source}))?`,
  'g'
)

export interface DialableNumber {
  /** What to open, such as `tel:2125550199`. */
  address: string
  /** The number as it was written, with the words that go with it: "Fax 212-555-0199". */
  written: string
}

function onKeypad(text: string): string {
  return text.replace(/[A-Z]/g, (letter) => KEYPAD.charAt(letter.charCodeAt(0) - 65))
}

/** Each replacement is padded to the length of what it replaces, so that a number keeps its place in the line. */
function rewritten(line: string): string {
  return REWRITES.reduce(
    (text, [pattern, rewrite]) =>
      text.replace(pattern, (found, first: string, second: string) => rewrite(first, second).padStart(found.length)),
    line
  )
}

function numbersInLine(line: string): DialableNumber[] {
  const all = [...rewritten(line).matchAll(NUMBER)]
    .map(({ 0: whole, 1: number = '', 2: extension, 3: keys = '', index: start }) => ({
      digits: onKeypad(number).replace(/[^\d+*]/g, ''),
      after: extension ? `,${extension}` : keys.replace(' ', '').replace(/#/g, '%23'),
      start,
      end: start + whole.length,
    }))
    .filter(({ digits }) => digits.length >= SHORTEST_CODE && digits.length <= LONGEST_NUMBER)
  // Beside a full number, a short code is more likely a room.
  const full = all.filter(({ digits }) => digits.length >= SHORTEST_NUMBER)
  const numbers = full.length > 0 ? full : all.slice(0, 1)
  // Labels come before their numbers in "Fax 555-0199, phone 555-0142", and after them in "555-0199 (fax), 555-0142".
  const labelsLead = /\p{L}/u.test(line.slice(0, numbers[0]?.start))
  const cuts = [
    0,
    ...(labelsLead ? numbers.slice(0, -1).map(({ end }) => end) : numbers.slice(1).map(({ start }) => start)),
  ]
  return numbers.map(({ digits, after }, index) => ({
    address: `tel:${digits}${after}`,
    written: line.slice(cuts[index], cuts[index + 1]).replace(/^[ ,;/]+|[ ,;/]{1,9}$/g, ''),
  }))
}

/** Every different phone number in a text, as people write them. */
export function dialableNumbers(text: string): DialableNumber[] {
  const lines = withPlainNumbers(withoutInvisible(text.normalize('NFKC'))).split('\n')
  const seen = new Set<string>()
  return lines.flatMap(numbersInLine).filter(({ address }) => !seen.has(address) && seen.add(address))
}

/** The `tel:` address of the first number in a text. Undefined if there is none. */
export function dialAddress(text: string): string | undefined {
  return dialableNumbers(text)[0]?.address
}
