import { addDays, wallClockAt, type Day } from '../time'
import { conflictCopiesOf, type SectionContent } from './content'
import type { Item } from './item'
import { periodsOf, rivalDosesOf, stopsOf, takenOn, type Course, type CoursePart } from './kinds/course'
import { FIRST_ID } from './kinds/course/shape'
import { firstStampOf, memberKeyOf, stampOf, type Stamp } from './merge'
import { sameValue } from './sameValue'

type Medication = Item<'medication'>

const RECENT_DAYS = 7

/** Who entered or last corrected a period, a stop or a resume, and when. 0.1.0 did not record that. */
export function enteredBy(item: Medication, part: CoursePart, id: string): Stamp | undefined {
  const key = memberKeyOf(part, id)
  return id === FIRST_ID ? stampOf(item, key) : item.stamps?.[key]
}

/** Whether it began, or its dose changed or resumed, in the week up to `today`. */
export function recentChangeOf(item: Medication, today: Day, timeZone: string): 'new' | 'changed' | undefined {
  if (takenOn(item.data, today).state !== 'taken') return undefined
  const weekAgo = addDays(today, -RECENT_DAYS)
  const isRecent = (day: Day | undefined): boolean => day !== undefined && day > weekAgo && day <= today
  const [first, ...later] = periodsOf(item.data)
  // A stop that was taken back on its own day changed nothing.
  const resumes = stopsOf(item.data).flatMap(({ day, resumed }) => (resumed && resumed.from !== day ? resumed : []))
  if ([...later, ...resumes].some(({ from }) => isRecent(from))) return 'changed'
  if (first.from || first.id !== FIRST_ID) return isRecent(first.from) ? 'new' : undefined
  return wallClockAt(firstStampOf(item).at, timeZone).day > weekAgo ? 'new' : undefined
}

function outlookOf(course: Course, day: Day): unknown {
  const { state, period, doses, planned, startsOn, lastDay } = takenOn(course, day)
  return [state, period.dose, period.schedule, period.times, doses, planned, startsOn, lastDay]
}

/** Whether two people disagree about what is taken on this day or after it, and nobody has settled that. */
export function isDoseDisputed(content: SectionContent, item: Medication, day: Day): boolean {
  const differs = ({ data }: Medication): boolean => !sameValue(outlookOf(data, day), outlookOf(item.data, day))
  return !!rivalDosesOf(item.data, day) || conflictCopiesOf<'medication'>(content, item).some(differs)
}
