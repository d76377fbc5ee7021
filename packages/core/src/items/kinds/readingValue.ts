import { withoutInvisible } from '../formats'
import { withPlainNumbers } from '../phoneMatching'

export type ReadingProblem = 'badNumber' | 'ambiguousComma' | 'badPressure' | 'badPulse'

/** What was typed in its stored form, or why it cannot be read. How high or low it is, is never a problem. */
export type ParsedValue = { value: string; problem?: undefined } | { value?: undefined; problem: ReadingProblem }

const DECIMALS_OF_FRACTIONS: Record<string, string> = { '1/4': '25', '1/2': '5', '3/4': '75' }

/** Plain digits and single spaces, without the unit if that was typed after the number. */
export function tidyNumbers(typed: string, unit = ''): string {
  const plainOf = (text: string): string =>
    withPlainNumbers(withoutInvisible(text).normalize('NFKC')).toLowerCase().trim()
  // Normalizing spells ½ as 1⁄2, so without the space 98½ would become 981⁄2.
  const text = plainOf(typed.replace(/\p{No}/gu, ' $&'))
  const suffix = plainOf(unit)
  const hasUnit = /^\D/.test(suffix) && text.endsWith(suffix)
  return (hasUnit ? text.slice(0, -suffix.length) : text)
    .replace(/\s+/g, ' ')
    .replace(/ ?[/⁄] ?/g, '/')
    .trim()
}

/** Reads "98.6", "98,6", "½" and "150 1/2". */
export function parseNumber(typed: string, unit?: string): ParsedValue {
  const text = tidyNumbers(typed, unit)
  // "1,200" is twelve hundred to some people and 1.2 to others.
  if (/^[1-9]\d{0,2},\d{3}$/.test(text)) return { problem: 'ambiguousComma' }
  if (/^\d+$/.test(text)) return { value: text }
  const [, whole, part = ''] = /^(\d*)[.,٫](\d+)$/.exec(text) ?? /^(?:(\d+) )?(1\/[24]|3\/4)$/.exec(text) ?? []
  return part === '' ? { problem: 'badNumber' } : { value: `${whole || 0}.${DECIMALS_OF_FRACTIONS[part] ?? part}` }
}

/** Reads "120/80", "120 / 80" and "120 over 80", which is what dictation writes. */
export function parsePressure(typed: string): ParsedValue {
  const value = tidyNumbers(typed, 'mmHg').replace(' over ', '/')
  return /^\d{1,3}\/\d{1,3}$/.test(value) ? { value } : { problem: 'badPressure' }
}

export function parsePulse(typed: string): ParsedValue {
  const value = tidyNumbers(typed, 'bpm')
  return /^\d{1,3}$/.test(value) ? { value } : { problem: 'badPulse' }
}
