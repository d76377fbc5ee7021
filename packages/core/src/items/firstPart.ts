import { addDays, LATEST_DAY, type Day } from '../time'
import { groupBy } from './groupBy'
import type { Entry, Item } from './item'
import { isKindItem, KINDS } from './kinds'
import { formerRepeatsSchema } from './kinds/dates'
import { rulesOf } from './typeRules'

/** A record's day is in its own zone, and may be this far from the same moment's day in another. */
const ZONE_MARGIN_DAYS = 2
/** When its item gets new days, a turn can move to another date in its month. */
const TURN_MOVES_DAYS = 31

/** The records of a section that are enough to show, and to ring, everything from some day on. */
export interface FirstPart {
  needed: Entry[]
  /** Those of them that stand for older records. If one changes, the older ones may matter again. */
  anchors: Entry[]
}

type Turn = Item<'turn'>

function lastDayOf(entry: Entry): Day | undefined {
  return entry.type === 'unreadable' ? LATEST_DAY : rulesOf(entry.type).neededUntil?.(entry.data)
}

/** Those of the values that share the highest rank. */
function highest<Value, Rank extends string | number>(values: Value[], rankOf: (value: Value) => Rank): Value[] {
  const ranks = values.map(rankOf)
  const top = ranks.reduce((most, rank) => (rank > most ? rank : most), ranks[0] as Rank)
  return values.filter((_, index) => ranks[index] === top)
}

/** The ticks that a later tick has settled, so that leaving them out changes nothing about what is due. */
function settledTurns(parent: Entry, turns: Turn[], before: Day): { spare: Set<Entry>; anchors: Entry[] } {
  const none = { spare: new Set<Entry>(), anchors: [] }
  // An item that no longer repeats has no settled past: each of its dates goes by its own turn.
  if (!isKindItem(parent) || !KINDS[parent.type].dates?.(parent.data)?.due?.repeat) return none
  const former = formerRepeatsSchema.parse(parent.data.formerRepeats) ?? []
  const reachOf = ({ data: { settlesThrough = '', repeatNumber = 0 } }: Turn): Day => {
    const until = former[repeatNumber]?.until ?? LATEST_DAY
    return until < settlesThrough ? until : settlesThrough
  }
  const old = turns.filter(({ data }) => data.status !== 'open' && data.originalDate < before)
  const [furthest] = highest(old, reachOf)
  if (!furthest || !reachOf(furthest)) return none

  const margin = former.length > 0 ? TURN_MOVES_DAYS : 0
  const limit = addDays(reachOf(furthest), -margin)
  const daysAround = ({ data }: Turn): Day[] =>
    Array.from({ length: 2 * margin + 1 }, (_, index) => addDays(data.originalDate, index - margin))
  const nearOpen = new Set(turns.filter(({ data }) => data.status === 'open').flatMap(daysAround))
  const settled = old.filter(({ data }) => data.originalDate < limit && !nearOpen.has(data.originalDate))
  // One tick of each repeat stays: it shows that the repeat was used, and may be the last that anyone made.
  const latest = [...groupBy(settled, ({ data }) => String(data.repeatNumber ?? 0)).values()].flatMap((ofRepeat) =>
    highest(ofRepeat, ({ data }) => data.doneAt ?? 0).slice(-1)
  )
  return { spare: new Set(settled.filter((turn) => !latest.includes(turn))), anchors: [parent, furthest, ...latest] }
}

function latestOfEachName(past: Item[]): Item[] {
  const named = past.flatMap((item) => (rulesOf(item.type).latestOf?.(item.data) ?? []).map((name) => ({ name, item })))
  const groups = [...groupBy(named, ({ name }) => name).values()]
  const latest = groups.flatMap((group) => highest(group, ({ item }) => lastDayOf(item) ?? LATEST_DAY))
  return [...new Set(latest.map(({ item }) => item))]
}

/** Picks from a whole section. An item goes together with what belongs to it, apart from its settled turns. */
export function firstPartOf(entries: Entry[], from: Day): FirstPart {
  const before = addDays(from, -ZONE_MARGIN_DAYS)
  const isRoot = ({ parentId, sectionId }: Entry): boolean => parentId === null || parentId === sectionId
  const children = groupBy(entries, (entry) => (isRoot(entry) ? undefined : entry.parentId))
  const familyOf = (entry: Entry): Entry[] => [entry, ...(children.get(entry.id) ?? []).flatMap(familyOf)]
  const isPast = (root: Entry): root is Item =>
    lastDayOf(root) !== undefined && familyOf(root).every((entry) => (lastDayOf(entry) ?? '') < before)

  const roots = entries.filter(isRoot)
  const past = new Set(roots.filter(isPast))
  const anchors: Entry[] = latestOfEachName([...past])
  const needed = [...roots.filter((root) => !past.has(root as Item)), ...anchors].flatMap((root) => {
    const own = children.get(root.id) ?? []
    const turns = own.filter((child): child is Turn => child.type === 'turn' && !child.isConflictCopy)
    if (turns.length === 0) return familyOf(root)
    const settled = settledTurns(root, turns, before)
    if (settled.spare.size > 0) anchors.push(...settled.anchors)
    return [root, ...own.filter((child) => !settled.spare.has(child)).flatMap(familyOf)]
  })
  return { needed, anchors }
}
