import { foldText, holdsWord, joinWords, searchable, type QueryWord } from '../items'
import { bareNumber, writtenNumbers } from '../items/phoneMatching'

const BEFORE_MATCH = 30
const EXCERPT_LENGTH = 100

type Span = [start: number, end: number]

export interface TextRun {
  text: string
  matched: boolean
}

/**
 * Converts an index in `foldText(text)` to the index in `text`. The two differ where folding drops an accent or turns
 * "ß" into "ss". It takes the last index that fits, so that an accent stays with its letter.
 */
function unfoldedPlace(text: string, place: number): number {
  let [low, high] = [0, text.length]
  while (low < high) {
    const middle = Math.ceil((low + high) / 2)
    if (foldText(text.slice(0, middle)).length <= place) low = middle
    else high = middle - 1
  }
  return low
}

/** Where "xray" is in "chest x-ray". */
function joinedSpan(folded: string, { forms }: QueryWord): Span | undefined {
  const joined = joinWords(folded)
  const form = forms.find((each) => joined.includes(each))
  if (!form) return undefined
  // Joining only takes characters out, so walking both texts gives the place of each one that is left.
  const places: number[] = []
  for (let place = 0; place < folded.length; place++) if (folded[place] === joined[places.length]) places.push(place)
  const start = joined.indexOf(form)
  return [places[start] ?? 0, (places[start + form.length - 1] ?? 0) + 1]
}

function foldedSpan(folded: string, word: QueryWord): Span | undefined {
  const number = word.isInNumber && writtenNumbers(folded).find(([written]) => word.isInNumber?.(bareNumber(written)))
  if (number) return [number.index, number.index + number[0].length]
  const plain = word.forms.find((form) => folded.includes(form))
  return plain ? [folded.indexOf(plain), folded.indexOf(plain) + plain.length] : joinedSpan(folded, word)
}

function matchedSpans(text: string, words: readonly QueryWord[]): Span[] {
  const folded = foldText(text)
  return words
    .flatMap((word): Span[] => {
      const span = foldedSpan(folded, word)
      return span ? [[unfoldedPlace(text, span[0]), unfoldedPlace(text, span[1])]] : []
    })
    .sort(([first], [second]) => first - second)
}

/** Cuts a text into runs, so that the first match of each query word can be highlighted. */
export function highlightMatches(text: string, words: readonly QueryWord[]): TextRun[] {
  const runs: TextRun[] = []
  let done = 0
  for (const [start, end] of matchedSpans(text, words)) {
    runs.push({ text: text.slice(done, start), matched: false })
    runs.push({ text: text.slice(Math.max(start, done), end), matched: true })
    done = Math.max(done, end)
  }
  return [...runs, { text: text.slice(done), matched: false }].filter((run) => run.text !== '')
}

/** A line or two of a text, around its first match. */
export function excerptOf(whole: string, words: readonly QueryWord[]): string {
  const text = whole.replace(/\s*\n\s*/g, ' · ')
  if (text.length <= EXCERPT_LENGTH) return text
  const [match = 0] = matchedSpans(text, words)[0] ?? []
  const start = Math.max(0, match - BEFORE_MATCH)
  const end = start + EXCERPT_LENGTH
  const lead = start > 0 ? `…${text.slice(start, match).replace(/^\S*\s|^[\udc00-\udfff]/, '')}` : text.slice(0, match)
  return lead + (end < text.length ? `${text.slice(match, end).replace(/[\ud800-\udbff]$/, '')}…` : text.slice(match))
}

/**
 * The lines to show under a result so that the user sees why it matched: for each query word that is not already in the
 * text `shown`, an excerpt of the first line that has it.
 */
export function linesExplaining<Line extends { text: string }>(
  shown: string,
  lines: readonly Line[],
  words: readonly QueryWord[]
): Line[] {
  let unexplained = words
  function explainWith(text: string): QueryWord[] {
    if (unexplained.length === 0) return []
    const prepared = searchable(text)
    const held = unexplained.filter((word) => holdsWord(prepared, word))
    unexplained = unexplained.filter((word) => !held.includes(word))
    return held
  }
  explainWith(shown)
  return lines.flatMap((line) => {
    const held = explainWith(line.text)
    return held.length > 0 ? { ...line, text: excerptOf(line.text, held) } : []
  })
}
