import type { EarlierDose } from '../fields'
import type { Combined, Side, Sides } from '../merge/rules'
import { sameValue } from '../sameValue'
import type { Course } from './course'

type Dosing = Pick<Course, 'dose' | 'schedule' | 'earlierDoses' | 'doseEnteredOn'>

const takesTheSame = (first: Dosing, second: Dosing): boolean =>
  first.dose === second.dose && first.schedule === second.schedule

const lists = ({ earlierDoses = [] }: Dosing, dose: EarlierDose): boolean =>
  earlierDoses.some((each) => sameValue(each, dose))

/**
 * Resuming a medication, or removing one of its earlier doses, rewrites the list of earlier doses without saying
 * anything about the present one. So it must not undo someone else's change of dose. Only two different doses are a
 * dispute.
 */
export function combineDosing(values: Required<Sides<unknown>>, newer: Side): Combined | undefined {
  const { base, ours, theirs } = values as Required<Sides<Dosing>>
  const author = takesTheSame(ours, theirs) ? newer : takesTheSame(theirs, base) ? 'ours' : 'theirs'
  const [leading, other] = author === 'ours' ? [ours, theirs] : [theirs, ours]
  if (!takesTheSame(other, leading) && !takesTheSame(other, base)) return undefined

  const kept = (leading.earlierDoses ?? []).filter((each) => lists(other, each) || !lists(base, each))
  // Both may have ended the same dose, on different days.
  const isEndedAlready = ({ dose, from }: EarlierDose): boolean =>
    kept.some((each) => each.dose === dose && each.from === from && !lists(base, each))
  const added = (other.earlierDoses ?? []).filter((each) => !lists(base, each) && !isEndedAlready(each))
  const all = [...kept, ...added].sort((first, second) => (first.until ?? '').localeCompare(second.until ?? ''))
  const { doseEnteredOn } = leading.doseEnteredOn === base.doseEnteredOn ? other : leading
  return { author, value: { ...leading, doseEnteredOn, earlierDoses: all.length > 0 ? all : undefined } }
}
