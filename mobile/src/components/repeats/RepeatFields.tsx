import { firstDayOf, repeatProblems, ruleAfterMove } from '@tendfold/core/repeats'
import { isCalendarDay, type Day } from '@tendfold/core/time'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { t } from '../../i18n'
import { formatDay } from '../../i18n/format'
import { RepeatEditor } from './RepeatEditor'
import { useRepeatDraft } from './useRepeatDraft'

interface RepeatFieldsProps {
  /** The form value that holds the `RepeatDraft`. */
  name: string
  /** Where the repeat starts. It must be a real day at first, and is ignored later while it is not. */
  day: Day
}

/** The repeat settings for any form. The rule follows the date, as `ruleAfterMove` describes. */
export function RepeatFields({ name, day: enteredDay }: RepeatFieldsProps): ReactElement {
  const { draft, opened, update } = useRepeatDraft(name)
  const [openedDay] = useState(enteredDay)
  const day = isCalendarDay(enteredDay) ? enteredDay : openedDay
  const followedDay = useRef(day)
  useEffect(() => {
    if (followedDay.current === day) return
    const rule = ruleAfterMove({ ...draft, day: followedDay.current }, day, { ...opened, day: openedDay })
    followedDay.current = day
    if (rule !== draft.rule) update({ rule })
  })
  const problems = repeatProblems({ ...draft, day })
  const first = Object.keys(problems).length === 0 ? firstDayOf({ ...draft, day }) : undefined
  const preview = first && t('repeats.form.first', { day: formatDay(first, 'full') })
  return <RepeatEditor name={name} day={day} problems={problems} preview={preview} />
}
