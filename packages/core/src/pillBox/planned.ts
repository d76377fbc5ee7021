import { memoize, sortedItems, takenOn, type Item, type SectionContent, type TimeOfDay } from '../items'
import type { Day } from '../time'

export interface Planned {
  medication: Item<'medication'>
  dose: string
  amount?: string
  /** The family's own words, such as "With food". */
  schedule?: string
}

export type DayPlan = Record<TimeOfDay | 'asNeeded' | 'untimed', readonly Planned[]>

type Medications = readonly Item<'medication'>[]

function planOf(medications: Medications, day: Day): DayPlan {
  const plan: Record<keyof DayPlan, Planned[]> = {
    morning: [],
    noon: [],
    evening: [],
    bedtime: [],
    asNeeded: [],
    untimed: [],
  }
  for (const medication of medications) {
    const { state, timing, period, doses } = takenOn(medication.data, day)
    for (const { time, dose, amount, periodId } of doses)
      plan[time].push({ medication, dose, amount, schedule: medication.data.periods[periodId]?.schedule })
    if (state !== 'taken' || timing === 'timed') continue
    const { dose, schedule, times } = period
    plan[timing === 'asNeeded' ? timing : 'untimed'].push({
      medication,
      dose,
      schedule,
      amount: times?.asNeeded?.amount,
    })
  }
  return plan
}

/** Kept until a medication changes, since each time of day asks for the same day's plan. */
const plansOf = memoize((_medications: Medications) => new Map<Day, DayPlan>())

/** What is to be taken on a day of doses, sorted as a pill box is. Each part is in order of name. */
export function plannedOn(content: SectionContent, day: Day): DayPlan {
  const medications = sortedItems(content, 'medication')
  const plans = plansOf(medications)
  const plan = plans.get(day) ?? planOf(medications, day)
  plans.set(day, plan)
  return plan
}
