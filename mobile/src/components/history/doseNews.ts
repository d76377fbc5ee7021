import { memberKeyOf, periodsOf, stopsOf, takenOn, type Course, type Period } from '@tendfold/core/items'
import type { Day } from '@tendfold/core/time'
import { t } from '../../i18n'
import { wordRegimen, wordSpan, wordStop } from '../items/doseWords'

/** One thing that was done to a medication's doses. The headline follows its name. */
interface DoseEvent {
  headline: string
  details: string[]
}

const fromTo = (from: string, to: string): string =>
  from && from !== to ? t('news.fromTo', { from, to: to || t('news.cleared') }) : to

/** `former` is the same period before it was corrected, or else the period that this one follows. */
function headlineOf(former: Period, period: Period): string {
  if (former.dose !== period.dose) return fromTo(former.dose, period.dose)
  if (!former.times && period.times) return t('dosing.news.timesSet')
  if (former.id === period.id) return t('dosing.news.corrected')
  return wordRegimen(former) === wordRegimen(period)
    ? t('dosing.news.confirmed', { dose: period.dose })
    : t('dosing.news.regimen')
}

function periodEvents(before: Course, after: Course, groups: readonly string[], today: Day): DoseEvent[] {
  const isTold = ({ id }: Period): boolean => groups.includes(memberKeyOf('periods', id))
  const [earlier, present] = [periodsOf(before), periodsOf(after)]
  const wordStart = (period: Period | undefined): string => (period?.from ? wordSpan(period, today) : '')

  const entered = present.flatMap((period, index) => {
    if (!isTold(period)) return []
    const corrected = earlier.find(({ id }) => id === period.id)
    const former = corrected ?? present[index - 1] ?? takenOn(before, today).period
    const regimen = wordRegimen(former) === wordRegimen(period) ? '' : fromTo(wordRegimen(former), wordRegimen(period))
    return { headline: headlineOf(former, period), details: [fromTo(wordStart(corrected), wordStart(period)), regimen] }
  })
  const removed = earlier
    .filter((period) => isTold(period) && !present.some(({ id }) => id === period.id))
    .map((period) => ({ headline: t('dosing.news.removed', { dose: period.dose }), details: [] }))
  return [...entered, ...removed]
}

function stopEvents(before: Course, after: Course, groups: readonly string[], today: Day): DoseEvent[] {
  const [earlier, present] = [stopsOf(before), stopsOf(after)]
  const events: DoseEvent[] = []
  for (const id of new Set([...earlier, ...present].map((stop) => stop.id))) {
    const stop = present.find((each) => each.id === id)
    if (groups.includes(memberKeyOf('stops', id))) {
      const isAhead = stop?.applies === 'afterDay' && (stop.day ?? '') >= today
      const deed = earlier.some((each) => each.id === id) ? 'stopCorrected' : isAhead ? 'willStop' : 'stopped'
      events.push({
        headline: t(`dosing.news.${stop ? deed : 'stopRemoved'}`),
        details: stop ? [wordStop(stop, today)] : [],
      })
    }
    if (stop && groups.includes(memberKeyOf('resumes', id))) {
      const { resumed } = stop
      events.push({
        headline: t(resumed ? 'dosing.news.resumed' : 'dosing.news.resumeRemoved'),
        details: resumed ? [wordSpan(resumed, today)] : [],
      })
    }
  }
  return events
}

/** What one person did to a medication's doses. `groups` are the merge groups that they changed. */
export function describeDoseEvents(before: Course, after: Course, groups: readonly string[], today: Day): DoseEvent[] {
  return [...stopEvents(before, after, groups, today), ...periodEvents(before, after, groups, today)]
}
