export { LONG_CALENDAR_RECORDS } from './earlyAgenda'
export * from './watchCalendar'
