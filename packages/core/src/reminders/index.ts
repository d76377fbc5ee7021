export type { ReminderTarget } from './ledger'
export * from './plan'
export * from './reconcile'
export { offsetsFor } from './times'
