import {
  droppedAmounts,
  timesDraftOf,
  timesOf,
  timingOf,
  type Dosing,
  type TimeOfDay,
  type TimesDraft,
} from '@tendfold/core/items'
import { isCalendarDay, type Day } from '@tendfold/core/time'
import { wordTimeChoice } from '../../../components/items/doseWords'
import { describeTimesProblems } from '../../../components/items/times/timesProblems'
import { confirm } from '../../../components/overlays'
import { t } from '../../../i18n'
import { listWords } from '../../../i18n/listWords'

/** A dose and its start, as the forms that change, resume and correct one hold it. */
export interface DosingDraft {
  startDate: Day
  fromTime: TimeOfDay | ''
  dose: string
  schedule: string
  times: TimesDraft
}

type Problems = Record<string, string | undefined>

/** The draft of a dose that follows `former`. */
export function nextDosingDraft({ dose, schedule = '', times }: Dosing, startDate: Day): DosingDraft {
  return { startDate, fromTime: '', dose, schedule, times: timesDraftOf(times, { asksAmountsAgain: true }) }
}

export function dosingOf({ dose, schedule, times }: DosingDraft): Dosing {
  return { dose: dose.trim(), schedule: schedule.trim() || undefined, times: timesOf(times) }
}

/** Some of today's doses may have been given already, so the user has to say which is the first to change. */
export const asksFromTime = ({ startDate }: DosingDraft, former: Dosing, today: Day): boolean =>
  startDate === today && timingOf(former.times) === 'timed'

export function startOf(draft: DosingDraft, former: Dosing, today: Day): { from: Day; fromTime?: TimeOfDay } {
  return { from: draft.startDate, fromTime: (asksFromTime(draft, former, today) && draft.fromTime) || undefined }
}

export function startProblems(draft: DosingDraft, former: Dosing, today: Day): Problems {
  if (!isCalendarDay(draft.startDate)) return { startDate: t('dosing.problems.day') }
  return asksFromTime(draft, former, today) && !draft.fromTime ? { fromTime: t('dosing.problems.fromTime') } : {}
}

export function dosingProblems({ dose, times }: DosingDraft): Problems {
  const missing = dose.trim() === '' ? t('kinds.medication.fields.dose.missing') : undefined
  return { dose: missing, ...describeTimesProblems(times, 'times') }
}

/** An amount is optional, but one that was there before must not be dropped by an oversight. */
export async function agreeOnAmounts(former: Dosing, { times }: Dosing): Promise<boolean> {
  const dropped = droppedAmounts(former.times, times)
  if (dropped.length === 0) return true
  return confirm({
    title: t('dosing.noAmount.title'),
    message: t('dosing.noAmount.message', { times: listWords(dropped.map(wordTimeChoice)) }),
    confirmLabel: t('dosing.noAmount.confirm'),
    cancelLabel: t('dosing.noAmount.cancel'),
  })
}
