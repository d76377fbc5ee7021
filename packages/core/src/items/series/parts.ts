import { type Part } from '../kinds/appointment'
import { EARLIEST_DAY, addDays, type Day } from '../../time'
import type { Ending } from '../../repeats'
import { ruleOf } from './rule'

/** The original date of a part that gives one occurrence. */
export const soleDateOf = (part: Part): Day => part.originalDate ?? part.timing.day

export const isOneOff = (parts: readonly Part[]): boolean => parts.length === 1 && !parts[0]?.repeat

export const givesDate = (part: Part, date: Day): boolean => ruleOf(part)?.includes(date) ?? soleDateOf(part) === date

/** The original dates that the parts give, in order and each once. It may never end. */
export function* datesOf(parts: readonly Part[], from: Day = EARLIEST_DAY): Generator<Day, void> {
  const streams = parts.map((part) => {
    const days = ruleOf(part)?.walk(from, 1) ?? [soleDateOf(part)].filter((day) => day >= from).values()
    return { days, head: days.next().value }
  })
  for (;;) {
    const [day] = streams.flatMap(({ head }) => head ?? []).sort()
    if (!day) return
    yield day
    for (const stream of streams) if (stream.head === day) stream.head = stream.days.next().value
  }
}

export function firstDates(parts: readonly Part[], count: number, from?: Day): Day[] {
  const days: Day[] = []
  for (const day of datesOf(parts, from)) if (days.push(day) >= count) break
  return days
}

export function hasDate(parts: readonly Part[], date: Day): boolean {
  return parts.some((part) => givesDate(part, date))
}

export function endedBy(part: Part, ending: Ending | undefined): Part {
  return { ...part, repeat: part.repeat && { ...part.repeat, ending } }
}

export const sizeOf = (parts: readonly Part[]): number => [...datesOf(parts)].length
const lastRepeating = (parts: readonly Part[]): Part | undefined => parts.filter((part) => ruleOf(part)).pop()

interface Halves {
  before: Part[]
  after: Part[]
}

function splitPart(part: Part, date: Day): Halves {
  const [resumes] = firstDates([part], 1, date)
  if (!resumes) return { before: [part], after: [] }
  if (resumes === firstDates([part], 1)[0]) return { before: [], after: [part] }
  const head = endedBy(part, { type: 'until', day: addDays(date, -1) })
  // Starting on one of its own days keeps a rule such as "every other week" in step.
  const tail = { ...part, timing: { ...part.timing, day: resumes } }
  const ending = part.repeat?.ending
  if (ending?.type !== 'count') return { before: [head], after: [tail] }
  const count = sizeOf([head])
  return {
    before: [endedBy(head, { ...ending, count })],
    after: [endedBy(tail, { ...ending, count: ending.count - count })],
  }
}

/** Cuts a series in two, and neither loses nor adds an occurrence. `date` itself goes to `after`. */
export function splitAt(parts: readonly Part[], date: Day): Halves {
  const halves = parts.map((part) => splitPart(part, date))
  return { before: halves.flatMap(({ before }) => before), after: halves.flatMap(({ after }) => after) }
}

/** How the whole series ends. A count covers all of its parts. */
export function endingOf(parts: readonly Part[]): Ending | undefined {
  const endings = parts.filter((part) => ruleOf(part)).map(({ repeat }) => repeat?.ending)
  const ending = endings.includes(undefined) ? undefined : endings.pop()
  return ending?.type === 'count' && parts.length > 1 ? { ...ending, count: sizeOf(parts) } : ending
}

/** Shortens or lengthens the whole series. */
export function withEnding(parts: readonly Part[], ending: Ending | undefined): Part[] {
  const last = lastRepeating(parts)
  const endless = parts.map((part) => (part === last ? endedBy(part, undefined) : part))
  const lastDay = ending?.type === 'count' ? firstDates(endless, ending.count).pop() : ending?.day
  if (!last || !lastDay) return endless
  const kept = splitAt(endless, addDays(lastDay, 1)).before
  if (ending?.type !== 'count') return kept
  return kept.map((part) => (ruleOf(part) ? endedBy(part, { ...ending, count: sizeOf([part]) }) : part))
}

/** Makes a part with no repeat. Its occurrence keeps `originalDate`, and so its records, whichever day it falls on. */
export function singlePart({ repeat, replaces, originalDate: former, ...part }: Part, originalDate: Day): Part {
  return part.timing.day === originalDate ? part : { ...part, originalDate }
}
