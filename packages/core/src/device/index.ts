export type * from './deviceCalendar'
export type * from './notifier'
export type * from './storage'
export type * from './vaultServices'
