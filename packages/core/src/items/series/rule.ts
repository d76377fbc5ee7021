import { readRule, type Rule } from '../../repeats'
import type { Part } from '../kinds/appointment'
import { memoize } from '../memoize'

/** Null for a part with no repeat, and for one whose rule cannot be read or picks no day at all. */
export const ruleOf = memoize((part: Part): Rule | null =>
  part.repeat ? readRule(part.timing.day, part.repeat) : null
)
