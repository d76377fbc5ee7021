export {
  DAY_MS,
  MINUTE_MS,
  addDays,
  addMinutes,
  daySchema,
  daysBetween,
  isDay,
  isTime,
  minutesBetween,
  timeSchema,
  weekdayOf,
  yearsBetween,
} from './days'
export type { Day, Time, WallClock } from './days'
export * from './zones'
