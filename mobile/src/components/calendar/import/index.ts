export * from './useImportCalendar'
