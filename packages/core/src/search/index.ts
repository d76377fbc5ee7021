export * from './calendarIndex'
export * from './excerpts'
export * from './itemIndex'
export type { Found, SectionIndex } from './sectionIndex'
