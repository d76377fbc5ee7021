import { addDays, type Day } from '../../time'
import type { Part } from '../kinds/appointment'
import { endedBy, firstDates, hasDate, sizeOf, soleDateOf } from './parts'
import { ruleOf } from './rule'

/** A repeating part, and the day from which its time and details are the series' own. */
export interface Stretch {
  from: Day
  part: Part
}

/** A part without its time and details. Fields that only a later release knows stay in it. */
export type Frame = Pick<Part, 'repeat'>

/**
 * Which dates a series has, and nothing else. Cutting a series in two, as an edit to "this and following" does, leaves
 * its outline as it was.
 */
export interface Outline {
  runs: { from: Day; day: Day; frame: Frame }[]
  singles: { date: Day; frame: Frame }[]
}

/** Each stretch is from a later day than the one before, even if its part was moved back past that one's start. */
export function stretchesOf(parts: readonly Part[]): Stretch[] {
  const stretches: Stretch[] = []
  for (const part of parts.filter((each) => ruleOf(each))) {
    const previous = stretches.at(-1)?.from
    stretches.push({ from: previous && previous >= part.timing.day ? addDays(previous, 1) : part.timing.day, part })
  }
  return stretches
}

/** The parts that give one visit each, by date. One whose date a later part gives too never shows, and is left out. */
export function singlePartsOf(parts: readonly Part[]): Part[] {
  return parts
    .filter((part, index) => !ruleOf(part) && !hasDate(parts.slice(index + 1), soleDateOf(part)))
    .sort((first, second) => (soleDateOf(first) < soleDateOf(second) ? -1 : 1))
}

/** The two parts as one, if `tail` takes up the same rule on the very date that `head` would have had next. */
function rejoined(head: Part, tail: Part): Part | undefined {
  const cut = head.repeat?.ending
  if (!cut || head.repeat?.rule !== tail.repeat?.rule) return undefined
  const endless = [endedBy(head, undefined)]
  const next = cut.type === 'until' ? firstDates(endless, 1, addDays(cut.day, 1)) : firstDates(endless, cut.count + 1)
  if (next.at(-1) !== tail.timing.day) return undefined
  const ending = tail.repeat?.ending
  return endedBy(head, ending?.type === 'count' ? { ...ending, count: sizeOf([head]) + ending.count } : ending)
}

const frameOf = ({ timing, details, originalDate, ...frame }: Part): Frame => frame

export function outlineOf(parts: readonly Part[]): Outline {
  const runs: Stretch[] = []
  for (const { from, part } of stretchesOf(parts)) {
    const last = runs.at(-1)
    const whole = last && from === part.timing.day && rejoined(last.part, part)
    if (last && whole) last.part = whole
    else runs.push({ from, part })
  }
  return {
    runs: runs.map(({ from, part }) => ({ from, day: part.timing.day, frame: frameOf(part) })),
    singles: singlePartsOf(parts).map((part) => ({ date: soleDateOf(part), frame: frameOf(part) })),
  }
}
