import { readRule } from '../../../repeats'
import { addDays, weekdayOf, type Day } from '../../../time'
import { memoize } from '../../memoize'
import { holdsAt, momentOf, NEVER, periodsOf, resumedAt, startAt, stoppedAt, stopsOf, type Moment } from './moments'
import { TIMES_OF_DAY, type Course, type DoseTimes, type Period, type Stop, type TimeOfDay } from './shape'

export interface DueDose {
  time: TimeOfDay
  dose: string
  amount?: string
  periodId: string
}

export interface Taken {
  /** As the day ends. `later` has not begun, or is stopped with a date to resume. */
  state: 'taken' | 'later' | 'stopped'
  /** The dose to show: the one that holds as the day ends, the one that it will begin with, or the last one taken. */
  period: Period
  timing: 'timed' | 'asNeeded' | 'unset'
  /** What is due at each time of this day. On the day of a change, the earlier times can have the earlier dose. */
  doses: DueDose[]
  /** The changes after `period` that no stop overrides, each with the start from which it will really be taken. */
  planned: Period[]
  /** When `later`: the day on which it begins or resumes. */
  startsOn?: Day
  /** Unless stopped: the last day before the next planned stop. */
  lastDay?: Day
  /** The stop that holds as the day ends. */
  stop?: Stop
}

const ordered = memoize((course: Course) => ({ periods: periodsOf(course), stops: stopsOf(course) }))
const ruleOf = memoize((repeat: NonNullable<DoseTimes['repeat']>) => readRule(repeat.from, repeat))

function periodTakenAt(course: Course, moment: Moment): Period | undefined {
  const { periods, stops } = ordered(course)
  if (stops.some((stop) => holdsAt(stop, moment))) return undefined
  return periods.filter((period) => momentOf(period) <= moment).at(-1)
}

export function timingOf(times: DoseTimes | undefined): Taken['timing'] {
  if (times?.asNeeded) return 'asNeeded'
  // With a rule that cannot be read it would be due on no day, and so vanish from the pill box.
  if (times?.repeat && !ruleOf(times.repeat)) return 'unset'
  return TIMES_OF_DAY.some((time) => times?.at?.[time]) ? 'timed' : 'unset'
}

function doseDueAt(course: Course, day: Day, time: TimeOfDay): DueDose | undefined {
  const period = periodTakenAt(course, momentOf({ from: day, fromTime: time }))
  const { at, repeat } = period?.times ?? {}
  const amounts = at?.[time]
  if (!period || !amounts || timingOf(period.times) !== 'timed') return undefined
  if (repeat && !ruleOf(repeat)?.includes(day)) return undefined
  const amount = amounts.byWeekday ? amounts.byWeekday[weekdayOf(day)] : amounts.amount
  return amount === null ? undefined : { time, dose: period.dose, amount: amount || undefined, periodId: period.id }
}

/** Each period that comes into force after a moment, once. */
function periodsAfter(course: Course, moment: Moment, current: Period | undefined): Period[] {
  const { periods, stops } = ordered(course)
  const turns = [...periods.map(momentOf), ...stops.map(resumedAt)].filter((each) => each > moment && each !== NEVER)
  const coming: Period[] = []
  for (const turn of turns.sort()) {
    const period = periodTakenAt(course, turn)
    if (period && period.id !== (coming.at(-1) ?? current)?.id)
      coming.push({ ...period, fromTime: undefined, ...startAt(turn) })
  }
  return coming
}

function lastDayAfter(course: Course, moment: Moment): Day | undefined {
  const next = ordered(course).stops.find((stop) => stoppedAt(stop) > moment && holdsAt(stop, stoppedAt(stop)))
  return next?.day && (next.applies === 'afterDay' ? next.day : addDays(next.day, -1))
}

/** A change that was planned for after the stop was never taken, so it is not the dose to remember. */
function lastPeriodTaken(course: Course, moment: Moment): Period {
  const { periods, stops } = ordered(course)
  const turns = [...periods.map(momentOf), ...stops.map(resumedAt)].filter((each) => each <= moment)
  for (const turn of turns.sort().reverse()) {
    const period = periodTakenAt(course, turn)
    if (period) return period
  }
  return periods.filter((period) => momentOf(period) <= moment).at(-1) ?? periods[0]
}

/** What is taken on a day of doses, and at which times. Every screen, sheet and reminder asks this. */
export function takenOn(course: Course, day: Day): Taken {
  const dayEnd = momentOf({ from: day, fromTime: 'bedtime' })
  const current = periodTakenAt(course, dayEnd)
  const planned = periodsAfter(course, dayEnd, current)
  const first = current ? undefined : planned.shift()
  const period = current ?? first ?? lastPeriodTaken(course, dayEnd)
  const state = current ? 'taken' : first ? 'later' : 'stopped'
  return {
    state,
    period,
    timing: timingOf(period.times),
    doses: TIMES_OF_DAY.flatMap((time) => doseDueAt(course, day, time) ?? []),
    planned,
    startsOn: first?.from,
    lastDay: state === 'stopped' ? undefined : lastDayAfter(course, first ? momentOf(first) : dayEnd),
    stop: ordered(course).stops.find((stop) => holdsAt(stop, dayEnd)),
  }
}
