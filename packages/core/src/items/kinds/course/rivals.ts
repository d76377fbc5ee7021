import { z } from 'zod'
import type { Day } from '../../../time'
import type { Combined, Side, Sides } from '../../merge/rules'
import { sameValue } from '../../sameValue'
import { momentOf, periodsOf } from './moments'
import { UPGRADED_PREFIX, type Course, type Dosing, type Period } from './shape'
import { takenOn } from './taken'

const followsSchema = z.record(z.string(), z.string()).catch({})

export const sameDosing = (first: Dosing, second: Dosing): boolean =>
  first.dose === second.dose && first.schedule === second.schedule && sameValue(first.times, second.times)

function neighboursIn(course: Course): [earlier: Period, later: Period][] {
  const periods = periodsOf(course)
  return periods.flatMap((earlier, index): [Period, Period][] => {
    const later = periods[index + 1]
    return later ? [[earlier, later]] : []
  })
}

/** Notes which dose each period follows, as whoever is editing sees them. */
export function asSeen({ periods }: Pick<Course, 'periods'>): Pick<Course, 'periods' | 'follows'> {
  const follows = neighboursIn({ periods }).map(([earlier, later]) => [later.id, earlier.dose])
  return { periods, follows: follows.length > 0 ? Object.fromEntries(follows) : undefined }
}

export function combineFollows(values: Required<Sides<unknown>>, newer: Side): Combined {
  const base = followsSchema.parse(values.base)
  const changesOf = (side: Side): [string, string][] =>
    Object.entries(followsSchema.parse(values[side])).filter(([id, dose]) => base[id] !== dose)
  const changes = [...changesOf(newer === 'ours' ? 'theirs' : 'ours'), ...changesOf(newer)]
  return { author: newer, value: { ...base, ...Object.fromEntries(changes) } }
}

/** Two periods with one start are rivals, unless they come from 0.1.0, whose order says which is the newer. */
export const startTogether = (earlier: Period, later: Period): boolean =>
  momentOf(earlier) === momentOf(later) && !later.id.startsWith(UPGRADED_PREFIX)

/**
 * Two doses in a row that were entered without sight of each other, if the later holds on `day` or is planned. They
 * are different periods, so no conflict copy tells of them. Yet someone who only set new times from Tuesday would
 * otherwise, in silence, bring back the dose that someone else ended on Monday.
 */
export function rivalDosesOf(course: Course, day: Day): [earlier: Period, later: Period] | undefined {
  const { period, planned } = takenOn(course, day)
  const shownIds = new Set([period, ...planned].map(({ id }) => id))
  const follows = followsSchema.parse(course.follows)
  return neighboursIn(course).find(([earlier, later]) => {
    if (!shownIds.has(later.id) || sameDosing(earlier, later)) return false
    const wasUnseen = earlier.dose !== later.dose && earlier.dose !== (follows[later.id] ?? earlier.dose)
    return wasUnseen || later.removed || startTogether(earlier, later)
  })
}
