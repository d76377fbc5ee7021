import { isCalendarDay, type Day } from '../time'
import { readPattern, ruleMovedTo, writeRule } from './pattern'
import type { Ending, Repeat } from './repeat'
import { readRule } from './rule'

export const MAX_REPEAT_NUMBER = 999

/** The repeat as the form holds it. */
export interface RepeatDraft {
  /** Which days, as an RRULE, or empty for no repeat. If it reads as a `Pattern`, `every` gives its interval. */
  rule: string
  every: string
  ends: 'never' | Ending['type']
  until: Day
  /** How many times, counted from the form's date. */
  count: string
  /** The user has ticked the rule's days by hand, so they no longer follow the date. */
  hasTickedDays?: boolean
}

export interface RepeatProblems {
  rule?: 'noWeekday' | 'noOccurrence'
  every?: 'invalid'
  until?: 'required' | 'invalid' | 'noOccurrence'
  count?: 'invalid'
}

export const NO_REPEAT: RepeatDraft = { rule: '', every: '1', ends: 'never', until: '', count: '10' }

/** `day` is where the repeat starts. */
export function repeatDraftOf(repeat: Repeat | undefined, day: Day): RepeatDraft {
  if (!repeat) return NO_REPEAT
  const { rule, ending } = repeat
  const pattern = readRule(day, { rule }) && readPattern(rule, day)
  return {
    rule: pattern ? writeRule({ ...pattern, interval: 1 }) : rule,
    every: String(pattern?.interval ?? 1),
    ends: ending?.type ?? 'never',
    until: ending?.type === 'until' ? ending.day : '',
    count: ending?.type === 'count' ? String(ending.count) : NO_REPEAT.count,
  }
}

type DatedRepeat = RepeatDraft & { day: Day }

export function repeatOf({ rule, every, ends, until, count, day }: DatedRepeat): Repeat | undefined {
  if (!rule) return undefined
  const pattern = readPattern(rule, day)
  return {
    rule: pattern && Number(every) > 1 ? writeRule({ ...pattern, interval: Number(every) }) : rule,
    ...(ends === 'until' && { ending: { type: ends, day: until } }),
    ...(ends === 'count' && { ending: { type: ends, count: Number(count) } }),
  }
}

/** The date of the first visit. A draft dated Tuesday, March 2 that repeats on Fridays gives March 5. */
export function firstDayOf(draft: DatedRepeat): Day | undefined {
  const repeat = repeatOf(draft)
  return repeat ? (readRule(draft.day, repeat)?.walk(draft.day, 1).next().value ?? undefined) : draft.day
}

/** Whether the user left the repeat's fields alone. A rule that only `moveStart` changed counts as left alone. */
export function keepsRepeat(draft: DatedRepeat, opened: DatedRepeat): boolean {
  const followed = draft.day !== opened.day && isCalendarDay(draft.day) && ruleMovedTo(opened.rule, draft.day)
  const numbers = (each: DatedRepeat): string =>
    [Number(each.every), each.ends, each.ends !== 'never' && each[each.ends]].join()
  return [opened.rule, followed].includes(draft.rule) && (draft.rule === '' || numbers(draft) === numbers(opened))
}

/**
 * The rule once the form's date becomes `day`: "every Tuesday" turns into "every Wednesday". Days that the user ticked
 * stay, and the repeat then begins on the next of them. `opened` is the draft that the form opened with.
 */
export function ruleAfterMove(draft: DatedRepeat, day: Day, opened: DatedRepeat): string {
  if (draft.hasTickedDays || !isCalendarDay(day)) return draft.rule
  // Start from the rule that the form opened with, so that changing the date and changing it back restores that rule.
  const from = keepsRepeat(draft, opened) ? opened : draft
  return day === from.day ? from.rule : ruleMovedTo(from.rule, day)
}

const isRepeatNumber = (text: string): boolean =>
  /^\d+$/.test(text.trim()) && Number(text) >= 1 && Number(text) <= MAX_REPEAT_NUMBER

export function repeatProblems(draft: DatedRepeat): RepeatProblems {
  const { rule, every, ends, until, count, day } = draft
  const problems: RepeatProblems = {}
  if (!rule) return problems
  const pattern = readPattern(rule, day)
  if (pattern?.unit === 'week' && pattern.weekdays.length === 0) problems.rule = 'noWeekday'
  if (pattern && !isRepeatNumber(every)) problems.every = 'invalid'
  if (ends === 'count' && !isRepeatNumber(count)) problems.count = 'invalid'
  if (ends === 'until' && !isCalendarDay(until)) problems.until = until ? 'invalid' : 'required'
  if (Object.keys(problems).length > 0 || firstDayOf(draft)) return problems
  return ends === 'until' ? { until: 'noOccurrence' } : { rule: 'noOccurrence' }
}
