import { fieldsOf, foldText, KINDS, kindsIn, type KindName, type NamedField, type SectionKind } from '../items'
import { TEXT_TYPES, type FieldType } from '../items/fields'

/** What people write in tables, in the app's language. Case, accents, spaces and punctuation make no difference. */
export interface TableWords {
  /** The headings that stand for a field, the likeliest first. */
  headingsOf(field: NamedField): readonly string[]
  /** Headings of columns that hold one part of a field, such as "First name", in the order that they are joined. */
  partsOf(field: NamedField): readonly string[]
  namesOfChoice(field: NamedField, choice: string): readonly string[]
  yes: readonly string[]
  no: readonly string[]
  /** What people put in a cell that has no value, such as "n/a". */
  nothing: readonly string[]
  /** In lower case and in full, January first. */
  months: readonly string[]
  /** Matches what a written date can do without, such as its weekday. */
  dateFiller: RegExp
  secretHeading: RegExp
  secretCell: RegExp
  /** Headings that are safe for the notes even in a table that holds secrets. */
  harmlessHeadings: readonly string[]
}

/** Text as headings and answers are compared: "Start_Date:" and "start date" give the same. */
export const wordKeyOf = (text: string): string => foldText(text).replace(/[\s\p{P}]/gu, '')

const WRITABLE_TYPES: readonly FieldType[] = [...TEXT_TYPES, 'secret', 'day', 'due', 'choice', 'flag']

/** The fields that a cell can fill. Links to other items and a medication's times are never guessed from text. */
export function tableFieldsOf(kind: KindName): NamedField[] {
  return fieldsOf(kind).filter(
    ({ name, type, setByAction }) => WRITABLE_TYPES.includes(type) && (!setByAction || name === KINDS[kind].statusField)
  )
}

/** The kinds that a table can hold, the most usual first. Log entries, which need a moment and an author, are not. */
export function tableKindsIn(section: SectionKind): KindName[] {
  const needsMoment = (kind: KindName): boolean =>
    fieldsOf(kind).some(({ type, required }) => required && type === 'due')
  return kindsIn(section)
    .filter((kind) => KINDS[kind].title.length > 0 && !needsMoment(kind))
    .reverse()
}
