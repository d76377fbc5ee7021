export {
  byStart,
  findOccurrence,
  findOccurrenceOrDropped,
  isGoingAhead,
  nextOccurrences,
  occurrencesIn,
  pastOccurrences,
} from './agenda'
export { daysSpanned, hasUnsettledCopy, hasUsualTime, isInSeries, occurrenceWith, recordOf } from './occurrence'
export type { Occurrence, OccurrenceRecord } from './occurrence'
export * from './offsets'
export { endingOf } from '../items/series'
export * from './questions'
export type { Details, Part, Timing } from '../items'
export * from './rides'

export * from './editing/clashes'
export * from './editing/draft'
export { visitsLeftAtFormerTime } from './editing/movedVisits'
export * from './editing/occurrenceEdits'
export * from './editing/preview'
export { removedVisits, type RemovedVisits } from './editing/removedVisits'
export * from './editing/revision'
export { isMovedPastAnother, scopesFor, underPresentId, type EditScope } from './editing/scopes'
export { endSeriesBefore, nextVisitOf, visitsStoppedFrom } from './editing/stopSeries'

export type { CalendarWords } from './heldCalendars'

export * from './views/month'
