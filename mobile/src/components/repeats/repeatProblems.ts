import { MAX_REPEAT_NUMBER, type RepeatProblems } from '@tendfold/core/repeats'
import { t } from '../../i18n'
import { repeatFieldName } from './useRepeatDraft'

/** What is wrong with the repeat at `name`, in words, by the full name of each field. */
export function describeRepeatProblems(
  { rule, every, until, count }: RepeatProblems,
  name?: string
): Record<string, string | undefined> {
  const badNumber = t('repeats.problems.number', { most: MAX_REPEAT_NUMBER })
  const problems = {
    rule: rule && t(`repeats.problems.rule.${rule}`),
    every: every && badNumber,
    until: until && t(`repeats.problems.until.${until}`),
    count: count && badNumber,
  }
  return Object.fromEntries(Object.entries(problems).map(([key, words]) => [repeatFieldName(name, key), words]))
}
