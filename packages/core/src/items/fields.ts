import { z } from 'zod'
import { daySchema, isDay } from '../time'
import type { DueDraft } from './due'
import { looksLikeEmail, looksLikePhone, looksLikeWebsite } from './formats'
import type { ReadingProblem } from './kinds/readingValue'
import { readNumbers } from './labelledNumbers'
import type { TimesDraft } from './timesDraft'

/** What people type freely, and can search for. */
export const TEXT_TYPES = ['line', 'name', 'notes', 'address', 'phone', 'email', 'website'] as const
export type TextType = (typeof TEXT_TYPES)[number]
type StringType = TextType | 'secret' | 'day' | 'contact' | 'account' | 'internal'
export type FieldType = StringType | 'choice' | 'flag' | 'due' | 'instant' | 'doses' | 'times'

export type FieldProblem =
  | 'missing'
  | 'badPhone'
  | 'badEmail'
  | 'badWebsite'
  | 'badDate'
  | 'badRepeat'
  | 'repeatWithoutDate'
  | 'stopBeforeStart'
  | 'expiryBeforeIssue'
  | ReadingProblem

/** A value as a form holds it. Empty text means "not set". */
export type DraftValue = string | boolean | DueDraft | TimesDraft

export interface Field<Schema extends z.ZodType = z.ZodType, Draft extends DraftValue = DraftValue> {
  type: FieldType
  /** What may be stored. It is laxer than `check`, so that nothing another version saved becomes unreadable. */
  schema: Schema
  required?: boolean
  /** Changed by a button, such as "Mark as done", and not in the form. */
  setByAction?: boolean
  /** Only the form of a new item asks for it. It is not stored: the kind's `begin` turns it into what is. */
  onlyWhenNew?: boolean
  /** While it is empty, the form offers it as a small button, since most items do without. */
  isFolded?: boolean
  /** Written after the item's title, as in "Electricity, $140". */
  followsTitle?: boolean
  /** The field whose value is written after this one, as in "142 lb". */
  unitField?: string
  /** For a phone: it holds several labelled numbers, one to a line. */
  hasSeveral?: boolean
  /** For a due date: the form asks for no time of day. */
  isDayOnly?: boolean
  /** For a link to a contact: the category of someone who is added from the form. */
  newContactCategory?: string
  choices?: readonly string[]
  toDraft(stored: z.infer<Schema> | undefined): Draft
  fromDraft(draft: Draft): z.infer<Schema> | undefined
  check?(draft: Draft): FieldProblem | undefined
}

type OptionalString = Field<z.ZodOptional<z.ZodType<string>>, string>

const FORMATS: Partial<Record<StringType, [(text: string) => boolean, FieldProblem]>> = {
  phone: [looksLikePhone, 'badPhone'],
  email: [looksLikeEmail, 'badEmail'],
  website: [looksLikeWebsite, 'badWebsite'],
  day: [isDay, 'badDate'],
}

export function optional(type: StringType): OptionalString {
  const [accepts, problem] = FORMATS[type] ?? []
  return {
    type,
    schema: z.optional<z.ZodType<string>>(type === 'day' ? daySchema : z.string()),
    toDraft: (stored = '') => stored,
    // A space may be part of a password.
    fromDraft: (draft) => (type === 'secret' ? draft : draft.trim()) || undefined,
    check: (draft) => (draft.trim() !== '' && accepts?.(draft.trim()) === false ? problem : undefined),
  }
}

export function required(type: StringType): Field<z.ZodType<string>, string> {
  const field = optional(type)
  return {
    ...field,
    schema: field.schema.unwrap(),
    required: true,
    check: (draft) => (draft.trim() === '' ? 'missing' : field.check?.(draft)),
  }
}

export const phoneNumbers: OptionalString = {
  ...optional('phone'),
  hasSeveral: true,
  check(draft) {
    const entered = readNumbers(draft).filter(({ label, number }) => label !== '' || number.trim() !== '')
    return entered.every(({ number }) => looksLikePhone(number)) ? undefined : 'badPhone'
  },
}

/** Any text may be stored, since a newer version may have more choices. */
export function choice<const Choice extends string>(
  choices: readonly Choice[],
  initial: NoInfer<Choice>
): Omit<Field<z.ZodString, string>, 'choices'> & { choices: readonly Choice[] } {
  return {
    type: 'choice',
    schema: z.string(),
    choices,
    toDraft: (stored = initial) => stored,
    fromDraft: (draft) => draft,
  }
}

export function flag(initial: boolean): Field<z.ZodOptional<z.ZodBoolean>, boolean> {
  return {
    type: 'flag',
    schema: z.boolean().optional(),
    toDraft: (stored = initial) => stored,
    // A switch that is off by default is stored only while it is on.
    fromDraft: (draft) => (draft || initial ? draft : undefined),
  }
}

const LATEST_INSTANT = Date.UTC(9999, 0)

/** When something was done, in milliseconds since 1970. */
export const instant: Field<z.ZodOptional<z.ZodNumber>, string> = {
  type: 'instant',
  schema: z.number().min(0).max(LATEST_INSTANT).optional(),
  setByAction: true,
  toDraft: (stored) => stored?.toString() ?? '',
  fromDraft: (draft) => (draft === '' ? undefined : Number(draft)),
}

/** Kept for a kind's own rules, and never shown or searched. */
export const internal: OptionalString = { ...optional('internal'), setByAction: true }

/** A medication's periods, stops or resumes. A form carries them along untouched. */
export function coursePart<Schema extends z.ZodType>(schema: Schema): Field<Schema, string> {
  return {
    type: 'doses',
    schema,
    setByAction: true,
    toDraft: (stored) => (stored ? JSON.stringify(stored) : ''),
    fromDraft: (draft) => (draft === '' ? undefined : schema.parse(JSON.parse(draft))),
  }
}

export function onlyWhenNew<Asked extends Field>(field: Asked): Asked & { onlyWhenNew: true } {
  return { ...field, onlyWhenNew: true }
}
