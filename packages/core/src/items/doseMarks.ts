import { addDays, wallClockAt, type Day } from '../time'
import { conflictCopiesOf, type SectionContent } from './content'
import type { Item } from './item'
import { periodsOf, sameDosing, stopsOf, takenOn, type Course, type CoursePart } from './kinds/course'
import { momentOf } from './kinds/course/moments'
import { FIRST_ID, UPGRADED_PREFIX } from './kinds/course/shape'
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

/** Corrections by two people can leave two doses with one start, or none at all, although no period was disputed. */
function contradictsItself(course: Course, day: Day): boolean {
  const { period, planned } = takenOn(course, day)
  const shownIds = [period, ...planned].map(({ id }) => id)
  const periods = periodsOf(course)
  return periods
    .filter(({ id }) => shownIds.includes(id))
    .some((shown) => {
      // Of the doses that 0.1.0 lists for one day, the last is known to be the newest.
      const rivals = shown.id.startsWith(UPGRADED_PREFIX) ? [] : periods
      return shown.removed || rivals.some((each) => momentOf(each) === momentOf(shown) && !sameDosing(each, shown))
    })
}

function outlookOf(course: Course, day: Day): unknown {
  const { state, period, doses, planned, startsOn, lastDay } = takenOn(course, day)
  return [state, period.dose, period.schedule, period.times, doses, planned, startsOn, lastDay]
}

/** Whether two people disagree about what is taken on this day or after it, and nobody has settled that. */
export function isDoseDisputed(content: SectionContent, item: Medication, day: Day): boolean {
  const differs = ({ data }: Medication): boolean => !sameValue(outlookOf(data, day), outlookOf(item.data, day))
  return contradictsItself(item.data, day) || conflictCopiesOf<'medication'>(content, item).some(differs)
}
