import type { Part, Timing } from '../calendar/records'
import { ruleOf } from '../calendar/rule'
import { soleDateOf } from '../calendar/series'
import { addDays, type Day } from '../time'

export const lastOf = <Value>(values: readonly Value[]): Value | undefined => values[values.length - 1]

export function partGiving(parts: readonly Part[], date: Day): Part | undefined {
  return lastOf(parts.filter((part) => ruleOf(part)?.includes(date) ?? soleDateOf(part) === date))
}

export const timingOn = (part: Part, date: Day): Timing => (part.repeat ? { ...part.timing, day: date } : part.timing)

export const nextDateOf = (part: Part, from: Day): Day | undefined =>
  ruleOf(part)?.walk(from, 1).next().value ?? undefined

/** The dates of a part before a day, and those from it on. A side with no dates is absent. */
export function cutPart(part: Part, day: Day): { before?: Part; after?: Part } {
  const rule = ruleOf(part)
  if (!rule || !part.repeat) return soleDateOf(part) < day ? { before: part } : { after: part }
  const next = nextDateOf(part, day)
  if (!next) return { before: part }
  const earlier = rule.walk(addDays(day, -1), -1)
  const last = earlier.next().value
  if (!last) return { after: part }
  const { ending } = part.repeat
  const rest = ending?.type === 'count' ? { ...ending, count: ending.count - 1 - [...earlier].length } : ending
  return {
    before: { ...part, repeat: { ...part.repeat, ending: { type: 'until', day: addDays(day, -1) } } },
    after: { ...part, timing: { ...part.timing, day: next }, repeat: { ...part.repeat, ending: rest } },
  }
}
