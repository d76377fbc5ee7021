import {
  isReady,
  hasTurns,
  ITEM_FILTERS,
  KINDS,
  passesFilter,
  statusOf,
  type ItemFilter,
  type KindItem,
  type PersonTest,
} from '../items'
import type { ItemEntry } from './entry'
import { clockOf, currentEntry, itemEntry } from './itemEntries'
import type { ItemSeries } from './itemSeries'
import { seriesOfItem } from './sectionSeries'
import type { DatedSection } from './sections'

/** How far an item has got through its dates. It is all that a row in a section's list needs of the schedule. */
export interface Standing {
  /** The first date that is overdue or still to come. */
  current?: ItemEntry
  /** The date that was ticked or skipped most recently. */
  last?: ItemEntry
  /** It had dates, and none is left. */
  isOver: boolean
}

const UNDATED: Standing = { isOver: false }
const known = new WeakMap<ItemSeries, { now: number; timeZone: string; standing: Standing }>()

/** Gives the same object until the item, one of its turns or `now` changes, so that other rows need not redraw. */
export function standingOf(held: DatedSection, item: KindItem, now: number): Standing {
  const series = seriesOfItem(held.content, item)
  // Until its turns have been decrypted, a date that was seen to would look overdue.
  if (!series || (!isReady(held.content) && hasTurns(series.dates))) return UNDATED
  const { timeZone } = held.relative
  const earlier = known.get(series)
  if (earlier?.now === now && earlier.timeZone === timeZone) return earlier.standing
  const current = currentEntry(held, item, now)
  const lastDay = series.turns.lastSettledDate
  const last = lastDay === undefined ? undefined : itemEntry(held, series, lastDay, clockOf(held, now))
  const standing = { current, last, isOver: !!series.dates.due && !current }
  known.set(series, { now, timeZone, standing })
  return standing
}

/** Whether someone is the usual person, or has taken any date from this one on that is still to do. */
function hasShareIn({ series, day, dates }: ItemEntry, isMe: PersonTest): boolean {
  const takers = series.turns.openDates.map((date) => date >= day && series.turns.on(date)?.data.takenBy)
  return [dates.responsible, ...takers].some((person) => person && isMe(person.name, person.accountId))
}

/** True for an item whose own fields cannot say whether it is open, since it is done date by date. */
function isFilteredByTurns(held: DatedSection, item: KindItem): boolean {
  return !!KINDS[item.type].filters?.open && hasTurns(seriesOfItem(held.content, item)?.dates)
}

function fits({ current, isOver }: Standing, filter: ItemFilter, isMe?: PersonTest): boolean {
  if (filter === 'mine') return !!current && !!isMe && hasShareIn(current, isMe)
  if (filter === 'overdue') return current?.state === 'overdue'
  return filter === (isOver ? 'done' : 'open')
}

/**
 * Makes the test of whether a list shows an item under a filter. Unlike `passesFilter`, it reads an item's turns.
 * `standingFor` lets a list go on treating a row as it stood before it was ticked.
 */
export function listedUnder(
  held: DatedSection,
  now: number,
  isMe: PersonTest,
  standingFor = (item: KindItem): Standing => standingOf(held, item, now)
): (item: KindItem, filter: ItemFilter | undefined) => boolean {
  const clock = clockOf(held, now)
  return (item, filter) =>
    filter && isFilteredByTurns(held, item)
      ? fits(standingFor(item), filter, isMe)
      : passesFilter(item, filter, clock, isMe)
}

/** Like `statusOf`, and also right for an item that is done date by date. */
export function statusIn(held: DatedSection, item: KindItem, now: number): ItemFilter | undefined {
  if (!isFilteredByTurns(held, item)) return statusOf(item, clockOf(held, now))
  return ITEM_FILTERS.filter((filter) => fits(standingOf(held, item, now), filter)).pop()
}
