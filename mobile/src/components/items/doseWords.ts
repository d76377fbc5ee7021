import {
  amountsAt,
  choicesIn,
  groupBy,
  periodsOf,
  spansOf,
  type Amounts,
  type Course,
  type CoursePart,
  type CourseSpan,
  type DoseStart,
  type DoseTimes,
  type Dosing,
  type Stop,
  type TimeChoice,
} from '@tendfold/core/items'
import { addDays, daysBetween, type Day } from '@tendfold/core/time'
import { t } from '../../i18n'
import { capitalize, formatDay, joinParts } from '../../i18n/format'
import { listWords } from '../../i18n/listWords'
import { NEAR_DAYS } from '../calendar/when'
import { describeRule, MONDAY_FIRST, weekdayName } from '../repeats/ruleWords'

export const wordTimeChoice = (choice: TimeChoice): string => t(`kinds.medication.fields.times.choices.${choice}`)

/** "2 tablets", or "1 tablet on Mon, Wed; ½ tablet on Tue". Empty if no amount was entered. */
export function wordAmounts({ amount = '', byWeekday }: Amounts = {}): string {
  if (!byWeekday) return amount
  const taken = MONDAY_FIRST.filter((weekday) => byWeekday[weekday] !== null)
  return Array.from(
    groupBy(taken, (weekday) => byWeekday[weekday]),
    ([each, weekdays]) => {
      const days = weekdays.map((weekday) => weekdayName(weekday, 'weekdayShort')).join(', ')
      return each ? t('dosing.onWeekdays', { amount: each, days }) : days
    }
  ).join('; ')
}

/** "Morning and evening", or "Morning: 2 tablets · Evening: 1 tablet · Every 2 days". */
export function wordTimes(times: DoseTimes | undefined): string {
  const chosen = choicesIn(times)
  const repeat = times?.repeat && describeRule(times.repeat, times.repeat.from, 'full')
  const amounts = chosen.map((choice) => wordAmounts(amountsAt(times, choice)))
  const names = capitalize(listWords(chosen.map(wordTimeChoice)).toLowerCase())
  const withAmount = (time: string, amount = ''): string => (amount ? t('dosing.when', { time, amount }) : time)
  if (new Set(amounts).size <= 1) return joinParts(withAmount(names, amounts[0]), repeat)
  return joinParts(...chosen.map((choice, index) => withAmount(wordTimeChoice(choice), amounts[index])), repeat)
}

/** All that a period says beside its dose. */
export const wordRegimen = ({ times, schedule }: Dosing): string => joinParts(wordTimes(times), schedule)

/** "40 mg · Morning: 1 tablet" */
export const wordDosing = (dosing: Dosing): string => joinParts(dosing.dose, wordRegimen(dosing))

/** For the middle of a sentence: "tomorrow" or "January 15". Without `today`, it is always a date with its year. */
export function wordDoseDay(day: Day, today?: Day): string {
  const near = today && NEAR_DAYS[daysBetween(today, day)]
  if (near) return t(`when.inSentence.${near}`)
  return formatDay(day, day.slice(0, 4) === today?.slice(0, 4) ? 'monthDay' : 'medium')
}

/** "tomorrow", or "today (evening)". Empty if the start is not known. */
export function wordDoseStart({ from, fromTime }: DoseStart, today?: Day): string {
  const day = from ? wordDoseDay(from, today) : ''
  const isWholeDay = !fromTime || fromTime === 'morning'
  return day && !isWholeDay ? t('dosing.startTime', { day, time: wordTimeChoice(fromTime).toLowerCase() }) : day
}

/** A medication's doses and breaks, each ending on its own last day, so that no day seems to have two doses. */
export function spansToLastDay(course: Course): CourseSpan[] {
  return spansOf(course).map((span, index, spans) => {
    const { from = '', until = '' } = span
    const next = spans.slice(index + 1).find((each) => each.type === 'break' || !each.isOverridden)
    const endsTheDayBefore = next?.type === 'dose' && next.from === until && !next.fromTime && until > from
    return endsTheDayBefore ? { ...span, until: addDays(until, -1) } : span
  })
}

/** "From tomorrow", or "Nov 2, 2026 to January 14". */
export function wordSpan(span: DoseStart & { until?: Day }, today?: Day): string {
  const from = wordDoseStart(span, today)
  const until = span.until && wordDoseDay(span.until, today)
  if (from) return capitalize(until ? t('items.period.between', { from, until }) : t('items.period.from', { from }))
  return until ? t('items.period.until', { until }) : t('items.period.unknown')
}

/** "Last day January 30 · Course finished" */
export function wordStop({ day, applies, reason }: Omit<Stop, 'id'>, today?: Day): string {
  const when =
    day && t(applies === 'afterDay' ? 'dosing.lastDay' : 'dosing.stoppedOn', { day: wordDoseDay(day, today) })
  return joinParts(when ?? t('itemLists.filters.stopped'), reason)
}

const PART_LINES: Record<CoursePart, (course: Course) => string[]> = {
  periods: (course) =>
    periodsOf(course).map((period) => joinParts(wordDosing(period), period.from && wordSpan(period))),
  stops: ({ stops = {} }) => Object.values(stops).flatMap((stop) => (stop.removed ? [] : wordStop(stop))),
  resumes: ({ resumes = {} }) => Object.values(resumes).map((start) => wordSpan(start)),
}

/** A line for each period, stop or resume, for comparing two versions of a medication. */
export const wordCoursePart = (course: Course, part: CoursePart): string => PART_LINES[part](course).join('\n')
