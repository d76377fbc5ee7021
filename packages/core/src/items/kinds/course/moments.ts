import { addDays, type Day, type WallClock } from '../../../time'
import { TIMES_OF_DAY, type Course, type DoseStart, type Period, type Stop } from './shape'

/** A bedtime dose that is given after midnight still belongs to the evening before. */
const DOSE_DAY_TURNS_AT = '04:00'

/** The day of doses that is running when the relative's clocks show `now`. */
export function doseDayOf({ day, time }: WallClock): Day {
  return time < DOSE_DAY_TURNS_AT ? addDays(day, -1) : day
}

/** A day and one of its four times, as text that sorts in order of time. */
export type Moment = string
const BEFORE_ALL: Moment = ''
export const NEVER: Moment = 'never'

export function momentOf({ from, fromTime = 'morning' }: DoseStart): Moment {
  return from ? `${from}.${TIMES_OF_DAY.indexOf(fromTime)}` : BEFORE_ALL
}

export function startAt(moment: Moment): DoseStart {
  const [from, index] = moment.split('.')
  if (index === undefined) return {}
  return index === '0' ? { from } : { from, fromTime: TIMES_OF_DAY[Number(index)] }
}

/** The first moment at which a stop's date says that nothing is taken. */
export function datedMomentOf({ day, applies }: Stop): Moment {
  return momentOf({ from: day && applies === 'afterDay' ? addDays(day, 1) : day })
}

export const stoppedAt = (stop: Stop): Moment => (stop.applies === 'always' ? BEFORE_ALL : datedMomentOf(stop))
export const resumedAt = ({ resumed }: Stop): Moment => (resumed ? momentOf(resumed) : NEVER)
export const holdsAt = (stop: Stop, moment: Moment): boolean => stoppedAt(stop) <= moment && moment < resumedAt(stop)

/** Ids settle a tie, so that every phone finds the same order. */
function inOrder<Each extends { id: string }>(all: Each[], momentFor: (each: Each) => Moment): Each[] {
  const keyOf = (each: Each): string => `${momentFor(each)} ${each.id}`
  return all.sort((first, second) => (keyOf(first) < keyOf(second) ? -1 : 1))
}

/** Earliest first. If two people have removed all of them between them, they all count again. */
export function periodsOf({ periods }: Course): [Period, ...Period[]] {
  const all = Object.entries(periods).map(([id, period]) => ({ ...period, id }))
  const kept = all.filter(({ removed }) => !removed)
  return inOrder(kept.length > 0 ? kept : all, momentOf) as [Period, ...Period[]]
}

/** Earliest first. */
export function stopsOf({ stops = {}, resumes = {} }: Course): Stop[] {
  const kept = Object.entries(stops).flatMap(([id, stop]) =>
    stop.removed ? [] : { ...stop, id, resumed: resumes[id] }
  )
  return inOrder(kept, datedMomentOf)
}
