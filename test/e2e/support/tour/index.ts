export * from './faults'
export * from './longText'
export * from './stops'
export * from './walk'
