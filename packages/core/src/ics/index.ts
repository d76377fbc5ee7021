export { isRepeatedImport } from './merge/versions'
export * from './preview'
export { IcsError, MAX_ICS_BYTES, MAX_ICS_EVENTS, checkIcsSize } from './problems'
export * from './save'
