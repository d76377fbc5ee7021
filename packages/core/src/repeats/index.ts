export {
  firstDayOf,
  keepsRepeat,
  MAX_REPEAT_NUMBER,
  NO_REPEAT,
  repeatDraftOf,
  repeatOf,
  repeatProblems,
  ruleAfterMove,
  type RepeatDraft,
  type RepeatProblems,
} from './draft'
export {
  MONDAY,
  MONTH_WEEKS,
  monthWeeksOf,
  patternOn,
  readPattern,
  REPEAT_UNITS,
  ruleMovedTo,
  WEEKDAYS,
  writeRule,
  type MonthWeek,
  type Pattern,
} from './pattern'
export * from './repeat'
export * from './rule'
