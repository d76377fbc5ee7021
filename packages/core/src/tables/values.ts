import { memoize, type NamedField } from '../items'
import type { DraftValue, FieldType } from '../items/fields'
import type { Day } from '../time'
import { isEitherWayRound, readDate, type DateOrder } from './dates'
import type { CellProblem } from './problems'
import { wordKeyOf, type TableWords } from './vocabulary'

/** With none of these, the cell says nothing and the field keeps its default. */
interface CellReading {
  value?: DraftValue
  problem?: CellProblem
  /** The field has no place for the text, so it goes into the notes. */
  isSpare?: boolean
}

interface Surroundings {
  words: TableWords
  today: Day
  /** How the field's column writes its dates, if that is known. */
  order?: DateOrder
}

/** A long number that was rounded, as to 1.23457E+15, a column too narrow to show it, or a formula's error. */
const SPOILED = /^(\d([.,]\d+)?E[+-]\d\d|#{4,}|#(REF!|VALUE!|NAME\?|DIV\/0!|NUM!|ERROR!|N\/A))$/
/** In these, "n/a" means empty. In free text it stays, since "None" is an answer to "Allergies". */
const FORMATTED_TYPES: readonly FieldType[] = ['day', 'due', 'phone', 'email', 'website']

const keysOf = memoize((names: readonly string[]) => new Set(names.map(wordKeyOf)))

export const isDateField = ({ type }: NamedField): boolean => type === 'day' || type === 'due'

function readDateCell(field: NamedField, text: string, { words, today, order }: Surroundings): CellReading {
  const date = readDate(text, words, today)
  const { time = '', hasZone } = date
  const day = date[order ?? 'dayFirst'] ?? date.dayFirst ?? date.monthFirst
  if (!day) return { problem: 'notADate' }
  if (!order && isEitherWayRound(date)) return { problem: 'eitherWayRound' }
  if (field.type === 'day') return { value: day, isSpare: time !== '' }
  const takesTime = !field.isDayOnly && !hasZone
  return { value: { day, time: takesTime ? time : '' }, isSpare: time !== '' && !takesTime }
}

/** What a cell that holds something gives its field. Text stays exactly as written. */
export function readCell(field: NamedField, text: string, surroundings: Surroundings): CellReading {
  const { words } = surroundings
  const isAmong = (names: readonly string[]): boolean => keysOf(names).has(wordKeyOf(text))
  if (SPOILED.test(text.trim())) return { problem: 'spoiledBySpreadsheet' }
  if (FORMATTED_TYPES.includes(field.type) && isAmong(words.nothing)) return {}
  if (isDateField(field)) return readDateCell(field, text, surroundings)
  if (field.type === 'flag') {
    return isAmong(words.yes) || isAmong(words.no) ? { value: isAmong(words.yes) } : { problem: 'notYesOrNo' }
  }
  if (field.type !== 'choice') return { value: text }
  const value = field.choices?.find((choice) => isAmong(words.namesOfChoice(field, choice)))
  return { value, isSpare: value === undefined }
}
