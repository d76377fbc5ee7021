import { SHORTEST_NUMBER } from './phoneMatching'

/** One of a contact's numbers. They are stored as text, one to a line: "Mobile: 555-0142". A label is optional. */
export interface LabelledNumber {
  label: string
  number: string
}

function readLine(line: string): LabelledNumber {
  const [, label = '', number = ''] = /^([^:]+):(?: |$)(.*)$/.exec(line) ?? []
  // In "555-0142, hours: 9 to 5", what stands before the colon is no label.
  const isLabel = label !== '' && label.replace(/\P{Nd}/gu, '').length < SHORTEST_NUMBER
  return isLabel ? { label, number } : { label: '', number: line }
}

/** Empty text gives one empty number, for a form to start with. */
export function readNumbers(text: string): LabelledNumber[] {
  return text.split(/\r?\n/).map(readLine)
}

export function writeNumbers(numbers: readonly LabelledNumber[]): string {
  const lines = numbers.map(({ label, number }) => (label.trim() ? `${label.trim()}: ${number}` : number).trim())
  return lines.filter(Boolean).join('\n')
}

export const isFax = (words: string): boolean => /\b(?:tele)?fax\b/i.test(words)
