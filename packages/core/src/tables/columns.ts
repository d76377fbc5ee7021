import type { FieldType, KindName, NamedField } from '../items'
import { isFilled, type CellRow } from './cells'
import { tableFieldsOf, wordKeyOf, type TableWords } from './vocabulary'

/** Where a column goes: into a field, into the notes under its heading, or nowhere. */
export type ColumnUse = NamedField | 'notes' | 'leftOut'

export interface Column {
  index: number
  /** Empty if it has none. */
  heading: string
  /** Its first value. Absent if the whole column is empty. */
  example?: string
  mayHoldSecret: boolean
  use: ColumnUse
}

/** Several columns can fill a field of these types, as a first and a last name do. */
const JOINABLE_TYPES: readonly FieldType[] = ['line', 'name', 'notes', 'address']

/** A unit that a heading gives once for its whole column, as in "Dose (mg)". */
export const HEADING_UNIT = /[([]\s*(mg|mcg|[µμ]g|g|ml|iu|meq|units?)\s*[)\]]/i

export function notesFieldOf(kind: KindName): NamedField | undefined {
  return tableFieldsOf(kind).find(({ type }) => type === 'notes')
}

export function knownHeadingsOf(kind: KindName, words: TableWords): Set<string> {
  const headings = tableFieldsOf(kind).flatMap((field) => [...words.headingsOf(field), ...words.partsOf(field)])
  return new Set(headings.map(wordKeyOf))
}

/** By column index. Of two columns that name one field, the likelier heading gets it. */
export function matchFields(kind: KindName, headings: string[], words: TableWords): Map<number, NamedField> {
  const keys = headings.map((heading) => wordKeyOf(heading.replace(HEADING_UNIT, '')))
  const matched = new Map<number, NamedField>()
  const freeColumnsNamed = (names: readonly string[]): number[] =>
    names.map((name) => keys.indexOf(wordKeyOf(name))).filter((index) => index >= 0 && !matched.has(index))
  for (const field of tableFieldsOf(kind)) {
    const whole = freeColumnsNamed(words.headingsOf(field)).slice(0, 1)
    // A full name beside its parts says the same twice, whereas a dose or an address goes on in its parts.
    const parts = field.type === 'name' && whole.length > 0 ? [] : freeColumnsNamed(words.partsOf(field))
    for (const index of [...whole, ...parts]) matched.set(index, field)
  }
  return matched
}

function spareUseOf(kind: KindName, mayHoldSecret: boolean): ColumnUse {
  return mayHoldSecret || !notesFieldOf(kind) ? 'leftOut' : 'notes'
}

/** Notes are shown, searched and printed, so in a table of accounts only a column known to be harmless goes there. */
export function describeColumn(
  { index, heading, field }: { index: number; heading: string; field?: NamedField },
  { kind, rows }: { kind: KindName; rows: CellRow[] },
  words: TableWords
): Column {
  const values = rows.map(({ cells }) => cells[index]).filter(isFilled)
  const column = { index, heading, example: values[0] }
  if (field) return { ...column, mayHoldSecret: field.type === 'secret', use: field }
  const isHarmless = words.harmlessHeadings.map(wordKeyOf).includes(wordKeyOf(heading))
  const isAmongSecrets = tableFieldsOf(kind).some(({ type }) => type === 'secret')
  const spacedHeading = heading.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/[_\d]/g, ' ')
  const isSuspect = isAmongSecrets || words.secretHeading.test(heading) || words.secretHeading.test(spacedHeading)
  const mayHoldSecret = (isSuspect && !isHarmless) || values.some((value) => words.secretCell.test(value))
  return { ...column, mayHoldSecret, use: spareUseOf(kind, mayHoldSecret) }
}

/** Every column's use once the user has given one a new use. A field that takes one column lets go of its old one. */
export function usesAfter(kind: KindName, columns: Column[], changed: Column, use: ColumnUse): ColumnUse[] {
  const isShared = typeof use === 'string' || JOINABLE_TYPES.includes(use.type)
  return columns.map((column) => {
    if (column.index === changed.index) return use
    return column.use === use && !isShared ? spareUseOf(kind, column.mayHoldSecret) : column.use
  })
}
