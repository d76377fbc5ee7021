import { WINDOWS_TO_IANA_MAP } from 'windows-iana'
import { readRule } from '../../repeats'
import { MINUTE_MS, fromWallMs, isTimeZone, toWallMs, wallClockAt, type Day } from '../../time'
import { Refusal } from '../problems'
import { listOf, valueOf, type Component } from './components'
import { dayRule, parseClauses, parseDate, type WrittenDate } from './values'

/** The clock changes that a VTIMEZONE block describes, from a given year on. */
export interface ZoneRules {
  /** The instant at which its clocks show a wall time. */
  instantOf(wallMs: number): number
  /** The IANA zone that is most like it. */
  match?: { zone: string; isExact: boolean }
}

interface ClockChange {
  at: number
  from: number
  to: number
}

/** Enough years for "the fourth Sunday" and "the last Sunday" to fall on different dates at least once. */
const YEARS_COMPARED = 7
/** Far enough ahead that every zone is on its present rules. */
const SETTLED_YEAR = 2037
const MARGIN_MS = 30 * MINUTE_MS

const wallMsOf = ({ day, time = '00:00' }: WrittenDate): number => toWallMs({ day, time })
const yearOf = (day: Day): number => Number(day.slice(0, 4))
const seasonsOf = (year: number): number[] => [Date.UTC(year, 0, 15), Date.UTC(year, 6, 15)]

function parseOffset(text: string): number {
  const match = /^([+-]?)(\d\d):?(\d\d)/.exec(text)
  if (!match) throw new Refusal('unknownZone')
  return (match[1] === '-' ? -1 : 1) * (Number(match[2]) * 60 + Number(match[3])) * MINUTE_MS
}

/** The days on which a yearly clock change falls. Outlook starts its rules in 1601, so skip to just before `year`. */
function repeatedDays(ruleText: string, firstDay: Day, offset: number, year: number): Day[] {
  const clauses = parseClauses(ruleText)
  if (clauses.get('FREQ') !== 'YEARLY' || clauses.has('COUNT')) throw new Refusal('unknownZone')
  const until = clauses.get('UNTIL')
  const endMs = Math.min(Date.UTC(year + YEARS_COMPARED, 0), until ? wallMsOf(parseDate(until)) + offset : Infinity)
  const lastDay = fromWallMs(endMs).day
  const nearDay = `${Math.min(year, yearOf(lastDay)) - 1}${firstDay.slice(4)}`
  const from = nearDay > firstDay ? nearDay : firstDay
  return [...(readRule(from, { rule: dayRule(clauses), ending: { type: 'until', day: lastDay } })?.walk(from, 1) ?? [])]
}

function changesOf(observance: Component, year: number): ClockChange[] {
  if (observance.damaged) throw new Refusal('unknownZone')
  const from = parseOffset(valueOf(observance, 'TZOFFSETFROM'))
  const to = parseOffset(valueOf(observance, 'TZOFFSETTO'))
  const start = parseDate(valueOf(observance, 'DTSTART'))
  const ruleText = valueOf(observance, 'RRULE')
  const repeated = ruleText ? repeatedDays(ruleText, start.day, from, year).map((day) => ({ ...start, day })) : []
  const listed = listOf(observance, 'RDATE').map(({ value }) => parseDate(value))
  return [start, ...repeated, ...listed].map((date) => ({ at: wallMsOf(date) - (date.isUtc ? 0 : from), from, to }))
}

export function readZoneBlock(block: Component, year: number, preferredZone: string): ZoneRules {
  const changes = block.children
    .flatMap((child) => changesOf(child, year))
    .sort((first, second) => second.at - first.at)
  const earliest = changes[changes.length - 1]
  if (!earliest) throw new Refusal('unknownZone')
  const offsetAfter = (hasPassed: (change: ClockChange) => boolean): number =>
    changes.find(hasPassed)?.to ?? earliest.from
  const misses = (zone: string, instants: number[]): number =>
    instants.filter(
      (instant) => toWallMs(wallClockAt(instant, zone)) !== instant + offsetAfter(({ at }) => at <= instant)
    ).length

  const aroundChanges = changes
    .filter(({ at }) => at >= Date.UTC(year, 0) && at < Date.UTC(year + YEARS_COMPARED, 0))
    .slice(-4 * YEARS_COMPARED)
    .flatMap(({ at }) => [at - MARGIN_MS, at + MARGIN_MS])
  const mainZones = WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === '001').map(({ iana }) => iana[0])
  const [best] = [preferredZone, ...mainZones]
    .filter((zone) => isTimeZone(zone) && misses(zone, seasonsOf(year)) === 0)
    .map((zone) => ({ zone, soon: misses(zone, aroundChanges), later: misses(zone, seasonsOf(SETTLED_YEAR)) }))
    .sort((first, second) => first.soon - second.soon || first.later - second.later)

  return {
    // As in `time/zones.ts`: a time that clocks skip moves forward, and one that happens twice means the first.
    instantOf: (wallMs) => wallMs - offsetAfter(({ at, from, to }) => at + Math.max(from, to) <= wallMs),
    match: best && { zone: best.zone, isExact: best.soon === 0 },
  }
}
