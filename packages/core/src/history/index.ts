export type * from './history'
export * from './news'
export * from './createHistory'
