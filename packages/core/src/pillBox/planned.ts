import { isDoseDisputed, sortedItems, takenOn, type Item, type SectionContent, type TimeOfDay } from '../items'
import type { Day } from '../time'

export interface Planned {
  medication: Item<'medication'>
  dose: string
  amount?: string
  /** The family's own words, such as "With food". */
  schedule?: string
  isDisputed: boolean
}

export type DayPlan = Record<TimeOfDay | 'asNeeded' | 'untimed', Planned[]>

/** What is to be taken on a day of doses, sorted as a pill box is. Each part is in order of name. */
export function plannedOn(content: SectionContent, day: Day): DayPlan {
  const plan: DayPlan = { morning: [], noon: [], evening: [], bedtime: [], asNeeded: [], untimed: [] }
  for (const medication of sortedItems(content, 'medication')) {
    const { state, timing, period, doses } = takenOn(medication.data, day)
    if (state !== 'taken' && doses.length === 0) continue
    const common = { medication, isDisputed: isDoseDisputed(content, medication, day) }
    for (const { time, dose, amount, periodId } of doses)
      plan[time].push({ ...common, dose, amount, schedule: medication.data.periods[periodId]?.schedule })
    if (state !== 'taken' || timing === 'timed') continue
    const { dose, schedule, times } = period
    plan[timing === 'asNeeded' ? timing : 'untimed'].push({
      ...common,
      dose,
      schedule,
      amount: times?.asNeeded?.amount,
    })
  }
  return plan
}
