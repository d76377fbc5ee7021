import {
  groupBy,
  keptLogEntries,
  KINDS,
  doseDayOf,
  takenOn,
  type Item,
  type KindItem,
  type KindName,
} from '@tendfold/core/items'
import type { Standing } from '@tendfold/core/schedule'
import type { WallClock } from '@tendfold/core/time'
import { t } from '../../i18n'
import type { ListGroup } from '../layout'

type StandingFor = (item: KindItem) => Standing
type Grouping<Name extends KindName> = (
  items: readonly Item<Name>[],
  now: WallClock,
  standingFor: StandingFor
) => ListGroup<Item<Name>>[]

/** The papers that most families keep. Those that a hospital asks for come first. */
export const USUAL_DOCUMENT_TYPES = ['medical_directive', 'power_of_attorney', 'will', 'insurance'] as const
/** The key of a group that only grows, which a list therefore puts below the groups of every kind. */
export const PAST_GROUP = 'past'
const TASK_GROUPS = ['overdue', 'today', 'later', 'undated', 'done'] as const

/** Groups in the order of `keys`, in one pass. An item whose key is not among them goes in the last. */
function groupsInOrder<Value, const Key extends string>(
  items: readonly Value[],
  keys: readonly Key[],
  keyOf: (item: Value) => string,
  headingOf: (key: Key) => string
): ListGroup<Value>[] {
  const known = new Set<string>(keys)
  const groups = groupBy(items, (item) => {
    const key = keyOf(item)
    return known.has(key) ? key : keys.at(-1)
  })
  return keys.map((key) => ({ key, heading: headingOf(key), rows: groups.get(key) ?? [] }))
}

function taskGroupOf(
  { data }: Item<'task'>,
  { current, isOver }: Standing,
  now: WallClock
): (typeof TASK_GROUPS)[number] {
  if (!current) return isOver || data.status === 'done' ? 'done' : 'undated'
  if (current.state === 'overdue') return 'overdue'
  return current.day === now.day ? 'today' : 'later'
}

/** Sorts by each item's first date that is overdue or to come. Those with none come last, and ties keep their order. */
function byCurrentDate<Dated extends KindItem>(items: readonly Dated[], standingFor: StandingFor): Dated[] {
  const deadlineOf = (item: Dated): number => standingFor(item).current?.endAt ?? Number.MAX_SAFE_INTEGER
  return items
    .map((item) => ({ item, deadline: deadlineOf(item) }))
    .sort((first, second) => first.deadline - second.deadline)
    .map(({ item }) => item)
}

const GROUPINGS: { [Name in KindName]: Grouping<Name> } = {
  contact: (items) =>
    groupsInOrder(
      items,
      ['emergency', ...KINDS.contact.fields.category.choices],
      ({ data }) => (data.emergencyContact ? 'emergency' : data.category),
      (key) => t(`contacts.groups.${key}`)
    ),
  emergencyFact: (rows) => [{ key: 'facts', heading: t('kinds.emergencyFact.plural'), rows }],
  medication: (items, now) =>
    groupsInOrder(
      items,
      ['taken', 'later', 'stopped'],
      ({ data }) => takenOn(data, doseDayOf(now)).state,
      (key) => t(`medications.groups.${key}`)
    ),
  bill: (items, _now, standingFor) =>
    groupsInOrder(
      byCurrentDate(items, standingFor),
      ['bills', PAST_GROUP],
      (item) => (standingFor(item).isOver ? PAST_GROUP : 'bills'),
      (key) => t(key === PAST_GROUP ? 'bills.past' : 'kinds.bill.plural')
    ),
  identity: (rows) => [{ key: 'identity', heading: t('kinds.identity.plural'), rows }],
  insurance: (rows) => [{ key: 'insurance', heading: t('kinds.insurance.plural'), rows }],
  note: (all) => [{ key: 'notes', heading: t('kinds.note.plural'), rows: keptLogEntries(all) }],
  reading: (all) => [{ key: 'readings', heading: t('kinds.reading.plural'), rows: keptLogEntries(all) }],
  account: (rows) => [{ key: 'accounts', heading: t('kinds.account.plural'), rows }],
  task: (items, now, standingFor) =>
    groupsInOrder(
      byCurrentDate(items, standingFor),
      TASK_GROUPS,
      (item) => taskGroupOf(item, standingFor(item), now),
      (key) => t(`tasks.groups.${key}`)
    ),
  document: (items) =>
    groupsInOrder(
      items,
      [...USUAL_DOCUMENT_TYPES, 'identity', 'other'],
      ({ data }) => data.docType,
      (key) => t(`papers.groups.${key}`)
    ),
}

/** Puts sorted items of one kind under their headings. A section's list and its export share these groups. */
export function groupItems<Name extends KindName>(
  kind: Name,
  items: readonly Item<Name>[],
  now: WallClock,
  standingFor: StandingFor
): ListGroup<Item<Name>>[] {
  return GROUPINGS[kind](items, now, standingFor)
}
