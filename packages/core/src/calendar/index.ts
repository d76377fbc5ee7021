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
export { questionEdit, questionsOf } from './questions'
export type { Details, Part, Timing } from '../items'
export { contestedRides, earlierDrivers } from './rides'

export { findClashes } from './editing/clashes'
export {
  draftEdits,
  draftOf,
  followUpDraft,
  moveStart,
  newDraft,
  partOf,
  validateDraft,
  type AppointmentDraft,
} from './editing/draft'
export { visitsLeftAtFormerTime } from './editing/movedVisits'
export { needsRideEdit, rideEdit, scheduleEdit, visitNotesEdit } from './editing/occurrenceEdits'
export { previewSeries, type SeriesPreview } from './editing/preview'
export { removedVisits, type RemovedVisits } from './editing/removedVisits'
export { planRevision, type Revision } from './editing/revision'
export { isMovedPastAnother, scopesFor, underPresentId, type EditScope } from './editing/scopes'
export { endSeriesBefore, nextVisitOf, visitsStoppedFrom } from './editing/stopSeries'

export type { CalendarWords } from './heldCalendars'

export { monthOccurrences, monthStart, monthWeeks } from './views/month'
