export {
  byStart,
  findOccurrence,
  findOccurrenceOrDropped,
  isGoingAhead,
  nextOccurrences,
  occurrencesIn,
  pastOccurrences,
} from './agenda'
export * from './clashes'
export * from './comingUp'
export * from './draft'
export { LONG_CALENDAR_RECORDS } from './headStart'
export type { CalendarWords } from './held'
export { daysCovered, isInSeries, occurrenceWith, recordOf } from './occurrence'
export * from './month'
export type { Occurrence, OccurrenceRecord } from './occurrence'
export * from './occurrenceEdits'
export * from './offsets'
export * from './questions'
export type { Details, Part, Repeat, Timing } from './records'
export { endingOf } from './parts'
export * from './pattern'
export { MAX_REPEAT_NUMBER, firstDayOf } from './repeatDraft'
export * from './seriesEdits'
export * from './rides'
export * from './search'
export * from './watch'
