import { firstDates, givesDate, ruleOf } from '../items/series'
import type { Part } from '../items'
import type { Day } from '../time'
import { Refusal } from './problems'

/** An appointment with this many parts would already be too large for one record. */
const MAX_PARTS = 400

/** Call it before merging parts, which takes time that grows with the square of their number. */
export function checkPartCount(count: number): void {
  if (count > MAX_PARTS) throw new Refusal('tooLarge')
}

export function partGiving(parts: readonly Part[], date: Day): Part | undefined {
  return parts.filter((part) => givesDate(part, date)).pop()
}

export const nextDateOf = (part: Part, from: Day): Day | undefined =>
  ruleOf(part) ? firstDates([part], 1, from)[0] : undefined
