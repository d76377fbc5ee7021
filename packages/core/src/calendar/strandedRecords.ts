import { groupBy, memoize, type FormerDays, type Part } from '../items'
import { endedBy, givesDate, hasDate } from '../items/series'
import { readRule } from '../repeats'
import type { Day } from '../time'
import { originalDateOf, recordOf, type OccurrenceRecord } from './occurrence'
import { replacementsFor } from './replacementDates'

/*
 * A phone that turns Tuesdays into Wednesdays moves the skips, moves and rides that it knows of. One that another phone
 * saved meanwhile is stranded on a date that the series no longer has. It is read as the new date's, and not rewritten,
 * so that a viewer's phone agrees, and so that it is back on Tuesday if the change is undone.
 */

const formerRuleOf = memoize(({ rule, from }: FormerDays) => readRule(from, { rule }))
const withoutEnding = memoize((part: Part) => endedBy(part, undefined))

/** The dates that one change of days could have put in the place of `lost`, likeliest first. */
function datesInPlaceOf(lost: Day, formerDays: FormerDays, isNewDate: (day: Day) => boolean): Day[] {
  const former = formerRuleOf(formerDays)
  if (!former?.includes(lost)) return []
  return replacementsFor(formerDays)(lost).filter((day) => isNewDate(day) && !former.includes(day))
}

/** If Tuesdays became Wednesdays and then Thursdays, this gives a Tuesday's Wednesday. */
function dateBeforeLastChange(lost: Day, last: FormerDays): Day {
  const { earlier = [] } = last
  return earlier.reduce((date, formerDays, index) => {
    const isNewDate = (day: Day): boolean => !!formerRuleOf(earlier[index + 1] ?? last)?.includes(day)
    return isNewDate(date) ? date : (datesInPlaceOf(date, formerDays, isNewDate)[0] ?? date)
  }, lost)
}

/** The dates of a part that could stand in for one that its former days had, likeliest first. */
function standInsFor(lost: Day, part: Part): Day[] {
  if (!part.replaces) return []
  const date = dateBeforeLastChange(lost, part.replaces)
  // If the new rule picks the date too, it has no replacement. Either the part still has it, or the series stops.
  if (givesDate(withoutEnding(part), date)) return givesDate(part, date) ? [date] : []
  return datesInPlaceOf(date, part.replaces, (day) => givesDate(part, day))
}

const callsOff = ({ type, data }: OccurrenceRecord): boolean => type === 'scheduleChange' && data.status !== 'scheduled'

function isArrangement(record: OccurrenceRecord): boolean {
  if (record.type === 'ride') return !!record.data.driver || record.data.needed !== undefined
  return record.type === 'scheduleChange' && (callsOff(record) || !!record.data.timing || !!record.data.details)
}

/** If Wednesday has its own driver or change, Tuesday's does not follow, except for a later skip or cancellation. */
function follows(stranded: OccurrenceRecord, present: readonly OccurrenceRecord[]): boolean {
  const own = present.find(({ type }) => type === stranded.type)
  return !own || (own.editedAt < stranded.editedAt && (callsOff(stranded) || !isArrangement(own)))
}

export interface PlacedRecords {
  /** By the original date of the visit that they belong to now. */
  byDate: Map<Day, OccurrenceRecord[]>
  /** For each date that had stranded records, the date that stands in for it. */
  standIns: Map<Day, Day>
}

export function placeRecords(parts: readonly Part[], records: readonly OccurrenceRecord[]): PlacedRecords {
  const byDate = groupBy(records, originalDateOf)
  const standIns = new Map<Day, Day>()
  const taken = new Set<Day>()
  const [firstChange] = parts.flatMap(({ replaces }) => replaces?.from ?? []).sort()
  const dates = firstChange ? [...byDate.keys()].filter((date) => date >= firstChange).sort() : []
  for (const date of dates) {
    const held = byDate.get(date) ?? []
    const hasTakenPlace = !!recordOf({ records: held }, 'visitNotes')?.data.text
    if (hasTakenPlace || !held.some(isArrangement) || hasDate(parts, date)) continue
    const standIn = parts.flatMap((part) => standInsFor(date, part)).find((day) => !taken.has(day))
    if (!standIn) continue
    const present = byDate.get(standIn) ?? []
    const following = held.filter((record) => isArrangement(record) && follows(record, present))
    // They go first, since a visit reads the first record of each type.
    byDate.set(standIn, [...following, ...present])
    byDate.set(
      date,
      held.filter((record) => !following.includes(record))
    )
    standIns.set(date, standIn)
    taken.add(standIn)
  }
  return { byDate, standIns }
}
