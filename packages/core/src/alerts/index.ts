export * from './changeAlert'
export { occurrenceBefore } from './visitChanges'
