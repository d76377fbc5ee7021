export * from './errors'
export type { Settings } from './settings'
export type * from './state'
export * from './vault'
