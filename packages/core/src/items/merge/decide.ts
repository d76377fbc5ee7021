import { sameValue } from '../sameValue'
import { SIDES, type MergeRules, type Side, type Sides } from './rules'
import { isOrReplaces, outlasts, replaces } from './stamps'
import type { Stamp } from './version'

/** One group as one version has it. */
export interface Stamped {
  value: unknown
  stamp: Stamp
}

export interface Decision extends Stamped {
  /** The side whose value lost a dispute. */
  loser?: Side
}

const otherSide = (side: Side): Side => (side === 'ours' ? 'theirs' : 'ours')

/**
 * Whether one side's author had the other's value before them, although the base does not show it. That happens when a
 * write reached the server but its reply was lost, and when there is no base, as after the server was restored.
 */
function wroteOver({ stamp: later }: Stamped, { stamp: earlier }: Stamped, base?: Stamped): boolean {
  if (base) return replaces(later, earlier) && !isOrReplaces(base.stamp, earlier)
  return replaces(later, earlier) || outlasts(later, earlier)
}

/** Merges one group. Of two changes made at the same moment, ours counts as the newer. */
export function decide(group: Sides<Stamped>, combine?: NonNullable<MergeRules['combine']>[string]): Decision {
  const { base, ours, theirs } = group
  const newer = ours.stamp.at >= theirs.stamp.at ? 'ours' : 'theirs'
  const take = (side: Side): Stamped => ({
    value: group[side].value,
    stamp: { ...group[side].stamp, at: group[newer].stamp.at },
  })

  const successor = SIDES.find((side) => wroteOver(group[side], group[otherSide(side)], base))
  if (successor) return take(successor)
  if (sameValue(ours.value, theirs.value)) {
    // A version without stamps credits every group to its last editor, also those that they left alone.
    const isUntouched = base && sameValue(ours.value, base.value) && !group[newer].stamp.id && base.stamp.at > 0
    return isUntouched ? base : take(newer)
  }
  const unchanged = base && SIDES.find((side) => sameValue(group[side].value, base.value))
  if (unchanged) return take(otherSide(unchanged))

  const combined = base && combine?.({ base: base.value, ours: ours.value, theirs: theirs.value }, newer)
  if (combined) return { ...take(combined.author), value: combined.value }
  const loser = otherSide(newer)
  const wasNeverSet = !base && group[loser].value === undefined && !group[loser].stamp.id
  if (wasNeverSet) return take(newer)
  // The winner of a tie is dated later, so that it wins again if the two ever meet the other way round.
  const { value, stamp } = group[newer]
  return { value, stamp: { ...stamp, at: Math.max(stamp.at, group[loser].stamp.at + 1) }, loser }
}
