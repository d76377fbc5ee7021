import type { Day } from '../../../time'
import { datedMomentOf, momentOf, NEVER, periodsOf, resumedAt, startAt, stopsOf, type Moment } from './moments'
import type { Course, DoseStart, Period, Stop } from './shape'

/** `until` is the day on which the next span begins, or the date of the stop. It is absent if open or unknown. */
type Dated = DoseStart & { until?: Day }

export type DoseSpan = Dated & {
  type: 'dose'
  period: Period
  /** A stop, or another period with the same start, covers all of it. It is listed so that it can be corrected. */
  isOverridden: boolean
}
export type BreakSpan = Dated & { type: 'break'; stop: Stop }
export type CourseSpan = DoseSpan | BreakSpan

interface Break {
  start: Moment
  end: Moment
  stop: Stop
}

type Placed = [sortKey: string, span: CourseSpan]

/** Stops that overlap make one break. One with no date goes just before its resume, and so hides no earlier dose. */
function breaksOf(course: Course): Break[] {
  const all = stopsOf(course)
    .map((stop) => ({ start: stop.day ? datedMomentOf(stop) : resumedAt(stop), end: resumedAt(stop), stop }))
    .filter(({ start, end, stop }) => start < end || !stop.day)
    .sort((first, second) => Number(first.start > second.start) - Number(first.start < second.start))
  const joined: Break[] = []
  for (const each of all) {
    const last = joined.at(-1)
    if (!last || each.start > last.end) joined.push(each)
    else if (each.end > last.end) last.end = each.end
  }
  return joined
}

function spansOfPeriod(period: Period, end: Moment, breaks: Break[]): Placed[] {
  const spans: Placed[] = []
  function add(start: Moment, until: Day | undefined, isOverridden = false): void {
    spans.push([`${start} dose`, { type: 'dose', period, ...startAt(start), until, isOverridden }])
  }

  let start = momentOf(period)
  for (const each of breaks) {
    if (each.end <= start || each.start > end) continue
    if (each.start > start) add(start, each.stop.day)
    start = each.end
  }
  const until = period.hasUnknownEnd ? undefined : startAt(end).from
  if (start < end) add(start, until)
  if (spans.length === 0) add(momentOf(period), until, true)
  return spans
}

/** A medication's doses and breaks, past and planned, earliest first. A period that a break cuts in two is there twice. */
export function spansOf(course: Course): CourseSpan[] {
  const breaks = breaksOf(course)
  const periods = periodsOf(course)
  const starts = periods.map(momentOf)
  return [
    ...periods.flatMap((period, index) => spansOfPeriod(period, starts[index + 1] ?? NEVER, breaks)),
    ...breaks.map(({ start, end, stop }): Placed => {
      const from = stop.day && startAt(start).from
      return [`${start} break`, { type: 'break', stop, from, until: startAt(end).from }]
    }),
  ]
    .sort(([first], [second]) => Number(first > second) - Number(first < second))
    .map(([, span]) => span)
}
