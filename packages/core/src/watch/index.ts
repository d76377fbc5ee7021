export * from './watchCalendar'
