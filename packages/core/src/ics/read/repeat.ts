import { minutesOf, type Part, type Timing } from '../../items'
import { LATEST_DAY, addDays, addMinutes, type Day } from '../../time'
import type { Repeat } from '../../repeats'
import { ruleOf } from '../../items/series'
import { checkPartCount, nextDateOf, partGiving } from '../parts'
import { Refusal } from '../problems'
import { listOf, valueOf, type Component, type Property } from './components'
import { readOneOff } from './details'
import { readSeriesDate, type ReadContext } from './moments'
import { timingOf } from './timing'
import { dayRule, parseClauses, parseDate } from './values'

function checkOnceADay(clauses: Map<string, string>, { time }: Timing): void {
  const [hours, minutes, seconds] = ['BYHOUR', 'BYMINUTE', 'BYSECOND'].map((name) => clauses.get(name))
  const hasSeveralTimes = [hours, minutes, seconds].some((values) => values?.includes(','))
  if (hasSeveralTimes || /^(HOUR|MINUTE|SECOND)LY$/.test(clauses.get('FREQ') ?? '')) throw new Refusal('tooOften')
  const isOtherTime = [hours, minutes].some(
    (value, at) => time && value && Number(value) !== Number(time.split(':')[at])
  )
  if (isOtherTime) throw new Refusal('unusualRepeat')
}

function readLastDay(until: string | undefined, timing: Timing, context: ReadContext): Day | undefined {
  if (until === undefined) return undefined
  const written = parseDate(until)
  if (written.day >= LATEST_DAY) return undefined
  if (!timing.time && written.time && until.endsWith('59Z')) {
    // An all-day series may end on the last second of its author's day, given in UTC. Read the midnight that follows,
    // and step back a day.
    const midnight = addMinutes({ day: written.day, time: written.time }, 1)
    const value = `${midnight.day}T${midnight.time}Z`
    return addDays(readSeriesDate({ value, parameters: {} }, timing, context).day, -1)
  }
  const { day, time } = readSeriesDate({ value: until, parameters: {} }, timing, context)
  return time && timing.time && time < timing.time ? addDays(day, -1) : day
}

function readCount(text: string | undefined): number | undefined {
  if (text === undefined) return undefined
  if (!/^0*[1-9]\d{0,9}$/.test(text)) throw new Refusal('unusualRepeat')
  return Number(text)
}

/** A start that the rule does not pick is still the first date, and counts as one (RFC 5545, 3.3.10). */
function repeatedParts(first: Part, ruleText: string, context: ReadContext): Part[] {
  const clauses = parseClauses(ruleText)
  checkOnceADay(clauses, first.timing)
  const rule = dayRule(clauses)
  const endless: Part = { ...first, repeat: { rule } }
  const endingWith = (ending: Repeat['ending']): Part => ({ ...first, repeat: { rule, ending } })
  const firstPicked = nextDateOf(endless, first.timing.day)
  if (!firstPicked) throw new Refusal('unusualRepeat')

  const unpicked = firstPicked === first.timing.day ? [] : [first]
  const lastDay = readLastDay(clauses.get('UNTIL'), first.timing, context)
  const count = readCount(clauses.get('COUNT'))
  if (count === unpicked.length || (lastDay && lastDay < firstPicked)) return [first]
  if (unpicked.length > 0) context.caveats.add('outsideRepeat')
  const counted = count ? endingWith({ type: 'count', count: count - unpicked.length }) : endless
  if (!ruleOf(counted)) throw new Refusal('unusualRepeat')
  const endsByDate = lastDay && (!count || nextDateOf(counted, addDays(lastDay, 1)))
  return [...unpicked, endsByDate ? endingWith({ type: 'until', day: lastDay }) : counted]
}

function listedTiming({ value, parameters }: Property, usual: Timing, context: ReadContext): Timing {
  const [startText = '', endText] = value.split('/')
  const start = readSeriesDate({ value: startText, parameters }, usual, context)
  if (!start.time || !usual.time) return { ...usual, day: start.day }
  const end = endText ?? (usual.endTime && `PT${minutesOf(usual)}M`)
  return timingOf(start, end ? { value: end, parameters } : undefined, context)
}

/** Every date that an event gives: its start, its RRULE and its RDATEs. The repeating part comes last. */
export function readParts(event: Component, context: ReadContext): Part[] {
  const first = readOneOff(event, context)
  const ruleText = valueOf(event, 'RRULE')
  const hasOtherRules = event.properties.EXRULE || event.properties.RRULE?.some(({ value }) => value !== ruleText)
  if (hasOtherRules) throw new Refusal('unusualRepeat')
  const parts = ruleText ? repeatedParts(first, ruleText, context) : [first]

  const listed = listOf(event, 'RDATE')
  checkPartCount(listed.length)
  for (const date of listed) {
    const timing = listedTiming(date, first.timing, context)
    const sameDay = partGiving(parts, timing.day)
    if (!sameDay) parts.push({ ...first, timing })
    else if (sameDay.timing.time !== timing.time) throw new Refusal('tooOften')
  }
  return [...parts.filter((part) => !part.repeat), ...parts.filter((part) => part.repeat)]
}
