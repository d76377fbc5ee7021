/** Fewer digits than this are a dose or a room, whose punctuation matters: 2.5 is not 25. */
export const SHORTEST_NUMBER = 7
const WRITTEN_NUMBER = /(?:\+ ?)?\(?\d(?:[ ()./-]{0,4}\d){6,}/g

/** Arabic and Persian digits start at a multiple of 16, and those of India's scripts six places later. */
const ARABIC_DIGITS = /[٠-٩۰-۹]/g
const INDIAN_DIGITS = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g
const DASHES = /[\p{Pd}\u2212]/gu
const MARK_AFTER_DIGIT = /(\d)[•·・ー]/g

/** The same text, with digits and what stands between them in ASCII. */
export function withPlainNumbers(text: string): string {
  return text
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(INDIAN_DIGITS, (digit) => String((digit.charCodeAt(0) % 16) - 6))
    .replace(DASHES, '-')
    .replace(MARK_AFTER_DIGIT, '$1-')
}

/** The phone numbers in folded text, as they were written. */
export function writtenNumbers(folded: string): RegExpExecArray[] {
  return [...folded.matchAll(WRITTEN_NUMBER)]
}

/** Digits alone, after a plus if they start with a country code. */
export function bareNumber(written: string): string {
  return written.replace(/\(0\)|[^\d+]/g, '').replace(/^00(?=[1-9]\d{3})/, '+')
}

/** What a typed number may be once its country code is taken off. */
function nationalForms(typed: string): string[] {
  if (/^(\+?1|\+7)/.test(typed)) return [typed.replace(/^\+?\d/, '')]
  return typed.startsWith('+') ? [typed.slice(3), typed.slice(4)] : []
}

/** Tells whether a stored bare number holds a typed one, which may be unfinished. Either may lack the country code. */
export function numberTest(typed: string): (stored: string) => boolean {
  const digits = typed.replace('+', '')
  const national = nationalForms(typed).filter(Boolean)
  // The zero dialed at home gives way to the country code.
  const abroad = /^0\d+$/.test(typed) ? new RegExp(`^\\+\\d{1,3}${typed.slice(1)}`) : undefined
  return (stored) => {
    if (stored.includes(digits)) return true
    if (stored.startsWith('+')) return abroad?.test(stored) ?? false
    const local = stored.startsWith('0') ? stored.slice(1) : stored
    return (
      digits.endsWith(local) ||
      national.some((form) => (form.length < SHORTEST_NUMBER ? local.startsWith(form) : stored.includes(form)))
    )
  }
}
