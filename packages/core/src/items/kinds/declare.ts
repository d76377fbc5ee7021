import { z } from 'zod'
import type { Day, WallClock } from '../../time'
import type { Field, FieldProblem } from '../fields'
import type { MergeRules } from '../merge/rules'
import type { SectionKind } from '../structure'

/** In the order that a list offers them. */
export const ITEM_FILTERS = ['active', 'stopped', 'open', 'mine', 'done', 'overdue'] as const
export type ItemFilter = (typeof ITEM_FILTERS)[number]

/** Whether a name, or the account behind it, is one particular person's. */
export type PersonTest = (name: string | undefined, accountId?: string) => boolean

type FieldSet = Record<string, Field>
type SchemaOf<Fields extends FieldSet> = z.ZodObject<{ [Name in keyof Fields]: Fields[Name]['schema'] }, z.core.$loose>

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
  /** What else changes when a form is saved. `before` is absent for a new item. */
  revise?(before: Data | undefined, after: Data, today: Day): Partial<Data>
  /** Rules that span fields. */
  check?(data: Data): Partial<Record<Name, FieldProblem>>
}

export type Kind<Fields extends FieldSet> = KindRules & { fields: Fields; schema: SchemaOf<Fields> }

/** Forms and details show the fields in the order given. */
export function declareKind<Fields extends FieldSet>(
  fields: Fields,
  rules: KindRules<keyof Fields & string, z.infer<SchemaOf<Fields>>>
): Kind<Fields> {
  const shape = Object.fromEntries(Object.entries(fields).map(([name, { schema }]) => [name, schema]))
  return { ...(rules as KindRules), fields, schema: z.looseObject(shape) as SchemaOf<Fields> }
}
