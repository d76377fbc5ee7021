import { ZONE_SPREAD_DAYS } from '../calendar/agenda'
import { addDays, type Day } from '../time'
import { entriesAhead, entriesIn, overdueEntries, type DayRange } from './entries'
import { byDate, isListed, isOutstanding, type DatedEntry, type EntryFilter, type ItemEntry } from './entry'
import { clockOf } from './itemEntries'
import { readySections, type Holdings } from './sections'

/** A year of a monthly bill. Its own page has the rest. */
const OVERDUE_EACH = 12

const ANY: EntryFilter = () => true

/** Every relative's entries that touch these days, in whatever state, earliest first. */
export function familyEntriesIn(holdings: Holdings, days: DayRange, now: number, filter = ANY): DatedEntry[] {
  return readySections(holdings, days.firstDay)
    .flatMap((held) => entriesIn(held, days, now))
    .filter((entry) => isListed(entry) && filter(entry))
    .sort(byDate)
}

/** The first `count` of every relative's entries from today on that have yet to happen or be done, earliest first. */
export function familyUpcoming(holdings: Holdings, now: number, count: number, filter = ANY): DatedEntry[] {
  const isWanted: EntryFilter = (entry) => isListed(entry) && isOutstanding(entry) && filter(entry)
  const entries = readySections(holdings).flatMap((held) => {
    const found: DatedEntry[] = []
    let horizon: Day | undefined
    for (const entry of entriesAhead(held, now, isWanted)) {
      if (horizon && entry.day > horizon) break
      // Visits come by the day in their own zone, so an earlier one may still follow.
      if (found.push(entry) === count) horizon = addDays(entry.day, ZONE_SPREAD_DAYS)
    }
    return found
  })
  return entries.sort(byDate).slice(0, count)
}

/** What every relative has overdue from before today, earliest first. It goes above `familyUpcoming`. */
export function familyOverdue(holdings: Holdings, now: number, filter = ANY): ItemEntry[] {
  return readySections(holdings)
    .flatMap((held) => overdueEntries(held, now, OVERDUE_EACH).filter(({ day }) => day < clockOf(held, now).day))
    .filter(filter)
    .sort(byDate)
}
