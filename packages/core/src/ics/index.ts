export * from './preview'
export { IcsError, MAX_ICS_BYTES, checkIcsSize } from './problems'
export * from './save'
