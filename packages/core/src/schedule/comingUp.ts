import { isGoingAhead, nextOccurrences, type Occurrence } from '../calendar'
import { fewOfEach } from '../calendar/views/fewOfEach'
import type { SectionContent } from '../items'
import { addDays, daysBetween, instantOf } from '../time'
import { entriesIn, holdsVisits, overdueEntries } from './entries'
import { byDate, isListed, type DatedEntry, type ItemEntry } from './entry'
import { clockOf, itemEntry } from './itemEntries'
import { seriesIn } from './sectionSeries'
import { readySections, type DatedSection, type Holdings } from './sections'
import { visitEntry } from './visits'

/** The limit is for each section, so that a relative with a busy week does not crowd the others out. */
const COMING_EACH = 4

/** What Home lists, each part earliest first. */
export interface ComingUp {
  /** From before today, one date of each item. */
  overdue: ItemEntry[]
  /** All of each relative's today, with the visits that are over and whatever was ticked today. */
  today: DatedEntry[]
  /** The next date of each series that has nothing left to do in the other two. */
  coming: DatedEntry[]
}

function datedToday(held: DatedSection, now: number): DatedEntry[] {
  const { day } = clockOf(held, now)
  const entries = entriesIn(held, { firstDay: day, lastDay: day }, now)
  return entries.filter((entry) => isListed(entry) && entry.state !== 'skipped')
}

/** Earlier dates that were ticked today. They stay on Home, so that a slip of the thumb can be seen and taken back. */
function caughtUpToday(held: DatedSection, now: number): ItemEntry[] {
  const clock = clockOf(held, now)
  const midnight = instantOf(clock.day, '00:00', held.relative.timeZone)
  return [...seriesIn(held.content).values()].flatMap((series) => {
    const { dates, turns } = series
    const day = dates.progressOn ? dates.due?.day : turns.lastSettledAt >= midnight && turns.lastSettledDate
    if (!day || day >= clock.day) return []
    const { status, doneAt = 0 } = series.progressOn(day) ?? {}
    return status === 'done' && doneAt >= midnight ? [itemEntry(held, series, day, clock)].filter(isListed) : []
  })
}

const isOccasion = (occurrence: Occurrence): boolean => isGoingAhead(occurrence) && !occurrence.details.routine

/** A relative's next visits that go ahead, one of each series. Routine ones are left out. */
export function nextVisits(content: SectionContent, now: number, count = COMING_EACH): Occurrence[] {
  const isNext = fewOfEach(1, now, 1)
  return nextOccurrences(content, now, count, (each) => isOccasion(each) && isNext(each))
}

function comingVisits(held: DatedSection, now: number, today: DatedEntry[]): DatedEntry[] {
  const shown = new Set(today.map(({ key }) => key))
  return nextVisits(held.content, now, COMING_EACH + today.length)
    .filter(({ key }) => !shown.has(key))
    .slice(0, COMING_EACH)
    .map((occurrence) => visitEntry(held, occurrence))
}

function comingItems(held: DatedSection, now: number, today: DatedEntry[]): DatedEntry[] {
  const clock = clockOf(held, now)
  const shown = new Set(today.map(({ seriesId }) => seriesId))
  const entries = [...seriesIn(held.content).values()].flatMap((series) => {
    const { noticeDays } = series.dates
    if (noticeDays === undefined || shown.has(series.id)) return []
    const day = series.outstanding(clock).next().value
    return day && day > clock.day && daysBetween(clock.day, day) <= noticeDays
      ? itemEntry(held, series, day, clock)
      : []
  })
  // An expiry or a refill takes time to see to, so it is listed even past the limit.
  return entries.sort(byDate).filter(({ dates }, index) => index < COMING_EACH || dates.settles === 'never')
}

/** What Home shows of every section that this person holds. Those still being decrypted are left out. */
export function comingUp(holdings: Holdings, now: number): ComingUp {
  const all: ComingUp = { overdue: [], today: [], coming: [] }
  for (const held of readySections(holdings)) {
    const { day } = clockOf(held, now)
    const today = [...caughtUpToday(held, now), ...datedToday(held, now)]
    // A chore is one row: today's date already tells of those that were missed.
    const toldToday = new Set(today.flatMap((each) => (each.sort !== 'visit' && each.missedSince ? each.seriesId : [])))
    // A paper that has expired cannot be ticked away, so it leaves Home after as many days as it was announced.
    const isStale = ({ dates, day: due }: ItemEntry): boolean =>
      dates.settles === 'never' && addDays(due, dates.noticeDays ?? 0) < day
    const overdue = overdueEntries(held, now)
    all.overdue.push(...overdue.filter((each) => each.day < day && !toldToday.has(each.seriesId) && !isStale(each)))
    all.today.push(...today)
    all.coming.push(...(holdsVisits(held) ? comingVisits : comingItems)(held, now, today))
  }
  return { overdue: all.overdue.sort(byDate), today: all.today.sort(byDate), coming: all.coming.sort(byDate) }
}

/** For a section's tile: today's visits, also those that are over, or what is due today and not yet late. */
export function countToday(held: DatedSection, now: number): number {
  return datedToday(held, now).filter(({ state }) => state === 'open').length
}
