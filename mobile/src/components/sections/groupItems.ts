import { groupBy, KINDS, passesFilter, stageOf, type Item, type KindName } from '@tendfold/core/items'
import type { WallClock } from '@tendfold/core/time'
import { t } from '../../i18n'
import type { ListGroup } from '../layout'

type Grouping<Name extends KindName> = (items: readonly Item<Name>[], now: WallClock) => ListGroup<Item<Name>>[]

/** The papers that most families keep. Those that a hospital asks for come first. */
export const USUAL_DOCUMENT_TYPES = ['medical_directive', 'power_of_attorney', 'will', 'insurance'] as const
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

function taskGroupOf(item: Item<'task'>, now: WallClock): (typeof TASK_GROUPS)[number] {
  const { status, dueAt } = item.data
  if (status === 'done') return 'done'
  if (!dueAt) return 'undated'
  if (passesFilter(item, 'overdue', now)) return 'overdue'
  return dueAt.day === now.day ? 'today' : 'later'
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
      ({ data }) => stageOf(data, now.day),
      (key) => t(`medications.groups.${key}`)
    ),
  bill: (rows) => [{ key: 'bills', heading: t('kinds.bill.plural'), rows }],
  account: (rows) => [{ key: 'accounts', heading: t('kinds.account.plural'), rows }],
  task: (items, now) =>
    groupsInOrder(
      items,
      TASK_GROUPS,
      (item) => taskGroupOf(item, now),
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
  now: WallClock
): ListGroup<Item<Name>>[] {
  return GROUPINGS[kind](items, now)
}
