import { z } from 'zod'
import type { Day, WallClock } from '../../time'
import type { Field, FieldProblem } from '../fields'
import type { MergeRules } from '../merge/rules'
import type { SectionKind } from '../structure'
import { formerRepeatsSchema, repeatLeftBehind, type Dates } from './dates'

/** In the order that a list offers them. */
export const ITEM_FILTERS = ['active', 'stopped', 'open', 'mine', 'done', 'overdue'] as const
export type ItemFilter = (typeof ITEM_FILTERS)[number]

/** Whether a name, or the account behind it, is one particular person's. */
export type PersonTest = (name: string | undefined, accountId?: string) => boolean

type FieldSet = Record<string, Field>
type SchemaOf<Fields extends FieldSet> = z.ZodObject<
  { [Name in keyof Fields as Fields[Name] extends { onlyWhenNew: true } ? never : Name]: Fields[Name]['schema'] },
  z.core.$loose
>

export interface KindRules<Name extends string = string, Data = Record<string, unknown>> extends MergeRules<
  Data,
  Name
> {
  section: SectionKind
  /** The fields that name an item, and those of its one-line summary. Never a secret. */
  title: readonly Name[]
  summary: readonly Name[]
  /** What a list is ordered by before the title. */
  order?(data: Data): (string | number)[]
  /** `now` is what the relative's clocks show. Under a filter that is missing here, the kind is not listed. */
  filters?: { [Filter in ItemFilter]?: { test(data: Data, now: WallClock, isMe?: PersonTest): boolean }['test'] }
  /** The field that the filters read. Screens show the item's status, such as "Stopped", in its place. */
  statusField?: Name
  /** What a new item stores in place of the fields that are `onlyWhenNew`. */
  begin?(asked: Record<string, unknown>): Partial<Data>
  /** What those fields would say on a given day. */
  valuesOn?(data: Data, day: Day): Partial<Record<Name, unknown>>
  /** What an edit entered, told as those fields. */
  valuesEntered?(before: Data | undefined, after: Data): Partial<Record<Name, unknown>>
  /** Turns what an earlier release stored into today's format, and leaves anything else as it is. */
  upgrade?: (stored: Record<string, unknown>) => Record<string, unknown>
  /** What else changes when a form is saved. `before` is absent for a new item. */
  revise?(before: Data | undefined, after: Data, today: Day): Partial<Data>
  /** Rules that span fields. */
  check?(data: Data): Partial<Record<Name, FieldProblem>>
  /** What an item puts on the schedule. Reminders, Home, the family calendar and the tiles all read this. */
  dates?(data: Data): Dates | undefined
  /** The last day that an item bears on. Once that is well past, it is decrypted after everything else. */
  neededUntil?(data: Data): Day
  /** With `neededUntil`: names whose latest item is needed however old it is, such as a medicine's last dose. */
  latestOf?(data: Data): string[]
}

/** What every dated kind stores beside its own fields. The vault adds the salt, from which turns' ids derive. */
const DATED_SHAPE = { salt: z.string().optional(), formerRepeats: formerRepeatsSchema }

/** Makes a dated kind remember how it repeated whenever a form changes that. */
function withDatedRules(rules: KindRules): KindRules {
  return {
    ...rules,
    bookkeeping: [...(rules.bookkeeping ?? []), ...Object.keys(DATED_SHAPE)],
    revise(before, after, today) {
      const revised = rules.revise?.(before, after, today) ?? {}
      const former = formerRepeatsSchema.parse(before?.formerRepeats) ?? []
      const left = before && repeatLeftBehind(rules.dates?.(before), rules.dates?.({ ...after, ...revised }), today)
      if (!left) return revised
      // They stay in order even if this phone's clock is behind the one that made the last change.
      const lastUntil = former.at(-1)?.until ?? left.until
      return { ...revised, formerRepeats: [...former, lastUntil > left.until ? { ...left, until: lastUntil } : left] }
    },
  }
}

export type Kind<Fields extends FieldSet> = KindRules & { fields: Fields; schema: SchemaOf<Fields> }

/** Forms and details show the fields in the order given. */
export function declareKind<Fields extends FieldSet>(
  fields: Fields,
  rules: KindRules<keyof Fields & string, z.infer<SchemaOf<Fields>>>
): Kind<Fields> {
  const stored = Object.entries(fields).filter(([, field]) => !field.onlyWhenNew)
  const shape = Object.fromEntries(stored.map(([name, { schema }]) => [name, schema]))
  const schema = z.looseObject(rules.dates ? Object.assign(shape, DATED_SHAPE) : shape) as SchemaOf<Fields>
  return { ...(rules.dates ? withDatedRules(rules as KindRules) : (rules as KindRules)), fields, schema }
}
