import type { Day } from '../../time'
import type { Details, Part, Timing } from '../kinds/appointment'
import { sameValue } from '../sameValue'
import { singlePartsOf, stretchesOf, type Frame, type Outline } from './outline'
import { soleDateOf, splitAt } from './parts'

/** What one field says through a whole series: "9:00 at first, 14:00 from April 6, and 11:00 on May 3 alone". */
export interface Timeline {
  first: unknown
  /** Earliest first. */
  from: [Day, unknown][]
  on: Record<Day, unknown>
}

/** A timeline for `timing`, and one for each detail. With an outline, they say all that the parts do. */
export type Timelines = Record<string, Timeline | undefined>

/** The day is left out, since it belongs to the outline. */
function usualFields({ details, timing: { day, ...timing } }: Part): Record<string, unknown> {
  return { ...details, timing }
}

/** A single visit that was moved off its original date has a day of its own, which goes with its time. */
function ownFields(part: Part): Record<string, unknown> {
  return part.timing.day === soleDateOf(part) ? usualFields(part) : { ...part.details, timing: part.timing }
}

export function timelinesOf(parts: readonly Part[]): Timelines {
  const singleParts = singlePartsOf(parts)
  const stretches = stretchesOf(parts).map(({ from, part }) => [from, usualFields(part)] as const)
  const singles = singleParts.map((part) => [soleDateOf(part), ownFields(part)] as const)
  const atFirst = stretches[0]?.[1] ?? singleParts.map(usualFields)[0]

  function timelineOf(name: string): Timeline {
    const timeline: Timeline = { first: atFirst?.[name], from: [], on: {} }
    for (const [day, { [name]: value }] of stretches) {
      if (!sameValue(value, valueFrom(timeline, day))) timeline.from.push([day, value])
    }
    for (const [day, { [name]: value }] of singles) {
      if (!sameValue(value, valueFrom(timeline, day))) timeline.on[day] = value
    }
    return timeline
  }
  const names = new Set([...stretches, ...singles].flatMap(([, fields]) => Object.keys(fields)))
  return Object.fromEntries([...names].map((name) => [name, timelineOf(name)]))
}

function valueFrom({ first, from }: Timeline, day: Day): unknown {
  const step = from.filter(([start]) => start <= day).pop()
  return step ? step[1] : first
}

function partWith(frame: Frame, day: Day, timelines: Timelines, read: (timeline: Timeline) => unknown): Part {
  const { timing, ...details } = Object.fromEntries(
    Object.entries(timelines).map(([name, timeline]) => [name, timeline && read(timeline)])
  )
  return { ...frame, timing: { day, ...(timing as Partial<Timing>) } as Timing, details: details as Details }
}

/** The parts that give the outline's dates, cut wherever a timeline changes. */
export function partsOf({ runs, singles }: Outline, timelines: Timelines): Part[] {
  const cuts = [...new Set(Object.values(timelines).flatMap((each) => each?.from.map(([day]) => day) ?? []))].sort()
  const repeating = runs.flatMap(({ from, day, frame }, index) => {
    const partFrom = (start: Day, { repeat }: Frame, firstDay: Day): Part =>
      partWith({ ...frame, repeat }, firstDay, timelines, (timeline) => valueFrom(timeline, start))
    const nextRun = runs[index + 1]?.from
    const done: Part[] = []
    let rest = [partFrom(from, frame, day)]
    for (const cut of cuts.filter((each) => each > from && (!nextRun || each < nextRun))) {
      const { before, after } = splitAt(rest, cut)
      done.push(...before)
      rest = after.map((part) => partFrom(cut, part, part.timing.day))
    }
    return [...done, ...rest]
  })
  const alone = singles.map(({ date, frame }) => {
    const part = partWith(frame, date, timelines, (each) => (date in each.on ? each.on[date] : valueFrom(each, date)))
    return part.timing.day === date ? part : { ...part, originalDate: date }
  })
  return [...repeating, ...alone]
}
