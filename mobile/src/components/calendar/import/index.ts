export * from './ImportButton'
export * from './useImportCalendar'
