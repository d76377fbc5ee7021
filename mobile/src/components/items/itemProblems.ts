import {
  checkItem,
  fieldsOf,
  type DueDraft,
  type ItemDraft,
  type KindName,
  type TimesDraft,
} from '@tendfold/core/items'
import { NO_REPEAT, repeatProblems } from '@tendfold/core/repeats'
import { describeRepeatProblems } from '../repeats/repeatProblems'
import { problemWords } from './fieldWords'
import { describeTimesProblems } from './times/timesProblems'

/** What is wrong, in words, by the name of the control that shows it. Empty when the draft can be saved. */
export function itemProblems(kind: KindName, draft: ItemDraft, isNew = true): Record<string, string | undefined> {
  const problems = checkItem(kind, draft, isNew)
  return Object.fromEntries(
    fieldsOf(kind).flatMap((field): [string, string | undefined][] => {
      const { name, type } = field
      if (type === 'times' && isNew) return Object.entries(describeTimesProblems(draft[name] as TimesDraft, name))
      const problem = problems[name]
      if (!problem) return []
      if (problem !== 'badRepeat') return [[type === 'due' ? `${name}.day` : name, problemWords(field, problem)]]
      const { day, repeat = NO_REPEAT } = draft[name] as DueDraft
      return Object.entries(describeRepeatProblems(repeatProblems({ ...repeat, day }), `${name}.repeat`))
    })
  )
}
