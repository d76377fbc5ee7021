export {
  changeDose,
  confirmDoses,
  correctPeriod,
  correctResume,
  correctStop,
  keepingStops,
  refill,
  removePeriod,
  removeStop,
  resumeCourse,
  setTimes,
  stopCourse,
  type DatedStart,
} from './edits'
export { doseDayOf, periodsOf, stopsOf } from './moments'
export { firstCourse, plainCourseOn, type PlainCourse } from './plain'
export { rivalDosesOf, sameDosing } from './rivals'
export { COURSE_PARTS, TIMES_OF_DAY } from './shape'
export type { Amounts, Course, CoursePart, DoseStart, DoseTimes, Dosing, Period, Stop, TimeOfDay } from './shape'
export { spansOf, type BreakSpan, type CourseSpan } from './spans'
export * from './taken'
