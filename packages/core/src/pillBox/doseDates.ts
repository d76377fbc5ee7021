import {
  itemsOfType,
  periodsOf,
  takenOn,
  TIMES_OF_DAY,
  doseDayOf,
  type Course,
  type JointDates,
  type SectionContent,
  type TimeOfDay,
} from '../items'
import type { Rule } from '../repeats'
import { addDays, EARLIEST_DAY, type Day, type Time } from '../time'
import { clockTimesOf } from './clock'
import { isAllRecorded } from './records'

/** The search for the next dose gives up after this many days without one, as when a repeat has ended. */
const LONGEST_GAP_DAYS = 400

/** The dates on which any of these is due at a time of day, whose clock time is `time`. */
function datesWithDose(courses: Course[], name: TimeOfDay, time: Time): Rule {
  const isDue = (course: Course, day: Day): boolean =>
    takenOn(course, doseDayOf({ day, time })).doses.some((dose) => dose.time === name)
  const isOver = (course: Course, day: Day): boolean => takenOn(course, doseDayOf({ day, time })).state === 'stopped'
  return {
    includes: (day) => courses.some((course) => isDue(course, day)),
    *walk(from, direction) {
      let left = courses
      for (let day = from, gap = 0; left.length > 0 && gap < LONGEST_GAP_DAYS; day = addDays(day, direction)) {
        gap = left.some((course) => isDue(course, day)) ? 0 : gap + 1
        if (gap === 0) yield day
        else if (direction === 1) left = left.filter((course) => !isOver(course, day))
      }
    },
  }
}

/** One series for each time of day, however many medicines are taken then. They ring, and are in no list. */
export function doseDates(content: SectionContent): JointDates[] {
  const clockTimes = clockTimesOf(content)
  return TIMES_OF_DAY.flatMap((name): JointDates | [] => {
    const medications = itemsOfType(content, 'medication').filter(({ data }) =>
      periodsOf(data).some(({ times }) => times?.at?.[name])
    )
    if (!medications[0]) return []
    const time = clockTimes[name]
    const courses = medications.map(({ data }) => data)
    return {
      sort: 'dose',
      name,
      itemId: medications[0].id,
      due: { day: EARLIEST_DAY, time },
      days: datesWithDose(courses, name, time),
      settles: 'separately',
      reminderMinutes: [],
      ringsFor: 'nobody',
      progressOn: (day) => ({ status: isAllRecorded(content, doseDayOf({ day, time }), name) ? 'done' : 'open' }),
    }
  })
}
