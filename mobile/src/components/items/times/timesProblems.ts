import { amountProblem, MAX_AMOUNT_LENGTH, type TimesDraft } from '@tendfold/core/items'
import { repeatProblems } from '@tendfold/core/repeats'
import { isCalendarDay } from '@tendfold/core/time'
import { t } from '../../../i18n'
import { describeRepeatProblems } from '../../repeats/repeatProblems'

function describeAmountProblem(amount: string): string | undefined {
  const problem = amountProblem(amount)
  return problem && t(`dosing.problems.${problem}`, { most: MAX_AMOUNT_LENGTH })
}

/** What is wrong with the times at `name`, in words, by the full name of each field that is in view. */
export function describeTimesProblems(draft: TimesDraft, name: string): Record<string, string | undefined> {
  const { chosen, amounts, repeat, repeatFrom } = draft
  const problems: Record<string, string | undefined> = {}
  for (const choice of chosen) {
    const { amount, differsByWeekday, weekdays } = amounts[choice]
    const path = `${name}.amounts.${choice}`
    if (!differsByWeekday) problems[`${path}.amount`] = describeAmountProblem(amount)
    else if (!weekdays.some(({ isTaken }) => isTaken)) problems[`${path}.weekdays`] = t('dosing.problems.noWeekday')
    else
      for (const [weekday, each] of weekdays.entries())
        if (each.isTaken) problems[`${path}.weekdays.${weekday}.amount`] = describeAmountProblem(each.amount)
  }

  if (!repeat.rule || chosen.every((choice) => choice === 'asNeeded')) return problems
  if (!isCalendarDay(repeatFrom)) return { ...problems, [`${name}.repeatFrom`]: t('dosing.problems.day') }
  return { ...problems, ...describeRepeatProblems(repeatProblems({ ...repeat, day: repeatFrom }), `${name}.repeat`) }
}
