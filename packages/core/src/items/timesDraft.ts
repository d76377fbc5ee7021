import type { z } from 'zod'
import { repeatDraftOf, repeatOf, type RepeatDraft } from '../repeats'
import { isCalendarDay, type Day } from '../time'
import type { Field } from './fields'
import { doseTimesSchema, TIMES_OF_DAY, type Amounts, type DoseTimes } from './kinds/course/shape'
import { tidyNumbers } from './kinds/readingValue'

export const TIME_CHOICES = [...TIMES_OF_DAY, 'asNeeded'] as const
export type TimeChoice = (typeof TIME_CHOICES)[number]

export interface AmountsDraft {
  amount: string
  /** Whether `weekdays` holds in place of `amount`. */
  differsByWeekday: boolean
  /** From Sunday on. */
  weekdays: { isTaken: boolean; amount: string }[]
}

/** A dose's times and amounts as a form holds them. A time that is unticked keeps what was typed for it. */
export interface TimesDraft {
  chosen: TimeChoice[]
  amounts: Record<TimeChoice, AmountsDraft>
  repeat: RepeatDraft
  /** Empty until the user asks for a repeat. */
  repeatFrom: Day
}

export const amountsAt = (times: DoseTimes | undefined, choice: TimeChoice): Amounts | undefined =>
  choice === 'asNeeded' ? times?.asNeeded : times?.at?.[choice]

export const choicesIn = (times: DoseTimes | undefined): TimeChoice[] =>
  TIME_CHOICES.filter((choice) => amountsAt(times, choice))

/** The times that have an amount. */
export function choicesWithAmount(times: DoseTimes | undefined): TimeChoice[] {
  return TIME_CHOICES.filter((choice) => weekOf(amountsAt(times, choice)).some(Boolean))
}

/** From Sunday on. Null on a day when none is taken at that time, and empty if no amount was entered. */
function weekOf(amounts: Amounts | undefined): (string | null)[] {
  return amounts?.byWeekday ?? Array<string | null>(7).fill(amounts ? (amounts.amount ?? '') : null)
}

/** The times at which, on any weekday, the former dose had an amount and the next is taken without one. */
export function droppedAmounts(former: DoseTimes | undefined, next: DoseTimes | undefined): TimeChoice[] {
  return TIME_CHOICES.filter((choice) => {
    const before = weekOf(amountsAt(former, choice))
    return weekOf(amountsAt(next, choice)).some((amount, weekday) => amount === '' && before[weekday])
  })
}

/** "As needed" and the four times of day rule each other out. */
export function toggleChoice(chosen: readonly TimeChoice[], tapped: TimeChoice): TimeChoice[] {
  if (chosen.includes(tapped)) return chosen.filter((choice) => choice !== tapped)
  return tapped === 'asNeeded' ? [tapped] : TIMES_OF_DAY.filter((time) => time === tapped || chosen.includes(time))
}

/** A time that stays keeps its amounts. A new one gets none, since nobody has entered any. */
export function withChoices(times: DoseTimes | undefined, chosen: readonly TimeChoice[]): DoseTimes | undefined {
  if (chosen.length === 0) return undefined
  if (chosen.includes('asNeeded')) return { asNeeded: times?.asNeeded ?? {} }
  const at = Object.fromEntries(chosen.map((time) => [time, amountsAt(times, time) ?? {}]))
  return { at, ...(times?.repeat && { repeat: times.repeat }) }
}

/** With `asksAmountsAgain` the amounts are left empty, so that "2 tablets" never passes to a new strength by itself. */
export function timesDraftOf(times: DoseTimes | undefined, { asksAmountsAgain = false } = {}): TimesDraft {
  const shown = (amount: string | null): string => (asksAmountsAgain ? '' : (amount ?? ''))
  function amountsDraftOf({ amount = '', byWeekday }: Amounts = {}): AmountsDraft {
    const week = byWeekday ?? Array<string>(7).fill('')
    return {
      amount: shown(amount),
      differsByWeekday: !!byWeekday,
      weekdays: week.map((each) => ({ isTaken: each !== null, amount: shown(each) })),
    }
  }

  const amounts = TIME_CHOICES.map((choice) => [choice, amountsDraftOf(amountsAt(times, choice))])
  const repeatFrom = times?.repeat?.from ?? ''
  return {
    chosen: choicesIn(times),
    amounts: Object.fromEntries(amounts) as TimesDraft['amounts'],
    repeat: repeatDraftOf(times?.repeat, repeatFrom),
    repeatFrom,
  }
}

function amountsOf({ amount, differsByWeekday, weekdays }: AmountsDraft): Amounts {
  if (differsByWeekday) return { byWeekday: weekdays.map((each) => (each.isTaken ? each.amount.trim() : null)) }
  return amount.trim() === '' ? {} : { amount: amount.trim() }
}

export function timesOf({ chosen, amounts, repeat, repeatFrom: from }: TimesDraft): DoseTimes | undefined {
  const at = Object.fromEntries(TIMES_OF_DAY.map((time) => [time, amountsOf(amounts[time])]))
  const rule = isCalendarDay(from) ? repeatOf({ ...repeat, day: from }) : undefined
  return withChoices({ at, asNeeded: amountsOf(amounts.asNeeded), repeat: rule && { ...rule, from } }, chosen)
}

export const MAX_AMOUNT_LENGTH = 60

/**
 * An amount is kept as typed, whether "½", "1,5 ml" or "a thin layer". Zero is refused, because the medicine would
 * still be listed to be given.
 */
export function amountProblem(typed: string): 'tooLong' | 'zero' | 'unreadable' | undefined {
  if (typed.trim() === '') return undefined
  if (typed.trim().length > MAX_AMOUNT_LENGTH) return 'tooLong'
  const text = tidyNumbers(typed)
  if (/^(0*[.,])?0+ ?\p{L}*\.?$/u.test(text)) return 'zero'
  const isUnfinishedFraction = /^\/|\/\s*0*$|\d\/0+(?![.,\d])/.test(text)
  return /^[\p{Pd}−]/u.test(text) || isUnfinishedFraction || !/[\p{L}\p{N}]/u.test(text) ? 'unreadable' : undefined
}

export const timesField: Field<z.ZodOptional<typeof doseTimesSchema>, TimesDraft> & { choices: typeof TIME_CHOICES } = {
  type: 'times',
  schema: doseTimesSchema.optional(),
  choices: TIME_CHOICES,
  toDraft: (stored) => timesDraftOf(stored),
  fromDraft: timesOf,
}
